"""Payments and refunds. Every function takes an order from `lock_order`."""

from datetime import datetime

from sqlalchemy import select

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.core.schemas import MAX_AMOUNT
from danji.orders.changes import lock_order, record_change
from danji.orders.inputs import DIRECT_ORIGIN, ChangeOrigin
from danji.orders.models import Order, OrderEventType, OrderPayment
from danji.orders.status import OrderStatus
from danji.shops.models import Shop


def record_payment(
    shop: Shop, order: Order, amount: int, origin: ChangeOrigin = DIRECT_ORIGIN
) -> OrderPayment:
    """Record money received. Any excess, and all of it for an inactive order, is a refund due."""
    if order.amount_paid + amount > MAX_AMOUNT:
        message = f"amountPaid would exceed {MAX_AMOUNT}"
        raise InvalidFieldsError(FieldError("amount", "out_of_range", message))
    payment = add_entry(order, amount, origin.occurred_at)
    record_ledger_change(shop, order, OrderEventType.PAYMENT_RECORDED, amount, origin)
    return payment


def record_refund(shop: Shop, order: Order, amount: int) -> OrderPayment:
    if amount > order.amount_paid:
        message = f"amount {amount} exceeds amountPaid {order.amount_paid}"
        raise InvalidFieldsError(FieldError("amount", "exceeds_amount_paid", message))
    refund = add_entry(order, -amount, get_now())
    record_ledger_change(shop, order, OrderEventType.REFUND_RECORDED, amount)
    return refund


def delete_payment(shop: Shop, payment: OrderPayment) -> Order:
    """Undo a payment that was recorded by mistake."""
    order = lock_order(shop, payment.order_id)
    if payment.amount > order.amount_paid:
        raise ConflictError(f"payment {payment.id} was already refunded", code="already_refunded")
    remove_entry(order, payment)
    record_ledger_change(shop, order, OrderEventType.PAYMENT_REMOVED, payment.amount)
    return order


def mark_paid(
    shop: Shop, order: Order, origin: ChangeOrigin = DIRECT_ORIGIN, *, seen_total: int | None = None
) -> None:
    """Record the missing part of `seen_total`, which defaults to the order's current total."""
    if order.status is OrderStatus.REJECTED:
        raise ConflictError("cannot mark a rejected order paid", code="order_rejected")
    amount = (order.total if seen_total is None else seen_total) - order.amount_paid
    if order.paid or (amount <= 0 and order.total > 0):
        return
    # Set here because no payment can cover a total of 0.
    order.paid_at = origin.occurred_at
    record_payment(shop, order, amount, origin)


def mark_unpaid(shop: Shop, order: Order, origin: ChangeOrigin = DIRECT_ORIGIN) -> None:
    """Undo the newest entries until the total is no longer covered. Earlier deposits stay."""
    if not order.paid:
        return
    previous_amount_paid = order.amount_paid
    for entry in list_settling_entries(order):
        remove_entry(order, entry)
    order.paid_at = None
    removed_amount = previous_amount_paid - order.amount_paid
    record_ledger_change(shop, order, OrderEventType.PAYMENT_REMOVED, removed_amount, origin)


def list_settling_entries(order: Order) -> list[OrderPayment]:
    """Return the newest entries, without which the total would not be covered."""
    entries = select(OrderPayment).filter_by(order_id=order.id)
    settling_entries = []
    remaining_amount = order.amount_paid
    for entry in db.session.scalars(entries.order_by(OrderPayment.sequence.desc())).all():
        settling_entries.append(entry)
        remaining_amount -= entry.amount
        if 0 <= remaining_amount < order.total:
            break
    return settling_entries


def refresh_paid_state(order: Order) -> None:
    """Update `paid_at` and `amount_paid_if_unpaid` after the total or a payment has changed."""
    if order.amount_paid < order.total:
        order.paid_at = None
    elif order.amount_paid > 0 and order.status is not OrderStatus.REJECTED:
        order.paid_at = order.paid_at or get_now()
    order.amount_paid_if_unpaid = (
        order.amount_paid - sum(entry.amount for entry in list_settling_entries(order))
        if order.paid
        else 0
    )


def add_entry(order: Order, amount: int, occurred_at: datetime) -> OrderPayment:
    entry = OrderPayment(
        shop_id=order.shop_id, order_id=order.id, amount=amount, occurred_at=occurred_at
    )
    db.session.add(entry)
    order.amount_paid += amount
    return entry


def remove_entry(order: Order, entry: OrderPayment) -> None:
    db.session.delete(entry)
    order.amount_paid -= entry.amount


def record_ledger_change(
    shop: Shop,
    order: Order,
    event_type: OrderEventType,
    amount: int,
    origin: ChangeOrigin = DIRECT_ORIGIN,
) -> None:
    refresh_paid_state(order)
    record_change(shop, order, event_type, origin, amount=amount)
