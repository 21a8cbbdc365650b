from dataclasses import dataclass
from uuid import UUID

from marshmallow import fields

from danji.core.schemas import (
    BoundedInteger,
    CalendarDate,
    Money,
    PartialRequestSchema,
    RequestSchema,
    ResponseSchema,
    Text,
    UnpagedListSchema,
    check_unique,
    limit_count,
)
from danji.menu.models import Allergen
from danji.shops.availability import BOOKING_WINDOW_DAYS

MAX_ITEM_COUNT = 200
MAX_GROUP_COUNT = 20
MAX_CHOICE_COUNT = 30


@dataclass(frozen=True)
class ChoiceInput:
    name: str
    price_delta: int = 0
    id: UUID | None = None


@dataclass(frozen=True)
class GroupInput:
    name: str
    choices: list[ChoiceInput]
    required: bool = False
    multi: bool = False
    max_picks: int | None = None
    id: UUID | None = None


class OptionChoiceInputSchema(RequestSchema):
    target = ChoiceInput

    id = fields.UUID(allow_none=True)
    name = Text(40, required=True)
    price_delta = Money(allow_negative=True)


class OptionGroupInputSchema(RequestSchema):
    target = GroupInput

    id = fields.UUID(allow_none=True)
    name = Text(40, required=True)
    required = fields.Boolean()
    multi = fields.Boolean()
    max_picks = BoundedInteger(1, MAX_CHOICE_COUNT)
    choices = fields.List(
        fields.Nested(OptionChoiceInputSchema),
        required=True,
        validate=limit_count(1, MAX_CHOICE_COUNT),
    )


class MenuItemInputSchema(RequestSchema):
    name = Text(40, required=True)
    description = Text(300, allow_blank=True, multiline=True)
    base_price = Money(required=True)
    photo_id = fields.UUID(allow_none=True)
    active = fields.Boolean()
    allergens = fields.List(fields.Enum(Allergen, by_value=True), validate=check_unique)
    lead_days = BoundedInteger(0, BOOKING_WINDOW_DAYS, allow_none=True)
    season_start = CalendarDate(allow_none=True)
    season_end = CalendarDate(allow_none=True)
    option_groups = fields.List(
        fields.Nested(OptionGroupInputSchema), validate=limit_count(0, MAX_GROUP_COUNT)
    )


class MenuItemChangesSchema(PartialRequestSchema, MenuItemInputSchema):
    """`optionGroups` is replaced as a whole; a group or choice sent with its id keeps that id."""


class MenuOrderSchema(RequestSchema):
    menu_item_ids = fields.List(
        fields.UUID(), required=True, validate=[limit_count(0, MAX_ITEM_COUNT), check_unique]
    )


class OptionChoiceSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    price_delta = fields.Integer()


class OptionGroupSchema(ResponseSchema):
    id = fields.UUID()
    name = fields.String()
    required = fields.Boolean()
    multi = fields.Boolean()
    max_picks = fields.Integer()
    choices = fields.List(fields.Nested(OptionChoiceSchema))


class MenuItemSchema(ResponseSchema):
    id = fields.UUID()
    revision = fields.Integer()
    name = fields.String()
    description = fields.String()
    base_price = fields.Integer()
    photo_id = fields.UUID(allow_none=True)
    photo_url = fields.String(allow_none=True)
    thumbnail_url = fields.String(allow_none=True)
    active = fields.Boolean()
    sort = fields.Integer()
    allergens = fields.List(fields.Enum(Allergen, by_value=True))
    lead_days = fields.Integer(allow_none=True)
    season_start = fields.Date(allow_none=True)
    season_end = fields.Date(allow_none=True)
    option_groups = fields.List(fields.Nested(OptionGroupSchema))


class MenuItemListSchema(UnpagedListSchema):
    items = fields.List(fields.Nested(MenuItemSchema))
