import pytest

from danji.channels.enums import Channel
from danji.core.database import db
from danji.core.models import Tombstone
from tests.fixtures.app import get_field_errors

PHONE = "+821055500177"


@pytest.fixture
def get_suggestion(owner_client):
    def _get_suggestion(conversation):
        url = f"/conversations/{conversation.id}/merge-suggestion"
        suggestion = owner_client.get(url).json["suggestion"]
        return suggestion and (suggestion["customer"]["id"], suggestion["reason"])

    return _get_suggestion


@pytest.fixture
def post_merge(owner_client):
    return lambda target, source: owner_client.post(
        f"/customers/{target.id}/merge", json={"sourceCustomerId": str(source.id)}
    )


def test_equal_names_suggest_nothing(shop, conversation, create_customer, get_suggestion):
    create_customer(shop, name=conversation.customer.name, phone=PHONE)

    assert get_suggestion(conversation) is None


def test_typed_phone_suggests_its_customer(shop, receive_event, create_customer, get_suggestion):
    customer = create_customer(shop, phone=PHONE)

    conversation = receive_event(text="제 번호는 010-5550-0177이에요")

    assert get_suggestion(conversation) == (str(customer.id), "phone")


def test_same_phone_on_two_channels_suggests_a_merge(receive_event, get_suggestion):
    kakao_conversation = receive_event(channel=Channel.KAKAO, text="010 5550 0177")
    naver_conversation = receive_event(channel=Channel.NAVER, text="01055500177")

    assert get_suggestion(naver_conversation) == (str(kakao_conversation.customer_id), "phone")


def test_customer_of_another_shop_is_not_suggested(
    create_shop, receive_event, create_customer, get_suggestion
):
    create_customer(create_shop(), phone=PHONE)

    assert get_suggestion(receive_event(text="010-5550-0177")) is None


def test_order_from_the_conversation_suggests_its_customer(
    shop, conversation, create_order, get_suggestion
):
    order = create_order(shop, conversation_id=conversation.id)

    assert get_suggestion(conversation) == (str(order.customer_id), "order")


def test_dismissed_customer_is_not_suggested_again(
    owner_client, shop, conversation, create_order, get_suggestion
):
    order = create_order(shop, conversation_id=conversation.id)

    owner_client.post(
        f"/conversations/{conversation.id}/merge-dismissals",
        json={"customerId": str(order.customer_id)},
    )

    assert get_suggestion(conversation) is None


def test_merge_moves_conversations_and_orders(
    shop, conversation, create_customer, create_order, post_merge
):
    source, target = conversation.customer, create_customer(shop, phone=PHONE)
    order = create_order(shop, phone=None, customer_id=source.id)

    response = post_merge(target, source)

    assert (conversation.customer_id, order.customer_id) == (target.id, target.id)
    assert response.json["orderCount"] == 1


def test_merge_fills_the_empty_fields_of_the_target(
    shop, conversation, create_customer, post_merge
):
    source, target = conversation.customer, create_customer(shop, name="Yoon Sua", phone=None)
    source.phone, source.note, target.note = PHONE, "Nut allergy", "Regular"

    customer = post_merge(target, source).json

    assert (customer["name"], customer["phone"]) == ("Yoon Sua", PHONE)
    assert customer["note"] == "Regular\nNut allergy"
    assert customer["handles"] == {"instagram": "thread-1"}


def test_merged_conversation_reaches_other_devices(
    shop, conversation, create_customer, post_merge, owner_client
):
    target = create_customer(shop)
    cursor = owner_client.get("/changes").json["cursor"]

    post_merge(target, conversation.customer)

    changes = owner_client.get("/changes", query_string={"cursor": cursor}).json
    assert [item["customerId"] for item in changes["conversations"]] == [str(target.id)]


def test_merge_leaves_a_tombstone_for_the_source(shop, conversation, create_customer, post_merge):
    source_id = conversation.customer_id

    post_merge(create_customer(shop), conversation.customer)

    assert db.session.get(Tombstone, source_id).table_name == "customers"


def test_customer_cannot_be_merged_with_itself(conversation, post_merge):
    response = post_merge(conversation.customer, conversation.customer)

    assert get_field_errors(response) == {"sourceCustomerId": "same_customer"}


def test_customer_of_another_shop_cannot_be_merged(
    conversation, create_shop, create_customer, post_merge
):
    assert post_merge(conversation.customer, create_customer(create_shop())).status_code == 404
