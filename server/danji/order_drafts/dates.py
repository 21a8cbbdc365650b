"""Resolves a date phrase against the time at which the message arrived."""

import calendar
from datetime import date, datetime, timedelta

from danji.order_drafts.date_phrases import (
    CHRISTMAS_DAYS,
    DAY_OFFSETS,
    ENGLISH_WEEKDAYS,
    KOREAN_WEEKDAYS,
    MONTH_OFFSETS,
    WEEK_NUMBERS,
    WEEK_OFFSETS,
    look_up_number,
)
from danji.order_drafts.findings import EmptyReason, Finding

# Before this hour, people who have not slept yet say 내일 for the day that has already begun.
START_OF_DAY_HOUR = 5
# A month and day further ahead than this is more likely last year's date.
MAX_DAYS_AHEAD = 270
SUNDAY = 6
ENGLISH_MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec"

Parts = dict[str, str]


def resolve_date(parts: Parts, received_at: datetime) -> Finding[date]:
    today = received_at.date()
    weekday = read_weekday(parts)
    if "day" in parts:
        finding = resolve_calendar_date(parts, today)
    elif "christmas" in parts:
        finding = Finding(date(today.year, 12, look_up_number(CHRISTMAS_DAYS, parts["christmas"])))
    elif "last_day" in parts:
        month_start = resolve_month(parts, today)
        _, day_count = calendar.monthrange(month_start.year, month_start.month)
        finding = Finding(month_start.replace(day=day_count))
    elif "relative_day" in parts:
        finding = resolve_relative_day(parts["relative_day"], weekday, received_at)
    elif "day_count" in parts:
        finding = Finding(today + timedelta(days=int(parts["day_count"])))
    elif weekday is None:
        return Finding()
    elif "week_number" in parts:
        finding = resolve_week_of_month(parts, weekday, today)
    elif parts.keys() & {"month", "relative_month"} and "week" not in parts:
        # "2월 토요일"
        return Finding(reason=EmptyReason.AMBIGUOUS_WEEK)
    else:
        finding = resolve_weekday(parts, weekday, today)

    if finding.value and weekday not in (None, finding.value.weekday()):
        return Finding(reason=EmptyReason.WEEKDAY_MISMATCH)
    if finding.value and finding.value < today:
        return Finding(reason=EmptyReason.PAST_DATE)
    if finding.value and contradicts_relative_day(parts, finding.value, received_at):
        return Finding(reason=EmptyReason.SEVERAL_VALUES)
    return finding


def inherit_context(parts: Parts, previous_parts: Parts) -> Parts:
    """Complete the second phrase of "2월 3일 말고 4일" or "다음 주 토요일 말고 일요일"."""
    if parts.keys() & {"month", "relative_month", "week", "relative_day"}:
        return parts
    is_day_of_month = bool(parts.keys() & {"day", "last_day", "week_number"})
    names = ("year", "month", "relative_month") if is_day_of_month else ("week",)
    return {name: previous_parts[name] for name in names if name in previous_parts} | parts


def read_weekday(parts: Parts) -> int | None:
    name = parts.get("weekday") or parts.get("short_weekday")
    if name is None:
        return None
    return ENGLISH_WEEKDAYS.index(name) if name.isascii() else KOREAN_WEEKDAYS.index(name)


def resolve_calendar_date(parts: Parts, today: date) -> Finding[date]:
    day = int(parts["day"])
    try:
        if "month" not in parts:
            is_next_month = day < today.day and "relative_month" not in parts
            month_start = (
                get_month_start(today, 1) if is_next_month else resolve_month(parts, today)
            )
            return Finding(month_start.replace(day=day))

        month = read_month(parts["month"])
        if month > 12:
            month, day = day, month
        if "year" in parts:
            return Finding(date(2000 + int(parts["year"]) % 100, month, day))
        has_passed = (month, day) < (today.month, today.day)
        next_occurrence = date(today.year + has_passed, month, day)
    except ValueError:
        return Finding(reason=EmptyReason.INVALID_VALUE)
    if has_passed and (next_occurrence - today).days > MAX_DAYS_AHEAD:
        return Finding(reason=EmptyReason.PAST_DATE)
    return Finding(next_occurrence)


def resolve_month(parts: Parts, today: date) -> date:
    """Return the first day of the month that `parts` name, by default the current one."""
    if "month" in parts:
        return get_month_start(today, (read_month(parts["month"]) - today.month) % 12)
    if "relative_month" in parts:
        return get_month_start(today, look_up_number(MONTH_OFFSETS, parts["relative_month"]))
    return today.replace(day=1)


def get_month_start(today: date, month_offset: int) -> date:
    year_offset, month_index = divmod(today.month - 1 + month_offset, 12)
    return date(today.year + year_offset, month_index + 1, 1)


def resolve_week_of_month(parts: Parts, weekday: int, today: date) -> Finding[date]:
    """Resolve "둘째 주 금요일" if the second Friday is also in the calendar's second row."""
    month_start = resolve_month(parts, today)
    weeks = calendar.Calendar().monthdayscalendar(month_start.year, month_start.month)
    is_last = parts["week_number"] == "마지막"
    index = -1 if is_last else look_up_number(WEEK_NUMBERS, parts["week_number"]) - 1
    days = [week[weekday] for week in weeks if week[weekday]]
    if days[index] != weeks[index][weekday]:
        return Finding(reason=EmptyReason.AMBIGUOUS_WEEK)
    return Finding(month_start.replace(day=days[index]))


def read_month(text: str) -> int:
    return int(text) if text.isdigit() else ENGLISH_MONTHS.split().index(text[:3]) + 1


def list_relative_dates(word: str, received_at: datetime) -> list[date]:
    """Return the dates that 내일 or a similar word can mean at `received_at`."""
    offset = look_up_number(DAY_OFFSETS, word)
    is_after_midnight = offset > 0 and received_at.hour < START_OF_DAY_HOUR
    offsets = [offset, offset - 1] if is_after_midnight else [offset]
    return [received_at.date() + timedelta(days=days) for days in offsets]


def resolve_relative_day(word: str, weekday: int | None, received_at: datetime) -> Finding[date]:
    dates = list_relative_dates(word, received_at)
    dates = [candidate for candidate in dates if candidate.weekday() == weekday] or dates
    return Finding(dates[0]) if len(dates) == 1 else Finding(reason=EmptyReason.AFTER_MIDNIGHT)


def contradicts_relative_day(parts: Parts, value: date, received_at: datetime) -> bool:
    word = parts.get("relative_day")
    return word is not None and value not in list_relative_dates(word, received_at)


def resolve_weekday(parts: Parts, weekday: int, today: date) -> Finding[date]:
    days_ahead = weekday - today.weekday()
    week_offset = look_up_number(WEEK_OFFSETS, parts["week"]) if "week" in parts else None
    is_sunday = today.weekday() == SUNDAY

    # On a Sunday, the week that starts tomorrow is 이번 주 to some people and 다음 주 to others.
    if week_offset:
        is_ambiguous = is_sunday
        days_ahead += 7 * week_offset
    elif week_offset == 0 and not is_sunday:
        is_ambiguous = False
    elif "is_next" in parts:
        # "Next Saturday" on a Monday can be in 5 days or in 12.
        is_ambiguous = days_ahead > 0 or is_sunday
        days_ahead += 7
    else:
        is_ambiguous = days_ahead == 0
        days_ahead %= 7

    if is_ambiguous:
        return Finding(reason=EmptyReason.AMBIGUOUS_WEEK)
    return Finding(today + timedelta(days=days_ahead))
