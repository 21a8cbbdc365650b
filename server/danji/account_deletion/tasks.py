from uuid import UUID

from celery import shared_task

from danji.media.service import delete_shop_files


@shared_task(autoretry_for=(OSError,), retry_backoff=True, max_retries=20)
def delete_remaining_files(shop_id: str) -> None:
    """Repeat the deletion, in case the media store was unreachable during the request."""
    delete_shop_files(UUID(shop_id))
