from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.database import Base
from danji.core.models import ShopRecord


class AlertKind(StrEnum):
    NEW_ORDER = "newOrder"
    NEW_MESSAGE = "newMessage"
    CHANNEL_EXPIRED = "channelExpired"
    SEND_FAILED = "sendFailed"


class AlertSettings(Base):
    """A shop's staff notification toggles. A shop without a row has all of them on."""

    __tablename__ = "alert_settings"

    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey("shops.id", ondelete="CASCADE"), primary_key=True
    )
    new_order: Mapped[bool] = mapped_column(default=True)
    new_message: Mapped[bool] = mapped_column(default=True)
    channel_expired: Mapped[bool] = mapped_column(default=True)
    send_failed: Mapped[bool] = mapped_column(default=True)
    last_emailed_at: Mapped[datetime | None]

    def is_enabled(self, kind: AlertKind) -> bool:
        return {
            AlertKind.NEW_ORDER: self.new_order,
            AlertKind.NEW_MESSAGE: self.new_message,
            AlertKind.CHANNEL_EXPIRED: self.channel_expired,
            AlertKind.SEND_FAILED: self.send_failed,
        }[kind]


class PushRegistration(Base):
    """A device that acknowledges alerts. Signing out removes it with the session."""

    __tablename__ = "push_registrations"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("account_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id", ondelete="CASCADE"), index=True)
    token: Mapped[str]


class OwnerAlert(ShopRecord):
    """An alert that no device has acknowledged and no e-mail has reported yet."""

    __tablename__ = "owner_alerts"
    __table_args__ = (Index(None, "shop_id", "email_due_at"),)

    kind: Mapped[AlertKind]
    # A customer's name, or the channel for CHANNEL_EXPIRED.
    subject: Mapped[str]
    email_due_at: Mapped[datetime]
