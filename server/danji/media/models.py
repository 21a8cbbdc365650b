from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.clock import get_now
from danji.core.models import ShopRecord


def get_image_url(shop_id: UUID, media_id: UUID) -> str:
    """Return a server-relative URL. The random `media_id` is its only access control."""
    return f"/media/{shop_id}/{media_id}.jpg"


def get_thumbnail_url(shop_id: UUID, media_id: UUID) -> str:
    return f"/media/{shop_id}/{media_id}-thumbnail.jpg"


class MediaFile(ShopRecord):
    __tablename__ = "media_files"
    __table_args__ = (Index(None, "shop_id"),)

    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def url(self) -> str:
        return get_image_url(self.shop_id, self.id)

    @property
    def thumbnail_url(self) -> str:
        return get_thumbnail_url(self.shop_id, self.id)
