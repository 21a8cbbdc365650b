"""State changes of a notification row. The caller holds the row's lock."""

from datetime import datetime

from danji.core.clock import get_now
from danji.core.realtime import emit_after_commit
from danji.notifications.enums import ErrorCode, NotificationStatus
from danji.notifications.models import NotificationLog
from danji.owner_alerts.models import AlertKind
from danji.owner_alerts.service import alert_owner


def mark_queued(log: NotificationLog, next_attempt_at: datetime) -> None:
    set_status(log, NotificationStatus.QUEUED)
    log.next_attempt_at = next_attempt_at
    # A repeated result of the previous attempt no longer matches this row.
    log.attempt_id = None


def mark_sent(log: NotificationLog) -> None:
    set_status(log, NotificationStatus.FALLBACK_SMS if log.is_sms else NotificationStatus.SENT)
    log.sent_at = get_now()


def mark_skipped(log: NotificationLog, reason: ErrorCode) -> None:
    set_status(log, NotificationStatus.SKIPPED, reason)


def mark_failed(log: NotificationLog, reason: ErrorCode) -> None:
    set_status(log, NotificationStatus.FAILED, reason)
    # Without a provider every message fails, and the Messages screen says so once.
    if reason is not ErrorCode.PROVIDER_NOT_CONFIGURED:
        alert_owner(
            log.shop_id,
            AlertKind.SEND_FAILED,
            subject=log.order.customer_name,
            order_id=log.order_id,
        )


def set_status(
    log: NotificationLog, status: NotificationStatus, error_code: ErrorCode | None = None
) -> None:
    log.status = status
    log.error_code = error_code
    log.next_attempt_at = None
    log.result_due_at = None
    emit_after_commit(log.shop_id, "notification:changed", {"orderId": str(log.order_id)})
