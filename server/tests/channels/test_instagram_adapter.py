from datetime import UTC, datetime
from uuid import uuid4

import httpx
import pytest

from danji.channels.adapter import OutboundMessage, WebhookRequest
from danji.channels.enums import EventKind, SendOutcome
from danji.channels.errors import AccountSelectionError, InvalidSignatureError
from tests.channels.mocks.instagram import (
    ACCOUNT_ID,
    APP_ID,
    REDIRECT_URI,
    TIMESTAMP,
    build_batch,
    build_item,
    build_webhook,
    sign_body,
)
from tests.channels.mocks.provider import CUSTOMER_ID

REPLY = OutboundMessage(uuid4(), CUSTOMER_ID, "네, 가능합니다.")
EMPTY_BATCH = b'{"object":"instagram","entry":[]}'


@pytest.fixture
def adapter(instagram_mock):
    return instagram_mock.create_adapter()


@pytest.fixture
def channel_account(adapter, instagram_mock):
    return adapter.connect(instagram_mock.valid_credential, None)


def test_authorization_url_has_unified_login_parameters(adapter):
    url = httpx.URL(adapter.build_authorization_url("example-state"))

    assert dict(url.params) == {
        "client_id": APP_ID,
        "config_id": "2000000000000001",
        "redirect_uri": REDIRECT_URI,
        "response_type": "code",
        "override_default_response_type": "true",
        "state": "example-state",
    }


def test_connect_subscribes_granted_account(instagram_mock, channel_account):
    assert (channel_account.external_id, channel_account.name) == (ACCOUNT_ID, "butter.moon")
    assert instagram_mock.subscribed_account_ids == {ACCOUNT_ID}


@pytest.mark.parametrize("granted_accounts", [[], [{"id": "1"}, {"id": "2"}]])
def test_first_connect_requires_exactly_one_account(adapter, instagram_mock, granted_accounts):
    instagram_mock.granted_accounts = granted_accounts

    with pytest.raises(AccountSelectionError):
        adapter.connect(instagram_mock.valid_credential, None)


def test_reconnect_selects_current_account_among_several(adapter, instagram_mock):
    instagram_mock.granted_accounts = [{"id": "1"}, {"id": "2"}]

    assert adapter.connect(instagram_mock.valid_credential, "2").external_id == "2"


def test_accepts_known_signature(adapter):
    digest = "3741b77213299f8a8ad1d9146cc2163138341c5bdcb21b7f525713fe5612db82"
    request = WebhookRequest(EMPTY_BATCH, {"X-Hub-Signature-256": f"sha256={digest}"})

    assert adapter.receive(request) == []


@pytest.mark.parametrize(
    "webhook",
    [
        WebhookRequest(EMPTY_BATCH),
        sign_body(EMPTY_BATCH, secret="other-secret"),
        WebhookRequest(EMPTY_BATCH + b" ", sign_body(EMPTY_BATCH).headers),
        WebhookRequest(EMPTY_BATCH, {"X-Hub-Signature-256": "sha256=é"}),
        WebhookRequest(b"not JSON"),
    ],
    ids=["unsigned", "other secret", "changed body", "not ASCII", "checked before parsing"],
)
def test_rejects_invalid_signature(adapter, webhook):
    with pytest.raises(InvalidSignatureError):
        adapter.receive(webhook)


def test_returns_every_entry_of_batch_in_timestamp_order(adapter):
    webhook = build_batch(
        {"id": "1", "messaging": [build_item({"mid": "c"}, 3), build_item({"mid": "a"}, 1)]},
        {"id": "2", "standby": [build_item({"mid": "b"}, 2)]},
    )

    events = adapter.receive(webhook)

    identities = [(event.external_account_id, event.external_message_id) for event in events]
    assert identities == [("1", "a"), ("2", "b"), ("1", "c")]


def test_invalid_item_does_not_discard_its_batch(adapter):
    webhook = build_webhook(build_item({"mid": "a"}, 10**20), build_item({"mid": "b"}))

    assert [event.external_message_id for event in adapter.receive(webhook)] == ["b"]


def test_skips_test_event_of_meta_dashboard(adapter):
    webhook = build_batch({"id": "0", "changes": [{"field": "messages", "value": {}}]})

    assert adapter.receive(webhook) == []


def test_event_has_provider_timestamp(adapter):
    [event] = adapter.receive(build_webhook(build_item({"mid": "a"}, TIMESTAMP)))

    assert event.occurred_at == datetime(2027, 1, 3, 18, 13, 20, 100_000, UTC)


def test_echo_belongs_to_thread_of_its_recipient(adapter):
    [event] = adapter.receive(build_webhook(build_item({"mid": "a", "is_echo": True})))

    assert (event.kind, event.thread_id) == (EventKind.ECHO, CUSTOMER_ID)


def test_deleted_message_is_unsend_of_original_id(adapter):
    [event] = adapter.receive(build_webhook(build_item({"mid": "a", "is_deleted": True})))

    assert (event.kind, event.external_message_id) == (EventKind.UNSEND, "a")


@pytest.mark.parametrize(
    "attachment",
    [
        {"type": "ephemeral"},
        {"type": "ig_post", "payload": {"url": "https://cdn.example/post"}},
        {"type": "ig_story", "payload": {"story_media_url": "https://cdn.example/story"}},
        {"type": "future_type", "payload": None},
    ],
    ids=lambda attachment: attachment["type"],
)
def test_other_attachment_type_is_unsupported_content(adapter, attachment):
    [event] = adapter.receive(build_webhook(build_item({"mid": "a", "attachments": [attachment]})))

    assert (event.image_urls, event.has_unsupported_content) == ((), True)


def test_send_result_and_echo_have_same_id(adapter, instagram_mock, channel_account):
    result = adapter.send(channel_account, REPLY)

    [echo] = adapter.receive(instagram_mock.echo_webhooks[0])

    assert echo.external_message_id == result.external_message_id


@pytest.mark.parametrize(
    ("code", "subcode", "expected_outcome"),
    [
        (190, None, SendOutcome.CREDENTIALS_EXPIRED),
        (190, 460, SendOutcome.CREDENTIALS_EXPIRED),
        (200, 2534041, SendOutcome.CREDENTIALS_EXPIRED),
        (10, 2534022, SendOutcome.WINDOW_CLOSED),
        (10, 2018278, SendOutcome.WINDOW_CLOSED),
        (10, 2018108, SendOutcome.REJECTED),
        (551, 1545041, SendOutcome.REJECTED),
        (613, 2534040, SendOutcome.RETRYABLE),
        (2, None, SendOutcome.RETRYABLE),
    ],
)
def test_error_code_determines_outcome(
    adapter, instagram_mock, channel_account, code, subcode, expected_outcome
):
    instagram_mock.queue_error(code, subcode)

    assert adapter.send(channel_account, REPLY).outcome is expected_outcome


def test_customer_without_name_is_named_by_username(adapter, channel_account):
    assert adapter.fetch_customer_name(channel_account, CUSTOMER_ID) == "mina.bakes"


def test_refused_profile_lookup_returns_no_name(adapter, channel_account):
    assert adapter.fetch_customer_name(channel_account, "review-account") is None
