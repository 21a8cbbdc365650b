"""Connects the fake channels and fills the inbox with invented chats."""

from datetime import timedelta

from sqlalchemy import select

from danji.channels.enums import Channel
from danji.core.clock import get_now
from danji.core.database import db
from danji.inbox.contacts import create_chat_customer, find_mobile_phone
from danji.inbox.conversations import append_message, publish_conversation
from danji.inbox.models import Conversation, Direction, Message
from danji.inbox.saved_replies import create_saved_reply
from danji.orders.models import Order, OrderSource
from danji.orders.publishing import publish_order
from danji.shops.models import Shop
from danji.shops.service import lock_shop
from dev.channels.control import FAKE_SESSION_ID, connect_fake_channel
from dev.channels.fake_adapter import FAKE_CHANNELS
from dev.demo.conversation_samples import CHATS, SAVED_REPLIES, DemoChat, DemoMessage
from dev.demo.localization import localize
from dev.demo.menus import PHOTOS_DIRECTORY, store_demo_photo

MESSAGE_INTERVAL = timedelta(minutes=2)


def create_demo_conversations(shop: Shop) -> None:
    for channel in Channel:
        connection = connect_fake_channel(shop, channel)
        newest_age = min(chat.age for chat in CHATS if chat.channel is channel)
        connection.last_event_at = get_now() - newest_age
    for chat in CHATS:
        create_conversation(lock_shop(shop.id), chat)
    for title, body in SAVED_REPLIES:
        create_saved_reply(shop, localize(shop, *title), localize(shop, *body))


def create_conversation(shop: Shop, chat: DemoChat) -> None:
    order = find_unlinked_order(shop, chat)
    name = localize(shop, *chat.name) if chat.name else None
    thread_id = name or f"demo-{CHATS.index(chat)}"
    last_message_at = order.created_at + MESSAGE_INTERVAL / 2 if order else get_now() - chat.age
    conversation = Conversation(
        shop_id=shop.id,
        revision=shop.revision,
        customer_id=(
            order.customer_id
            if order
            else create_chat_customer(shop, chat.channel, thread_id, name).id
        ),
        channel=chat.channel,
        external_thread_id=thread_id,
        external_session_id=FAKE_SESSION_ID,
        last_message_at=last_message_at,
        read_sequence=len(chat.messages) - chat.unread_count,
    )
    db.session.add(conversation)
    db.session.flush()

    for index, sample in enumerate(chat.messages, start=1):
        message = build_message(shop, conversation, sample)
        message.sent_at = last_message_at - MESSAGE_INTERVAL * (len(chat.messages) - index)
        append_message(conversation, message)
        if message.direction is Direction.INBOUND:
            if reply_window := conversation.limits.reply_window:
                conversation.reply_window_ends_at = message.sent_at + reply_window
            phone = find_mobile_phone(message.text)
            conversation.mentioned_phone = phone or conversation.mentioned_phone
    publish_conversation(conversation)
    if order:
        order.conversation_id = conversation.id
        order.source, order.channel = OrderSource.FORM, chat.channel
        publish_order(order)


def find_unlinked_order(shop: Shop, chat: DemoChat) -> Order | None:
    if chat.order_status is None:
        return None
    return db.session.scalar(
        select(Order)
        .filter_by(shop_id=shop.id, status=chat.order_status, conversation_id=None)
        .order_by(Order.created_at.desc())
        .limit(1)
    )


def build_message(shop: Shop, conversation: Conversation, sample: DemoMessage) -> Message:
    form_link = f"{shop.form_url}?chat={conversation.chat_token}"
    text = localize(shop, sample.english, sample.korean).format(form_link=form_link)
    message = Message(direction=sample.direction, text=text)
    if sample.photo_name and conversation.limits.can_store_images:
        message.media_id = store_demo_photo(shop, sample.photo_name)
    elif sample.photo_name:
        content = (PHOTOS_DIRECTORY / f"{sample.photo_name}.png").read_bytes()
        message.external_image_url = FAKE_CHANNELS[conversation.channel].add_media(content)
    return message
