from typing import Any
from uuid import UUID

from sqlalchemy import func, select

from danji.core.database import db
from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.media.service import require_shop_photo
from danji.menu.models import MenuItem, OptionChoice, OptionGroup
from danji.menu.schemas import MAX_ITEM_COUNT, ChoiceInput, GroupInput
from danji.shops.models import Shop
from danji.shops.service import delete_synced_record, get_shop_record, lock_shop


def list_menu_items(shop: Shop, active_only: bool = False) -> list[MenuItem]:
    query = select(MenuItem).filter_by(shop_id=shop.id).order_by(MenuItem.sort)
    return list(db.session.scalars(query.filter_by(active=True) if active_only else query))


def create_menu_item(shop: Shop, values: dict[str, Any]) -> MenuItem:
    shop = lock_shop(shop.id)
    item_count, last_sort = db.session.execute(
        select(func.count(), func.coalesce(func.max(MenuItem.sort), -1)).filter_by(shop_id=shop.id)
    ).one()
    if item_count >= MAX_ITEM_COUNT:
        raise ConflictError(f"a menu has at most {MAX_ITEM_COUNT} items", code="menu_full")
    return save_item(shop, MenuItem(shop_id=shop.id, sort=last_sort + 1), values)


def update_menu_item(shop: Shop, menu_item_id: UUID, changes: dict[str, Any]) -> MenuItem:
    shop = lock_shop(shop.id)
    return save_item(shop, get_shop_record(MenuItem, shop, menu_item_id), changes)


def delete_menu_item(shop: Shop, menu_item_id: UUID) -> None:
    shop = lock_shop(shop.id)
    delete_synced_record(shop, get_shop_record(MenuItem, shop, menu_item_id))


def reorder_menu_items(shop: Shop, menu_item_ids: list[UUID]) -> list[MenuItem]:
    """Sort the menu. An item that another device has added goes last; a deleted id is ignored."""
    shop = lock_shop(shop.id)
    index_by_id = {item_id: index for index, item_id in enumerate(menu_item_ids)}
    items = sorted(
        list_menu_items(shop), key=lambda item: index_by_id.get(item.id, len(index_by_id))
    )
    for index, item in enumerate(items):
        if item.sort != index:
            item.sort = index
            item.revision = shop.revision
    return items


def save_item(shop: Shop, item: MenuItem, values: dict[str, Any]) -> MenuItem:
    require_shop_photo(shop.id, values.get("photo_id"))
    for name, value in values.items():
        if name == "option_groups":
            item.option_groups = merge_groups(item.option_groups, value)
        else:
            setattr(item, name, value)
    if item.season_start and item.season_end and item.season_end < item.season_start:
        raise InvalidFieldsError(
            FieldError("seasonEnd", "end_before_start", "seasonEnd is before seasonStart")
        )
    item.revision = shop.revision
    db.session.add(item)
    db.session.flush()
    return item


def merge_groups(groups: list[OptionGroup], inputs: list[GroupInput]) -> list[OptionGroup]:
    """Reuse the rows that `inputs` name by id, so that customers' open carts stay valid."""
    unused_groups: dict[UUID | None, OptionGroup] = {group.id: group for group in groups}
    merged_groups = []
    for index, values in enumerate(inputs):
        group = unused_groups.pop(values.id, None) or OptionGroup()
        group.name = values.name
        group.required = values.required
        group.multi = values.multi
        group.max_picks = (values.max_picks or len(values.choices)) if values.multi else 1
        group.sort = index
        group.choices = merge_choices(group.choices, values.choices)
        merged_groups.append(group)
    return merged_groups


def merge_choices(choices: list[OptionChoice], inputs: list[ChoiceInput]) -> list[OptionChoice]:
    unused_choices: dict[UUID | None, OptionChoice] = {choice.id: choice for choice in choices}
    merged_choices = []
    for index, values in enumerate(inputs):
        choice = unused_choices.pop(values.id, None) or OptionChoice()
        choice.name = values.name
        choice.price_delta = values.price_delta
        choice.sort = index
        merged_choices.append(choice)
    return merged_choices
