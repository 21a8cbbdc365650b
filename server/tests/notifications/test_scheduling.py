from datetime import timedelta

import pytest

from dev.recordings import list_recordings
from tests.fixtures.app import NOW
from tests.fixtures.notifications import get_log, get_log_state
from tests.fixtures.orders import SATURDAY_2PM


@pytest.fixture
def confirm_order(shop, create_order, change_status, run_polls):
    def _confirm_order(**values):
        order = create_order(shop, **values)
        change_status(order, "confirmed")
        run_polls()
        return order

    return _confirm_order


@pytest.fixture
def move_pickup(owner_client):
    def _move_pickup(order, pickup_at):
        response = owner_client.patch(
            f"/orders/{order.id}", json={"pickupAt": pickup_at.isoformat()}
        )
        assert response.status_code == 200, response.json

    return _move_pickup


@pytest.mark.parametrize(
    ("statuses", "trigger"),
    [
        ([], "orderReceived"),
        (["confirmed"], "confirmed"),
        (["confirmed", "ready"], "ready"),
        (["cancelled"], "cancelled"),
        (["rejected"], "cancelled"),
    ],
)
def test_status_sends_its_message_without_waiting_for_a_poll(
    shop, create_order, change_status, run_queued_tasks, statuses, trigger
):
    order = create_order(shop)

    change_status(order, *statuses, reason="재료 소진")
    run_queued_tasks()

    assert get_log_state(order, trigger) == ("sent", None)


def test_pickup_reminder_is_sent_at_its_offset(confirm_order, clock, run_polls):
    order = confirm_order(pickup_at=NOW + timedelta(hours=30))

    clock.advance(hours=5, minutes=59)
    run_polls()
    assert get_log(order, "pickupReminder").is_scheduled

    clock.advance(minutes=1)
    run_polls()
    assert get_log_state(order, "pickupReminder") == ("sent", None)


def test_payment_reminder_is_sent_a_day_after_confirmation(confirm_order, clock, run_polls):
    order = confirm_order()

    clock.advance(hours=24)
    run_polls()

    assert get_log(order, "paymentReminder").sent_at == NOW + timedelta(hours=24)


def test_payment_reminder_asks_only_for_the_balance_due(
    confirm_order, owner_client, clock, run_polls
):
    order = confirm_order()
    owner_client.post(f"/orders/{order.id}/payments", json={"amount": 10000})

    clock.advance(hours=24)
    run_polls()

    assert "금액: 22,000원" in get_log(order, "paymentReminder").message_text


def test_payment_skips_the_payment_reminder(confirm_order, owner_client):
    order = confirm_order()

    owner_client.post(f"/orders/{order.id}/paid", json={"paid": True})

    assert get_log_state(order, "paymentReminder") == ("skipped", "already_paid")


def test_free_order_gets_no_payment_reminder(confirm_order):
    order = confirm_order(adjustment={"label": "Gift", "amount": -32000})

    assert get_log_state(order, "paymentReminder") == ("skipped", "already_paid")


def test_undoing_a_payment_restores_the_payment_reminder(confirm_order, owner_client):
    order = confirm_order(paid=True)

    owner_client.post(f"/orders/{order.id}/paid", json={"paid": False})

    assert get_log(order, "paymentReminder").is_scheduled


@pytest.mark.parametrize("statuses", [["cancelled"], ["ready", "pickedUp"]])
def test_terminal_status_skips_both_reminders(confirm_order, change_status, statuses):
    order = confirm_order()

    change_status(order, *statuses)

    assert get_log_state(order, "paymentReminder") == ("skipped", "order_closed")
    assert get_log_state(order, "pickupReminder") == ("skipped", "order_closed")


def test_payment_reminder_due_after_pickup_is_skipped(confirm_order):
    order = confirm_order(pickup_at=NOW + timedelta(hours=5))

    assert get_log_state(order, "paymentReminder") == ("skipped", "pickup_passed")


def test_late_confirmation_reminds_two_hours_before_pickup(confirm_order):
    order = confirm_order(pickup_at=NOW + timedelta(hours=5))

    assert get_log(order, "pickupReminder").due_at == NOW + timedelta(hours=3)


def test_confirmation_within_two_hours_of_pickup_skips_the_reminder(confirm_order):
    order = confirm_order(pickup_at=NOW + timedelta(hours=1))

    assert get_log_state(order, "pickupReminder") == ("skipped", "pickup_too_soon")


def test_new_pickup_time_moves_the_reminder(confirm_order, move_pickup):
    order = confirm_order()

    move_pickup(order, SATURDAY_2PM + timedelta(days=1))

    assert get_log(order, "pickupReminder").due_at == SATURDAY_2PM


def test_later_pickup_time_restores_a_skipped_reminder(confirm_order, move_pickup):
    order = confirm_order(pickup_at=NOW + timedelta(hours=1))

    move_pickup(order, SATURDAY_2PM)

    assert get_log(order, "pickupReminder").is_scheduled


def test_sent_reminder_keeps_its_pickup_time_and_is_not_repeated(
    confirm_order, move_pickup, clock, run_polls
):
    order = confirm_order(pickup_at=NOW + timedelta(hours=24), paid=True)
    message_count = len(list_recordings("messages"))

    move_pickup(order, SATURDAY_2PM)
    clock.now = SATURDAY_2PM - timedelta(hours=1)
    run_polls()

    assert get_log(order, "pickupReminder").pickup_at == NOW + timedelta(hours=24)
    assert len(list_recordings("messages")) == message_count


def test_unrelated_edit_keeps_an_overdue_reminder_due(confirm_order, owner_client, clock):
    order = confirm_order(pickup_at=NOW + timedelta(hours=30))
    clock.advance(hours=7)

    owner_client.patch(f"/orders/{order.id}", json={"note": "초 3개"})

    assert get_log(order, "pickupReminder").next_attempt_at == NOW + timedelta(hours=6)


@pytest.mark.parametrize(
    ("trigger", "expected"),
    [
        ("paymentReminder", NOW + timedelta(hours=3)),
        ("pickupReminder", SATURDAY_2PM - timedelta(hours=3)),
    ],
)
def test_new_offset_moves_unsent_reminders(
    confirm_order, update_template, clock, trigger, expected
):
    order = confirm_order()
    clock.advance(hours=1)

    update_template(trigger, offsetHours=3)

    assert get_log(order, trigger).due_at == expected


def test_order_without_a_phone_sends_nothing(confirm_order):
    order = confirm_order(phone=None)

    assert get_log_state(order, "confirmed") == ("skipped", "no_phone")
    assert list_recordings("messages") == []


def test_adding_a_phone_restores_the_reminders(confirm_order, owner_client):
    order = confirm_order(phone=None)

    owner_client.patch(f"/orders/{order.id}", json={"phone": "010-5550-0142"})

    assert get_log(order, "pickupReminder").is_scheduled


def test_order_can_be_created_without_a_message(shop, create_order, run_polls):
    order = create_order(shop, send_message=False)

    run_polls()

    assert get_log_state(order, "orderReceived") == ("skipped", "suppressed_by_owner")


def test_order_can_be_marked_ready_without_a_message(confirm_order, change_status, run_polls):
    order = confirm_order()

    change_status(order, "ready", sendMessage=False)
    run_polls()

    assert get_log_state(order, "ready") == ("skipped", "suppressed_by_owner")


def test_enabled_flag_is_read_at_send_time(confirm_order, update_template, clock, run_polls):
    update_template("pickupReminder", enabled=False)
    order = confirm_order()
    update_template("pickupReminder", enabled=True)
    update_template("paymentReminder", enabled=False)

    clock.now = SATURDAY_2PM - timedelta(hours=24)
    run_polls()

    assert get_log_state(order, "pickupReminder") == ("sent", None)
    assert get_log_state(order, "paymentReminder") == ("skipped", "template_disabled")


def test_reminder_delayed_past_pickup_is_skipped(confirm_order, clock, run_polls):
    order = confirm_order()

    clock.now = SATURDAY_2PM
    run_polls()

    assert get_log_state(order, "pickupReminder") == ("skipped", "pickup_passed")


def test_ready_message_is_sent_after_the_pickup_time(
    confirm_order, change_status, clock, run_polls
):
    order = confirm_order()
    clock.now = SATURDAY_2PM + timedelta(minutes=20)

    change_status(order, "ready")
    run_polls()

    assert get_log_state(order, "ready") == ("sent", None)


def test_ready_message_delayed_by_over_a_day_is_skipped(
    confirm_order, change_status, clock, run_polls
):
    order = confirm_order()
    change_status(order, "ready")

    clock.advance(hours=25)
    run_polls()

    assert get_log_state(order, "ready") == ("skipped", "expired")
