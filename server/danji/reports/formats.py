from datetime import date, datetime

from danji.core.clock import SEOUL
from danji.reports.texts import TEXTS
from danji.shops.models import Language


def format_date(value: date, language: Language) -> str:
    """Format a date, or the Seoul date of a timestamp, with its weekday."""
    day = value.astimezone(SEOUL) if isinstance(value, datetime) else value
    texts = TEXTS[language]
    return texts.date_pattern.format(date=day, weekday=texts.weekdays[day.weekday()])


def format_time(value: datetime) -> str:
    return f"{value.astimezone(SEOUL):%H:%M}"


def format_won(amount: int, language: Language) -> str:
    return TEXTS[language].won_pattern.format(amount)
