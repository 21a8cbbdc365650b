import pytest

from danji.notifications import send_log
from dev.messages.fake_provider import set_send_mode
from dev.recordings import list_recordings
from tests.fixtures.notifications import get_log, get_log_state


@pytest.fixture
def list_triggers(owner_client):
    def _list_triggers(**query):
        items = owner_client.get("/notification-logs", query_string=query).json["items"]
        return [item["trigger"] for item in items]

    return _list_triggers


@pytest.fixture
def confirmed_order(shop, create_order, change_status, clock, run_polls):
    """An order with orderReceived sent by SMS, confirmed failed, and two reminders scheduled."""
    order = create_order(shop)
    set_send_mode("smsOnly")
    run_polls()
    clock.advance(minutes=1)
    change_status(order, "confirmed")
    set_send_mode("undeliverable")
    run_polls()
    set_send_mode("delivered")
    return order


@pytest.fixture
def resend_message(owner_client):
    return lambda order, trigger: owner_client.post(
        f"/notification-logs/{get_log(order, trigger).id}/resend"
    )


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["confirmed", "orderReceived"]),
        ({"status": "queued"}, ["paymentReminder", "pickupReminder"]),
        ({"status": "sent"}, ["orderReceived"]),
        ({"status": "failed"}, ["confirmed"]),
        ({"trigger": "confirmed"}, ["confirmed"]),
    ],
)
def test_filter_selects_the_matching_messages(confirmed_order, list_triggers, query, expected):
    assert list_triggers(**query) == expected


def test_order_lists_its_past_and_scheduled_messages(
    shop, confirmed_order, create_order, list_triggers
):
    create_order(shop)

    expected = ["orderReceived", "confirmed", "paymentReminder", "pickupReminder"]
    assert list_triggers(orderId=confirmed_order.id) == expected


def test_reminder_of_a_paid_order_is_listed_only_as_skipped(
    confirmed_order, owner_client, clock, list_triggers
):
    owner_client.post(f"/orders/{confirmed_order.id}/paid", json={"paid": True})
    clock.advance(hours=24)

    assert "paymentReminder" not in list_triggers()
    assert list_triggers(status="skipped") == ["paymentReminder"]


def test_log_excludes_another_shop(create_shop, create_order, list_triggers):
    other_order = create_order(create_shop())

    assert list_triggers(orderId=other_order.id) == []


def test_pages_contain_each_entry_once_when_due_times_are_equal(
    shop, create_order, owner_client, monkeypatch
):
    monkeypatch.setattr(send_log, "PAGE_SIZE", 2)
    for _ in range(3):
        create_order(shop)

    first_page = owner_client.get("/notification-logs").json
    second_page = owner_client.get(f"/notification-logs?cursor={first_page['nextCursor']}").json

    items = first_page["items"] + second_page["items"]
    assert sorted(item["orderNumber"] for item in items) == [1, 2, 3]
    assert second_page["nextCursor"] is None


def test_resend_after_a_definite_failure_retries_alimtalk(
    confirmed_order, resend_message, run_polls
):
    resend_message(confirmed_order, "confirmed")
    run_polls()

    assert get_log_state(confirmed_order, "confirmed") == ("sent", None)


def test_second_resend_is_refused(confirmed_order, resend_message):
    resend_message(confirmed_order, "confirmed")

    assert resend_message(confirmed_order, "confirmed").json["code"] == "resend_not_allowed"


def test_sent_message_cannot_be_resent(confirmed_order, resend_message):
    assert resend_message(confirmed_order, "orderReceived").status_code == 409


def test_message_of_a_cancelled_order_cannot_be_resent(
    confirmed_order, change_status, resend_message
):
    change_status(confirmed_order, "cancelled")

    assert resend_message(confirmed_order, "confirmed").json["code"] == "order_closed"


def test_message_of_a_disabled_template_cannot_be_resent(
    confirmed_order, update_template, resend_message
):
    update_template("confirmed", enabled=False)

    assert resend_message(confirmed_order, "confirmed").json["code"] == "template_disabled"


def test_message_with_unknown_delivery_cannot_be_resent(
    shop, create_order, clock, run_polls, resend_message
):
    set_send_mode("noResult")
    order = create_order(shop)
    run_polls()
    clock.advance(hours=1)
    run_polls()

    response = resend_message(order, "orderReceived")
    run_polls()

    assert get_log_state(order, "orderReceived") == ("failed", "delivery_unknown")
    assert response.json["code"] == "resend_not_allowed"
    assert len(list_recordings("messages")) == 1
