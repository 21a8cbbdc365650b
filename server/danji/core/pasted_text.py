"""Reduces pasted chat text to clean lines."""

import re

from danji.core.text import normalize_text

FULL_WIDTH_FORMS = {code: code - 0xFEE0 for code in range(0xFF01, 0xFF5F)}
PUNCTUATION_VARIANTS = str.maketrans("‐‑‒–—−∼〜‘’“”", "------~~''\"\"")
# The Hangul vowel U+3161 looks like a dash, and a Korean keypad has it on its first page.
VOWEL_AS_DASH = re.compile(r"(?<=\d)\u3161(?=\d)")

SENT_TIME = r"(?:오전|오후|AM|PM)? ?\d{1,2}:\d{2} ?(?:AM|PM)?"
SENT_DATE = r"\d{4}(?:년|\.) ?\d{1,2}(?:월|\.) ?\d{1,2}(?:일|\.)"
# What KakaoTalk puts before each message: on the desktop, and in an exported chat.
SENDER_PREFIX = re.compile(
    rf"^\[[^\]]{{1,40}}\] ?\[{SENT_TIME}\] ?|^{SENT_DATE} {SENT_TIME}, [^:]{{1,40}} : ?"
)
DAY_SEPARATOR = re.compile(rf"(?<!-)-{{3,}} ?{SENT_DATE} .요일 ?-{{3,}}")


def split_clean_lines(text: str) -> list[str]:
    """Return the lines of `text`, with an empty line before each copied message."""
    text = normalize_text(text, multiline=True)
    text = text.translate(FULL_WIDTH_FORMS).translate(PUNCTUATION_VARIANTS)
    text = VOWEL_AS_DASH.sub("-", text)
    lines = "\n".join(SENDER_PREFIX.sub("\n", " ".join(line.split())) for line in text.split("\n"))
    return DAY_SEPARATOR.sub("", lines).split("\n")
