"""Responses of the order routes and payloads of the order events."""

from typing import Any

from marshmallow import fields

from danji.channels.enums import Channel
from danji.core.schemas import ResponseSchema, Timestamp, UnpagedListSchema
from danji.core.serialization import ConvertingField
from danji.order_forms.schemas import AnswerPhotoSchema, AnswerSchema
from danji.orders.models import OrderEventType, OrderSource
from danji.orders.status import OrderStatus
from danji.shops.availability_schemas import PickupDaySchema


class StoredJson(ConvertingField, fields.Nested):  # type: ignore[misc]
    """A JSONB value that already has the shape of `nested`, dumped without being walked."""

    def convert(self, value: Any) -> Any:
        return value


class PickedChoiceSchema(ResponseSchema):
    choice_id = fields.UUID()
    group_name = fields.String()
    name = fields.String()
    price_delta = fields.Integer()


class OrderItemSchema(ResponseSchema):
    id = fields.UUID()
    menu_item_id = fields.UUID()
    name_snapshot = fields.String()
    photo_url = fields.String(allow_none=True)
    qty = fields.Integer()
    unit_price = fields.Integer()
    choices = fields.Nested(PickedChoiceSchema, many=True)
    answers = fields.Nested(AnswerSchema, many=True)


class AdjustmentSchema(ResponseSchema):
    label = fields.String()
    amount = fields.Integer()


class OrderSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.Integer()
    revision = fields.Integer()
    status = fields.Enum(OrderStatus, by_value=True)
    reject_reason = fields.String(allow_none=True)
    pickup_at = Timestamp()

    customer_id = fields.UUID()
    customer_name = fields.String()
    phone = fields.String(allow_none=True)
    customer_order_number = fields.Integer()
    customer_no_show_count = fields.Integer()

    source = fields.Enum(OrderSource, by_value=True)
    channel = fields.Enum(Channel, by_value=True, allow_none=True)
    conversation_id = fields.UUID(allow_none=True)

    items = StoredJson(OrderItemSchema, many=True)
    answers = StoredJson(AnswerSchema, many=True)
    photos = StoredJson(AnswerPhotoSchema, many=True)
    adjustment = StoredJson(AdjustmentSchema, allow_none=True)
    note = fields.String()

    total = fields.Integer()
    paid = fields.Boolean()
    paid_at = Timestamp(allow_none=True)
    payment_due_at = Timestamp(allow_none=True)
    amount_paid = fields.Integer()
    amount_paid_if_unpaid = fields.Integer()
    balance_due = fields.Integer()
    refund_due = fields.Integer()
    depositor_name = fields.String()
    cash_receipt_number = fields.String()
    cash_receipt_issued_at = Timestamp(allow_none=True)
    accepted_refund_policy = fields.String()

    order_link = fields.String()
    created_at = Timestamp()
    updated_at = Timestamp()


class OrderEventSchema(ResponseSchema):
    """`status`, `pickupAt` and `total` are the order's values after the change."""

    id = fields.UUID()
    type = fields.Enum(OrderEventType, by_value=True)
    occurred_at = Timestamp()
    status = fields.Enum(OrderStatus, by_value=True)
    pickup_at = Timestamp()
    total = fields.Integer()
    amount = fields.Integer(allow_none=True)
    changed_fields = fields.List(fields.String())


class OrderHistorySchema(UnpagedListSchema):
    items = fields.Nested(OrderEventSchema, many=True)


class PickupDayListSchema(UnpagedListSchema):
    items = fields.Nested(PickupDaySchema, many=True)
