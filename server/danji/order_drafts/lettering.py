"""Finds the text to write on the cake."""

import re

from danji.order_drafts.findings import Finding
from danji.order_drafts.labels import Topic, compile_keywords
from danji.order_drafts.mentions import Mention, build_mention, choose_finding
from danji.order_drafts.sections import Section

# An apostrophe inside a Latin word neither opens nor closes a quotation.
QUOTATION = re.compile(
    r"\"(?P<double>[^\"]{1,200})\"|[「『<](?P<bracketed>[^」』>]{1,200})[」』>]"
    r"|(?<![A-Za-z])'(?P<single>(?:[^']|(?<=[A-Za-z])'(?=[A-Za-z])){1,200})'(?![A-Za-z])"
)
CUE = r"(?:레터링 ?문구|문구|레터링|글씨|글자|글귀|멘트|메[시세]지)"
CUE_BEFORE = compile_keywords(
    rf"(?:{CUE}|케이크 ?위?에|위에|lettering|message|writ(?:e|ing)|say(?:s|ing)?|text|read)"
    r"[^.!?\"]{0,25}$|(?:말고|아니|대신)\S? $"
)
CUE_AFTER = compile_keywords(
    rf"^ ?(?:이?라고|이?라는|으?로|이렇게)? ?(?:{CUE}|써|넣어|적어|새겨)|^ "
    r"(?:written|on (?:it|top|the))"
)
UNQUOTED_PATTERNS = [
    re.compile(
        rf"{CUE}(?:[은는]| ?:) ?(?P<text>.{{1,60}}?) ?"
        r"(?:(?:으로|로|이라고|라고|이렇게) ?(?:해|할|부탁|써|넣|적|바꿔|변경|수정|요)"
        r"| (?:써|넣어|적어) ?주"
        r"| 부탁[드해]|입니다| 이?요\b|[,/] ?(?:이름|성함|연락처|번호|픽업)|$)"
    ),
    re.compile(r"(?:케이크 ?위?에는?|위에는?) (?P<text>.{1,40}?) ?이?라고 ?(?:써|넣어|적어)"),
    compile_keywords(
        r"(?:lettering|message)(?::| should (?:say|read|be):?) (?P<text>[^.\n]{1,60})"
    ),
]
OTHER_SURFACE_BEFORE = compile_keywords(
    r"(?:카드|토퍼|편지|판에|판 문구|card|topper|board)[^.!?,\"]{0,15}$"
)
# A sentence about the lettering, as opposed to its wording.
INSTRUCTION = compile_keywords(
    r"색|컬러|핑크|화이트|블랙|필기체|글씨체|폰트|크게|작게|가운데|영어|한글|대문자|소문자"
    r"|사진|몇 ?(?:글)?자"
    r"|없이|없어|빼 ?주|필요 ?없|안 ?(?:넣|해|써)|나중에|따로|아직|미정|이따|추후|알아서"
    r"|[되하있]나요|가능|까요"
)
NO_LETTERING = compile_keywords(
    r"(?:없음|없어요|없습니다|없이.*|무|x|-+|no|none|n/?a|tbd|생략|필요 ?없.*"
    r"|안 ?(?:함|해요|할게요|넣.*)"
    r"|(?:아직 ?)?(?:미정|고민 ?중|못 ?정).*|(?:나중에|추후|이따|따로).*(?:게요|전달|니다|예정))\W*"
)
TRAILING_INSTRUCTION = re.compile(
    r" ?\([^()]*(?:색|으로|주세요|부탁|글씨|필기체|줄|please)[^()]*\)$"
)
TRAILING_REQUEST = re.compile(
    r" ?(?:으로|로|이라고|라고|이렇게) ?(?:(?:해|써|넣어|적어) ?주|부탁|할게).*$"
)


def find_lettering(sections: list[Section]) -> Finding[str]:
    mentions: list[Mention[str]] = []
    for section in sections:
        if section.is_about(Topic.LETTERING):
            if lettering := read_labelled_lettering(section):
                mentions.append(Mention(Finding(lettering), is_labelled=True, before="", after=""))
        elif section.is_about(Topic.UNLABELLED):
            mentions.extend(mention for mention, _ in list_sentence_letterings(section.text))
    return choose_finding(mentions)


def remove_lettering(text: str) -> str:
    """Blank out the wording in a sentence, so that a date or name inside it is not read."""
    for _, (start, end) in list_sentence_letterings(text):
        text = text[:start] + "_" * (end - start) + text[end:]
    return text


def read_labelled_lettering(section: Section) -> str | None:
    text = section.text
    if quotation := QUOTATION.match(text):
        remainder = text[quotation.end() :]
        if not re.search(r"\w", remainder) or re.search("로|라고|색|주세요|요$|please", remainder):
            return read_quotation(quotation)
    # "문구/색상: A / B" has no reliable boundary between its answers.
    if len(section.topics) > 1:
        return None
    text = TRAILING_REQUEST.sub("", TRAILING_INSTRUCTION.sub("", text))
    return None if NO_LETTERING.fullmatch(text) else text


def read_quotation(quotation: re.Match[str]) -> str:
    return (quotation["double"] or quotation["bracketed"] or quotation["single"]).strip()


def list_sentence_letterings(text: str) -> list[tuple[Mention[str], tuple[int, int]]]:
    candidates = [(read_quotation(match), match.span()) for match in QUOTATION.finditer(text)]
    is_quoted = bool(candidates)
    if not is_quoted:
        matches = (match for pattern in UNQUOTED_PATTERNS for match in pattern.finditer(text))
        candidates = [(match["text"], match.span("text")) for match in matches]

    letterings = []
    for wording, span in candidates:
        mention = build_mention(Finding(wording), text, span, is_labelled=False)
        if is_quoted:
            is_wording = bool(CUE_BEFORE.search(mention.before) or CUE_AFTER.search(mention.after))
        else:
            is_wording = not (INSTRUCTION.search(wording) or NO_LETTERING.fullmatch(wording))
        if is_wording and not OTHER_SURFACE_BEFORE.search(mention.before):
            letterings.append((mention, span))
    return letterings
