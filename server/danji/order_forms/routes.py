from typing import Any

from danji.order_forms import service
from danji.order_forms.blocks import Block
from danji.order_forms.schemas import FormBlocksSchema, FormPauseSchema, OrderFormSchema
from danji.order_forms.service import PublishedForm
from danji.shops.blueprint import OwnerBlueprint, get_current_shop

blueprint = OwnerBlueprint("order_form", __name__, url_prefix="/order-form")


@blueprint.get("")
@blueprint.response(200, OrderFormSchema)
def get_order_form() -> PublishedForm:
    return service.get_published_form(get_current_shop())


@blueprint.put("/draft")
@blueprint.arguments(FormBlocksSchema)
@blueprint.response(200, OrderFormSchema)
def save_form_draft(body: dict[str, list[Block]]) -> PublishedForm:
    return service.save_draft(get_current_shop(), body["blocks"])


@blueprint.delete("/draft")
@blueprint.response(200, OrderFormSchema)
def discard_form_draft() -> PublishedForm:
    return service.save_draft(get_current_shop(), None)


@blueprint.post("/publish")
@blueprint.arguments(FormBlocksSchema)
@blueprint.response(200, OrderFormSchema)
def publish_form(body: dict[str, list[Block]]) -> PublishedForm:
    return service.publish_form(get_current_shop(), body["blocks"])


@blueprint.put("/pause")
@blueprint.arguments(FormPauseSchema)
@blueprint.response(200, OrderFormSchema)
def set_form_pause(values: dict[str, Any]) -> PublishedForm:
    return service.set_pause(get_current_shop(), values)
