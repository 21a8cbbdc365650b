from functools import partial
from io import BytesIO
from typing import Any

from flask import Blueprint, Response, render_template, send_file

from danji.core.clock import get_now
from danji.core.phones import format_phone
from danji.core.rate_limits import limiter
from danji.reports import prep
from danji.reports.formats import format_date, format_time, format_won
from danji.reports.links import DocumentRequest, DocumentType, resolve_document_link
from danji.reports.texts import TEXTS
from danji.shops.languages import get_browser_language
from danji.shops.models import Language, Shop

blueprint = Blueprint(
    "documents",
    __name__,
    url_prefix="/documents",
    static_folder="static",
    template_folder="templates",
)

XLSX_MIMETYPE = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"
HEADERS = {
    # Replaces the value that send_file sets.
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; img-src 'self' data:; frame-ancestors 'none'",
    "X-Robots-Tag": "noindex",
}


@blueprint.after_request
def add_privacy_headers(response: Response) -> Response:
    response.headers.update(HEADERS)
    return response


@blueprint.get("/<token>")
@limiter.limit("30 per minute")
def get_document(token: str) -> Response | str | tuple[str, int]:
    resolved_link = resolve_document_link(token)
    if resolved_link is None:
        return render_page("expired.html", get_browser_language()), 410

    shop, document = resolved_link
    if document.type is DocumentType.ORDER_EXPORT:
        return send_order_export(shop, document)
    orders = prep.list_prep_orders(shop, document)
    if document.type is DocumentType.BOX_LABELS:
        labels = prep.list_box_labels(orders)
        return render_page("box_labels.html", document.language, shop=shop, labels=labels)
    return render_page(
        "prep_sheet.html",
        document.language,
        shop=shop,
        dates=document,
        orders=orders,
        item_totals=prep.list_item_totals(orders),
        now=get_now(),
    )


def send_order_export(shop: Shop, document: DocumentRequest) -> Response:
    # Imported on first use because XlsxWriter takes 3 MiB and exports are rare.
    from danji.reports.export import build_order_export

    content = build_order_export(shop, document, document.language)
    file_name = f"{shop.slug}-orders-{get_now():%Y%m%d-%H%M}.xlsx"
    return send_file(BytesIO(content), XLSX_MIMETYPE, as_attachment=True, download_name=file_name)


def render_page(template_name: str, language: Language, **values: Any) -> str:
    return render_template(
        f"reports/{template_name}",
        language=language,
        texts=TEXTS[language],
        format_date=partial(format_date, language=language),
        format_won=partial(format_won, language=language),
        format_time=format_time,
        format_phone=format_phone,
        **values,
    )
