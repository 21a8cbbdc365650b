"""The tables that devices cache. Each also needs a field in ChangesSchema."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import ColumnElement, exists, true

from danji.channels.models import ChannelConnection
from danji.core.models import SyncedRecord
from danji.customers.models import Customer
from danji.inbox.models import Conversation, SavedReply
from danji.menu.models import MenuItem
from danji.orders.models import Order


@dataclass(frozen=True)
class Collection:
    model: type[SyncedRecord]
    # Selects the rows of a first sync, given the start of the recent period.
    is_recent: Callable[[datetime], ColumnElement[bool]] = lambda since: true()


def is_recent_conversation(since: datetime) -> ColumnElement[bool]:
    return (Conversation.last_message_at >= since) | (Conversation.unread > 0)


def is_recent_customer(since: datetime) -> ColumnElement[bool]:
    has_order = exists().where(Order.customer_id == Customer.id, Order.pickup_at >= since)
    has_chat = exists().where(
        Conversation.customer_id == Customer.id, is_recent_conversation(since)
    )
    return has_order | has_chat


COLLECTIONS = [
    Collection(MenuItem),
    Collection(ChannelConnection),
    Collection(Order, lambda since: Order.pickup_at >= since),
    Collection(Customer, is_recent_customer),
    Collection(Conversation, is_recent_conversation),
    Collection(SavedReply),
]
