import unicodedata
from datetime import timedelta

import pytest

from danji.orders.status import OrderStatus
from tests.fixtures.app import get_field_errors
from tests.fixtures.orders import SATURDAY_2PM


@pytest.fixture
def list_numbers(owner_client):
    def _list_numbers(query):
        response = owner_client.get("/orders", query_string=query)
        return [order["number"] for order in response.json["items"]]

    return _list_numbers


@pytest.mark.parametrize(
    "text",
    [
        "서연",
        unicodedata.normalize("NFD", " 김서연 "),
        "김엄마",
        "0142",
        "010-5550-0142",
        "01055500142",
        "+821055500142",
        "1",
        "#1",
    ],
)
def test_search_finds_by_name_depositor_phone_or_number(shop, create_order, list_numbers, text):
    create_order(shop, customer_name="김서연", depositor_name="김엄마", phone="+821055500142")
    create_order(shop, customer_name="박지호", phone="+821077771234")

    assert list_numbers({"q": text}) == [1]


@pytest.mark.parametrize("text", ["kim", "KIM", "élise"])
def test_search_ignores_case(shop, create_order, list_numbers, text):
    create_order(shop, customer_name="Élise Kim")

    assert list_numbers({"q": text}) == [1]


@pytest.mark.parametrize("text", ["@kim_s", "김서연", "0142", "7777"])
def test_search_finds_by_the_former_and_the_current_contact(
    owner_client, shop, create_order, list_numbers, text
):
    order = create_order(shop, customer_name="@kim_s", phone="+821055500142")
    contact = {"name": "김서연", "phone": "010-5550-7777"}
    owner_client.patch(f"/customers/{order.customer_id}", json=contact)

    assert list_numbers({"q": text}) == [1]


@pytest.mark.parametrize("text", ["%", "_", "\\", "' OR 1=1 --", "9" * 30])
def test_search_text_is_literal(shop, create_order, list_numbers, text):
    create_order(shop)

    assert list_numbers({"q": text}) == []


def test_list_excludes_other_shops(create_shop, create_order, list_numbers):
    create_order(create_shop())

    assert list_numbers({}) == []


def test_empty_parameters_do_not_filter(shop, create_order, list_numbers):
    create_order(shop)

    assert list_numbers("q=&status=&from=&to=") == [1]


def test_status_filter_selects_that_status(shop, create_order, list_numbers):
    create_order(shop)
    create_order(shop, status=OrderStatus.PICKED_UP)

    assert list_numbers({"status": "pickedUp"}) == [2]


def test_unpaid_filter_excludes_paid_and_cancelled_orders(shop, create_order, list_numbers):
    create_order(shop)
    create_order(shop, paid=True)
    create_order(shop, status=OrderStatus.CANCELLED)

    assert list_numbers({"unpaid": "true"}) == [1]


def test_customer_filter_selects_that_customer(shop, create_order, list_numbers):
    order = create_order(shop)
    create_order(shop, phone=None)

    assert list_numbers({"customerId": order.customer_id}) == [1]


def test_date_range_covers_whole_days_in_seoul(shop, create_order, list_numbers):
    midnight = SATURDAY_2PM.replace(hour=0)
    for minutes in [-1, 0, 24 * 60 - 1, 24 * 60]:
        create_order(shop, pickup_at=midnight + timedelta(minutes=minutes))

    assert list_numbers({"from": "2027-01-16", "to": "2027-01-16"}) == [3, 2]


@pytest.mark.parametrize(
    ("direction", "expected_pages"),
    [("asc", [[2, 3], [4, 5], [1]]), ("desc", [[1, 5], [4, 3], [2]])],
)
def test_pages_cover_tied_pickup_times_once(
    owner_client, shop, create_order, direction, expected_pages
):
    for hours in [1, 0, 0, 0, 0]:
        create_order(shop, pickup_at=SATURDAY_2PM + timedelta(hours=hours))
    pages = []
    cursor = ""

    while cursor is not None:
        query = {"direction": direction, "limit": 2, "cursor": cursor}
        page = owner_client.get("/orders", query_string=query).json
        pages.append([order["number"] for order in page["items"]])
        cursor = page["nextCursor"]

    assert pages == expected_pages


@pytest.mark.parametrize("query", [{"cursor": "x"}, {"limit": 101}, {"status": "paid"}])
def test_invalid_parameter_is_named(owner_client, query):
    assert get_field_errors(owner_client.get("/orders", query_string=query)).keys() == query.keys()


def test_list_takes_one_statement_after_authentication(
    owner_client, shop, create_order, record_statements
):
    for _ in range(5):
        create_order(shop, phone=None)

    with record_statements() as statements:
        owner_client.get("/orders")

    assert len(statements) == 2
