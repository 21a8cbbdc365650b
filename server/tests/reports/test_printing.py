from datetime import timedelta

import pytest

from danji.orders.inputs import LineInput
from danji.orders.status import OrderStatus
from danji.reports.prep import ItemTotal, list_box_labels, list_item_totals
from tests.fixtures.menu import SIZE_GROUP
from tests.fixtures.order_forms import build_question
from tests.fixtures.orders import SATURDAY_2PM

DOCUMENT_TYPES = ["prepSheet", "boxLabels"]


@pytest.fixture
def create_lettering_order(shop, create_menu_item, create_order, publish_questions):
    def _create_lettering_order(text):
        cake = create_menu_item(shop)
        question = build_question(menu_item_ids=[str(cake.id)])
        publish_questions(shop, question)
        return create_order(shop, items=[LineInput(cake.id, 1, answers={question["id"]: text})])

    return _create_lettering_order


@pytest.mark.parametrize("document_type", DOCUMENT_TYPES)
def test_lettering_is_printed_exactly(create_lettering_order, open_document, document_type):
    create_lettering_order("Happy  60th,\n엄마 ♥🎂")

    assert ">Happy  60th,\n엄마 ♥🎂<" in open_document(document_type).text


@pytest.mark.parametrize("document_type", DOCUMENT_TYPES)
def test_customer_text_cannot_add_markup(create_lettering_order, open_document, document_type):
    create_lettering_order("<img src=x>")

    assert "&lt;img src=x&gt;" in open_document(document_type).text


def test_orders_are_listed_by_pickup_time(shop, create_order, open_document):
    create_order(shop, customer_name="Later")
    create_order(shop, customer_name="Earlier", pickup_at=SATURDAY_2PM - timedelta(hours=1))

    html = open_document("prepSheet").text

    assert html.index("Earlier") < html.index("Later")


def test_cancelled_order_is_excluded(shop, create_order, open_document):
    create_order(shop, status=OrderStatus.CANCELLED)

    assert "No pickups on these dates." in open_document("prepSheet").text


def test_order_of_another_shop_is_excluded(create_shop, create_order, open_document):
    create_order(create_shop())

    assert "No pickups on these dates." in open_document("prepSheet").text


def test_sheet_uses_the_requested_language(shop, create_order, open_document):
    create_order(shop)

    assert "<h1>1월 16일 (토)</h1>" in open_document("prepSheet", language="ko").text


def test_owner_note_is_on_the_sheet_but_not_on_the_box(shop, create_order, open_document):
    create_order(shop, note="Often late")

    assert "Often late" in open_document("prepSheet").text
    assert "Often late" not in open_document("boxLabels").text


def test_quantities_are_summed_by_item_and_options(shop, create_menu_item, create_order):
    cake = create_menu_item(shop, option_groups=[SIZE_GROUP])
    small, large = cake.option_groups[0].choices
    lines = [LineInput(cake.id, 1, [small.id]), LineInput(cake.id, 2, [large.id])]
    orders = [create_order(shop, items=lines), create_order(shop, items=lines[1:])]

    assert list_item_totals(orders) == [
        ItemTotal("Lettering cake", 5, [("18 cm", 4), ("15 cm", 1)])
    ]


def test_each_unit_gets_a_label_and_a_bulk_line_gets_one(shop, create_menu_item, create_order):
    item = create_menu_item(shop)
    order = create_order(shop, items=[LineInput(item.id, 2), LineInput(item.id, 50)])

    labels = list_box_labels([order])

    assert [(label.quantity, label.box_number, label.box_count) for label in labels] == [
        (1, 1, 3),
        (1, 2, 3),
        (50, 3, 3),
    ]
