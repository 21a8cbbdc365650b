import gzip

import pytest

from danji.shops.service import update_shop
from danji.sync.service import replace_sync_epochs
from tests.fixtures.orders import SATURDAY_2PM


@pytest.fixture
def get_page(client):
    return lambda shop: client.get(f"/public/{shop.slug}").json


def get_day(page, date):
    return next(day for day in page["availability"] if day["date"] == date.isoformat())


def test_repeated_view_only_looks_up_the_shop(shop, client, record_statements):
    path = f"/public/{shop.slug}"
    client.get(path)

    with record_statements() as statements:
        client.get(path)

    assert len(statements) == 1


def test_form_is_gzipped_for_a_client_that_accepts_it(shop, client):
    path = f"/public/{shop.slug}"

    response = client.get(path, headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert gzip.decompress(response.data) == client.get(path).data


def test_order_that_fills_a_day_shows_immediately(shop, create_order, get_page):
    update_shop(shop, {"daily_cap": 1})
    get_page(shop)

    create_order(shop, pickup_at=SATURDAY_2PM)

    assert get_day(get_page(shop), SATURDAY_2PM.date())["status"] == "full"


def test_day_closes_in_the_minute_of_the_cutoff(shop, clock, get_page):
    update_shop(shop, {"lead_days": 5, "cutoff_time": "10:01"})
    status_before = get_day(get_page(shop), SATURDAY_2PM.date())["status"]

    clock.advance(minutes=1)

    status_after = get_day(get_page(shop), SATURDAY_2PM.date())["status"]
    assert (status_before, status_after) == ("open", "tooSoon")


def test_restored_database_is_read_again_at_the_same_revision(shop, get_page):
    get_page(shop)

    shop.name = "Restored"
    replace_sync_epochs()

    assert get_page(shop)["shop"]["name"] == "Restored"


def test_shops_at_the_same_revision_have_their_own_pages(create_shop, get_page):
    shops = [create_shop(), create_shop()]

    assert [get_page(shop)["shop"]["slug"] for shop in shops] == [shop.slug for shop in shops]
