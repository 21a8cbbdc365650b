from typing import Any

from marshmallow import fields

from danji.core.schemas import MAX_AMOUNT, BoundedInteger, RequestSchema, Text, Timestamp
from danji.orders.commands import Conflict
from danji.orders.inputs import PaidCommand, StatusCommand
from danji.orders.schemas import OrderSchema
from danji.orders.status import OrderStatus

MAX_REVISION = 2**53 - 1


class CommandSchema(RequestSchema):
    base_revision = BoundedInteger(0, MAX_REVISION)
    acted_at = Timestamp()
    device_id = Text(64)


class StatusCommandSchema(CommandSchema):
    target = StatusCommand

    status = fields.Enum(OrderStatus, by_value=True, required=True)
    reason = Text(200, allow_blank=True, multiline=True, allow_none=True)
    send_message = fields.Boolean()


class PaidCommandSchema(CommandSchema):
    target = PaidCommand

    paid = fields.Boolean(required=True)


class AmountSchema(RequestSchema):
    amount = BoundedInteger(1, MAX_AMOUNT, required=True)


class OrderCommandResultSchema(OrderSchema):
    """The order, and who won if another writer had changed it since `baseRevision`."""

    conflict = fields.Enum(Conflict, by_value=True, allow_none=True)

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        if field_name != "conflict":
            field_obj.attribute = f"order.{field_name}"
