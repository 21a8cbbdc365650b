"""The character set and size limits of Korean SMS and LMS."""

import unicodedata

MAX_SMS_BYTES = 90
MAX_LMS_BYTES = 2000

REPLACEMENTS = str.maketrans({"₩": "￦", "–": "-", "—": "-", "•": "·", "❤": "♥"})


def is_encodable(character: str) -> bool:
    # euc_kr spells syllables outside KS X 1001, such as 똠, as 8 bytes that phones do not compose.
    return len(character.encode("euc_kr", errors="ignore")) in (1, 2)


def replace_character(character: str) -> str:
    if is_encodable(character):
        return character
    base_characters = "".join(filter(is_encodable, unicodedata.normalize("NFKD", character)))
    return base_characters or ("?" if character.isalnum() else "")


def convert_to_sms_text(text: str) -> str:
    """Replace the characters that would fail the send.

    Accents and emoji are dropped. A letter with no equivalent becomes "?".
    """
    return "".join(map(replace_character, text.translate(REPLACEMENTS)))


def count_sms_bytes(sms_text: str) -> int:
    return len(sms_text.encode("euc_kr"))
