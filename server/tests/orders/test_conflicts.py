from datetime import timedelta

import pytest

from danji.notifications.enums import NotificationStatus, Trigger
from danji.orders.status import OrderStatus
from tests.fixtures.app import NOW
from tests.fixtures.notifications import get_log
from tests.fixtures.orders import SATURDAY_2PM, get_conflict_code


@pytest.fixture
def order(shop, create_order):
    return create_order(shop)


@pytest.fixture
def send_command(owner_client, order, clock):
    """Send, an hour after NOW, a command that a device queued `minute` minutes after NOW."""
    base_revision = order.revision
    clock.advance(hours=1)

    def _send_command(device_id, minute, **change):
        body = {
            "baseRevision": base_revision,
            "actedAt": (NOW + timedelta(minutes=minute)).isoformat(),
            "deviceId": device_id,
            **change,
        }
        route = "paid" if "paid" in change else "status"
        return owner_client.post(f"/orders/{order.id}/{route}", json=body)

    return _send_command


def test_commands_queued_together_on_one_device_all_apply(send_command, order):
    responses = [
        send_command("tablet", 1, status="confirmed"),
        send_command("tablet", 2, status="ready"),
        send_command("tablet", 3, paid=True),
    ]

    assert [response.json["conflict"] for response in responses] == [None, None, None]
    assert (order.status, order.paid) == (OrderStatus.READY, True)


def test_newer_command_wins_and_reports_the_conflict(send_command):
    send_command("phone", 5, status="confirmed")

    result = send_command("tablet", 10, status="cancelled").json

    assert (result["conflict"], result["status"]) == ("commandWon", "cancelled")


def test_older_command_loses_and_changes_nothing(send_command):
    winning_result = send_command("phone", 10, status="confirmed").json

    result = send_command("tablet", 5, status="cancelled").json

    assert result == winning_result | {"conflict": "commandLost"}


def test_older_command_loses_to_a_direct_edit(send_command, owner_client, order):
    owner_client.patch(f"/orders/{order.id}", json={"note": "Ten candles"})

    assert send_command("tablet", 5, paid=True).json["conflict"] == "commandLost"


def test_winning_command_changes_only_its_own_field(send_command):
    send_command("phone", 5, status="confirmed")

    result = send_command("tablet", 10, paid=True).json

    assert (result["status"], result["paid"]) == ("confirmed", True)


def test_newer_command_does_not_force_an_illegal_transition(send_command):
    send_command("phone", 5, status="cancelled")

    assert get_conflict_code(send_command("tablet", 10, status="confirmed")) == "invalid_transition"


@pytest.mark.parametrize("change", [{"status": "confirmed"}, {"paid": True}])
def test_same_change_from_two_devices_applies_once(send_command, change):
    first_result = send_command("phone", 10, **change).json

    assert send_command("tablet", 5, **change).json == first_result


def test_conflict_is_reported_once_for_a_queue(send_command):
    send_command("phone", 5, paid=True)
    send_command("tablet", 10, status="confirmed")

    assert send_command("tablet", 11, status="ready").json["conflict"] is None


def test_lost_command_applies_when_sent_again_on_the_current_revision(send_command):
    revision = send_command("phone", 10, status="confirmed").json["revision"]

    result = send_command("tablet", 5, paid=True, baseRevision=revision).json

    assert (result["conflict"], result["paid"]) == (None, True)


def test_updated_at_is_when_the_owner_acted(send_command, order):
    send_command("tablet", 5, status="confirmed")

    assert order.updated_at == NOW + timedelta(minutes=5)


def test_action_time_in_the_future_counts_as_now(send_command, order, clock):
    send_command("tablet", 120, status="confirmed")

    assert order.updated_at == clock.now


def test_no_show_on_another_order_of_the_customer_is_no_conflict(
    send_command, owner_client, shop, create_order
):
    missed_order = create_order(
        shop, status=OrderStatus.READY, pickup_at=SATURDAY_2PM - timedelta(days=7)
    )
    owner_client.post(f"/orders/{missed_order.id}/status", json={"status": "noShow"})

    assert send_command("tablet", 5, status="confirmed").json["conflict"] is None


@pytest.mark.parametrize(
    ("adjustment", "expected_balance"), [(13000, (13000, 0)), (-2000, (0, 2000))]
)
def test_paid_command_records_the_total_that_the_owner_saw(
    send_command, owner_client, order, adjustment, expected_balance
):
    changes = {"adjustment": {"label": "Design", "amount": adjustment}}
    owner_client.patch(f"/orders/{order.id}", json=changes)

    send_command("tablet", 60, paid=True)

    assert order.amount_paid == 32000
    assert (order.balance_due, order.refund_due) == expected_balance


def test_paid_command_adds_nothing_to_a_payment_that_covered_its_total(
    send_command, owner_client, order
):
    send_command("phone", 5, paid=True)
    changes = {"adjustment": {"label": "Design", "amount": 13000}}
    owner_client.patch(f"/orders/{order.id}", json=changes)

    send_command("tablet", 60, paid=True)

    assert order.amount_paid == 32000


@pytest.mark.parametrize(
    ("later_statuses", "expected_status"),
    [([], NotificationStatus.SENT), (["pickedUp"], NotificationStatus.SKIPPED)],
)
def test_message_of_a_late_command_waits_for_the_commands_behind_it(
    send_command, order, clock, run_polls, later_statuses, expected_status
):
    for minute, status in enumerate(["confirmed", "ready", *later_statuses]):
        send_command("tablet", minute, status=status)
        run_polls()

    clock.advance(seconds=30)
    run_polls()

    assert get_log(order, Trigger.READY).status is expected_status
