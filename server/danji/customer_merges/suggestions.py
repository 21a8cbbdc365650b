"""Finds the customer who is probably the same person as a conversation's customer."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ColumnElement, select

from danji.core.database import db
from danji.customers.models import Customer
from danji.inbox.conversations import lock_conversation, publish_conversation
from danji.inbox.models import Conversation
from danji.orders.models import Order
from danji.shops.models import Shop
from danji.shops.service import get_shop_record


class MergeReason(StrEnum):
    # An order that came from this conversation belongs, by its phone, to the other customer.
    ORDER = "order"
    # The phone number typed in this conversation is the other customer's.
    PHONE = "phone"


@dataclass(frozen=True)
class MergeSuggestion:
    customer: Customer
    reason: MergeReason


def find_suggestion(shop: Shop, conversation_id: UUID) -> MergeSuggestion | None:
    conversation = get_shop_record(Conversation, shop, conversation_id)
    excluded_ids = [conversation.customer_id, *conversation.dismissed_customer_ids]
    for reason, condition in list_match_conditions(conversation):
        customer = db.session.scalar(
            select(Customer)
            .where(Customer.shop_id == shop.id, Customer.id.not_in(excluded_ids), condition)
            .order_by(Customer.order_count.desc(), Customer.created_at)
            .limit(1)
        )
        if customer:
            return MergeSuggestion(customer, reason)
    return None


def list_match_conditions(
    conversation: Conversation,
) -> list[tuple[MergeReason, ColumnElement[bool]]]:
    ordering_customer_ids = select(Order.customer_id).filter_by(conversation_id=conversation.id)
    conditions: list[tuple[MergeReason, ColumnElement[bool]]] = [
        (MergeReason.ORDER, Customer.id.in_(ordering_customer_ids))
    ]
    if phone := conversation.mentioned_phone:
        chatting_customer_ids = select(Conversation.customer_id).filter_by(
            shop_id=conversation.shop_id, mentioned_phone=phone
        )
        has_phone = (Customer.phone == phone) | Customer.id.in_(chatting_customer_ids)
        conditions.append((MergeReason.PHONE, has_phone))
    return conditions


def dismiss_suggestion(shop: Shop, conversation_id: UUID, customer_id: UUID) -> None:
    conversation = lock_conversation(shop, conversation_id)
    customer = get_shop_record(Customer, shop, customer_id)
    conversation.dismissed_customer_ids = list({*conversation.dismissed_customer_ids, customer.id})
    publish_conversation(conversation)
