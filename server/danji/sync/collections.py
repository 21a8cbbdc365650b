"""The tables that devices cache. Each also needs a field in ChangesSchema."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select, true, union_all

from danji.channels.models import ChannelConnection
from danji.core.models import SyncedRecord
from danji.customers.models import Customer
from danji.inbox.models import Conversation, SavedReply
from danji.menu.models import MenuItem
from danji.orders.models import Order


@dataclass(frozen=True)
class Collection:
    model: type[SyncedRecord]
    # Selects the rows of a first sync, given the shop's id and the start of the recent period.
    is_recent: Callable[[UUID, datetime], ColumnElement[bool]] = lambda shop_id, since: true()


def is_recent_order(shop_id: UUID, since: datetime) -> ColumnElement[bool]:
    return (Order.shop_id == shop_id) & (Order.pickup_at >= since)


def is_recent_conversation(shop_id: UUID, since: datetime) -> ColumnElement[bool]:
    is_active = (Conversation.last_message_at >= since) | (Conversation.unread > 0)
    return (Conversation.shop_id == shop_id) & is_active


def is_recent_customer(shop_id: UUID, since: datetime) -> ColumnElement[bool]:
    customer_ids = union_all(
        select(Order.customer_id).where(is_recent_order(shop_id, since)),
        select(Conversation.customer_id).where(is_recent_conversation(shop_id, since)),
    )
    return Customer.id.in_(customer_ids)


COLLECTIONS = [
    Collection(MenuItem),
    Collection(ChannelConnection),
    Collection(Order, is_recent_order),
    Collection(Customer, is_recent_customer),
    Collection(Conversation, is_recent_conversation),
    Collection(SavedReply),
]
