"""A faster equivalent of marshmallow's dump, for objects that have every attribute."""

from collections.abc import Callable
from operator import attrgetter
from typing import Any

from marshmallow import Schema, fields

# These fields return a value of the given type unchanged.
UNCHANGED_TYPES: dict[type, type] = {fields.String: str, fields.Integer: int, fields.Boolean: bool}


def create_serializer(schema: Schema) -> Callable[[object], dict[str, Any]]:
    """Resolve each field's key and accessor once, where marshmallow does it for every object.

    The result runs no pre_dump or post_dump hook and applies no dump_default.
    """
    steps = [
        (
            field.data_key or name,
            attrgetter(field.attribute or name),
            UNCHANGED_TYPES.get(type(field)),
            field,
        )
        for name, field in schema.dump_fields.items()
    ]

    def serialize(source: object) -> dict[str, Any]:
        result = {}
        for key, get_value, unchanged_type, field in steps:
            value = get_value(source)
            is_unchanged = value is None or type(value) is unchanged_type
            result[key] = value if is_unchanged else field.serialize(key, value, return_value)
        return result

    return serialize


def return_value(value: Any, key: str, default: Any) -> Any:
    """The accessor of a field that is given its value in place of the object."""
    return value
