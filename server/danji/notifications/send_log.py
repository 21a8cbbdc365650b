"""The owner's list of messages, and the resending of a failed one."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import exists, select, tuple_
from sqlalchemy.orm import joinedload

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import ConflictError
from danji.core.tasks import enqueue_after_commit
from danji.notifications.enums import ErrorCode, NotificationStatus, Trigger
from danji.notifications.models import NotificationLog
from danji.notifications.relevance import find_current_skip_reason
from danji.notifications.tasks import send_shop_notifications
from danji.notifications.templates import load_templates
from danji.notifications.transitions import mark_queued
from danji.shops.models import Shop
from danji.shops.service import get_shop_record

PAGE_SIZE = 50
# Most orders produce such an entry, so only the status filter and the order's own list show them.
ROUTINE_SKIP_REASONS = (ErrorCode.ALREADY_PAID, ErrorCode.ORDER_CLOSED)


@dataclass(frozen=True)
class LogQuery:
    order_id: UUID | None = None
    status: NotificationStatus | None = None
    trigger: Trigger | None = None
    cursor: UUID | None = None


def list_logs(shop: Shop, query: LogQuery) -> dict[str, Any]:
    """List past messages, newest first. An order's messages and queued ones run oldest first."""
    statement = select(NotificationLog).filter_by(shop_id=shop.id)
    if query.order_id:
        statement = statement.filter_by(order_id=query.order_id)
    if query.trigger:
        statement = statement.filter_by(trigger=query.trigger)
    if query.status is NotificationStatus.SENT:
        statement = statement.where(NotificationLog.sent_at.is_not(None))
    elif query.status:
        statement = statement.filter_by(status=query.status)
    elif not query.order_id:
        error_code = NotificationLog.error_code
        statement = statement.where(error_code.is_(None) | error_code.not_in(ROUTINE_SKIP_REASONS))

    is_ascending = query.order_id is not None or query.status is NotificationStatus.QUEUED
    if is_ascending:
        statement = statement.order_by(NotificationLog.due_at, NotificationLog.id)
    else:
        statement = statement.where(NotificationLog.due_at <= get_now())
        statement = statement.order_by(NotificationLog.due_at.desc(), NotificationLog.id.desc())

    if query.cursor:
        last_log = get_shop_record(NotificationLog, shop, query.cursor)
        key = tuple_(NotificationLog.due_at, NotificationLog.id)
        last_key = (last_log.due_at, last_log.id)
        statement = statement.where(key > last_key if is_ascending else key < last_key)

    logs = db.session.scalars(
        statement.options(joinedload(NotificationLog.order)).limit(PAGE_SIZE + 1)
    ).all()
    next_cursor = logs[PAGE_SIZE - 1].id if len(logs) > PAGE_SIZE else None
    return {"items": logs[:PAGE_SIZE], "next_cursor": next_cursor}


def has_pending_cancellation(order_id: UUID) -> bool:
    """Return whether the order's cancellation message may still need a send attempt."""
    # An AlimTalk attempt can fall back to SMS. An SMS attempt is final, and its result takes days.
    is_sms_in_flight = NotificationLog.is_sms & NotificationLog.result_due_at.is_not(None)
    pending = exists().where(
        NotificationLog.order_id == order_id,
        NotificationLog.trigger == Trigger.CANCELLED,
        NotificationLog.status == NotificationStatus.QUEUED,
        ~is_sms_in_flight,
    )
    return bool(db.session.scalar(select(pending)))


def resend_notification(shop: Shop, log_id: UUID) -> NotificationLog:
    log = get_shop_record(NotificationLog, shop, log_id)
    db.session.refresh(log, with_for_update=True)
    if not log.can_resend:
        raise ConflictError(
            f"notification {log_id} has not definitely failed: "
            f"status={log.status}, error_code={log.error_code}",
            code="resend_not_allowed",
        )

    log.due_at = get_now()
    if reason := find_current_skip_reason(log, load_templates(shop)[log.trigger]):
        raise ConflictError(f"notification {log_id} would be skipped: {reason}", code=reason)

    log.is_sms = False
    log.attempt_count = 0
    mark_queued(log, log.due_at)
    enqueue_after_commit(send_shop_notifications, str(shop.id))
    return log
