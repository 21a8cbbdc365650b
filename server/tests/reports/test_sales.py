from datetime import datetime, timedelta

import pytest

from danji.channels.enums import Channel
from danji.core.clock import SEOUL
from danji.menu.service import update_menu_item
from danji.orders.inputs import LineInput
from danji.orders.models import OrderSource
from danji.orders.status import OrderStatus
from tests.fixtures.orders import SATURDAY_2PM


@pytest.fixture
def get_report(owner_client):
    def _get_report(first_date="2027-01-01", last_date="2027-01-31"):
        return owner_client.get(f"/reports/sales?from={first_date}&to={last_date}").json

    return _get_report


@pytest.fixture
def create_sale(shop, create_order):
    return lambda **values: create_order(shop, **{"status": OrderStatus.PICKED_UP} | values)


def test_range_without_orders_has_a_zero_for_every_day(get_report):
    report = get_report()

    assert [day["revenue"] for day in report["days"]] == [0] * 31
    assert report["noShows"] == report["repeatCustomers"] == {"count": 0, "total": 0}


def test_only_confirmed_ready_and_picked_up_orders_are_revenue(create_sale, get_report):
    for status in OrderStatus:
        create_sale(status=status)

    report = get_report()

    assert (report["orderCount"], report["revenue"]) == (3, 96000)


def test_revenue_includes_the_adjustment(create_sale, get_report):
    create_sale(adjustment={"label": "Discount", "amount": -2000})

    assert get_report()["revenue"] == 30000


def test_sale_counts_on_its_seoul_date_and_month(create_sale, get_report):
    create_sale(pickup_at=datetime(2027, 2, 1, 0, 30, tzinfo=SEOUL))

    report = get_report("2027-01-31", "2027-02-01")

    assert [day["revenue"] for day in report["days"]] == [0, 32000]
    assert [(month["date"], month["revenue"]) for month in report["months"]] == [
        ("2027-01-01", 0),
        ("2027-02-01", 32000),
    ]


def test_sales_of_another_shop_are_excluded(create_shop, create_order, get_report):
    empty_report = get_report()

    create_order(create_shop(), status=OrderStatus.PICKED_UP)

    assert get_report() == empty_report


def test_best_sellers_are_ranked_by_quantity(shop, create_menu_item, create_sale, get_report):
    cake = create_menu_item(shop)
    cookie = create_menu_item(shop, name="Cookie", base_price=3000)
    create_sale(items=[LineInput(cake.id, 2), LineInput(cookie.id, 1)])
    create_sale(items=[LineInput(cookie.id, 2)])

    best_sellers = get_report()["bestSellers"]

    assert [(item["name"], item["quantity"], item["revenue"]) for item in best_sellers] == [
        ("Cookie", 3, 9000),
        ("Lettering cake", 2, 64000),
    ]


def test_renamed_item_is_one_best_seller(shop, create_menu_item, create_sale, get_report):
    cake = create_menu_item(shop)
    create_sale(items=[LineInput(cake.id, 1)])
    update_menu_item(shop, cake.id, {"name": "Message cake"})
    create_sale(items=[LineInput(cake.id, 1)])

    [item] = get_report()["bestSellers"]

    assert (item["name"], item["quantity"]) == ("Message cake", 2)


def test_form_order_from_a_chat_link_counts_for_that_channel(create_sale, get_report):
    create_sale(source=OrderSource.FORM, channel=Channel.KAKAO)
    create_sale(source=OrderSource.CHAT, channel=Channel.KAKAO)
    create_sale(source=OrderSource.FORM)

    assert get_report()["channels"] == [
        {"channel": "kakao", "orderCount": 2, "revenue": 64000},
        {"channel": "form", "orderCount": 1, "revenue": 32000},
    ]


def test_no_show_rate_ignores_orders_that_are_still_open(create_sale, get_report):
    for status in (OrderStatus.NO_SHOW, OrderStatus.PICKED_UP, OrderStatus.CONFIRMED):
        create_sale(status=status)

    assert get_report()["noShows"] == {"count": 1, "total": 2}


@pytest.mark.parametrize(("day_offset", "expected_count"), [(-60, 1), (1, 1), (60, 0)])
def test_repeat_customer_has_another_sale_before_the_range_ends(
    create_sale, get_report, day_offset, expected_count
):
    create_sale()
    create_sale(pickup_at=SATURDAY_2PM + timedelta(days=day_offset))
    create_sale(phone="+821055500199")

    assert get_report()["repeatCustomers"] == {"count": expected_count, "total": 2}
