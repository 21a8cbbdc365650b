"""Text and phone matching for customer, order and conversation search.

A filter depends only on the SearchMode, so a statement can be built once and then executed with
the parameters of any search of that mode.
"""

import re
import unicodedata
from enum import Enum, auto
from typing import NamedTuple

from sqlalchemy import ColumnElement, Text, bindparam, func, or_
from sqlalchemy.orm import InstrumentedAttribute

# Fewer digits match most phones.
MIN_PHONE_DIGIT_COUNT = 4
PHONE_QUERY = re.compile(r"\+?[0-9\s().\-‐-―−]+")
LIKE_METACHARACTER = re.compile(r"[%_\\]")


class SearchMode(Enum):
    PHONE = auto()
    # Text without upper and lower case, such as Hangul. LIKE scans three times as fast as ILIKE.
    UNCASED_TEXT = auto()
    CASED_TEXT = auto()


class Search(NamedTuple):
    mode: SearchMode
    # Values of the bound parameters in this module's filters.
    parameters: dict[str, str]


def parse_search(text: str) -> Search:
    escaped_text = LIKE_METACHARACTER.sub(r"\\\g<0>", text)
    parameters = {"text_pattern": f"%{escaped_text}%"}
    if digits := parse_phone_query(text):
        return Search(SearchMode.PHONE, parameters | {"phone_pattern": f"%{digits}%"})
    is_uncased = text.lower() == text.upper()
    return Search(SearchMode.UNCASED_TEXT if is_uncased else SearchMode.CASED_TEXT, parameters)


def parse_phone_query(query: str) -> str | None:
    """Return the digits of a whole or partial phone number, in their national form."""
    text = unicodedata.normalize("NFKC", query)
    if not PHONE_QUERY.fullmatch(text):
        return None
    digits = re.sub(r"^\+820?", "0", re.sub(r"[^0-9+]", "", text))
    return digits if len(digits) >= MIN_PHONE_DIGIT_COUNT else None


def build_text_filter(column: InstrumentedAttribute[str], mode: SearchMode) -> ColumnElement[bool]:
    pattern = bindparam("text_pattern", type_=Text)
    return column.ilike(pattern) if mode is SearchMode.CASED_TEXT else column.like(pattern)


def build_contact_filter(
    name_column: InstrumentedAttribute[str],
    phone_column: InstrumentedAttribute[str | None],
    mode: SearchMode,
) -> ColumnElement[bool]:
    name_filter = build_text_filter(name_column, mode)
    if mode is not SearchMode.PHONE:
        return name_filter
    national_phone = func.replace(phone_column, "+82", "0", type_=Text)
    return or_(name_filter, national_phone.like(bindparam("phone_pattern")))
