from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import bindparam, select

from danji.core.database import db
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.core.models import Tombstone
from danji.menu.models import MenuItem
from danji.order_forms.blocks import STANDARD_BLOCKS, Block
from danji.order_forms.models import FormVersion, OrderForm
from danji.shops.models import Shop
from danji.shops.service import lock_shop

INITIAL_VERSION = 1

FORM_QUERY = select(OrderForm).where(OrderForm.shop_id == bindparam("shop_id"))
NEWEST_VERSION_QUERY = (
    select(FormVersion)
    .where(FormVersion.shop_id == bindparam("shop_id"))
    .order_by(FormVersion.number.desc())
    .limit(1)
)


@dataclass(frozen=True)
class PublishedForm:
    version: int
    blocks: list[Block]
    published_at: datetime | None
    is_paused: bool
    pause_notice: str
    draft_blocks: list[Block] | None


def get_published_form(shop: Shop) -> PublishedForm:
    form = get_order_form(shop)
    version = get_form_version(shop)
    return PublishedForm(
        version=version.number,
        blocks=version.blocks,
        published_at=version.published_at,
        is_paused=form.is_paused,
        pause_notice=form.pause_notice,
        draft_blocks=form.draft_blocks,
    )


def get_form_version(shop: Shop, number: int | None = None) -> FormVersion:
    """Return version `number`, or the newest version when `number` is None or above it."""
    query = NEWEST_VERSION_QUERY
    if number is not None:
        query = query.where(FormVersion.number <= number)
    version = db.session.scalar(query, {"shop_id": shop.id})
    return version or FormVersion(number=INITIAL_VERSION, blocks=list(STANDARD_BLOCKS))


def require_accepting_orders(shop: Shop) -> None:
    if get_order_form(shop).is_paused:
        raise ConflictError(f"shop {shop.slug} has paused its order form", code="form_paused")


def save_draft(shop: Shop, blocks: list[Block] | None) -> PublishedForm:
    """Store `blocks` as the draft. None, or blocks equal to the published ones, discards it."""
    form = lock_order_form(shop)
    require_shop_menu_items(shop, blocks or [])
    form.draft_blocks = None if blocks == get_form_version(shop).blocks else blocks
    return get_published_form(shop)


def publish_form(shop: Shop, blocks: list[Block]) -> PublishedForm:
    """Publish the blocks that the owner sees, whatever draft another device has saved."""
    lock_order_form(shop).draft_blocks = None
    require_shop_menu_items(shop, blocks)
    version = get_form_version(shop)
    if blocks != version.blocks:
        db.session.add(FormVersion(shop_id=shop.id, number=version.number + 1, blocks=blocks))
    return get_published_form(shop)


def require_shop_menu_items(shop: Shop, blocks: list[Block]) -> None:
    """A deleted item's id stays valid: without it, its question would apply to every order."""
    current_ids = select(MenuItem.id).filter_by(shop_id=shop.id)
    deleted_ids = select(Tombstone.id).filter_by(shop_id=shop.id, table_name=MenuItem.__tablename__)
    shop_item_ids = set(map(str, db.session.scalars(current_ids.union(deleted_ids))))
    for index, block in enumerate(blocks):
        for item_id in block["question"]["menu_item_ids"] if block["question"] else []:
            if item_id not in shop_item_ids:
                path = f"blocks.{index}.question.menuItemIds"
                message = f"menu item {item_id} does not exist"
                raise InvalidFieldsError(FieldError(path, "item_unavailable", message))


def set_pause(shop: Shop, values: dict[str, Any]) -> PublishedForm:
    form = lock_order_form(shop)
    form.is_paused = values["is_paused"]
    form.pause_notice = values.get("pause_notice", form.pause_notice)
    return get_published_form(shop)


def get_order_form(shop: Shop) -> OrderForm:
    form = db.session.scalar(FORM_QUERY, {"shop_id": shop.id})
    return form or OrderForm(shop_id=shop.id, is_paused=False, pause_notice="")


def lock_order_form(shop: Shop) -> OrderForm:
    form = get_order_form(lock_shop(shop.id))
    db.session.add(form)
    return form
