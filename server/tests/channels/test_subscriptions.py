import pytest

from danji.channels.enums import Channel, ConnectionStatus
from danji.channels.tasks import renew_subscriptions
from tests.channels.mocks.instagram import ACCOUNT_ID


@pytest.fixture
def connection(connect_real_channel):
    return connect_real_channel(Channel.INSTAGRAM)


@pytest.fixture
def run_renewal(run_queued_tasks):
    def run():
        renew_subscriptions.delay()
        run_queued_tasks()

    return run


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
