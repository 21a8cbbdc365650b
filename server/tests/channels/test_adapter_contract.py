"""What every adapter does, checked on the fake and on the three real ones."""

from uuid import uuid4

import pytest

from danji.channels.adapter import OutboundImage, OutboundMessage
from danji.channels.enums import Channel, ConnectionStatus, EventKind, SendOutcome
from danji.channels.errors import CredentialRejectedError, MalformedWebhookError
from dev.channels.fake_adapter import REJECTED_CREDENTIAL
from tests.channels.mocks.fake import FakeProviderDriver
from tests.channels.mocks.provider import CUSTOMER_ID

REPLY = OutboundMessage(uuid4(), CUSTOMER_ID, "14시에 픽업 가능합니다 🎂")


@pytest.fixture(params=["fake", "instagram", "naver", "kakao"])
def provider(request):
    if request.param == "fake":
        return FakeProviderDriver(request.getfixturevalue("fake_channels")[Channel.INSTAGRAM])
    return request.getfixturevalue(f"{request.param}_mock")


@pytest.fixture
def adapter(provider):
    return provider.create_adapter()


@pytest.fixture
def channel_account(provider, adapter):
    return adapter.connect(provider.valid_credential, None)


def test_connected_account_reports_connected(adapter, channel_account):
    assert adapter.check_status(channel_account) is ConnectionStatus.CONNECTED


def test_connect_rejects_invalid_credential(adapter):
    with pytest.raises(CredentialRejectedError):
        adapter.connect(REJECTED_CREDENTIAL, None)


def test_connect_sends_no_message(provider, channel_account):
    assert provider.delivered_messages == []


def test_reconnect_returns_same_account_id(provider, adapter, channel_account):
    account = adapter.connect(provider.valid_credential, channel_account.external_id)

    assert account.external_id == channel_account.external_id


def test_account_repr_omits_credential(channel_account):
    assert channel_account.credential not in repr(channel_account)


def test_revoked_credential_reports_expired(provider, adapter, channel_account):
    provider.revoke_credential()

    assert adapter.check_status(channel_account) is ConnectionStatus.EXPIRED


def test_receive_returns_customer_text(provider, adapter):
    [event] = adapter.receive(provider.build_text_webhook("토요일에 되나요?\n🎂"))

    assert (event.kind, event.thread_id) == (EventKind.MESSAGE, CUSTOMER_ID)
    assert (event.text, event.has_unsupported_content) == ("토요일에 되나요?\n🎂", False)


def test_receive_returns_image_without_text(provider, adapter):
    [event] = adapter.receive(provider.build_image_webhook("https://cdn.example/cake.jpg"))

    assert (event.text, event.image_urls) == ("", ("https://cdn.example/cake.jpg",))
    assert not event.has_unsupported_content


def test_event_names_no_other_account_than_the_connected_one(provider, adapter, channel_account):
    [event] = adapter.receive(provider.build_text_webhook("안녕하세요"))

    assert event.external_account_id in (channel_account.external_id, None)


def test_redelivered_message_keeps_its_id(provider, adapter):
    [original] = adapter.receive(provider.build_text_webhook("네"))
    [redelivery] = adapter.receive(provider.build_text_webhook("네"))

    assert original.external_message_id is not None
    assert redelivery.external_message_id == original.external_message_id


def test_messages_with_equal_text_have_different_ids(provider, adapter):
    [first] = adapter.receive(provider.build_text_webhook("네", number=1))
    [second] = adapter.receive(provider.build_text_webhook("네", number=2))

    assert first.external_message_id != second.external_message_id


def test_receive_skips_unknown_event_type(provider, adapter):
    assert adapter.receive(provider.build_unknown_webhook()) == []


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"{}", b"[1]", b"\xff\xfe\x00", b"[" * 5_000],
    ids=["empty", "truncated", "no fields", "wrong type", "not UTF-8", "deeply nested"],
)
def test_receive_rejects_malformed_body(provider, adapter, body):
    with pytest.raises(MalformedWebhookError):
        adapter.receive(provider.build_raw_webhook(body))


def test_send_delivers_text(provider, adapter, channel_account):
    result = adapter.send(channel_account, REPLY)

    assert result.outcome is SendOutcome.SENT
    assert provider.delivered_messages == [(CUSTOMER_ID, REPLY.content)]


def test_send_delivers_image(provider, adapter, channel_account):
    image = OutboundImage("https://danji.example/media/cake.jpg", b"image bytes")

    result = adapter.send(channel_account, OutboundMessage(uuid4(), CUSTOMER_ID, image))

    [(recipient_id, image_url)] = provider.delivered_messages
    assert result.outcome is SendOutcome.SENT
    assert recipient_id == CUSTOMER_ID
    assert image_url.endswith(".jpg")


def test_send_with_revoked_credential_reports_expiry(provider, adapter, channel_account):
    provider.revoke_credential()

    assert adapter.send(channel_account, REPLY).outcome is SendOutcome.CREDENTIALS_EXPIRED
    assert provider.delivered_messages == []


def test_send_during_outage_is_neither_sent_nor_rejected(provider, adapter, channel_account):
    provider.queue_gateway_error()

    result = adapter.send(channel_account, REPLY)

    assert result.outcome in (SendOutcome.RETRYABLE, SendOutcome.UNKNOWN)
