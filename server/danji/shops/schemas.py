from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from danji.core.schemas import (
    BaseSchema,
    BoundedInteger,
    KoreanPhone,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
)
from danji.shops.models import Language

SLOT_LENGTHS = (10, 15, 20, 30, 60, 120)


class TimeOfDay(fields.String):
    def __init__(self, **kwargs: Any) -> None:
        is_time = validate.Regexp(
            r"^([01][0-9]|2[0-3]):[0-5][0-9]$(?!\n)", error="invalid_time: must be HH:mm"
        )
        super().__init__(validate=is_time, **kwargs)


class Slug(Text):
    def __init__(self, **kwargs: Any) -> None:
        is_slug = validate.Regexp(
            r"^[a-z0-9][a-z0-9-]+[a-z0-9]$",
            error="invalid_slug: must have 3 or more letters, digits and inner hyphens",
        )
        super().__init__(40, validate=is_slug, **kwargs)

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return super()._deserialize(value, *args, **kwargs).lower()


class OpeningHoursSchema(BaseSchema):
    open = TimeOfDay(required=True)
    close = TimeOfDay(required=True)

    @validates_schema
    def check_order(self, data: dict[str, str], **kwargs: Any) -> None:
        if data["close"] <= data["open"]:
            raise ValidationError("close_before_open: close must be after open", "close")


WeeklyHoursSchema = Schema.from_dict(
    {
        str(weekday): fields.Nested(OpeningHoursSchema, required=True, allow_none=True)
        for weekday in range(7)
    },
    name="WeeklyHoursSchema",
)


class ShopInputSchema(RequestSchema):
    name = Text(40, required=True)
    phone = KoreanPhone(required=True)
    slug = Slug(required=True)
    language = fields.Enum(Language, by_value=True)
    lead_days = BoundedInteger(0, 30)
    daily_cap = BoundedInteger(1, 9999, allow_none=True)
    slot_minutes = fields.Integer(strict=True, validate=validate.OneOf(SLOT_LENGTHS))
    hours = fields.Nested(WeeklyHoursSchema, required=True)
    bank_info = Text(200, allow_blank=True, multiline=True)


class ShopChangesSchema(ShopInputSchema):
    """Every field is optional, but `hours` is replaced as a whole."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = False


class ShopSchema(ResponseSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    name = fields.String()
    phone = fields.String()
    slug = fields.String()
    form_url = fields.String()
    language = fields.Enum(Language, by_value=True)
    lead_days = fields.Integer()
    daily_cap = fields.Integer(allow_none=True)
    slot_minutes = fields.Integer()
    hours = fields.Nested(WeeklyHoursSchema)
    bank_info = fields.String()
    created_at = Timestamp()
    revision = fields.Integer(attribute="settings_revision")


class SlugQuerySchema(RequestSchema):
    slug = Slug(required=True)


class SlugAvailabilitySchema(ResponseSchema):
    available = fields.Boolean()
