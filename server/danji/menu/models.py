from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, Enum, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from danji.core.database import Base
from danji.core.media_urls import get_image_url, get_thumbnail_url
from danji.core.models import SyncedRecord


class Allergen(StrEnum):
    EGG = "egg"
    MILK = "milk"
    WHEAT = "wheat"
    SOY = "soy"
    PEANUT = "peanut"
    WALNUT = "walnut"
    ALMOND = "almond"
    PINE_NUT = "pineNut"
    BUCKWHEAT = "buckwheat"
    PEACH = "peach"
    PORK = "pork"
    SULFITE = "sulfite"


class OptionChoice(Base):
    __tablename__ = "option_choices"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    group_id: Mapped[UUID] = mapped_column(
        ForeignKey("option_groups.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    price_delta: Mapped[int]
    sort: Mapped[int]


class OptionGroup(Base):
    __tablename__ = "option_groups"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    menu_item_id: Mapped[UUID] = mapped_column(
        ForeignKey("menu_items.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    required: Mapped[bool]
    multi: Mapped[bool]
    # Always 1 unless `multi` is set.
    max_picks: Mapped[int]
    sort: Mapped[int]

    choices: Mapped[list[OptionChoice]] = relationship(
        order_by=OptionChoice.sort, cascade="all, delete-orphan", lazy="joined"
    )


class MenuItem(SyncedRecord):
    __tablename__ = "menu_items"
    __table_args__ = (Index(None, "shop_id", "revision"),)

    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    base_price: Mapped[int]
    photo_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media_files.id", ondelete="SET NULL"), index=True
    )
    active: Mapped[bool] = mapped_column(default=True)
    sort: Mapped[int]
    allergens: Mapped[list[Allergen]] = mapped_column(
        ARRAY(Enum(Allergen, native_enum=False, length=40)), default=list
    )
    # Applies only where it is longer than the shop's lead time.
    lead_days: Mapped[int | None]
    # Inclusive range of pickup dates. Either end can be open.
    season_start: Mapped[date | None]
    season_end: Mapped[date | None]

    option_groups: Mapped[list[OptionGroup]] = relationship(
        order_by=OptionGroup.sort, cascade="all, delete-orphan", lazy="selectin"
    )

    @property
    def photo_url(self) -> str | None:
        return get_image_url(self.shop_id, self.photo_id) if self.photo_id else None

    @property
    def thumbnail_url(self) -> str | None:
        return get_thumbnail_url(self.shop_id, self.photo_id) if self.photo_id else None
