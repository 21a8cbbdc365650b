from typing import Any

from marshmallow import fields

from danji.channels.schemas import ChannelConnectionSchema
from danji.core.schemas import RequestSchema, ResponseSchema, Timestamp, convert_to_camel_case
from danji.customers.schemas import CustomerSchema
from danji.inbox.schemas import ConversationSchema, SavedReplySchema
from danji.menu.schemas import MenuItemSchema
from danji.orders.schemas import OrderSchema
from danji.shops.schemas import ShopSchema


class ChangesQuerySchema(RequestSchema):
    cursor = fields.String(metadata={"description": "From the previous page; omit it at first."})


class CollectionName(fields.String):
    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        return value and convert_to_camel_case(value)


class DeletionSchema(ResponseSchema):
    collection = CollectionName(attribute="table_name")
    id = fields.UUID()


class ChangesSchema(ResponseSchema):
    cursor = fields.String()
    revision = fields.Integer(metadata={"description": "The shop revision that cursor reaches."})
    has_more = fields.Boolean()
    is_reset = fields.Boolean(metadata={"description": "Discard the cache before this page."})
    server_time = Timestamp()
    shop = fields.Nested(ShopSchema)
    deletions = fields.List(fields.Nested(DeletionSchema), attribute="tombstones")

    # One field for each entry of COLLECTIONS, named as its table.
    menu_items = fields.List(fields.Nested(MenuItemSchema))
    channel_connections = fields.List(fields.Nested(ChannelConnectionSchema))
    orders = fields.List(fields.Nested(OrderSchema))
    customers = fields.List(fields.Nested(CustomerSchema))
    conversations = fields.List(fields.Nested(ConversationSchema))
    saved_replies = fields.List(fields.Nested(SavedReplySchema))
