from typing import Any
from uuid import UUID

from danji.inbox import conversations, replies, saved_replies, search
from danji.inbox.models import Conversation, Message, SavedReply
from danji.inbox.schemas import (
    ConversationMatch,
    ConversationPageSchema,
    ConversationQuerySchema,
    ConversationSchema,
    MessagePageSchema,
    MessageQuerySchema,
    NewReply,
    NewReplySchema,
    Page,
    ReadMarkerSchema,
    SavedReplyInputSchema,
    SavedReplySchema,
)
from danji.shops.blueprint import OwnerBlueprint, get_current_shop
from danji.shops.service import get_shop_record

blueprint = OwnerBlueprint("inbox", __name__)


@blueprint.get("/conversations")
@blueprint.arguments(ConversationQuerySchema, location="query")
@blueprint.response(200, ConversationPageSchema)
def list_conversations(query: dict[str, Any]) -> Page[ConversationMatch]:
    return search.list_conversations(get_current_shop(), query["q"], query["cursor"])


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.response(200, ConversationSchema)
def get_conversation(conversation_id: UUID) -> Conversation:
    return get_shop_record(Conversation, get_current_shop(), conversation_id)


@blueprint.post("/conversations/<uuid:conversation_id>/read")
@blueprint.arguments(ReadMarkerSchema)
@blueprint.response(200, ConversationSchema)
def mark_conversation_read(marker: dict[str, int], conversation_id: UUID) -> Conversation:
    return conversations.mark_read(get_current_shop(), conversation_id, marker["sequence"])


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.arguments(MessageQuerySchema, location="query")
@blueprint.response(200, MessagePageSchema)
def list_messages(query: dict[str, Any], conversation_id: UUID) -> Page[Message]:
    return search.list_messages(get_current_shop(), conversation_id, query["cursor"])


@blueprint.post("/conversations/<uuid:conversation_id>/messages")
@blueprint.arguments(NewReplySchema)
@blueprint.response(201, ConversationSchema)
def create_reply(reply: NewReply, conversation_id: UUID) -> Conversation:
    return replies.create_reply(get_current_shop(), conversation_id, reply)


@blueprint.post("/messages/<uuid:message_id>/retry")
@blueprint.response(200, ConversationSchema)
def retry_reply(message_id: UUID) -> Conversation:
    return replies.retry_reply(get_current_shop(), message_id)


@blueprint.post("/messages/<uuid:message_id>/discard")
@blueprint.response(200, ConversationSchema)
def discard_reply(message_id: UUID) -> Conversation:
    return replies.discard_reply(get_current_shop(), message_id)


@blueprint.post("/saved-replies")
@blueprint.arguments(SavedReplyInputSchema)
@blueprint.response(201, SavedReplySchema)
def create_saved_reply(values: dict[str, str]) -> SavedReply:
    return saved_replies.create_saved_reply(get_current_shop(), **values)


@blueprint.put("/saved-replies/<uuid:saved_reply_id>")
@blueprint.arguments(SavedReplyInputSchema)
@blueprint.response(200, SavedReplySchema)
def update_saved_reply(values: dict[str, str], saved_reply_id: UUID) -> SavedReply:
    return saved_replies.update_saved_reply(get_current_shop(), saved_reply_id, **values)


@blueprint.delete("/saved-replies/<uuid:saved_reply_id>")
@blueprint.response(204)
def delete_saved_reply(saved_reply_id: UUID) -> None:
    saved_replies.delete_saved_reply(get_current_shop(), saved_reply_id)
