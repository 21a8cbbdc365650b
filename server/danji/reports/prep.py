"""The content of the printed documents. src/features/prepList is the offline counterpart."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from danji.core.database import db
from danji.order_forms.blocks import Answer, QuestionType
from danji.orders.models import Order
from danji.orders.snapshots import OrderItem
from danji.orders.status import INACTIVE_STATUSES
from danji.reports.filters import build_range_filter
from danji.shops.models import Shop
from danji.shops.schedule_schemas import DateRange

# A larger quantity is a bulk line, such as 50 cookies, and gets one label.
MAX_LABELS_PER_LINE = 10


@dataclass(frozen=True)
class ItemTotal:
    name: str
    quantity: int
    # Quantity per combination of choices, the most frequent first.
    variants: list[tuple[str, int]]


@dataclass(frozen=True)
class BoxLabel:
    order: Order
    item: OrderItem
    quantity: int
    box_number: int
    box_count: int

    @property
    def answers(self) -> list[Answer]:
        """Return the line's answers, then the order's short ones, without photos."""
        order_answers = [
            answer for answer in self.order.answers if answer["type"] != QuestionType.LONG_TEXT
        ]
        return [answer for answer in self.item["answers"] + order_answers if not answer["photos"]]


def list_prep_orders(shop: Shop, dates: DateRange) -> Sequence[Order]:
    query = (
        select(Order)
        .where(build_range_filter(shop, dates), Order.status.not_in(INACTIVE_STATUSES))
        .order_by(Order.pickup_at, Order.number)
    )
    return db.session.scalars(query).all()


def describe_choices(item: OrderItem) -> str:
    return " · ".join(choice["name"] for choice in item["choices"])


def list_item_totals(orders: Sequence[Order]) -> list[ItemTotal]:
    variants_by_name: dict[str, Counter[str]] = defaultdict(Counter)
    for order in orders:
        for item in order.items:
            variants_by_name[item["nameSnapshot"]][describe_choices(item)] += item["qty"]
    totals = [
        ItemTotal(name, variants.total(), variants.most_common())
        for name, variants in variants_by_name.items()
    ]
    return sorted(totals, key=lambda total: -total.quantity)


def list_box_labels(orders: Sequence[Order]) -> list[BoxLabel]:
    labels = []
    for order in orders:
        boxes = [
            (item, quantity) for item in order.items for quantity in split_into_boxes(item["qty"])
        ]
        labels += [
            BoxLabel(order, item, quantity, box_number, len(boxes))
            for box_number, (item, quantity) in enumerate(boxes, start=1)
        ]
    return labels


def split_into_boxes(quantity: int) -> list[int]:
    return [1] * quantity if quantity <= MAX_LABELS_PER_LINE else [quantity]
