"""Sends pending replies, one provider call each, in the order in which they were written."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import exists, select, update

from danji.channels.adapter import OutboundImage, OutboundMessage, SendResult
from danji.channels.enums import SendOutcome
from danji.channels.messaging import send_message
from danji.channels.service import find_connection
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.settings import get_settings
from danji.inbox.conversations import publish_conversation
from danji.inbox.models import Conversation, DeliveryStatus, Direction, FailureReason, Message
from danji.media.storage import read_image
from danji.shops.service import lock_shop

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 120, 300)]
# Longer than any provider call. An older claim belongs to a worker that has died.
CLAIM_TIMEOUT = timedelta(minutes=3)

FAILURE_REASONS = {
    SendOutcome.WINDOW_CLOSED: FailureReason.WINDOW_CLOSED,
    SendOutcome.CREDENTIALS_EXPIRED: FailureReason.CHANNEL_DISCONNECTED,
    SendOutcome.RETRYABLE: FailureReason.PROVIDER_UNAVAILABLE,
    SendOutcome.REJECTED: FailureReason.REJECTED,
    SendOutcome.UNKNOWN: FailureReason.DELIVERY_UNKNOWN,
}


def claim_next_reply(conversation_id: UUID) -> Message | None:
    """Claim the oldest pending reply, unless it is not due or another worker holds it."""
    oldest_pending_id = (
        select(Message.id)
        .filter_by(conversation_id=conversation_id, delivery_status=DeliveryStatus.PENDING)
        .order_by(Message.sequence)
        .limit(1)
        .scalar_subquery()
    )
    return db.session.scalar(
        update(Message)
        .where(
            Message.id == oldest_pending_id,
            Message.claimed_at.is_(None),
            Message.next_attempt_at <= get_now(),
        )
        .values(claimed_at=get_now(), attempt_count=Message.attempt_count + 1)
        .returning(Message)
        .execution_options(populate_existing=True, synchronize_session=False)
    )


def send_reply(message: Message) -> SendResult:
    conversation = db.session.get_one(Conversation, message.conversation_id)
    connection = find_connection(conversation.shop_id, conversation.channel)
    outbound_message = OutboundMessage(
        message.id, conversation.external_thread_id, load_content(message)
    )
    return send_message(connection, outbound_message)


def load_content(message: Message) -> str | OutboundImage:
    if message.media_id is None:
        return message.text
    return OutboundImage(
        url=f"{get_settings().public_url}{message.image_url}",
        content=read_image(message.shop_id, message.media_id),
    )


def record_result(message: Message, result: SendResult) -> None:
    """Store the outcome of the attempt that `message.claimed_at` identifies."""
    claimed_at = message.claimed_at
    lock_shop(message.shop_id)
    db.session.refresh(message)
    if message.claimed_at != claimed_at:
        return
    conversation = db.session.get_one(Conversation, message.conversation_id, populate_existing=True)

    if result.outcome is SendOutcome.SENT:
        message.delivery_status = DeliveryStatus.SENT
        message.external_id = result.external_message_id
        message.next_attempt_at = None
    elif result.outcome is SendOutcome.RETRYABLE and message.attempt_count <= len(RETRY_DELAYS):
        message.next_attempt_at = get_now() + RETRY_DELAYS[message.attempt_count - 1]
    else:
        fail_reply(message, FAILURE_REASONS[result.outcome])
    if result.outcome is SendOutcome.WINDOW_CLOSED and not has_message_since_claim(message):
        conversation.reply_window_ends_at = get_now()
    message.claimed_at = None
    publish_conversation(conversation, updated_messages=[message])


def has_message_since_claim(reply: Message) -> bool:
    """Return whether the customer wrote, and so reopened the window, during the provider call."""
    has_message = exists().where(
        Message.conversation_id == reply.conversation_id,
        Message.direction == Direction.INBOUND,
        Message.sent_at > reply.claimed_at,
    )
    return bool(db.session.scalar(select(has_message)))


def fail_reply(message: Message, reason: FailureReason) -> None:
    message.delivery_status = DeliveryStatus.FAILED
    message.failure_reason = reason
    message.next_attempt_at = None


def list_abandoned_replies() -> list[Message]:
    return list(
        db.session.scalars(
            select(Message).where(
                Message.next_attempt_at.is_not(None),
                Message.claimed_at < get_now() - CLAIM_TIMEOUT,
            )
        )
    )


def list_due_conversation_ids() -> list[UUID]:
    return list(
        db.session.scalars(
            select(Message.conversation_id)
            .where(Message.next_attempt_at <= get_now(), Message.claimed_at.is_(None))
            .distinct()
        )
    )
