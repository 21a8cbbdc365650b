from datetime import UTC, date, datetime, time, timedelta
from typing import Protocol
from zoneinfo import ZoneInfo

from flask import current_app

SEOUL = ZoneInfo("Asia/Seoul")


class Clock(Protocol):
    def get_now(self) -> datetime: ...


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_now() -> datetime:
    """Return the current time in the shops' time zone."""
    clock: Clock = current_app.extensions["clock"]
    return clock.get_now().astimezone(SEOUL)


def get_today() -> date:
    return get_now().date()


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, SEOUL)


def get_day_end(day: date) -> datetime:
    """Return the first instant after `day`."""
    return get_day_start(day + timedelta(days=1))
