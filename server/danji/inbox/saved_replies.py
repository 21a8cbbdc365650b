from uuid import UUID

from sqlalchemy import func, select

from danji.core.database import db
from danji.core.errors import ConflictError
from danji.inbox.models import SavedReply
from danji.shops.models import Shop
from danji.shops.service import delete_synced_record, get_shop_record, lock_shop

MAX_SAVED_REPLY_COUNT = 50


def create_saved_reply(shop: Shop, title: str, body: str) -> SavedReply:
    shop = lock_shop(shop.id)
    count_query = select(func.count()).where(SavedReply.shop_id == shop.id)
    if db.session.execute(count_query).scalar_one() >= MAX_SAVED_REPLY_COUNT:
        raise ConflictError(
            f"a shop can have at most {MAX_SAVED_REPLY_COUNT} saved replies",
            code="too_many_saved_replies",
        )
    saved_reply = SavedReply(shop_id=shop.id, revision=shop.revision, title=title, body=body)
    db.session.add(saved_reply)
    db.session.flush()
    return saved_reply


def update_saved_reply(shop: Shop, saved_reply_id: UUID, title: str, body: str) -> SavedReply:
    shop = lock_shop(shop.id)
    saved_reply = get_shop_record(SavedReply, shop, saved_reply_id)
    saved_reply.title = title
    saved_reply.body = body
    saved_reply.revision = shop.revision
    return saved_reply


def delete_saved_reply(shop: Shop, saved_reply_id: UUID) -> None:
    shop = lock_shop(shop.id)
    delete_synced_record(shop, get_shop_record(SavedReply, shop, saved_reply_id))
