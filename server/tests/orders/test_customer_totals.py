import pytest

from danji.core.database import db
from danji.customers.models import Customer
from danji.orders.customer_totals import transfer_orders
from danji.orders.status import OrderStatus

OTHER_PHONE = "+821055500199"


def get_customer(order):
    return db.session.get_one(Customer, order.customer_id)


@pytest.fixture
def mark_no_show(owner_client, clock):
    def _mark_no_show(order):
        clock.advance(days=7)
        owner_client.post(f"/orders/{order.id}/status", json={"status": "noShow"})

    return _mark_no_show


def test_each_order_keeps_the_name_it_was_placed_under(shop, create_order):
    first, second = (create_order(shop, customer_name=name) for name in ["Seoyeon", "Mum"])

    assert first.customer_id == second.customer_id
    assert (first.customer_name, second.customer_name) == ("Seoyeon", "Mum")


def test_totals_exclude_cancelled_orders(shop, create_order):
    create_order(shop, paid=True)
    create_order(shop, paid=True, status=OrderStatus.CANCELLED)
    order = create_order(shop)

    customer = get_customer(order)

    assert (customer.order_count, customer.total_spent) == (2, 32000)
    assert order.customer_order_number == 2


def test_new_request_shows_an_earlier_no_show(shop, create_order, mark_no_show):
    mark_no_show(create_order(shop, status=OrderStatus.READY))

    assert create_order(shop).customer_no_show_count == 1


def test_no_show_is_published_on_the_customers_open_orders(
    shop, create_order, mark_no_show, list_events
):
    open_order = create_order(shop)

    mark_no_show(create_order(shop, status=OrderStatus.READY))

    payloads = {payload["id"]: payload for payload in list_events("order:updated")}
    assert payloads[str(open_order.id)]["customerNoShowCount"] == 1


def test_corrected_phone_moves_the_order_to_its_customer(owner_client, shop, create_order):
    customer = get_customer(create_order(shop, phone=OTHER_PHONE))
    order = create_order(shop)
    previous_customer = get_customer(order)

    owner_client.patch(f"/orders/{order.id}", json={"phone": OTHER_PHONE})

    assert order.customer_id == customer.id
    assert (customer.order_count, previous_customer.order_count) == (2, 0)


def test_phone_added_later_is_stored_on_the_same_customer(owner_client, shop, create_order):
    order = create_order(shop, phone=None)
    customer = get_customer(order)

    owner_client.patch(f"/orders/{order.id}", json={"phone": OTHER_PHONE})

    assert (order.customer_id, customer.phone) == (customer.id, OTHER_PHONE)


def test_transfer_combines_the_orders_of_two_customers(shop, create_order):
    missed_order = create_order(shop, phone=None, paid=True, status=OrderStatus.NO_SHOW)
    open_order = create_order(shop)
    target = get_customer(open_order)

    transfer_orders(shop, get_customer(missed_order), target)

    assert (target.order_count, target.total_spent, target.no_show_count) == (2, 32000, 1)
    assert (open_order.customer_order_number, open_order.customer_no_show_count) == (2, 1)
