"""Status and paid commands from a device's outbox, and their conflicts with other writers."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from itertools import takewhile
from uuid import UUID

from sqlalchemy import select

from danji.core.database import db
from danji.orders.changes import lock_order
from danji.orders.inputs import Command, PaidCommand, StatusCommand
from danji.orders.ledger import mark_paid, mark_unpaid
from danji.orders.models import Order, OrderEvent
from danji.orders.transitions import change_status
from danji.shops.models import Shop


class Conflict(StrEnum):
    COMMAND_WON = "commandWon"
    COMMAND_LOST = "commandLost"


@dataclass(frozen=True)
class CommandResult:
    order: Order
    conflict: Conflict | None = None


def apply_status_command(shop: Shop, order_id: UUID, command: StatusCommand) -> CommandResult:
    order = lock_order(shop, order_id)
    return apply_unless_superseded(
        order,
        command,
        is_value_set=order.status is command.status,
        apply_change=lambda: change_status(shop, order, command),
    )


def apply_paid_command(shop: Shop, order_id: UUID, command: PaidCommand) -> CommandResult:
    order = lock_order(shop, order_id)
    return apply_unless_superseded(
        order,
        command,
        is_value_set=order.paid == command.paid,
        apply_change=lambda: change_paid(shop, order, command),
    )


def change_paid(shop: Shop, order: Order, command: PaidCommand) -> None:
    if command.paid:
        mark_paid(shop, order, command, seen_total=find_seen_total(order, command))
    else:
        mark_unpaid(shop, order, command)


def find_seen_total(order: Order, command: Command) -> int | None:
    """Return the total that the device showed, if the order has changed since."""
    if command.base_revision is None or command.base_revision >= order.revision:
        return None
    return db.session.scalar(
        select(OrderEvent.total)
        .where(OrderEvent.order_id == order.id, OrderEvent.revision <= command.base_revision)
        .order_by(OrderEvent.sequence.desc())
        .limit(1)
    )


def apply_unless_superseded(
    order: Order, command: Command, *, is_value_set: bool, apply_change: Callable[[], None]
) -> CommandResult:
    competing_change_at = find_competing_change_time(order, command)
    if competing_change_at is None:
        apply_change()
        return CommandResult(order)
    if is_value_set:
        # Both writers made the same change, so neither lost anything.
        return CommandResult(order)
    if command.occurred_at < competing_change_at:
        return CommandResult(order, Conflict.COMMAND_LOST)
    apply_change()
    return CommandResult(order, Conflict.COMMAND_WON)


def find_competing_change_time(order: Order, command: Command) -> datetime | None:
    """Return the time of the newest change by another writer that the device has not seen.

    Changes before the device's own last one were settled, and reported, with that command.
    """
    if command.base_revision is None or command.base_revision >= order.revision:
        return None
    unseen_events = db.session.scalars(
        select(OrderEvent)
        .where(OrderEvent.order_id == order.id, OrderEvent.revision > command.base_revision)
        .order_by(OrderEvent.sequence.desc())
    ).all()
    competing_events = takewhile(
        lambda event: event.device_id is None or event.device_id != command.device_id,
        unseen_events,
    )
    return max((event.occurred_at for event in competing_events), default=None)
