"""Finds the pickup date and time among all the dates and times that a text mentions."""

from datetime import date, datetime, time
from itertools import dropwhile
from typing import TypeVar

from danji.order_drafts.date_phrases import list_date_phrases
from danji.order_drafts.dates import inherit_context, resolve_date
from danji.order_drafts.findings import Finding
from danji.order_drafts.labels import Topic, compile_keywords
from danji.order_drafts.mentions import Mention, build_mention, choose_finding
from danji.order_drafts.phones import PHONE
from danji.order_drafts.sections import Section
from danji.order_drafts.times import TIME, list_times

T = TypeVar("T")

OCCASION = r"생일|생신|기념일|파티|행사|결혼식|모임|약속|돌잔치|birthday|party|wedding|anniversary"
OTHER_EVENT_BEFORE = compile_keywords(
    rf"(?:(?:{OCCASION}|입금|퇴근|통화)(?:[은는이가]| is| is on| is at)|지난 ?주?|저번 ?주?"
    r"|\blast) ?$"
    r"|(?:pay|transfer|deposit|call)\w*(?: \w+){0,2} $"
)
OTHER_EVENT_AFTER = compile_keywords(
    r"^\S{0,3} ?(?:_+\S{0,2} )?(?:중으?로 |안에 |바로 )?"
    r"(?:입금|이체|송금|전화|연락|문의|퇴근|끝나|보내"
    r"|(?:주문|예약)(?:하면|해도|했|한 ))"
    rf"|^(?:[이가]| is) (?:\S+ ){{0,2}}(?:{OCCASION})|^도 (?:좋은|수고)|^ 하루"
)
QUESTION_AFTER = compile_keywords(r"^[^.!?\n]*(?:\?|[나까]요|한가요)\W*$")


def find_pickup_date(dated_sections: list[tuple[Section, datetime]]) -> Finding[date]:
    mentions = []
    previous_parts: dict[str, str] = {}
    for section, received_at in dated_sections:
        text = get_pickup_text(section)
        for phrase in list_date_phrases(TIME.sub(lambda match: "_" * len(match[0]), text)):
            parts = inherit_context(phrase.parts, previous_parts)
            finding = resolve_date(parts, received_at)
            span = (phrase.start, phrase.end)
            mentions.append(build_mention(finding, text, span, is_labelled=section.is_labelled))
            previous_parts = parts
    return choose_pickup_finding(mentions)


def find_pickup_time(sections: list[Section]) -> Finding[time]:
    mentions = []
    for section in sections:
        text = get_pickup_text(section)
        for finding, span in list_times(text):
            mentions.append(build_mention(finding, text, span, is_labelled=section.is_labelled))
    return choose_pickup_finding(mentions)


def get_pickup_text(section: Section) -> str:
    return PHONE.sub("#", section.text) if section.is_about(Topic.PICKUP, Topic.UNLABELLED) else ""


def choose_pickup_finding(mentions: list[Mention[T]]) -> Finding[T]:
    mentions = [mention for mention in mentions if not is_about_other_event(mention)]
    # Customers ask about some days before they settle on one.
    answers = list(dropwhile(lambda mention: QUESTION_AFTER.search(mention.after), mentions))
    return choose_finding(answers or mentions)


def is_about_other_event(mention: Mention[T]) -> bool:
    after = TIME.sub("_", mention.after)
    return bool(OTHER_EVENT_BEFORE.search(mention.before) or OTHER_EVENT_AFTER.search(after))
