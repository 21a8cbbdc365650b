from datetime import datetime

from sqlalchemy import BigInteger, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.clock import get_now
from danji.core.models import SyncedRecord


class Customer(SyncedRecord):
    __tablename__ = "customers"
    __table_args__ = (Index(None, "shop_id", "revision"), UniqueConstraint("shop_id", "phone"))

    name: Mapped[str]
    # E.164. None for a walk-in or chat customer who has not given one.
    phone: Mapped[str | None]
    # Channel name to the customer's handle on that channel.
    handles: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    note: Mapped[str] = mapped_column(default="")
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    # Maintained by the orders package. Cancelled and rejected orders do not count.
    order_count: Mapped[int] = mapped_column(default=0)
    total_spent: Mapped[int] = mapped_column(BigInteger, default=0)
    no_show_count: Mapped[int] = mapped_column(default=0)
