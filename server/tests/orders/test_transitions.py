import pytest

from danji.orders.status import TRANSITIONS, OrderStatus
from tests.fixtures.app import get_field_errors
from tests.fixtures.orders import get_conflict_code


@pytest.fixture
def post_status(owner_client):
    def _post_status(order, status, **values):
        return owner_client.post(f"/orders/{order.id}/status", json={"status": status, **values})

    return _post_status


@pytest.mark.parametrize("status", OrderStatus)
def test_only_the_listed_transitions_are_accepted(shop, create_order, post_status, clock, status):
    orders = {target: create_order(shop, status=status) for target in OrderStatus}
    clock.advance(days=7)

    status_codes = {
        target: post_status(order, target, reason="Sold out").status_code
        for target, order in orders.items()
    }

    assert status_codes == {
        target: 200 if target in TRANSITIONS[status] else 409 for target in OrderStatus
    }


def test_confirming_twice_is_refused(shop, create_order, post_status):
    order = create_order(shop)
    post_status(order, "confirmed")

    assert get_conflict_code(post_status(order, "confirmed")) == "invalid_transition"


def test_no_show_is_refused_before_the_pickup_time(shop, create_order, post_status):
    order = create_order(shop, status=OrderStatus.READY)

    assert get_conflict_code(post_status(order, "noShow")) == "pickup_not_passed"


@pytest.mark.parametrize("reason", [None, " "])
def test_rejection_needs_a_reason(shop, create_order, post_status, reason):
    response = post_status(create_order(shop), "rejected", reason=reason)

    assert get_field_errors(response) == {"reason": "required"}


def test_rejection_stores_its_reason(shop, create_order, post_status):
    response = post_status(create_order(shop), "rejected", reason="Sold out")

    assert response.json["rejectReason"] == "Sold out"


def test_status_change_emits_the_full_order(
    owner_client, shop, create_order, post_status, list_events
):
    order = create_order(shop)

    post_status(order, "confirmed")

    assert list_events("order:updated") == [owner_client.get(f"/orders/{order.id}").json]


def test_history_lists_each_change_in_order(owner_client, shop, create_order, post_status):
    order = create_order(shop)
    post_status(order, "confirmed")
    owner_client.post(f"/orders/{order.id}/paid", json={"paid": True})
    owner_client.patch(f"/orders/{order.id}", json={"note": "Ten candles"})

    events = owner_client.get(f"/orders/{order.id}/history").json["items"]

    assert [
        (event["type"], event["status"], event["amount"], event["changedFields"])
        for event in events
    ] == [
        ("created", "requested", None, []),
        ("statusChanged", "confirmed", None, []),
        ("paymentRecorded", "confirmed", 32000, []),
        ("edited", "confirmed", None, ["note"]),
    ]
