from uuid import uuid4

import pytest
from pydantic import SecretStr
from sqlalchemy import select, text

from danji.channels import service
from danji.channels.adapter import OutboundMessage
from danji.channels.enums import Channel, ConnectionStatus, SendOutcome
from danji.channels.messaging import send_message
from danji.core.database import Base, db
from danji.owner_alerts.models import AlertKind, OwnerAlert
from dev.channels.fake_adapter import REJECTED_CREDENTIAL
from tests.channels.mocks.provider import CUSTOMER_ID
from tests.fixtures.app import get_field_errors

KEY = "ct_example-send-key"
REPLY = OutboundMessage(uuid4(), CUSTOMER_ID, "네, 가능합니다.")


def post_key(client, key=KEY, channel="naver"):
    headers = {"Idempotency-Key": uuid4().hex}
    return client.post(
        "/channel-connections", json={"channel": channel, "key": key}, headers=headers
    )


def get_webhook_url(client, connection_id):
    return client.get(f"/channel-connections/{connection_id}/webhook").json["url"]


def dump_database():
    query = "SELECT record::text FROM {} record"
    rows = (db.session.scalars(text(query.format(name))).all() for name in Base.metadata.tables)
    return str(list(rows))


@pytest.fixture
def connection(connect_real_channel):
    return connect_real_channel(Channel.NAVER)


def test_key_connects_channel(owner_client):
    response = post_key(owner_client)

    assert (response.json["channel"], response.json["status"]) == ("naver", "connected")


def test_new_connection_is_emitted_to_devices(owner_client, list_events):
    response = post_key(owner_client)

    assert list_events("channel:status") == [response.json]


def test_key_pasted_with_surrounding_whitespace_is_accepted(owner_client, real_channels):
    assert post_key(owner_client, f" {KEY}\n").status_code == 200


@pytest.mark.parametrize("key", ["두 단어", "two words"])
def test_key_that_cannot_be_header_value_is_refused(owner_client, key):
    assert get_field_errors(post_key(owner_client, key)) == {"key": "invalid_channel_key"}


def test_instagram_cannot_be_connected_by_key(owner_client):
    assert get_field_errors(post_key(owner_client, channel="instagram")) == {"channel": "invalid"}


def test_rejected_key_stores_no_connection(owner_client, shop):
    response = post_key(owner_client, REJECTED_CREDENTIAL)

    assert response.json["code"] == "channel_credential_rejected"
    assert service.find_connection(shop.id, Channel.NAVER) is None


def test_connection_attempts_are_rate_limited(owner_client):
    responses = [post_key(owner_client, REJECTED_CREDENTIAL) for _ in range(31)]

    assert [response.status_code for response in responses[-2:]] == [409, 429]


def test_provider_outage_is_reported_as_unavailable(owner_client, real_channels):
    real_channels[Channel.NAVER].queue_gateway_error()

    assert post_key(owner_client).json["code"] == "channel_unavailable"


def test_unconfigured_channel_is_not_listed(owner_client, remove_channel_adapter):
    remove_channel_adapter(Channel.KAKAO)

    assert owner_client.get("/channels").json == {"configuredChannels": ["instagram", "naver"]}


def test_unconfigured_channel_cannot_be_connected(owner_client, remove_channel_adapter):
    remove_channel_adapter(Channel.KAKAO)

    assert post_key(owner_client, channel="kakao").json["code"] == "channel_not_configured"


@pytest.mark.parametrize("channel", [Channel.NAVER, Channel.KAKAO])
def test_secrets_are_neither_returned_nor_stored_in_plaintext(owner_client, real_channels, channel):
    key = real_channels[channel].valid_credential
    response = post_key(owner_client, key, channel)
    webhook_secret = get_webhook_url(owner_client, response.json["id"]).rpartition("/")[2]

    visible_text = response.text + dump_database()

    for secret in (key, webhook_secret):
        assert secret not in visible_text
        assert secret.encode().hex() not in visible_text


def test_account_of_another_shop_is_refused(owner_client, create_shop, sign_in):
    post_key(sign_in(create_shop().owner_id))

    assert post_key(owner_client).json["code"] == "channel_account_taken"


def test_disconnected_account_can_move_to_another_shop(owner_client, create_shop, sign_in):
    connection_id = post_key(owner_client).json["id"]
    owner_client.post(f"/channel-connections/{connection_id}/disconnect")

    assert post_key(sign_in(create_shop().owner_id)).status_code == 200


def test_disconnect_erases_secrets(owner_client, connection):
    response = owner_client.post(f"/channel-connections/{connection.id}/disconnect")

    assert response.json["status"] == "disconnected"
    assert (connection.encrypted_credential, connection.encrypted_webhook_secret) == (None, None)


def test_send_on_disconnected_channel_calls_no_provider(connection, naver_mock):
    service.disconnect_channel(connection)

    assert send_message(connection, REPLY).outcome is SendOutcome.CREDENTIALS_EXPIRED
    assert naver_mock.delivered_messages == []


def test_revoked_credential_expires_connection_and_alerts_once(connection, naver_mock):
    naver_mock.revoke_credential()

    send_message(connection, REPLY)
    send_message(connection, REPLY)

    assert connection.status is ConnectionStatus.EXPIRED
    assert db.session.scalars(select(OwnerAlert.kind)).all() == [AlertKind.CHANNEL_EXPIRED]


def test_consent_prompt_does_not_expire_naver_connection(connection, naver_mock):
    naver_mock.is_consent_pending = True

    send_message(connection, REPLY)

    assert connection.status is ConnectionStatus.CONNECTED


def test_failure_of_replaced_credential_does_not_expire_connection(app, shop, connection):
    with app.app_context():
        service.connect_channel(shop.id, Channel.NAVER, KEY)
        db.session.commit()

    service.expire_connection(connection)

    assert connection.status is ConnectionStatus.CONNECTED


def test_replacing_expired_key_keeps_webhook_url(owner_client, connection):
    webhook_url = get_webhook_url(owner_client, connection.id)
    service.expire_connection(connection)

    assert post_key(owner_client).json["status"] == "connected"
    assert get_webhook_url(owner_client, connection.id) == webhook_url


def test_previous_secret_key_still_decrypts_credential(connection, settings, monkeypatch):
    monkeypatch.setattr(settings, "previous_secret_keys", [settings.secret_key])
    monkeypatch.setattr(settings, "secret_key", SecretStr("x" * 32))

    assert send_message(connection, REPLY).outcome is SendOutcome.SENT


def test_lost_secret_key_expires_connection(connection, settings, monkeypatch):
    monkeypatch.setattr(settings, "secret_key", SecretStr("x" * 32))

    send_message(connection, REPLY)

    assert connection.status is ConnectionStatus.EXPIRED
