"""Finds the text to write on the cake."""

import re
from dataclasses import replace

from danji.order_drafts.context import get_context
from danji.order_drafts.findings import Finding
from danji.order_drafts.labels import Topic, find_topic, split_label
from danji.order_drafts.lettering_sentences import list_sentence_letterings
from danji.order_drafts.mentions import Mention, choose_finding
from danji.order_drafts.patterns import LETTERING_WORD, compile_keywords, mask_spans
from danji.order_drafts.sections import Section
from danji.order_drafts.wording import QUOTATION, STYLE, extract_wording, read_quotation

# "문구는 그냥 빼주세요"
REMOVAL = compile_keywords(rf"{LETTERING_WORD}[은는]? (?:그냥 )?(?:빼|없이|없애|안 ?넣)")
# What may follow the quotation in an answer: nothing, or a remark about it.
QUOTATION_REMARK = compile_keywords(r"^\W*$", STYLE, r"로|라고|주세요|입니다|요\W*$|please")
ANSWER_SEPARATOR = re.compile(r" ?/ ?| & ")


def find_lettering(sections: list[Section]) -> Finding[str]:
    mentions: list[Mention[str]] = []
    for section in sections:
        if section.is_about(Topic.LETTERING):
            if wording := read_labelled_lettering(section):
                mentions.append(Mention(Finding(wording), section))
        elif not section.is_labelled:
            if REMOVAL.search(section.text):
                mentions.clear()
            mentions += [
                Mention(Finding(found.wording), section, get_context(section.text, found.span))
                for found in list_sentence_letterings(section.text)
            ]
    return choose_finding(mentions)


def mask_lettering(section: Section) -> Section:
    """Hide the wording in a sentence, so that a date or name inside it is not read."""
    if section.is_labelled:
        return section
    spans = [lettering.span for lettering in list_sentence_letterings(section.text)]
    return replace(section, text=mask_spans(section.text, spans))


def read_labelled_lettering(section: Section) -> str | None:
    quotation = QUOTATION.match(section.text)
    if quotation and QUOTATION_REMARK.search(section.text[quotation.end() :]):
        return read_quotation(quotation)
    if len(section.topics) == 1:
        return extract_wording(section.text)

    # "문구/색상: 사랑해 / 빨강" is readable only if it has as many answers as labels.
    topics = [find_topic(part) for part in split_label(section.label)]
    answers = ANSWER_SEPARATOR.split(section.text)
    if len(answers) != len(topics):
        return None
    return extract_wording(answers[topics.index(Topic.LETTERING)])
