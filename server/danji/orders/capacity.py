"""Counts the orders that hold capacity, and checks a pickup time against the shop's limits."""

from collections.abc import Collection, Iterable
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, select

from danji.core.clock import SEOUL, get_day_end, get_day_start, get_now
from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.menu.models import MenuItem
from danji.orders.models import Order
from danji.orders.status import INACTIVE_STATUSES
from danji.shops.availability import (
    PickupDay,
    PickupLimit,
    PickupLoad,
    find_violated_limits,
    list_days,
)
from danji.shops.models import Shop
from danji.shops.schedule import load_pickup_rules

LOAD_QUERY = (
    select(Order.pickup_at, func.count())
    .where(
        Order.shop_id == bindparam("shop_id"),
        Order.pickup_at >= bindparam("start"),
        Order.pickup_at < bindparam("end"),
        Order.status.not_in(INACTIVE_STATUSES),
    )
    .group_by(Order.pickup_at)
)


def count_orders_by_pickup_time(
    shop: Shop, first_date: date, last_date: date, excluded_order_id: UUID | None = None
) -> PickupLoad:
    query = LOAD_QUERY.where(Order.id != excluded_order_id) if excluded_order_id else LOAD_QUERY
    start, end = get_day_start(first_date), get_day_end(last_date)
    return dict(db.session.execute(query, {"shop_id": shop.id, "start": start, "end": end}).all())


def list_pickup_days(shop: Shop, first_date: date, last_date: date) -> list[PickupDay]:
    load = count_orders_by_pickup_time(shop, first_date, last_date)
    return list_days(load_pickup_rules(shop), load, get_now(), first_date, last_date)


def find_pickup_limits(
    shop: Shop,
    pickup_at: datetime,
    menu_items: Collection[MenuItem],
    excluded_order_id: UUID | None = None,
) -> list[PickupLimit]:
    """Return the limits that an order would violate. The caller holds the shop lock."""
    day = pickup_at.astimezone(SEOUL).date()
    load = count_orders_by_pickup_time(shop, day, day, excluded_order_id)
    return find_violated_limits(load_pickup_rules(shop, menu_items), load, pickup_at, get_now())


def enforce_limits(
    violated_limits: Iterable[PickupLimit], overridden_limits: Collection[PickupLimit]
) -> None:
    """Refuse unless every limit is overridden. The error names all of them, for the warning."""
    limits = list(violated_limits)
    if any(limit not in overridden_limits for limit in limits):
        raise InvalidFieldsError(
            *(FieldError("pickupAt", limit, f"violates the {limit} limit") for limit in limits)
        )
