import re
from collections.abc import Mapping
from datetime import datetime

from danji.core.clock import SEOUL

# AlimTalk's limit, which applies to a body and again to the text after substitution.
MAX_BODY_LENGTH = 1000

PLACEHOLDER_PATTERN = re.compile(r"\{([^{}\n]*)\}")
PLACEHOLDER_NAMES = ("customerName", "shopName", "pickupAt", "total", "bankInfo", "orderLink")

MISSING_BANK_INFO = {
    "ko": "매장에서 따로 안내해 드립니다",
    "en": "The shop will send you the details",
}


def find_unknown_placeholders(body: str) -> list[str]:
    names = dict.fromkeys(PLACEHOLDER_PATTERN.findall(body))
    return [f"{{{name}}}" for name in names if name not in PLACEHOLDER_NAMES]


def render_body(body: str, values: Mapping[str, str]) -> str:
    """Substitute in a single pass, so that a placeholder inside a value stays text."""
    return PLACEHOLDER_PATTERN.sub(lambda match: values[match[1]], body)


def format_pickup_time(pickup_at: datetime, language: str) -> str:
    local = pickup_at.astimezone(SEOUL)
    if language == "ko":
        weekday = "월화수목금토일"[local.weekday()]
        return f"{local.month}월 {local.day}일({weekday}) {local:%H:%M}"
    return f"{local:%a, %b} {local.day} at {local:%H:%M}"


def format_total(total: int, language: str) -> str:
    # The won sign (U+20A9) is outside the character set of SMS.
    return f"{total:,}원" if language == "ko" else f"{total:,} won"


def build_placeholder_values(
    *,
    language: str,
    shop_name: str,
    bank_info: str | None,
    customer_name: str,
    pickup_at: datetime,
    total: int,
    order_link: str,
) -> dict[str, str]:
    return {
        "customerName": customer_name,
        "shopName": shop_name,
        "pickupAt": format_pickup_time(pickup_at, language),
        "total": format_total(total, language),
        "bankInfo": bank_info or MISSING_BANK_INFO[language],
        "orderLink": order_link,
    }
