"""Decides which orders a deposit may pay for."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from danji.orders.models import Order
from danji.orders.status import INACTIVE_STATUSES
from danji.payments.alert_parser import DepositAlert

MAX_CANDIDATE_COUNT = 10
# Two syllables of a Korean name are shared by too many people to count as a truncated match.
MIN_PREFIX_LENGTH = 3
MIN_PHONE_SUFFIX_LENGTH = 4


class MatchKind(StrEnum):
    """Only an exact match may be applied without asking the owner."""

    EXACT = "exact"
    AMBIGUOUS = "ambiguous"
    PARTIAL = "partial"
    EXCESS = "excess"
    # The amount fits, but the name does not.
    AMOUNT_ONLY = "amountOnly"
    ALREADY_PAID = "alreadyPaid"
    CANCELLED = "cancelled"
    NONE = "none"


@dataclass(frozen=True)
class Match:
    kind: MatchKind
    candidates: Sequence[Order] = ()


class OrderIndex:
    """A shop's matchable orders, indexed once for all the alerts of a paste."""

    def __init__(self, orders: Sequence[Order]) -> None:
        # Two names can match only if their first MIN_PREFIX_LENGTH letters are equal.
        self._names_by_prefix: dict[str, list[tuple[str, Order]]] = defaultdict(list)
        self._orders_by_balance: dict[int, list[Order]] = defaultdict(list)
        for order in orders:
            self._orders_by_balance[order.balance_due].append(order)
            for name in {
                extract_letters(order.depositor_name),
                extract_letters(order.customer_name),
            }:
                self._names_by_prefix[name[:MIN_PREFIX_LENGTH]].append((name, order))

    def list_by_balance(self, balance_due: int) -> list[Order]:
        return self._orders_by_balance.get(balance_due, [])

    def list_by_name(self, depositor_name: str) -> list[Order]:
        """Return the orders under this name. Appended digits choose between namesakes by phone."""
        letters = extract_letters(depositor_name)
        entries = self._names_by_prefix.get(letters[:MIN_PREFIX_LENGTH], [])
        orders = list(
            dict.fromkeys(order for name, order in entries if is_same_name(letters, name))
        )
        digits = re.sub(r"\D", "", depositor_name)
        if len(digits) < MIN_PHONE_SUFFIX_LENGTH:
            return orders
        return [order for order in orders if (order.phone or "").endswith(digits)] or orders


def match_deposit(alert: DepositAlert, index: OrderIndex) -> Match:
    named_orders = index.list_by_name(alert.depositor_name or "")
    unpaid_orders = [order for order in named_orders if order.balance_due > 0]
    exact_orders = [order for order in unpaid_orders if order.balance_due == alert.amount]

    if len(exact_orders) == 1:
        return Match(MatchKind.EXACT, exact_orders)
    if len(unpaid_orders) > 1:
        return build_match(MatchKind.AMBIGUOUS, exact_orders or unpaid_orders)
    if unpaid_orders:
        is_partial = alert.amount < unpaid_orders[0].balance_due
        return Match(MatchKind.PARTIAL if is_partial else MatchKind.EXCESS, unpaid_orders)

    if paid_orders := [order for order in named_orders if order.amount_paid == alert.amount]:
        return build_match(MatchKind.ALREADY_PAID, paid_orders)
    if inactive_orders := [order for order in named_orders if order.status in INACTIVE_STATUSES]:
        return build_match(MatchKind.CANCELLED, inactive_orders)
    if same_amount_orders := index.list_by_balance(alert.amount):
        return build_match(MatchKind.AMOUNT_ONLY, same_amount_orders)
    return build_match(MatchKind.EXCESS if named_orders else MatchKind.NONE, named_orders)


def build_match(kind: MatchKind, orders: Sequence[Order]) -> Match:
    return Match(kind, orders[:MAX_CANDIDATE_COUNT])


def extract_letters(name: str) -> str:
    return "".join(filter(str.isalpha, name)).casefold()


def is_same_name(first: str, second: str) -> bool:
    """Banks truncate long names, and customers append words such as 케이크."""
    shorter, longer = sorted((first, second), key=len)
    minimum_length = MIN_PREFIX_LENGTH * (2 if shorter.isascii() else 1)
    is_prefix = len(shorter) >= minimum_length and longer.startswith(shorter)
    return is_prefix or (first == second != "")
