"""Splits pasted text into bank alerts and reads the deposits among them."""

import re
from dataclasses import dataclass, field
from enum import StrEnum

from danji.core.digests import compute_digest
from danji.core.pasted_text import split_clean_lines
from danji.core.schemas import MAX_AMOUNT
from danji.payments.alert_patterns import BALANCE_LABEL, SENDER_LABEL
from danji.payments.alert_tokens import Token, TokenKind, list_tokens

MAX_TEXT_LENGTH = 20_000
# A longer line is prose, and is not searched.
MAX_LINE_LENGTH = 300
SMS_MARKER = re.compile(r" ?\[(?:Web|국외|국제) ?발신\] ?", re.IGNORECASE)
# A banking app's detail screen puts each value on the line under its label.
LABEL_LINE = re.compile(rf"^({SENDER_LABEL}|{BALANCE_LABEL})\n(?=.)", re.MULTILINE)
ADJACENT_LINES = re.compile(r".\n.")
KOREAN_NAME = re.compile(r"[가-힣]{3,4}\d*")
# Services verify an account by depositing 1 won.
MIN_AMOUNT = 2
# An alert has at most one line with each of these, so a second one starts the next alert.
SINGLE_KINDS = {TokenKind.TIMESTAMP, TokenKind.BALANCE, TokenKind.AMOUNT, TokenKind.BANK}
PROSE_KINDS = {TokenKind.OTHER, TokenKind.NOT_A_PAYMENT}
REMARK_KINDS = PROSE_KINDS | {TokenKind.DEPOSIT, TokenKind.SENDING_VERB}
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
        return compute_digest(repr(parts))


@dataclass
class AlertLines:
    lines: list[str] = field(default_factory=list)
    tokens: list[Token] = field(default_factory=list)
    kinds: set[TokenKind] = field(default_factory=set)

    def add_line(self, line: str, tokens: list[Token]) -> None:
        self.lines.append(line)
        self.tokens += tokens
        self.kinds |= {token.kind for token in tokens}

    @property
    def is_complete(self) -> bool:
        has_name = bool(self.kinds & {TokenKind.NAME, TokenKind.OTHER})
        return has_name and TokenKind.AMOUNT in self.kinds

    @property
    def is_prose(self) -> bool:
        return self.kinds <= PROSE_KINDS

    def list_values(self, kind: TokenKind) -> list[str]:
        return list(dict.fromkeys(token.value for token in self.tokens if token.kind is kind))


def parse_alerts(text: str) -> list[DepositAlert | SkippedAlert]:
    texts = list_possible_spacings("\n".join(split_clean_lines(text)))
    readings = ([read_alert(alert) for alert in split_alerts(spaced)] for spaced in texts)
    return max(readings, key=count_named_deposits)


def list_possible_spacings(text: str) -> list[str]:
    """A blank line separates two messages, or a mail or note app put one after every line."""
    if ADJACENT_LINES.search(text):
        return [text]
    single_spaced_text = text.replace("\n\n", "\n")
    has_doubled_separator = "\n\n" in single_spaced_text
    return [single_spaced_text] if has_doubled_separator else [single_spaced_text, text]


def count_named_deposits(alerts: list[DepositAlert | SkippedAlert]) -> int:
    return sum(isinstance(alert, DepositAlert) and bool(alert.depositor_name) for alert in alerts)


def split_alerts(text: str) -> list[AlertLines]:
    alerts = []
    for message in SMS_MARKER.split(LABEL_LINE.sub(r"\1 ", text)):
        alerts.append(AlertLines())
        for line in message.split("\n"):
            tokens = list_tokens(line) if len(line) <= MAX_LINE_LENGTH else []
            if starts_next_alert(alerts[-1], line, tokens):
                alerts.append(AlertLines())
            if line:
                alerts[-1].add_line(line, tokens)
    return [alert for alert in alerts if alert.lines and alert.kinds != {TokenKind.BANK}]


def starts_next_alert(alert: AlertLines, line: str, tokens: list[Token]) -> bool:
    line_kinds = {token.kind for token in tokens}
    if not line:
        # A customer's "입금했어요" is no part of the alert below it.
        return alert.is_complete or alert.kinds <= REMARK_KINDS
    if TokenKind.BANK in line_kinds and (alert.is_prose or line.startswith("[")):
        return alert.is_prose or TokenKind.AMOUNT in alert.kinds
    if TokenKind.AMOUNT not in alert.kinds:
        return TokenKind.BALANCE in alert.kinds or TokenKind.TIMESTAMP in alert.kinds & line_kinds
    # A banking app's list has rows of a name and then a signed amount: "한도윤", "+45,000원".
    if alert.is_complete and alert.lines[-1].startswith(("+", "-")):
        return line_kinds.isdisjoint({TokenKind.BALANCE, TokenKind.TIMESTAMP} - alert.kinds)
    if is_push_title(alert, tokens):
        return False
    has_second_direction = bool(alert.kinds & DIRECTIONS and line_kinds & DIRECTIONS)
    return has_second_direction or bool(alert.kinds & line_kinds & SINGLE_KINDS)


def is_push_title(alert: AlertLines, next_tokens: list[Token]) -> bool:
    """Return whether `alert` is only a title, "입금 45,000원", that the next line repeats."""
    has_details = bool(alert.kinds - {TokenKind.BANK, TokenKind.AMOUNT} - DIRECTIONS)
    return not has_details and any(
        token.kind is TokenKind.AMOUNT and token in alert.tokens for token in next_tokens
    )


def read_alert(alert: AlertLines) -> DepositAlert | SkippedAlert:
    text = "\n".join(alert.lines)
    if reason := find_skip_reason(alert):
        return SkippedAlert(text, reason)
    return DepositAlert(
        text=text,
        depositor_name=find_depositor_name(alert),
        amount=int(alert.list_values(TokenKind.AMOUNT)[0]),
        stated_time=next(iter(alert.list_values(TokenKind.TIMESTAMP)), None),
        balance=next(iter(alert.list_values(TokenKind.BALANCE)), None),
    )


def find_depositor_name(alert: AlertLines) -> str | None:
    # "…님" greets the account holder.
    words = [word for word in alert.list_values(TokenKind.OTHER) if not word.endswith("님")]
    names = alert.list_values(TokenKind.NAME) or words
    if len(names) > 1:
        # The others are usually the name of a banking app or of an account.
        names = [name for name in names if KOREAN_NAME.fullmatch(name)]
    return names[0] if len(names) == 1 else None


def find_skip_reason(alert: AlertLines) -> SkipReason | None:
    amounts = alert.list_values(TokenKind.AMOUNT)
    if TokenKind.WITHDRAWAL in alert.kinds:
        return SkipReason.WITHDRAWAL
    if TokenKind.NOT_A_PAYMENT in alert.kinds:
        return SkipReason.NOT_A_PAYMENT
    if not amounts and TokenKind.BALANCE in alert.kinds:
        return SkipReason.BALANCE_ONLY
    # "한도윤님이 80,000원을 보냈어요" has no word for deposit.
    is_sent_by_person = {TokenKind.NAME, TokenKind.SENDING_VERB} <= alert.kinds
    is_deposit = TokenKind.DEPOSIT in alert.kinds or is_sent_by_person
    if not is_deposit or len(amounts) != 1 or int(amounts[0]) > MAX_AMOUNT:
        return SkipReason.UNREADABLE
    return SkipReason.NOT_A_PAYMENT if int(amounts[0]) < MIN_AMOUNT else None
