"""The tables that devices cache. Each also needs a field in ChangesSchema."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, exists, true

from danji.channels.models import ChannelConnection
from danji.core.models import SyncedRecord
from danji.customers.models import Customer
from danji.menu.models import MenuItem
from danji.orders.models import Order


@dataclass(frozen=True)
class Collection:
    model: type[SyncedRecord]
    # Selects the rows of a first sync, given the start of the recent period.
    is_recent: Callable[[datetime], ColumnElement[bool]] = lambda since: true()


def has_recent_order(since: datetime) -> ColumnElement[bool]:
    return exists().where(Order.customer_id == Customer.id, Order.pickup_at >= since)


COLLECTIONS = [
    Collection(MenuItem),
    Collection(ChannelConnection),
    Collection(Order, lambda since: Order.pickup_at >= since),
    Collection(Customer, has_recent_order),
]
