"""Image files in the media store, with one directory per shop."""

from uuid import UUID

import fsspec

from danji.core.errors import NotFoundError
from danji.core.settings import get_settings


def get_directory_url(shop_id: UUID) -> str:
    return f"{get_settings().media_storage_url}/{shop_id}/"


def get_file_url(shop_id: UUID, media_id: UUID, *, is_thumbnail: bool = False) -> str:
    suffix = "-thumbnail" if is_thumbnail else ""
    return f"{get_directory_url(shop_id)}{media_id}{suffix}.jpg"


def write_image(
    shop_id: UUID, media_id: UUID, content: bytes, *, is_thumbnail: bool = False
) -> None:
    with fsspec.open(get_file_url(shop_id, media_id, is_thumbnail=is_thumbnail), "wb") as file:
        file.write(content)


def read_image(shop_id: UUID, media_id: UUID, *, is_thumbnail: bool = False) -> bytes:
    try:
        with fsspec.open(get_file_url(shop_id, media_id, is_thumbnail=is_thumbnail), "rb") as file:
            return bytes(file.read())
    except FileNotFoundError as error:
        raise NotFoundError(f"image {media_id} does not exist") from error


def delete_image_files(shop_id: UUID, media_id: UUID) -> None:
    delete_if_exists(get_file_url(shop_id, media_id))
    delete_if_exists(get_file_url(shop_id, media_id, is_thumbnail=True))


def delete_shop_files(shop_id: UUID) -> None:
    delete_if_exists(get_directory_url(shop_id), recursive=True)


def delete_if_exists(url: str, *, recursive: bool = False) -> None:
    file_system, path = fsspec.url_to_fs(url)
    if file_system.exists(path):
        file_system.rm(path, recursive=recursive)
