"""Changes to a conversation that inbound events, replies and merges share."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from danji.core.database import db
from danji.core.realtime import emit_after_commit
from danji.inbox.models import Conversation, Direction, Message
from danji.inbox.schemas import ConversationSchema, MessageSchema
from danji.shops.models import Shop
from danji.shops.service import get_shop_record, lock_shop


def lock_conversation(shop: Shop, conversation_id: UUID) -> Conversation:
    """Lock the shop, then load the conversation's current state."""
    return get_shop_record(Conversation, lock_shop(shop.id), conversation_id)


def find_conversation_by_chat_token(shop: Shop, chat_token: str) -> Conversation | None:
    if not chat_token.isprintable():
        return None
    return db.session.scalar(select(Conversation).filter_by(shop_id=shop.id, chat_token=chat_token))


def append_message(conversation: Conversation, message: Message) -> None:
    conversation.last_sequence += 1
    conversation.last_message_at = max(conversation.last_message_at, message.sent_at)
    message.shop_id = conversation.shop_id
    message.conversation_id = conversation.id
    message.sequence = conversation.last_sequence
    db.session.add(message)


def erase_message(message: Message) -> None:
    message.is_deleted = True
    message.text = ""
    message.media_id = None
    message.external_image_url = None
    message.has_unsupported_content = False


def count_unread_messages(conversation: Conversation) -> int:
    return db.session.execute(
        select(func.count()).where(
            Message.conversation_id == conversation.id,
            Message.sequence > conversation.read_sequence,
            Message.direction == Direction.INBOUND,
            ~Message.is_deleted,
        )
    ).scalar_one()


def publish_conversation(
    conversation: Conversation,
    *,
    new_messages: Sequence[Message] = (),
    updated_messages: Sequence[Message] = (),
) -> None:
    """Give a changed conversation the shop's revision and emit its events after the commit."""
    shop_id = conversation.shop_id
    conversation.revision = lock_shop(shop_id).revision
    conversation.unread = count_unread_messages(conversation)
    db.session.expire(conversation, ["recent_messages"])
    emit_after_commit(shop_id, "conversation:updated", ConversationSchema().dump(conversation))
    for message in new_messages:
        emit_after_commit(shop_id, "message:new", MessageSchema().dump(message))
    for message in updated_messages:
        emit_after_commit(shop_id, "message:updated", MessageSchema().dump(message))


def mark_read(shop: Shop, conversation_id: UUID, sequence: int) -> Conversation:
    """Mark messages up to `sequence` as read. Those that arrived later stay unread."""
    conversation = lock_conversation(shop, conversation_id)
    last_seen_sequence = min(sequence, conversation.last_sequence)
    conversation.read_sequence = max(conversation.read_sequence, last_seen_sequence)
    publish_conversation(conversation)
    return conversation
