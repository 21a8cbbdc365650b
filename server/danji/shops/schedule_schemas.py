from dataclasses import dataclass
from datetime import date
from typing import Any, ClassVar

from marshmallow import ValidationError, fields, validates_schema

from danji.core.schemas import BoundedInteger, CalendarDate, RequestSchema, ResponseSchema, Text
from danji.shops.models import OpeningHours
from danji.shops.schemas import MAX_CAP, OpeningHoursSchema

MAX_RANGE_DAYS = 366


@dataclass(frozen=True)
class DateRange:
    """Both ends are included."""

    first_date: date
    last_date: date


@dataclass(frozen=True)
class DateOverrideInput(DateRange):
    is_closed: bool = False
    hours: OpeningHours | None = None
    daily_cap: int | None = None
    note: str = ""
    replaces: DateRange | None = None


class DateRangeSchema(RequestSchema):
    target: ClassVar[type] = DateRange

    first_date = CalendarDate(required=True, data_key="from")
    last_date = CalendarDate(required=True, data_key="to")

    @validates_schema
    def check_range(self, data: dict[str, Any], **kwargs: Any) -> None:
        day_count = (data["last_date"] - data["first_date"]).days + 1
        if day_count < 1:
            raise ValidationError("end_before_start: to must not be before from", "to")
        max_day_count = self.get_max_day_count(data)
        if max_day_count is not None and day_count > max_day_count:
            raise ValidationError(f"range_too_long: must span at most {max_day_count} days", "to")

    def get_max_day_count(self, data: dict[str, Any]) -> int | None:
        return MAX_RANGE_DAYS


class DateOverrideInputSchema(DateRangeSchema):
    """Null `hours` or `dailyCap` keeps the shop's usual value."""

    target = DateOverrideInput

    is_closed = fields.Boolean()
    hours = fields.Nested(OpeningHoursSchema, allow_none=True)
    daily_cap = BoundedInteger(1, MAX_CAP, allow_none=True)
    note = Text(40, allow_blank=True)
    # The range that was edited into this one. Its dates return to the usual rules first.
    replaces = fields.Nested(DateRangeSchema, allow_none=True)


class DateOverrideSchema(ResponseSchema):
    date = fields.Date()
    is_closed = fields.Boolean()
    hours = fields.Nested(OpeningHoursSchema, allow_none=True)
    daily_cap = fields.Integer(allow_none=True)
    note = fields.String()


class HolidaySchema(ResponseSchema):
    date = fields.Date()
    name_ko = fields.String()
    name_en = fields.String()


class ShopCalendarSchema(ResponseSchema):
    overrides = fields.List(fields.Nested(DateOverrideSchema))
    holidays = fields.List(fields.Nested(HolidaySchema))
