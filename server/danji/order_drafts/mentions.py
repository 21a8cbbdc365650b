"""Chooses one value when the text mentions a field several times."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from danji.order_drafts.findings import EmptyReason, Finding
from danji.order_drafts.labels import compile_keywords

T = TypeVar("T")

CONTEXT_LENGTH = 40

NEGATION_AFTER = compile_keywords(
    r"^\S{0,3} ?(?:\S+시\S{0,3} )?(?:말고|아니[라고구]|대신|안 ?[되돼될]|못 |어렵|힘들)"
)
NEGATION_BEFORE = compile_keywords(r"(?:\bnot|instead of|rather than)(?: on| at| the)? $")
CORRECTION_BEFORE = compile_keywords(
    r"잠시만|잠깐만|아니(?!면)|아뇨|아차|정정|변경|바꿔|바꿀|수정|잘못|오타|그냥|(?:^|\s)"
    r"(?:아|앗)\b"
    r"|actually|sorry|make (?:it|that)|chang|correction|\bwait|oops|\bmove|i meant"
)
CORRECTION_AFTER = compile_keywords(
    r"^[^.!?\n]{0,20}(?:변경|바꿔|바꿀|수정|정정|미뤄|당겨|instead)"
)


@dataclass(frozen=True)
class Mention(Generic[T]):
    finding: Finding[T]
    is_labelled: bool
    # The text on either side, within the mention's section.
    before: str
    after: str

    @property
    def is_negated(self) -> bool:
        return bool(NEGATION_AFTER.search(self.after) or NEGATION_BEFORE.search(self.before))

    @property
    def is_correction(self) -> bool:
        return bool(CORRECTION_BEFORE.search(self.before) or CORRECTION_AFTER.search(self.after))


def build_mention(
    finding: Finding[T], text: str, span: tuple[int, int], *, is_labelled: bool
) -> Mention[T]:
    start, end = span
    before = text[max(start - CONTEXT_LENGTH, 0) : start]
    return Mention(finding, is_labelled, before, text[end : end + CONTEXT_LENGTH])


def choose_finding(mentions: Sequence[Mention[T]]) -> Finding[T]:
    """A correction replaces what precedes it, and a labelled answer outranks a sentence."""
    mentions = [mention for mention in mentions if not mention.is_negated]
    if not mentions:
        return Finding()
    if len(mentions) > 1 and is_alternative(mentions[-1]):
        return Finding(reason=EmptyReason.SEVERAL_VALUES)
    corrections = [index for index, mention in enumerate(mentions) if mention.is_correction]
    candidates = mentions[corrections[-1] :] if corrections else mentions
    candidates = [mention for mention in candidates if mention.is_labelled] or candidates
    findings = {mention.finding for mention in candidates}
    return findings.pop() if len(findings) == 1 else Finding(reason=EmptyReason.SEVERAL_VALUES)


def is_alternative(mention: Mention[T]) -> bool:
    return bool(re.search(r"(?:이?나|아니면|또는|혹은|안 ?되면|\bor) ?$", mention.before))
