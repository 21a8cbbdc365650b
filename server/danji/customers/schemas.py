from marshmallow import fields

from danji.core.schemas import (
    BaseSchema,
    MobilePhone,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
    UnpagedListSchema,
)

MAX_NAME_LENGTH = 40
MAX_NOTE_LENGTH = 1000
MAX_SEARCH_LENGTH = 100


class CustomerHandlesSchema(BaseSchema):
    kakao = fields.String()
    instagram = fields.String()
    naver = fields.String()


class CustomerSchema(ResponseSchema):
    id = fields.UUID()
    revision = fields.Integer()
    name = fields.String()
    phone = fields.String(allow_none=True)
    handles = fields.Nested(CustomerHandlesSchema)
    note = fields.String()
    order_count = fields.Integer()
    total_spent = fields.Integer()
    no_show_count = fields.Integer()
    created_at = Timestamp()


class CustomerListSchema(UnpagedListSchema):
    items = fields.List(fields.Nested(CustomerSchema))


class CustomerQuerySchema(RequestSchema):
    q = Text(MAX_SEARCH_LENGTH, required=True)


class CustomerChangesSchema(RequestSchema):
    name = Text(MAX_NAME_LENGTH)
    phone = MobilePhone(allow_none=True)
    note = Text(MAX_NOTE_LENGTH, allow_blank=True, multiline=True)
