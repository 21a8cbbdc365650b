"""The number of demo orders on each date, and the status of each order."""

from datetime import date, datetime

from danji.core.clock import get_now, get_today
from danji.orders.status import OrderStatus

TODAY_ORDER_COUNT = 6
# Monday to Sunday. The week around today is twice as busy.
ORDER_COUNTS_BY_WEEKDAY = [0, 1, 2, 2, 2, 3, 3]


def choose_status(index: int, pickup_at: datetime) -> OrderStatus:
    """Spread the exceptions by `index`, so that every status occurs whatever today's date is."""
    if pickup_at < get_now():
        exceptions = {
            9: OrderStatus.CANCELLED,
            17: OrderStatus.NO_SHOW,
            26: OrderStatus.REJECTED,
            33: OrderStatus.CANCELLED,
        }
        return exceptions.get(index % 40, OrderStatus.PICKED_UP)
    if index % 24 == 1:
        return OrderStatus.CANCELLED
    return OrderStatus.REQUESTED if index % 6 == 0 else OrderStatus.CONFIRMED


def choose_status_for_today(index_in_day: int, pickup_at: datetime) -> OrderStatus:
    """Keep the day's last pickups open at any hour, so that there is always one to hand over."""
    is_first_half = index_in_day < TODAY_ORDER_COUNT // 2
    if pickup_at < get_now():
        return OrderStatus.PICKED_UP if is_first_half else OrderStatus.READY
    return OrderStatus.READY if is_first_half else OrderStatus.CONFIRMED


def count_demo_orders(day: date) -> int:
    if day == get_today():
        return TODAY_ORDER_COUNT
    is_near_today = -3 <= (day - get_today()).days <= 6
    return ORDER_COUNTS_BY_WEEKDAY[day.weekday()] * (2 if is_near_today else 1)
