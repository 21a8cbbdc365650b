"""Orders as an xlsx workbook: one sheet with a row per order, one with a row per line."""

import re
from collections.abc import Sequence
from datetime import datetime
from io import BytesIO
from typing import Any, NamedTuple

from sqlalchemy import select
from xlsxwriter import Workbook

from danji.core.clock import SEOUL
from danji.core.database import db
from danji.core.phones import format_phone
from danji.core.settings import get_settings
from danji.core.threads import run_in_thread
from danji.order_forms.blocks import Answer
from danji.orders.models import Order
from danji.orders.snapshots import OrderItem
from danji.reports.filters import build_range_filter
from danji.reports.prep import describe_choices
from danji.reports.texts import TEXTS, DocumentTexts
from danji.shops.models import Language, Shop
from danji.shops.schedule_schemas import DateRange

Row = Sequence[str | int | datetime]

FETCH_SIZE = 1000
ORDER_COLUMN_WIDTHS = (10, 18, 12, 16, 16, 16, 40, 12, 12, 12, 14, 20, 40, 30, 18)
ITEM_COLUMN_WIDTHS = (10, 18, 12, 24, 30, 10, 12, 12, 50)
XML_ILLEGAL_CHARACTERS = re.compile("[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")
FORMULA_PREFIXES = ("=", "+", "-", "@")


class CellFormats(NamedTuple):
    header: Any
    timestamp: Any
    number: Any
    # A value that looks like a formula or a number stays text when the owner edits the cell.
    quoted_text: Any


def build_order_export(shop: Shop, dates: DateRange, language: Language) -> bytes:
    """Export the orders of every status whose pickup date is in `dates`."""
    texts = TEXTS[language]
    query = select(Order).where(build_range_filter(shop, dates))
    query = query.order_by(Order.pickup_at, Order.number).execution_options(yield_per=FETCH_SIZE)
    order_rows: list[Row] = []
    item_rows: list[Row] = []
    for order in db.session.scalars(query):
        order_rows.append(build_order_row(order, texts))
        item_rows += [build_item_row(order, item, texts) for item in order.items]
    return run_in_thread(write_workbook, texts, order_rows, item_rows)


def build_order_row(order: Order, texts: DocumentTexts) -> Row:
    return (
        order.number,
        order.pickup_at,
        texts.statuses[order.status],
        order.customer_name,
        format_phone(order.phone) if order.phone else "",
        texts.channels[order.channel or order.source],
        ", ".join(f"{item['nameSnapshot']} × {item['qty']}" for item in order.items),
        order.adjustment["amount"] if order.adjustment else 0,
        order.total,
        order.amount_paid,
        order.depositor_name,
        order.cash_receipt_number,
        describe_answers(order.answers),
        order.note,
        order.created_at,
    )


def build_item_row(order: Order, item: OrderItem, texts: DocumentTexts) -> Row:
    return (
        order.number,
        order.pickup_at,
        texts.statuses[order.status],
        item["nameSnapshot"],
        describe_choices(item),
        item["qty"],
        item["unitPrice"],
        item["qty"] * item["unitPrice"],
        describe_answers(item["answers"]),
    )


def describe_answers(answers: list[Answer]) -> str:
    lines = []
    for answer in answers:
        photo_urls = [get_settings().public_url + photo["url"] for photo in answer["photos"]]
        lines.append(f"{answer['label']}: {', '.join(photo_urls or answer['values'])}")
    return "\n".join(lines)


def write_workbook(texts: DocumentTexts, order_rows: list[Row], item_rows: list[Row]) -> bytes:
    output = BytesIO()
    with Workbook(output, {"in_memory": True}) as workbook:
        formats = CellFormats(
            header=workbook.add_format({"bold": True}),
            timestamp=workbook.add_format({"num_format": "yyyy-mm-dd hh:mm"}),
            number=workbook.add_format({"num_format": "#,##0"}),
            quoted_text=workbook.add_format({"quote_prefix": True}),
        )
        order_sheet = workbook.add_worksheet(texts.order_sheet)
        write_sheet(order_sheet, formats, texts.order_columns, ORDER_COLUMN_WIDTHS, order_rows)
        item_sheet = workbook.add_worksheet(texts.item_sheet)
        write_sheet(item_sheet, formats, texts.item_columns, ITEM_COLUMN_WIDTHS, item_rows)
    return output.getvalue()


def write_sheet(
    sheet: Any, formats: CellFormats, headers: list[str], widths: Sequence[int], rows: list[Row]
) -> None:
    sheet.freeze_panes(1, 0)
    sheet.autofilter(0, 0, len(rows), len(headers) - 1)
    for column_index, (header, width) in enumerate(zip(headers, widths, strict=True)):
        sheet.set_column(column_index, column_index, width)
        sheet.write_string(0, column_index, header, formats.header)
    for row_index, row in enumerate(rows, start=1):
        for column_index, value in enumerate(row):
            write_cell(sheet, formats, row_index, column_index, value)


def write_cell(
    sheet: Any, formats: CellFormats, row_index: int, column_index: int, value: str | int | datetime
) -> None:
    if isinstance(value, datetime):
        # Excel has no time zones.
        local_time = value.astimezone(SEOUL).replace(tzinfo=None)
        sheet.write_datetime(row_index, column_index, local_time, formats.timestamp)
    elif isinstance(value, int):
        sheet.write_number(row_index, column_index, value, formats.number)
    elif text := XML_ILLEGAL_CHARACTERS.sub("", value):
        is_quoted = text.startswith(FORMULA_PREFIXES) or text.isdigit()
        sheet.write_string(
            row_index, column_index, text, formats.quoted_text if is_quoted else None
        )
