"""What the owner does on the Messages screen."""

from dataclasses import dataclass
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import joinedload

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.core.settings import get_settings
from danji.core.tasks import enqueue_after_commit
from danji.notifications import templates
from danji.notifications.enums import REMINDER_TRIGGERS, ErrorCode, NotificationStatus, Trigger
from danji.notifications.models import NotificationLog, NotificationTemplate
from danji.notifications.placeholders import build_placeholder_values
from danji.notifications.relevance import get_skip_reason
from danji.notifications.scheduling import move_reminders
from danji.notifications.tasks import refresh_template_review, send_shop_notifications
from danji.notifications.transitions import mark_queued
from danji.shops.models import Language, Shop
from danji.shops.service import get_shop_record, lock_shop

PAGE_SIZE = 50
# Most orders produce such an entry, so only the status filter and the order's own list show them.
ROUTINE_SKIP_REASONS = (ErrorCode.ALREADY_PAID, ErrorCode.ORDER_CLOSED)
SAMPLE_CUSTOMER_NAMES = {Language.KOREAN: "김서연", Language.ENGLISH: "Kim Seoyeon"}


@dataclass(frozen=True)
class LogQuery:
    order_id: UUID | None = None
    status: NotificationStatus | None = None
    trigger: Trigger | None = None
    cursor: UUID | None = None


def build_sample_values(shop: Shop, language: Language) -> dict[str, str]:
    return build_placeholder_values(
        language=language,
        shop_name=shop.name,
        bank_info=shop.bank_info,
        customer_name=SAMPLE_CUSTOMER_NAMES[language],
        pickup_at=get_now().replace(hour=14, minute=0) + timedelta(days=3),
        total=58_000,
        order_link=f"{get_settings().public_url}/o/sample-order-link-0000",
    )


def update_template(shop: Shop, template_id: UUID, changes: dict[str, Any]) -> NotificationTemplate:
    lock_shop(shop.id)
    template = get_shop_record(NotificationTemplate, shop, template_id)
    # The worker that applies a review does not take the shop lock.
    db.session.refresh(template, with_for_update=True)
    template.enabled = changes.get("enabled", template.enabled)

    if changes.get("offset_hours", template.offset_hours) != template.offset_hours:
        if template.trigger not in REMINDER_TRIGGERS:
            message = f"trigger {template.trigger} has no offsetHours"
            raise InvalidFieldsError(FieldError("offsetHours", "invalid", message))
        template.offset_hours = changes["offset_hours"]
        move_reminders(template)

    if changes.get("body", template.body) != template.body:
        templates.replace_body(template, changes["body"])
        enqueue_after_commit(refresh_template_review, str(template.id))

    templates.emit_template_changed(template)
    return template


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
    is_enabled = templates.load_templates(shop)[log.trigger].enabled
    if reason := get_skip_reason(log, get_now()) if is_enabled else ErrorCode.TEMPLATE_DISABLED:
        raise ConflictError(f"notification {log_id} would be skipped: {reason}", code=reason)

    log.is_sms = False
    log.attempt_count = 0
    mark_queued(log, log.due_at)
    enqueue_after_commit(send_shop_notifications, str(shop.id))
    return log
