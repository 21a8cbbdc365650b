"""Name and phone matching for customer and order search."""

import re
import unicodedata

from sqlalchemy import ColumnElement, Text, func, or_
from sqlalchemy.orm import InstrumentedAttribute

# Fewer digits match most phones.
MIN_PHONE_DIGIT_COUNT = 4
PHONE_QUERY = re.compile(r"\+?[0-9\s().\-‐-―−]+")


def parse_phone_query(query: str) -> str | None:
    """Return the digits of a whole or partial phone number, in their national form."""
    text = unicodedata.normalize("NFKC", query)
    if not PHONE_QUERY.fullmatch(text):
        return None
    digits = re.sub(r"^\+820?", "0", re.sub(r"[^0-9+]", "", text))
    return digits if len(digits) >= MIN_PHONE_DIGIT_COUNT else None


def build_contact_filter(
    name_column: InstrumentedAttribute[str],
    phone_column: InstrumentedAttribute[str | None],
    query: str,
) -> ColumnElement[bool]:
    name_filter = name_column.icontains(query, autoescape=True)
    digits = parse_phone_query(query)
    if digits is None:
        return name_filter
    national_phone = func.replace(phone_column, "+82", "0", type_=Text)
    return or_(name_filter, national_phone.contains(digits))
