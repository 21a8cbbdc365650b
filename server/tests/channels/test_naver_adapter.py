from uuid import uuid4

import pytest

from danji.channels.adapter import OutboundMessage
from danji.channels.enums import EventKind, SendOutcome
from tests.channels.mocks.naver import build_webhook
from tests.channels.mocks.provider import CUSTOMER_ID

REPLY = OutboundMessage(uuid4(), CUSTOMER_ID, "금요일 15시로 예약했습니다.")


@pytest.fixture
def adapter(naver_mock):
    return naver_mock.create_adapter()


@pytest.fixture
def channel_account(adapter, naver_mock):
    return adapter.connect(naver_mock.valid_credential, None)


def test_message_without_message_id_has_no_external_id(adapter):
    [event] = adapter.receive(build_webhook("send", textContent={"text": "네"}))

    assert event.external_message_id is None


@pytest.mark.parametrize("fields", [{"user": "otherUser"}, {"textContent": {"text": "아니요"}}])
def test_repeated_message_id_does_not_merge_different_messages(adapter, fields):
    original_fields = {"messageId": 9, "textContent": {"text": "네"}}

    [original] = adapter.receive(build_webhook("send", **original_fields))
    [other] = adapter.receive(build_webhook("send", **original_fields | fields))

    assert other.external_message_id != original.external_message_id


def test_empty_text_content_is_unsupported_content(adapter):
    webhook = build_webhook("send", textContent={}, fileContent={"fileName": "design.pdf"})

    [event] = adapter.receive(webhook)

    assert event.has_unsupported_content


def test_reply_typed_in_partner_center_is_echo(adapter):
    webhook = build_webhook(
        "echo",
        echoedEvent="send",
        textContent={"text": "확인했습니다"},
        options={"managerNickname": "사장님"},
    )

    [event] = adapter.receive(webhook)

    assert (event.kind, event.text) == (EventKind.ECHO, "확인했습니다")


def test_skips_echo_of_reply_sent_through_api(adapter):
    webhook = build_webhook("echo", echoedEvent="send", textContent={"text": "확인했습니다"})

    assert adapter.receive(webhook) == []


def test_reply_notifies_customer(adapter, naver_mock, channel_account):
    adapter.send(channel_account, REPLY)

    assert naver_mock.push_notification_count == 1


def test_code_01_during_consent_prompt_is_retryable(adapter, naver_mock, channel_account):
    naver_mock.is_consent_pending = True

    assert adapter.send(channel_account, REPLY).outcome is SendOutcome.RETRYABLE
