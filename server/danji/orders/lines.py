"""Turns submitted lines and photos into priced snapshots."""

from collections.abc import Collection, Iterator, Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.core.schemas import MAX_AMOUNT
from danji.media.service import are_shop_images
from danji.menu.models import MenuItem
from danji.order_forms.answer_values import build_photo
from danji.order_forms.answers import resolve_owner_answers
from danji.order_forms.blocks import AnswerPhoto
from danji.orders.inputs import LineInput
from danji.orders.option_rules import find_option_error
from danji.orders.pricing import calculate_total, calculate_unit_price
from danji.orders.snapshots import Adjustment, OrderItem, PickedChoice
from danji.shops.models import Shop

MenuItemsById = dict[UUID, MenuItem]

MENU_ITEMS_QUERY = (
    select(MenuItem)
    .where(MenuItem.shop_id == bindparam("shop_id"), MenuItem.id.in_(bindparam("ids")))
    .options(joinedload(MenuItem.option_groups))
)


def load_menu_items(
    shop: Shop, menu_item_ids: Collection[UUID], *, active_only: bool = False
) -> MenuItemsById:
    parameters = {"shop_id": shop.id, "ids": list(menu_item_ids)}
    items = db.session.scalars(MENU_ITEMS_QUERY, parameters).unique()
    return {item.id: item for item in items if item.active or not active_only}


def build_order_items(
    lines: Sequence[LineInput], menu_items: MenuItemsById, stored_items: Sequence[OrderItem] = ()
) -> list[OrderItem]:
    """Price `lines` from the menu, or raise the errors of all of them.

    A line that continues one of `stored_items` with the same choices keeps its snapshot, even if
    the menu has since changed. Stored answers are carried over; submitted ones are not applied.
    """
    unused_items = {item["id"]: item for item in stored_items}
    items: list[OrderItem] = []
    errors: list[FieldError] = []
    for index, line in enumerate(lines):
        stored_item = unused_items.pop(str(line.id), None)
        if stored_item and stored_item["menuItemId"] != str(line.menu_item_id):
            stored_item = None
        if stored_item and has_same_choices(stored_item, line):
            items.append({**stored_item, "qty": line.qty})
        elif line_errors := list(find_line_errors(line, menu_items, f"items.{index}")):
            errors += line_errors
        else:
            items.append(build_order_item(line, menu_items[line.menu_item_id], stored_item))
    if errors:
        raise InvalidFieldsError(*errors)
    return items


def apply_owner_line_answers(
    shop: Shop, items: Sequence[OrderItem], lines: Sequence[LineInput]
) -> None:
    for index, (item, line) in enumerate(zip(items, lines, strict=True)):
        item["answers"] = resolve_owner_answers(
            shop, line.answers, line.menu_item_id, item["answers"], f"items.{index}.answers"
        )


def calculate_valid_total(items: Sequence[OrderItem], adjustment: Adjustment | None) -> int:
    total = calculate_total(items, adjustment["amount"] if adjustment else 0)
    if total < 0:
        raise InvalidFieldsError(
            FieldError("adjustment.amount", "negative_total", f"total {total} is below 0")
        )
    if total > MAX_AMOUNT:
        raise InvalidFieldsError(
            FieldError("items", "total_too_large", f"total {total} exceeds {MAX_AMOUNT}")
        )
    return total


def build_photos(shop: Shop, photo_ids: Sequence[UUID]) -> list[AnswerPhoto]:
    if not are_shop_images(shop.id, photo_ids):
        raise InvalidFieldsError(
            FieldError("photoIds", "unknown_photo", "names an image that does not exist")
        )
    return [build_photo(shop.id, photo_id) for photo_id in photo_ids]


def has_same_choices(item: OrderItem, line: LineInput) -> bool:
    return {UUID(choice["choiceId"]) for choice in item["choices"]} == set(line.choice_ids)


def find_line_errors(line: LineInput, menu_items: MenuItemsById, path: str) -> Iterator[FieldError]:
    menu_item = menu_items.get(line.menu_item_id)
    if menu_item is None:
        message = f"menu item {line.menu_item_id} is not on the menu"
        yield FieldError(f"{path}.menuItemId", "item_unavailable", message)
        return

    choices_path = f"{path}.choiceIds"
    choices = build_choices(line, menu_item)
    if len(choices) != len(line.choice_ids):
        message = f"names a choice that {menu_item.name!r} does not have"
        yield FieldError(choices_path, "choice_unavailable", message)
        return
    for group in menu_item.option_groups:
        pick_count = sum(choice.id in line.choice_ids for choice in group.choices)
        if code := find_option_error(group, pick_count):
            yield FieldError(choices_path, code, f"{group.name!r} has {pick_count} picks")
    if (unit_price := calculate_line_unit_price(menu_item, choices)) < 0:
        yield FieldError(choices_path, "negative_price", f"unit price {unit_price} is below 0")


def build_choices(line: LineInput, menu_item: MenuItem) -> list[PickedChoice]:
    return [
        PickedChoice(
            choiceId=str(choice.id),
            groupName=group.name,
            name=choice.name,
            priceDelta=choice.price_delta,
        )
        for group in menu_item.option_groups
        for choice in group.choices
        if choice.id in line.choice_ids
    ]


def calculate_line_unit_price(menu_item: MenuItem, choices: list[PickedChoice]) -> int:
    return calculate_unit_price(menu_item.base_price, (choice["priceDelta"] for choice in choices))


def build_order_item(
    line: LineInput, menu_item: MenuItem, stored_item: OrderItem | None
) -> OrderItem:
    choices = build_choices(line, menu_item)
    return OrderItem(
        id=stored_item["id"] if stored_item else str(uuid4()),
        menuItemId=str(menu_item.id),
        nameSnapshot=menu_item.name,
        photoUrl=menu_item.thumbnail_url,
        qty=line.qty,
        unitPrice=calculate_line_unit_price(menu_item, choices),
        choices=choices,
        answers=stored_item["answers"] if stored_item else [],
    )
