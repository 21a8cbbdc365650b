import re
import unicodedata

# Zero-width space, direction marks, word joiner and byte order mark, which pasting brings along.
# The zero-width joiner stays because emoji sequences need it.
INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
# Control characters other than whitespace, and lone surrogates, which UTF-8 cannot encode.
UNSTORABLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\ud800-\udfff]")


def normalize_text(text: str, *, multiline: bool = False) -> str:
    """Return `text` trimmed and in NFC, with LF line breaks or, on one line, single spaces."""
    text = unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text))
    if multiline:
        return "\n".join(text.splitlines()).strip()
    return " ".join(text.split())
