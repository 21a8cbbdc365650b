"""Arguments of the order services."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from danji.channels.enums import Channel
from danji.core.clock import get_now
from danji.order_forms.answers import AnswerValues
from danji.orders.models import OrderSource
from danji.orders.snapshots import Adjustment
from danji.orders.status import OrderStatus
from danji.shops.availability import PickupLimit


@dataclass(frozen=True)
class LineInput:
    menu_item_id: UUID
    qty: int
    choice_ids: Sequence[UUID] = ()
    answers: AnswerValues = field(default_factory=dict)
    # The stored line that this one continues in an edit.
    id: UUID | None = None


@dataclass(frozen=True, kw_only=True)
class NewOrder:
    """With source FORM, inactive items are refused and required questions are enforced."""

    customer_name: str
    pickup_at: datetime
    items: Sequence[LineInput]
    source: OrderSource = OrderSource.MANUAL
    phone: str | None = None
    answers: AnswerValues = field(default_factory=dict)
    depositor_name: str = ""
    cash_receipt_number: str = ""
    conversation_id: UUID | None = None
    channel: Channel | None = None
    expected_total: int | None = None

    # Set only by the public form.
    form_version: int | None = None
    accepted_refund_policy: str = ""

    # Set only by the owner.
    customer_id: UUID | None = None
    photo_ids: Sequence[UUID] = ()
    adjustment: Adjustment | None = None
    note: str = ""
    overridden_limits: Sequence[PickupLimit] = ()
    send_message: bool = True


@dataclass(frozen=True, kw_only=True)
class ChangeOrigin:
    """The device and time of a change. A direct request leaves both unset."""

    device_id: str | None = None
    acted_at: datetime | None = None

    @property
    def occurred_at(self) -> datetime:
        # Clamped, so that a device with a fast clock cannot win every later conflict.
        now = get_now()
        return min(self.acted_at or now, now)


DIRECT_ORIGIN = ChangeOrigin()


@dataclass(frozen=True, kw_only=True)
class Command(ChangeOrigin):
    """A change from a device's outbox, based on the order at `base_revision`."""

    base_revision: int | None = None


@dataclass(frozen=True, kw_only=True)
class StatusCommand(Command):
    status: OrderStatus
    reason: str | None = None
    send_message: bool = True


@dataclass(frozen=True, kw_only=True)
class PaidCommand(Command):
    paid: bool
