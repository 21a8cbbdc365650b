"""Creates and moves notification rows, inside the order's transaction and under the shop lock."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import selectinload

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.tasks import enqueue_after_commit
from danji.notifications.enums import REMINDER_TRIGGERS, ErrorCode, NotificationStatus, Trigger
from danji.notifications.models import NotificationLog, NotificationTemplate, NotifiedOrder
from danji.notifications.relevance import find_skip_reason
from danji.notifications.tasks import send_shop_notifications
from danji.notifications.templates import load_templates
from danji.notifications.transitions import mark_queued, mark_skipped
from danji.shops.models import Shop

FALLBACK_PICKUP_OFFSET = timedelta(hours=2)
# A change that arrives later than this was queued offline. Its message waits as long again, since
# the next queued change can make it obsolete, as "picked up" does for "ready".
OUTBOX_REPLAY_WINDOW = timedelta(seconds=30)

TRIGGER_BY_ORDER_STATUS = {
    "requested": Trigger.ORDER_RECEIVED,
    "confirmed": Trigger.CONFIRMED,
    "ready": Trigger.READY,
    "cancelled": Trigger.CANCELLED,
    "rejected": Trigger.CANCELLED,
}


def schedule_notifications(
    shop: Shop, order: NotifiedOrder, *, changed_at: datetime, send_message: bool
) -> None:
    """Schedule the messages of the status that `order` has just entered.

    send_message=False suppresses the immediate message. Reminders are still scheduled.
    """
    trigger = TRIGGER_BY_ORDER_STATUS.get(order.status)
    if trigger is Trigger.CONFIRMED:
        templates = load_templates(shop)
        for reminder_trigger in REMINDER_TRIGGERS:
            schedule_reminder(add_log(order, reminder_trigger), templates[reminder_trigger])
    elif trigger is not Trigger.ORDER_RECEIVED:
        update_reminders(shop, order)

    if trigger and send_message:
        log = add_log(order, trigger)
        if get_now() - changed_at > OUTBOX_REPLAY_WINDOW:
            log.due_at += OUTBOX_REPLAY_WINDOW
        queue_or_skip_log(log)
        enqueue_after_commit(send_shop_notifications, str(shop.id))
    elif trigger:
        mark_skipped(add_log(order, trigger), ErrorCode.SUPPRESSED_BY_OWNER)


def update_reminders(shop: Shop, order: NotifiedOrder) -> None:
    """Follow a change of the order's pickup time, phone, payment or status."""
    for log in lock_unsent_reminders(NotificationLog.order_id == order.id):
        if log.trigger is Trigger.PICKUP_REMINDER and log.pickup_at != order.pickup_at:
            schedule_reminder(log, load_templates(shop)[log.trigger])
        elif is_reschedulable(log):
            queue_or_skip_log(log)


def move_reminders(template: NotificationTemplate) -> None:
    """Follow a change of the template's offset_hours."""
    for log in lock_unsent_reminders(
        NotificationLog.shop_id == template.shop_id,
        NotificationLog.trigger == template.trigger,
        NotificationLog.pickup_at > get_now(),
    ):
        if is_reschedulable(log):
            schedule_reminder(log, template)


def is_reschedulable(log: NotificationLog) -> bool:
    """A skipped reminder can be queued again until its due time, as when paid is undone."""
    return log.status is NotificationStatus.QUEUED or log.due_at > get_now()


def lock_unsent_reminders(*conditions: ColumnElement[bool]) -> Sequence[NotificationLog]:
    return db.session.scalars(
        select(NotificationLog)
        .where(
            *conditions,
            NotificationLog.trigger.in_(REMINDER_TRIGGERS),
            NotificationLog.status.in_([NotificationStatus.QUEUED, NotificationStatus.SKIPPED]),
            NotificationLog.result_due_at.is_(None),
        )
        .options(selectinload(NotificationLog.order))
        .with_for_update()
    ).all()


def add_log(order: NotifiedOrder, trigger: Trigger) -> NotificationLog:
    log = NotificationLog(
        shop_id=order.shop_id,
        order_id=order.id,
        order=order,
        trigger=trigger,
        created_at=get_now(),
        due_at=get_now(),
        pickup_at=order.pickup_at,
        phone=order.phone,
    )
    db.session.add(log)
    return log


def schedule_reminder(log: NotificationLog, template: NotificationTemplate) -> None:
    offset = timedelta(hours=template.offset_hours or 0)
    if log.trigger is Trigger.PAYMENT_REMINDER:
        log.due_at = log.created_at + offset
        queue_or_skip_log(log)
    elif due_at := find_pickup_reminder_time(log.order.pickup_at, offset):
        log.due_at = due_at
        queue_or_skip_log(log)
    else:
        log.due_at = get_now()
        log.pickup_at = log.order.pickup_at
        mark_skipped(log, find_skip_reason(log, get_now()) or ErrorCode.PICKUP_TOO_SOON)


def find_pickup_reminder_time(pickup_at: datetime, offset: timedelta) -> datetime | None:
    candidates = (pickup_at - offset, pickup_at - FALLBACK_PICKUP_OFFSET)
    return next((due_at for due_at in candidates if due_at >= get_now()), None)


def queue_or_skip_log(log: NotificationLog) -> None:
    log.pickup_at = log.order.pickup_at
    log.phone = log.order.phone
    if reason := find_skip_reason(log, max(log.due_at, get_now())):
        mark_skipped(log, reason)
    else:
        mark_queued(log, log.due_at)
