"""Reads times of day: 3시 반, 오후 두시, 14:30, 3pm, 정오."""

import re
from datetime import time

from danji.order_drafts.context import Context
from danji.order_drafts.findings import EmptyReason, Finding
from danji.order_drafts.patterns import compile_keywords

KOREAN_HOURS = "한|두|세|네|다섯|여섯|일곱|여덟|아홉|열|열한|열두"
ENGLISH_HOURS = "one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve"
HOUR_WORDS = {
    word: hour
    for words in (KOREAN_HOURS, ENGLISH_HOURS)
    for hour, word in enumerate(words.split("|"), start=1)
}
SPOKEN_MINUTES = {
    "십": 10,
    "십오": 15,
    "이십": 20,
    "삼십": 30,
    "사십": 40,
    "사십오": 45,
    "오십": 50,
}
MINUTE_WORDS = SPOKEN_MINUTES | {"반": 30, "half": 30, "quarter": 15}
MORNING = compile_keywords(r"오전|아침|a\.?m|morning")
EVENING = compile_keywords(r"오후|저녁|밤|낮|점심|퇴근|p\.?m|afternoon|evening|night")

PERIOD_BEFORE = (
    r"(?:오전|아침|오후|저녁|밤|낮|점심|퇴근 ?(?:후|하고)|\b[ap]m|morning|afternoon|evening)"
    r"(?:에| at)? ?"
)
PERIOD_AFTER = r" ?(?:[ap]\.?m\b\.?|[ap]m(?![a-z])|in the (?:morning|afternoon|evening))"
# "3시", "두시 반", "3시 10분 전". "2시간" and "1시트" are not times.
KOREAN_TIME = (
    rf"(?P<korean_hour>(?<!\d)\d\d?|(?:(?<![가-힣])|(?<=[후전녁낮일욜]))(?:{KOREAN_HOURS}))"
    r" ?시(?![간트작즌럽])"
    r"(?: ?(?P<korean_minute>반(?![죽드영짝])|\d\d?(?= ?분)|[0-5]0(?![\d가-힣])|[0-5]0(?=쯤|에)"
    rf"|(?:{'|'.join(SPOKEN_MINUTES)})(?= ?분)) ?(?:분(?P<is_before> ?전(?!화))?)?)?"
)
# "14:30", "6.30pm", "3pm", "3 o'clock", "at 3", "around 5", "PM 2"
CLOCK_TIME = (
    r"(?<![\d:])(?P<hour>\d\d?)"
    rf"(?: ?[:;] ?(?P<minute>\d\d)(?!\d)(?::00)?|\.(?P<dotted_minute>\d\d)(?={PERIOD_AFTER})"
    rf"|(?={PERIOD_AFTER}| o'clock|ish\b)"
    r"|(?:(?<=(?:at|pm) \d)|(?<=at \d\d)|(?<=around \d)|(?<=around \d\d))"
    r"(?![\w/:-]| (?:people|cm)))"
)
# "half past three", "at four"
SPOKEN_TIME = (
    rf"\b(?:(?P<spoken_minute>half|quarter) past|at|around) (?P<spoken_hour>{ENGLISH_HOURS})\b"
)
TIME = compile_keywords(
    rf"(?:{PERIOD_BEFORE})?(?:{KOREAN_TIME}|{CLOCK_TIME}|{SPOKEN_TIME})(?:{PERIOD_AFTER})?",
    r"(?P<noon>정오|\bnoon\b|\bmidday)",
)
# "2시~4시", "3시 이후". The "~" of "3시~" alone is only a friendly tone.
RANGE_AFTER = compile_keywords(
    r"^ ?(?:~ ?(?:오[전후] ?)?\d|-\s?\d\d?(?:시|:|[ap]m| [ap]m)|부터|에서 ?\S+ ?시(?!\S*로)"
    r"|이후|이전|전(?:에|까지)|넘어|지나|사이|to \d|or later)",
)
# "2~4시", "2, 3시", "between 2 and 4pm", "늦어도 4시"
RANGE_BEFORE = compile_keywords(
    r"(?:[\d시분반m] ?[~-]|(?<![\w-])\d\d? ?(?:,|to|or|and)|after|before|between|부터|늦어도) ?$"
)


def is_in_range(context: Context) -> bool:
    return bool(RANGE_AFTER.search(context.after) or RANGE_BEFORE.search(context.before))


def read_time(match: re.Match[str]) -> Finding[time]:
    if match["noon"]:
        return Finding(time(12))
    hour_text = match["korean_hour"] or match["hour"] or match["spoken_hour"]
    minute_texts = match.group("korean_minute", "minute", "dotted_minute", "spoken_minute")
    minute_text = next(filter(None, minute_texts), "0")
    hour = HOUR_WORDS.get(hour_text.casefold()) or int(hour_text)
    minute = MINUTE_WORDS.get(minute_text.casefold()) or int(minute_text)
    if not 1 <= hour <= 23 or minute > 59:
        return Finding(reason=EmptyReason.INVALID_VALUE)

    if MORNING.search(match[0]):
        # Nobody means midnight by "오전 12시", but some mean noon and some mistype 11.
        if hour >= 12:
            return Finding(reason=EmptyReason.MORNING_OR_EVENING)
    elif hour <= 7 or (hour < 12 and is_evening(match[0], hour)):
        hour += 12
    elif hour in (8, 9) and not hour_text.startswith("0"):
        return Finding(reason=EmptyReason.MORNING_OR_EVENING)

    if match["is_before"]:
        hour, minute = divmod(hour * 60 - minute, 60)
    return Finding(time(hour, minute))


def is_evening(text: str, hour: int) -> bool:
    is_late_morning = hour >= 10 and ("낮" in text or "점심" in text)
    return bool(EVENING.search(text)) and not is_late_morning
