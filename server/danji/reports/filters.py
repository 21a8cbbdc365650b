from sqlalchemy import ColumnElement, and_

from danji.core.clock import get_day_end, get_day_start
from danji.orders.models import Order
from danji.shops.models import Shop
from danji.shops.schedule_schemas import DateRange


def build_range_filter(shop: Shop, dates: DateRange) -> ColumnElement[bool]:
    """Select the orders of `shop` whose pickup date in Seoul is in `dates`."""
    return and_(
        Order.shop_id == shop.id,
        Order.pickup_at >= get_day_start(dates.first_date),
        Order.pickup_at < get_day_end(dates.last_date),
    )
