import pytest

from danji.core.errors import InvalidFieldsError
from danji.core.schemas import MAX_AMOUNT
from danji.menu.schemas import ChoiceInput, GroupInput
from danji.orders.inputs import LineInput
from danji.orders.models import OrderSource
from danji.orders.schemas import OrderSchema
from danji.orders.status import OrderStatus
from tests.fixtures.app import get_field_errors
from tests.fixtures.menu import SIZE_GROUP
from tests.fixtures.order_forms import build_question
from tests.fixtures.orders import build_line, build_order_body


@pytest.fixture
def sized_cake(shop, create_menu_item):
    return create_menu_item(shop, option_groups=[SIZE_GROUP])


@pytest.fixture
def post_order(owner_client, cake):
    return lambda **values: owner_client.post("/orders", json=build_order_body(cake, **values))


def test_server_computes_the_total(post_order, sized_cake):
    response = post_order(items=[build_line(sized_cake, "18 cm", qty=2)], total=1)

    assert response.status_code == 201
    assert (response.json["total"], response.json["status"]) == (80000, "requested")


def test_response_matches_its_documented_schema(
    post_order, shop, sized_cake, create_media, publish_questions
):
    question = build_question(type="photo", menu_item_ids=[str(sized_cake.id)])
    publish_questions(shop, question)
    photo_ids = [str(create_media(shop).id)]

    response = post_order(
        items=[build_line(sized_cake, "18 cm", answers={question["id"]: photo_ids})],
        adjustment={"label": "Sugar flowers", "amount": 5000},
        photoIds=photo_ids,
    )

    assert OrderSchema().validate(response.json) == {}


def test_creation_emits_the_full_order(post_order, list_events):
    response = post_order()

    assert list_events("order:created") == [response.json]


def test_line_keeps_its_snapshot_after_the_menu_item_is_deleted(
    post_order, owner_client, sized_cake
):
    order = post_order(items=[build_line(sized_cake, "18 cm")]).json

    owner_client.delete(f"/menu-items/{sized_cake.id}")

    [item] = owner_client.get(f"/orders/{order['id']}").json["items"]
    assert (item["nameSnapshot"], item["unitPrice"]) == ("Lettering cake", 40000)
    assert [choice["name"] for choice in item["choices"]] == ["18 cm"]


def test_line_keeps_the_photo_of_its_menu_item(post_order, shop, create_menu_item, create_media):
    photo = create_media(shop)

    response = post_order(items=[build_line(create_menu_item(shop, photo_id=photo.id))])

    assert response.json["items"][0]["photoUrl"] == photo.thumbnail_url


def test_two_cakes_keep_their_own_letterings(post_order, shop, cake, publish_questions):
    question = build_question(label="Lettering", menu_item_ids=[str(cake.id)])
    publish_questions(shop, question)
    letterings = ["엄마의 봄은\n지금부터야 🌸", "Bravo, Dr. LIM!"]

    response = post_order(
        items=[build_line(cake, answers={question["id"]: text}) for text in letterings]
    )

    answers = [item["answers"][0] for item in response.json["items"]]
    assert [answer["values"] for answer in answers] == [[text] for text in letterings]
    assert {answer["label"] for answer in answers} == {"Lettering"}


def test_owner_may_skip_a_required_question(post_order, shop, publish_questions):
    publish_questions(shop, build_question(required=True))

    assert post_order().status_code == 201


def test_form_order_needs_its_required_answers(shop, create_order, publish_questions):
    publish_questions(shop, build_question(required=True))

    with pytest.raises(InvalidFieldsError, match="answers"):
        create_order(shop, source=OrderSource.FORM)


def test_owner_may_sell_an_inactive_item(post_order, shop, create_menu_item):
    response = post_order(items=[build_line(create_menu_item(shop, active=False))])

    assert response.status_code == 201


def test_form_order_refuses_an_inactive_item(shop, create_order, create_menu_item):
    line = LineInput(create_menu_item(shop, active=False).id, qty=1)

    with pytest.raises(InvalidFieldsError, match=r"items\.0\.menuItemId"):
        create_order(shop, source=OrderSource.FORM, items=[line])


@pytest.mark.parametrize(
    ("choice_names", "expected_code"),
    [([], "choice_required"), (["15 cm", "18 cm"], "too_many_choices")],
)
def test_option_rules_are_enforced(post_order, sized_cake, choice_names, expected_code):
    response = post_order(items=[build_line(sized_cake, *choice_names)])

    assert get_field_errors(response) == {"items.0.choiceIds": expected_code}


def test_choice_of_another_item_is_refused(post_order, cake, sized_cake):
    line = build_line(sized_cake, "18 cm", menuItemId=str(cake.id))

    assert get_field_errors(post_order(items=[line])) == {"items.0.choiceIds": "choice_unavailable"}


def test_item_of_another_shop_is_refused(post_order, create_shop, create_menu_item):
    response = post_order(items=[build_line(create_menu_item(create_shop()))])

    assert get_field_errors(response) == {"items.0.menuItemId": "item_unavailable"}


def test_photo_of_another_shop_is_refused(post_order, create_shop, create_media):
    response = post_order(photoIds=[str(create_media(create_shop()).id)])

    assert get_field_errors(response) == {"photoIds": "unknown_photo"}


def test_customer_of_another_shop_is_not_found(post_order, create_shop, create_customer):
    assert post_order(customerId=str(create_customer(create_shop()).id)).status_code == 404


def test_negative_unit_price_is_refused_although_the_total_is_positive(
    post_order, shop, cake, create_menu_item
):
    discounts = GroupInput("Discount", multi=True, choices=[ChoiceInput(n, -600) for n in "AB"])
    cookie = create_menu_item(shop, base_price=1000, option_groups=[discounts])

    response = post_order(items=[build_line(cake), build_line(cookie, "A", "B")])

    assert get_field_errors(response) == {"items.1.choiceIds": "negative_price"}


def test_adjustment_is_part_of_the_total(post_order):
    response = post_order(adjustment={"label": "Regular", "amount": -2000})

    assert response.json["total"] == 30000


def test_discount_above_the_subtotal_is_refused(post_order):
    response = post_order(adjustment={"label": "Regular", "amount": -32001})

    assert get_field_errors(response) == {"adjustment.amount": "negative_total"}


def test_total_above_the_maximum_is_refused(post_order, shop, create_menu_item):
    response = post_order(items=[build_line(create_menu_item(shop, base_price=MAX_AMOUNT), qty=99)])

    assert get_field_errors(response) == {"items": "total_too_large"}


def test_outdated_expected_total_is_refused(post_order):
    response = post_order(expectedTotal=30000)

    assert (response.status_code, response.json["code"]) == (409, "price_changed")


@pytest.mark.parametrize("qty", [0, 100, 1.5, "2", True])
def test_quantity_is_an_integer_from_1_to_99(post_order, cake, qty):
    assert "items.0.qty" in get_field_errors(post_order(items=[build_line(cake, qty=qty)]))


@pytest.mark.parametrize(
    ("path", "value"),
    [
        ("customerName", "  "),
        ("phone", "02-555-0100"),
        ("phone", "010-555-0142"),
        ("pickupAt", "2027-01-16T14:00:00"),
        ("pickupAt", "2027-01-16T14:00:30+09:00"),
        ("items", []),
        ("source", "form"),
        ("cashReceiptNumber", "12345"),
    ],
)
def test_invalid_field_is_named(post_order, path, value):
    assert get_field_errors(post_order(**{path: value})).keys() == {path}


def test_phone_is_stored_as_e164(post_order):
    assert post_order(phone="010 5550 0142").json["phone"] == "+821055500142"


def test_phone_is_optional_for_the_owner(post_order):
    assert post_order(phone=None).json["phone"] is None


def test_cash_receipt_number_is_stored_as_digits(post_order):
    assert post_order(cashReceiptNumber="123-45-67890").json["cashReceiptNumber"] == "1234567890"


def test_chat_order_records_its_conversation(post_order, conversation):
    values = {"source": "chat", "channel": "instagram", "conversationId": str(conversation.id)}

    assert post_order(**values).json.items() >= values.items()


def test_chat_order_takes_the_channel_of_its_conversation(post_order, conversation):
    response = post_order(source="chat", conversationId=str(conversation.id), channel="naver")

    assert response.json["channel"] == "instagram"


def test_conversation_of_another_shop_is_not_found(post_order, create_shop, create_conversation):
    conversation = create_conversation(create_shop())

    assert post_order(source="chat", conversationId=str(conversation.id)).status_code == 404


def test_order_creation_is_rate_limited(owner_client):
    status_codes = [owner_client.post("/orders", json={}).status_code for _ in range(301)]

    assert status_codes[-2:] == [422, 429]


def test_retry_with_the_same_idempotency_key_creates_one_order(owner_client, cake):
    for _ in range(2):
        owner_client.post("/orders", json=build_order_body(cake), headers={"Idempotency-Key": "a"})

    assert len(owner_client.get("/orders").json["items"]) == 1


def test_each_shop_numbers_its_orders_from_one(shop, create_shop, create_order):
    orders = [create_order(shop), create_order(shop), create_order(create_shop())]

    assert [order.number for order in orders] == [1, 2, 1]


def test_number_of_a_deleted_order_is_not_reused(owner_client, shop, create_order):
    owner_client.delete(f"/orders/{create_order(shop, status=OrderStatus.CANCELLED).id}")

    assert create_order(shop).number == 2
