import pytest
from sqlalchemy import select

from danji.channels import service
from danji.channels.adapter import WebhookRequest
from danji.channels.enums import Channel
from danji.channels.models import ChannelEvent
from danji.core.database import db
from danji.shops.service import lock_shop
from tests.channels.mocks import instagram, kakao


def list_stored_events():
    return db.session.scalars(select(ChannelEvent).order_by(ChannelEvent.sequence)).all()


def test_message_is_stored_and_acknowledged_with_empty_200(post_webhook, provider, connection):
    response = post_webhook(connection, provider.build_text_webhook("안녕하세요"))

    [event] = list_stored_events()
    assert (response.status_code, response.data) == (200, b"")
    assert (event.shop_id, event.text) == (connection.shop_id, "안녕하세요")


def test_unknown_event_type_is_acknowledged_and_ignored(post_webhook, provider, connection):
    assert post_webhook(connection, provider.build_unknown_webhook()).status_code == 200
    assert list_stored_events() == []


def test_malformed_body_stores_nothing(post_webhook, provider, connection):
    assert post_webhook(connection, provider.build_raw_webhook(b"{")).status_code == 400
    assert list_stored_events() == []


def test_oversized_body_is_refused(post_webhook, provider, connection):
    webhook = provider.build_text_webhook("a" * 5_000_000)

    assert post_webhook(connection, webhook).status_code == 413


def test_expired_connection_still_receives(post_webhook, provider, connection):
    service.expire_connection(connection)

    post_webhook(connection, provider.build_text_webhook("안녕하세요"))

    assert len(list_stored_events()) == 1


def test_webhook_does_not_wait_for_shop_lock(app, post_webhook, provider, connection):
    with app.app_context():
        lock_shop(connection.shop_id)
        with app.app_context():
            response = post_webhook(connection, provider.build_text_webhook("안녕하세요"))

    assert response.status_code == 200
    assert len(list_stored_events()) == 1


@pytest.mark.parametrize("channel", [Channel.INSTAGRAM])
class TestInstagram:
    def test_unsigned_webhook_stores_nothing(self, post_webhook, provider, connection):
        webhook = WebhookRequest(provider.build_text_webhook("안녕하세요").body)

        assert post_webhook(connection, webhook).status_code == 403
        assert list_stored_events() == []

    def test_batch_is_split_between_shops(self, post_webhook, provider, connection, create_shop):
        other_shop = create_shop()
        provider.granted_accounts = [{"id": "2"}]
        service.connect_channel(other_shop.id, Channel.INSTAGRAM, provider.valid_credential)
        entries = [
            {"id": account_id, "messaging": [instagram.build_item({"mid": mid})]}
            for account_id, mid in [(instagram.ACCOUNT_ID, "a"), ("2", "b"), ("unknown", "c")]
        ]

        post_webhook(connection, instagram.build_batch(*entries))

        shop_ids = {event.external_message_id: event.shop_id for event in list_stored_events()}
        assert shop_ids == {"a": connection.shop_id, "b": other_shop.id}

    def test_batch_of_1000_events_is_stored_in_order(self, post_webhook, connection):
        mids = [f"mid-{index}" for index in range(1000)]
        items = [instagram.build_item({"mid": mid, "text": "가" * 333}) for mid in mids]

        post_webhook(connection, instagram.build_webhook(*items))

        assert [event.external_message_id for event in list_stored_events()] == mids

    def test_disconnected_account_is_ignored(self, post_webhook, provider, connection):
        service.disconnect_channel(connection)

        assert post_webhook(connection, provider.build_text_webhook("네")).status_code == 200
        assert list_stored_events() == []

    def test_future_timestamp_becomes_arrival_time(self, post_webhook, connection, clock):
        item = instagram.build_item({"mid": "a"}, timestamp=4_000_000_000_000)

        post_webhook(connection, instagram.build_webhook(item))

        assert list_stored_events()[0].occurred_at == clock.now

    def test_handshake_returns_challenge_as_text(self, client, provider):
        query = f"hub.mode=subscribe&hub.verify_token={instagram.VERIFY_TOKEN}&hub.challenge=42"

        response = client.get(f"/webhooks/instagram?{query}")

        assert (response.text, response.mimetype) == ("42", "text/plain")

    def test_handshake_with_wrong_token_is_refused(self, client, provider):
        query = "hub.mode=subscribe&hub.verify_token=wrong&hub.challenge=42"

        assert client.get(f"/webhooks/instagram?{query}").status_code == 403


@pytest.mark.parametrize("channel", [Channel.NAVER, Channel.KAKAO])
class TestSecretUrl:
    def post_message(self, client, provider, url):
        webhook = provider.build_text_webhook("안녕하세요")
        return client.post(f"{url}/{webhook.topic}".rstrip("/"), data=webhook.body)

    @pytest.mark.parametrize("secret", ["wrong", "비밀"])
    def test_wrong_secret_stores_nothing(self, client, provider, connection, secret):
        response = self.post_message(client, provider, f"/webhooks/{connection.id}/{secret}")

        assert response.status_code == 404
        assert list_stored_events() == []

    def test_rotation_replaces_url(self, client, owner_client, provider, connection):
        previous_url = service.get_webhook_url(connection)

        owner_client.post(f"/channel-connections/{connection.id}/webhook/rotate")

        current_url = service.get_webhook_url(connection)
        assert self.post_message(client, provider, previous_url).status_code == 404
        assert self.post_message(client, provider, current_url).status_code == 200

    def test_disconnect_revokes_url(self, client, provider, connection):
        url = service.get_webhook_url(connection)
        service.disconnect_channel(connection)

        assert self.post_message(client, provider, url).status_code == 404


def test_instagram_connection_has_no_secret_url(client, connect_real_channel):
    connection = connect_real_channel(Channel.INSTAGRAM)

    assert client.post(f"/webhooks/{connection.id}/None", data=b"{}").status_code == 404


def test_kakao_event_of_other_sender_key_is_ignored(post_webhook, connect_real_channel):
    connection = connect_real_channel(Channel.KAKAO)

    post_webhook(connection, kakao.build_message_webhook(sender_key="other", contents=["네"]))

    assert list_stored_events() == []


def test_burst_of_events_does_not_suspend_naver(post_webhook, connect_real_channel, naver_mock):
    connection = connect_real_channel(Channel.NAVER)
    webhooks = [naver_mock.build_unknown_webhook()] * 40 + [naver_mock.build_text_webhook("네")]

    for webhook in webhooks:
        naver_mock.deliver_webhook(lambda request: post_webhook(connection, request), webhook)

    assert naver_mock.consecutive_webhook_error_count == 0
    assert len(list_stored_events()) == 1
