"""What a chat reveals about its customer."""

import re

from sqlalchemy import func, select

from danji.channels.enums import Channel
from danji.core.database import db
from danji.core.pasted_text import split_clean_lines
from danji.core.phones import parse_mobile_phone
from danji.core.text import normalize_text
from danji.customers.models import Customer
from danji.customers.schemas import MAX_NAME_LENGTH
from danji.customers.service import create_customer
from danji.inbox.models import Conversation
from danji.shops.models import Language, Shop

# KakaoTalk and Naver TalkTalk never send a name.
PLACEHOLDER_NAMES = {Language.KOREAN: "손님 {number}", Language.ENGLISH: "Customer {number}"}
# libphonenumber's own matcher misses a spaced number that is followed by other digits.
PHONE_CANDIDATE = re.compile(
    r"(?<![\d-])(?:\+82[ -]?0?|0)1\d[ .-]{0,3}\d{3,4}[ .-]{0,3}\d{4}(?!-?\d)"
)


def create_chat_customer(
    shop: Shop, channel: Channel, thread_id: str, profile_name: str | None
) -> Customer:
    name = normalize_text(profile_name or "")[:MAX_NAME_LENGTH] or build_placeholder_name(shop)
    customer = create_customer(shop, name)
    customer.handles = {channel.value: thread_id}
    return customer


def build_placeholder_name(shop: Shop) -> str:
    count_query = select(func.count()).where(Conversation.shop_id == shop.id)
    conversation_count = db.session.execute(count_query).scalar_one()
    return PLACEHOLDER_NAMES[shop.language].format(number=conversation_count + 1)


def find_mobile_phone(text: str) -> str | None:
    """Return the first Korean mobile number in `text`, in E.164."""
    for match in PHONE_CANDIDATE.finditer("\n".join(split_clean_lines(text))):
        if phone := parse_mobile_phone(match.group()):
            return phone
    return None
