from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from danji.core.clock import get_now
from danji.core.models import ShopRecord
from danji.orders.models import Order, OrderPayment


class Deposit(ShopRecord):
    """A bank alert that was recorded as a payment. It is deleted with that payment."""

    __tablename__ = "deposits"
    __table_args__ = (Index(None, "shop_id", "fingerprint"), Index(None, "shop_id", "created_at"))

    payment_id: Mapped[UUID] = mapped_column(
        ForeignKey("order_payments.id", ondelete="CASCADE"), unique=True
    )
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"), index=True)
    fingerprint: Mapped[str]
    depositor_name: Mapped[str | None]
    amount: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    payment: Mapped[OrderPayment] = relationship()
    order: Mapped[Order] = relationship(lazy="selectin")
