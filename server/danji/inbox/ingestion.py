"""Turns the events that webhooks stored into conversations and messages."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select

from danji.channels.enums import EventKind
from danji.channels.messaging import fetch_customer_name
from danji.channels.models import ChannelEvent
from danji.core.database import db
from danji.inbox.contacts import create_chat_customer, find_mobile_phone
from danji.inbox.conversations import append_message, erase_message, publish_conversation
from danji.inbox.event_content import build_messages
from danji.inbox.models import Conversation, Direction, Message
from danji.owner_alerts.models import AlertKind
from danji.owner_alerts.service import alert_owner
from danji.shops.service import lock_shop


def list_event_ids(shop_id: UUID) -> Sequence[UUID]:
    return db.session.scalars(
        select(ChannelEvent.id).filter_by(shop_id=shop_id).order_by(ChannelEvent.sequence)
    ).all()


def consume_event(event_id: UUID) -> None:
    # A second worker waits here and then finds the row gone, so events apply once and in order.
    event = db.session.get(ChannelEvent, event_id, with_for_update=True)
    if event is None or is_echo_deferred(event):
        return
    if event.kind is EventKind.SESSION_CLOSED:
        close_session(event)
    elif event.kind is EventKind.UNSEND:
        unsend_message(event)
    elif not list_stored_messages(event):
        store_message(event)
    db.session.delete(event)


def is_echo_deferred(event: ChannelEvent) -> bool:
    """An echo can precede the send response, which carries the id that identifies it as ours."""
    if event.kind is not EventKind.ECHO or (conversation := find_conversation(event)) is None:
        return False
    is_sending = exists().where(
        Message.conversation_id == conversation.id, Message.claimed_at.is_not(None)
    )
    return bool(db.session.scalar(select(is_sending)))


def find_conversation(event: ChannelEvent) -> Conversation | None:
    return db.session.scalar(
        select(Conversation)
        .filter_by(shop_id=event.shop_id, channel=event.channel, external_thread_id=event.thread_id)
        .execution_options(populate_existing=True)
    )


def list_stored_messages(event: ChannelEvent) -> Sequence[Message]:
    """List the rows that have the event's provider id. Equal text never identifies a message."""
    conversation = find_conversation(event)
    if conversation is None or event.external_message_id is None:
        return []
    return db.session.scalars(
        select(Message).filter_by(
            conversation_id=conversation.id, external_id=event.external_message_id
        )
    ).all()


def lock_or_create_conversation(event: ChannelEvent) -> Conversation:
    is_known = find_conversation(event) is not None
    profile_name = None if is_known else fetch_customer_name(event.connection, event.thread_id)
    shop = lock_shop(event.shop_id)
    if conversation := find_conversation(event):
        return conversation
    conversation = Conversation(
        shop_id=shop.id,
        revision=shop.revision,
        customer=create_chat_customer(shop, event.channel, event.thread_id, profile_name),
        channel=event.channel,
        external_thread_id=event.thread_id,
        last_message_at=event.occurred_at,
    )
    if conversation.limits.reply_window:
        # Closed until the customer writes; the first event can be an echo.
        conversation.reply_window_ends_at = event.occurred_at
    db.session.add(conversation)
    db.session.flush()
    return conversation


def store_message(event: ChannelEvent) -> None:
    messages = build_messages(event)
    conversation = lock_or_create_conversation(event)
    for message in messages:
        append_message(conversation, message)
    if event.kind is EventKind.MESSAGE:
        extend_reply_window(conversation, event)
        text = messages[0].text
        conversation.mentioned_phone = find_mobile_phone(text) or conversation.mentioned_phone
        alert_owner(
            event.shop_id,
            AlertKind.NEW_MESSAGE,
            subject=conversation.customer.name,
            detail=text,
            conversation_id=conversation.id,
        )
    publish_conversation(conversation, new_messages=messages)


def extend_reply_window(conversation: Conversation, event: ChannelEvent) -> None:
    reply_window = conversation.limits.reply_window
    if reply_window is None:
        conversation.reply_window_ends_at = None
        return
    ends_at = event.occurred_at + reply_window
    # A delayed webhook for an older message neither shortens the window nor restores its session.
    if conversation.reply_window_ends_at is None or ends_at >= conversation.reply_window_ends_at:
        conversation.reply_window_ends_at = ends_at
        conversation.external_session_id = event.session_id


def unsend_message(event: ChannelEvent) -> None:
    conversation = lock_or_create_conversation(event)
    if messages := list_stored_messages(event):
        for message in messages:
            if find_mobile_phone(message.text) == conversation.mentioned_phone:
                conversation.mentioned_phone = None
            erase_message(message)
        publish_conversation(conversation, updated_messages=messages)
        return
    # The unsend overtook its message. This row makes that message a duplicate when it arrives.
    deleted_message = Message(
        direction=Direction.INBOUND,
        sent_at=event.occurred_at,
        external_id=event.external_message_id,
        is_deleted=True,
    )
    append_message(conversation, deleted_message)
    publish_conversation(conversation, new_messages=[deleted_message])


def close_session(event: ChannelEvent) -> None:
    lock_shop(event.shop_id)
    conversation = find_conversation(event)
    if conversation and conversation.external_session_id == event.session_id:
        conversation.reply_window_ends_at = event.occurred_at
        publish_conversation(conversation)
