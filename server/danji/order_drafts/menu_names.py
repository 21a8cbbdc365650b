"""Finds the names of menu items and choices in text, as customers abbreviate them."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import combinations, islice
from typing import Generic, TypeVar

from danji.menu.models import MenuItem, OptionChoice, OptionGroup
from danji.order_drafts.context import get_context
from danji.order_drafts.patterns import Span, mask_matches, mask_spans

T = TypeVar("T")

SPELLING_VARIANTS = {
    "케이크": re.compile("케익|케잌|케잇|케이쿠"),
    "초코": re.compile("초콜[릿렛]|쵸코"),
    "grey": re.compile(r"\bgray\b"),
    "chocolate": re.compile(r"\bchoco?\b"),
    "6": re.compile(r"half a dozen|여섯(?= ?[개구])"),
    "12": re.compile(r"a dozen|열두(?= ?[개구])"),
    "cm": re.compile("센[치티]"),
}
MAX_OCCURRENCE_COUNT = 10
CAKE_WORDS = {"케이크", "cake"}
PACKAGE_WORDS = {"세트", "박스", "set", "box"}
PIECE_UNIT = r"(?:구|개입?|입|pcs|pieces?)"
PIECE_COUNT = re.compile(rf"(?P<count>\d+) ?{PIECE_UNIT}")
# "레터링은 …" and "레터링 추가" speak of the wording, not of an item named 레터링 케이크.
LETTERING_AS_FIELD = re.compile(r"(?:레터링|lettering)(?! ?(?:케이크|cake|\d|$))", re.MULTILINE)


@dataclass(frozen=True)
class Occurrence(Generic[T]):
    target: T
    span: Span


def normalize_spelling(text: str) -> str:
    text = text.casefold()
    for spelling, variants in SPELLING_VARIANTS.items():
        text = variants.sub(spelling, text)
    return text


def is_package(name: str) -> bool:
    return any(word in normalize_spelling(name) for word in PACKAGE_WORDS)


def find_items(text: str, menu: Sequence[MenuItem]) -> list[Occurrence[MenuItem]]:
    """Find items by name or abbreviation, or failing that by one word such as "가나슈"."""
    names = [(normalize_spelling(item.name), item) for item in menu]
    abbreviations = [(name, item) for item in menu for name in list_abbreviations(item)]
    if occurrences := find_names(text, names + remove_shared_names(abbreviations)):
        return occurrences
    choice_names = " ".join(
        normalize_spelling(choice.name)
        for item in menu
        for group in item.option_groups
        for choice in group.choices
    )
    words = [(word, item) for item in menu for word in list_distinctive_words(item)]
    words = [(word, item) for word, item in remove_shared_names(words) if word not in choice_names]
    return find_names(mask_matches(text, LETTERING_AS_FIELD), words)


def list_distinctive_words(item: MenuItem) -> list[str]:
    words = dict.fromkeys(normalize_spelling(item.name).split())
    return [word for word in words if len(word) > 1 and word not in CAKE_WORDS | PACKAGE_WORDS]


def list_abbreviations(item: MenuItem) -> list[str]:
    """Return "마카롱" for "마카롱 세트", and "딸기 케이크" for "딸기 생크림 케이크"."""
    words = list_distinctive_words(item)
    if is_package(item.name):
        return [" ".join(words)] if words else []
    cake_words = CAKE_WORDS.intersection(normalize_spelling(item.name).split())
    return [" ".join(pair) for pair in combinations([*words, *cake_words], 2)]


def remove_shared_names(names: list[tuple[str, T]]) -> list[tuple[str, T]]:
    counts = Counter(name for name, _ in names)
    return [(name, target) for name, target in names if counts[name] == 1]


def find_choices(text: str, group: OptionGroup) -> list[Occurrence[OptionChoice]]:
    # "1호 (15cm)" is known by either half.
    names = [
        (name.strip(), choice)
        for choice in group.choices
        for name in re.split(r"[()]", normalize_spelling(choice.name))
        if name.strip()
    ]
    return find_names(text, names)


def find_names(text: str, names: Iterable[tuple[str, T]]) -> list[Occurrence[T]]:
    """Find each name that is not negated, in text order. A longer name hides a shorter one."""
    occurrences: list[Occurrence[T]] = []
    compact_text = text.replace(" ", "")
    for name, target in sorted(names, key=lambda entry: -len(entry[0])):
        # Compiling a pattern for every name of a large menu would be slow.
        if name.replace(" ", "") not in compact_text and not PIECE_COUNT.fullmatch(name):
            continue
        matches = islice(compile_name(name).finditer(text), MAX_OCCURRENCE_COUNT)
        spans = [match.span() for match in matches]
        occurrences += [
            Occurrence(target, span) for span in spans if not get_context(text, span).is_negated
        ]
        text = mask_spans(text, spans)
    return sorted(occurrences, key=lambda occurrence: occurrence.span)


def compile_name(name: str) -> re.Pattern[str]:
    """Match `name` with any spacing. "12구" also matches "12개" and "box of 12"."""
    if pieces := PIECE_COUNT.fullmatch(name):
        count = pieces["count"]
        return re.compile(rf"(?<!\d){count} ?{PIECE_UNIT}|\bof {count}\b|\b{count}(?= _)")
    letters = " ?".join(map(re.escape, name.replace(" ", "")))
    # "2호선" is a subway line.
    return re.compile(rf"(?<![a-z\d]){letters}(?:e?s)?(?![a-z]|(?<=호)선)")
