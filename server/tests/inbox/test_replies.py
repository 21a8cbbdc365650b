from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from danji.channels.enums import Channel, EventKind, SendOutcome
from danji.channels.events import store_events
from danji.channels.service import find_connection
from danji.core.database import db
from danji.inbox import delivery
from danji.inbox.models import DeliveryStatus, FailureReason
from danji.inbox.tasks import consume_channel_events, poll_replies, send_replies
from tests.fixtures.app import get_field_errors
from tests.fixtures.inbox import build_event, list_texts


@pytest.fixture
def run_poll(clock, run_queued_tasks):
    def _run_poll(**elapsed_time):
        clock.advance(**elapsed_time)
        poll_replies()
        run_queued_tasks()

    return _run_poll


@pytest.fixture
def submit_reply(conversation, set_send_outcome, post_reply, run_queued_tasks):
    """Return a function that makes a first attempt with `outcome`. Later attempts succeed."""

    def _submit_reply(outcome):
        set_send_outcome(conversation, outcome)
        post_reply(conversation, text="Yes")
        run_queued_tasks()
        set_send_outcome(conversation, SendOutcome.SENT)
        return conversation.recent_messages[-1]

    return _submit_reply


def test_reply_is_pending_until_a_worker_sends_it(
    conversation, post_reply, run_queued_tasks, list_sent_replies
):
    response = post_reply(conversation, text="Yes")
    assert response.json["recentMessages"][-1]["deliveryStatus"] == "pending"

    run_queued_tasks()

    assert conversation.recent_messages[-1].delivery_status is DeliveryStatus.SENT
    assert [(sent.thread_id, sent.text) for sent in list_sent_replies(conversation)] == [
        ("thread-1", "Yes")
    ]


def test_repeated_reply_id_is_sent_once(
    conversation, post_reply, run_queued_tasks, list_sent_replies
):
    reply_id = str(uuid4())

    for _ in range(2):
        assert post_reply(conversation, id=reply_id, text="Yes").status_code == 201
        run_queued_tasks()

    assert len(list_sent_replies(conversation)) == 1


def test_reply_id_of_another_conversation_is_refused(
    conversation, create_message, create_shop, post_reply
):
    foreign_message = create_message(create_shop())

    assert post_reply(conversation, id=str(foreign_message.id), text="Yes").status_code == 409


def test_concurrent_workers_send_each_reply_once_and_in_order(
    conversation, post_reply, list_sent_replies
):
    texts = [f"Reply {number}" for number in range(5)]
    for text in texts:
        post_reply(conversation, text=text)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_replies, [str(conversation.id)] * 4))

    assert [sent.text for sent in list_sent_replies(conversation)] == texts


def test_image_is_sent_by_its_public_url(
    shop, conversation, create_media, post_reply, run_queued_tasks, list_sent_replies
):
    media_file = create_media(shop)

    post_reply(conversation, mediaId=str(media_file.id))
    run_queued_tasks()

    assert list_sent_replies(conversation)[0].image_url == f"https://danji.example{media_file.url}"


def test_image_of_another_shop_is_not_found(conversation, create_media, create_shop, post_reply):
    media_file = create_media(create_shop())

    assert post_reply(conversation, mediaId=str(media_file.id)).status_code == 404


@pytest.mark.parametrize("body", [{}, {"text": "Both", "mediaId": str(uuid4())}])
def test_reply_needs_either_text_or_an_image(conversation, post_reply, body):
    assert get_field_errors(post_reply(conversation, **body)) == {"text": "invalid_content"}


@pytest.mark.parametrize(
    ("channel", "max_length"),
    [(Channel.INSTAGRAM, 333), (Channel.KAKAO, 1_000), (Channel.NAVER, 10_000)],
)
def test_hangul_text_is_limited_per_channel(receive_event, post_reply, channel, max_length):
    conversation = receive_event(channel=channel, text="Hello")

    assert post_reply(conversation, text="가" * max_length).status_code == 201
    response = post_reply(conversation, text="가" * (max_length + 1))
    assert get_field_errors(response) == {"text": "too_long"}


def test_echo_after_the_send_response_adds_nothing(conversation, submit_reply, receive_event):
    reply = submit_reply(SendOutcome.SENT)

    receive_event(EventKind.ECHO, text="Yes", external_message_id=reply.external_id)

    assert list_texts(conversation) == ["Hello", "Yes"]


def test_echo_before_the_send_response_adds_nothing(
    shop, conversation, post_reply, run_queued_tasks
):
    post_reply(conversation, text="Yes")
    reply = delivery.claim_next_reply(conversation.id)
    result = delivery.send_reply(reply)
    echo = build_event(EventKind.ECHO, text="Yes", external_message_id=result.external_message_id)
    store_events(find_connection(shop.id, Channel.INSTAGRAM), [echo])
    db.session.commit()

    consume_channel_events(str(shop.id))
    delivery.record_result(reply, result)
    run_queued_tasks()

    assert list_texts(conversation) == ["Hello", "Yes"]


def test_reply_is_retried_after_an_outage(conversation, submit_reply, run_poll, list_sent_replies):
    reply = submit_reply(SendOutcome.RETRYABLE)
    assert reply.delivery_status is DeliveryStatus.PENDING

    run_poll(seconds=10)

    assert [sent.text for sent in list_sent_replies(conversation)] == ["Yes"]


def test_later_reply_waits_for_the_one_being_retried(
    conversation, submit_reply, post_reply, run_queued_tasks, run_poll, list_sent_replies
):
    submit_reply(SendOutcome.RETRYABLE)
    post_reply(conversation, text="At two")
    run_queued_tasks()

    run_poll(seconds=10)

    assert [sent.text for sent in list_sent_replies(conversation)] == ["Yes", "At two"]


def test_reply_fails_after_the_last_retry(conversation, submit_reply, set_send_outcome, run_poll):
    reply = submit_reply(SendOutcome.RETRYABLE)
    set_send_outcome(conversation, SendOutcome.RETRYABLE)

    for _ in delivery.RETRY_DELAYS:
        run_poll(minutes=5)

    assert reply.failure_reason is FailureReason.PROVIDER_UNAVAILABLE


@pytest.mark.parametrize(
    ("outcome", "expected_reason"),
    [
        (SendOutcome.UNKNOWN, FailureReason.DELIVERY_UNKNOWN),
        (SendOutcome.REJECTED, FailureReason.REJECTED),
        (SendOutcome.CREDENTIALS_EXPIRED, FailureReason.CHANNEL_DISCONNECTED),
    ],
)
def test_final_failure_is_not_retried_automatically(
    conversation, submit_reply, run_poll, list_sent_replies, outcome, expected_reason
):
    reply = submit_reply(outcome)

    run_poll(hours=1)

    assert (reply.failure_reason, list_sent_replies(conversation)) == (expected_reason, [])


def test_reply_whose_task_was_lost_is_sent_by_the_poll(
    conversation, post_reply, monkeypatch, run_poll, list_sent_replies
):
    monkeypatch.setattr("danji.inbox.replies.enqueue_after_commit", lambda *arguments: None)
    post_reply(conversation, text="Yes")

    run_poll(seconds=10)

    assert len(list_sent_replies(conversation)) == 1


def test_worker_crash_after_the_provider_call_does_not_resend(
    conversation, post_reply, run_poll, list_sent_replies
):
    post_reply(conversation, text="Yes")
    reply = delivery.claim_next_reply(conversation.id)
    db.session.commit()
    delivery.send_reply(reply)

    run_poll(minutes=4)

    assert reply.failure_reason is FailureReason.DELIVERY_UNKNOWN
    assert len(list_sent_replies(conversation)) == 1


def test_owner_retries_a_failed_reply(owner_client, submit_reply, run_queued_tasks):
    reply = submit_reply(SendOutcome.REJECTED)

    owner_client.post(f"/messages/{reply.id}/retry")
    run_queued_tasks()

    assert (reply.delivery_status, reply.failure_reason) == (DeliveryStatus.SENT, None)


@pytest.mark.parametrize("action", ["retry", "discard"])
def test_sent_reply_cannot_be_retried_or_discarded(owner_client, submit_reply, action):
    reply = submit_reply(SendOutcome.SENT)

    assert owner_client.post(f"/messages/{reply.id}/{action}").json["code"] == "reply_not_failed"


def test_discarded_reply_loses_its_text(owner_client, submit_reply):
    reply = submit_reply(SendOutcome.REJECTED)

    owner_client.post(f"/messages/{reply.id}/discard")

    assert (reply.is_deleted, reply.text) == (True, "")
