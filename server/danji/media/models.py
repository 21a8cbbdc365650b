from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.clock import get_now
from danji.core.media_urls import get_image_url, get_thumbnail_url
from danji.core.models import ShopRecord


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
