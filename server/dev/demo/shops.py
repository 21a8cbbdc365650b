"""The demo shops and their test logins."""

from typing import Any

from danji.accounts.schemas import Credentials
from danji.accounts.service import create_account
from danji.shops.models import Language, Shop
from danji.shops.service import create_shop

DEMO_PASSWORD = "danji-demo"

# Closed on Mondays.
HOURS = {str(weekday): {"open": "11:00", "close": "19:00"} for weekday in range(7)} | {"1": None}

DEMO_SHOPS: dict[str, dict[str, Any]] = {
    "ko@danji.example": {
        "name": "달콤한 오후",
        "slug": "dalkom",
        "phone": "+82255500100",
        "language": Language.KOREAN,
        "daily_cap": 12,
        "hours": HOURS,
        "bank_info": "샘플은행 000-1234-5678\n달콤한 오후",
    },
    "en@danji.example": {
        "name": "Butter Moon",
        "slug": "butter-moon",
        "phone": "+82255500200",
        "language": Language.ENGLISH,
        "daily_cap": 12,
        "hours": HOURS,
        "bank_info": "Sample Bank 000-1234-5678\nButter Moon",
    },
}


def create_demo_shop(email: str, values: dict[str, Any]) -> Shop:
    return create_shop(create_account(Credentials(email, DEMO_PASSWORD)), values)
