"""Splits pasted text into bank alerts and reads the deposits among them."""

import hashlib
import re
from dataclasses import dataclass, field
from enum import StrEnum

from danji.core.pasted_text import split_clean_lines
from danji.core.schemas import MAX_AMOUNT
from danji.payments.alert_tokens import Token, TokenKind, list_tokens

MAX_TEXT_LENGTH = 20_000
# A longer line is prose, and is not searched.
MAX_LINE_LENGTH = 300
SMS_MARKER = re.compile(r"\[(?:Web|국외|국제) ?발신\] ?", re.IGNORECASE)
SENDING_VERB = re.compile("보냈|송금했|이체했")
# An alert has at most one line with each of these, so a second one starts the next alert.
SINGLE_KINDS = {TokenKind.TIMESTAMP, TokenKind.BALANCE, TokenKind.AMOUNT, TokenKind.BANK}
DIRECTIONS = {TokenKind.DEPOSIT, TokenKind.WITHDRAWAL}


class SkipReason(StrEnum):
    WITHDRAWAL = "withdrawal"
    BALANCE_ONLY = "balanceOnly"
    NOT_A_PAYMENT = "notAPayment"
    UNREADABLE = "unreadable"
    ALREADY_RECORDED = "alreadyRecorded"
    REPEATED = "repeated"


@dataclass(frozen=True)
class SkippedAlert:
    text: str
    reason: SkipReason


@dataclass(frozen=True)
class DepositAlert:
    text: str
    depositor_name: str | None
    amount: int
    # "MM-DD HH:mm", since most alerts carry no year.
    stated_time: str | None
    balance: str | None

    @property
    def fingerprint(self) -> str:
        """Equal for two copies of one alert. Hashed, so that the balance is not stored."""
        parts = (self.depositor_name, self.amount, self.stated_time, self.balance)
        return hashlib.sha256(repr(parts).encode()).hexdigest()


@dataclass
class AlertLines:
    lines: list[str] = field(default_factory=list)
    tokens: list[Token] = field(default_factory=list)

    @property
    def kinds(self) -> set[TokenKind]:
        return {token.kind for token in self.tokens}

    @property
    def is_complete(self) -> bool:
        has_name = bool(self.kinds & {TokenKind.NAME, TokenKind.OTHER})
        return has_name and TokenKind.AMOUNT in self.kinds

    @property
    def is_prose(self) -> bool:
        return self.kinds <= {TokenKind.OTHER, TokenKind.NOT_A_PAYMENT}

    def list_values(self, kind: TokenKind) -> list[str]:
        return list(dict.fromkeys(token.value for token in self.tokens if token.kind is kind))


def parse_alerts(text: str) -> list[DepositAlert | SkippedAlert]:
    return [read_alert(alert) for alert in split_alerts(text)]


def split_alerts(text: str) -> list[AlertLines]:
    alerts = []
    for message in SMS_MARKER.split("\n".join(split_clean_lines(text))):
        alerts.append(AlertLines())
        for line in message.split("\n"):
            tokens = list_tokens(line) if len(line) <= MAX_LINE_LENGTH else []
            if starts_next_alert(alerts[-1], line, {token.kind for token in tokens}):
                alerts.append(AlertLines())
            if line:
                alerts[-1].lines.append(line)
                alerts[-1].tokens += tokens
    return [alert for alert in alerts if alert.lines and alert.kinds != {TokenKind.BANK}]


def starts_next_alert(alert: AlertLines, line: str, line_kinds: set[TokenKind]) -> bool:
    if not line:
        return alert.is_complete or alert.is_prose
    if TokenKind.BANK in line_kinds and (alert.is_prose or line.startswith("[")):
        return alert.is_prose or TokenKind.AMOUNT in alert.kinds
    if TokenKind.AMOUNT not in alert.kinds:
        return TokenKind.BALANCE in alert.kinds or TokenKind.TIMESTAMP in alert.kinds & line_kinds
    has_second_direction = bool(alert.kinds & DIRECTIONS and line_kinds & DIRECTIONS)
    return has_second_direction or bool(alert.kinds & line_kinds & SINGLE_KINDS)


def read_alert(alert: AlertLines) -> DepositAlert | SkippedAlert:
    text = "\n".join(alert.lines)
    if reason := find_skip_reason(alert):
        return SkippedAlert(text, reason)
    names = alert.list_values(TokenKind.NAME) or [
        # "…님" greets the account holder.
        name
        for name in alert.list_values(TokenKind.OTHER)
        if not name.endswith("님")
    ]
    return DepositAlert(
        text=text,
        depositor_name=names[0] if len(names) == 1 else None,
        amount=int(alert.list_values(TokenKind.AMOUNT)[0]),
        stated_time=next(iter(alert.list_values(TokenKind.TIMESTAMP)), None),
        balance=next(iter(alert.list_values(TokenKind.BALANCE)), None),
    )


def find_skip_reason(alert: AlertLines) -> SkipReason | None:
    amounts = alert.list_values(TokenKind.AMOUNT)
    if TokenKind.NOT_A_PAYMENT in alert.kinds:
        return SkipReason.NOT_A_PAYMENT
    if TokenKind.WITHDRAWAL in alert.kinds:
        return SkipReason.WITHDRAWAL
    if not amounts and TokenKind.BALANCE in alert.kinds:
        return SkipReason.BALANCE_ONLY
    # "한도윤님이 80,000원을 보냈어요" has no word for deposit.
    is_sent_by_person = TokenKind.NAME in alert.kinds and SENDING_VERB.search(" ".join(alert.lines))
    is_deposit = TokenKind.DEPOSIT in alert.kinds or is_sent_by_person
    if not is_deposit or len(amounts) != 1 or not 0 < int(amounts[0]) <= MAX_AMOUNT:
        return SkipReason.UNREADABLE
    return None
