from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from danji.core.clock import get_now
from danji.core.models import ShopRecord
from danji.notifications.default_templates import DEFAULT_BODIES
from danji.notifications.enums import ErrorCode, NotificationStatus, ReviewStatus, Trigger
from danji.shops.models import Language


class NotifiedOrder(Protocol):
    """What this package reads from an order. The orders package imports this one."""

    id: UUID
    shop_id: UUID
    number: int
    customer_name: str
    phone: str | None
    pickup_at: datetime
    total: int

    @property
    def paid(self) -> bool: ...

    @property
    def balance_due(self) -> int: ...
    @property
    def status(self) -> str: ...

    @property
    def order_link(self) -> str: ...


class NotificationTemplate(ShopRecord):
    __tablename__ = "notification_templates"
    __table_args__ = (UniqueConstraint("shop_id", "trigger"),)

    trigger: Mapped[Trigger]
    enabled: Mapped[bool] = mapped_column(default=True)
    offset_hours: Mapped[int | None]
    # Language of the default body and of the dates and amounts that are substituted.
    language: Mapped[Language]

    # The owner's latest text, and the provider's template code for it.
    body: Mapped[str]
    code: Mapped[str]
    review_status: Mapped[ReviewStatus] = mapped_column(default=ReviewStatus.APPROVED, index=True)
    review_comment: Mapped[str | None]

    # What is sent. Replaced by body and code when the provider approves them.
    approved_body: Mapped[str]
    approved_code: Mapped[str]

    @property
    def default_body(self) -> str:
        return DEFAULT_BODIES[self.language][self.trigger]


class NotificationLog(ShopRecord):
    """The one message of a trigger for an order, from scheduling to its result.

    A queued row waits for next_attempt_at. A worker claims it by clearing that column, and only
    a result that rules out delivery sets it again.
    """

    __tablename__ = "notification_logs"
    __table_args__ = (
        UniqueConstraint("order_id", "trigger"),
        Index(None, "shop_id", "due_at", "id"),
        Index(
            None, "shop_id", "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")
        ),
        Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),
        Index(None, "result_due_at", postgresql_where=text("result_due_at IS NOT NULL")),
    )

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id", ondelete="CASCADE"))
    order: Mapped[NotifiedOrder] = relationship("Order")
    trigger: Mapped[Trigger]
    status: Mapped[NotificationStatus] = mapped_column(default=NotificationStatus.QUEUED)
    error_code: Mapped[ErrorCode | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    due_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]
    # The order's values when the message was last scheduled or attempted.
    pickup_at: Mapped[datetime]
    phone: Mapped[str | None]
    message_text: Mapped[str | None]

    next_attempt_at: Mapped[datetime | None]
    # Identifies the latest attempt in the provider's results.
    attempt_id: Mapped[str | None] = mapped_column(unique=True)
    attempt_count: Mapped[int] = mapped_column(default=0)
    is_sms: Mapped[bool] = mapped_column(default=False)
    # Set while an attempt awaits its result.
    result_due_at: Mapped[datetime | None]

    @property
    def is_scheduled(self) -> bool:
        return self.status is NotificationStatus.QUEUED and self.due_at > get_now()

    @property
    def can_resend(self) -> bool:
        return (
            self.status is NotificationStatus.FAILED
            and self.error_code is not ErrorCode.DELIVERY_UNKNOWN
        )
