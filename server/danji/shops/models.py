from datetime import date, datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.clock import get_now
from danji.core.database import Base
from danji.core.media_urls import get_image_url, get_thumbnail_url
from danji.core.models import ShopRecord
from danji.core.settings import get_settings


class Language(StrEnum):
    KOREAN = "ko"
    ENGLISH = "en"


class OpeningHours(TypedDict):
    """Times as "HH:mm". `close` is not a pickup slot."""

    open: str
    close: str


class Shop(Base):
    __tablename__ = "shops"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), unique=True
    )
    name: Mapped[str]
    # E.164.
    phone: Mapped[str]
    # Lower case.
    slug: Mapped[str] = mapped_column(unique=True)
    # Language of customer messages and the default of the order page.
    language: Mapped[Language] = mapped_column(default=Language.KOREAN)
    lead_days: Mapped[int] = mapped_column(default=2)
    daily_cap: Mapped[int | None]
    slot_minutes: Mapped[int] = mapped_column(default=30)
    # Keys are "0" (Sunday) to "6". None means closed.
    hours: Mapped[dict[str, OpeningHours | None]] = mapped_column(JSONB)
    # "HH:mm". From this time of day, the earliest pickup date is one day later.
    cutoff_time: Mapped[str | None]
    slot_cap: Mapped[int | None]
    bank_info: Mapped[str] = mapped_column(default="")
    # Hours after ordering within which the customer must pay. None means no deadline.
    payment_deadline_hours: Mapped[int | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    # Shown on the order page. A blank value is omitted.
    introduction: Mapped[str] = mapped_column(default="")
    notice: Mapped[str] = mapped_column(default="")
    address: Mapped[str] = mapped_column(default="")
    # A media file's id. Its URL contains the shop's id, so it cannot name another shop's image.
    photo_id: Mapped[UUID | None]
    business_name: Mapped[str] = mapped_column(default="")
    representative_name: Mapped[str] = mapped_column(default="")
    business_registration_number: Mapped[str] = mapped_column(default="")
    contact_email: Mapped[str] = mapped_column(default="")
    refund_policy: Mapped[str] = mapped_column(default="")

    # Counts the shop's write transactions; the sync cursor is a value of it.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # The value of `revision` when the shop's own settings last changed.
    settings_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # Replaced after a restore from backup, which invalidates every device's cursor.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    @property
    def form_url(self) -> str:
        return f"{get_settings().public_url}/s/{self.slug}"

    @property
    def photo_url(self) -> str | None:
        return get_image_url(self.id, self.photo_id) if self.photo_id else None

    @property
    def thumbnail_url(self) -> str | None:
        return get_thumbnail_url(self.id, self.photo_id) if self.photo_id else None


class DateOverride(ShopRecord):
    """An exception to the weekly hours or the daily cap. None keeps the usual value."""

    __tablename__ = "date_overrides"
    __table_args__ = (UniqueConstraint("shop_id", "date"),)

    date: Mapped[date]
    is_closed: Mapped[bool]
    hours: Mapped[OpeningHours | None] = mapped_column(JSONB(none_as_null=True))
    daily_cap: Mapped[int | None]
    # For the owner only.
    note: Mapped[str]
