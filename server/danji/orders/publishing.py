from danji.core.realtime import emit_after_commit
from danji.orders.models import Order
from danji.orders.schemas import OrderSchema
from danji.shops.service import lock_shop

ORDER_SCHEMA = OrderSchema()


def publish_order(order: Order, event: str = "order:updated") -> None:
    """Give `order` the transaction's revision and send it to the shop's devices after commit."""
    order.revision = lock_shop(order.shop_id).revision
    emit_after_commit(order.shop_id, event, ORDER_SCHEMA.dump(order))
