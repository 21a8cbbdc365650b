"""Faults with production worker processes, which reach the BizMessage mock over HTTP."""

import os
import signal
import subprocess
from collections import Counter
from datetime import UTC, datetime, timedelta
from threading import Event

import pytest
from sqlalchemy import func, select

from danji.core.database import db
from danji.notifications.enums import Trigger
from danji.notifications.models import NotificationLog
from danji.notifications.scheduling import add_log, queue_or_skip_log
from danji.notifications.tasks import poll_delivery_results, poll_due_notifications
from danji.orders.models import Order
from tests.fixtures.notifications import get_log_state
from tests.fixtures.processes import find_free_port, wait_until


@pytest.fixture
def start_celery(start_process, settings, approved_bizmessage):
    def _start_celery(*arguments, redis_url=settings.redis_url):
        return start_process(
            *["celery", "--quiet", "--app=danji.worker:celery", *arguments, "--loglevel=error"],
            SECRET_KEY=settings.secret_key.get_secret_value(),
            REDIS_URL=redis_url,
            **approved_bizmessage.variables,
        )

    return _start_celery


@pytest.fixture
def start_worker(start_celery):
    options = ["--pool=solo", "--without-mingle", "--without-gossip"]
    return lambda **values: start_celery("worker", *options, **values)


@pytest.fixture
def create_due_reminders(create_shop, create_customer, clock):
    """Return a function that makes a shop with one due pickup reminder for each phone."""
    # The production entry point reads the system clock.
    clock.now = datetime.now(UTC)

    def _create_due_reminders(phones):
        shop = create_shop()
        values = {
            "shop_id": shop.id,
            "revision": 1,
            "customer_id": create_customer(shop).id,
            "customer_name": "김하나",
            "status": "confirmed",
            "source": "manual",
            "pickup_at": clock.now + timedelta(hours=24),
            "items": [],
            "total": 32_000,
        }
        orders = [Order(number=index, phone=phone, **values) for index, phone in enumerate(phones)]
        db.session.add_all(orders)
        db.session.flush()
        for order in orders:
            queue_or_skip_log(add_log(order, Trigger.PICKUP_REMINDER))
        db.session.commit()
        return orders

    return _create_due_reminders


@pytest.fixture
def block_sends(approved_bizmessage):
    """Return a function that withholds the response to each send whose phone has a prefix."""
    has_test_ended = Event()

    def _block_sends(phone_prefix):
        def wait_for_test_end(message):
            if message["phone_number"].startswith(phone_prefix):
                has_test_ended.wait()

        approved_bizmessage.on_send = wait_for_test_end

    yield _block_sends
    has_test_ended.set()


@pytest.fixture
def start_redis(tmp_path):
    """Return a function that starts a private, empty Redis on a port."""
    processes = []

    def _start_redis(port):
        options = ["--bind", "127.0.0.1", "--port", str(port), "--save", "", "--dir", tmp_path]
        processes.append(subprocess.Popen(["redis-server", *options], stdout=subprocess.DEVNULL))
        return processes[-1]

    yield _start_redis
    for process in processes:
        process.kill()
        process.wait()


def build_phones(shop_index, phone_count):
    return [f"+8210555{shop_index}{index:04}" for index in range(phone_count)]


def count_logs(*conditions):
    return db.session.scalar(select(func.count(NotificationLog.id)).where(*conditions))


def wait_for_sent_count(expected_count):
    wait_until(lambda: count_logs(NotificationLog.next_attempt_at.is_not(None)) == 0, timeout=240)

    def has_expected_count():
        poll_delivery_results.delay()
        return count_logs(NotificationLog.status == "sent") == expected_count

    wait_until(has_expected_count, timeout=120)


def test_two_workers_send_1000_reminders_exactly_once(
    create_due_reminders, start_worker, approved_bizmessage
):
    for shop_index in range(10):
        create_due_reminders(build_phones(shop_index, 100))
    start_worker()
    start_worker()

    # Repeated polls give both workers tasks for the same shops.
    for _ in range(3):
        poll_due_notifications.delay()
    wait_for_sent_count(1000)

    send_counts = Counter(message["phone_number"] for message in approved_bizmessage.messages)
    assert len(send_counts) == 1000
    assert set(send_counts.values()) == {1}


def test_worker_killed_during_a_send_does_not_repeat_it(
    create_due_reminders, start_worker, block_sends, approved_bizmessage
):
    create_due_reminders(build_phones(0, 3))
    block_sends("010")
    worker = start_worker()
    poll_due_notifications.delay()
    wait_until(lambda: approved_bizmessage.messages)

    os.killpg(worker.pid, signal.SIGKILL)
    worker.wait()
    approved_bizmessage.on_send = lambda message: None
    start_worker()
    poll_due_notifications.delay()
    wait_for_sent_count(3)

    phones = sorted(message["phone_number"] for message in approved_bizmessage.messages)
    assert phones == ["01055500000", "01055500001", "01055500002"]


def test_shop_with_blocked_sends_does_not_delay_another_shop(
    create_due_reminders, start_worker, block_sends, approved_bizmessage
):
    create_due_reminders(build_phones(0, 50))
    block_sends("0105550")
    start_worker()
    start_worker()
    for _ in range(5):
        poll_due_notifications.delay()
    wait_until(lambda: approved_bizmessage.messages)

    create_due_reminders(build_phones(1, 30))
    poll_due_notifications.delay()
    wait_until(lambda: len(approved_bizmessage.messages) == 31)

    prefixes = Counter(message["phone_number"][:7] for message in approved_bizmessage.messages)
    assert prefixes == {"0105550": 1, "0105551": 30}


def test_relevant_messages_are_sent_after_a_redis_outage(
    create_due_reminders,
    start_redis,
    start_celery,
    start_worker,
    approved_bizmessage,
    tmp_path,
    clock,
):
    port = find_free_port()
    redis = start_redis(port)
    start_worker(redis_url=f"redis://127.0.0.1:{port}")
    start_celery("beat", f"--schedule={tmp_path}/beat", redis_url=f"redis://127.0.0.1:{port}")
    create_due_reminders(build_phones(0, 1))
    wait_until(lambda: approved_bizmessage.messages)

    redis.kill()
    redis.wait()
    relevant_order, overdue_order = create_due_reminders(build_phones(1, 2))
    overdue_order.pickup_at = clock.now
    db.session.commit()
    start_redis(port)
    wait_until(lambda: count_logs(NotificationLog.status == "queued") == 0, timeout=120)

    assert get_log_state(relevant_order, "pickupReminder") == ("sent", None)
    assert get_log_state(overdue_order, "pickupReminder") == ("skipped", "pickup_passed")
    assert len(approved_bizmessage.messages) == 2
