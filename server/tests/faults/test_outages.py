import signal
from collections import Counter

import pytest
import socketio
from celery import Celery
from redis import Redis

from danji.notifications.tasks import poll_due_notifications
from tests.faults.clients import (
    DAILY_CAP,
    HTTP_CLIENT,
    ORDERS_PER_DATE,
    OrderLoad,
    build_headers,
    build_order_request,
    fetch_changes,
    index_orders,
    post_order,
)
from tests.fixtures.processes import wait_until

BATCH_SIZE = 4 * ORDERS_PER_DATE
SERVICE_GETTERS = {
    "api": lambda cluster: cluster.apis[0],
    "worker": lambda cluster: cluster.workers[0],
    "postgres": lambda cluster: cluster.postgres,
    "redis": lambda cluster: cluster.redis,
}


def restart_under_load(cluster, service, shop):
    """Place a batch of orders before, during and after the outage of `service`."""
    with OrderLoad([api.url for api in cluster.apis], shop) as load:
        load.add_orders(BATCH_SIZE)
        wait_until(lambda: len(load.statuses) >= BATCH_SIZE // 2)
        service.kill()
        attempt_count = len(load.statuses)
        load.add_orders(BATCH_SIZE)
        wait_until(lambda: len(load.statuses) >= attempt_count + BATCH_SIZE)
        cluster.start()
        load.add_orders(BATCH_SIZE)
    return load


def wait_for_send_counts(cluster, message_provider, shop):
    """Wait until no message is due, and return how often each order's phone was sent one."""
    due_query = "SELECT FROM notification_logs WHERE shop_id = %s AND next_attempt_at <= now()"
    wait_until(lambda: not cluster.postgres.fetch_rows(due_query, shop.id), timeout=120)
    phones = cluster.postgres.fetch_rows("SELECT phone FROM orders WHERE shop_id = %s", shop.id)

    def list_send_counts():
        sent_phones = [message["phone_number"] for message in message_provider.messages]
        return [sent_phones.count(phone.replace("+82", "0")) for (phone,) in phones]

    # A worker that is interrupted between its claim and its send drops that one message.
    wait_until(lambda: list_send_counts().count(0) <= len(cluster.workers))
    return list_send_counts()


@pytest.mark.parametrize("service_name", SERVICE_GETTERS)
def test_restart_under_load_loses_and_repeats_nothing(
    cluster, open_shop, connect_device, message_provider, service_name
):
    devices = [connect_device(api) for api in cluster.apis]

    load = restart_under_load(cluster, SERVICE_GETTERS[service_name](cluster), open_shop)

    orders = index_orders(fetch_changes(cluster.apis[0].url, open_shop.token))
    assert set(load.statuses) <= {201, 422, 503, None}
    assert sorted(order["id"] for order in load.list_accepted_orders()) == sorted(orders)
    assert set(Counter(order["pickupAt"] for order in orders.values()).values()) == {DAILY_CAP}
    assert max(wait_for_send_counts(cluster, message_provider, open_shop)) == 1
    wait_until(lambda: all(device.orders == orders for device in devices))


def test_worker_that_holds_a_task_survives_a_redis_restart(cluster):
    celery = Celery(broker=cluster.redis.url, set_as_current=False)
    celery.conf.broker_transport_options = {"global_keyprefix": "danji:celery:"}
    # A worker leaves a delayed task unacknowledged until it is due.
    task_id = celery.send_task(poll_due_notifications.name, countdown=600).id
    redis = Redis.from_url(cluster.redis.url, decode_responses=True)
    wait_until(lambda: any(task_id in task for task in redis.hvals("danji:celery:unacked")))

    cluster.redis.kill()
    cluster.start()

    assert wait_until(lambda: len(celery.control.ping(timeout=5, limit=2)) == 2)


def test_device_receives_order_whose_event_redis_dropped(cluster, open_shop, connect_device):
    device = connect_device(cluster.apis[0])
    cluster.redis.kill()

    order = post_order(cluster.apis[1].url, open_shop, build_order_request(open_shop)).json()

    assert wait_until(lambda: order["id"] in device.orders)


def test_socket_connects_without_redis(cluster, open_shop, connect_socket):
    cluster.redis.kill()

    assert connect_socket(cluster.apis[0].url, open_shop.token).connected


def test_sign_out_without_redis_closes_the_socket(cluster, open_shop, connect_socket):
    socket = connect_socket(cluster.apis[0].url, open_shop.token)
    cluster.redis.kill()

    HTTP_CLIENT.post(f"{cluster.apis[1].url}/auth/logout", headers=build_headers(open_shop.token))

    assert wait_until(lambda: not socket.connected)


def test_password_reset_without_redis_is_not_acknowledged(cluster):
    cluster.redis.kill()

    url = f"{cluster.apis[0].url}/auth/password-reset"
    response = HTTP_CLIENT.post(url, json={"email": "mina@danji.example", "language": "en"})

    assert response.status_code == 503


def test_handshake_without_postgres_is_refused(cluster, open_shop):
    socket = socketio.Client(reconnection=False)
    refusals = []
    socket.on("connect_error", refusals.append)
    cluster.postgres.kill()

    with pytest.raises(socketio.exceptions.ConnectionError):
        socket.connect(
            cluster.apis[0].url,
            auth={"token": open_shop.token},
            transports=["websocket"],
            wait_timeout=20,
        )

    assert refusals == [{"message": "unavailable"}]


def test_order_succeeds_while_redis_hangs(cluster, open_shop):
    cluster.redis.send_signal(signal.SIGSTOP)
    try:
        response = post_order(cluster.apis[0].url, open_shop, build_order_request(open_shop))
    finally:
        cluster.redis.send_signal(signal.SIGCONT)

    assert response.status_code == 201
