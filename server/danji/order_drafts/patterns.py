"""Helpers and vocabulary that the patterns of several fields share."""

import re
from collections.abc import Iterable

Span = tuple[int, int]

# A form's explanation, as in "문구(15자 이내)".
PARENTHETICAL = re.compile(r"\([^()]*\)")
LETTERING_WORD = r"(?:레터링 ?문구|문구|레터링|글씨|글자|글귀|멘트|메[시세]지)"
PICKUP_VERB = r"(?:픽업|수령|방문|찾[으을아]|가지러|받으러|갈[게께 ]|들[를릴])"


def compile_keywords(*alternatives: str) -> re.Pattern[str]:
    """Compile a case-insensitive pattern that matches any of `alternatives`."""
    return re.compile("|".join(alternatives), re.IGNORECASE)


def mask_spans(text: str, spans: Iterable[Span]) -> str:
    """Replace each span with underscores, which hides it and preserves all offsets."""
    for start, end in spans:
        text = text[:start] + "_" * (end - start) + text[end:]
    return text


def mask_matches(text: str, pattern: re.Pattern[str]) -> str:
    return pattern.sub(lambda match: "_" * len(match[0]), text)
