"""Keeps serialized order forms in this process. A form holds about 1,000 pickup slots."""

import gzip
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime
from functools import lru_cache
from uuid import UUID

import orjson

from danji.core.clock import get_now
from danji.public_orders.schemas import PublicPageSchema
from danji.public_orders.service import build_public_page
from danji.shops.models import Shop

# A typical entry is 90 KB of JSON, and 8 KB after compression.
MAX_ENTRY_COUNT = 64
PAGE_SCHEMA = PublicPageSchema()


@dataclass(frozen=True)
class PageKey:
    """Everything that a form depends on, so that no entry is ever stale."""

    shop: Shop = field(compare=False)
    # Unique to the shop, and replaced when a restore rewinds `revision`.
    sync_epoch: UUID
    # Every write to the shop, its menu, its form or its orders takes a new one.
    revision: int
    # Slots and the cutoff time are whole minutes.
    minute: datetime
    cart_item_ids: frozenset[UUID]


def get_gzipped_page(shop: Shop, cart_item_ids: Collection[UUID] = ()) -> bytes:
    minute = get_now().replace(second=0, microsecond=0)
    key = PageKey(shop, shop.sync_epoch, shop.revision, minute, frozenset(cart_item_ids))
    return build_gzipped_page(key)


@lru_cache(maxsize=MAX_ENTRY_COUNT)
def build_gzipped_page(key: PageKey) -> bytes:
    page = build_public_page(key.shop, key.cart_item_ids)
    return gzip.compress(orjson.dumps(PAGE_SCHEMA.dump(page)), compresslevel=1)
