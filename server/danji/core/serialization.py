"""A faster equivalent of marshmallow's dump, for objects that have every attribute."""

from collections.abc import Callable
from enum import StrEnum
from operator import attrgetter
from typing import Any

from marshmallow import Schema, fields

# These fields return a value of the given type unchanged.
UNCHANGED_TYPES: dict[type, type] = {fields.String: str, fields.Integer: int, fields.Boolean: bool}


def create_serializer(schema: Schema) -> Callable[[object], dict[str, Any]]:
    """Resolve each field's key and conversion once, where marshmallow does it for every object.

    The result runs no pre_dump or post_dump hook and applies no dump_default.
    """
    steps = [
        (
            field.data_key or name,
            attrgetter(field.attribute or name),
            UNCHANGED_TYPES.get(type(field)),
            get_converter(name, field),
        )
        for name, field in schema.dump_fields.items()
    ]

    def serialize(source: object) -> dict[str, Any]:
        result = {}
        for key, get_value, unchanged_type, convert in steps:
            value = get_value(source)
            is_unchanged = value is None or type(value) is unchanged_type
            result[key] = value if is_unchanged else convert(value)
        return result

    return serialize


def get_converter(name: str, field: fields.Field[Any]) -> Callable[[Any], Any]:
    """Return the function that serializes a value other than None, as `field` would."""
    if isinstance(field, ConvertingField):
        return field.convert
    if type(field) is fields.UUID:
        return str
    if type(field) is fields.Enum and field.by_value and issubclass(field.enum, StrEnum):
        return str
    if type(field) is fields.Nested:
        return field.schema.dump
    if type(field) is fields.List:
        convert_item = get_converter(name, field.inner)
        return lambda items: [None if item is None else convert_item(item) for item in items]
    return lambda value: field.serialize(name, value, accessor=lambda *_: value)


class ConvertingField(fields.Field[Any]):
    """Base of a custom field whose serialization depends only on the value."""

    def convert(self, value: Any) -> Any:
        raise NotImplementedError

    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> Any:
        return None if value is None else self.convert(value)
