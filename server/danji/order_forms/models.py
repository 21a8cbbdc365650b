from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from danji.core.clock import get_now
from danji.core.models import ShopRecord
from danji.order_forms.blocks import Block


class OrderForm(ShopRecord):
    """The editable state of a shop's form. The row is created by the first change."""

    __tablename__ = "order_forms"
    __table_args__ = (UniqueConstraint("shop_id"),)

    # None when there are no unpublished changes.
    draft_blocks: Mapped[list[Block] | None] = mapped_column(JSONB(none_as_null=True))
    is_paused: Mapped[bool]
    pause_notice: Mapped[str]


class FormVersion(ShopRecord):
    """One publication. Version 1, the standard blocks, has no row."""

    __tablename__ = "form_versions"
    __table_args__ = (UniqueConstraint("shop_id", "number"),)

    number: Mapped[int]
    blocks: Mapped[list[Block]] = mapped_column(JSONB)
    published_at: Mapped[datetime] = mapped_column(default=get_now)
