from celery import shared_task
from sqlalchemy import select

from danji.core.clock import get_now
from danji.core.database import db
from danji.media.service import delete_image
from danji.public_orders.models import PendingPhoto

BATCH_SIZE = 500


@shared_task
def delete_expired_photos() -> None:
    query = select(PendingPhoto).where(PendingPhoto.expires_at <= get_now()).limit(BATCH_SIZE)
    for photo in db.session.scalars(query.with_for_update(skip_locked=True)).all():
        delete_image(photo.media_file)


BEAT_SCHEDULE = {
    "delete-expired-photos": {
        "task": delete_expired_photos.name,
        "schedule": 600,
        "options": {"expires": 600},
    },
}
