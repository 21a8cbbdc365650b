from datetime import timedelta
from uuid import UUID

from celery import shared_task
from celery.schedules import crontab
from sqlalchemy import delete, select

from danji.cleanup import orphaned_files, uploads
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.models import IdempotencyRecord
from danji.core.tasks import enqueue_after_commit
from danji.shops.models import Shop

# A device that was offline for longer can replay a write whose response it never received.
IDEMPOTENCY_RECORD_LIFETIME = timedelta(days=30)


@shared_task
def delete_expired_idempotency_records() -> None:
    cutoff = get_now() - IDEMPOTENCY_RECORD_LIFETIME
    db.session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.created_at <= cutoff))


@shared_task
def delete_unused_uploads() -> None:
    for shop_id in db.session.scalars(select(Shop.id)):
        enqueue_after_commit(delete_unused_shop_uploads, str(shop_id))


@shared_task
def delete_unused_shop_uploads(shop_id: str) -> None:
    # First, because the second step locks the shop and the media store can be remote.
    orphaned_files.delete_orphaned_files(UUID(shop_id))
    uploads.delete_unused_uploads(UUID(shop_id))


# 04:00 in Seoul.
NIGHTLY = crontab(hour=19, minute=0)

BEAT_SCHEDULE = {
    task.name: {"task": task.name, "schedule": NIGHTLY}
    for task in (delete_expired_idempotency_records, delete_unused_uploads)
}
