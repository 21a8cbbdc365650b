"""Orders as an xlsx workbook: one sheet with a row per order, one with a row per line."""

import re
from collections.abc import Sequence
from datetime import datetime
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import Cell, WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import select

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
    workbook = Workbook(write_only=True)
    add_sheet(workbook, texts.order_sheet, texts.order_columns, ORDER_COLUMN_WIDTHS, order_rows)
    add_sheet(workbook, texts.item_sheet, texts.item_columns, ITEM_COLUMN_WIDTHS, item_rows)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def add_sheet(
    workbook: Workbook, title: str, headers: list[str], widths: Sequence[int], rows: list[Row]
) -> None:
    sheet = workbook.create_sheet(title)
    sheet.freeze_panes = "A2"
    sheet.auto_filter.ref = f"A1:{get_column_letter(len(headers))}{len(rows) + 1}"
    header_cells = [build_cell(sheet, header) for header in headers]
    for column_number, (cell, width) in enumerate(zip(header_cells, widths, strict=True), start=1):
        cell.font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(column_number)].width = width
    sheet.append(header_cells)
    for row in rows:
        sheet.append([build_cell(sheet, value) for value in row])


def build_cell(sheet: Any, value: str | int | datetime) -> Cell:
    if isinstance(value, datetime):
        # Excel has no time zones.
        cell = WriteOnlyCell(sheet, value.astimezone(SEOUL).replace(tzinfo=None))
        cell.number_format = "yyyy-mm-dd hh:mm"
    elif isinstance(value, int):
        cell = WriteOnlyCell(sheet, value)
        cell.number_format = "#,##0"
    else:
        cell = WriteOnlyCell(sheet, XML_ILLEGAL_CHARACTERS.sub("", value))
        # openpyxl would store "=…" as a formula. The quote prefix keeps it text after an edit too.
        cell.data_type = "s"
        cell.quotePrefix = value.startswith(FORMULA_PREFIXES) or value.isdigit()
    return cell
