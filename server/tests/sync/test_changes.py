from datetime import timedelta
from uuid import UUID

import pytest
from sqlalchemy import update

from danji.core.database import db
from danji.menu.models import MenuItem
from danji.shops.models import Shop
from danji.sync import service
from tests.fixtures.orders import SATURDAY_2PM

OLD_PICKUP_TIME = SATURDAY_2PM - timedelta(days=60)


@pytest.fixture
def fetch_changes(owner_client):
    def _fetch_changes(previous_page=None):
        query = {"cursor": previous_page["cursor"]} if previous_page else {}
        response = owner_client.get("/changes", query_string=query)
        assert response.status_code == 200, response.json
        return response.json

    return _fetch_changes


@pytest.fixture
def small_page_size(monkeypatch):
    monkeypatch.setattr(service, "PAGE_SIZE", 2)


@pytest.fixture
def commit_menu_items(shop, create_menu_item):
    def _commit_menu_items(item_count):
        items = []
        for _ in range(item_count):
            items.append(create_menu_item(shop))
            db.session.commit()
        return items

    return _commit_menu_items


def get_ids(records):
    return {record["id"] for record in records}


def test_first_sync_is_a_reset_with_the_shop_and_its_records(shop, create_order, fetch_changes):
    order = create_order(shop)

    page = fetch_changes()

    assert page["isReset"]
    assert page["shop"]["id"] == str(shop.id)
    assert get_ids(page["orders"]) == {str(order.id)}
    assert get_ids(page["customers"]) == {str(order.customer_id)}


@pytest.mark.parametrize(("days_ago", "expected_count"), [(-400, 1), (30, 1), (31, 0)])
def test_first_sync_starts_30_days_ago(
    shop, clock, create_order, fetch_changes, days_ago, expected_count
):
    create_order(shop, pickup_at=clock.now - timedelta(days=days_ago))

    page = fetch_changes()

    assert len(page["orders"]) == len(page["customers"]) == expected_count


def test_another_shops_records_are_not_sent(create_shop, create_order, fetch_changes):
    create_order(create_shop())

    page = fetch_changes()

    assert page["orders"] == page["customers"] == page["menuItems"] == []


def test_later_sync_has_only_changed_records(shop, create_order, owner_client, fetch_changes):
    order, _ = create_order(shop), create_order(shop)
    first_page = fetch_changes()
    owner_client.post(f"/orders/{order.id}/paid", json={"paid": True})

    page = fetch_changes(first_page)

    assert not page["isReset"]
    assert get_ids(page["orders"]) == {str(order.id)}


def test_deletion_is_reported_by_collection(shop, create_menu_item, owner_client, fetch_changes):
    item_id = str(create_menu_item(shop).id)
    first_page = fetch_changes()
    owner_client.delete(f"/menu-items/{item_id}")

    assert fetch_changes(first_page)["deletions"] == [{"collection": "menuItems", "id": item_id}]


def test_first_sync_has_no_deletions(shop, create_menu_item, owner_client, fetch_changes):
    owner_client.delete(f"/menu-items/{create_menu_item(shop).id}")

    assert fetch_changes()["deletions"] == []


@pytest.mark.usefixtures("small_page_size")
def test_pages_contain_every_record_once(commit_menu_items, fetch_changes):
    items = commit_menu_items(5)

    pages = [fetch_changes()]
    while pages[-1]["hasMore"]:
        pages.append(fetch_changes(pages[-1]))

    assert [len(page["menuItems"]) for page in pages] == [2, 2, 1]
    assert get_ids(item for page in pages for item in page["menuItems"]) == {
        str(item.id) for item in items
    }


@pytest.mark.usefixtures("small_page_size")
def test_page_does_not_split_a_transaction(shop, create_menu_item, create_order, fetch_changes):
    for _ in range(3):
        create_menu_item(shop)
    create_order(shop)

    page = fetch_changes()

    assert len(page["menuItems"]) >= 3
    assert len(page["orders"]) == 1


@pytest.mark.usefixtures("small_page_size")
def test_old_order_changed_during_a_first_sync_is_sent(
    shop, create_order, commit_menu_items, owner_client, fetch_changes
):
    order = create_order(shop, pickup_at=OLD_PICKUP_TIME)
    commit_menu_items(3)
    page = fetch_changes()
    owner_client.post(f"/orders/{order.id}/paid", json={"paid": True})

    orders = []
    while page["hasMore"]:
        page = fetch_changes(page)
        orders += page["orders"]

    assert get_ids(orders) == {str(order.id)}


def test_write_committed_during_a_fetch_is_not_mixed_into_it(
    shop, create_menu_item, fetch_changes, monkeypatch
):
    create_menu_item(shop, name="Before")
    list_next_changes = service.list_next_changes

    def list_changes_then_write(conditions):
        changes = list_next_changes(conditions)
        with db.engine.begin() as connection:
            connection.execute(update(MenuItem).values(name="After", revision=99))
        return changes

    monkeypatch.setattr(service, "list_next_changes", list_changes_then_write)

    assert [item["name"] for item in fetch_changes()["menuItems"]] == ["Before"]


def test_reset_epoch_command_restarts_the_sync(app, fetch_changes):
    first_page = fetch_changes()

    app.test_cli_runner().invoke(args=["sync", "reset-epoch"])

    assert fetch_changes(first_page)["isReset"]


def test_cursor_ahead_of_the_shop_restarts_the_sync(commit_menu_items, fetch_changes):
    commit_menu_items(2)
    first_page = fetch_changes()

    db.session.execute(update(Shop).values(revision=1))

    assert fetch_changes(first_page)["isReset"]


@pytest.mark.parametrize("cursor", ["", "text", "1.2.3", f"{UUID(int=1).hex}.1.1"])
def test_invalid_cursor_restarts_the_sync(fetch_changes, cursor):
    assert fetch_changes({"cursor": cursor})["isReset"]


def test_statement_count_does_not_grow_with_the_records(
    shop, create_order, fetch_changes, record_statements
):
    create_order(shop)
    with record_statements() as statements_for_one_order:
        fetch_changes()
    for index in range(10):
        create_order(shop, phone=f"+82105550020{index}")

    with record_statements() as statements:
        fetch_changes()

    assert len(statements) == len(statements_for_one_order)
