from marshmallow import ValidationError, fields

from danji.core.schemas import (
    BoundedInteger,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
    UnpagedListSchema,
)
from danji.notifications.enums import ErrorCode, NotificationStatus, ReviewStatus, Trigger
from danji.notifications.placeholders import MAX_BODY_LENGTH, find_unknown_placeholders
from danji.notifications.send_log import LogQuery

MAX_OFFSET_HOURS = 168


def check_placeholders(body: str) -> None:
    if unknown_placeholders := find_unknown_placeholders(body):
        raise ValidationError(f"unknown_placeholder: {', '.join(unknown_placeholders)}")


class NotificationTemplateSchema(ResponseSchema):
    id = fields.UUID()
    trigger = fields.Enum(Trigger, by_value=True)
    enabled = fields.Boolean()
    offset_hours = fields.Integer(allow_none=True)
    body = fields.String()
    approved_body = fields.String()
    default_body = fields.String()
    review_status = fields.Enum(ReviewStatus, by_value=True)
    review_comment = fields.String(allow_none=True)


class NotificationTemplateListSchema(UnpagedListSchema):
    items = fields.List(fields.Nested(NotificationTemplateSchema))
    # Placeholder values of a sample order, formatted as in a real message.
    sample_values = fields.Dict(fields.String(), fields.String())
    is_provider_configured = fields.Boolean()


class NotificationTemplateChangesSchema(RequestSchema):
    enabled = fields.Boolean()
    offset_hours = BoundedInteger(1, MAX_OFFSET_HOURS)
    body = Text(MAX_BODY_LENGTH, multiline=True, validate=check_placeholders)


class NotificationLogSchema(ResponseSchema):
    id = fields.UUID()
    order_id = fields.UUID()
    order_number = fields.Integer(attribute="order.number")
    customer_name = fields.String(attribute="order.customer_name")
    trigger = fields.Enum(Trigger, by_value=True)
    phone = fields.String(allow_none=True)
    text = fields.String(attribute="message_text", allow_none=True)
    pickup_at = Timestamp()
    status = fields.Enum(NotificationStatus, by_value=True)
    error_code = fields.Enum(ErrorCode, by_value=True, allow_none=True)
    due_at = Timestamp()
    sent_at = Timestamp(allow_none=True)
    is_scheduled = fields.Boolean()
    can_resend = fields.Boolean()


class NotificationLogPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(NotificationLogSchema))
    next_cursor = fields.UUID(allow_none=True)


class NotificationLogQuerySchema(RequestSchema):
    target = LogQuery

    order_id = fields.UUID()
    status = fields.Enum(
        NotificationStatus, by_value=True, metadata={"description": "sent includes fallbackSms."}
    )
    trigger = fields.Enum(Trigger, by_value=True)
    cursor = fields.UUID()
