"""Sales figures of a range of pickup dates, aggregated in PostgreSQL."""

from collections import Counter, defaultdict
from dataclasses import dataclass
from datetime import date

from sqlalchemy import BigInteger, Date, cast, column, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, aggregate_order_by

from danji.core.clock import SEOUL, get_day_end, get_day_start
from danji.core.database import db
from danji.orders.models import Order
from danji.orders.status import OrderStatus
from danji.reports.filters import build_range_filter
from danji.shops.availability import list_dates
from danji.shops.models import Shop
from danji.shops.schedule_schemas import DateRange

BEST_SELLER_COUNT = 10
IS_SALE = Order.status.in_([OrderStatus.CONFIRMED, OrderStatus.READY, OrderStatus.PICKED_UP])


@dataclass(frozen=True)
class PeriodSales:
    # The day, or the first day of the month.
    date: date
    order_count: int
    revenue: int


@dataclass(frozen=True)
class ItemSales:
    menu_item_id: str
    name: str
    photo_url: str | None
    quantity: int
    revenue: int


@dataclass(frozen=True)
class ChannelSales:
    # The order's chat channel, or its source if it has none.
    channel: str
    order_count: int
    revenue: int


@dataclass(frozen=True)
class Ratio:
    count: int
    total: int


@dataclass(frozen=True)
class SalesReport:
    order_count: int
    revenue: int
    days: list[PeriodSales]
    months: list[PeriodSales]
    best_sellers: list[ItemSales]
    channels: list[ChannelSales]
    no_shows: Ratio
    repeat_customers: Ratio


def build_sales_report(shop: Shop, dates: DateRange) -> SalesReport:
    days = list_daily_sales(shop, dates)
    return SalesReport(
        order_count=sum(day.order_count for day in days),
        revenue=sum(day.revenue for day in days),
        days=days,
        months=group_by_month(days),
        best_sellers=list_best_sellers(shop, dates),
        channels=list_channel_sales(shop, dates),
        no_shows=count_no_shows(shop, dates),
        repeat_customers=count_repeat_customers(shop, dates),
    )


def list_daily_sales(shop: Shop, dates: DateRange) -> list[PeriodSales]:
    """List every date of the range, also those without a sale."""
    pickup_date = cast(func.timezone(SEOUL.key, Order.pickup_at), Date).label("pickup_date")
    query = (
        select(pickup_date, func.count(), func.sum(Order.total))
        .where(build_range_filter(shop, dates), IS_SALE)
        .group_by(pickup_date)
    )
    sales = {row.pickup_date: PeriodSales(*row) for row in db.session.execute(query)}
    all_dates = list_dates(dates.first_date, dates.last_date)
    return [sales.get(day, PeriodSales(day, 0, 0)) for day in all_dates]


def group_by_month(days: list[PeriodSales]) -> list[PeriodSales]:
    days_by_month: dict[date, list[PeriodSales]] = defaultdict(list)
    for day in days:
        days_by_month[day.date.replace(day=1)].append(day)
    return [
        PeriodSales(
            month,
            sum(day.order_count for day in month_days),
            sum(day.revenue for day in month_days),
        )
        for month, month_days in days_by_month.items()
    ]


def list_best_sellers(shop: Shop, dates: DateRange) -> list[ItemSales]:
    """Rank items by quantity. A renamed item is one entry, under its newest name."""
    lines = func.jsonb_array_elements(Order.items).table_valued(column("value", JSONB)).lateral()
    line = lines.c.value
    quantity = line["qty"].as_integer()
    newest_first = aggregate_order_by(line, Order.number.desc())
    newest_line = func.array_agg(newest_first, type_=ARRAY(JSONB))[1]
    total_quantity = func.sum(quantity)
    revenue = func.sum(cast(quantity, BigInteger) * line["unitPrice"].as_integer())
    query = (
        select(newest_line, total_quantity, revenue)
        .select_from(Order)
        .join(lines, true())
        .where(build_range_filter(shop, dates), IS_SALE)
        .group_by(line["menuItemId"])
        .order_by(total_quantity.desc(), revenue.desc())
        .limit(BEST_SELLER_COUNT)
    )
    return [
        ItemSales(item["menuItemId"], item["nameSnapshot"], item["photoUrl"], count, int(amount))
        for item, count, amount in db.session.execute(query)
    ]


def list_channel_sales(shop: Shop, dates: DateRange) -> list[ChannelSales]:
    query = (
        select(Order.channel, Order.source, func.count(), func.sum(Order.total))
        .where(build_range_filter(shop, dates), IS_SALE)
        .group_by(Order.channel, Order.source)
    )
    order_counts: Counter[str] = Counter()
    revenues: Counter[str] = Counter()
    for channel, source, order_count, revenue in db.session.execute(query):
        order_counts[channel or source] += order_count
        revenues[channel or source] += revenue
    return [ChannelSales(name, count, revenues[name]) for name, count in order_counts.most_common()]


def count_no_shows(shop: Shop, dates: DateRange) -> Ratio:
    """Count no-shows among the orders that were either picked up or not."""
    query = select(func.count().filter(Order.status == OrderStatus.NO_SHOW), func.count()).where(
        build_range_filter(shop, dates),
        Order.status.in_([OrderStatus.PICKED_UP, OrderStatus.NO_SHOW]),
    )
    return Ratio(*db.session.execute(query).one())


def count_repeat_customers(shop: Shop, dates: DateRange) -> Ratio:
    """Count, among the range's customers, those with two or more sales up to its end."""
    sale_counts = (
        select(func.count().label("sale_count"))
        .where(Order.shop_id == shop.id, Order.pickup_at < get_day_end(dates.last_date), IS_SALE)
        .group_by(Order.customer_id)
        .having(func.max(Order.pickup_at) >= get_day_start(dates.first_date))
        .subquery()
    )
    query = select(func.count().filter(sale_counts.c.sale_count > 1), func.count())
    return Ratio(*db.session.execute(query.select_from(sale_counts)).one())
