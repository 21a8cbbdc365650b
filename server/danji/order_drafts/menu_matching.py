"""Matches the words of a message to a shop's menu items and choices."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from danji.menu.models import MenuItem, OptionChoice, OptionGroup
from danji.order_drafts.mentions import NEGATION_AFTER, NEGATION_BEFORE

T = TypeVar("T")

SPELLING_VARIANTS = {
    "케익": "케이크",
    "케잌": "케이크",
    "케잇": "케이크",
    "초콜릿": "초코",
    "초콜렛": "초코",
}
GENERIC_WORD = re.compile(r" ?(?:케이크|세트|박스|\b(?:cake|set|box))$")
NUMBER_WORDS = {"한": 1, "하나": 1, "두": 2, "둘": 2, "세": 3, "네": 4, "다섯": 5}
ENGLISH_NUMBER_WORDS = {"one": 1, "two": 2, "three": 3, "four": 4, "five": 5}
QUANTITY_AFTER = re.compile(
    rf"(?<![\w.])(?P<count>\d\d?|{'|'.join(NUMBER_WORDS)}) ?(?:개|박스|세트|상자|판)"
    r"|(?:\bx|×|수량) ?(?P<multiplier>\d\d?)\b"
)
QUANTITY_BEFORE = re.compile(rf"\b(?P<count>\d\d?|{'|'.join(ENGLISH_NUMBER_WORDS)}) (?:x )?$")
# A count after one of these words is not the item's.
ACCESSORY = re.compile(r"(?<![가-힣])(?:숫자)?초[는도]? |포크|칼 |봉투|보냉|candle")


@dataclass(frozen=True)
class DraftLine:
    menu_item: MenuItem
    qty: int
    choices: list[OptionChoice]

    @property
    def choice_ids(self) -> list[UUID]:
        return [choice.id for choice in self.choices]


def match_menu(text: str, menu: Sequence[MenuItem]) -> list[DraftLine]:
    text = normalize_spelling(text)
    occurrences = find_occurrences(text, [(item.name, item) for item in menu])
    occurrences = occurrences or find_occurrences(text, list_short_names(menu))
    if not occurrences:
        return infer_line_from_choices(text, menu)
    if len({item.id for _, item in occurrences}) == 1:
        return [build_line(text, *occurrences[0])]

    # With several items, each one's choices are looked for between its name and the next name.
    ends = [match.start() for match, _ in occurrences[1:]] + [len(text)]
    return [
        build_line(text, match, item, start=match.end(), end=end)
        for (match, item), end in zip(occurrences, ends, strict=True)
    ]


def normalize_spelling(text: str) -> str:
    text = text.casefold()
    for variant, spelling in SPELLING_VARIANTS.items():
        text = text.replace(variant, spelling)
    return text


def find_occurrences(text: str, names: Iterable[tuple[str, T]]) -> list[tuple[re.Match[str], T]]:
    """Find each name regardless of spacing, in text order. A longer name hides a shorter one."""
    occurrences: list[tuple[re.Match[str], T]] = []
    for name, target in sorted(names, key=lambda entry: -len(entry[0])):
        letters = " ?".join(map(re.escape, normalize_spelling(name).replace(" ", "")))
        pattern = re.compile(rf"(?<![a-z\d]){letters}(?:e?s)?(?![a-z])")
        occurrences += [(match, target) for match in pattern.finditer(text) if is_affirmed(match)]
        text = pattern.sub(lambda match: "_" * len(match[0]), text)
    return sorted(occurrences, key=lambda occurrence: occurrence[0].start())


def is_affirmed(match: re.Match[str]) -> bool:
    before = match.string[max(match.start() - 20, 0) : match.start()]
    after = match.string[match.end() : match.end() + 20]
    return not (NEGATION_BEFORE.search(before) or NEGATION_AFTER.search(after))


def list_short_names(menu: Sequence[MenuItem]) -> list[tuple[str, MenuItem]]:
    """Return "마카롱" for "마카롱 박스", unless it could mean another item or a choice."""
    choice_names = [
        choice.name for item in menu for group in item.option_groups for choice in group.choices
    ]
    all_names = [normalize_spelling(name) for name in [*choice_names, *(i.name for i in menu)]]
    short_names = [(GENERIC_WORD.sub("", normalize_spelling(item.name)), item) for item in menu]
    return [
        (short_name, item)
        for short_name, item in short_names
        if len(short_name) > 1 and sum(short_name in name for name in all_names) == 1
    ]


def infer_line_from_choices(text: str, menu: Sequence[MenuItem]) -> list[DraftLine]:
    """A shop's form often asks only for size and flavour. Accept the one item that fits best."""
    lines = [DraftLine(item, 1, match_choices(text, item)) for item in menu]
    best_count = max((len(line.choices) for line in lines), default=0)
    best_lines = [line for line in lines if len(line.choices) == best_count]
    is_certain = len(best_lines) == 1 and best_count >= min(len(menu), 2)
    return best_lines if is_certain else []


def build_line(
    text: str, name: re.Match[str], item: MenuItem, start: int = 0, end: int | None = None
) -> DraftLine:
    text = text[: name.start()] + "_" * len(name[0]) + text[name.end() :]
    choices = match_choices(text[start:end], item)
    following_text = ACCESSORY.split(text[name.end() : end].partition("\n")[0])[0]
    for choice in choices:
        following_text = following_text.replace(normalize_spelling(choice.name), "")
    return DraftLine(item, read_quantity(text[: name.start()], following_text), choices)


def read_quantity(preceding_text: str, following_text: str) -> int:
    match = QUANTITY_BEFORE.search(preceding_text[-12:]) or QUANTITY_AFTER.search(following_text)
    if match is None:
        return 1
    count = match["count"] or match["multiplier"]
    return (NUMBER_WORDS | ENGLISH_NUMBER_WORDS).get(count) or max(int(count), 1)


def match_choices(text: str, item: MenuItem) -> list[OptionChoice]:
    return [choice for group in item.option_groups for choice in match_group(text, group)]


def match_group(text: str, group: OptionGroup) -> list[OptionChoice]:
    # "1호 (15cm)" is known by either half.
    names = [
        (name.strip(), choice)
        for choice in group.choices
        for name in re.split(r"[()]", choice.name)
        if name.strip()
    ]
    choices = list(dict.fromkeys(choice for _, choice in find_occurrences(text, names)))
    return choices if len(choices) <= (group.max_picks if group.multi else 1) else []
