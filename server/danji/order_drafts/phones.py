import re

from danji.core.phones import parse_mobile_phone
from danji.order_drafts.findings import EmptyReason, Finding
from danji.order_drafts.labels import OTHER_PERSON, Topic, compile_keywords
from danji.order_drafts.mentions import build_mention, choose_finding
from danji.order_drafts.sections import Section

GAP = r"[-. )/]{0,3}"
SPOKEN_DIGITS = "공영일이삼사오육칠팔구"
SPOKEN_DIGIT_VALUES = str.maketrans(SPOKEN_DIGITS, "00123456789")
SPOKEN_GROUP = rf"[-. ]{{0,3}}[{SPOKEN_DIGITS}0-9]{{4}}"
PHONE = re.compile(
    rf"(?<!\d)(?:\(?\+?82{GAP}(?:\(0\)|0)? ?|\(?0)1[016789]{GAP}\d{{3,4}}{GAP}\d{{3,5}}(?!\d)"
    rf"|[공영]일[공영]{SPOKEN_GROUP}{SPOKEN_GROUP}"
)
OTHER_NUMBER_BEFORE = compile_keywords(
    rf"(?:{OTHER_PERSON}|영수증|receipt|(?:친구|동생|남편|아내|언니|엄마|어머니) ?(?:번호|연락처))"
    r"(?:(?!제 |저는|주문자|예약자|\bmy )[^.!?\n\d])*$"
)


def find_phone(sections: list[Section]) -> Finding[str]:
    mentions = [
        build_mention(
            read_phone(match[0]),
            section.text,
            match.span(),
            is_labelled=section.is_about(Topic.PHONE),
        )
        for section in sections
        if section.is_about(Topic.PHONE, Topic.NAME, Topic.UNLABELLED)
        for match in PHONE.finditer(section.text)
    ]
    return choose_finding(
        [item for item in mentions if not OTHER_NUMBER_BEFORE.search(item.before)]
    )


def read_phone(text: str) -> Finding[str]:
    phone = parse_mobile_phone(re.sub(r"[^\d+]", "", text.translate(SPOKEN_DIGIT_VALUES)))
    return Finding(phone) if phone else Finding(reason=EmptyReason.INVALID_VALUE)
