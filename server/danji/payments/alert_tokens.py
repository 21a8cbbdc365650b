"""Recognizes the parts of one line of a Korean bank alert, in whatever order they come."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from danji.payments import alert_patterns as patterns


class TokenKind(Enum):
    TIMESTAMP = auto()
    BALANCE = auto()
    BANK = auto()
    DEPOSIT = auto()
    WITHDRAWAL = auto()
    # Words that make the text a reversal, a request or someone's promise instead of a deposit.
    NOT_A_PAYMENT = auto()
    SENDING_VERB = auto()
    AMOUNT = auto()
    NAME = auto()
    # Text that no pattern recognizes. In most layouts this is the depositor's name.
    OTHER = auto()
    IGNORED = auto()


@dataclass(frozen=True)
class Token:
    kind: TokenKind
    value: str


# Each pattern consumes its text, so the order matters.
TOKEN_PATTERNS = [
    (kind, re.compile(pattern, re.IGNORECASE))
    for kind, pattern in [
        (TokenKind.NOT_A_PAYMENT, patterns.REVERSAL_OR_REQUEST),
        (TokenKind.NOT_A_PAYMENT, patterns.OTHER_INCOME),
        (TokenKind.WITHDRAWAL, patterns.RECIPIENT),
        (TokenKind.NAME, patterns.LABELLED_SENDER),
        (TokenKind.NAME, patterns.SENDER_IN_SENTENCE),
        (TokenKind.NAME, patterns.ENGLISH_SENDER),
        (TokenKind.NOT_A_PAYMENT, patterns.CUSTOMER_CLAIM),
        (TokenKind.TIMESTAMP, patterns.TIMESTAMP),
        (TokenKind.IGNORED, patterns.PARTIAL_TIMESTAMP),
        (TokenKind.BALANCE, patterns.BALANCE),
        (TokenKind.IGNORED, patterns.SENDER_NOTE),
        (TokenKind.IGNORED, patterns.ACCOUNT_NUMBER),
        (TokenKind.IGNORED, patterns.OWN_ACCOUNT),
        (TokenKind.IGNORED, patterns.SENDER_SERVICE),
        (TokenKind.BANK, patterns.BANK),
        (TokenKind.WITHDRAWAL, patterns.WITHDRAWAL),
        (TokenKind.SENDING_VERB, patterns.SENDING_VERB),
        (TokenKind.DEPOSIT, patterns.DEPOSIT),
        (TokenKind.AMOUNT, patterns.SPOKEN_AMOUNT),
        (TokenKind.AMOUNT, patterns.AMOUNT_WITH_UNIT),
        (TokenKind.AMOUNT, patterns.GROUPED_AMOUNT),
        (TokenKind.AMOUNT, patterns.PLAIN_AMOUNT),
        (TokenKind.IGNORED, patterns.NOISE),
    ]
]
# Words that no pattern consumed: "한도윤0142", "(주)한빛상사", "NORA KIM"
OTHER_TEXT = re.compile(r"(?:\(주\))?\d*[^\W\d_][\w*]*(?:\([\w ]*\)?\w*)?(?: [^\W\d_][\w*]*)*")


def list_tokens(line: str) -> list[Token]:
    tokens = []
    for kind, pattern in TOKEN_PATTERNS:
        tokens += [Token(kind, read_value(kind, match)) for match in pattern.finditer(line)]
        line = pattern.sub(patterns.CONSUMED, line)
    tokens += [Token(TokenKind.OTHER, text) for text in OTHER_TEXT.findall(line)]
    return [token for token in tokens if token.kind is not TokenKind.IGNORED]


def read_value(kind: TokenKind, match: re.Match[str]) -> str:
    if kind is TokenKind.TIMESTAMP:
        hour = int(match["hour"])
        if match["period"]:
            hour = hour % 12 + (12 if match["period"] == "오후" else 0)
        return f"{int(match['month']):02}-{int(match['day']):02} {hour:02}:{match['minute']}"
    if "ten_thousands" in match.groupdict():
        units = int((match["units"] or "0").replace(",", ""))
        return str(
            int(match["ten_thousands"]) * 10_000 + int(match["thousands"] or 0) * 1000 + units
        )
    return (match.groupdict().get("value") or "").replace(",", "")
