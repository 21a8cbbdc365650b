from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Identity, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from danji.channels.enums import Channel, ConnectionStatus, EventKind
from danji.core.models import ShopRecord, SyncedRecord


class ChannelConnection(SyncedRecord):
    """A shop's link to one channel. Disconnecting keeps the row and erases its secrets."""

    __tablename__ = "channel_connections"
    __table_args__ = (
        UniqueConstraint("shop_id", "channel"),
        Index(None, "shop_id", "revision"),
        # One external account belongs to one shop until that shop disconnects it.
        Index(
            None,
            "channel",
            "external_account_id",
            unique=True,
            postgresql_where=text("encrypted_credential IS NOT NULL"),
        ),
    )

    channel: Mapped[Channel]
    status: Mapped[ConnectionStatus]
    external_account_id: Mapped[str]
    account_name: Mapped[str | None]
    encrypted_credential: Mapped[bytes | None]
    # Authenticates the webhooks of the providers that do not sign them.
    encrypted_webhook_secret: Mapped[bytes | None]
    connected_at: Mapped[datetime]
    disconnected_at: Mapped[datetime | None]
    # None until a webhook arrives at the current URL.
    last_event_at: Mapped[datetime | None]


class ChannelEvent(ShopRecord):
    """A queued InboundEvent. Its consumer deduplicates it and deletes the row."""

    __tablename__ = "channel_events"
    __table_args__ = (Index(None, "shop_id", "sequence"),)

    # Arrival order, which also orders the events of one webhook.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    connection_id: Mapped[UUID] = mapped_column(
        ForeignKey("channel_connections.id", ondelete="CASCADE")
    )
    channel: Mapped[Channel]
    kind: Mapped[EventKind]
    thread_id: Mapped[str]
    external_message_id: Mapped[str | None]
    session_id: Mapped[str | None]
    text: Mapped[str]
    full_text_url: Mapped[str | None]
    image_urls: Mapped[list[str]] = mapped_column(ARRAY(Text))
    has_unsupported_content: Mapped[bool]
    # The provider's time, and never after received_at.
    occurred_at: Mapped[datetime]
    received_at: Mapped[datetime]

    connection: Mapped[ChannelConnection] = relationship()


class ChannelAuthorization(ShopRecord):
    """An OAuth flow in progress. The random `id` is its `state` parameter."""

    __tablename__ = "channel_authorizations"
    __table_args__ = (Index(None, "shop_id"),)

    expires_at: Mapped[datetime]
    # Both are set by the callback.
    encrypted_oauth_code: Mapped[bytes | None]
    confirmation_code: Mapped[str | None]
