"""Editing and deleting orders."""

from datetime import datetime
from typing import Any
from uuid import UUID

from danji.core.clock import SEOUL
from danji.core.errors import ConflictError
from danji.core.schemas import convert_to_camel_case
from danji.customers.service import resolve_customer
from danji.notifications.send_log import has_pending_cancellation
from danji.order_forms.answers import resolve_owner_answers
from danji.orders.capacity import enforce_limits, find_pickup_limits
from danji.orders.changes import lock_order, record_change
from danji.orders.customer_totals import assign_customer, refresh_customer_totals
from danji.orders.ledger import refresh_paid_state
from danji.orders.lines import (
    apply_owner_line_answers,
    build_order_items,
    build_photos,
    calculate_valid_total,
    load_menu_items,
)
from danji.orders.models import Order, OrderEventType
from danji.orders.status import EDITABLE_STATUSES, INACTIVE_STATUSES
from danji.shops.availability import PickupLimit
from danji.shops.models import Shop
from danji.shops.service import delete_synced_record

# The owner's own records, which do not change what the customer ordered.
ALWAYS_EDITABLE_FIELDS = {"note", "depositor_name", "cash_receipt_number"}
COPIED_FIELDS = ALWAYS_EDITABLE_FIELDS | {"customer_name", "phone", "pickup_at", "adjustment"}

ITEM_LIMITS = {PickupLimit.ITEM_LEAD_TIME, PickupLimit.SEASON}
TIME_LIMITS = {
    PickupLimit.PAST,
    PickupLimit.OUTSIDE_HOURS,
    PickupLimit.OFF_SLOT,
    PickupLimit.SLOT_CAP,
}


def update_order(shop: Shop, order_id: UUID, changes: dict[str, Any]) -> Order:
    """Apply the fields present in `changes`, which has the keys of OrderChangesSchema."""
    order = lock_order(shop, order_id)
    if order.status not in EDITABLE_STATUSES and not changes.keys() <= ALWAYS_EDITABLE_FIELDS:
        raise ConflictError(f"cannot edit a {order.status} order", code="order_not_editable")

    values = resolve_values(shop, order, changes)
    total = calculate_valid_total(
        values.get("items", order.items), values.get("adjustment", order.adjustment)
    )
    enforce_limits(find_new_limits(shop, order, values), changes.get("overridden_limits", ()))

    changed_values = {
        name: value for name, value in values.items() if value != getattr(order, name)
    }
    for name, value in changed_values.items():
        setattr(order, name, value)
    order.total = total
    if order.payment_due_at:
        order.payment_due_at = min(order.payment_due_at, order.pickup_at)
    refresh_paid_state(order)
    changed_fields = sorted(map(convert_to_camel_case, changed_values))
    if "phone" in changed_values or "customer_id" in changes:
        changed_fields += rejoin_customer(shop, order, changes.get("customer_id"))
    if changed_fields:
        record_change(shop, order, OrderEventType.EDITED, changed_fields=changed_fields)
    return order


def delete_order(shop: Shop, order_id: UUID) -> None:
    order = lock_order(shop, order_id)
    if order.status not in INACTIVE_STATUSES:
        raise ConflictError(f"cannot delete a {order.status} order", code="order_not_deletable")
    if order.refund_due:
        raise ConflictError(f"a refund of {order.refund_due} is due", code="refund_due")
    if has_pending_cancellation(order.id):
        message = f"the cancellation message of order {order.id} is still queued"
        raise ConflictError(message, code="cancellation_message_pending")
    delete_synced_record(shop, order)


def resolve_values(shop: Shop, order: Order, changes: dict[str, Any]) -> dict[str, Any]:
    """Return the new column values, with lines, answers and photos turned into snapshots."""
    values = {name: changes[name] for name in COPIED_FIELDS & changes.keys()}
    if lines := changes.get("items"):
        menu_items = load_menu_items(shop, [line.menu_item_id for line in lines])
        values["items"] = build_order_items(lines, menu_items, order.items)
        apply_owner_line_answers(shop, values["items"], lines)
    if "answers" in changes:
        values["answers"] = resolve_owner_answers(shop, changes["answers"], existing=order.answers)
    if "photo_ids" in changes:
        values["photos"] = build_photos(shop, changes["photo_ids"])
    return values


def find_new_limits(shop: Shop, order: Order, values: dict[str, Any]) -> list[PickupLimit]:
    """Return the limits that the edit violates. What the order already had is not checked again."""
    pickup_at: datetime = values.get("pickup_at", order.pickup_at)
    item_ids = {UUID(item["menuItemId"]) for item in values.get("items", order.items)}
    if pickup_at.astimezone(SEOUL).date() != order.pickup_at.astimezone(SEOUL).date():
        checked_limits = set(PickupLimit)
    else:
        item_ids -= {UUID(item["menuItemId"]) for item in order.items}
        checked_limits = ITEM_LIMITS if item_ids else set()
        if pickup_at != order.pickup_at:
            checked_limits = checked_limits | TIME_LIMITS
    if not checked_limits:
        return []
    menu_items = load_menu_items(shop, item_ids).values()
    limits = find_pickup_limits(shop, pickup_at, menu_items, excluded_order_id=order.id)
    return [limit for limit in limits if limit in checked_limits]


def rejoin_customer(shop: Shop, order: Order, selected_customer_id: UUID | None) -> list[str]:
    """Join the order to the customer of its phone. Return the changed API fields."""
    previous_id = order.customer_id
    customer = resolve_customer(
        shop, order.customer_name, order.phone, selected_customer_id or previous_id
    )
    if customer.id == previous_id:
        return []
    assign_customer(order, customer)
    refresh_customer_totals(shop, previous_id)
    return ["customerId"]
