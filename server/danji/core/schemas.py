"""Base schemas and shared fields. A validation message "some_code: text" sets the error code."""

from collections.abc import Callable
from datetime import date, datetime
from functools import cached_property
from typing import Any, ClassVar

from marshmallow import EXCLUDE, Schema, ValidationError, fields, post_load, validate

from danji.core.clock import SEOUL
from danji.core.phones import parse_korean_phone, parse_mobile_phone
from danji.core.serialization import ConvertingField, create_serializer
from danji.core.text import UNSTORABLE_CHARACTERS, normalize_text

MAX_AMOUNT = 99_999_999
YEARS = range(2000, 2101)


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class BaseSchema(Schema):
    """Uses camelCase in JSON and snake_case in Python."""

    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)


class RequestSchema(BaseSchema):
    """Loads into the dataclass `target`, or into a dictionary when there is none."""

    target: ClassVar[type | None] = None

    @post_load
    def build_target(self, data: dict[str, Any], **kwargs: Any) -> Any:
        return self.target(**data) if self.target else data


class PartialRequestSchema(RequestSchema):
    """Makes every top-level field optional. A nested value is still replaced as a whole."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = False


class ResponseSchema(BaseSchema):
    """Documents every field as present. A nullable field sets allow_none."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True

    @cached_property
    def serialize_object(self) -> Callable[[object], dict[str, Any]]:
        return create_serializer(self)

    def dump(self, obj: Any, *, many: bool | None = None) -> Any:
        if self.many if many is None else many:
            return [self.dump(item, many=False) for item in obj]
        if isinstance(obj, dict):
            return super().dump(obj, many=False)
        return self.serialize_object(obj)


class UnpagedListSchema(ResponseSchema):
    """A complete list in the shape of a page. A subclass declares `items`."""

    next_cursor = fields.String(allow_none=True, dump_default=None)


class FieldErrorSchema(ResponseSchema):
    path = fields.String()
    code = fields.String()
    message = fields.String()


class ErrorSchema(BaseSchema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_errors = fields.List(fields.Nested(FieldErrorSchema))


def limit_range(minimum: int, maximum: int) -> validate.Range:
    return validate.Range(minimum, maximum, error="out_of_range: must be from {min} to {max}")


def limit_count(minimum: int, maximum: int) -> validate.Length:
    return validate.Length(minimum, maximum, error="invalid_count: needs {min} to {max} entries")


def check_unique(values: list[Any]) -> None:
    if len(set(values)) != len(values):
        raise ValidationError("duplicate: entries must differ")


def check_year(value: date) -> None:
    if value.year not in YEARS:
        raise ValidationError(f"out_of_range: year must be from {YEARS[0]} to {YEARS[-1]}")


class Text(fields.String):
    """User-typed text, normalized before its length is checked."""

    def __init__(
        self, max_length: int, *, allow_blank: bool = False, multiline: bool = False, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.multiline = multiline
        self.validators.append(
            validate.Length(max=max_length, error="too_long: must have at most {max} characters")
        )
        if not allow_blank:
            self.validators.append(validate.Length(min=1, error="required: must not be blank"))

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if UNSTORABLE_CHARACTERS.search(text):
            raise ValidationError("invalid_characters: contains a control character or surrogate")
        return normalize_text(text, multiline=self.multiline)


class BoundedInteger(fields.Integer):
    """A JSON integer from `minimum` to `maximum`. Floats and strings are refused."""

    def __init__(self, minimum: int, maximum: int, **kwargs: Any) -> None:
        super().__init__(strict=True, validate=limit_range(minimum, maximum), **kwargs)


class Money(BoundedInteger):
    """An amount in KRW."""

    def __init__(self, *, allow_negative: bool = False, **kwargs: Any) -> None:
        super().__init__(-MAX_AMOUNT if allow_negative else 0, MAX_AMOUNT, **kwargs)


class KoreanPhone(fields.String):
    """A Korean number of any type in any usual spelling, loaded as E.164."""

    parse_phone = staticmethod(parse_korean_phone)
    error_message = "invalid_phone: must be a Korean phone number"

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        phone = self.parse_phone(normalize_text(super()._deserialize(value, *args, **kwargs)))
        if phone is None:
            raise ValidationError(self.error_message)
        return phone


class MobilePhone(KoreanPhone):
    parse_phone = staticmethod(parse_mobile_phone)
    error_message = "invalid_mobile_phone: must be a Korean mobile number"


class Timestamp(ConvertingField, fields.AwareDateTime):
    """ISO 8601 with an offset. Loaded and dumped in Seoul time."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> datetime:
        timestamp = super()._deserialize(value, *args, **kwargs)
        check_year(timestamp)
        return timestamp.astimezone(SEOUL)

    def convert(self, value: datetime) -> str:
        return value.astimezone(SEOUL).isoformat()


class CalendarDate(fields.Date):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(validate=check_year, **kwargs)
