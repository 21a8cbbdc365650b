"""Whether a message still makes sense, checked when it is scheduled and again before sending."""

from datetime import datetime, timedelta

from danji.core.clock import get_now
from danji.notifications.enums import ErrorCode, Trigger
from danji.notifications.models import NotificationLog, NotificationTemplate

OPEN_ORDER_STATUSES = ("requested", "confirmed", "ready")
# These are sent after the pickup time too, unless an outage delayed them beyond MAX_DELAY.
LATE_TRIGGERS = (Trigger.READY, Trigger.CANCELLED)
MAX_DELAY = timedelta(hours=24)


def find_skip_reason(log: NotificationLog, send_at: datetime) -> ErrorCode | None:
    order = log.order
    if order.phone is None:
        return ErrorCode.NO_PHONE
    if log.trigger is not Trigger.CANCELLED and order.status not in OPEN_ORDER_STATUSES:
        return ErrorCode.ORDER_CLOSED
    if log.trigger is Trigger.PAYMENT_REMINDER and (order.paid or order.total == 0):
        return ErrorCode.ALREADY_PAID
    if log.trigger in LATE_TRIGGERS:
        return ErrorCode.EXPIRED if send_at > log.due_at + MAX_DELAY else None
    return ErrorCode.PICKUP_PASSED if send_at >= order.pickup_at else None


def find_current_skip_reason(
    log: NotificationLog, template: NotificationTemplate
) -> ErrorCode | None:
    """Return why `log` may not be sent now. Only this check reads the `enabled` flag."""
    return find_skip_reason(log, get_now()) if template.enabled else ErrorCode.TEMPLATE_DISABLED
