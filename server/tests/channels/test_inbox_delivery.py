"""From a provider's webhook to the stored thread, and from a reply to the provider."""

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import select

from danji.channels.enums import Channel
from danji.channels.events import receive_signed_webhook
from danji.channels.models import ChannelEvent
from danji.channels.tasks import poll_channel_events
from danji.core.database import db
from danji.core.redis import build_redis_key, get_redis
from danji.inbox.models import Conversation, DeliveryStatus, Direction, FailureReason
from danji.inbox.tasks import consume_channel_events, poll_replies
from danji.media.models import MediaFile
from tests.channels.mocks import instagram, kakao
from tests.channels.mocks.provider import CUSTOMER_ID
from tests.fixtures.inbox import list_texts
from tests.fixtures.media import build_image


def get_conversation():
    return db.session.scalars(select(Conversation)).one()


def convert_to_milliseconds(time):
    return int(time.timestamp() * 1000)


@pytest.fixture(autouse=True)
def set_provider_time(clock):
    """Start one minute after the timestamp of the mocks' webhooks."""
    clock.now += timedelta(
        milliseconds=instagram.TIMESTAMP + 60_000 - convert_to_milliseconds(clock.now)
    )


@pytest.fixture
def deliver_webhook(connection, post_webhook, run_queued_tasks):
    def _deliver_webhook(webhook):
        assert post_webhook(connection, webhook).status_code == 200
        run_queued_tasks()

    return _deliver_webhook


@pytest.fixture
def send_reply(provider, deliver_webhook, post_reply, run_queued_tasks):
    """Return a function that replies to the customer's first message and returns the reply."""
    deliver_webhook(provider.build_text_webhook("Hello"))

    def _send_reply(**body):
        post_reply(get_conversation(), **body)
        run_queued_tasks()
        return get_conversation().recent_messages[-1]

    return _send_reply


def test_reply_reaches_customer(provider, send_reply):
    assert send_reply(text="네").delivery_status is DeliveryStatus.SENT
    assert provider.delivered_messages == [(CUSTOMER_ID, "네")]


def test_replayed_reply_is_delivered_once(provider, send_reply):
    reply = send_reply(text="네")

    send_reply(id=str(reply.id), text="네")

    assert len(provider.delivered_messages) == 1


def test_outage_leaves_reply_pending_or_failed(provider, send_reply):
    provider.queue_gateway_error()

    assert send_reply(text="네").delivery_status in (DeliveryStatus.PENDING, DeliveryStatus.FAILED)


def test_redelivered_webhook_is_one_unread_message(provider, deliver_webhook):
    deliver_webhook(provider.build_text_webhook("Hello"))
    deliver_webhook(provider.build_text_webhook("Hello"))

    assert (list_texts(get_conversation()), get_conversation().unread) == (["Hello"], 1)


def test_concurrent_first_messages_share_conversation(provider, connection, post_webhook):
    for number in range(4):
        post_webhook(connection, provider.build_text_webhook(f"Hello {number}", number + 1))

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(consume_channel_events, [str(connection.shop_id)] * 4))

    assert sorted(list_texts(get_conversation())) == [f"Hello {number}" for number in range(4)]


def test_poll_consumes_event_whose_task_was_lost(
    provider, connection, post_webhook, run_queued_tasks, clock
):
    post_webhook(connection, provider.build_text_webhook("Hello"))
    assert get_redis().delete(build_redis_key("celery", "celery")) == 1
    clock.advance(seconds=30)

    poll_channel_events.delay()
    run_queued_tasks()

    assert list_texts(get_conversation()) == ["Hello"]
    assert db.session.scalars(select(ChannelEvent)).all() == []


def test_connection_records_time_of_last_event(provider, connection, deliver_webhook, clock):
    deliver_webhook(provider.build_text_webhook("Hello"))
    clock.advance(minutes=5)

    deliver_webhook(provider.build_text_webhook("Hello again", number=2))

    assert connection.last_event_at == clock.now


@pytest.mark.parametrize("channel", [Channel.NAVER, Channel.KAKAO])
def test_inbound_image_is_copied(provider, deliver_webhook, httpserver):
    httpserver.expect_request("/cake.jpg").respond_with_data(build_image().read())

    deliver_webhook(provider.build_image_webhook(httpserver.url_for("/cake.jpg")))

    assert get_conversation().recent_messages[0].image_url.startswith("/media/")


@pytest.mark.parametrize("channel", [Channel.NAVER, Channel.KAKAO])
def test_malformed_image_url_leaves_placeholder(provider, deliver_webhook):
    deliver_webhook(provider.build_image_webhook("not a URL"))

    assert get_conversation().recent_messages[0].has_unsupported_content


@pytest.mark.parametrize("channel", [Channel.INSTAGRAM])
class TestInstagram:
    def test_echo_after_send_response_adds_no_message(self, provider, send_reply, deliver_webhook):
        send_reply(text="네")

        deliver_webhook(provider.echo_webhooks[0])

        assert list_texts(get_conversation()) == ["Hello", "네"]

    def test_echo_before_send_response_adds_no_message(self, app, shop, provider, send_reply):
        def consume_echo(webhook):
            with app.app_context():
                receive_signed_webhook(Channel.INSTAGRAM, webhook)
                db.session.commit()
            consume_channel_events(shop_id)

        shop_id = str(shop.id)
        provider.on_echo = consume_echo

        assert send_reply(text="네").delivery_status is DeliveryStatus.SENT
        assert list_texts(get_conversation()) == ["Hello", "네"]

    def test_echo_with_equal_text_and_other_id_is_new_message(self, send_reply, deliver_webhook):
        send_reply(text="네")
        echo = instagram.build_item({"mid": "typed-in-app", "text": "네", "is_echo": True})

        deliver_webhook(instagram.build_webhook(echo))

        directions = [message.direction for message in get_conversation().recent_messages]
        assert directions == [Direction.INBOUND, Direction.OUTBOUND, Direction.OUTBOUND]

    def test_text_and_image_are_one_row_each_after_their_echoes(
        self, shop, provider, send_reply, deliver_webhook, create_media
    ):
        send_reply(text="네")
        send_reply(mediaId=str(create_media(shop).id))

        for echo in provider.echo_webhooks:
            deliver_webhook(echo)

        assert len(provider.echo_webhooks) == 2
        assert list_texts(get_conversation()) == ["Hello", "네", ""]

    def test_rate_limited_reply_is_retried(self, provider, send_reply, clock, run_queued_tasks):
        provider.queue_error(613)
        reply = send_reply(text="네")
        clock.advance(minutes=1)

        poll_replies.delay()
        run_queued_tasks()

        assert reply.delivery_status is DeliveryStatus.SENT
        assert provider.delivered_messages == [(CUSTOMER_ID, "네")]

    def test_delayed_message_keeps_provider_time_and_is_unread(
        self, provider, deliver_webhook, owner_client, clock
    ):
        deliver_webhook(provider.build_text_webhook("Newer"))
        owner_client.post(f"/conversations/{get_conversation().id}/read", json={"sequence": 1})
        sent_at = clock.now.replace(microsecond=0) - timedelta(hours=2)
        item = instagram.build_item(
            {"mid": "old", "text": "Older"}, convert_to_milliseconds(sent_at)
        )

        deliver_webhook(instagram.build_webhook(item))

        times = {message.text: message.sent_at for message in get_conversation().recent_messages}
        assert (times["Older"], get_conversation().unread) == (sent_at, 1)

    def test_image_is_kept_as_url_only(self, provider, deliver_webhook):
        deliver_webhook(provider.build_image_webhook("https://cdn.example/cake.jpg"))

        assert get_conversation().recent_messages[0].image_url == "https://cdn.example/cake.jpg"
        assert db.session.scalars(select(MediaFile)).all() == []

    def test_unsend_erases_image_url(self, provider, deliver_webhook):
        deliver_webhook(provider.build_image_webhook("https://cdn.example/cake.jpg"))
        unsend = instagram.build_item({"mid": "mid-image", "is_deleted": True})

        deliver_webhook(instagram.build_webhook(unsend))

        [message] = get_conversation().recent_messages
        assert (message.is_deleted, message.image_url) == (True, None)

    def test_failed_profile_lookup_keeps_message(self, provider, deliver_webhook):
        provider.profiles.clear()

        deliver_webhook(provider.build_text_webhook("Hello"))

        assert list_texts(get_conversation()) == ["Hello"]


@pytest.mark.parametrize("channel", [Channel.KAKAO])
class TestKakao:
    def test_expired_session_closes_reply_window(self, provider, deliver_webhook, clock):
        deliver_webhook(provider.build_text_webhook("Hello"))

        deliver_webhook(kakao.build_webhook("expired_session"))

        assert get_conversation().reply_window_ends_at == clock.now

    def test_expiry_of_earlier_session_is_ignored(self, provider, deliver_webhook, clock):
        deliver_webhook(provider.build_text_webhook("Hello"))

        deliver_webhook(kakao.build_webhook("expired_session", session_id="900000"))

        assert get_conversation().reply_window_ends_at > clock.now

    def test_reply_to_closed_session_fails(self, provider, send_reply):
        provider.is_session_open = False

        assert send_reply(text="네").failure_reason is FailureReason.WINDOW_CLOSED

    def test_truncated_text_is_completed(self, deliver_webhook, httpserver):
        httpserver.expect_request("/full.txt").respond_with_data("앞부분과 뒷부분")
        attachment = {"url": httpserver.url_for("/full.txt")}

        deliver_webhook(kakao.build_message_webhook(contents=["앞부분"], attachment=attachment))

        assert list_texts(get_conversation()) == ["앞부분과 뒷부분"]
