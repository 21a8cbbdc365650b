from collections.abc import Collection
from threading import Lock
from typing import IO
from uuid import UUID, uuid4

from sqlalchemy import func, select

from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.core.threads import run_in_thread
from danji.media.images import reencode_image
from danji.media.models import MediaFile
from danji.media.storage import write_image

MAX_UPLOAD_BYTES = 30 * 1024 * 1024
# Decoding one image at a time bounds the memory of the process.
DECODING_LOCK = Lock()


def store_image(shop_id: UUID, stream: IO[bytes]) -> MediaFile:
    """Store a re-encoded copy and a thumbnail. It is slow, so call it before locking the shop."""
    with DECODING_LOCK:
        image = run_in_thread(reencode_image, stream)
    if isinstance(image, FieldError):
        raise InvalidFieldsError(image)
    media_file = MediaFile(id=uuid4(), shop_id=shop_id, width=image.width, height=image.height)
    write_image(shop_id, media_file.id, image.content)
    write_image(shop_id, media_file.id, image.thumbnail_content, is_thumbnail=True)
    db.session.add(media_file)
    return media_file


def are_shop_images(shop_id: UUID, media_ids: Collection[UUID]) -> bool:
    """Return whether each of the distinct `media_ids` names an image of the shop."""
    if not media_ids:
        return True
    query = select(func.count()).where(MediaFile.shop_id == shop_id, MediaFile.id.in_(media_ids))
    return db.session.scalar(query) == len(media_ids)


def require_shop_photo(shop_id: UUID, photo_id: UUID | None) -> None:
    if photo_id and not are_shop_images(shop_id, [photo_id]):
        raise InvalidFieldsError(
            FieldError("photoId", "unknown_photo", f"image {photo_id} does not exist")
        )
