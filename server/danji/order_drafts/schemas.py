from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from marshmallow import ValidationError, fields, validates_schema

from danji.core.schemas import RequestSchema, ResponseSchema, Text, Timestamp, limit_count
from danji.order_drafts.findings import EmptyReason
from danji.order_drafts.parser import MAX_TEXT_LENGTH, ChatMessage

MAX_MESSAGE_COUNT = 30


@dataclass(frozen=True)
class DraftRequest:
    text: str
    # None means now.
    received_at: datetime | None = None
    earlier_messages: Sequence[ChatMessage] = ()


class ChatMessageSchema(RequestSchema):
    target = ChatMessage

    text = Text(MAX_TEXT_LENGTH, multiline=True, allow_blank=True, required=True)
    received_at = Timestamp(required=True)


class DraftRequestSchema(RequestSchema):
    target = DraftRequest

    text = Text(MAX_TEXT_LENGTH, multiline=True, required=True)
    received_at = Timestamp(allow_none=True)
    earlier_messages = fields.List(
        fields.Nested(ChatMessageSchema), validate=limit_count(0, MAX_MESSAGE_COUNT - 1)
    )

    @validates_schema
    def check_total_length(self, data: dict[str, Any], **kwargs: Any) -> None:
        texts = [data["text"], *(message.text for message in data.get("earlier_messages", []))]
        if sum(map(len, texts)) > MAX_TEXT_LENGTH:
            message = f"too_long: all texts together must have at most {MAX_TEXT_LENGTH} characters"
            raise ValidationError(message, "earlierMessages")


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
