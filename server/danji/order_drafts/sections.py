"""Splits chat text into the answers of a labelled form and the sentences around them."""

import re
from dataclasses import dataclass
from itertools import chain

from danji.order_drafts.labels import HINT, Topic, classify_label

LIST_MARKER = r"\d{1,2}(?:\.(?!\d)|\))|\d\ufe0f?\u20e3|\(\d\)|[①-⑳❶-❿]|ㅇ |ㅁ |ㆍ|[QA]\d?\."
BULLET = re.compile(rf"^(?:{LIST_MARKER}|[^\w\[【<《(\"'])*")
LABEL = r"(?P<label>[^\W\d_](?:[^\W\d]|[ /,&·+.]|\([^()]{0,60}\)){0,29}?)"
SEPARATOR = r"(?:[:=;|→▶►▷➡👉⇒>]|->|=>|-|\))\ufe0f?"
LABELLED_LINES = [
    re.compile(r"[\[【<《](?P<label>[^\]】>》]{1,40})[\]】>》] ?[:-]? ?(?P<value>.*)"),
    re.compile(rf"{LABEL}[^\w:]{{0,4}}: ?(?P<value>.*)"),
    re.compile(rf"{LABEL} ?{SEPARATOR}+ ?(?P<value>.*)"),
]
# The nouns that a label on a line of its own, or one without a separator, consists of.
LABEL_WORD = (
    r"(?:주문자|예약자|입금자|고객|성함|성명|이름|연락처|전화|휴대폰|핸드폰|번호|픽업|수령"
    r"|희망|예약"
    r"|날짜|일시|일자|시간|요일|케이크|레터링|문구|사이즈|맛|시트|색상|디자인|요청|사항"
    r"|기타|[명일와및]"
    r"|\b(?:name|phone|number|pick ?up|date|time|lettering|message|size|flavou?r|and)\b)"
)
BARE_LABEL = re.compile(rf"(?:{LABEL_WORD}|[ /,&]){{2,12}}\W*|{LABEL_WORD}\W*", re.IGNORECASE)
SPACED_LABEL = re.compile(
    r"(?P<label>(?:(?:주문자|예약자|픽업|레터링) ?)?(?:성함|이름|연락처|날짜|일시|시간"
    r"|문구)) (?P<value>.+)"
)
# The start of another "label: value" pair on the same line.
INLINE_LABEL = re.compile(rf"(?<=[ ,/|]){LABEL_WORD}(?: ?{LABEL_WORD}){{0,2}} ?:", re.IGNORECASE)
ADDRESSED_TO_SHOP = re.compile(
    r"(?:해|써|넣어|빼|알려|그려|적어|올려|확인)\s?주(?:세|시|실)|부탁(?:드|합|해요|이)"
    r"|가능(?:한|할|하)|할게요"
    r"|입금|픽업|주문|얼마|please|thanks|thank you|let me know|pick ?up|\d{3,4}[- ]?\d{4}|^[*※]",
    re.IGNORECASE,
)
CLOSING_REMARK = re.compile(r"\W*(?:감사합니다|감사해요|고맙습니다|수고하세요|이상입니다)\W*")


@dataclass
class Section:
    topics: frozenset[Topic]
    text: str

    def is_about(self, *topics: Topic) -> bool:
        return not self.topics.isdisjoint(topics)

    @property
    def is_labelled(self) -> bool:
        return Topic.UNLABELLED not in self.topics


def split_sections(lines: list[str]) -> list[Section]:
    sections: list[Section] = []
    # The labelled section that the next unlabelled line may continue.
    open_section: Section | None = None
    for line in chain.from_iterable(map(split_inline_labels, lines)):
        if labelled_section := parse_labelled_line(line):
            sections.append(labelled_section)
            open_section = labelled_section
        elif line and open_section and is_continuation(open_section, line):
            answer = line if open_section.text else re.sub(r"^(?:[-:>→ㄴ]+|A[.:]) ", "", line)
            open_section.text = f"{open_section.text}\n{answer}".strip()
        else:
            open_section = None
            sections.append(Section(frozenset({Topic.UNLABELLED}), BULLET.sub("", line)))
    return [section for section in sections if section.text]


def split_inline_labels(line: str) -> list[str]:
    """Split "성함: A / 연락처: B" into its pairs."""
    first_colon = line.find(":")
    starts = [match.start() for match in INLINE_LABEL.finditer(line) if match.start() > first_colon]
    if not starts:
        return [line]
    bounds = zip([0, *starts], [*starts, len(line)], strict=True)
    return [line[start:end].rstrip(" ,/|") for start, end in bounds]


def parse_labelled_line(line: str) -> Section | None:
    line = BULLET.sub("", line)
    if BARE_LABEL.fullmatch(HINT.sub("", line)) and (topics := classify_label(line)):
        return Section(topics, "")
    for pattern in LABELLED_LINES:
        match = pattern.fullmatch(line)
        if match and not is_sentence(match["label"]) and (topics := classify_label(match["label"])):
            return Section(topics, match["value"])
    if (match := SPACED_LABEL.fullmatch(line)) and not is_sentence(line):
        return Section(classify_label(match["label"]), match["value"])
    if (match := LABELLED_LINES[1].fullmatch(line)) and not is_sentence(match["label"]):
        return Section(frozenset({Topic.PRODUCT}), match["value"])
    return None


def is_sentence(text: str) -> bool:
    text = HINT.sub("", text)
    has_verb = re.search(
        r"(?:[해세에예게나까어아]요|니다|[구고]요)|\b(?:is|are|I|my|to|for)\b", text
    )
    return bool(has_verb) or len(re.findall(r"\w+", text)) > 6


def is_continuation(section: Section, line: str) -> bool:
    """Tell whether `line` is the answer under a label, or a further line of a lettering."""
    if not section.is_about(Topic.LETTERING):
        return not section.text and not CLOSING_REMARK.fullmatch(line)
    if section.text.count('"') % 2 == 1:
        return True
    if re.match(LIST_MARKER, line) or ADDRESSED_TO_SHOP.search(line):
        return False
    return not CLOSING_REMARK.fullmatch(line)
