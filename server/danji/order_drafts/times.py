"""Reads times of day: 3시 반, 오후 두시, 14:30, 3pm, 정오."""

import re
from collections.abc import Iterator
from datetime import time

from danji.order_drafts.findings import EmptyReason, Finding
from danji.order_drafts.labels import compile_keywords

HOUR_WORDS = ["한", "두", "세", "네", "다섯", "여섯", "일곱", "여덟", "아홉", "열", "열한", "열두"]
MINUTE_WORDS = {"십": 10, "십오": 15, "이십": 20, "삼십": 30, "사십": 40, "사십오": 45, "오십": 50}
MORNING = compile_keywords(r"오전|아침|a\.?m|morning")
EVENING = compile_keywords(r"오후|저녁|밤|낮|점심|퇴근|p\.?m|afternoon|evening|night")

PERIOD_BEFORE = (
    r"(?:(?:오전|아침|오후|저녁|밤|낮|점심|\b[ap]m|morning|afternoon|evening)(?:에| at)? ?)?"
)
PERIOD_AFTER = r" ?(?:[ap]\.?m\b\.?|[ap]m(?![a-z])|in the (?:morning|afternoon|evening))"
RANGE_START = r"(?:(?P<range_start>(?<![\d/.:-])\d{1,2}) ?(?:~|-|,|to|or|and) ?)?"
KOREAN_TIME = (
    rf"(?P<korean_hour>(?<!\d)\d{{1,2}}|(?<![가-힣])(?:{'|'.join(reversed(HOUR_WORDS))})"
    rf"|(?<=[후전녁낮])(?:{'|'.join(reversed(HOUR_WORDS))})) ?시(?![간트작즌럽])"
    rf"(?: ?(?P<korean_minute>반(?![죽드영짝])|\d{{1,2}}(?= ?분)|[0-5]0(?![\d가-힣])"
    rf"|(?:{'|'.join(MINUTE_WORDS)})(?= ?분)) ?분?(?P<is_before> ?전\b)?)?"
)
CLOCK_TIME = (
    rf"(?<![\d:])(?P<hour>\d{{1,2}})"
    r"(?: ?: ?(?P<minute>\d\d)(?!\d)(?::00)?|\.(?P<dotted_minute>\d\d)"
    rf"(?={PERIOD_AFTER})|(?={PERIOD_AFTER}| o'clock)|(?<=at \d)(?![\w/:-])|(?<=at \d\d)"
    r"(?![\w/:-]))"
    rf"(?:{PERIOD_AFTER})?"
)
TIME = compile_keywords(
    rf"{PERIOD_BEFORE}{RANGE_START}(?:{KOREAN_TIME}|{CLOCK_TIME})|(?P<noon>정오|\bnoon\b|\bmidday)"
)
OPEN_RANGE_AFTER = compile_keywords(
    r"^ ?(?:~(?![~!^]|$| ?[가-힣])|-\s?\d|부터|에서 ?\S+ ?시|이후|이전|전에|넘어|지나|사이"
    r"|to \d|or later)"
)
OPEN_RANGE_BEFORE = compile_keywords(
    r"(?:(?:[\d시분반m] ?[~-])|after|before|between|부터|시에서) ?$"
)


def list_times(text: str) -> Iterator[tuple[Finding[time], tuple[int, int]]]:
    for match in TIME.finditer(text):
        is_range = (
            match["range_start"]
            or OPEN_RANGE_AFTER.search(text[match.end() : match.end() + 20])
            or OPEN_RANGE_BEFORE.search(text[max(match.start() - 10, 0) : match.start()])
        )
        yield Finding(reason=EmptyReason.TIME_RANGE) if is_range else read_time(match), match.span()


def read_time(match: re.Match[str]) -> Finding[time]:
    if match["noon"]:
        return Finding(time(12))
    hour_text = match["korean_hour"] or match["hour"]
    hour = int(hour_text) if hour_text.isdigit() else HOUR_WORDS.index(hour_text) + 1
    minute = read_minute(match["korean_minute"] or match["minute"] or match["dotted_minute"] or "0")
    if not 1 <= hour <= 23 or minute > 59:
        return Finding(reason=EmptyReason.INVALID_VALUE)

    if MORNING.search(match[0]):
        # Nobody means midnight by "오전 12시", but some mean noon and some mistype 11.
        if hour >= 12:
            return Finding(reason=EmptyReason.MORNING_OR_EVENING)
    elif hour <= 7 or (hour < 12 and is_evening(match[0], hour)):
        hour += 12
    elif hour_text in ("8", "9", "여덟", "아홉"):
        return Finding(reason=EmptyReason.MORNING_OR_EVENING)

    if match["is_before"]:
        hour, minute = divmod(hour * 60 - minute, 60)
    return Finding(time(hour, minute))


def is_evening(text: str, hour: int) -> bool:
    is_late_morning = hour >= 10 and ("낮" in text or "점심" in text)
    return bool(EVENING.search(text)) and not is_late_morning


def read_minute(text: str) -> int:
    if text == "반":
        return 30
    return MINUTE_WORDS.get(text) or int(text)
