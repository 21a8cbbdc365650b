"""Order creation, shared by the owner's route and the public form."""

from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert

from danji.channels.enums import Channel
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import ConflictError
from danji.customers.service import resolve_customer
from danji.inbox.models import Conversation
from danji.order_forms.answers import resolve_customer_answers, resolve_owner_answers
from danji.order_forms.blocks import Answer
from danji.orders.capacity import enforce_limits, find_pickup_limits
from danji.orders.changes import record_change
from danji.orders.customer_totals import assign_customer
from danji.orders.inputs import ChangeOrigin, NewOrder
from danji.orders.lines import (
    apply_owner_line_answers,
    build_order_items,
    build_photos,
    calculate_valid_total,
    load_menu_items,
)
from danji.orders.models import Order, OrderCounter, OrderEventType, OrderSource
from danji.orders.snapshots import OrderItem
from danji.owner_alerts.models import AlertKind
from danji.owner_alerts.service import alert_owner
from danji.shops.models import Shop
from danji.shops.service import get_shop_record, lock_shop

NEXT_NUMBER_STATEMENT = (
    insert(OrderCounter)
    .on_conflict_do_update(
        index_elements=[OrderCounter.shop_id], set_={"last_number": OrderCounter.last_number + 1}
    )
    .returning(OrderCounter.last_number)
    .execution_options(dml_strategy="raw")
)


def create_order(shop: Shop, values: NewOrder) -> Order:
    shop = lock_shop(shop.id)
    menu_item_ids = [line.menu_item_id for line in values.items]
    menu_items = load_menu_items(shop, menu_item_ids, active_only=values.source is OrderSource.FORM)
    items = build_order_items(values.items, menu_items)
    answers = apply_answers(shop, values, items)
    total = calculate_valid_total(items, values.adjustment)
    photos = build_photos(shop, values.photo_ids)
    violated_limits = find_pickup_limits(shop, values.pickup_at, menu_items.values())
    enforce_limits(violated_limits, values.overridden_limits)
    if values.expected_total not in (None, total):
        message = f"total is {total}, not expectedTotal {values.expected_total}"
        raise ConflictError(message, code="price_changed")

    order = Order(
        shop_id=shop.id,
        revision=shop.revision,
        number=db.session.scalar(NEXT_NUMBER_STATEMENT, {"shop_id": shop.id, "last_number": 1}),
        customer_name=values.customer_name,
        phone=values.phone,
        source=values.source,
        channel=get_channel(shop, values),
        conversation_id=values.conversation_id,
        pickup_at=values.pickup_at,
        items=items,
        answers=answers,
        photos=photos,
        adjustment=values.adjustment,
        note=values.note,
        total=total,
        payment_due_at=get_payment_deadline(shop, values.pickup_at),
        depositor_name=values.depositor_name,
        cash_receipt_number=values.cash_receipt_number,
        accepted_refund_policy=values.accepted_refund_policy,
    )
    customer = resolve_customer(shop, values.customer_name, values.phone, values.customer_id)
    assign_customer(order, customer)
    db.session.add(order)
    db.session.flush()
    # A later time would cost an UPDATE of the row just inserted.
    origin = ChangeOrigin(acted_at=order.updated_at)
    record_change(shop, order, OrderEventType.CREATED, origin, send_message=values.send_message)
    if order.source is OrderSource.FORM:
        alert_owner(shop.id, AlertKind.NEW_ORDER, subject=order.customer_name, order_id=order.id)
    return order


def get_channel(shop: Shop, values: NewOrder) -> Channel | None:
    if values.conversation_id is None:
        return values.channel
    return get_shop_record(Conversation, shop, values.conversation_id).channel


def get_payment_deadline(shop: Shop, pickup_at: datetime) -> datetime | None:
    if shop.payment_deadline_hours is None:
        return None
    return min(get_now() + timedelta(hours=shop.payment_deadline_hours), pickup_at)


def apply_answers(shop: Shop, values: NewOrder, items: list[OrderItem]) -> list[Answer]:
    """Store each line's answers in `items`, and return the answers of the order itself."""
    if values.source is not OrderSource.FORM:
        apply_owner_line_answers(shop, items, values.items)
        return resolve_owner_answers(shop, values.answers)
    lines = [(line.menu_item_id, line.answers) for line in values.items]
    resolved = resolve_customer_answers(shop, values.form_version, values.answers, lines)
    for item, line_answers in zip(items, resolved.lines, strict=True):
        item["answers"] = line_answers
    return resolved.order
