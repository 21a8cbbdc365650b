import re
from collections.abc import Mapping
from datetime import UTC, datetime
from typing import Any

from marshmallow import ValidationError, fields, pre_load

from danji.core.schemas import CalendarDate, RequestSchema, ResponseSchema, Text, limit_range
from danji.customers.schemas import MAX_SEARCH_LENGTH
from danji.orders.schemas import OrderSchema
from danji.orders.search import MAX_PAGE_SIZE, OrderCursor, OrderQuery, SortDirection
from danji.orders.status import OrderStatus

CURSOR = re.compile(r"([0-9]{1,10})_([0-9]{1,9})")


class CursorField(fields.Field[OrderCursor]):
    """Opaque to clients. Pickup times are whole seconds, so the Unix time is exact."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata={"type": "string"}, **kwargs)

    def _serialize(self, value: OrderCursor | None, *args: Any, **kwargs: Any) -> str | None:
        return f"{int(value.pickup_at.timestamp())}_{value.number}" if value else None

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> OrderCursor:
        match = CURSOR.fullmatch(value)
        if match is None:
            raise ValidationError("invalid_cursor: must be the nextCursor of an earlier page")
        return OrderCursor(datetime.fromtimestamp(int(match[1]), UTC), int(match[2]))


class OrderQuerySchema(RequestSchema):
    target = OrderQuery

    q = Text(MAX_SEARCH_LENGTH, allow_blank=True)
    status = fields.Enum(OrderStatus, by_value=True)
    unpaid = fields.Boolean()
    refund_due = fields.Boolean()
    cash_receipt_due = fields.Boolean()
    first_date = CalendarDate(data_key="from")
    last_date = CalendarDate(data_key="to")
    customer_id = fields.UUID()
    direction = fields.Enum(SortDirection, by_value=True)
    cursor = CursorField()
    limit = fields.Integer(validate=limit_range(1, MAX_PAGE_SIZE))

    @pre_load
    def drop_empty_parameters(self, data: Mapping[str, str], **kwargs: Any) -> dict[str, str]:
        """Treat `?status=&from=` as no filter."""
        return {name: value for name, value in data.items() if value != ""}


class OrderPageSchema(ResponseSchema):
    items = fields.Nested(OrderSchema, many=True)
    next_cursor = CursorField(allow_none=True)
