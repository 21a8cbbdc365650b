"""Integer KRW arithmetic. src/domain/pricing.ts is the clients' counterpart."""

from collections.abc import Iterable
from typing import NamedTuple, TypedDict

from danji.orders.status import INACTIVE_STATUSES, OrderStatus

MAX_QUANTITY = 99
MAX_LINE_COUNT = 30


class PricedLine(TypedDict):
    qty: int
    unitPrice: int


class Balance(NamedTuple):
    balance_due: int
    refund_due: int


def calculate_unit_price(base_price: int, price_deltas: Iterable[int]) -> int:
    return base_price + sum(price_deltas)


def calculate_total(lines: Iterable[PricedLine], adjustment_amount: int = 0) -> int:
    return sum(line["qty"] * line["unitPrice"] for line in lines) + adjustment_amount


def calculate_balance(status: OrderStatus, total: int, amount_paid: int) -> Balance:
    """Nothing is owed for a cancelled or rejected order, so all its money is refundable."""
    amount_owed = 0 if status in INACTIVE_STATUSES else total
    return Balance(
        balance_due=max(amount_owed - amount_paid, 0),
        refund_due=max(amount_paid - amount_owed, 0),
    )
