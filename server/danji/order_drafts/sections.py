"""Splits a message into the answers of a labelled form and the sentences around them."""

import re
from dataclasses import dataclass
from datetime import datetime

from danji.core.pasted_text import split_clean_lines
from danji.order_drafts.form_lines import (
    BULLET,
    EXAMPLE,
    LIST_MARKER,
    FormLine,
    parse_form_line,
    split_inline_labels,
)
from danji.order_drafts.labels import Topic
from danji.order_drafts.patterns import PARENTHETICAL, compile_keywords
from danji.order_drafts.wording import CAKE_DETAIL, GREETING

# What precedes an answer on the line under its label: "- 미니", ": 한도윤", "A. 한도윤".
ANSWER_MARKER = re.compile(r"^(?:[-:>→⇒▶➡👉ㄴ└\ufe0f]+|A\d?[.:](?= )) ?")
NOTICE = re.compile(rf"[*※].*|{PARENTHETICAL.pattern}")
CLOSING_REMARK = re.compile(r"\W*(?:감사합니[다당]|감사해요|고맙습니다|수고하세요|이상입니다)\W*")
# "덜 달게요", "선물이에요"
EXPLANATION_ENDING = re.compile(r"(?:[게고구에예데서]|거든)요\W*$")
# A line with one of these speaks to the shop, so it does not continue a lettering.
ORDER_REMARK = compile_keywords(
    CAKE_DETAIL,
    r"(?:(?<!함께)(?<!함께 )(?<!행복)(?<!건강)(?<!결혼)해"
    r"|써|넣어|빼|알려|적어|올려|챙겨|확인) ?주[세시실]",
    r"부탁(?:드|합|해요|이)|가능(?:한|할|하)|[나가까]요\W*$|혹시|할게요|보내드|보냈",
    r"입금|픽업|주문|예약|얼마(?!나)|\d호",
    r"please|thanks|thank you[!.]*$|let me know|pick ?up|candle",
    r"\d{3,4}[- ]?\d{4}",
)


@dataclass
class Section:
    """One answer of a form, or one line of free text."""

    label: str
    topics: frozenset[Topic]
    text: str
    message_index: int
    received_at: datetime

    def is_about(self, *topics: Topic) -> bool:
        return not self.topics.isdisjoint(topics)

    @property
    def is_labelled(self) -> bool:
        return Topic.UNLABELLED not in self.topics


def split_sections(text: str, message_index: int, received_at: datetime) -> list[Section]:
    sections: list[Section] = []
    for line in list_lines(text):
        form_line = parse_form_line(line)
        if form_line is None and sections and is_continuation(sections[-1], line):
            append_line(sections[-1], line)
            continue
        entry = form_line or FormLine("", frozenset({Topic.UNLABELLED}), BULLET.sub("", line))
        sections.append(
            Section(entry.label, entry.topics, entry.answer, message_index, received_at)
        )
    return [section for section in sections if section.text]


def list_lines(text: str) -> list[str]:
    """Return the lines of `text`, one answer each, without the form's examples."""
    lines = []
    for line in split_clean_lines(text):
        content = EXAMPLE.sub("", line).strip()
        if content or not line:
            lines += split_inline_labels(content)
    return lines


def is_continuation(section: Section, line: str) -> bool:
    """Return whether `line` is the answer under a label, or a further line of a lettering."""
    if not line or not section.is_labelled:
        return False
    if NOTICE.fullmatch(line):
        return not section.text
    if not section.is_about(Topic.LETTERING):
        return not section.text and not CLOSING_REMARK.fullmatch(line)
    has_open_quotation = section.text.count('"') % 2 == 1
    if has_open_quotation or (not section.text and ANSWER_MARKER.match(line)):
        return True
    if CLOSING_REMARK.fullmatch(line):
        # "선생님" followed by "감사합니다" is one lettering.
        return section.text.endswith("님")
    if section.text and EXPLANATION_ENDING.search(line) and not GREETING.search(line):
        return False
    return not (re.match(LIST_MARKER, line) or ORDER_REMARK.search(line))


def append_line(section: Section, line: str) -> None:
    if section.text:
        section.text += f"\n{line}"
    elif not NOTICE.fullmatch(line):
        section.text = ANSWER_MARKER.sub("", line)
