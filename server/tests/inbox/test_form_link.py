import pytest

from danji.channels.enums import Channel
from danji.core.database import db
from danji.orders.models import Order, OrderSource


@pytest.fixture
def submit_with_token(shop, create_menu_item, submit_order):
    """Return a function that orders through a chat's link and returns the response and order."""

    def _submit_with_token(chat_token):
        response = submit_order(shop, create_menu_item(shop), chatToken=chat_token)
        return response, db.session.get_one(Order, response.json["id"])

    return _submit_with_token


def test_order_records_the_conversation_of_its_link(conversation, submit_with_token):
    _, order = submit_with_token(conversation.chat_token)

    assert (order.conversation_id, order.channel) == (conversation.id, Channel.INSTAGRAM)
    assert order.source is OrderSource.FORM


def test_customer_is_resolved_by_phone_not_by_the_link(conversation, submit_with_token):
    _, order = submit_with_token(conversation.chat_token)

    assert order.customer_id != conversation.customer_id
    assert conversation.customer.phone is None


def test_response_reveals_nothing_about_the_conversation(conversation, submit_with_token):
    conversation.customer.name = "mina.bakes"

    response, _ = submit_with_token(conversation.chat_token)

    for secret in ("mina.bakes", "instagram", str(conversation.id), str(conversation.customer_id)):
        assert secret not in response.text


def test_token_of_another_shop_is_ignored(create_shop, create_conversation, submit_with_token):
    _, order = submit_with_token(create_conversation(create_shop()).chat_token)

    assert order.conversation_id is None


@pytest.mark.parametrize("chat_token", ["unknown", "", "nul\x00byte", "x" * 500])
def test_malformed_token_does_not_block_the_order(submit_with_token, chat_token):
    _, order = submit_with_token(chat_token)

    assert order.conversation_id is None
