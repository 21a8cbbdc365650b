from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Text, Uuid, cast, except_, func, select

from danji.core.clock import get_now
from danji.core.database import Base, db
from danji.core.tasks import enqueue_after_commit
from danji.media.models import MediaFile
from danji.media.tasks import delete_image_files
from danji.orders.models import Order
from danji.shops.models import Shop
from danji.shops.service import lock_shop

# An upload can wait in an unsaved editor, or in the outbox of a device that is offline.
UNUSED_UPLOAD_LIFETIME = timedelta(days=7)
MEDIA_URL_PATTERN = "/media/[0-9a-f-]{36}/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})"


def delete_unused_uploads(shop_id: UUID) -> None:
    # Locking makes every device sync, so lock only when there is something to delete.
    if not list_unused_uploads(shop_id):
        return
    lock_shop(shop_id)
    for media_file in list_unused_uploads(shop_id):
        db.session.delete(media_file)
        enqueue_after_commit(delete_image_files, str(shop_id), str(media_file.id))


def list_unused_uploads(shop_id: UUID) -> list[MediaFile]:
    old_ids = select(MediaFile.id).where(
        MediaFile.shop_id == shop_id, MediaFile.created_at <= get_now() - UNUSED_UPLOAD_LIFETIME
    )
    shop_photo_id = select(Shop.photo_id).where(Shop.id == shop_id)
    # Orders keep snapshots in JSON, which outlive the menu item or message that they came from.
    snapshots = cast(func.jsonb_build_array(Order.items, Order.answers, Order.photos), Text)
    url_match = func.array_to_string(func.regexp_matches(snapshots, MEDIA_URL_PATTERN, "g"), "")
    order_photo_ids = select(cast(url_match, Uuid)).where(Order.shop_id == shop_id)

    query = select(MediaFile).where(
        MediaFile.id.in_(except_(old_ids, shop_photo_id, order_photo_ids)),
        *(~condition for condition in build_reference_conditions()),
    )
    return list(db.session.scalars(query))


def build_reference_conditions() -> list[ColumnElement[bool]]:
    """Return a condition for each foreign key to MediaFile, true when a row refers to the file."""
    return [
        select(foreign_key.parent).where(foreign_key.parent == MediaFile.id).exists()
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is MediaFile.__table__
    ]
