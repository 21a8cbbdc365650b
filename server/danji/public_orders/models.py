from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from danji.core.database import Base
from danji.media.models import MediaFile


class PendingPhoto(Base):
    """A customer's upload that no order contains yet."""

    __tablename__ = "pending_photos"

    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media_files.id", ondelete="CASCADE"), primary_key=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)

    media_file: Mapped[MediaFile] = relationship(lazy="joined", innerjoin=True)
