import unicodedata
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

from sqlalchemy import select

from danji.channels.enums import Channel, EventKind
from danji.channels.events import store_events
from danji.channels.models import ChannelEvent
from danji.core.database import db
from danji.inbox.models import Conversation, Direction
from danji.inbox.tasks import consume_channel_events
from danji.media.models import MediaFile
from tests.fixtures.app import NOW
from tests.fixtures.inbox import build_event, list_texts
from tests.fixtures.media import build_image


def test_first_message_creates_an_unread_conversation(receive_event):
    conversation = receive_event(text="Is Saturday free?")

    assert list_texts(conversation) == ["Is Saturday free?"]
    assert conversation.unread == 1


def test_customer_takes_the_profile_name_and_handle(receive_event, fake_channels):
    fake_channels[Channel.INSTAGRAM].set_customer_name("thread-1", "mina.bakes")

    customer = receive_event(text="Hello").customer

    assert (customer.name, customer.handles) == ("mina.bakes", {"instagram": "thread-1"})


def test_customers_without_a_profile_get_numbered_names(create_conversation, shop):
    names = [create_conversation(shop, channel=Channel.NAVER).customer.name for _ in range(2)]

    assert names == ["손님 1", "손님 2"]


def test_message_emits_its_events(list_events, receive_event):
    receive_event(text="Hello")

    assert [message["text"] for message in list_events("message:new")] == ["Hello"]
    assert [item["unread"] for item in list_events("conversation:updated")] == [1]


def test_message_alerts_the_owner(list_events, receive_event):
    conversation = receive_event(text="Hello")

    [alert] = list_events("owner:alert")
    assert alert["conversationId"] == str(conversation.id)


def test_redelivered_message_is_stored_once(receive_event):
    receive_event(text="Hello", external_message_id="mid-1")
    conversation = receive_event(text="Hello", external_message_id="mid-1")

    assert (list_texts(conversation), conversation.unread) == (["Hello"], 1)


def test_concurrent_workers_store_redeliveries_once(shop, connect_channel):
    connection = connect_channel(shop, Channel.INSTAGRAM)
    store_events(connection, [build_event(text="Hello", external_message_id="mid-1")] * 6)
    db.session.commit()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(consume_channel_events, [str(shop.id)] * 4))

    conversation = db.session.scalars(select(Conversation)).one()
    assert (list_texts(conversation), conversation.unread) == (["Hello"], 1)
    assert db.session.scalar(select(ChannelEvent)) is None


def test_equal_texts_without_provider_ids_are_both_kept(receive_event):
    receive_event(text="Yes", external_message_id=None)

    assert list_texts(receive_event(text="Yes", external_message_id=None)) == ["Yes", "Yes"]


def test_failing_event_stays_queued_and_does_not_block_the_next(
    shop, connect_channel, deliver_event, fake_channels, monkeypatch
):
    def raise_error(url):
        raise OSError("media store is unavailable")

    monkeypatch.setattr(fake_channels[Channel.NAVER], "download_media", raise_error)

    deliver_event(
        connect_channel(shop, Channel.NAVER),
        build_event(image_urls=("https://cdn.example/1",)),
        build_event(text="Like this"),
    )

    assert list_texts(db.session.scalars(select(Conversation)).one()) == ["Like this"]
    assert db.session.scalars(select(ChannelEvent)).one().image_urls == ["https://cdn.example/1"]


def test_delayed_message_keeps_the_provider_time_and_counts_as_unread(
    owner_client, conversation, receive_event
):
    owner_client.post(f"/conversations/{conversation.id}/read", json={"sequence": 1})

    receive_event(text="Delayed", occurred_at=NOW - timedelta(hours=1))

    assert conversation.recent_messages[-1].sent_at == NOW - timedelta(hours=1)
    assert (conversation.unread, conversation.last_message_at) == (1, NOW)


def test_reply_from_the_channel_app_is_outbound_and_leaves_unread(conversation, receive_event):
    receive_event(EventKind.ECHO, text="Typed in Instagram")

    assert conversation.recent_messages[-1].direction is Direction.OUTBOUND
    assert conversation.unread == 1


def test_decomposed_hangul_is_stored_composed(receive_event):
    assert list_texts(receive_event(text=unicodedata.normalize("NFD", "케이크"))) == ["케이크"]


def test_instagram_image_is_stored_as_its_url_only(receive_event):
    conversation = receive_event(image_urls=("https://cdn.example/a1",))

    assert conversation.recent_messages[0].image_url == "https://cdn.example/a1"
    assert db.session.scalar(select(MediaFile)) is None


def test_naver_image_is_copied(receive_event, fake_channels, client):
    url = fake_channels[Channel.NAVER].add_media(build_image().read())

    message = receive_event(channel=Channel.NAVER, image_urls=(url,)).recent_messages[0]

    assert client.get(message.image_url).mimetype == "image/jpeg"


def test_undecodable_image_becomes_a_placeholder(receive_event, fake_channels):
    url = fake_channels[Channel.NAVER].add_media(b"not an image")

    message = receive_event(channel=Channel.NAVER, image_urls=(url,)).recent_messages[0]

    assert (message.has_unsupported_content, message.image_url) == (True, None)


def test_each_image_of_a_message_gets_a_row(receive_event):
    urls = ("https://cdn.example/1", "https://cdn.example/2")

    messages = receive_event(text="These two", image_urls=urls).recent_messages

    assert [(message.text, message.image_url) for message in messages] == [
        ("These two", urls[0]),
        ("", urls[1]),
    ]


def test_unsend_erases_text_image_and_unread_count(receive_event):
    receive_event(text="Oops", image_urls=("https://cdn.example/1",), external_message_id="mid-1")

    conversation = receive_event(EventKind.UNSEND, external_message_id="mid-1")

    [message] = conversation.recent_messages
    assert (message.is_deleted, message.text, message.image_url) == (True, "", None)
    assert conversation.unread == 0


def test_unsend_erases_the_phone_that_the_message_mentioned(receive_event):
    receive_event(text="010-5550-0177", external_message_id="mid-1")

    assert receive_event(EventKind.UNSEND, external_message_id="mid-1").mentioned_phone is None


def test_message_that_arrives_after_its_unsend_stays_erased(receive_event):
    receive_event(EventKind.UNSEND, external_message_id="mid-1")

    assert list_texts(receive_event(text="Oops", external_message_id="mid-1")) == [""]
