"""The owner's order list: search, filters and keyset paging by pickup time."""

import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, case, or_, select, tuple_

from danji.core.clock import get_day_end, get_day_start
from danji.core.database import db
from danji.customers.search import build_contact_filter
from danji.orders.models import Order
from danji.orders.status import INACTIVE_STATUSES, OrderStatus
from danji.shops.models import Shop

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 100
ORDER_NUMBER_QUERY = re.compile(r"#?([1-9][0-9]{0,8})")

IS_ACTIVE = Order.status.not_in(INACTIVE_STATUSES)
IS_UNPAID = IS_ACTIVE & (Order.amount_paid < Order.total)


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
    statement = select(Order).where(Order.shop_id == shop.id, *build_filters(query))
    sort_key = tuple_(Order.pickup_at, Order.number)
    if query.direction is SortDirection.ASCENDING:
        statement = statement.order_by(Order.pickup_at, Order.number)
        if query.cursor:
            statement = statement.where(sort_key > query.cursor)
    else:
        statement = statement.order_by(Order.pickup_at.desc(), Order.number.desc())
        if query.cursor:
            statement = statement.where(sort_key < query.cursor)

    orders = db.session.scalars(statement.limit(query.limit + 1)).all()
    if len(orders) <= query.limit:
        return OrderPage(orders, None)
    last_order = orders[query.limit - 1]
    return OrderPage(orders[: query.limit], OrderCursor(last_order.pickup_at, last_order.number))


def build_filters(query: OrderQuery) -> Iterator[ColumnElement[bool]]:
    if query.q:
        yield build_text_filter(query.q)
    if query.status:
        yield Order.status == query.status
    if query.unpaid:
        yield IS_UNPAID
    if query.refund_due:
        yield Order.amount_paid > case((IS_ACTIVE, Order.total), else_=0)
    if query.cash_receipt_due:
        yield IS_ACTIVE & Order.paid_at.is_not(None)
        yield (Order.cash_receipt_number != "") & Order.cash_receipt_issued_at.is_(None)
    if query.first_date:
        yield Order.pickup_at >= get_day_start(query.first_date)
    if query.last_date:
        yield Order.pickup_at < get_day_end(query.last_date)
    if query.customer_id:
        yield Order.customer_id == query.customer_id


def build_text_filter(text: str) -> ColumnElement[bool]:
    filters = [
        build_contact_filter(Order.customer_name, Order.phone, text),
        Order.depositor_name.icontains(text, autoescape=True),
    ]
    if match := ORDER_NUMBER_QUERY.fullmatch(unicodedata.normalize("NFKC", text)):
        filters.append(Order.number == int(match[1]))
    return or_(*filters)
