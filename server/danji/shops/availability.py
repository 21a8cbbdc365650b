"""Pickup rules as pure functions.

`list_days` marks a slot available exactly when `find_violated_limits` returns nothing for it, so
what the order page offers and what the server accepts cannot differ.
"""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from enum import StrEnum
from typing import NamedTuple

from danji.core.clock import SEOUL

BOOKING_WINDOW_DAYS = 60

PickupLoad = Mapping[datetime, int]
"""Number of orders that hold capacity, by pickup time."""


class PickupLimit(StrEnum):
    PAST = "past"
    LEAD_TIME = "leadTime"
    ITEM_LEAD_TIME = "itemLeadTime"
    CUTOFF = "cutoff"
    TOO_FAR_AHEAD = "tooFarAhead"
    SEASON = "season"
    CLOSED = "closed"
    OUTSIDE_HOURS = "outsideHours"
    OFF_SLOT = "offSlot"
    DAILY_CAP = "dailyCap"
    SLOT_CAP = "slotCap"


class DayStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    FULL = "full"
    TOO_SOON = "tooSoon"
    TOO_FAR_AHEAD = "tooFarAhead"
    OUT_OF_SEASON = "outOfSeason"


STATUS_BY_DATE_LIMIT = {
    PickupLimit.LEAD_TIME: DayStatus.TOO_SOON,
    PickupLimit.ITEM_LEAD_TIME: DayStatus.TOO_SOON,
    PickupLimit.CUTOFF: DayStatus.TOO_SOON,
    PickupLimit.TOO_FAR_AHEAD: DayStatus.TOO_FAR_AHEAD,
    PickupLimit.CLOSED: DayStatus.CLOSED,
    PickupLimit.SEASON: DayStatus.OUT_OF_SEASON,
    PickupLimit.DAILY_CAP: DayStatus.FULL,
}


@dataclass(frozen=True)
class DayRules:
    """Opening hours (None when closed) and the order cap (None when unlimited) of one day."""

    hours: tuple[time, time] | None
    daily_cap: int | None = None


@dataclass(frozen=True)
class PickupRules:
    weekdays: Sequence[DayRules]
    """Seven entries; index 0 is Sunday."""
    slot_minutes: int
    lead_days: int
    cutoff_time: time | None = None
    slot_cap: int | None = None
    overrides: Mapping[date, DayRules] = field(default_factory=dict)
    item_lead_days: int = 0
    season_start: date = date.min
    season_end: date = date.max

    def get_day_rules(self, day: date) -> DayRules:
        return self.overrides.get(day) or self.weekdays[get_weekday_index(day)]


class PickupSlot(NamedTuple):
    pickup_at: datetime
    order_count: int
    limits: list[PickupLimit]

    @property
    def time(self) -> str:
        return self.pickup_at.time().isoformat("minutes")

    @property
    def is_available(self) -> bool:
        return not self.limits


@dataclass(frozen=True)
class PickupDay:
    date: date
    status: DayStatus
    order_count: int
    daily_cap: int | None
    slots: list[PickupSlot]


def get_weekday_index(day: date) -> int:
    """Return the API's weekday number, where 0 is Sunday."""
    return day.isoweekday() % 7


def find_violated_limits(
    rules: PickupRules, load: PickupLoad, pickup_at: datetime, now: datetime
) -> list[PickupLimit]:
    """Return every limit that one more order at `pickup_at` would violate."""
    pickup_at = pickup_at.astimezone(SEOUL)
    day = pickup_at.date()
    day_load = group_load_by_date(load)[day]
    limits = find_date_limits(rules, day_load, day, now)
    hours = rules.get_day_rules(day).hours
    slot_start = pickup_at
    if hours is not None and not hours[0] <= pickup_at.time() < hours[1]:
        limits.append(PickupLimit.OUTSIDE_HOURS)
    elif hours is not None:
        slot_start = max(start for start in list_slot_starts(rules, day) if start <= pickup_at)
        if slot_start != pickup_at:
            limits.append(PickupLimit.OFF_SLOT)

    order_count = count_slot_orders(rules, day_load, slot_start)
    return limits + find_slot_limits(rules, order_count, pickup_at, now)


def list_days(
    rules: PickupRules,
    load: PickupLoad,
    now: datetime,
    first_date: date | None = None,
    last_date: date | None = None,
) -> list[PickupDay]:
    """List each date of the inclusive range, by default from today to the last bookable date."""
    today = now.astimezone(SEOUL).date()
    load_by_date = group_load_by_date(load)
    dates = list_dates(first_date or today, last_date or today + timedelta(BOOKING_WINDOW_DAYS))
    return [build_day(rules, load_by_date[day], day, now) for day in dates]


def list_dates(first_date: date, last_date: date) -> list[date]:
    return [first_date + timedelta(offset) for offset in range((last_date - first_date).days + 1)]


def build_day(rules: PickupRules, day_load: PickupLoad, day: date, now: datetime) -> PickupDay:
    date_limits = find_date_limits(rules, day_load, day, now)
    slots = [
        build_slot(rules, day_load, slot_start, now, date_limits)
        for slot_start in list_slot_starts(rules, day)
    ]
    if date_limits:
        status = STATUS_BY_DATE_LIMIT[date_limits[0]]
    elif any(slot.is_available for slot in slots):
        status = DayStatus.OPEN
    elif all(PickupLimit.PAST in slot.limits for slot in slots):
        status = DayStatus.TOO_SOON
    else:
        status = DayStatus.FULL
    return PickupDay(day, status, sum(day_load.values()), rules.get_day_rules(day).daily_cap, slots)


def find_date_limits(
    rules: PickupRules, day_load: PickupLoad, day: date, now: datetime
) -> list[PickupLimit]:
    """Return the limits that apply to the whole date; the first one decides its status."""
    now = now.astimezone(SEOUL)
    days_ahead = (day - now.date()).days
    day_rules = rules.get_day_rules(day)
    is_past_cutoff = rules.cutoff_time is not None and now.time() >= rules.cutoff_time
    checks = {
        PickupLimit.CLOSED: day_rules.hours is None,
        PickupLimit.LEAD_TIME: days_ahead < rules.lead_days,
        PickupLimit.ITEM_LEAD_TIME: rules.lead_days <= days_ahead < rules.item_lead_days,
        PickupLimit.CUTOFF: (
            is_past_cutoff and days_ahead == max(rules.lead_days, rules.item_lead_days)
        ),
        PickupLimit.TOO_FAR_AHEAD: days_ahead > BOOKING_WINDOW_DAYS,
        PickupLimit.SEASON: not rules.season_start <= day <= rules.season_end,
        PickupLimit.DAILY_CAP: is_cap_reached(sum(day_load.values()), day_rules.daily_cap),
    }
    return [limit for limit, is_violated in checks.items() if is_violated]


def build_slot(
    rules: PickupRules,
    day_load: PickupLoad,
    slot_start: datetime,
    now: datetime,
    date_limits: list[PickupLimit],
) -> PickupSlot:
    order_count = count_slot_orders(rules, day_load, slot_start)
    slot_limits = find_slot_limits(rules, order_count, slot_start, now)
    return PickupSlot(slot_start, order_count, date_limits + slot_limits)


def count_slot_orders(rules: PickupRules, day_load: PickupLoad, slot_start: datetime) -> int:
    """An order that the owner placed between two boundaries counts toward the slot it is in."""
    order_count = 0
    for pickup_at, count in day_load.items():
        if 0 <= (pickup_at - slot_start).total_seconds() < rules.slot_minutes * 60:
            order_count += count
    return order_count


def find_slot_limits(
    rules: PickupRules, order_count: int, pickup_at: datetime, now: datetime
) -> list[PickupLimit]:
    limits = []
    if pickup_at <= now:
        limits.append(PickupLimit.PAST)
    if is_cap_reached(order_count, rules.slot_cap):
        limits.append(PickupLimit.SLOT_CAP)
    return limits


def list_slot_starts(rules: PickupRules, day: date) -> list[datetime]:
    hours = rules.get_day_rules(day).hours
    if hours is None:
        return []
    opens_at, closes_at = (datetime.combine(day, boundary, SEOUL) for boundary in hours)
    open_minutes = (closes_at - opens_at) // timedelta(minutes=1)
    return [
        opens_at + timedelta(minutes=offset)
        for offset in range(0, open_minutes, rules.slot_minutes)
    ]


def group_load_by_date(load: PickupLoad) -> defaultdict[date, dict[datetime, int]]:
    load_by_date: defaultdict[date, dict[datetime, int]] = defaultdict(dict)
    for pickup_at, count in load.items():
        seoul_pickup_at = pickup_at.astimezone(SEOUL)
        load_by_date[seoul_pickup_at.date()][seoul_pickup_at] = count
    return load_by_date


def is_cap_reached(order_count: int, cap: int | None) -> bool:
    return cap is not None and order_count >= cap
