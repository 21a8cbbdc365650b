from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import httpx
import pytest

from danji.orders.status import OrderStatus
from tests.fixtures.app import NOW
from tests.fixtures.orders import SATURDAY_2PM, build_line, build_order_body

SUNDAY_2PM = SATURDAY_2PM + timedelta(days=1)
TOMORROW_9AM = NOW + timedelta(hours=23)


def list_limits(response):
    assert response.status_code == 422, response.json
    return [error["code"] for error in response.json["fieldErrors"] if error["path"] == "pickupAt"]


@pytest.fixture
def post_order(owner_client, shop, create_menu_item):
    cake = create_menu_item(shop)

    def _post_order(pickup_at=SATURDAY_2PM, **values):
        body = build_order_body(cake, pickupAt=pickup_at.isoformat(), **values)
        return owner_client.post("/orders", json=body)

    return _post_order


@pytest.fixture
def move_order(owner_client):
    def _move_order(order, pickup_at, **values):
        body = {"pickupAt": pickup_at.isoformat(), **values}
        return owner_client.patch(f"/orders/{order.id}", json=body)

    return _move_order


def test_refusal_names_every_violated_limit(shop, create_order, post_order):
    shop.daily_cap = 1
    create_order(shop, pickup_at=TOMORROW_9AM)

    assert list_limits(post_order(TOMORROW_9AM)) == ["leadTime", "dailyCap", "outsideHours"]


def test_owner_overrides_the_named_limits(post_order):
    response = post_order(TOMORROW_9AM, overriddenLimits=["leadTime", "outsideHours"])

    assert response.status_code == 201


def test_override_of_one_limit_does_not_cover_another(post_order):
    response = post_order(TOMORROW_9AM, overriddenLimits=["leadTime"])

    assert list_limits(response) == ["leadTime", "outsideHours"]


def test_lead_time_of_a_menu_item_applies(shop, create_menu_item, post_order):
    line = build_line(create_menu_item(shop, lead_days=7))

    assert list_limits(post_order(items=[line])) == ["itemLeadTime"]


def test_slot_cap_counts_the_orders_of_that_slot(shop, create_order, post_order):
    shop.slot_cap = 1
    create_order(shop)

    assert list_limits(post_order()) == ["slotCap"]


@pytest.mark.parametrize("status", [OrderStatus.CANCELLED, OrderStatus.REJECTED])
def test_inactive_order_does_not_count_toward_the_daily_cap(shop, create_order, post_order, status):
    shop.daily_cap = 1
    create_order(shop, status=status)

    assert post_order().status_code == 201


def test_daily_cap_counts_by_the_date_in_seoul(shop, create_order, post_order):
    shop.daily_cap = 1
    # 00:30 on Saturday in Seoul is still Friday in UTC.
    create_order(shop, pickup_at=SATURDAY_2PM.replace(hour=0, minute=30))

    assert list_limits(post_order()) == ["dailyCap"]
    assert post_order(SATURDAY_2PM - timedelta(days=1)).status_code == 201


def test_date_change_checks_the_cap_of_the_new_date(shop, create_order, move_order):
    shop.daily_cap = 1
    create_order(shop, pickup_at=SUNDAY_2PM)

    assert list_limits(move_order(create_order(shop), SUNDAY_2PM)) == ["dailyCap"]


def test_date_change_can_be_overridden(shop, create_order, move_order):
    response = move_order(
        create_order(shop), TOMORROW_9AM, overriddenLimits=["leadTime", "outsideHours"]
    )

    assert response.json["pickupAt"] == TOMORROW_9AM.isoformat()


def test_time_change_does_not_check_the_limits_of_its_date_again(shop, create_order, move_order):
    shop.daily_cap = 1
    create_order(shop, pickup_at=TOMORROW_9AM)
    order = create_order(shop, pickup_at=TOMORROW_9AM)

    assert move_order(order, TOMORROW_9AM.replace(hour=15)).status_code == 200


def test_time_change_checks_the_slot(shop, create_order, move_order):
    response = move_order(create_order(shop), SATURDAY_2PM.replace(minute=10))

    assert list_limits(response) == ["offSlot"]


def test_order_does_not_count_against_its_own_slot(shop, create_order, move_order):
    shop.slot_cap = 1
    order = create_order(shop, pickup_at=SATURDAY_2PM.replace(minute=10))

    assert move_order(order, SATURDAY_2PM).status_code == 200


def test_added_item_is_checked_against_its_own_lead_time(
    owner_client, shop, create_order, create_menu_item
):
    line = build_line(create_menu_item(shop, lead_days=7))

    response = owner_client.patch(f"/orders/{create_order(shop).id}", json={"items": [line]})

    assert list_limits(response) == ["itemLeadTime"]


def test_pickup_days_report_the_load_of_each_day_and_slot(owner_client, shop, create_order):
    shop.daily_cap = 2
    for status in [None, None, OrderStatus.CANCELLED]:
        create_order(shop, status=status)

    [day] = owner_client.get("/pickup-days?from=2027-01-16&to=2027-01-16").json["items"]

    assert (day["status"], day["orderCount"], day["dailyCap"]) == ("full", 2, 2)
    assert [slot["time"] for slot in day["slots"] if slot["orderCount"]] == ["14:00"]


def test_concurrent_date_changes_respect_the_cap(owner_client, shop, create_order, start_server):
    shop.daily_cap = 2
    order_ids = [create_order(shop).id for _ in range(12)]
    server_url = start_server(worker_count=2)

    def move_to_sunday(order_id):
        return httpx.patch(
            f"{server_url}/orders/{order_id}",
            json={"pickupAt": SUNDAY_2PM.isoformat()},
            headers={"Authorization": f"Bearer {owner_client.token}"},
            timeout=60,
        ).status_code

    with ThreadPoolExecutor(len(order_ids)) as executor:
        status_codes = sorted(executor.map(move_to_sunday, order_ids))

    assert status_codes == [200] * 2 + [422] * 10
