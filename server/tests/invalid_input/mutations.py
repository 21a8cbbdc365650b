"""Derives invalid variants from a valid JSON document, one changed value at a time."""

import json
import re

INVALID_TEXTS = ["a\x00b", "a\ud800b", "", "9" * 5000]
EXTREME_NUMBERS = [2**31, 2**63, -(2**63) - 1, 10**400, float("inf"), float("nan")]
EXTREME_DATES = ["0001-01-01", "9999-12-31", "2000-01-01", "2100-12-31"]
EXTREME_TIMESTAMPS = [
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "2100-12-31T23:59:59-23:59",
]
INVALID_BODIES = [
    b"",
    b"null",
    b"1",
    b'"text"',
    b"[{}]",
    b"\xff\xfe\x00",
    b'{"\\ud800": "\\u0000"}',
    b"9" * 5000,
    b"[" * 100_000,
    b'{"phone":' + b"[" * 500 + b"]" * 500 + b"}",
    b'{"a":' * 20_000 + b"1" + b"}" * 20_000,
]


def list_replacements(value):
    """Return the extreme values of the type of `value`, then values of other types."""
    if isinstance(value, dict | list):
        return [None, 1, "a\ud800", [[]], {"a\ud800\x00": "a"}]
    if isinstance(value, bool):
        return [None, []]
    if isinstance(value, int):
        return [*EXTREME_NUMBERS, None, []]
    if re.fullmatch(r"\d{4}-\d\d-\d\d", value or ""):
        return [*EXTREME_DATES, "\x00", []]
    if re.match(r"\d{4}-\d\d-\d\dT", value or ""):
        return [*EXTREME_TIMESTAMPS, "\x00", []]
    return [*INVALID_TEXTS, None, 10**400, [{}]]


def generate_mutations(value):
    """Yield copies of `value` in which one descendant is replaced."""
    if isinstance(value, dict):
        for key, child in value.items():
            for replacement in [*list_replacements(child), *generate_mutations(child)]:
                yield value | {key: replacement}
    elif isinstance(value, list):
        for index, child in enumerate(value):
            for replacement in [*list_replacements(child), *generate_mutations(child)]:
                yield [*value[:index], replacement, *value[index + 1 :]]


def list_invalid_bodies(valid_body):
    return [
        *INVALID_BODIES,
        *(json.dumps(body).encode() for body in generate_mutations(valid_body)),
    ]
