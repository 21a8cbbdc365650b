"""The owner's actions on replies. delivery.py sends them."""

from uuid import UUID

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.core.tasks import enqueue_after_commit
from danji.inbox.conversations import (
    append_message,
    erase_message,
    lock_conversation,
    publish_conversation,
)
from danji.inbox.delivery import fail_reply
from danji.inbox.models import Conversation, DeliveryStatus, Direction, FailureReason, Message
from danji.inbox.schemas import NewReply
from danji.inbox.tasks import send_replies
from danji.media.models import MediaFile
from danji.shops.models import Shop
from danji.shops.service import get_shop_record, lock_shop


def create_reply(shop: Shop, conversation_id: UUID, reply: NewReply) -> Conversation:
    """Store `reply` and queue it. A repeated `reply.id` changes nothing."""
    conversation = lock_conversation(shop, conversation_id)
    if existing_message := db.session.get(Message, reply.id):
        if existing_message.conversation_id != conversation.id:
            raise ConflictError(f"message id {reply.id} is already in use")
        return conversation

    check_text_length(conversation, reply.text)
    if reply.media_id:
        get_shop_record(MediaFile, shop, reply.media_id)
    message = Message(
        id=reply.id, direction=Direction.OUTBOUND, text=reply.text, media_id=reply.media_id
    )
    queue_reply(conversation, message)
    append_message(conversation, message)
    publish_conversation(conversation, new_messages=[message])
    return conversation


def retry_reply(shop: Shop, message_id: UUID) -> Conversation:
    conversation, message = lock_failed_reply(shop, message_id)
    queue_reply(conversation, message)
    conversation.last_message_at = max(conversation.last_message_at, message.sent_at)
    publish_conversation(conversation, updated_messages=[message])
    return conversation


def discard_reply(shop: Shop, message_id: UUID) -> Conversation:
    conversation, message = lock_failed_reply(shop, message_id)
    erase_message(message)
    publish_conversation(conversation, updated_messages=[message])
    return conversation


def check_text_length(conversation: Conversation, text: str) -> None:
    limits = conversation.limits
    if limits.measure_text(text) > limits.max_text_length:
        limit = f"{limits.max_text_length} {limits.text_unit}"
        raise InvalidFieldsError(
            FieldError("text", "too_long", f"must have at most {limit} on {conversation.channel}")
        )


def queue_reply(conversation: Conversation, message: Message) -> None:
    message.sent_at = get_now()
    if not conversation.is_reply_window_open:
        # Stored, not refused: a reply written offline must keep its text if the window has closed.
        fail_reply(message, FailureReason.WINDOW_CLOSED)
        return
    message.delivery_status = DeliveryStatus.PENDING
    message.failure_reason = None
    message.attempt_count = 0
    message.next_attempt_at = message.sent_at
    enqueue_after_commit(send_replies, str(conversation.id))


def lock_failed_reply(shop: Shop, message_id: UUID) -> tuple[Conversation, Message]:
    message = get_shop_record(Message, lock_shop(shop.id), message_id)
    if message.delivery_status is not DeliveryStatus.FAILED or message.is_deleted:
        raise ConflictError(f"message {message_id} is not a failed reply", code="reply_not_failed")
    return lock_conversation(shop, message.conversation_id), message
