from typing import Any

from danji.accounts.blueprint import AccountBlueprint, get_token_claims
from danji.shops import service
from danji.shops.blueprint import OwnerBlueprint, get_current_shop
from danji.shops.models import Shop
from danji.shops.schemas import (
    ShopChangesSchema,
    ShopInputSchema,
    ShopSchema,
    SlugAvailabilitySchema,
    SlugQuerySchema,
)

setup_blueprint = AccountBlueprint("shop_setup", __name__)
blueprint = OwnerBlueprint("shop", __name__)


@setup_blueprint.post("/shop")
@setup_blueprint.arguments(ShopInputSchema)
@setup_blueprint.response(201, ShopSchema)
def create_shop(values: dict[str, Any]) -> Shop:
    return service.create_shop(get_token_claims().account_id, values)


@setup_blueprint.get("/shop/slug-availability")
@setup_blueprint.arguments(SlugQuerySchema, location="query")
@setup_blueprint.response(200, SlugAvailabilitySchema)
def get_slug_availability(query: dict[str, str]) -> dict[str, bool]:
    return {"available": service.is_slug_available(query["slug"], get_token_claims().account_id)}


@blueprint.get("/shop")
@blueprint.response(200, ShopSchema)
def get_shop() -> Shop:
    return get_current_shop()


@blueprint.patch("/shop")
@blueprint.arguments(ShopChangesSchema)
@blueprint.response(200, ShopSchema)
def update_shop(changes: dict[str, Any]) -> Shop:
    return service.update_shop(get_current_shop(), changes)
