from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from danji.core.clock import SEOUL
from danji.shops.availability import (
    DayRules,
    DayStatus,
    PickupLimit,
    PickupRules,
    find_violated_limits,
    list_days,
)

OPEN_DAY = DayRules(hours=(time(11), time(19)))
RULES = PickupRules(weekdays=[OPEN_DAY] * 7, slot_minutes=30, lead_days=2)
MONDAY_NOON = datetime(2027, 1, 11, 12, tzinfo=SEOUL)
SATURDAY = date(2027, 1, 16)
SATURDAY_2PM = datetime(2027, 1, 16, 14, tzinfo=SEOUL)


def list_open_dates(rules, now=MONDAY_NOON):
    return [day.date for day in list_days(rules, {}, now) if day.status is DayStatus.OPEN]


def get_day(rules, day=SATURDAY, load=None, now=MONDAY_NOON):
    return list_days(rules, load or {}, now, day, day)[0]


def list_available_times(day):
    return [slot.time for slot in day.slots if slot.is_available]


def build_saturday_rules(day_rules):
    return replace(RULES, overrides={SATURDAY: day_rules})


def test_window_follows_the_seoul_date_and_includes_day_60():
    half_past_midnight_in_seoul = datetime(2027, 1, 10, 15, 30, tzinfo=UTC)

    dates = list_open_dates(RULES, half_past_midnight_in_seoul)

    assert (dates[0], dates[-1]) == (date(2027, 1, 13), date(2027, 3, 12))


def test_slots_start_at_opening_time_and_exclude_closing_time():
    rules = build_saturday_rules(DayRules(hours=(time(10, 15), time(11, 45))))

    assert list_available_times(get_day(rules)) == ["10:15", "10:45", "11:15"]


def test_past_slots_are_not_offered_without_lead_time():
    now = SATURDAY_2PM.replace(hour=17, minute=45)

    assert list_available_times(get_day(replace(RULES, lead_days=0), now=now)) == ["18:00", "18:30"]


def test_today_is_too_soon_after_its_last_slot():
    now = SATURDAY_2PM.replace(hour=20)

    assert get_day(replace(RULES, lead_days=0), now=now).status is DayStatus.TOO_SOON


def test_closed_date_inside_the_lead_time_is_closed():
    rules = build_saturday_rules(DayRules(hours=None))

    assert get_day(rules, now=SATURDAY_2PM - timedelta(days=1)).status is DayStatus.CLOSED


def test_weekday_index_0_is_sunday():
    rules = replace(RULES, weekdays=[DayRules(hours=None)] + [OPEN_DAY] * 6)

    assert get_day(rules, date(2027, 1, 17)).status is DayStatus.CLOSED


@pytest.mark.parametrize(
    ("cutoff_time", "expected_date"),
    [(time(12, 1), date(2027, 1, 13)), (time(12), date(2027, 1, 14))],
)
def test_earliest_date_moves_one_day_at_the_cutoff_time(cutoff_time, expected_date):
    assert list_open_dates(replace(RULES, cutoff_time=cutoff_time))[0] == expected_date


def test_cutoff_applies_to_the_item_lead_time():
    rules = replace(RULES, cutoff_time=time(9), item_lead_days=5)

    assert list_open_dates(rules)[0] == date(2027, 1, 17)


def test_item_lead_time_never_shortens_the_shop_lead_time():
    assert list_open_dates(replace(RULES, item_lead_days=1))[0] == date(2027, 1, 13)


def test_season_includes_both_ends():
    rules = replace(RULES, season_start=date(2027, 2, 13), season_end=date(2027, 2, 14))

    assert list_open_dates(rules) == [date(2027, 2, 13), date(2027, 2, 14)]


def test_day_is_full_at_the_daily_cap():
    rules = build_saturday_rules(replace(OPEN_DAY, daily_cap=2))

    assert get_day(rules, load={SATURDAY_2PM: 2}).status is DayStatus.FULL


def test_order_between_boundaries_fills_the_slot_containing_it():
    day = get_day(replace(RULES, slot_cap=1), load={SATURDAY_2PM.replace(minute=10): 1})

    assert [slot.time for slot in day.slots if not slot.is_available] == ["14:00"]


def test_time_between_boundaries_is_checked_against_the_slot_containing_it():
    rules = replace(RULES, slot_cap=1)
    pickup_at = SATURDAY_2PM.replace(minute=10)

    limits = find_violated_limits(rules, {SATURDAY_2PM: 1}, pickup_at, MONDAY_NOON)

    assert limits == ["offSlot", "slotCap"]


def test_day_is_full_when_every_slot_is_full():
    rules = replace(build_saturday_rules(DayRules(hours=(time(14), time(14, 30)))), slot_cap=1)

    assert get_day(rules, load={SATURDAY_2PM: 1}).status is DayStatus.FULL


@pytest.mark.parametrize(
    ("rules", "pickup_at", "expected_limit"),
    [
        (replace(RULES, lead_days=0), MONDAY_NOON.replace(hour=11), PickupLimit.PAST),
        (replace(RULES, lead_days=6), SATURDAY_2PM, PickupLimit.LEAD_TIME),
        (replace(RULES, item_lead_days=6), SATURDAY_2PM, PickupLimit.ITEM_LEAD_TIME),
        (replace(RULES, lead_days=5, cutoff_time=time(9)), SATURDAY_2PM, PickupLimit.CUTOFF),
        (RULES, MONDAY_NOON + timedelta(61), PickupLimit.TOO_FAR_AHEAD),
        (replace(RULES, season_end=date(2027, 1, 15)), SATURDAY_2PM, PickupLimit.SEASON),
        (build_saturday_rules(DayRules(hours=None)), SATURDAY_2PM, PickupLimit.CLOSED),
        (RULES, SATURDAY_2PM.replace(hour=19), PickupLimit.OUTSIDE_HOURS),
        (RULES, SATURDAY_2PM.replace(second=1), PickupLimit.OFF_SLOT),
    ],
)
def test_names_the_violated_limit(rules, pickup_at, expected_limit):
    assert find_violated_limits(rules, {}, pickup_at, MONDAY_NOON) == [expected_limit]


def test_names_every_limit_violated_together():
    rules = replace(build_saturday_rules(replace(OPEN_DAY, daily_cap=1)), lead_days=6, slot_cap=1)

    limits = find_violated_limits(rules, {SATURDAY_2PM: 1}, SATURDAY_2PM, MONDAY_NOON)

    assert limits == [PickupLimit.LEAD_TIME, PickupLimit.DAILY_CAP, PickupLimit.SLOT_CAP]


quarter_hours = st.integers(0, 95).map(lambda index: time(index // 4, index % 4 * 15))
caps = st.none() | st.integers(1, 3)
dates = st.dates(date(2027, 1, 10), date(2027, 1, 17))
instants = st.builds(datetime.combine, dates, quarter_hours, st.just(SEOUL))
hour_ranges = st.lists(quarter_hours, min_size=2, max_size=2, unique=True).map(sorted).map(tuple)
day_rules = st.builds(DayRules, hours=st.none() | hour_ranges, daily_cap=caps)
pickup_rules = st.builds(
    PickupRules,
    weekdays=st.lists(day_rules, min_size=7, max_size=7),
    slot_minutes=st.sampled_from([15, 30, 60]),
    lead_days=st.integers(0, 2),
    cutoff_time=st.none() | quarter_hours,
    slot_cap=caps,
    overrides=st.dictionaries(dates, day_rules, max_size=3),
    item_lead_days=st.integers(0, 3),
    season_end=st.just(date.max) | dates,
)


@settings(max_examples=40)
@given(pickup_rules, st.dictionaries(instants, st.integers(1, 2), max_size=12), quarter_hours)
def test_accepts_exactly_the_listed_slots(rules, load, current_time):
    now = datetime.combine(date(2027, 1, 11), current_time, SEOUL)
    first_instant = datetime(2027, 1, 10, tzinfo=SEOUL).astimezone(UTC)
    candidates = [first_instant + timedelta(minutes=15 * index) for index in range(96 * 8)]

    days = list_days(rules, load, now, date(2027, 1, 10), date(2027, 1, 17))

    open_days = [day for day in days if day.status is DayStatus.OPEN]
    offered_times = {slot.pickup_at for day in open_days for slot in day.slots if slot.is_available}
    assert offered_times == {
        pickup_at
        for pickup_at in candidates
        if not find_violated_limits(rules, load, pickup_at, now)
    }
