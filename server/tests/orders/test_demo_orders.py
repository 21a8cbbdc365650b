from sqlalchemy import select

from danji.core.database import db
from danji.orders.models import Order
from danji.orders.status import OrderStatus
from dev.demo.menus import create_demo_menu
from dev.demo.order_forms import publish_demo_form
from dev.demo.orders import create_demo_orders
from tests.fixtures.app import NOW


def test_demo_orders_cover_the_statuses_with_consistent_times(shop):
    menu = create_demo_menu(shop)

    create_demo_orders(shop, menu, publish_demo_form(shop, menu))

    orders = db.session.scalars(select(Order)).all()
    assert {order.status for order in orders} >= set(OrderStatus) - {OrderStatus.READY}
    assert all(order.created_at <= order.updated_at <= NOW for order in orders)
