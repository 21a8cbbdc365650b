import pytest

from danji.channels.enums import Channel, ConnectionStatus
from danji.channels.subscriptions import unsubscribe_account
from danji.channels.tasks import renew_subscriptions
from tests.channels.mocks.instagram import ACCOUNT_ID

OTHER_ACCOUNT_ID = "17840000000000002"


@pytest.fixture
def disconnect_channel(owner_client):
    return lambda connection: owner_client.post(f"/channel-connections/{connection.id}/disconnect")


@pytest.fixture
def connection(connect_real_channel):
    return connect_real_channel(Channel.INSTAGRAM)


@pytest.fixture
def run_renewal(run_queued_tasks):
    def _run_renewal():
        renew_subscriptions.delay()
        run_queued_tasks()

    return _run_renewal


def test_account_that_meta_unsubscribed_is_resubscribed(connection, instagram_mock, run_renewal):
    instagram_mock.subscribed_account_ids.clear()

    run_renewal()

    assert instagram_mock.subscribed_account_ids == {ACCOUNT_ID}


def test_revoked_token_is_detected_without_send(connection, instagram_mock, run_renewal):
    instagram_mock.revoke_credential()

    run_renewal()

    assert connection.status is ConnectionStatus.EXPIRED


def test_rate_limit_does_not_expire_connection(connection, instagram_mock, run_renewal):
    instagram_mock.queue_error(613)

    run_renewal()

    assert instagram_mock.queued_responses == []
    assert connection.status is ConnectionStatus.CONNECTED


def test_disconnected_account_is_unsubscribed(
    connection, disconnect_channel, instagram_mock, run_queued_tasks
):
    disconnect_channel(connection)

    run_queued_tasks()

    assert instagram_mock.subscribed_account_ids == set()


def test_disconnect_works_during_outage(connection, disconnect_channel, instagram_mock):
    instagram_mock.queue_gateway_error()

    disconnect_channel(connection)

    assert connection.status is ConnectionStatus.DISCONNECTED


def test_unsubscription_is_retried_after_provider_failures(
    connection, disconnect_channel, instagram_mock
):
    arguments = (Channel.INSTAGRAM, ACCOUNT_ID, connection.encrypted_credential)
    disconnect_channel(connection)
    instagram_mock.queue_gateway_error()
    instagram_mock.queue_error(613)

    unsubscribe_account.apply(arguments)

    assert instagram_mock.subscribed_account_ids == set()


def test_replaced_account_is_unsubscribed(
    connection, connect_real_channel, instagram_mock, run_queued_tasks
):
    instagram_mock.granted_accounts = [{"id": OTHER_ACCOUNT_ID}]

    connect_real_channel(Channel.INSTAGRAM)
    run_queued_tasks()

    assert instagram_mock.subscribed_account_ids == {OTHER_ACCOUNT_ID}


def test_account_that_was_reconnected_stays_subscribed(
    connection, disconnect_channel, connect_real_channel, instagram_mock, run_queued_tasks
):
    disconnect_channel(connection)
    connect_real_channel(Channel.INSTAGRAM)

    run_queued_tasks()

    assert instagram_mock.subscribed_account_ids == {ACCOUNT_ID}
