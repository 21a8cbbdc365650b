from datetime import timedelta

import pytest

from danji.channels.adapter import SendResult
from danji.channels.enums import Channel, EventKind, SendOutcome
from danji.inbox import delivery
from danji.inbox.models import FailureReason
from tests.fixtures.app import NOW


@pytest.mark.parametrize(
    ("channel", "expected_end"),
    [
        (Channel.INSTAGRAM, NOW + timedelta(hours=24)),
        (Channel.KAKAO, NOW + timedelta(days=30)),
        (Channel.NAVER, None),
    ],
)
def test_message_opens_the_window_of_its_channel(receive_event, channel, expected_end):
    assert receive_event(channel=channel, text="Hello").reply_window_ends_at == expected_end


def test_image_without_text_reopens_the_window(conversation, receive_event, clock):
    clock.advance(hours=25)

    receive_event(image_urls=("https://cdn.example/1",))

    assert conversation.is_reply_window_open


def test_echo_does_not_extend_the_window(conversation, receive_event, clock):
    clock.advance(hours=5)

    receive_event(EventKind.ECHO, text="Typed in Instagram")

    assert conversation.reply_window_ends_at == NOW + timedelta(hours=24)


def test_conversation_that_the_shop_started_has_a_closed_window(receive_event):
    assert not receive_event(EventKind.ECHO, text="Hello").is_reply_window_open


def test_delayed_older_message_does_not_shorten_the_window(conversation, receive_event):
    receive_event(text="Delayed", occurred_at=NOW - timedelta(hours=3))

    assert conversation.reply_window_ends_at == NOW + timedelta(hours=24)


@pytest.mark.parametrize(("session_id", "is_open"), [("current", False), ("earlier", True)])
def test_only_the_current_session_closes_the_window(receive_event, session_id, is_open):
    receive_event(channel=Channel.KAKAO, text="Hello", session_id="current")

    conversation = receive_event(
        EventKind.SESSION_CLOSED, channel=Channel.KAKAO, session_id=session_id
    )

    assert conversation.is_reply_window_open is is_open


def test_reply_after_the_window_is_kept_as_failed_and_not_sent(
    conversation, clock, post_reply, run_queued_tasks, list_sent_replies
):
    clock.advance(hours=24)

    reply = post_reply(conversation, text="Too late").json["recentMessages"][-1]
    run_queued_tasks()

    assert (reply["text"], reply["failureReason"]) == ("Too late", "windowClosed")
    assert list_sent_replies(conversation) == []


def test_provider_refusal_closes_the_window(
    conversation, set_send_outcome, post_reply, run_queued_tasks
):
    set_send_outcome(conversation, SendOutcome.WINDOW_CLOSED)

    post_reply(conversation, text="Yes")
    run_queued_tasks()

    assert conversation.recent_messages[-1].failure_reason is FailureReason.WINDOW_CLOSED
    assert not conversation.is_reply_window_open


def test_refusal_keeps_a_window_that_reopened_during_the_send(
    conversation, post_reply, receive_event, clock
):
    post_reply(conversation, text="Yes")
    reply = delivery.claim_next_reply(conversation.id)
    clock.advance(seconds=1)
    receive_event(text="Are you there?")

    delivery.record_result(reply, SendResult(SendOutcome.WINDOW_CLOSED))

    assert conversation.is_reply_window_open
