"""Turns what a message says about products into lines of menu items and choices."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID

from danji.menu.models import MenuItem, OptionChoice, OptionGroup
from danji.order_drafts.context import get_context
from danji.order_drafts.menu_names import (
    Occurrence,
    find_choices,
    find_items,
    is_package,
    normalize_spelling,
)
from danji.order_drafts.patterns import Span, compile_keywords, mask_spans
from danji.order_drafts.quantities import read_quantity

MAX_LINE_COUNT = 20
CLAUSE_END = re.compile(r"(?<=[요다][ ,])|(?<=[.!?\n])")
# A question or a reference to an earlier order: "마카롱도 파시나요?", "지난번 마카롱 맛있었어요".
NON_ORDER_CLAUSE = compile_keywords(r"\?|[나까가]요|얼마|지난 ?번|저번|었어요|last time")
# "초코 케이크로 바꿀게요"
ITEM_CHANGE_AFTER = compile_keywords(r"^으?로 ?(?:바꿔|바꿀|변경|수정)|^ instead")
# What separates two items: "딸기 케이크랑 2호 초코 케이크".
CONNECTOR = re.compile(r"랑 |하고 |[와과] |그리고|[,+\n]|\band\b|\bplus\b")


@dataclass(frozen=True)
class DraftLine:
    menu_item: MenuItem
    qty: int
    choices: list[OptionChoice]

    @property
    def choice_ids(self) -> list[UUID]:
        return [choice.id for choice in self.choices]


def match_menu(text: str, menu: Sequence[MenuItem]) -> list[DraftLine]:
    """Items in a NON_ORDER_CLAUSE count only if the remaining text names none."""
    text = normalize_spelling(text)
    statements = "".join(
        clause for clause in CLAUSE_END.split(text) if not NON_ORDER_CLAUSE.search(clause)
    )
    return (
        list_named_lines(statements, menu)
        or list_named_lines(text, menu)
        or infer_line_from_choices(text, menu)
    )


def list_named_lines(text: str, menu: Sequence[MenuItem]) -> list[DraftLine]:
    occurrences = find_items(text, menu)[:MAX_LINE_COUNT]
    if not occurrences:
        return []
    written_names = [text[slice(*occurrence.span)] for occurrence in occurrences]
    last_context = get_context(text, occurrences[-1].span)
    text = mask_spans(text, [occurrence.span for occurrence in occurrences])
    is_single_item = len({occurrence.target.id for occurrence in occurrences}) == 1
    if is_single_item or ITEM_CHANGE_AFTER.search(last_context.after):
        return [build_line(text, occurrences[-1].target, written_names[-1])]
    if last_context.is_alternative:
        return []

    boundaries = [
        find_boundary(text, left.span, right.span) for left, right in pairwise(occurrences)
    ]
    segments = [text[start:end] for start, end in pairwise([0, *boundaries, len(text)])]
    return [
        build_line(segment, occurrence.target, name)
        for segment, occurrence, name in zip(segments, occurrences, written_names, strict=True)
    ]


def find_boundary(text: str, left: Span, right: Span) -> int:
    """Return the offset at which the description of the item at `right` starts."""
    connectors = list(CONNECTOR.finditer(text, left[1], right[0]))
    return connectors[-1].end() if connectors else right[0]


def infer_line_from_choices(text: str, menu: Sequence[MenuItem]) -> list[DraftLine]:
    """A shop's form often asks only for size and flavour. Accept the one item that fits best."""
    lines = [build_line(text, item) for item in menu]
    best_count = max((len(line.choices) for line in lines), default=0)
    best_lines = [line for line in lines if len(line.choices) == best_count]
    is_certain = len(best_lines) == 1 and best_count >= min(len(menu), 2)
    return best_lines if is_certain else []


def build_line(text: str, item: MenuItem, written_name: str = "") -> DraftLine:
    choices = []
    choice_spans = []
    for group in item.option_groups:
        occurrences = find_choices(text, group)
        choices += select_choices(text, occurrences, group)
        choice_spans += [occurrence.span for occurrence in occurrences]
    may_count_pieces = is_package(item.name) and not is_package(written_name)
    quantity = read_quantity(mask_spans(text, choice_spans), may_count_pieces=may_count_pieces)
    return DraftLine(item, quantity, choices)


def select_choices(
    text: str, occurrences: list[Occurrence[OptionChoice]], group: OptionGroup
) -> list[OptionChoice]:
    """Return nothing if the text names more choices than `group` allows and corrects none."""
    choices = list(dict.fromkeys(occurrence.target for occurrence in occurrences))
    if len(choices) <= (group.max_picks if group.multi else 1):
        return choices
    context = get_context(text, occurrences[-1].span)
    is_corrected = context.is_correction and not context.is_alternative and not group.multi
    return [occurrences[-1].target] if is_corrected else []
