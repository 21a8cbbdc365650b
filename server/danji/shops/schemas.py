import re
import unicodedata
from typing import Any

from marshmallow import Schema, ValidationError, fields, validate, validates_schema

from danji.accounts.schemas import IS_EMAIL
from danji.core.schemas import (
    BaseSchema,
    BoundedInteger,
    KoreanPhone,
    PartialRequestSchema,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
)
from danji.shops.models import Language

SLOT_LENGTHS = (10, 15, 20, 30, 60, 120)
MAX_CAP = 9999
MAX_PAYMENT_DEADLINE_HOURS = 168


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


class BusinessRegistrationNumber(fields.String):
    """Ten digits with any separators, loaded as 000-00-00000, or blank."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = unicodedata.normalize("NFKC", super()._deserialize(value, *args, **kwargs))
        digits = re.sub(r"[\s.\-–]", "", text)
        if not re.fullmatch("([0-9]{10})?", digits):
            raise ValidationError("invalid_registration_number: must have 10 digits")
        return digits and f"{digits[:3]}-{digits[3:5]}-{digits[5:]}"


def check_optional_email(text: str) -> None:
    if text:
        IS_EMAIL(text)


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
    daily_cap = BoundedInteger(1, MAX_CAP, allow_none=True)
    slot_minutes = fields.Integer(strict=True, validate=validate.OneOf(SLOT_LENGTHS))
    hours = fields.Nested(WeeklyHoursSchema, required=True)
    bank_info = Text(200, allow_blank=True, multiline=True)


class ShopChangesSchema(PartialRequestSchema, ShopInputSchema):
    cutoff_time = TimeOfDay(allow_none=True)
    slot_cap = BoundedInteger(1, MAX_CAP, allow_none=True)
    payment_deadline_hours = BoundedInteger(1, MAX_PAYMENT_DEADLINE_HOURS, allow_none=True)
    introduction = Text(500, allow_blank=True, multiline=True)
    notice = Text(500, allow_blank=True, multiline=True)
    address = Text(200, allow_blank=True)
    photo_id = fields.UUID(allow_none=True)
    business_name = Text(60, allow_blank=True)
    representative_name = Text(40, allow_blank=True)
    business_registration_number = BusinessRegistrationNumber()
    contact_email = Text(254, allow_blank=True, validate=check_optional_email)
    refund_policy = Text(1000, allow_blank=True, multiline=True)


class PublicShopSchema(ResponseSchema):
    """What anyone may see. Bank details are shown only with an order."""

    name = fields.String()
    slug = fields.String()
    phone = fields.String()
    lead_days = fields.Integer()
    payment_deadline_hours = fields.Integer(allow_none=True)
    hours = fields.Nested(WeeklyHoursSchema)
    introduction = fields.String()
    notice = fields.String()
    address = fields.String()
    thumbnail_url = fields.String(allow_none=True)
    business_name = fields.String()
    representative_name = fields.String()
    business_registration_number = fields.String()
    contact_email = fields.String()
    refund_policy = fields.String()


class ShopSchema(PublicShopSchema):
    id = fields.UUID()
    owner_id = fields.UUID()
    form_url = fields.String()
    language = fields.Enum(Language, by_value=True)
    daily_cap = fields.Integer(allow_none=True)
    slot_minutes = fields.Integer()
    cutoff_time = fields.String(allow_none=True)
    slot_cap = fields.Integer(allow_none=True)
    bank_info = fields.String()
    photo_id = fields.UUID(allow_none=True)
    photo_url = fields.String(allow_none=True)
    created_at = Timestamp()
    revision = fields.Integer(attribute="settings_revision")


class SlugQuerySchema(RequestSchema):
    slug = Slug(required=True)


class SlugAvailabilitySchema(ResponseSchema):
    available = fields.Boolean()
