import re
import unicodedata

# Soft hyphen, zero-width space, direction marks and isolates, word joiner, byte order mark and an
# attachment's placeholder, which pasting brings along. Emoji sequences need the zero-width joiner.
INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]"
)
# The Hangul filler and the blank Braille pattern, which are typed where an app would trim a space.
BLANK_CHARACTERS = re.compile("[\u3164\u2800]")
# Control characters other than whitespace, and lone surrogates, which UTF-8 cannot encode.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")


def normalize_text(text: str, *, multiline: bool = False) -> str:
    """Return `text` trimmed and in NFC, with LF line breaks or, on one line, single spaces."""
    text = BLANK_CHARACTERS.sub(" ", INVISIBLE_CHARACTERS.sub("", text))
    text = unicodedata.normalize("NFC", text)
    if multiline:
        return "\n".join(text.splitlines()).strip()
    return " ".join(text.split())
