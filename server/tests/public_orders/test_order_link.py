import pytest
from icalendar import Calendar

from danji.orders.status import OrderStatus
from tests.fixtures.orders import SATURDAY_2PM
from tests.fixtures.public_orders import get_page_data


def get_calendar_events(client, order):
    response = client.get(f"/o/{order.link_token}/pickup.ics")
    assert response.mimetype == "text/calendar"
    return Calendar.from_ical(response.data).walk("VEVENT")


def test_order_link_opens_the_order(client, shop, cake, submit_order):
    order = submit_order(shop, cake).json

    assert get_page_data(client.get(order["orderLink"])) == {"view": "order", "content": order}


def test_link_shows_the_current_status(client, shop, create_order):
    order = create_order(shop, status=OrderStatus.READY)

    assert client.get(f"/order-links/{order.link_token}").json["status"] == "ready"


def test_phone_is_masked(client, shop, create_order):
    response = client.get(f"/o/{create_order(shop).link_token}")

    assert get_page_data(response)["content"]["maskedPhone"] == "010-****-0142"
    assert "55500142" not in response.text


def test_owner_note_and_cash_receipt_number_are_excluded(client, shop, create_order):
    order = create_order(shop, note="Often late", cash_receipt_number="01055500199")

    html = client.get(f"/o/{order.link_token}").text

    assert "Often late" not in html
    assert "01055500199" not in html


def test_page_is_neither_indexed_nor_cached(client, shop, create_order):
    headers = client.get(f"/o/{create_order(shop).link_token}").headers

    assert (headers["X-Robots-Tag"], headers["Cache-Control"]) == ("noindex", "no-store")


@pytest.mark.parametrize("link_token", ["unknown", "%00"])
def test_unknown_token_gets_a_not_found_page(client, link_token):
    response = client.get(f"/o/{link_token}")

    assert (response.status_code, get_page_data(response)) == (404, {"view": "orderNotFound"})


def test_order_id_is_not_a_token(client, shop, create_order):
    assert client.get(f"/order-links/{create_order(shop).id}").status_code == 404


def test_calendar_event_starts_at_the_pickup_time(client, shop, create_order):
    [event] = get_calendar_events(client, create_order(shop))

    assert event.start == SATURDAY_2PM


def test_shop_text_stays_text_in_the_calendar_file(client, create_shop, create_order):
    address = "12, Sample-ro; 1F\nEND:VEVENT\nBEGIN:VEVENT"

    [event] = get_calendar_events(client, create_order(create_shop(address=address)))

    assert event["location"] == address
