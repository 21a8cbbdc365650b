"""The parts of an order that are stored as JSONB. Keys are camelCase, as in the API."""

from typing import TypedDict

from danji.order_forms.blocks import Answer


class PickedChoice(TypedDict):
    choiceId: str
    groupName: str
    name: str
    priceDelta: int


class OrderItem(TypedDict):
    """A line as it was ordered. It outlives the menu item and its choices."""

    id: str
    menuItemId: str
    nameSnapshot: str
    photoUrl: str | None
    qty: int
    unitPrice: int
    choices: list[PickedChoice]
    answers: list[Answer]


class Adjustment(TypedDict):
    """A surcharge, or a discount when `amount` is negative."""

    label: str
    amount: int
