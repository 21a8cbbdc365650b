from enum import StrEnum


class Trigger(StrEnum):
    ORDER_RECEIVED = "orderReceived"
    CONFIRMED = "confirmed"
    PAYMENT_REMINDER = "paymentReminder"
    PICKUP_REMINDER = "pickupReminder"
    READY = "ready"
    CANCELLED = "cancelled"


REMINDER_TRIGGERS = (Trigger.PAYMENT_REMINDER, Trigger.PICKUP_REMINDER)


class ReviewStatus(StrEnum):
    APPROVED = "approved"
    IN_REVIEW = "inReview"
    REJECTED = "rejected"


class NotificationStatus(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"
    FALLBACK_SMS = "fallbackSms"
    SKIPPED = "skipped"


class ErrorCode(StrEnum):
    """Why a notification was skipped or failed."""

    # Skipped
    NO_PHONE = "no_phone"
    TEMPLATE_DISABLED = "template_disabled"
    SUPPRESSED_BY_OWNER = "suppressed_by_owner"
    ORDER_CLOSED = "order_closed"
    ALREADY_PAID = "already_paid"
    PICKUP_PASSED = "pickup_passed"
    PICKUP_TOO_SOON = "pickup_too_soon"
    EXPIRED = "expired"

    # Failed
    INVALID_NUMBER = "invalid_number"
    OPTED_OUT = "opted_out"
    MESSAGE_TOO_LONG = "message_too_long"
    UNDELIVERABLE = "undeliverable"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    PROVIDER_NOT_CONFIGURED = "provider_not_configured"
    DELIVERY_UNKNOWN = "delivery_unknown"
