"""Finds the lettering in free text, quoted or not."""

import re
from dataclasses import dataclass

from danji.order_drafts.context import get_context
from danji.order_drafts.patterns import LETTERING_WORD, PICKUP_VERB, Span, compile_keywords
from danji.order_drafts.phones import PHONE
from danji.order_drafts.wording import (
    GREETING,
    QUOTATION,
    REQUEST,
    STYLE,
    extract_wording,
    read_quotation,
)

# A quotation is the lettering only next to one of these cues, or on a line of its own.
CUE_BEFORE = compile_keywords(
    rf"(?:{LETTERING_WORD}|케이크 ?위?에|위에|lettering|message|writ|say|text|read|put|words)"
    r"[^.!?\"]{0,25}$",
    r"(?:말고|아니고|아니라|대신) $",
)
CUE_AFTER = compile_keywords(
    rf"^ ?(?:이?라고|이?라는|으?로|이렇게)? ?(?:{LETTERING_WORD}|써|넣어|적어|새겨)",
    r"^ (?:written|on (?:it|top|the))",
)
OTHER_SURFACE_BEFORE = compile_keywords(
    r"(?:카드|토퍼|편지|판에|판 ?문구|card|topper|board)[^.!?,\"]{0,15}$"
)

# Unquoted wording ends at a request, or where the sentence turns to another field.
NEXT_FIELD = (
    r"(?:(?:제 )?(?:이름|성함|연락처|번호|예약자|픽업|날짜|맛|색상?|배경색?|사이즈|초)[은는]?[ :]"
    rf"|{PHONE.pattern}"
    rf"|(?:\d\d?[월/일]|.요일|내일|모레|[이다][번음] ?주).{{0,20}}(?:{PICKUP_VERB}|예약))"
)
WORDING_END = (
    rf"(?: ?{REQUEST}| (?:써|넣어|적어) ?주|(?<=[a-z!]) 해 ?주"
    r"| 부탁(?:드|해요|합)| ?입니[다당]| 이?요\b| 이[고구]요?\b"
    r"|(?<=[~!]) 감사합니다"
    rf"|(?:(?<=[해자어야])[고구]요?|이[고구]요?)?[,./]? #?{NEXT_FIELD}|$)"
)
MANNER_ADVERB = r"(?:그냥 |간단하게 |짧게 |영어로 |한글로 )"
WRITE_REQUEST = r" ?이?라고 ?(?:써|넣어|적어|새겨)"
ENGLISH_END = r"(?= on (?:it|top|the)|,? please|(?<!\bDr)(?<!\bMr)(?<!\bMs)\.(?: |$)|$)"
UNQUOTED_PATTERNS = [
    re.compile(pattern, re.IGNORECASE)
    for pattern in [
        # "문구는 사랑해로 해주세요", "문구 늘 고마워, 맛 바닐라"
        rf"{LETTERING_WORD}(?:[은는를]| ?:) ?{MANNER_ADVERB}?(?P<text>\w.{{0,59}}?){WORDING_END}",
        r"(?:문구|레터링) (?!케|문구|추가|변경|수정|\d호|\S+[은는] )"
        rf"(?P<text>\w.{{0,59}}?){WORDING_END}",
        # "케이크 위에 사랑해라고 써주세요"
        rf"(?:케이크 ?위?에는?|위에는?) (?P<text>.{{1,40}}?){WRITE_REQUEST}",
        # "사랑해라고 써주세요" as a sentence of its own
        rf"(?:^|(?<=\. )|(?<=[할갈]게요 ))(?P<text>[^.]{{1,30}}?){WRITE_REQUEST}",
        # "세영아 생일 축하해" as an unlabelled answer
        r"^(?P<text>[가-힣]{2}[아야] (?:생일 ?)?(?:축하|사랑)해[!~♥♡]*)$",
        # "it should say Best Boss", "write Happy 30th on top"
        r"(?:(?:lettering|message|text):|(?:should|to) (?:say|read):?|(?:lettering|message) should"
        rf" be|write(?= (?-i:[A-Z]))) (?P<text>.{{1,60}}?){ENGLISH_END}",
    ]
]
# Unquoted text with one of these describes the lettering or the order: "심플하게", "흰색".
DESCRIPTION = compile_keywords(
    STYLE,
    r"영어|한글|사진|없이|없어|필요 ?없|안 ?(?:넣|해|써)|나중에|따로|아직|가능|[나까]요|게$",
    r"픽업|예약|주문|안녕하세요|[할갈]게요|주시고|\d ?시\b|쪽$",
)
# Unquoted text that ends politely is addressed to the shop, unless it is a greeting.
POLITE_ENDING = compile_keywords(r"(?:[요용죠]|니[다당]|는데|ㅠ|ㅜ|\?)[\Wㅎㅋ]*$")


@dataclass(frozen=True)
class SentenceLettering:
    wording: str
    span: Span


def list_sentence_letterings(text: str) -> list[SentenceLettering]:
    letterings = list_quoted_letterings(text) or list_unquoted_letterings(text)
    return [
        lettering
        for lettering in letterings
        if not OTHER_SURFACE_BEFORE.search(get_context(text, lettering.span).before)
    ]


def list_quoted_letterings(text: str) -> list[SentenceLettering]:
    letterings = []
    for match in QUOTATION.finditer(text):
        context = get_context(text, match.span())
        # "<주문서>" on a line of its own is a heading.
        is_whole_line = match[0] == text and not match["bracketed"]
        if is_whole_line or CUE_BEFORE.search(context.before) or CUE_AFTER.search(context.after):
            letterings.append(SentenceLettering(read_quotation(match), match.span()))
    return letterings


def list_unquoted_letterings(text: str) -> list[SentenceLettering]:
    """Return the matches of the first pattern that finds wording."""
    for pattern in UNQUOTED_PATTERNS:
        letterings = [
            SentenceLettering(wording, match.span("text"))
            for match in pattern.finditer(text)
            if (wording := extract_wording(match["text"])) and is_plausible_wording(wording)
        ]
        if letterings:
            return letterings
    return []


def is_plausible_wording(text: str) -> bool:
    is_addressed_to_shop = POLITE_ENDING.search(text) and not GREETING.search(text)
    return not (is_addressed_to_shop or DESCRIPTION.search(text))
