"""Photos that customers upload before they place an order."""

from collections.abc import Iterable
from datetime import timedelta
from typing import IO
from uuid import UUID

from sqlalchemy import delete

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import ConflictError
from danji.media.models import MediaFile
from danji.media.service import store_image
from danji.order_forms.blocks import Answer, QuestionType
from danji.order_forms.service import get_form_version, require_accepting_orders
from danji.public_orders.models import PendingPhoto
from danji.shops.models import Shop

# Longer than the day for which the order page keeps an unsent draft.
PENDING_PHOTO_LIFETIME = timedelta(days=3)


def store_pending_photo(shop: Shop, stream: IO[bytes]) -> MediaFile:
    require_accepting_orders(shop)
    questions = [block["question"] for block in get_form_version(shop).blocks if block["question"]]
    if not any(question["type"] == QuestionType.PHOTO for question in questions):
        raise ConflictError(f"the form of {shop.slug} asks for no photo", code="photos_disabled")
    media_file = store_image(shop.id, stream)
    expires_at = get_now() + PENDING_PHOTO_LIFETIME
    db.session.add(PendingPhoto(media_file=media_file, expires_at=expires_at))
    return media_file


def retain_photos(answers: Iterable[Answer]) -> None:
    """Cancel the expiry of the photos in `answers`."""
    if media_ids := [UUID(photo["id"]) for answer in answers for photo in answer["photos"]]:
        db.session.execute(delete(PendingPhoto).where(PendingPhoto.media_id.in_(media_ids)))
