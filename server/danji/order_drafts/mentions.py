"""Chooses one value when the text mentions a field several times."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Generic, TypeVar

from danji.order_drafts.context import Context
from danji.order_drafts.findings import EmptyReason, Finding
from danji.order_drafts.sections import Section

T = TypeVar("T")


@dataclass(frozen=True)
class Mention(Generic[T]):
    finding: Finding[T]
    section: Section
    context: Context = field(default_factory=Context)


def choose_finding(mentions: Sequence[Mention[T]]) -> Finding[T]:
    """A correction replaces what precedes it, and a labelled answer outranks a sentence."""
    mentions = [mention for mention in mentions if not mention.context.is_negated]
    if not mentions:
        return Finding()
    if len(mentions) > 1 and mentions[-1].context.is_alternative:
        return Finding(reason=EmptyReason.SEVERAL_VALUES)

    candidates = [mentions[0]]
    for mention in mentions[1:]:
        candidates = (
            [mention] if is_replacement(mention, candidates[-1]) else [*candidates, mention]
        )
    candidates = [mention for mention in candidates if mention.section.is_labelled] or candidates
    findings = {mention.finding for mention in candidates}
    return findings.pop() if len(findings) == 1 else Finding(reason=EmptyReason.SEVERAL_VALUES)


def is_replacement(mention: Mention[T], previous: Mention[T]) -> bool:
    """A form sent again, or a decision in a later message, needs no word of correction."""
    is_later_message = mention.section.message_index > previous.section.message_index
    is_definite = mention.section.is_labelled or mention.context.is_decision
    return mention.context.is_correction or (is_later_message and is_definite)
