"""The start and end of every change to an order, inside its transaction."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from danji.core.database import db
from danji.notifications.scheduling import schedule_notifications, update_reminders
from danji.orders.customer_totals import refresh_customer_totals
from danji.orders.inputs import DIRECT_ORIGIN, ChangeOrigin
from danji.orders.models import Order, OrderEvent, OrderEventType
from danji.orders.publishing import publish_order
from danji.shops.models import Shop
from danji.shops.service import get_shop_record, lock_shop


def lock_order(shop: Shop, order_id: UUID) -> Order:
    """Lock the shop, then load the order as the last committed transaction left it."""
    return get_shop_record(Order, lock_shop(shop.id), order_id)


def record_change(
    shop: Shop,
    order: Order,
    event_type: OrderEventType,
    origin: ChangeOrigin = DIRECT_ORIGIN,
    *,
    amount: int | None = None,
    changed_fields: Sequence[str] = (),
    send_message: bool = True,
) -> None:
    """Add the history entry, update the customer's totals and messages, and publish the order."""
    occurred_at = origin.occurred_at
    order.updated_at = max(order.updated_at, occurred_at)
    order.revision = lock_shop(shop.id).revision
    db.session.add(
        OrderEvent(
            shop_id=shop.id,
            order_id=order.id,
            revision=order.revision,
            type=event_type,
            occurred_at=occurred_at,
            device_id=origin.device_id,
            status=order.status,
            pickup_at=order.pickup_at,
            total=order.total,
            amount=amount,
            changed_fields=list(changed_fields),
        )
    )
    is_new = event_type is OrderEventType.CREATED
    # A new order has no payment, and assign_customer has counted it.
    if not is_new:
        refresh_customer_totals(shop, order.customer_id)
    if event_type in (OrderEventType.CREATED, OrderEventType.STATUS_CHANGED):
        schedule_notifications(shop, order, changed_at=occurred_at, send_message=send_message)
    else:
        update_reminders(shop, order)
    publish_order(order, "order:created" if is_new else "order:updated")


def list_history(order: Order) -> Sequence[OrderEvent]:
    query = select(OrderEvent).filter_by(order_id=order.id).order_by(OrderEvent.sequence)
    return db.session.scalars(query).all()
