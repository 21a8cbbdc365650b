"""Finds date phrases, such as "다음 주 토요일(23일)", and splits them into their parts."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field

from danji.order_drafts.patterns import PICKUP_VERB, compile_keywords, mask_matches

KOREAN_WEEKDAYS = "월화수목금토일"
ENGLISH_WEEKDAYS = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
MONTH_NAME = (
    r"\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)(?![a-z])\.?"
)
ORDINAL = r"(?:st|nd|rd|th)"
DAY_NUMBER = r"3[01]|[0-2]?\d"
# "3일 전" and "3일 동안" are durations.
DURATION_SUFFIX = r" ?(?:전|간|동안|정도|째|차|기념|이내|안에|(?:까지 )?보관)"
# "1.5kg" and "1/2호" are not dates.
NO_UNIT = r"(?![\d.]*\s?(?:호|kg|cm|인|에|개|만|배|단|inch|%)|\d)"

DAY_OFFSETS = {
    r"(?:내일|낼) ?모[레래]|모레|이틀 ?[뒤후]|day after tomorrow": 2,
    r"내일|(?<![가-힣])낼(?![게께까])|tomorrow|\btmrw?\b": 1,
    r"오늘|금일|today|tonight": 0,
    r"글피|사흘 ?[뒤후]": 3,
    r"일주일 ?[뒤후]": 7,
}
WEEK_OFFSETS = {
    r"3 ?주 ?[뒤후]": 3,
    r"다다음 ?주|다담 ?주|2 ?주 ?[뒤후]": 2,
    r"다음 ?주말?|담 ?주|차주|next week": 1,
    r"이번 ?주말?|요번 ?주|금주|this week": 0,
}
MONTH_OFFSETS = {r"다음 ?달|담 ?달|next month": 1, r"이번 ?달|이달|this month": 0}

WEEK_NUMBERS = {"첫째|첫 ?번째|첫": 1, "둘째|두 ?번째": 2, "셋째|세 ?번째": 3, "넷째|네 ?번째": 4}
CHRISTMAS_DAYS = {"크리스마스 ?이브|christmas eve": 24, "크리스마스 ?(?:당일|날)|christmas day": 25}

# Each pattern names the parts that it yields. Earlier patterns take precedence.
TOKEN_PATTERNS = [
    compile_keywords(pattern)
    for pattern in [
        # "2027.01.30", "27년 1월 30일", "20270130"
        r"(?<![\d.])(?P<year>20\d\d|[23]\d(?=[년./]))(?:년|[./-]) ?(?P<month>\d\d?)(?:월|[./-]) ?"
        r"(?P<day>\d\d?)(?!\d)일?",
        r"(?<!\d)(?P<year>20\d\d|2\d)(?P<month>[01]\d)(?P<day>[0-3]\d)(?![\d원])",
        # "1월 30일", "Jan 30th", "30 January", "1/30"
        r"(?<!\d)(?P<month>\d\d?) ?월 ?(?P<day>\d\d?)(?![\d호주])(?: ?일(?!요일))?",
        rf"(?P<month>{MONTH_NAME}) ?(?P<day>\d\d?)(?!\d){ORDINAL}?(?:,? (?P<year>20\d\d))?",
        rf"(?<!\d)(?P<day>\d\d?){ORDINAL}? (?:of )?(?P<month>{MONTH_NAME})(?:,? (?P<year>20\d\d))?",
        rf"(?<![\d./-])(?P<month>\d\d?)(?:/|\. ?|-)(?P<day>\d\d?){NO_UNIT}"
        r"(?:/(?P<year>20\d\d))?일?",
        # "3일 뒤", "in 3 days"
        r"(?<!\d)(?P<day_count>\d\d?) ?일 ?(?:뒤|후)",
        r"\bin (?P<day_count>\d\d?) days",
        # The first day of "23~24일", then "24일", "the 24th" and "말일"
        rf"(?<![\d,])(?P<day>{DAY_NUMBER})(?= ?[~,] ?\d\d?일)",
        rf"(?<!\d)(?P<day>{DAY_NUMBER}) ?일(?!{DURATION_SUFFIX})",
        rf"(?:\bthe|(?<=day)) (?P<day>\d\d?){ORDINAL}(?! (?:birthday|anniversary|floor))",
        r"(?P<last_day>말일)",
        # The day before the date that was just mentioned
        rf"(?P<previous_day>전날|하루 전)(?=.{{0,15}}{PICKUP_VERB})",
        rf"(?P<christmas>{'|'.join(CHRISTMAS_DAYS)})",
        rf"(?P<relative_day>{'|'.join(DAY_OFFSETS)})",
        rf"(?P<week>{'|'.join(WEEK_OFFSETS)})",
        rf"(?P<week_number>{'|'.join(WEEK_NUMBERS)}|마지막) ?(?:주|(?=.요일))",
        rf"(?P<relative_month>{'|'.join(MONTH_OFFSETS)})",
        r"(?<!\d)(?P<month>1[0-2]|0?[1-9]) ?월(?!요일)",
        # "토요일", "next Saturday", "(토)"
        rf"(?P<weekday>[{KOREAN_WEEKDAYS}])(?:요일|욜|욀)",
        r"(?:\b(?P<is_next>next) )?\b(?P<weekday>mon|tue|wed|thu|fri|sat|sun)"
        r"(?:day|s|sday|nesday|rs?|rsday|urday)?\b",
        rf"(?:(?<![가-힣])|(?<=[일주]))(?P<short_weekday>[{KOREAN_WEEKDAYS}])(?![가-힣])",
    ]
]
PART_SEPARATOR = compile_keywords(r"(?:[ (),./\[\]]|인|에|\b(?:on|of|this)\b){0,6}")
DATE_PARTS = {
    "day",
    "day_count",
    "last_day",
    "previous_day",
    "christmas",
    "relative_day",
    "weekday",
}


@dataclass
class DatePhrase:
    start: int
    end: int
    # The text of each named group in TOKEN_PATTERNS.
    parts: dict[str, str] = field(default_factory=dict)

    @property
    def is_day(self) -> bool:
        """False for "2월" or "다음 주", and for "토" alone, which is ambiguous."""
        names = self.parts.keys()
        return bool(DATE_PARTS & names) or {"week", "short_weekday"} <= names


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
    return phrases


def list_tokens(text: str) -> Iterator[DatePhrase]:
    for pattern in TOKEN_PATTERNS:
        for match in pattern.finditer(text):
            parts = {name: value.lower() for name, value in match.groupdict().items() if value}
            yield DatePhrase(match.start(), match.end(), parts)
        text = mask_matches(text, pattern)


def look_up_number(numbers: dict[str, int], text: str) -> int:
    return next(number for pattern, number in numbers.items() if re.fullmatch(pattern, text))
