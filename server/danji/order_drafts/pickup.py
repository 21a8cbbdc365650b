"""Finds the pickup date and time among all the dates and times that a text mentions."""

import re
from datetime import date, time, timedelta
from itertools import dropwhile
from typing import TypeVar

from danji.order_drafts.context import Context, get_context
from danji.order_drafts.date_phrases import DatePhrase, list_date_phrases
from danji.order_drafts.dates import inherit_context, resolve_date
from danji.order_drafts.findings import EmptyReason, Finding
from danji.order_drafts.labels import Topic
from danji.order_drafts.mentions import Mention, choose_finding
from danji.order_drafts.patterns import compile_keywords, mask_matches, mask_spans
from danji.order_drafts.phones import PHONE
from danji.order_drafts.sections import Section
from danji.order_drafts.times import TIME, is_in_range, read_time

T = TypeVar("T")

OCCASION = (
    r"생일|생신|기념일|파티|행사|결혼식|예식|모임|약속|회식|식사|잔치|졸업식|수업|기차|비행기"
    r"|birthday|party|wedding|anniversary|dinner"
)
OTHER_EVENT_BEFORE = compile_keywords(
    # "생일이 25일", "the party is at 7"
    rf"(?:{OCCASION}|입금|퇴근|통화)(?:[은는이가]| is| is on| is at| starts at) ?$",
    r"(?:지난 ?[주달]?|저번 ?[주달]?|작년|\blast) ?$",
    r"(?:pay|transfer|deposit|call)\w*(?: \w+){0,2} $",
)
OTHER_EVENT_AFTER = compile_keywords(
    # "오늘 입금할게요", "12시 전에는 전화 못 받아요", "토요일에 주문했던"
    r"^\S{0,3} ?(?:_+\S{0,2} )?(?:(?:중으?로|안에|바로|다시|전에는?|이후에|사진) )?"
    r"(?:입금|이체|송금|전화|연락|문의|답장|퇴근(?! ?(?:후|하고|길))|출근|끝나|보내|알려|말씀|정해"
    r"|(?:주문|예약)(?:하면|해도|했)|주문한 |픽업(?:했|한 )|받았|받은|먹었)",
    # "25일이 엄마 생신", "7시에 파티가 있어서"
    rf"^(?:[이가]| is) (?:\S+ ){{0,2}}(?:{OCCASION})|^에? (?:{OCCASION})[이가라]",
    r"^도 (?:좋은|수고)|^ 하루",
)
# "생일이 목요일이라 그날 7시에 갈게요"
SAME_DAY_AFTER = compile_keywords(r"^\S{0,5} (?:그 ?날|당일)")
QUESTION_AFTER = compile_keywords(r"^[^.!?\n]*(?:\?|[나까]요|한가요)\W*$")
# "하루 미룰게요" and "30분만 늦춰주세요" invalidate the earlier value without giving a new one.
SHIFT_VERB = r".{0,6}(?:미[뤄룰]|당[겨길]|늦[춰출])"
DATE_SHIFT = compile_keywords(rf"(?:하루|이틀|일주일|한 ?주){SHIFT_VERB}")
TIME_SHIFT = compile_keywords(rf"(?:\d분|[\d한두] ?시간){SHIFT_VERB}")
# re.IGNORECASE matches these as ASCII letters, but the tables of words do not.
ASCII_LOOKALIKES = str.maketrans("ıİſ", "iIs")
DATE_LABEL = compile_keywords(r"날|일[자정]?$|date")
TIME_LABEL = compile_keywords(r"시[간각]|time")
# Under a label, digits need no unit: "날짜: 0123", "시간: 오후 3", "시간: 1430".
BARE_DATE = re.compile(r"(?:(?P<month>[01]\d)(?=\d\d))?(?P<day>\d\d?)")
BARE_TIME = re.compile(r"(?P<hour>(?:오[전후] ?)?\d\d??)(?P<minute>\d\d)?")


def find_pickup_date(sections: list[Section]) -> Finding[date]:
    mentions: list[Mention[date]] = []
    previous_parts: dict[str, str] = {}
    for section in sections:
        text = mask_matches(get_pickup_text(section), TIME)
        mentions += list_shifts(section, DATE_SHIFT)
        for phrase in list_date_phrases(text):
            context = get_context(text, (phrase.start, phrase.end))
            parts = inherit_context(phrase.parts, previous_parts)
            if "previous_day" in parts and mentions:
                mentions[-1] = Mention(get_previous_day(mentions[-1].finding), section, context)
            elif phrase.is_day:
                mentions.append(Mention(resolve_date(parts, section.received_at), section, context))
            if sets_context(phrase, context):
                previous_parts = parts
    # A past date beside another one is a birth date or an earlier order.
    upcoming_mentions = [
        item for item in mentions if item.finding.reason is not EmptyReason.PAST_DATE
    ]
    finding = choose_pickup_finding(upcoming_mentions)
    return choose_pickup_finding(mentions) if finding == Finding() else finding


def get_previous_day(finding: Finding[date]) -> Finding[date]:
    return Finding(finding.value - timedelta(days=1)) if finding.value else finding


def sets_context(phrase: DatePhrase, context: Context) -> bool:
    """Return whether a later "20일" or "수요일" lies in the month or week of `phrase`."""
    if phrase.is_day:
        return True
    return "short_weekday" not in phrase.parts and not is_about_other_event(context)


def find_pickup_time(sections: list[Section]) -> Finding[time]:
    mentions: list[Mention[time]] = []
    for section in sections:
        mentions += list_shifts(section, TIME_SHIFT)
        text = get_pickup_text(section)
        # With dates hidden, "Jan 5, 2pm" does not look like the range "5, 2pm".
        phrases = list_date_phrases(mask_matches(text, TIME))
        text = mask_spans(text, [(phrase.start, phrase.end) for phrase in phrases])
        for match in TIME.finditer(text):
            context = get_context(text, match.span())
            is_range = is_in_range(context)
            finding = Finding[time](reason=EmptyReason.TIME_RANGE) if is_range else read_time(match)
            mentions.append(Mention(finding, section, context))
    return choose_pickup_finding(mentions)


def list_shifts(section: Section, pattern: re.Pattern[str]) -> list[Mention[T]]:
    return [
        Mention(Finding(reason=EmptyReason.SEVERAL_VALUES), section, Context(after=shift))
        for shift in pattern.findall(section.text)
    ]


def get_pickup_text(section: Section) -> str:
    if not section.is_about(Topic.PICKUP, Topic.UNLABELLED):
        return ""
    asks_date, asks_time = DATE_LABEL.search(section.label), TIME_LABEL.search(section.label)
    if asks_date and not asks_time and (match := BARE_DATE.fullmatch(section.text)):
        return f"{match['month']}월 {match['day']}일" if match["month"] else f"{match['day']}일"
    if asks_time and not asks_date and (match := BARE_TIME.fullmatch(section.text)):
        return f"{match['hour']}:{match['minute'] or '00'}"
    return PHONE.sub("#", section.text).translate(ASCII_LOOKALIKES)


def choose_pickup_finding(mentions: list[Mention[T]]) -> Finding[T]:
    mentions = [mention for mention in mentions if not is_about_other_event(mention.context)]
    # Customers ask about some days before they choose one.
    stated_mentions = list(
        dropwhile(lambda item: QUESTION_AFTER.search(item.context.after), mentions)
    )
    return choose_finding(stated_mentions or mentions)


def is_about_other_event(context: Context) -> bool:
    if SAME_DAY_AFTER.search(context.after):
        return False
    return bool(
        OTHER_EVENT_BEFORE.search(context.before) or OTHER_EVENT_AFTER.search(context.after)
    )
