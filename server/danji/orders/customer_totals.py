"""Keeps the figures that customers and orders copy from each other up to date."""

from uuid import UUID

from sqlalchemy import bindparam, func, select

from danji.core.database import db
from danji.customers.models import Customer
from danji.orders.models import Order
from danji.orders.publishing import publish_order
from danji.orders.status import INACTIVE_STATUSES, OPEN_STATUSES, OrderStatus
from danji.shops.models import Shop
from danji.shops.service import lock_shop

TOTALS_QUERY = select(
    func.count(),
    func.coalesce(func.sum(Order.amount_paid), 0),
    func.count().filter(Order.status == OrderStatus.NO_SHOW),
).where(Order.customer_id == bindparam("customer_id"), Order.status.not_in(INACTIVE_STATUSES))


def refresh_customer_totals(shop: Shop, customer_id: UUID) -> None:
    customer = db.session.get_one(Customer, customer_id)
    previous_no_show_count = customer.no_show_count
    totals = db.session.execute(TOTALS_QUERY, {"customer_id": customer_id}).one()
    customer.order_count, customer.total_spent, customer.no_show_count = totals
    customer.revision = lock_shop(shop.id).revision
    if customer.no_show_count == previous_no_show_count:
        return
    open_orders = select(Order).where(
        Order.customer_id == customer_id, Order.status.in_(OPEN_STATUSES)
    )
    for order in db.session.scalars(open_orders).all():
        order.customer_no_show_count = customer.no_show_count
        publish_order(order)


def assign_customer(order: Order, customer: Customer) -> None:
    """Make `order` the next order of `customer`, and count it."""
    customer.order_count += 1
    customer.revision = lock_shop(customer.shop_id).revision
    # A new customer's row must exist before the order refers to it.
    db.session.flush()
    order.customer_id = customer.id
    order.customer_order_number = customer.order_count
    order.customer_no_show_count = customer.no_show_count


def transfer_orders(shop: Shop, source: Customer, target: Customer) -> None:
    """Move every order of `source` to `target`, as part of merging the two."""
    lock_shop(shop.id)
    orders = db.session.scalars(
        select(Order).where(Order.customer_id.in_([source.id, target.id])).order_by(Order.number)
    ).all()
    no_show_count = sum(order.status is OrderStatus.NO_SHOW for order in orders)
    earlier_order_count = 0
    for order in orders:
        order.customer_id = target.id
        order.customer_order_number = earlier_order_count + 1
        order.customer_no_show_count = no_show_count
        earlier_order_count += order.status not in INACTIVE_STATUSES
        publish_order(order)
    refresh_customer_totals(shop, source.id)
    refresh_customer_totals(shop, target.id)
