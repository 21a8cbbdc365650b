from typing import Any
from uuid import UUID

from danji.customers import service
from danji.customers.models import Customer
from danji.customers.schemas import (
    CustomerChangesSchema,
    CustomerListSchema,
    CustomerQuerySchema,
    CustomerSchema,
)
from danji.shops.blueprint import OwnerBlueprint, get_current_shop
from danji.shops.service import get_shop_record

blueprint = OwnerBlueprint("customers", __name__, url_prefix="/customers")


@blueprint.get("")
@blueprint.arguments(CustomerQuerySchema, location="query")
@blueprint.response(200, CustomerListSchema)
def search_customers(query: dict[str, str]) -> dict[str, Any]:
    return {"items": service.search_customers(get_current_shop(), query["q"])}


@blueprint.get("/<uuid:customer_id>")
@blueprint.response(200, CustomerSchema)
def get_customer(customer_id: UUID) -> Customer:
    return get_shop_record(Customer, get_current_shop(), customer_id)


@blueprint.patch("/<uuid:customer_id>")
@blueprint.arguments(CustomerChangesSchema)
@blueprint.response(200, CustomerSchema)
def update_customer(changes: dict[str, Any], customer_id: UUID) -> Customer:
    return service.update_customer(get_current_shop(), customer_id, changes)
