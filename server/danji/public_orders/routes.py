import gzip
from functools import partial
from uuid import UUID

from flask import Response, g, request
from werkzeug.datastructures import FileStorage

from danji.core.api import ApiBlueprint
from danji.core.idempotency import claim_idempotency_key
from danji.core.rate_limits import limiter
from danji.media.models import MediaFile
from danji.media.schemas import ImageUploadSchema, MediaFileSchema
from danji.media.service import MAX_UPLOAD_BYTES
from danji.public_orders import limits, page_cache, service, submissions
from danji.public_orders.schemas import (
    PublicOrderRequest,
    PublicOrderRequestSchema,
    PublicOrderSchema,
    PublicPageQuerySchema,
    PublicPageSchema,
)

blueprint = ApiBlueprint("public", __name__)
limit_created = partial(limiter.limit, deduct_when=limits.is_created)


@blueprint.before_request
def prepare_write() -> Response | None:
    """Runs before the rate limits, so a replayed response does not count toward them."""
    if request.endpoint == "public.upload_public_photo":
        request.max_content_length = MAX_UPLOAD_BYTES
    elif request.endpoint == "public.create_public_order" and request.view_args:
        # Read first, so that a slow client does not hold a database connection.
        request.get_data()
        g.shop = service.get_public_shop(request.view_args["slug"])
        return claim_idempotency_key(g.shop.owner_id)
    return None


@blueprint.get("/public/<slug>")
@limiter.limit(limits.READ_LIMIT)
@blueprint.arguments(PublicPageQuerySchema, location="query")
@blueprint.response(200, PublicPageSchema)
def get_public_page(query: dict[str, list[UUID]], slug: str) -> Response:
    """`menuItemId` narrows the availability to the lead times and seasons of those items."""
    shop = service.get_public_shop(slug)
    gzipped_page = page_cache.get_gzipped_page(shop, query.get("menu_item_ids", []))
    response = Response(mimetype="application/json", headers={"Vary": "Accept-Encoding"})
    if request.accept_encodings["gzip"]:
        response.data, response.content_encoding = gzipped_page, "gzip"
    else:
        response.data = gzip.decompress(gzipped_page)
    return response


@blueprint.post("/public/<slug>/orders")
@limiter.limit(limits.ATTEMPTS_PER_ADDRESS)
@limiter.limit(limits.ATTEMPTS_PER_PHONE, key_func=limits.get_phone_key)
@limit_created(limits.ORDERS_PER_ADDRESS)
@limit_created(limits.ORDERS_PER_ADDRESS_AND_SHOP, key_func=limits.get_address_and_shop_key)
@limit_created(limits.ORDERS_PER_PHONE, key_func=limits.get_phone_key)
@limit_created(limits.ORDERS_PER_SHOP, key_func=limits.get_shop_key)
@blueprint.arguments(PublicOrderRequestSchema)
@blueprint.response(201, PublicOrderSchema)
def create_public_order(order_request: PublicOrderRequest, slug: str) -> service.LinkedOrder:
    return service.place_order(g.shop, order_request)


@blueprint.get("/public/<slug>/submissions/<uuid:idempotency_key>")
@limiter.limit(limits.READ_LIMIT)
@blueprint.response(200, PublicOrderSchema)
def get_submitted_order(slug: str, idempotency_key: UUID) -> service.LinkedOrder:
    return submissions.get_submitted_order(service.get_public_shop(slug), idempotency_key)


@blueprint.post("/public/<slug>/photos")
@limiter.limit(limits.PHOTOS_PER_ADDRESS)
@limit_created(limits.PHOTOS_PER_SHOP, key_func=limits.get_shop_key)
@blueprint.arguments(ImageUploadSchema, location="files")
@blueprint.response(201, MediaFileSchema)
def upload_public_photo(files: dict[str, FileStorage], slug: str) -> MediaFile:
    return service.store_customer_photo(service.get_public_shop(slug), files["file"].stream)


@blueprint.get("/order-links/<link_token>")
@limiter.limit(limits.READ_LIMIT)
@blueprint.response(200, PublicOrderSchema)
def get_public_order(link_token: str) -> service.LinkedOrder:
    return service.get_linked_order(link_token)
