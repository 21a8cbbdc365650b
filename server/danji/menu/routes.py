from typing import Any
from uuid import UUID

from danji.menu import service
from danji.menu.models import MenuItem
from danji.menu.schemas import (
    MenuItemChangesSchema,
    MenuItemInputSchema,
    MenuItemListSchema,
    MenuItemSchema,
    MenuOrderSchema,
)
from danji.shops.blueprint import OwnerBlueprint, get_current_shop

blueprint = OwnerBlueprint("menu", __name__, url_prefix="/menu-items")


@blueprint.get("")
@blueprint.response(200, MenuItemListSchema)
def list_menu_items() -> dict[str, list[MenuItem]]:
    return {"items": service.list_menu_items(get_current_shop())}


@blueprint.post("")
@blueprint.arguments(MenuItemInputSchema)
@blueprint.response(201, MenuItemSchema)
def create_menu_item(values: dict[str, Any]) -> MenuItem:
    return service.create_menu_item(get_current_shop(), values)


@blueprint.put("/order")
@blueprint.arguments(MenuOrderSchema)
@blueprint.response(200, MenuItemListSchema)
def reorder_menu_items(order: dict[str, list[UUID]]) -> dict[str, list[MenuItem]]:
    return {"items": service.reorder_menu_items(get_current_shop(), order["menu_item_ids"])}


@blueprint.patch("/<uuid:menu_item_id>")
@blueprint.arguments(MenuItemChangesSchema)
@blueprint.response(200, MenuItemSchema)
def update_menu_item(changes: dict[str, Any], menu_item_id: UUID) -> MenuItem:
    return service.update_menu_item(get_current_shop(), menu_item_id, changes)


@blueprint.delete("/<uuid:menu_item_id>")
@blueprint.response(204)
def delete_menu_item(menu_item_id: UUID) -> None:
    service.delete_menu_item(get_current_shop(), menu_item_id)
