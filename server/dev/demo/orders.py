"""Two months of past orders and two weeks of upcoming ones, made through the order services."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from itertools import cycle
from random import Random

from danji.channels.enums import Channel
from danji.core.clock import get_now, get_today
from danji.menu.models import MenuItem
from danji.order_forms.blocks import Question
from danji.orders.capacity import list_pickup_days
from danji.orders.creation import create_order
from danji.orders.inputs import LineInput, NewOrder, StatusCommand
from danji.orders.ledger import mark_paid, record_payment, record_refund
from danji.orders.models import Order, OrderSource
from danji.orders.snapshots import Adjustment
from danji.orders.status import INACTIVE_STATUSES, OPEN_STATUSES, OrderStatus
from danji.orders.transitions import change_status
from danji.shops.availability import PickupLimit
from danji.shops.models import Shop
from dev.demo import order_samples as samples
from dev.demo.localization import localize
from dev.demo.order_schedule import choose_status, choose_status_for_today, count_demo_orders
from dev.demo.past_clock import use_past_time

HISTORY_DAY_COUNT = 60
UPCOMING_DAY_COUNT = 12
ITEM_SEQUENCE = [
    "lettering-cake",
    "strawberry-cake",
    "macarons",
    "lettering-cake",
    "chocolate-cake",
    "lettering-cake",
    "strawberry-cake",
]

STATUS_PATHS = {
    OrderStatus.REQUESTED: [],
    OrderStatus.CONFIRMED: [OrderStatus.CONFIRMED],
    OrderStatus.READY: [OrderStatus.CONFIRMED, OrderStatus.READY],
    OrderStatus.PICKED_UP: [OrderStatus.CONFIRMED, OrderStatus.READY, OrderStatus.PICKED_UP],
    OrderStatus.NO_SHOW: [OrderStatus.CONFIRMED, OrderStatus.READY, OrderStatus.NO_SHOW],
    OrderStatus.CANCELLED: [OrderStatus.CONFIRMED, OrderStatus.CANCELLED],
    OrderStatus.REJECTED: [OrderStatus.REJECTED],
}


@dataclass(frozen=True)
class DemoOrderFactory:
    shop: Shop
    menu: dict[str, MenuItem]
    questions: dict[str, Question]
    random: Random
    item_names: Iterator[str] = field(default_factory=lambda: cycle(ITEM_SEQUENCE))
    no_show_customer_indexes: list[int] = field(default_factory=list)

    def list_pickup_times(self) -> Iterator[datetime]:
        today = get_today()
        first_date = today - timedelta(HISTORY_DAY_COUNT)
        for day in list_pickup_days(self.shop, first_date, today + timedelta(UPCOMING_DAY_COUNT)):
            order_count = min(count_demo_orders(day.date), len(day.slots))
            yield from sorted(slot.pickup_at for slot in self.random.sample(day.slots, order_count))

    def add_order(self, pickup_at: datetime, status: OrderStatus) -> None:
        hours_ago = 6 if status is OrderStatus.REQUESTED else 30
        created_at = min(
            pickup_at - timedelta(days=3), get_now() - timedelta(hours=hours_ago)
        ) + timedelta(minutes=self.random.randrange(300))
        with use_past_time(created_at):
            order = create_order(self.shop, self.build_values(pickup_at, status))
        # Set afterwards, so that seeding does not alert the owner to every order.
        order.source, order.channel = self.random.choice(
            [(OrderSource.FORM, None)] * 3
            + [(OrderSource.CHAT, channel) for channel in Channel]
            + [(OrderSource.MANUAL, None)]
        )
        self.advance_order(order, status)

    def choose_customer_index(self, status: OrderStatus) -> int:
        """Let one customer with a no-show come back with a request, which shows the warning."""
        if status is OrderStatus.REQUESTED and self.no_show_customer_indexes:
            customer_index = self.no_show_customer_indexes.pop()
            self.no_show_customer_indexes.clear()
            return customer_index
        customer_index = self.random.randrange(len(samples.SURNAMES) * len(samples.GIVEN_NAMES))
        if status is OrderStatus.NO_SHOW:
            self.no_show_customer_indexes.append(customer_index)
        return customer_index

    def build_values(self, pickup_at: datetime, status: OrderStatus) -> NewOrder:
        customer_index = self.choose_customer_index(status)
        surname = samples.SURNAMES[customer_index % len(samples.SURNAMES)]
        given_name = samples.GIVEN_NAMES[customer_index % len(samples.GIVEN_NAMES)]
        name = localize(self.shop, f"{surname[0]} {given_name[0]}", surname[1] + given_name[1])
        phone_digits = f"105550{1000 + 97 * customer_index}"

        item_names = [next(self.item_names)]
        if self.draw_boolean(0.25):
            item_names.append("cupcakes")
        extras = self.questions["extras"]
        surcharge = Adjustment(label=localize(self.shop, *samples.SURCHARGE_LABEL), amount=5000)
        return NewOrder(
            customer_name=name,
            phone=f"+82{phone_digits}",
            pickup_at=pickup_at,
            items=[self.build_line(item_name) for item_name in item_names],
            answers={
                extras["id"]: extras["choices"][: self.random.randrange(3)],
                self.questions["requests"]["id"]: self.choose_text(samples.REQUESTS, 0.25),
            },
            adjustment=surcharge
            if "lettering-cake" in item_names and self.draw_boolean(0.2)
            else None,
            note=self.choose_text(samples.NOTES, 0.3 if "lettering-cake" in item_names else 0),
            depositor_name=name,
            cash_receipt_number=(
                f"0{phone_digits}" if status in OPEN_STATUSES and self.draw_boolean(0.15) else ""
            ),
            overridden_limits=list(PickupLimit),
            send_message=status in OPEN_STATUSES,
        )

    def build_line(self, item_name: str) -> LineInput:
        item = self.menu[item_name]
        answers: dict[str, object] = {}
        if item_name == "lettering-cake":
            answers[self.questions["lettering"]["id"]] = self.choose_text(samples.LETTERINGS)
            if self.draw_boolean(0.4):
                answers[self.questions["photo"]["id"]] = [str(item.photo_id)]
        return LineInput(
            item.id,
            qty=self.random.randint(1, 3) if item_name == "macarons" else 1,
            choice_ids=[self.random.choice(group.choices[:2]).id for group in item.option_groups],
            answers=answers,
        )

    def advance_order(self, order: Order, final_status: OrderStatus) -> None:
        times = {
            OrderStatus.CONFIRMED: order.created_at + timedelta(minutes=25),
            OrderStatus.READY: order.pickup_at - timedelta(hours=2),
            OrderStatus.PICKED_UP: order.pickup_at + timedelta(minutes=5),
            OrderStatus.NO_SHOW: order.pickup_at + timedelta(hours=3),
        }
        for status in STATUS_PATHS[final_status]:
            command = StatusCommand(
                status=status,
                reason=localize(self.shop, *samples.REJECT_REASON),
                send_message=final_status in OPEN_STATUSES,
            )
            with use_past_time(times.get(status, order.created_at + timedelta(hours=20))):
                change_status(self.shop, order, command)
                if status is OrderStatus.CONFIRMED:
                    self.add_payment(order, final_status)
        if final_status in INACTIVE_STATUSES and order.refund_due and order.pickup_at < get_now():
            with use_past_time(order.updated_at + timedelta(hours=1)):
                record_refund(self.shop, order, order.refund_due)

    def add_payment(self, order: Order, final_status: OrderStatus) -> None:
        if final_status is not OrderStatus.CONFIRMED or self.draw_boolean(0.7):
            mark_paid(self.shop, order)
        elif self.draw_boolean(0.2):
            record_payment(self.shop, order, 10000)

    def draw_boolean(self, probability: float) -> bool:
        return self.random.random() < probability

    def choose_text(self, texts: list[tuple[str, str]], probability: float = 1) -> str:
        return (
            localize(self.shop, *self.random.choice(texts))
            if self.draw_boolean(probability)
            else ""
        )


def create_demo_orders(
    shop: Shop, menu: dict[str, MenuItem], questions: dict[str, Question]
) -> None:
    factory = DemoOrderFactory(shop, menu, questions, Random(7))
    pickup_times = list(factory.list_pickup_times())
    today_times = [pickup_at for pickup_at in pickup_times if pickup_at.date() == get_today()]
    for index, pickup_at in enumerate(pickup_times):
        if pickup_at in today_times:
            status = choose_status_for_today(today_times.index(pickup_at), pickup_at)
        else:
            status = choose_status(index, pickup_at)
        factory.add_order(pickup_at, status)
