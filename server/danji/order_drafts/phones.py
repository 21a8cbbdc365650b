"""Finds the orderer's mobile phone number."""

import re

from danji.core.phones import parse_mobile_phone
from danji.order_drafts.context import get_context
from danji.order_drafts.findings import EmptyReason, Finding
from danji.order_drafts.labels import Topic
from danji.order_drafts.mentions import Mention, choose_finding
from danji.order_drafts.people import is_about_other_person
from danji.order_drafts.sections import Section

DIGIT_SEPARATOR = r"[-. )/_]{0,3}"
# "010", "(010", "+82 10", "+82 (0)10"
PREFIX = rf"(?<!\d)(?:\(?\+?82{DIGIT_SEPARATOR}(?:\(0\)|0)? ?|\(?0)1[016789]"
# A digit too few or too many still matches, so that the draft can report an invalid number.
WRITTEN_PHONE = rf"{PREFIX}{DIGIT_SEPARATOR}\d{{3,4}}{DIGIT_SEPARATOR}\d{{3,5}}(?!\d)"
SPOKEN_DIGITS = "공영일이삼사오육칠팔구"
SPOKEN_DIGIT_VALUES = str.maketrans(SPOKEN_DIGITS, "00123456789")
# "공일공 오오오공 0132"
SPOKEN_PHONE = rf"[공영]일[공영](?:[-. ]{{0,3}}[{SPOKEN_DIGITS}0-9]{{4}}){{2}}"
PHONE = re.compile(f"(?:{WRITTEN_PHONE}|{SPOKEN_PHONE})")


def find_phone(sections: list[Section]) -> Finding[str]:
    mentions = [
        Mention(read_phone(match[0]), section, get_context(section.text, match.span()))
        for section in sections
        if section.is_about(Topic.PHONE, Topic.NAME, Topic.UNLABELLED)
        for match in PHONE.finditer(section.text)
    ]
    return choose_finding(
        [mention for mention in mentions if not is_about_other_person(mention.context)]
    )


def read_phone(text: str) -> Finding[str]:
    phone = parse_mobile_phone(re.sub(r"[^\d+]", "", text.translate(SPOKEN_DIGIT_VALUES)))
    return Finding(phone) if phone else Finding(reason=EmptyReason.INVALID_VALUE)
