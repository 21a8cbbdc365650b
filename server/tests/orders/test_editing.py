import pytest

from danji.core.database import db
from danji.core.models import Tombstone
from danji.notifications.delivery import claim_log
from danji.notifications.enums import Trigger
from danji.orders.inputs import LineInput
from danji.orders.status import EDITABLE_STATUSES, INACTIVE_STATUSES, OrderStatus
from tests.fixtures.app import get_field_errors
from tests.fixtures.menu import SIZE_GROUP
from tests.fixtures.notifications import get_log
from tests.fixtures.order_forms import build_question
from tests.fixtures.orders import build_line, get_conflict_code


@pytest.fixture
def patch_order(owner_client):
    return lambda order, **changes: owner_client.patch(f"/orders/{order.id}", json=changes)


@pytest.fixture
def cake(shop, create_menu_item):
    return create_menu_item(shop, option_groups=[SIZE_GROUP])


@pytest.fixture
def order(shop, cake, create_order):
    """One 18 cm cake at 40,000."""
    return create_order(shop, items=[LineInput(cake.id, 1, [cake.option_groups[0].choices[1].id])])


@pytest.fixture
def stored_line(order, cake):
    return build_line(cake, "18 cm", id=order.items[0]["id"])


@pytest.mark.parametrize("status", OrderStatus)
def test_only_requested_and_confirmed_orders_are_editable(shop, create_order, patch_order, status):
    response = patch_order(create_order(shop, status=status), customerName="Yuna")

    assert response.status_code == (200 if status in EDITABLE_STATUSES else 409)


def test_note_is_editable_after_pickup(shop, create_order, patch_order):
    response = patch_order(create_order(shop, status=OrderStatus.PICKED_UP), note="Loved it")

    assert response.json["note"] == "Loved it"


def test_untouched_line_keeps_its_price_while_a_new_line_gets_the_current_one(
    order, cake, stored_line, patch_order
):
    cake.base_price = 35000

    result = patch_order(order, items=[stored_line, build_line(cake, "18 cm")]).json

    assert [item["unitPrice"] for item in result["items"]] == [40000, 43000]
    assert result["total"] == 83000


def test_line_of_a_deleted_item_can_change_its_quantity(
    owner_client, order, cake, stored_line, patch_order
):
    owner_client.delete(f"/menu-items/{cake.id}")

    assert patch_order(order, items=[stored_line | {"qty": 2}]).json["total"] == 80000


def test_line_with_other_choices_is_priced_again(order, cake, stored_line, patch_order):
    cake.base_price = 35000

    result = patch_order(order, items=[build_line(cake, "15 cm", id=stored_line["id"])]).json

    assert result["total"] == 35000


def test_repeated_line_id_yields_distinct_lines(order, stored_line, patch_order):
    items = patch_order(order, items=[stored_line, stored_line]).json["items"]

    assert len({item["id"] for item in items}) == 2


def test_lettering_survives_a_change_of_size(
    shop, order, cake, stored_line, patch_order, publish_questions
):
    question = build_question(menu_item_ids=[str(cake.id)])
    publish_questions(shop, question)
    patch_order(order, items=[stored_line | {"answers": {question["id"]: "Happy 60th"}}])

    result = patch_order(order, items=[build_line(cake, "15 cm", id=stored_line["id"])]).json

    assert result["items"][0]["answers"][0]["values"] == ["Happy 60th"]


def test_answer_keeps_its_label_after_the_question_is_removed(
    shop, create_order, patch_order, publish_questions
):
    question = build_question(label="Candles")
    publish_questions(shop, question)
    order = create_order(shop, answers={question["id"]: "Six"})
    publish_questions(shop)

    result = patch_order(order, answers={question["id"]: "Six"}, note="Call first").json

    assert [answer["label"] for answer in result["answers"]] == ["Candles"]


def test_removing_the_adjustment_restores_the_total(shop, create_order, patch_order):
    order = create_order(shop, adjustment={"label": "Design", "amount": 5000})

    assert patch_order(order, adjustment=None).json["total"] == 32000


def test_new_items_cannot_fall_below_the_stored_discount(order, cake, patch_order):
    patch_order(order, adjustment={"label": "Gift", "amount": -40000})

    response = patch_order(order, items=[build_line(cake, "15 cm")])

    assert get_field_errors(response) == {"adjustment.amount": "negative_total"}


def test_edit_without_a_difference_keeps_the_revision(order, stored_line, patch_order):
    revision = order.revision

    result = patch_order(order, items=[stored_line], pickupAt="2027-01-16T05:00:00Z").json

    assert result["revision"] == revision


@pytest.mark.parametrize("status", OrderStatus)
def test_only_cancelled_and_rejected_orders_are_deletable(owner_client, shop, create_order, status):
    response = owner_client.delete(f"/orders/{create_order(shop, status=status).id}")

    assert response.status_code == (204 if status in INACTIVE_STATUSES else 409)


def test_deletion_leaves_a_tombstone(owner_client, shop, create_order):
    order_id = create_order(shop, status=OrderStatus.CANCELLED).id

    owner_client.delete(f"/orders/{order_id}")

    assert db.session.get_one(Tombstone, order_id).table_name == "orders"


def test_deletion_waits_until_the_refund_is_recorded(owner_client, shop, create_order):
    path = f"/orders/{create_order(shop, paid=True, status=OrderStatus.CANCELLED).id}"
    assert get_conflict_code(owner_client.delete(path)) == "refund_due"

    owner_client.post(f"{path}/refunds", json={"amount": 32000})

    assert owner_client.delete(path).status_code == 204


def test_deletion_waits_until_the_cancellation_message_is_sent(
    owner_client, order, change_status, run_polls
):
    path = f"/orders/{order.id}"
    change_status(order, "cancelled")
    assert get_conflict_code(owner_client.delete(path)) == "cancellation_message_pending"

    run_polls()

    assert owner_client.delete(path).status_code == 204


@pytest.mark.parametrize(("is_sms", "expected_status"), [(False, 409), (True, 204)])
def test_deletion_waits_for_a_result_only_if_a_fallback_can_follow(
    owner_client, order, change_status, is_sms, expected_status
):
    change_status(order, "cancelled")
    log = get_log(order, Trigger.CANCELLED)
    log.is_sms = is_sms
    claim_log(log)

    assert owner_client.delete(f"/orders/{order.id}").status_code == expected_status
