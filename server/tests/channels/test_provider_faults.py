"""Network faults and damaged text, on the three real adapters."""

import socket
from uuid import uuid4

import pytest

from danji.channels.adapter import ChannelAccount, OutboundMessage
from danji.channels.enums import SendOutcome
from danji.channels.errors import ProviderUnavailableError
from tests.channels.mocks.provider import CUSTOMER_ID, SHORT_TIMEOUT_SECONDS, build_json_response
from tests.fixtures.processes import wait_until

REPLY = OutboundMessage(uuid4(), CUSTOMER_ID, "네, 가능합니다.")


@pytest.fixture(params=["instagram", "naver", "kakao"])
def provider(request):
    return request.getfixturevalue(f"{request.param}_mock")


@pytest.fixture
def refusing_url():
    """The URL of a loopback port that is bound but not listening."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"http://127.0.0.1:{bound_socket.getsockname()[1]}"


def test_refused_connection_is_retryable(provider, refusing_url):
    provider.url = refusing_url

    result = provider.create_adapter().send(ChannelAccount("1", "key"), REPLY)

    assert result.outcome is SendOutcome.RETRYABLE


def test_lost_response_never_leads_to_second_copy(provider):
    adapter = provider.create_adapter()
    account = adapter.connect(provider.valid_credential, None)
    provider.should_stall_next_response = True

    result = provider.create_adapter(timeout_seconds=SHORT_TIMEOUT_SECONDS).send(account, REPLY)
    if result.outcome is SendOutcome.RETRYABLE:
        result = adapter.send(account, REPLY)

    assert result.outcome in (SendOutcome.SENT, SendOutcome.UNKNOWN)
    assert wait_until(lambda: provider.delivered_messages) == [(CUSTOMER_ID, REPLY.content)]


def test_json_from_proxy_does_not_count_as_sent(provider):
    adapter = provider.create_adapter()
    account = adapter.connect(provider.valid_credential, None)
    provider.queued_responses.append(build_json_response({"detail": "no upstream"}, 503))

    assert adapter.send(account, REPLY).outcome in (SendOutcome.RETRYABLE, SendOutcome.UNKNOWN)


def test_send_to_unknown_recipient_is_rejected(provider):
    adapter = provider.create_adapter()
    account = adapter.connect(provider.valid_credential, None)

    result = adapter.send(account, OutboundMessage(uuid4(), "unknown", "안녕하세요"))

    assert result.outcome is SendOutcome.REJECTED
    assert result.error_code


def test_connect_during_outage_reports_unavailable_provider(provider):
    provider.queue_gateway_error()

    with pytest.raises(ProviderUnavailableError):
        provider.create_adapter().connect(provider.valid_credential, None)


def test_receive_drops_characters_that_postgresql_rejects(provider):
    [event] = provider.create_adapter().receive(provider.build_text_webhook("생일\x00 축하\ud83c"))

    assert event.text == "생일 축하"
