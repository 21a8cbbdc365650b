from marshmallow import fields

from danji.core.schemas import ResponseSchema, Timestamp
from danji.shops.availability import DayStatus, PickupLimit


class PublicPickupSlotSchema(ResponseSchema):
    time = fields.String()
    pickup_at = Timestamp()
    is_available = fields.Boolean()


class PublicPickupDaySchema(ResponseSchema):
    """A day as customers see it, without the shop's order counts."""

    date = fields.Date()
    status = fields.Enum(DayStatus, by_value=True)
    slots = fields.List(fields.Nested(PublicPickupSlotSchema))


class PickupSlotSchema(PublicPickupSlotSchema):
    order_count = fields.Integer()
    limits = fields.List(fields.Enum(PickupLimit, by_value=True))


class PickupDaySchema(PublicPickupDaySchema):
    order_count = fields.Integer()
    daily_cap = fields.Integer(allow_none=True)
    slots = fields.List(fields.Nested(PickupSlotSchema))
