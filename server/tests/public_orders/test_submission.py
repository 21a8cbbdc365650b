from uuid import UUID

import pytest
from sqlalchemy import func, select

from danji.core.database import db
from danji.order_forms.service import set_pause
from danji.orders.models import Order, OrderSource
from tests.fixtures.app import get_field_errors
from tests.fixtures.menu import SIZE_GROUP
from tests.fixtures.order_forms import build_question
from tests.fixtures.public_orders import build_public_order_body


def get_created_order(response):
    assert response.status_code == 201, response.json
    return db.session.get_one(Order, UUID(response.json["id"]))


def count_orders():
    return db.session.scalar(select(func.count()).select_from(Order))


def test_total_is_computed_from_the_menu(shop, create_menu_item, submit_order):
    cake = create_menu_item(shop, option_groups=[SIZE_GROUP])
    large_size = cake.option_groups[0].choices[1]
    line = {"menuItemId": str(cake.id), "qty": 2, "choiceIds": [str(large_size.id)]}

    response = submit_order(shop, cake, items=[line], total=1)

    assert (response.json["total"], response.json["status"]) == (80000, "requested")


def test_order_has_source_form(shop, cake, submit_order):
    assert get_created_order(submit_order(shop, cake, source="manual")).source is OrderSource.FORM


def test_owner_only_fields_are_ignored(shop, cake, submit_order):
    discount = {"label": "Discount", "amount": -30000}

    order = get_created_order(submit_order(shop, cake, adjustment=discount, note="VIP"))

    assert (order.total, order.note) == (32000, "")


def test_limits_cannot_be_overridden(shop, cake, submit_order):
    tomorrow = "2027-01-12T14:00:00+09:00"

    response = submit_order(shop, cake, pickupAt=tomorrow, overriddenLimits=["leadTime"])

    assert get_field_errors(response) == {"pickupAt": "leadTime"}


def test_item_of_another_shop_is_refused(shop, create_shop, create_menu_item, submit_order):
    response = submit_order(shop, create_menu_item(create_shop()))

    assert get_field_errors(response) == {"items.0.menuItemId": "item_unavailable"}


def test_unknown_shop_returns_404(client, cake):
    response = client.post("/public/no-such-shop/orders", json=build_public_order_body(cake))

    assert (response.status_code, response.json["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    ("phone", "expected_code"), [(None, "required"), ("02-555-0100", "invalid_mobile_phone")]
)
def test_mobile_phone_is_required(shop, cake, submit_order, phone, expected_code):
    assert get_field_errors(submit_order(shop, cake, phone=phone)) == {"phone": expected_code}


@pytest.mark.parametrize("consent", [False, None, "yes"])
def test_privacy_consent_must_be_true(shop, cake, submit_order, consent):
    assert "privacyConsent" in get_field_errors(submit_order(shop, cake, privacyConsent=consent))


def test_depositor_name_and_cash_receipt_number_are_stored(shop, cake, submit_order):
    response = submit_order(shop, cake, depositorName="Kim Minsu", cashReceiptNumber="820-81-00000")

    order = get_created_order(response)
    assert (order.depositor_name, order.cash_receipt_number) == ("Kim Minsu", "8208100000")


def test_refund_policy_needs_its_own_consent(shop, cake, submit_order):
    shop.refund_policy = "No refund on the pickup day."

    response = submit_order(shop, cake)

    assert get_field_errors(response) == {"refundPolicyConsent": "consent_required"}


def test_accepted_refund_policy_is_stored(shop, cake, submit_order):
    shop.refund_policy = "No refund on the pickup day."

    order = get_created_order(submit_order(shop, cake, refundPolicyConsent=True))

    assert order.accepted_refund_policy == "No refund on the pickup day."


def test_consent_to_an_outdated_refund_policy_is_refused(shop, cake, submit_order):
    shop.refund_policy = "No refunds."

    response = submit_order(shop, cake, refundPolicyConsent=True, expectedRefundPolicy="Refunds.")

    assert (response.status_code, response.json["code"]) == (409, "form_changed")
    assert response.json["fieldErrors"][0]["code"] == "refund_policy_changed"


def test_changed_price_is_refused(shop, cake, submit_order):
    response = submit_order(shop, cake, expectedTotal=30000)

    assert (response.status_code, response.json["code"]) == (409, "price_changed")


def test_new_required_question_is_named(shop, cake, submit_order, publish_questions):
    question = build_question(required=True)
    publish_questions(shop, question)

    response = submit_order(shop, cake, formVersion=1)

    change = response.json["fieldErrors"][0]
    assert (change["path"], change["code"]) == (f"answers.{question['id']}", "question_added")


def test_new_optional_question_does_not_block(shop, cake, submit_order, publish_questions):
    publish_questions(shop, build_question())

    assert submit_order(shop, cake, formVersion=1).status_code == 201


def test_paused_form_refuses_orders(shop, cake, submit_order):
    set_pause(shop, {"is_paused": True})

    response = submit_order(shop, cake)

    assert (response.status_code, response.json["code"]) == (409, "form_paused")


def test_retry_with_the_same_key_creates_one_order(shop, cake, submit_order):
    first, second = (submit_order(shop, cake, headers={"Idempotency-Key": "a"}) for _ in range(2))

    assert (second.status_code, second.json) == (201, first.json)
    assert count_orders() == 1


def test_key_does_not_replay_another_customers_order(shop, cake, submit_order):
    submit_order(shop, cake, headers={"Idempotency-Key": "a"})

    response = submit_order(shop, cake, headers={"Idempotency-Key": "a"}, customerName="Lee")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_response_reveals_nothing_about_earlier_orders(shop, cake, create_order, submit_order):
    create_order(shop, customer_name="Earlier Name")

    response = submit_order(shop, cake, customerName="Later Name")

    assert "Earlier Name" not in response.text
    assert [key for key in response.json if key.startswith("customer")] == ["customerName"]
