import pytest
from marshmallow import Schema

from danji.core.schemas import ResponseSchema
from danji.inbox.schemas import ConversationSchema
from danji.orders.schemas import OrderSchema
from danji.public_orders.schemas import PublicPageSchema
from danji.public_orders.service import build_public_page


@pytest.fixture
def assert_marshmallow_agrees(monkeypatch):
    def _assert_marshmallow_agrees(schema_class, source):
        result = schema_class().dump(source)
        monkeypatch.setattr(ResponseSchema, "dump", Schema.dump)
        assert result == schema_class().dump(source)

    return _assert_marshmallow_agrees


def test_order_is_dumped_as_marshmallow_dumps_it(shop, create_order, assert_marshmallow_agrees):
    assert_marshmallow_agrees(OrderSchema, create_order(shop, paid=True))


def test_conversation_is_dumped_as_marshmallow_dumps_it(conversation, assert_marshmallow_agrees):
    assert_marshmallow_agrees(ConversationSchema, conversation)


def test_public_page_is_dumped_as_marshmallow_dumps_it(
    shop, create_menu_item, assert_marshmallow_agrees
):
    create_menu_item(shop)

    assert_marshmallow_agrees(PublicPageSchema, build_public_page(shop))
