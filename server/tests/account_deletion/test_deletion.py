from datetime import date, datetime
from enum import Enum
from functools import partial
from itertools import count
from pathlib import Path
from threading import Thread
from uuid import UUID, uuid4

import pytest
from sqlalchemy import JSON, insert, select, text

from danji.account_deletion import service
from danji.channels.enums import Channel
from danji.channels.events import store_events
from danji.core.database import Base, db
from danji.inbox import ingestion
from danji.inbox.tasks import consume_channel_events
from danji.media.storage import get_directory_url
from tests.fixtures.app import NOW
from tests.fixtures.inbox import build_event
from tests.fixtures.processes import wait_until

VALUE_FACTORIES = {
    UUID: uuid4,
    str: lambda: uuid4().hex,
    int: partial(next, count(1)),
    bool: bool,
    bytes: bytes,
    list: list,
    datetime: lambda: NOW,
    date: NOW.date,
}


def build_value(column, parent_rows):
    for foreign_key in column.foreign_keys:
        return parent_rows[foreign_key.column.table.name][foreign_key.column.name]
    if isinstance(column.type, JSON):
        return {}
    if issubclass(column.type.python_type, Enum):
        return next(iter(column.type.python_type))
    return VALUE_FACTORIES[column.type.python_type]()


def insert_row_into_every_table():
    """Insert one row per table, with every foreign key set, and return the account's id."""
    rows = {}
    for table in Base.metadata.sorted_tables:
        values = {
            column.name: build_value(column, rows)
            for column in table.columns
            if not column.identity and (column.foreign_keys or not column.nullable)
        }
        result = db.session.execute(insert(table).returning(table), values)
        rows[table.name] = result.mappings().one()
    return rows["accounts"]["id"]


def read_all_rows():
    return {
        table.name: db.session.execute(select(table)).all() for table in Base.metadata.sorted_tables
    }


def test_no_table_keeps_a_row(sign_in):
    owner_client = sign_in(insert_row_into_every_table())
    assert all(read_all_rows().values())

    owner_client.delete("/account", headers={"Idempotency-Key": "key-1"})

    assert {name: rows for name, rows in read_all_rows().items() if rows} == {}


def test_rows_of_another_shop_are_untouched(sign_in):
    insert_row_into_every_table()
    expected_rows = read_all_rows()

    sign_in(insert_row_into_every_table()).delete("/account")

    assert read_all_rows() == expected_rows


def test_only_the_shops_media_files_are_deleted(
    client, owner_client, shop, create_shop, create_media
):
    create_media(shop)
    other_media = create_media(create_shop())
    directory = Path(get_directory_url(shop.id))
    assert list(directory.iterdir())

    owner_client.delete("/account")

    assert not directory.exists()
    assert client.get(other_media.url).status_code == 200


def test_worker_deletes_the_files_after_a_storage_failure(
    owner_client, shop, create_media, run_queued_tasks, monkeypatch
):
    def fail_deletion(shop_id):
        raise OSError("media store is unreachable")

    monkeypatch.setattr(service, "delete_shop_files", fail_deletion)
    create_media(shop)
    directory = Path(get_directory_url(shop.id))
    owner_client.delete("/account")
    assert directory.exists()

    run_queued_tasks()

    assert not directory.exists()


@pytest.mark.parametrize("path", ["/shop", "/account"])
def test_other_device_receives_account_deleted(owner_client, sign_in, shop, path):
    other_device = sign_in(shop.owner_id)

    owner_client.delete("/account")

    response = other_device.get(path)
    assert (response.status_code, response.json["code"]) == (401, "account_deleted")


def test_socket_of_another_device_is_closed(
    start_server, connect_socket, owner_client, sign_in, shop
):
    token = sign_in(shop.owner_id).token
    socket = connect_socket(start_server(), token)

    owner_client.delete("/account")

    assert wait_until(lambda: not socket.connected)


def test_account_without_a_shop_can_be_deleted(sign_in, create_account):
    new_owner_client = sign_in(create_account().id)

    new_owner_client.delete("/account")

    assert new_owner_client.get("/account").json["code"] == "account_deleted"


def test_instagram_webhooks_are_unsubscribed(
    owner_client, connect_real_channel, instagram_mock, run_queued_tasks
):
    connect_real_channel(Channel.INSTAGRAM)
    assert instagram_mock.subscribed_account_ids

    owner_client.delete("/account")
    run_queued_tasks()

    assert instagram_mock.subscribed_account_ids == set()


def is_any_query_blocked():
    with db.engine.connect() as connection:
        return connection.scalar(
            text(
                "SELECT count(*) > 0 FROM pg_stat_activity"
                " WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )


def test_deletion_waits_for_a_worker_that_is_storing_a_message(
    owner_client, shop, connect_channel, monkeypatch
):
    responses = []

    def start_deletion(connection, thread_id):
        deletion.start()
        wait_until(is_any_query_blocked)

    def delete_account():
        with owner_client.application.app_context():
            responses.append(owner_client.delete("/account"))

    deletion = Thread(target=delete_account)
    monkeypatch.setattr(ingestion, "fetch_customer_name", start_deletion)
    store_events(connect_channel(shop, Channel.INSTAGRAM), [build_event(text="Hello")])
    db.session.commit()

    consume_channel_events(str(shop.id))
    deletion.join()

    assert responses[0].status_code == 204
