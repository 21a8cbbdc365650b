from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, null, or_, select
from sqlalchemy.orm import contains_eager

from danji.core.database import db
from danji.customers.models import Customer
from danji.customers.search import SearchMode, build_contact_filter, build_text_filter, parse_search
from danji.inbox.models import Conversation, Message
from danji.inbox.schemas import ConversationMatch, Page
from danji.shops.models import Shop
from danji.shops.service import get_shop_record

CONVERSATION_PAGE_SIZE = 50
MESSAGE_PAGE_SIZE = 50


def list_conversations(shop: Shop, query: str, offset: int) -> Page[ConversationMatch]:
    """List conversations, newest first, whose customer or any message matches `query`.

    A row shows one message, so `recent_messages` holds only the last one.
    """
    search = parse_search(query)
    statement = build_conversation_statement(search.mode if query else None)
    rows = db.session.execute(
        statement, {"shop_id": shop.id, "offset": offset, **search.parameters}
    )
    matches = [ConversationMatch(*row) for row in rows.unique()]
    has_more = len(matches) > CONVERSATION_PAGE_SIZE
    return Page(
        matches[:CONVERSATION_PAGE_SIZE], offset + CONVERSATION_PAGE_SIZE if has_more else None
    )


@cache
def build_conversation_statement(mode: SearchMode | None) -> Select[Conversation, Any]:
    """Select each conversation with the text of its newest matching message."""
    statement = (
        select(Conversation)
        .join(Conversation.customer)
        .outerjoin(
            Conversation.recent_messages.and_(Message.sequence == Conversation.last_sequence)
        )
        .options(
            contains_eager(Conversation.customer).load_only(Customer.name),
            contains_eager(Conversation.recent_messages),
        )
        .where(Conversation.shop_id == bindparam("shop_id"))
        .order_by(Conversation.last_message_at.desc(), Conversation.id)
        .offset(bindparam("offset"))
        .limit(CONVERSATION_PAGE_SIZE + 1)
    )
    if mode is None:
        return statement.add_columns(null())

    matched_text = (
        select(Message.text)
        .where(Message.conversation_id == Conversation.id, build_text_filter(Message.text, mode))
        .order_by(Message.sequence.desc())
        .limit(1)
        .correlate(Conversation)
        .scalar_subquery()
    )
    is_customer_match = build_contact_filter(Customer.name, Customer.phone, mode)
    return statement.add_columns(matched_text).where(
        or_(is_customer_match, matched_text.is_not(None))
    )


def list_messages(shop: Shop, conversation_id: UUID, before_sequence: int | None) -> Page[Message]:
    """List the newest messages whose sequence is below `before_sequence`, newest first."""
    conversation = get_shop_record(Conversation, shop, conversation_id)
    messages = list(
        db.session.scalars(
            select(Message)
            .where(
                Message.conversation_id == conversation.id,
                Message.sequence < (before_sequence or conversation.last_sequence + 1),
            )
            .order_by(Message.sequence.desc())
            .limit(MESSAGE_PAGE_SIZE)
        )
    )
    has_more = bool(messages) and messages[-1].sequence > 1
    return Page(messages, messages[-1].sequence if has_more else None)
