from datetime import timedelta
from io import BytesIO

import pytest
from openpyxl import load_workbook

from danji.orders.inputs import LineInput
from danji.orders.status import OrderStatus
from tests.fixtures.menu import SIZE_GROUP
from tests.fixtures.orders import SATURDAY_2PM


@pytest.fixture
def export_rows(open_document):
    """Return a function that lists a sheet's rows as {header: cell}."""

    def _export_rows(sheet_name="Orders", **values):
        workbook = load_workbook(BytesIO(open_document("orderExport", **values).data))
        headers, *rows = workbook[sheet_name].rows
        return [dict(zip((cell.value for cell in headers), row, strict=True)) for row in rows]

    return _export_rows


def test_phone_and_cash_receipt_number_keep_their_leading_zero(shop, create_order, export_rows):
    create_order(shop, cash_receipt_number="01055500199")

    [row] = export_rows()

    assert (row["Phone"].value, row["Cash receipt number"].value) == (
        "010-5550-0142",
        "01055500199",
    )


@pytest.mark.parametrize("name", ["=1+1", "+82", "-1", "@SUM(A1)"])
def test_customer_text_is_never_a_formula(shop, create_order, export_rows, name):
    create_order(shop, customer_name=name)

    cell = export_rows()[0]["Name"]

    assert (cell.value, cell.data_type, cell.quotePrefix) == (name, "s", True)


@pytest.mark.parametrize("name", ["<r><t>Kim</t></r>", "a & <b>", "https://danji.example"])
def test_markup_in_customer_text_stays_text(shop, create_order, export_rows, name):
    create_order(shop, customer_name=name)

    cell = export_rows()[0]["Name"]

    assert (cell.value, cell.hyperlink) == (name, None)


def test_character_that_xml_forbids_is_dropped(shop, create_order, export_rows):
    create_order(shop, customer_name="Kim\uffff")

    assert export_rows()[0]["Name"].value == "Kim"


def test_pickup_is_a_date_in_seoul_time(shop, create_order, export_rows):
    create_order(shop)

    assert export_rows()[0]["Pickup"].value == SATURDAY_2PM.replace(tzinfo=None)


def test_amounts_are_numbers(shop, create_order, export_rows):
    create_order(shop, paid=True)

    [row] = export_rows()

    assert (row["Total"].value, row["Paid"].value) == (32000, 32000)


def test_export_contains_the_shops_orders_of_the_range(
    shop, create_shop, create_order, export_rows
):
    create_order(shop, customer_name="Inside", status=OrderStatus.CANCELLED)
    create_order(shop, customer_name="Next day", pickup_at=SATURDAY_2PM + timedelta(hours=10))
    create_order(create_shop(), customer_name="Other shop")

    assert [row["Name"].value for row in export_rows()] == ["Inside"]


def test_item_sheet_has_a_row_per_line(shop, create_menu_item, create_order, export_rows):
    cake = create_menu_item(shop, option_groups=[SIZE_GROUP])
    choices = cake.option_groups[0].choices
    create_order(shop, items=[LineInput(cake.id, 2, [choice.id]) for choice in choices])

    rows = export_rows("품목", language="ko")

    assert [(row["옵션"].value, row["금액"].value) for row in rows] == [
        ("15 cm", 64000),
        ("18 cm", 80000),
    ]
