from dataclasses import dataclass
from datetime import datetime

from marshmallow import fields

from danji.core.schemas import RequestSchema, ResponseSchema, Text, Timestamp
from danji.order_drafts.findings import EmptyReason
from danji.order_drafts.parser import MAX_TEXT_LENGTH


@dataclass(frozen=True)
class DraftRequest:
    text: str
    # Relative dates count from this time. None means now.
    received_at: datetime | None = None


class DraftRequestSchema(RequestSchema):
    target = DraftRequest

    text = Text(MAX_TEXT_LENGTH, multiline=True, required=True)
    received_at = Timestamp(allow_none=True)


def build_reason_field(field_name: str) -> fields.Enum[EmptyReason]:
    attribute = f"{field_name}.reason"
    return fields.Enum(EmptyReason, by_value=True, attribute=attribute, allow_none=True)


class DraftLineSchema(ResponseSchema):
    menu_item_id = fields.UUID(attribute="menu_item.id")
    qty = fields.Integer()
    choice_ids = fields.List(fields.UUID())


class OrderDraftSchema(ResponseSchema):
    """A field is null when the text does not state it, or for the reason given beside it."""

    customer_name = fields.String(attribute="customer_name.value", allow_none=True)
    customer_name_reason = build_reason_field("customer_name")
    phone = fields.String(attribute="phone.value", allow_none=True)
    phone_reason = build_reason_field("phone")
    pickup_date = fields.Date(attribute="pickup_date.value", allow_none=True)
    pickup_date_reason = build_reason_field("pickup_date")
    pickup_time = fields.Time("%H:%M", attribute="pickup_time.value", allow_none=True)
    pickup_time_reason = build_reason_field("pickup_time")
    lettering = fields.String(attribute="lettering.value", allow_none=True)
    lettering_reason = build_reason_field("lettering")
    items = fields.Nested(DraftLineSchema, many=True, attribute="lines")
