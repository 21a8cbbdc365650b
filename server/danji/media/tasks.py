"""Deletes files after the commit that removed their rows, so never under the shop lock."""

from uuid import UUID

from celery import shared_task

from danji.media import storage


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=20)
def delete_image_files(shop_id: str, media_id: str) -> None:
    storage.delete_image_files(UUID(shop_id), UUID(media_id))


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=20)
def delete_remaining_shop_files(shop_id: str) -> None:
    """Repeat an account's deletion, in case the media store was unreachable during the request."""
    storage.delete_shop_files(UUID(shop_id))
