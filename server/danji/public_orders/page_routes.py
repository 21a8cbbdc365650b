import gzip
from typing import Any

import orjson
from flask import Blueprint, Response, render_template, request, send_from_directory

from danji.core.rate_limits import limiter
from danji.core.settings import get_settings
from danji.public_orders import assets, page_cache, service
from danji.public_orders.limits import READ_LIMIT
from danji.public_orders.page_texts import PAGE_TEXTS
from danji.public_orders.schemas import PublicOrderSchema
from danji.shops.languages import get_browser_language
from danji.shops.models import Language, Shop
from danji.shops.service import find_shop_by_slug

blueprint = Blueprint("order_pages", __name__, template_folder="templates")

ASSET_LIFETIME_SECONDS = 365 * 24 * 60 * 60
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none'; "
        "form-action 'self'; frame-ancestors 'none'"
    ),
}
PRIVATE_HEADERS = PAGE_HEADERS | {"X-Robots-Tag": "noindex"}


@blueprint.after_request
def compress_response(response: Response) -> Response:
    response.vary.add("Accept-Encoding")
    if request.accept_encodings["gzip"]:
        response.direct_passthrough = False
        response.set_data(gzip.compress(response.get_data(), compresslevel=6))
        response.content_encoding = "gzip"
    return response


@blueprint.get("/s/<slug>", strict_slashes=False)
@limiter.limit(READ_LIMIT)
def show_order_form(slug: str) -> Response:
    shop = find_shop_by_slug(slug)
    if shop is None:
        return render_not_found_page("shopNotFound")
    page = orjson.loads(gzip.decompress(page_cache.get_gzipped_page(shop)))
    texts = PAGE_TEXTS[shop.language]
    photo_urls = [shop.photo_url, *(item["photoUrl"] for item in page["menuItems"])]
    html = render_page(
        {"view": "form", "content": page},
        shop.language,
        shop=shop,
        title=texts.form_title.format(shop_name=shop.name),
        description=shop.introduction or texts.form_description,
        photo_url=next(filter(None, photo_urls), None),
    )
    return Response(html, headers=PAGE_HEADERS)


@blueprint.get("/o/<link_token>")
@limiter.limit(READ_LIMIT)
def show_order(link_token: str) -> Response:
    linked_order = service.find_linked_order(link_token)
    if linked_order is None:
        return render_not_found_page("orderNotFound")
    shop = linked_order.shop
    texts = PAGE_TEXTS[shop.language]
    html = render_page(
        {"view": "order", "content": PublicOrderSchema().dump(linked_order)},
        shop.language,
        shop=shop,
        title=texts.order_title.format(shop_name=shop.name),
        description=texts.order_description,
        photo_url=shop.photo_url,
    )
    return Response(html, headers=PRIVATE_HEADERS)


@blueprint.get("/o/<link_token>/pickup.ics")
@limiter.limit(READ_LIMIT)
def get_calendar_file(link_token: str) -> Response:
    # Imported on first use because icalendar takes 3 MiB and few customers download the file.
    from danji.public_orders.calendar_file import build_calendar_file

    content = build_calendar_file(service.get_linked_order(link_token))
    return Response(content, mimetype="text/calendar", headers=PRIVATE_HEADERS)


@blueprint.get("/assets/<file_name>")
def get_asset(file_name: str) -> Response:
    # File names contain a content hash, so a response never needs revalidation.
    return send_from_directory(
        assets.STATIC_DIRECTORY,
        file_name,
        max_age=ASSET_LIFETIME_SECONDS,
        conditional=False,
        etag=False,
    )


def render_not_found_page(view: str) -> Response:
    language = get_browser_language()
    html = render_page({"view": view}, language, title=PAGE_TEXTS[language].not_found_title)
    return Response(html, status=404, headers=PRIVATE_HEADERS)


def render_page(
    page_data: dict[str, Any],
    language: Language,
    *,
    title: str,
    description: str = "",
    shop: Shop | None = None,
    photo_url: str | None = None,
) -> str:
    """Render the HTML around the script. The keyword arguments fill the link preview."""
    return render_template(
        "public_orders/page.html",
        assets=assets.load_page_assets(),
        page_data=page_data,
        language=language,
        shop=shop,
        title=title,
        description=description,
        image_url=photo_url and get_settings().public_url + photo_url,
        fallback=PAGE_TEXTS[language].fallback,
    )
