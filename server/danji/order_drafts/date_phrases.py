"""Finds date phrases, such as "다음 주 토요일(23일)", and splits them into their parts."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from danji.order_drafts.labels import compile_keywords

KOREAN_WEEKDAYS = "월화수목금토일"
ENGLISH_WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
ENGLISH_MONTHS = [
    "jan",
    "feb",
    "mar",
    "apr",
    "may",
    "jun",
    "jul",
    "aug",
    "sep",
    "oct",
    "nov",
    "dec",
]
MONTH_NAME = (
    r"\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?"
)
ORDINAL = r"(?:st|nd|rd|th)"
NO_UNIT = r"(?![\d.]*\s?(?:호|kg|cm|인|개|만|배|단|inch|%)|\d)"

DAY_OFFSETS = {
    r"내일 ?모레|낼 ?모레|모레|day after tomorrow": 2,
    r"내일|(?<![가-힣])낼(?![게께까])|tomorrow|\btmrw?\b": 1,
    r"오늘|금일|today|tonight": 0,
    r"글피": 3,
}
WEEK_OFFSETS = {
    r"다다음 ?주|다담 ?주": 2,
    r"다음 ?주|담 ?주|차주|next week": 1,
    r"이번 ?주|요번 ?주|금주|this week": 0,
}
MONTH_OFFSETS = {r"다음 ?달|담 ?달|next month": 1, r"이번 ?달|이달|this month": 0}

# Each pattern names the parts that it yields. Earlier patterns take precedence.
TOKEN_PATTERNS = [
    compile_keywords(pattern)
    for pattern in [
        r"(?<![\d.])(?P<year>20\d\d|[23]\d(?=[년.]))(?:년|[./-]) ?(?P<month>\d\d?)(?:월|[./-]) ?"
        r"(?P<day>\d\d?)(?!\d)일?",
        r"(?<!\d)(?P<year>20\d\d)(?P<month>[01]\d)(?P<day>[0-3]\d)(?!\d)",
        r"(?<!\d)(?P<month>\d\d?) ?월 ?(?P<day>\d\d?)(?!\d)(?: ?일(?!요일))?",
        rf"(?P<month>{MONTH_NAME}) ?(?P<day>\d\d?)(?!\d){ORDINAL}?(?:,? (?P<year>20\d\d))?",
        rf"(?<!\d)(?P<day>\d\d?){ORDINAL}? (?:of )?(?P<month>{MONTH_NAME})(?:,? (?P<year>20\d\d))?",
        rf"(?<![\d./-])(?P<month>\d\d?)(?:/|\. ?|-)(?P<day>\d\d?){NO_UNIT}"
        r"(?:/(?P<year>20\d\d))?일?",
        r"(?<!\d)(?P<day_count>\d\d?) ?일 ?(?:뒤|후)|\bin (?P<english_day_count>\d\d?) days",
        r"(?<![\d,])(?P<day>\d\d?) ?일(?! ?(?:전|간|동안|정도|째|차|기념|이내|안에|까지 보관))",
        rf"\bthe (?P<day>\d\d?){ORDINAL}(?! (?:birthday|anniversary|floor))",
        rf"(?P<relative_day>{'|'.join(DAY_OFFSETS)})",
        rf"(?P<week>{'|'.join(WEEK_OFFSETS)})",
        rf"(?P<relative_month>{'|'.join(MONTH_OFFSETS)})",
        rf"(?P<weekday>[{KOREAN_WEEKDAYS}])(?:요일|욜)",
        r"(?:\b(?P<is_next>next) )?\b(?P<weekday>mon|tue|wed|thu|fri|sat|sun)"
        r"(?:day|s|sday|nesday|rs?|rsday|urday)?\b",
        rf"(?:(?<![가-힣])|(?<=[일주]))(?P<short_weekday>[{KOREAN_WEEKDAYS}])(?![가-힣])",
    ]
]
PART_SEPARATOR = compile_keywords(r"(?:[ (),./\[\]]|인|\b(?:on|of|this)\b){0,6}")
DATE_PARTS = {"day", "day_count", "english_day_count", "relative_day", "weekday"}


@dataclass
class DatePhrase:
    start: int
    end: int
    # The text of each named group in TOKEN_PATTERNS.
    parts: dict[str, str] = field(default_factory=dict)


def list_date_phrases(text: str) -> list[DatePhrase]:
    phrases: list[DatePhrase] = []
    for token in sorted(list_tokens(text), key=lambda token: token.start):
        previous = phrases[-1] if phrases else None
        if (
            previous
            and previous.parts.keys().isdisjoint(token.parts)
            and PART_SEPARATOR.fullmatch(text, previous.end, token.start)
        ):
            previous.parts |= token.parts
            previous.end = token.end + text.startswith(")", token.end)
        else:
            phrases.append(token)
    return [phrase for phrase in phrases if names_a_day(phrase)]


def list_tokens(text: str) -> Iterator[DatePhrase]:
    for pattern in TOKEN_PATTERNS:
        for match in pattern.finditer(text):
            parts = {name: value.lower() for name, value in match.groupdict().items() if value}
            yield DatePhrase(match.start(), match.end(), parts)
        text = pattern.sub(lambda match: "_" * len(match[0]), text)


def names_a_day(phrase: DatePhrase) -> bool:
    # "토" alone is too short to trust; "담주 토" is not.
    return (
        bool(DATE_PARTS & phrase.parts.keys()) or {"week", "short_weekday"} <= phrase.parts.keys()
    )


def look_up_offset(offsets: dict[str, int], text: str) -> int:
    return next(offset for pattern, offset in offsets.items() if re.fullmatch(pattern, text))
