"""Finds the pickup date and time among all the dates and times that a text mentions."""

from datetime import date, datetime, time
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


def find_pickup_date(sections: list[Section], received_at: datetime) -> Finding[date]:
    mentions = []
    previous_parts: dict[str, str] = {}
    for text, is_labelled in list_pickup_texts(sections):
        text_without_times = TIME.sub(lambda match: "_" * len(match[0]), text)
        for phrase in list_date_phrases(text_without_times):
            parts = inherit_context(phrase.parts, previous_parts)
            mentions.append(
                build_mention(
                    resolve_date(parts, received_at),
                    text,
                    (phrase.start, phrase.end),
                    is_labelled=is_labelled,
                )
            )
            previous_parts = parts
    return choose_pickup_finding(mentions)


def find_pickup_time(sections: list[Section]) -> Finding[time]:
    return choose_pickup_finding(
        [
            build_mention(finding, text, span, is_labelled=is_labelled)
            for text, is_labelled in list_pickup_texts(sections)
            for finding, span in list_times(text)
        ]
    )


def list_pickup_texts(sections: list[Section]) -> list[tuple[str, bool]]:
    return [
        (PHONE.sub("#", section.text), section.is_labelled)
        for section in sections
        if section.is_about(Topic.PICKUP, Topic.UNLABELLED)
    ]


def choose_pickup_finding(mentions: list[Mention[T]]) -> Finding[T]:
    return choose_finding([mention for mention in mentions if not is_about_other_event(mention)])


def is_about_other_event(mention: Mention[T]) -> bool:
    after = TIME.sub("_", mention.after)
    return bool(OTHER_EVENT_BEFORE.search(mention.before) or OTHER_EVENT_AFTER.search(after))
