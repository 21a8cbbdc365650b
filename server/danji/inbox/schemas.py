from dataclasses import dataclass
from typing import Any, Generic, TypeVar
from uuid import UUID

from marshmallow import ValidationError, fields, validates_schema

from danji.channels.enums import Channel
from danji.channels.limits import CHANNEL_LIMITS, TextUnit
from danji.core.schemas import RequestSchema, ResponseSchema, Text, Timestamp, limit_range
from danji.inbox.models import Conversation, DeliveryStatus, Direction, FailureReason

MAX_REPLY_LENGTH = max(limits.max_text_length for limits in CHANNEL_LIMITS.values())
MAX_SEQUENCE = 2**31 - 1
MAX_OFFSET = 100_000

ItemT = TypeVar("ItemT")


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    items: list[ItemT]
    next_cursor: int | None


class MessageSchema(ResponseSchema):
    id = fields.UUID()
    conversation_id = fields.UUID()
    sequence = fields.Integer()
    direction = fields.Enum(Direction, by_value=True)
    sent_at = Timestamp()
    text = fields.String()
    # Null unless this server stores the image.
    media_id = fields.UUID(allow_none=True)
    image_url = fields.String(allow_none=True)
    thumbnail_url = fields.String(allow_none=True)
    has_unsupported_content = fields.Boolean()
    is_deleted = fields.Boolean()
    delivery_status = fields.Enum(DeliveryStatus, by_value=True)
    failure_reason = fields.Enum(FailureReason, by_value=True, allow_none=True)


class TextLimitSchema(ResponseSchema):
    max_length = fields.Integer(attribute="max_text_length")
    unit = fields.Enum(TextUnit, by_value=True, attribute="text_unit")


class ConversationSchema(ResponseSchema):
    id = fields.UUID()
    revision = fields.Integer()
    customer_id = fields.UUID()
    customer_name = fields.String(attribute="customer.name")
    channel = fields.Enum(Channel, by_value=True)
    chat_token = fields.String()
    last_message_at = Timestamp()
    last_sequence = fields.Integer()
    unread = fields.Integer()
    reply_window_ends_at = Timestamp(allow_none=True)
    text_limit = fields.Nested(TextLimitSchema, attribute="limits")
    mentioned_phone = fields.String(allow_none=True)
    recent_messages = fields.List(fields.Nested(MessageSchema))


class ConversationQuerySchema(RequestSchema):
    q = Text(100, allow_blank=True, load_default="")
    cursor = fields.Integer(load_default=0, validate=limit_range(0, MAX_OFFSET))


@dataclass(frozen=True)
class ConversationMatch:
    conversation: Conversation
    # The text of the newest message that contains the query.
    matched_text: str | None


class ConversationMatchSchema(ResponseSchema):
    """`conversation.recentMessages` holds only the last message."""

    conversation = fields.Nested(ConversationSchema)
    matched_text = fields.String(allow_none=True)


class ConversationPageSchema(ResponseSchema):
    items = fields.List(fields.Nested(ConversationMatchSchema))
    next_cursor = fields.Integer(allow_none=True)


class MessageQuerySchema(RequestSchema):
    cursor = fields.Integer(
        load_default=None,
        validate=limit_range(1, MAX_SEQUENCE),
        metadata={"description": "Lists the messages whose sequence is below this value."},
    )


class MessagePageSchema(ResponseSchema):
    items = fields.List(fields.Nested(MessageSchema))
    next_cursor = fields.Integer(allow_none=True)


class ReadMarkerSchema(RequestSchema):
    sequence = fields.Integer(required=True, strict=True, validate=limit_range(0, MAX_SEQUENCE))


@dataclass(frozen=True)
class NewReply:
    id: UUID
    text: str = ""
    media_id: UUID | None = None


class NewReplySchema(RequestSchema):
    target = NewReply

    id = fields.UUID(required=True, metadata={"description": "Chosen by the client."})
    text = Text(MAX_REPLY_LENGTH, multiline=True)
    media_id = fields.UUID()

    @validates_schema
    def check_content(self, data: dict[str, Any], **kwargs: Any) -> None:
        if ("text" in data) == ("media_id" in data):
            raise ValidationError("invalid_content: send exactly one of text and mediaId", "text")


class SavedReplyInputSchema(RequestSchema):
    title = Text(30, required=True)
    body = Text(1_000, multiline=True, required=True)


class SavedReplySchema(ResponseSchema):
    id = fields.UUID()
    revision = fields.Integer()
    title = fields.String()
    body = fields.String()
