import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Index, UniqueConstraint, Uuid, and_, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from danji.channels.enums import Channel
from danji.channels.limits import CHANNEL_LIMITS, ChannelLimits
from danji.core.clock import get_now
from danji.core.media_urls import get_image_url, get_thumbnail_url
from danji.core.models import ShopRecord, SyncedRecord
from danji.customers.models import Customer

# Number of messages that are synced to devices as part of their conversation.
RECENT_MESSAGE_COUNT = 20


class Direction(StrEnum):
    INBOUND = "in"
    OUTBOUND = "out"


class DeliveryStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class FailureReason(StrEnum):
    WINDOW_CLOSED = "windowClosed"
    CHANNEL_DISCONNECTED = "channelDisconnected"
    PROVIDER_UNAVAILABLE = "providerUnavailable"
    REJECTED = "rejected"
    # The provider may have delivered the reply, so only the owner may send it again.
    DELIVERY_UNKNOWN = "deliveryUnknown"


class Message(ShopRecord):
    """Rows are never deleted, so the sequence numbers of a conversation have no gaps."""

    __tablename__ = "messages"
    __table_args__ = (
        Index(None, "shop_id"),
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("conversation_id", "external_id", "part_index"),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    # Arrival order within the conversation, from 1. Unread counts and paging use it.
    sequence: Mapped[int]
    direction: Mapped[Direction]
    # The provider's time when it gives one. Threads are displayed in this order.
    sent_at: Mapped[datetime]
    external_id: Mapped[str | None]
    # A provider message with several images is stored as one row per image.
    part_index: Mapped[int] = mapped_column(default=0)

    text: Mapped[str] = mapped_column(default="")
    media_id: Mapped[UUID | None] = mapped_column(ForeignKey("media_files.id"), index=True)
    # Set in place of media_id on a channel that forbids storing images.
    external_image_url: Mapped[str | None]
    has_unsupported_content: Mapped[bool] = mapped_column(default=False)
    is_deleted: Mapped[bool] = mapped_column(default=False)

    delivery_status: Mapped[DeliveryStatus] = mapped_column(default=DeliveryStatus.SENT)
    failure_reason: Mapped[FailureReason | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set exactly while the reply is pending.
    next_attempt_at: Mapped[datetime | None]
    # Set while a worker's call to the provider is in progress.
    claimed_at: Mapped[datetime | None]

    @property
    def image_url(self) -> str | None:
        if self.media_id is None:
            return self.external_image_url
        return get_image_url(self.shop_id, self.media_id)

    @property
    def thumbnail_url(self) -> str | None:
        if self.media_id is None:
            return self.external_image_url
        return get_thumbnail_url(self.shop_id, self.media_id)


class Conversation(SyncedRecord):
    __tablename__ = "conversations"
    __table_args__ = (
        Index(None, "shop_id", "revision"),
        Index(None, "shop_id", "last_message_at"),
        UniqueConstraint("shop_id", "channel", "external_thread_id"),
    )

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    channel: Mapped[Channel]
    external_thread_id: Mapped[str]
    # KakaoTalk's latest session.
    external_session_id: Mapped[str | None]
    # Ties an order form link to this conversation. It grants no read access.
    # Hexadecimal, because chat apps can leave a trailing "-" or "_" out of a link.
    chat_token: Mapped[str] = mapped_column(unique=True, default=lambda: secrets.token_hex(12))

    last_message_at: Mapped[datetime]
    last_sequence: Mapped[int] = mapped_column(default=0)
    read_sequence: Mapped[int] = mapped_column(default=0)
    unread: Mapped[int] = mapped_column(default=0)
    # None on a channel without a reply window.
    reply_window_ends_at: Mapped[datetime | None]

    # The last mobile number that the customer typed, in E.164.
    mentioned_phone: Mapped[str | None]
    # Customers whom the owner declined to merge with this conversation's customer.
    dismissed_customer_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    customer: Mapped[Customer] = relationship(lazy="selectin")
    recent_messages: Mapped[list[Message]] = relationship(
        primaryjoin=lambda: and_(
            Message.conversation_id == Conversation.id,
            Message.sequence > Conversation.last_sequence - RECENT_MESSAGE_COUNT,
        ),
        order_by=Message.sequence,
        lazy="selectin",
        viewonly=True,
    )

    @property
    def limits(self) -> ChannelLimits:
        return CHANNEL_LIMITS[self.channel]

    @property
    def is_reply_window_open(self) -> bool:
        return self.reply_window_ends_at is None or get_now() < self.reply_window_ends_at


class SavedReply(SyncedRecord):
    __tablename__ = "saved_replies"
    __table_args__ = (Index(None, "shop_id", "revision"),)

    title: Mapped[str]
    # May contain placeholders, which the app fills in when the owner inserts the reply.
    body: Mapped[str]
