import secrets
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from danji.channels.enums import Channel
from danji.core.clock import get_now
from danji.core.database import Base
from danji.core.models import ShopRecord, SyncedRecord
from danji.core.settings import get_settings
from danji.order_forms.blocks import Answer, AnswerPhoto
from danji.orders.pricing import calculate_balance
from danji.orders.snapshots import Adjustment, OrderItem
from danji.orders.status import OrderStatus

LINK_TOKEN_BYTE_COUNT = 16


class OrderSource(StrEnum):
    FORM = "form"
    CHAT = "chat"
    MANUAL = "manual"


class OrderEventType(StrEnum):
    CREATED = "created"
    STATUS_CHANGED = "statusChanged"
    EDITED = "edited"
    PAYMENT_RECORDED = "paymentRecorded"
    PAYMENT_REMOVED = "paymentRemoved"
    REFUND_RECORDED = "refundRecorded"


def create_link_token() -> str:
    return secrets.token_urlsafe(LINK_TOKEN_BYTE_COUNT)


class Order(SyncedRecord):
    __tablename__ = "orders"
    __table_args__ = (
        Index(None, "shop_id", "revision"),
        Index(None, "shop_id", "pickup_at", "number"),
        UniqueConstraint("shop_id", "number"),
        CheckConstraint("total >= 0 AND amount_paid >= 0", name="amounts_not_negative"),
    )

    number: Mapped[int]
    link_token: Mapped[str] = mapped_column(unique=True, default=create_link_token)
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.REQUESTED)
    reject_reason: Mapped[str | None]
    pickup_at: Mapped[datetime]

    customer_id: Mapped[UUID] = mapped_column(ForeignKey("customers.id"), index=True)
    # The name and E.164 phone that the order was placed under.
    customer_name: Mapped[str]
    phone: Mapped[str | None]
    # 3 for the customer's third order.
    customer_order_number: Mapped[int] = mapped_column(default=1)
    # The customer's no-shows, kept current until the order reaches a terminal status.
    customer_no_show_count: Mapped[int] = mapped_column(default=0)

    source: Mapped[OrderSource]
    channel: Mapped[Channel | None]
    conversation_id: Mapped[UUID | None] = mapped_column(ForeignKey("conversations.id"), index=True)

    items: Mapped[list[OrderItem]] = mapped_column(JSONB)
    answers: Mapped[list[Answer]] = mapped_column(JSONB, default=list)
    # Reference photos that the owner attached.
    photos: Mapped[list[AnswerPhoto]] = mapped_column(JSONB, default=list)
    adjustment: Mapped[Adjustment | None] = mapped_column(JSONB(none_as_null=True))
    # Never shown to the customer.
    note: Mapped[str] = mapped_column(default="")

    total: Mapped[int]
    # The sum of the order's OrderPayment rows.
    amount_paid: Mapped[int] = mapped_column(default=0)
    # While the order is paid, the earlier payments that marking it unpaid would leave; else 0.
    amount_paid_if_unpaid: Mapped[int] = mapped_column(default=0, server_default="0")
    # Set while the payments cover the total.
    paid_at: Mapped[datetime | None]
    # The deadline that applied when the order was placed. Later settings do not move it.
    payment_due_at: Mapped[datetime | None]
    depositor_name: Mapped[str] = mapped_column(default="")
    cash_receipt_number: Mapped[str] = mapped_column(default="")
    cash_receipt_issued_at: Mapped[datetime | None]
    # The policy text as it stood when the customer agreed to it.
    accepted_refund_policy: Mapped[str] = mapped_column(default="")

    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # When the newest change was made, which for a queued command precedes its arrival.
    updated_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def paid(self) -> bool:
        return self.paid_at is not None

    @property
    def balance_due(self) -> int:
        return calculate_balance(self.status, self.total, self.amount_paid).balance_due

    @property
    def refund_due(self) -> int:
        return calculate_balance(self.status, self.total, self.amount_paid).refund_due

    @property
    def order_link(self) -> str:
        return f"{get_settings().public_url}/o/{self.link_token}"


class OrderCounter(Base):
    """Issues order numbers, so that the number of a deleted order is not reused."""

    __tablename__ = "order_counters"

    shop_id: Mapped[UUID] = mapped_column(
        ForeignKey("shops.id", ondelete="CASCADE"), primary_key=True
    )
    last_number: Mapped[int]


class OrderLogRecord(ShopRecord):
    """A row in one of an order's chronological lists."""

    __abstract__ = True

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"), index=True)
    # Insertion order. Timestamps can tie, and a queued command carries an earlier one.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    occurred_at: Mapped[datetime]


class OrderPayment(OrderLogRecord):
    """Money received, or returned when `amount` is negative."""

    __tablename__ = "order_payments"
    __table_args__ = (Index(None, "shop_id"),)

    amount: Mapped[int]


class OrderEvent(OrderLogRecord):
    """An entry of the order's history. Conflict detection reads it too."""

    __tablename__ = "order_events"
    __table_args__ = (Index(None, "shop_id"),)

    type: Mapped[OrderEventType]
    revision: Mapped[int] = mapped_column(BigInteger)
    device_id: Mapped[str | None]
    # The order's values after the change.
    status: Mapped[OrderStatus]
    pickup_at: Mapped[datetime]
    total: Mapped[int]
    # The positive amount of a payment or refund event.
    amount: Mapped[int | None]
    # API field names, for an edit.
    changed_fields: Mapped[list[str]] = mapped_column(JSONB, default=list)
