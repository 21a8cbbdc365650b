"""Date overrides, public holidays, and the loading of a shop's pickup rules."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import date, time
from typing import Protocol

import holidays
from sqlalchemy import bindparam, delete, select

from danji.core.clock import get_today
from danji.core.database import db
from danji.shops.availability import DayRules, PickupRules, get_weekday_index, list_dates
from danji.shops.models import DateOverride, OpeningHours, Shop
from danji.shops.schedule_schemas import DateOverrideInput, DateRange
from danji.shops.service import lock_shop

OVERRIDES_QUERY = (
    select(DateOverride)
    .where(
        DateOverride.shop_id == bindparam("shop_id"),
        DateOverride.date.between(bindparam("first_date"), bindparam("last_date")),
    )
    .order_by(DateOverride.date)
)


class ItemLimits(Protocol):
    """The fields of a menu item that restrict its pickup dates."""

    @property
    def lead_days(self) -> int | None: ...
    @property
    def season_start(self) -> date | None: ...
    @property
    def season_end(self) -> date | None: ...


@dataclass(frozen=True)
class Holiday:
    date: date
    name_ko: str
    name_en: str


def load_pickup_rules(shop: Shop, menu_items: Collection[ItemLimits] = ()) -> PickupRules:
    """Combine the shop's settings with the strictest limits of the items being ordered."""
    weekdays = [DayRules(parse_hours(shop.hours[str(index)]), shop.daily_cap) for index in range(7)]
    overrides = {
        override.date: apply_override(weekdays[get_weekday_index(override.date)], override)
        for override in list_date_overrides(shop, DateRange(get_today(), date.max))
    }
    return PickupRules(
        weekdays=weekdays,
        slot_minutes=shop.slot_minutes,
        lead_days=shop.lead_days,
        cutoff_time=time.fromisoformat(shop.cutoff_time) if shop.cutoff_time else None,
        slot_cap=shop.slot_cap,
        overrides=overrides,
        item_lead_days=max((item.lead_days or 0 for item in menu_items), default=0),
        season_start=max((item.season_start or date.min for item in menu_items), default=date.min),
        season_end=min((item.season_end or date.max for item in menu_items), default=date.max),
    )


def list_date_overrides(shop: Shop, dates: DateRange) -> list[DateOverride]:
    parameters = {"shop_id": shop.id, "first_date": dates.first_date, "last_date": dates.last_date}
    return list(db.session.scalars(OVERRIDES_QUERY, parameters))


def set_date_overrides(shop: Shop, values: DateOverrideInput) -> None:
    """Replace the override of every date in the range. Orders on those dates do not change."""
    if values.replaces:
        delete_date_overrides(shop, values.replaces)
    delete_date_overrides(shop, values)
    db.session.add_all(
        DateOverride(
            shop_id=shop.id,
            date=day,
            is_closed=values.is_closed,
            hours=values.hours,
            daily_cap=values.daily_cap,
            note=values.note,
        )
        for day in list_dates(values.first_date, values.last_date)
    )


def delete_date_overrides(shop: Shop, dates: DateRange) -> None:
    lock_shop(shop.id)
    db.session.execute(
        delete(DateOverride)
        .filter_by(shop_id=shop.id)
        .where(DateOverride.date.between(dates.first_date, dates.last_date))
    )


def list_holidays(dates: DateRange) -> list[Holiday]:
    """List Korean public holidays, substitute holidays included. They never close a shop."""
    korean_names = holidays.country_holidays("KR", language="ko")
    english_names = holidays.country_holidays("KR", language="en_US")
    return [
        Holiday(day, korean_names[day], english_names[day])
        for day in list_dates(dates.first_date, dates.last_date)
        if day in korean_names
    ]


def apply_override(weekday: DayRules, override: DateOverride) -> DayRules:
    if override.is_closed:
        return DayRules(hours=None)
    hours = parse_hours(override.hours) or weekday.hours
    return DayRules(hours, override.daily_cap or weekday.daily_cap)


def parse_hours(hours: OpeningHours | None) -> tuple[time, time] | None:
    if hours is None:
        return None
    return time.fromisoformat(hours["open"]), time.fromisoformat(hours["close"])
