"""Finds the orderer's name, never that of the payer or the recipient."""

import re
from itertools import zip_longest

from danji.order_drafts.context import get_context
from danji.order_drafts.findings import Finding
from danji.order_drafts.labels import Topic
from danji.order_drafts.mentions import Mention, choose_finding
from danji.order_drafts.name_patterns import (
    CAPITALIZED_WORD,
    COMMON_WORD,
    GIVEN_NAME_SYLLABLE,
    LATIN_WORD,
    PLACEHOLDER,
    SURNAME,
)
from danji.order_drafts.patterns import PARENTHETICAL
from danji.order_drafts.people import is_about_other_person
from danji.order_drafts.phones import PHONE
from danji.order_drafts.sections import Section

WORD_START = r"(?<![가-힣A-Za-z])"
CLAUSE_START = r"(?:^|(?<=[.!?,/~)] )|(?<=[,/])|(?<=[요다] )|(?<=저는 )|(?<=저 ))"
COPULA = r"(?:입니[다당]|이에[요여용]|이예요|예[요여용]|이[고구]요?|이라고|인데요?|이[요욤용여])"
# These are also syllables of names, so they count as an ending only after three syllables.
SHORT_ENDING = r"(?<=[가-힣]{3})(?:에요|[고구]요?|라고|[요욤로임])"
WORD_END = r"(?:(?![가-힣])|(?=번호|연락처|전화|문구|픽업))"
NAME_END = rf"(?=(?: ?(?:{COPULA}|으로|님|씨)|{SHORT_ENDING})?{WORD_END})"

NAME_CUE = r"(?:(?:주문자|예약자)(?:명| ?성함| ?이름)?|이름|성함|성명|담당자)[은는이]? ?[:-]? ?"
# After a cue, one syllable that is common in given names is enough. Without a cue, both must be.
CUED_NAME = rf"(?P<name>{SURNAME}(?=.?{GIVEN_NAME_SYLLABLE})[가-힣]{{1,3}}?){NAME_END}"
FULL_NAME = rf"(?P<name>{SURNAME}{GIVEN_NAME_SYLLABLE}{{2}})"
SHORT_NAME = rf"(?P<name>{SURNAME}{GIVEN_NAME_SYLLABLE})"
LATIN_NAME = rf"(?P<name>{CAPITALIZED_WORD}(?: {CAPITALIZED_WORD}){{0,2}})"
BEFORE_PHONE = rf"[ ,/(]{{0,3}}{PHONE.pattern}"
AFTER_PHONE = rf"{PHONE.pattern}[ ,/)]{{1,3}}"

SENTENCE_PATTERNS = [
    re.compile(pattern)
    for pattern in [
        # "이름은 도하진이고", "성함은 Nora"
        rf"{NAME_CUE}{CUED_NAME}",
        rf"{NAME_CUE}{LATIN_NAME}",
        # "도하진 이름으로", "도하진으로 예약"
        rf"{WORD_START}(?P<name>{SURNAME}[가-힣]{{1,3}}) (?:이름|명의)으?로",
        rf"{WORD_START}{FULL_NAME}으?로 (?:예약|주문)",
        # "도하진입니다", "주문했던 도하진인데요", "도하진 드림", but not "성수동이에요"
        rf"{CLAUSE_START}{FULL_NAME}(?<!동) ?(?:{COPULA}|라고 합|[고구]?요\b|[고구]\b|드림|올림)",
        rf"(?:(?<=[던한] )|(?<=아니[고라] )){FULL_NAME} ?{COPULA}",
        # "도하진 010-…", "010-… 도하진"
        rf"(?:{WORD_START}|(?<=요)){FULL_NAME}{NAME_END}[가-힣]{{0,3}}{BEFORE_PHONE}",
        rf"{AFTER_PHONE}{FULL_NAME}{NAME_END}",
        rf"{CLAUSE_START}{SHORT_NAME}{BEFORE_PHONE}",
        rf"{AFTER_PHONE}{SHORT_NAME}$",
        rf"(?:^|(?<=[.!?,/] )){LATIN_NAME}{BEFORE_PHONE}",
        # A name alone on a line, between slashes, or after the last sentence
        rf"(?:^|/ ?){FULL_NAME}(?: ?/|$)",
        rf"(?<=[요여용다.!~] ){FULL_NAME}$",
        # "I'm Nora", "under the name Nora", "my name is nora kim.", "Thanks, Nora"
        rf"(?i:name is|name's|name:|\bI'?m|I am|this is|under(?: the name)?(?: of)?) {LATIN_NAME}",
        rf"(?i:my name is) (?P<name>(?=[a-z]){LATIN_WORD}(?: {LATIN_WORD})?)(?:[.,!]|$| and)",
        rf"(?:^|(?<=[.!,] )){LATIN_NAME} here\b",
        rf"(?i:thanks|thank you|regards|cheers), {LATIN_NAME}\W*$",
    ]
]
LABELLED_NAME = re.compile(
    rf"(?P<korean_name>[가-힣] [가-힣](?: ?[가-힣])?|[가-힣]{{2,6}}?){NAME_END}"
    rf"|(?P<latin_name>{LATIN_WORD}\.?(?: {LATIN_WORD}\.?){{0,3}})"
)


def find_name(sections: list[Section]) -> Finding[str]:
    mentions: list[Mention[str]] = []
    for section, next_section in zip_longest(sections, sections[1:]):
        if section.is_about(Topic.NAME):
            if name := read_labelled_name(section.text):
                mentions.append(Mention(Finding(name), section))
        elif section.is_about(Topic.UNLABELLED, Topic.PHONE):
            # A phone on the next line marks a name as well as one on the same line does.
            phone = PHONE.fullmatch(next_section.text) if next_section else None
            mentions += list_sentence_names(section, section.text)
            if phone:
                mentions += list_sentence_names(section, f"{section.text} {phone[0]}")
    return choose_finding(mentions)


def read_labelled_name(text: str) -> str | None:
    answer = re.sub(r"^\W+", "", PARENTHETICAL.sub("", PHONE.sub("/", text)))
    match = LABELLED_NAME.match(answer)
    if match is None:
        return None
    name = (match["latin_name"] or match["korean_name"].replace(" ", "")).rstrip(".-")
    return None if len(name) < 2 or PLACEHOLDER.match(name) else name


def list_sentence_names(section: Section, text: str) -> list[Mention[str]]:
    matches = [
        match
        for pattern in SENTENCE_PATTERNS
        for match in pattern.finditer(text)
        if not (COMMON_WORD.match(match["name"]) or PLACEHOLDER.match(match["name"]))
    ]
    mentions = [
        Mention(Finding(match["name"]), section, get_context(text, match.span("name")))
        for match in sorted(matches, key=lambda match: match.start("name"))
    ]
    return [mention for mention in mentions if not is_about_other_person(mention.context)]
