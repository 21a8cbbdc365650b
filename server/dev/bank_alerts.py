"""Sample bank alerts for unpaid orders, to paste into the Payments screen."""

from flask import Blueprint
from sqlalchemy import select

from danji.core.clock import get_now
from danji.core.database import db
from danji.orders.models import Order
from danji.orders.status import OPEN_STATUSES
from danji.shops.models import Shop

MAX_ALERT_COUNT = 4

blueprint = Blueprint("bank_alerts", __name__)


def build_bank_alert(order: Order) -> str:
    depositor_name = order.depositor_name or order.customer_name
    return (
        f"[Web발신]\n신한 {get_now():%m/%d %H:%M} 110-***-123456 "
        f"입금 {order.balance_due:,} 잔액 1,045,000 {depositor_name}"
    )


@blueprint.app_template_global()
def list_bank_alerts(shop: Shop) -> list[str]:
    unpaid_orders = db.session.scalars(
        select(Order)
        .where(
            Order.shop_id == shop.id,
            Order.status.in_(OPEN_STATUSES),
            Order.amount_paid < Order.total,
        )
        .order_by(Order.pickup_at)
        .limit(MAX_ALERT_COUNT)
    )
    return [build_bank_alert(order) for order in unpaid_orders]
