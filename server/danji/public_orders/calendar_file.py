from datetime import UTC, timedelta

from icalendar import Alarm, Calendar, Event

from danji.core.clock import get_now
from danji.orders.status import INACTIVE_STATUSES
from danji.public_orders.page_texts import PAGE_TEXTS
from danji.public_orders.service import LinkedOrder

ALARM_OFFSET = timedelta(hours=-2)


def build_calendar_file(linked_order: LinkedOrder) -> bytes:
    """Build an iCalendar file for the pickup. Importing a newer file updates the same event."""
    order, shop = linked_order.order, linked_order.shop
    summary = PAGE_TEXTS[shop.language].event_summary.format(shop_name=shop.name)
    lines = [f"{item['nameSnapshot']} × {item['qty']}" for item in order.items]
    pickup_at = order.pickup_at.astimezone(UTC)

    alarm = Alarm()
    alarm.add("action", "DISPLAY")
    alarm.add("description", summary)
    alarm.add("trigger", ALARM_OFFSET)

    event = Event()
    event.add("uid", str(order.id))
    event.add("sequence", int((order.updated_at - order.created_at).total_seconds()))
    event.add("dtstamp", get_now().astimezone(UTC))
    event.add("dtstart", pickup_at)
    event.add("dtend", pickup_at + timedelta(minutes=shop.slot_minutes))
    event.add("summary", summary)
    event.add("description", "\n".join([*lines, order.order_link]))
    event.add("location", shop.address or shop.name)
    event.add("url", order.order_link)
    event.add("status", "CANCELLED" if order.status in INACTIVE_STATUSES else "CONFIRMED")
    event.add_component(alarm)

    calendar = Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Danji//Orders//EN")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
