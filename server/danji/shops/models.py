from datetime import datetime
from enum import StrEnum
from typing import TypedDict
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.clock import get_now
from danji.core.database import Base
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
    bank_info: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    # Counts the shop's write transactions; the sync cursor is a value of it.
    revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # The value of `revision` when the shop's own settings last changed.
    settings_revision: Mapped[int] = mapped_column(BigInteger, default=1)
    # Replaced after a restore from backup, which invalidates every device's cursor.
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)

    @property
    def form_url(self) -> str:
        return f"{get_settings().public_url}/s/{self.slug}"
