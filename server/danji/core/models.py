from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.clock import get_now
from danji.core.database import Base


class ShopRecord(Base):
    """A row that belongs to one shop. A subclass declares an index that starts with shop_id."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-2)
    shop_id: Mapped[UUID] = mapped_column(ForeignKey("shops.id", ondelete="CASCADE"), sort_order=-1)


class SyncedRecord(ShopRecord):
    """A row that devices cache. A subclass declares an index on (shop_id, revision)."""

    __abstract__ = True

    # The shop's revision in the transaction that last changed the row.
    revision: Mapped[int] = mapped_column(BigInteger)


class Tombstone(SyncedRecord):
    """Marks the deletion of a synced record. `id` is the deleted record's id."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "shop_id", "revision"),)

    table_name: Mapped[str]


class IdempotencyRecord(Base):
    """The response to a write that carried an Idempotency-Key header."""

    __tablename__ = "idempotency_records"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("accounts.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[str]
    status_code: Mapped[int | None]
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
