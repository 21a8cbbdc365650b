from typing import Any

from marshmallow import fields, validate

from danji.channels.enums import Channel
from danji.core.schemas import ResponseSchema, Timestamp
from danji.orders.models import OrderSource
from danji.reports.links import DocumentRequest, DocumentType
from danji.shops.models import Language
from danji.shops.schedule_schemas import DateRangeSchema

MAX_PRINTED_DAYS = 31


class PeriodSalesSchema(ResponseSchema):
    date = fields.Date()
    order_count = fields.Integer()
    revenue = fields.Integer()


class ItemSalesSchema(ResponseSchema):
    menu_item_id = fields.UUID()
    name = fields.String()
    photo_url = fields.String(allow_none=True)
    quantity = fields.Integer()
    revenue = fields.Integer()


class ChannelSalesSchema(ResponseSchema):
    channel = fields.String(
        validate=validate.OneOf([member.value for member in (*Channel, *OrderSource)])
    )
    order_count = fields.Integer()
    revenue = fields.Integer()


class RatioSchema(ResponseSchema):
    count = fields.Integer()
    total = fields.Integer()


class SalesReportSchema(ResponseSchema):
    """A sale is a confirmed, ready or picked-up order, counted on its pickup date."""

    order_count = fields.Integer()
    revenue = fields.Integer()
    days = fields.List(fields.Nested(PeriodSalesSchema))
    months = fields.List(fields.Nested(PeriodSalesSchema))
    best_sellers = fields.List(fields.Nested(ItemSalesSchema))
    channels = fields.List(fields.Nested(ChannelSalesSchema))
    no_shows = fields.Nested(RatioSchema)
    repeat_customers = fields.Nested(RatioSchema)


class DocumentRequestSchema(DateRangeSchema):
    """An export may span any range of pickup dates; a printed document at most 31 days."""

    target = DocumentRequest

    type = fields.Enum(DocumentType, by_value=True, required=True)
    language = fields.Enum(Language, by_value=True, required=True)

    def get_max_day_count(self, data: dict[str, Any]) -> int | None:
        return None if data["type"] is DocumentType.ORDER_EXPORT else MAX_PRINTED_DAYS


class DocumentLinkSchema(ResponseSchema):
    url = fields.String()
    expires_at = Timestamp()
