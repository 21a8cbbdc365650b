"""Reads how many of an item are ordered, from text in which its name and choices are masked."""

import re

NUMBER_WORDS = {"한": 1, "하나": 1, "두": 2, "둘": 2, "세": 3, "네": 4, "다섯": 5}
ENGLISH_NUMBER_WORDS = {"one": 1, "two": 2, "three": 3, "four": 4, "five": 5}
KOREAN_COUNT = rf"(?P<count>\d\d?|{'|'.join(NUMBER_WORDS)})"
ENGLISH_COUNT = rf"(?P<count>\d\d?|{'|'.join(ENGLISH_NUMBER_WORDS)})"
# Only these may stand between the item and its count, so "초 3개" is not a quantity.
ITEM_COUNT_SEPARATOR = r"(?:[ ,/]|짜리|시트|사이즈|맛|으?로|[은는을를도]|총){0,6}"
QUANTITY_PATTERNS = [
    # "수량 3"
    re.compile(rf"수량[은:]? ?{KOREAN_COUNT}"),
    # "… 두 개", "… 2박스", "… x2"
    re.compile(
        rf"_{ITEM_COUNT_SEPARATOR}{KOREAN_COUNT} ?(?:(?P<is_pieces>개)|박스|세트|셋트|상자|판)"
    ),
    re.compile(r"_ ?[x×*] ?(?P<count>\d\d?)\b"),
    # "two …", "3 boxes of …"
    re.compile(rf"\b{ENGLISH_COUNT} (?:x |(?:box|set)e?s? of |(?P<is_pieces>))_"),
]
# "컵케이크 6개" counts the pieces in one set, while "마카롱 세트 2개" counts sets.
MIN_PIECE_COUNT = 4


def read_quantity(masked_text: str, *, may_count_pieces: bool) -> int:
    for pattern in QUANTITY_PATTERNS:
        for match in pattern.finditer(masked_text):
            count = (NUMBER_WORDS | ENGLISH_NUMBER_WORDS).get(match["count"]) or int(match["count"])
            may_be_pieces = may_count_pieces and match.groupdict().get("is_pieces") is not None
            if count > 0 and not (may_be_pieces and count >= MIN_PIECE_COUNT):
                return count
    return 1
