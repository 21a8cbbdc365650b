from collections.abc import Collection
from threading import Lock
from typing import IO
from uuid import UUID, uuid4

import fsspec
from sqlalchemy import func, select

from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError, NotFoundError
from danji.core.settings import get_settings
from danji.core.threads import run_in_thread
from danji.media.images import reencode_image
from danji.media.models import MediaFile

MAX_UPLOAD_BYTES = 30 * 1024 * 1024
# Decoding one image at a time bounds the memory of the process.
DECODING_LOCK = Lock()


def get_storage_url(shop_id: UUID, file_name: str = "") -> str:
    return f"{get_settings().media_storage_url}/{shop_id}/{file_name}"


def store_image(shop_id: UUID, stream: IO[bytes]) -> MediaFile:
    """Store a re-encoded copy and a thumbnail. It is slow, so call it before locking the shop."""
    with DECODING_LOCK:
        image = run_in_thread(reencode_image, stream)
    if isinstance(image, FieldError):
        raise InvalidFieldsError(image)
    media_file = MediaFile(id=uuid4(), shop_id=shop_id, width=image.width, height=image.height)
    write_file(shop_id, f"{media_file.id}.jpg", image.content)
    write_file(shop_id, f"{media_file.id}-thumbnail.jpg", image.thumbnail_content)
    db.session.add(media_file)
    return media_file


def are_shop_images(shop_id: UUID, media_ids: Collection[UUID]) -> bool:
    """Return whether each of the distinct `media_ids` names an image of the shop."""
    query = select(func.count()).where(MediaFile.shop_id == shop_id, MediaFile.id.in_(media_ids))
    return not media_ids or db.session.scalar(query) == len(media_ids)


def write_file(shop_id: UUID, file_name: str, content: bytes) -> None:
    with fsspec.open(get_storage_url(shop_id, file_name), "wb") as file:
        file.write(content)


def read_image(shop_id: UUID, media_id: UUID, *, is_thumbnail: bool = False) -> bytes:
    file_name = f"{media_id}-thumbnail.jpg" if is_thumbnail else f"{media_id}.jpg"
    try:
        with fsspec.open(get_storage_url(shop_id, file_name), "rb") as file:
            return bytes(file.read())
    except FileNotFoundError as error:
        raise NotFoundError(f"image {media_id} does not exist") from error


def delete_image_files(shop_id: UUID, media_id: UUID) -> None:
    for file_name in (f"{media_id}.jpg", f"{media_id}-thumbnail.jpg"):
        file_system, path = fsspec.url_to_fs(get_storage_url(shop_id, file_name))
        if file_system.exists(path):
            file_system.rm(path)


def delete_shop_files(shop_id: UUID) -> None:
    file_system, directory = fsspec.url_to_fs(get_storage_url(shop_id))
    if file_system.exists(directory):
        file_system.rm(directory, recursive=True)
