from collections.abc import Collection
from dataclasses import dataclass, replace
from datetime import timedelta
from typing import IO
from uuid import UUID

from sqlalchemy import select

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError, NotFoundError
from danji.inbox.conversations import find_conversation_by_chat_token
from danji.media.models import MediaFile
from danji.media.service import MAX_UPLOAD_BYTES, store_image
from danji.menu.models import MenuItem
from danji.menu.service import list_menu_items
from danji.order_forms.blocks import QuestionType
from danji.order_forms.service import (
    PublishedForm,
    get_form_version,
    get_published_form,
    require_accepting_orders,
)
from danji.orders.capacity import count_orders_by_pickup_time
from danji.orders.creation import create_order
from danji.orders.models import Order, OrderSource
from danji.public_orders.schemas import PublicOrderRequest
from danji.shops.availability import BOOKING_WINDOW_DAYS, DayStatus, PickupDay, list_days
from danji.shops.models import Shop
from danji.shops.schedule import load_pickup_rules
from danji.shops.service import find_shop_by_slug, lock_shop


@dataclass(frozen=True)
class PublicPage:
    shop: Shop
    menu_items: list[MenuItem]
    form: PublishedForm
    availability: list[PickupDay]
    max_photo_bytes: int = MAX_UPLOAD_BYTES


@dataclass(frozen=True)
class LinkedOrder:
    order: Order
    shop: Shop


def get_public_shop(slug: str) -> Shop:
    shop = find_shop_by_slug(slug)
    if shop is None:
        raise NotFoundError(f"shop {slug!r} does not exist")
    return shop


def build_public_page(shop: Shop, cart_item_ids: Collection[UUID] = ()) -> PublicPage:
    menu_items = list_menu_items(shop, active_only=True)
    cart_items = [item for item in menu_items if item.id in cart_item_ids]
    days = list_bookable_days(shop, cart_items)
    return PublicPage(shop, menu_items, get_published_form(shop), days)


def list_bookable_days(shop: Shop, cart_items: Collection[MenuItem]) -> list[PickupDay]:
    """List the days of the booking window. Only an open day has slots."""
    now = get_now()
    last_date = now.date() + timedelta(BOOKING_WINDOW_DAYS)
    load = count_orders_by_pickup_time(shop, now.date(), last_date)
    days = list_days(load_pickup_rules(shop, cart_items), load, now)
    return [day if day.status is DayStatus.OPEN else replace(day, slots=[]) for day in days]


def place_order(shop: Shop, order_request: PublicOrderRequest) -> LinkedOrder:
    shop = lock_shop(shop.id)
    require_accepting_orders(shop)
    require_refund_policy_consent(shop, order_request)
    order_request = link_conversation(shop, order_request)
    order = create_order(
        shop,
        replace(order_request, source=OrderSource.FORM, accepted_refund_policy=shop.refund_policy),
    )
    return LinkedOrder(order, shop)


def link_conversation(shop: Shop, order_request: PublicOrderRequest) -> PublicOrderRequest:
    """Record the chat that the link came from. An unknown token must not cost the order."""
    chat_token = order_request.chat_token
    conversation = find_conversation_by_chat_token(shop, chat_token) if chat_token else None
    if conversation is None:
        return order_request
    return replace(order_request, conversation_id=conversation.id, channel=conversation.channel)


def require_refund_policy_consent(shop: Shop, order_request: PublicOrderRequest) -> None:
    if not shop.refund_policy:
        return
    path = "refundPolicyConsent"
    if order_request.expected_refund_policy not in (None, shop.refund_policy):
        message = "the refund policy differs from expectedRefundPolicy"
        change = FieldError(path, "refund_policy_changed", message)
        raise ConflictError(message, change, code="form_changed")
    if not order_request.refund_policy_consent:
        raise InvalidFieldsError(FieldError(path, "consent_required", "must be true"))


def store_customer_photo(shop: Shop, stream: IO[bytes]) -> MediaFile:
    """Store a photo for an answer. The nightly cleanup deletes it unless an order contains it."""
    require_accepting_orders(shop)
    questions = [block["question"] for block in get_form_version(shop).blocks if block["question"]]
    if not any(question["type"] == QuestionType.PHOTO for question in questions):
        raise ConflictError(f"the form of {shop.slug} asks for no photo", code="photos_disabled")
    return store_image(shop.id, stream)


def find_linked_order(link_token: str) -> LinkedOrder | None:
    if not link_token.isprintable():
        return None
    query = select(Order, Shop).join(Shop).where(Order.link_token == link_token)
    row = db.session.execute(query).first()
    return LinkedOrder(row.Order, row.Shop) if row else None


def get_linked_order(link_token: str) -> LinkedOrder:
    linked_order = find_linked_order(link_token)
    if linked_order is None:
        raise NotFoundError("the order link does not exist")
    return linked_order
