from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, false, func, literal, select, union_all, update

from danji.core.clock import get_day_start, get_now, get_today
from danji.core.database import db
from danji.core.models import SyncedRecord, Tombstone
from danji.shops.models import Shop
from danji.sync.collections import COLLECTIONS, Collection
from danji.sync.cursor import Cursor

PAGE_SIZE = 300
RECENT_DAY_COUNT = 30

# A device that has never synced holds no record to delete.
TOMBSTONES = Collection(Tombstone, lambda shop_id, since: false())


def list_changes(shop_id: UUID, cursor_text: str | None) -> dict[str, Any]:
    """Return the next page of rows changed after the cursor, keyed by table name.

    A missing or unusable cursor starts a first sync, which the result reports as `is_reset`.
    """
    shop = begin_snapshot(shop_id)
    valid_cursor = find_valid_cursor(shop, cursor_text)
    cursor = valid_cursor or Cursor.create_initial(shop)
    conditions = {
        collection.model: build_change_condition(collection, shop, cursor)
        for collection in [*COLLECTIONS, TOMBSTONES]
    }

    # A page ends with a whole revision, so it can exceed PAGE_SIZE by one transaction's rows.
    next_changes = list_next_changes(conditions) if cursor.revision < shop.revision else []
    is_page_full = len(next_changes) >= PAGE_SIZE
    last_revision = next_changes[-1][1] if is_page_full else shop.revision
    changed_table_names = {table_name for table_name, _ in next_changes}

    page: dict[str, Any] = {
        "shop": shop,
        "cursor": str(replace(cursor, revision=last_revision)),
        "revision": last_revision,
        "has_more": last_revision < shop.revision,
        "is_reset": valid_cursor is None,
        "server_time": get_now(),
    }
    for model, condition in conditions.items():
        query = select(model).where(condition, model.revision <= last_revision)
        has_changes = model.__tablename__ in changed_table_names
        page[model.__tablename__] = db.session.scalars(query).all() if has_changes else []
    return page


def begin_snapshot(shop_id: UUID) -> Shop:
    """Start a transaction in which every table is read as of the returned shop's revision."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    return db.session.get_one(Shop, shop_id, populate_existing=True)


def find_valid_cursor(shop: Shop, cursor_text: str | None) -> Cursor | None:
    try:
        cursor = Cursor.parse(cursor_text or "")
    except ValueError:
        return None
    return cursor if cursor.is_valid_for(shop) else None


def build_change_condition(
    collection: Collection, shop: Shop, cursor: Cursor
) -> ColumnElement[bool]:
    model = collection.model
    condition = (model.shop_id == shop.id) & (model.revision > cursor.revision)
    if cursor.revision >= cursor.initial_revision:
        return condition
    since = get_day_start(get_today() - timedelta(days=RECENT_DAY_COUNT))
    is_recent = collection.is_recent(shop.id, since)
    return condition & ((model.revision > cursor.initial_revision) | is_recent)


def list_next_changes(
    conditions: dict[type[SyncedRecord], ColumnElement[bool]],
) -> Sequence[tuple[str, int]]:
    """Return the table name and revision of the first PAGE_SIZE changed rows and their ties."""
    changes = union_all(
        *(
            select(literal(model.__tablename__).label("table_name"), model.revision).where(
                condition
            )
            for model, condition in conditions.items()
        )
    )
    rows = db.session.execute(changes.order_by("revision").fetch(PAGE_SIZE, with_ties=True))
    return [(row.table_name, row.revision) for row in rows]


def replace_sync_epochs() -> None:
    """Make every device discard its cache and fetch everything again."""
    db.session.execute(update(Shop).values(sync_epoch=func.gen_random_uuid()))
