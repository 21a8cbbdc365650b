from datetime import date

import pytest

from danji.core.clock import get_now
from danji.shops.availability import DayStatus, list_days
from danji.shops.schedule import load_pickup_rules
from tests.fixtures.app import get_field_errors
from tests.fixtures.orders import SATURDAY_2PM
from tests.fixtures.shops import OPEN_EVERY_DAY

SATURDAY = {"from": "2027-01-16", "to": "2027-01-16"}
WEEKEND = {"from": "2027-01-16", "to": "2027-01-17"}
MORNING = {"open": "09:00", "close": "10:00"}


@pytest.fixture
def set_override(owner_client):
    return lambda dates, **values: owner_client.put("/shop/date-overrides", json=dates | values)


def list_shop_days(shop, menu_items=()):
    days = list_days(load_pickup_rules(shop, menu_items), {}, get_now())
    return {day.date.isoformat(): day for day in days}


def list_dates(shop, status, menu_items=()):
    return [key for key, day in list_shop_days(shop, menu_items).items() if day.status is status]


def test_closing_a_range_includes_both_ends(shop, set_override):
    set_override(WEEKEND, isClosed=True)

    assert list_dates(shop, DayStatus.CLOSED) == ["2027-01-16", "2027-01-17"]


def test_closing_a_date_does_not_change_its_orders(owner_client, shop, create_order, set_override):
    path = f"/orders/{create_order(shop, pickup_at=SATURDAY_2PM).id}"
    expected_order = owner_client.get(path).json

    set_override(SATURDAY, isClosed=True)

    assert owner_client.get(path).json == expected_order


def test_other_hours_open_a_closed_weekday(shop, set_override):
    shop.hours = OPEN_EVERY_DAY | {"6": None}

    set_override(SATURDAY, hours=MORNING)

    assert [slot.time for slot in list_shop_days(shop)["2027-01-16"].slots] == ["09:00", "09:30"]


def test_another_cap_keeps_the_usual_hours(shop, set_override):
    set_override(SATURDAY, dailyCap=30)

    day = list_shop_days(shop)["2027-01-16"]
    assert (day.daily_cap, day.slots[0].time) == (30, "11:00")


def test_override_replaces_only_the_dates_of_its_range(shop, set_override):
    set_override(WEEKEND, isClosed=True)

    set_override(SATURDAY, hours=MORNING)

    assert list_dates(shop, DayStatus.CLOSED) == ["2027-01-17"]


def test_shortening_a_range_reopens_the_dates_excluded(shop, set_override):
    set_override(WEEKEND, isClosed=True)

    set_override(SATURDAY, isClosed=True, replaces=WEEKEND)

    assert list_dates(shop, DayStatus.CLOSED) == ["2027-01-16"]


def test_deletion_restores_the_usual_hours(owner_client, shop, set_override):
    set_override(WEEKEND, isClosed=True)

    owner_client.delete("/shop/date-overrides", query_string=WEEKEND)

    assert list_dates(shop, DayStatus.CLOSED) == []


def test_override_does_not_affect_another_shop(create_shop, set_override):
    other_shop = create_shop()

    set_override(WEEKEND, isClosed=True)

    assert list_dates(other_shop, DayStatus.CLOSED) == []


def test_override_notifies_other_devices(shop, list_events, set_override):
    expected_revision = shop.revision + 1

    set_override(SATURDAY, isClosed=True)

    assert list_events("shop:changed") == [{"revision": expected_revision}]


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"to": "2027-01-15"}, {"to": "end_before_start"}),
        ({"to": "2028-01-17"}, {"to": "range_too_long"}),
        ({"hours": {"open": "10:00", "close": "09:00"}}, {"hours.close": "close_before_open"}),
        ({"dailyCap": 0}, {"dailyCap": "out_of_range"}),
    ],
)
def test_invalid_override_is_reported_at_its_field(set_override, values, expected_errors):
    assert get_field_errors(set_override(SATURDAY | values)) == expected_errors


def test_calendar_lists_lunar_and_substitute_holidays(owner_client):
    holidays = owner_client.get("/shop/calendar?from=2027-02-01&to=2027-02-28").json["holidays"]

    assert [holiday["date"][-2:] for holiday in holidays] == ["06", "07", "08", "09"]
    assert holidays[1] == {"date": "2027-02-07", "nameKo": "설날", "nameEn": "Korean New Year"}


def test_holiday_stays_open(shop):
    assert "2027-02-07" in list_dates(shop, DayStatus.OPEN)


def test_cutoff_time_of_the_shop_moves_the_earliest_date(owner_client, shop):
    owner_client.patch("/shop", json={"cutoffTime": "09:30"})

    assert list_dates(shop, DayStatus.OPEN)[0] == "2027-01-14"


def test_strictest_limits_of_the_items_apply(shop, create_menu_item):
    items = [
        create_menu_item(shop, lead_days=5, season_end=date(2027, 1, 31)),
        create_menu_item(shop, season_start=date(2027, 1, 14), season_end=date(2027, 1, 17)),
    ]

    assert list_dates(shop, DayStatus.OPEN, items) == ["2027-01-16", "2027-01-17"]
