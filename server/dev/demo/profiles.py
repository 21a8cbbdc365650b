"""The demo shops' profile and date overrides."""

from calendar import MONDAY
from datetime import timedelta
from functools import partial

from danji.core.clock import get_today
from danji.shops.models import Shop
from danji.shops.schedule import set_date_overrides
from danji.shops.schedule_schemas import DateOverrideInput
from danji.shops.service import update_shop
from dev.demo.localization import localize
from dev.demo.menus import store_demo_photo


def add_demo_profile(shop: Shop) -> None:
    translate = partial(localize, shop)
    profile = {
        "photo_id": store_demo_photo(shop, "strawberry-cake"),
        "introduction": translate(
            "A two-person bakery. Every cake is baked on the morning of its pickup.",
            "둘이서 운영하는 작은 케이크 가게예요. 모든 케이크는 픽업 당일 아침에 만들어요.",
        ),
        "notice": translate(
            "Keep the cake level and refrigerate it within an hour.",
            "케이크는 수평으로 들고, 1시간 안에 냉장 보관해 주세요.",
        ),
        "address": translate("12 Sample-ro, Mapo-gu, Seoul", "서울 마포구 샘플로 12, 1층"),
        "business_name": shop.name,
        "representative_name": translate("Seo-yeon Han", "한서연"),
        "business_registration_number": "000-00-00000",
        "contact_email": f"{shop.slug}@danji.example",
        "refund_policy": translate(
            "Full refund until 3 days before pickup, half until the day before, none on the day.",
            "픽업 3일 전까지 전액, 하루 전까지 50% 환불해 드려요. 당일 취소는 환불이 어려워요.",
        ),
    }
    update_shop(shop, profile)


def add_demo_overrides(shop: Shop) -> None:
    translate = partial(localize, shop)
    tuesday = get_today() + timedelta(days=15 - get_today().weekday())
    wednesday, saturday = tuesday + timedelta(days=1), tuesday + timedelta(days=4)
    closure = DateOverrideInput(
        tuesday, wednesday, is_closed=True, note=translate("Oven repair", "오븐 수리")
    )
    early_opening = DateOverrideInput(
        saturday, saturday, hours={"open": "09:00", "close": "15:00"}, daily_cap=20
    )
    set_date_overrides(shop, closure)
    set_date_overrides(shop, early_opening)
    if get_today().weekday() == MONDAY:
        # The shops close on Mondays, and the first screen must show pickups.
        today = get_today()
        set_date_overrides(
            shop, DateOverrideInput(today, today, hours={"open": "11:00", "close": "19:00"})
        )
