"""The owner's order list: search, filters and keyset paging by pickup time."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from functools import lru_cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, case, or_, select, tuple_

from danji.core.clock import get_day_end, get_day_start
from danji.core.database import db
from danji.customers.models import Customer
from danji.customers.search import SearchMode, build_contact_filter, build_text_filter, parse_search
from danji.orders.models import Order
from danji.orders.status import INACTIVE_STATUSES, OrderStatus
from danji.shops.models import Shop

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100
ORDER_NUMBER_QUERY = re.compile(r"#?([1-9][0-9]{0,8})")

IS_ACTIVE = Order.status.not_in(INACTIVE_STATUSES)
IS_UNPAID = IS_ACTIVE & (Order.amount_paid < Order.total)

# Keyed by the OrderQuery field that turns the filter on.
FILTERS = {
    "status": Order.status == bindparam("status"),
    "unpaid": IS_UNPAID,
    "refund_due": Order.amount_paid > case((IS_ACTIVE, Order.total), else_=0),
    "cash_receipt_due": (
        IS_ACTIVE
        & Order.paid_at.is_not(None)
        & (Order.cash_receipt_number != "")
        & Order.cash_receipt_issued_at.is_(None)
    ),
    "first_date": Order.pickup_at >= bindparam("start"),
    "last_date": Order.pickup_at < bindparam("end"),
    "customer_id": Order.customer_id == bindparam("customer_id"),
}


class SortDirection(StrEnum):
    ASCENDING = "asc"
    DESCENDING = "desc"


class OrderCursor(NamedTuple):
    """The sort key of the last order on the previous page."""

    pickup_at: datetime
    number: int


@dataclass(frozen=True)
class OrderQuery:
    q: str = ""
    status: OrderStatus | None = None
    unpaid: bool = False
    refund_due: bool = False
    cash_receipt_due: bool = False
    first_date: date | None = None
    last_date: date | None = None
    customer_id: UUID | None = None
    direction: SortDirection = SortDirection.DESCENDING
    cursor: OrderCursor | None = None
    limit: int = DEFAULT_PAGE_SIZE


@dataclass(frozen=True)
class OrderPage:
    items: Sequence[Order]
    next_cursor: OrderCursor | None


def search_orders(shop: Shop, query: OrderQuery) -> OrderPage:
    search = parse_search(query.q)
    statement = build_statement(
        filter_names=tuple(name for name in FILTERS if getattr(query, name)),
        search_mode=search.mode if query.q else None,
        direction=query.direction,
        has_cursor=query.cursor is not None,
    )
    orders = db.session.scalars(statement, build_parameters(shop, query) | search.parameters).all()
    if len(orders) <= query.limit:
        return OrderPage(orders, None)
    last_order = orders[query.limit - 1]
    return OrderPage(orders[: query.limit], OrderCursor(last_order.pickup_at, last_order.number))


def build_parameters(shop: Shop, query: OrderQuery) -> dict[str, Any]:
    number_match = ORDER_NUMBER_QUERY.fullmatch(unicodedata.normalize("NFKC", query.q))
    return {
        "shop_id": shop.id,
        "number": number_match and int(number_match[1]),
        "status": query.status,
        "start": query.first_date and get_day_start(query.first_date),
        "end": query.last_date and get_day_end(query.last_date),
        "customer_id": query.customer_id,
        "cursor_pickup_at": query.cursor and query.cursor.pickup_at,
        "cursor_number": query.cursor and query.cursor.number,
        "row_count": query.limit + 1,
    }


@lru_cache(maxsize=128)
def build_statement(
    filter_names: tuple[str, ...],
    search_mode: SearchMode | None,
    direction: SortDirection,
    has_cursor: bool,
) -> Select[Order]:
    filters = [Order.shop_id == bindparam("shop_id"), *(FILTERS[name] for name in filter_names)]
    if search_mode:
        filters.append(build_search_filter(search_mode))
    is_ascending = direction is SortDirection.ASCENDING
    sort_columns = (Order.pickup_at, Order.number)
    if has_cursor:
        sort_key = tuple_(*sort_columns)
        cursor = tuple_(bindparam("cursor_pickup_at"), bindparam("cursor_number"))
        filters.append(sort_key > cursor if is_ascending else sort_key < cursor)
    return (
        select(Order)
        .where(*filters)
        .order_by(*(column.asc() if is_ascending else column.desc() for column in sort_columns))
        .limit(bindparam("row_count"))
    )


def build_search_filter(mode: SearchMode) -> ColumnElement[bool]:
    """Match the contact that the order was placed under, and the customer's current one."""
    customer_ids = select(Customer.id).where(
        Customer.shop_id == bindparam("shop_id"),
        build_contact_filter(Customer.name, Customer.phone, mode),
    )
    return or_(
        build_contact_filter(Order.customer_name, Order.phone, mode),
        build_text_filter(Order.depositor_name, mode),
        Order.number == bindparam("number"),
        Order.customer_id.in_(customer_ids),
    )
