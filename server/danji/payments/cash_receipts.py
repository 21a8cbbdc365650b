from uuid import UUID

from danji.core.clock import get_now
from danji.orders.changes import lock_order
from danji.orders.models import Order
from danji.orders.publishing import publish_order
from danji.shops.models import Shop


def set_cash_receipt_issued(shop: Shop, order_id: UUID, *, is_issued: bool) -> Order:
    """Note that the owner issued the receipt elsewhere. Danji does not issue receipts."""
    order = lock_order(shop, order_id)
    order.cash_receipt_issued_at = (
        (order.cash_receipt_issued_at or get_now()) if is_issued else None
    )
    publish_order(order)
    return order
