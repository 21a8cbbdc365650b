import re
from dataclasses import dataclass
from typing import Any

from marshmallow import fields, validate

from danji.core.phones import format_phone
from danji.core.schemas import (
    BoundedInteger,
    MobilePhone,
    Money,
    RequestSchema,
    ResponseSchema,
    Timestamp,
    limit_count,
)
from danji.menu.schemas import MenuItemSchema
from danji.order_forms.schemas import AnswerSchema, PublishedFormSchema
from danji.orders.input_schemas import OrderFieldsSchema
from danji.orders.inputs import NewOrder
from danji.orders.pricing import MAX_LINE_COUNT
from danji.orders.schemas import AdjustmentSchema, OrderItemSchema, StoredJson
from danji.orders.status import OrderStatus
from danji.shops.availability_schemas import PublicPickupDaySchema
from danji.shops.schemas import PublicShopSchema

MAX_FORM_VERSION = 2**31 - 1


@dataclass(frozen=True, kw_only=True)
class PublicOrderRequest(NewOrder):
    privacy_consent: bool
    refund_policy_consent: bool = False
    # The text that the customer saw. None means the current text.
    expected_refund_policy: str | None = None
    # From a link that was sent in a chat.
    chat_token: str | None = None


class StrictBoolean(fields.Boolean):
    """Refuses strings such as "yes", which marshmallow would read as a consent."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(truthy={True}, falsy={False}, **kwargs)


class PublicOrderRequestSchema(OrderFieldsSchema):
    """The `expected…` fields and `formVersion` say what the customer saw; a change gives 409."""

    target = PublicOrderRequest

    phone = MobilePhone(required=True)
    privacy_consent = StrictBoolean(
        required=True, validate=validate.Equal(True, error="consent_required: must be true")
    )
    refund_policy_consent = StrictBoolean()
    expected_refund_policy = fields.String()
    chat_token = fields.String(allow_none=True)
    expected_total = Money()
    form_version = BoundedInteger(1, MAX_FORM_VERSION)


class PublicPageQuerySchema(RequestSchema):
    menu_item_ids = fields.List(
        fields.UUID(), data_key="menuItemId", validate=limit_count(0, MAX_LINE_COUNT)
    )


class PublicPageSchema(ResponseSchema):
    shop = fields.Nested(PublicShopSchema)
    menu_items = fields.List(fields.Nested(MenuItemSchema))
    form = fields.Nested(PublishedFormSchema)
    availability = fields.List(fields.Nested(PublicPickupDaySchema))
    max_photo_bytes = fields.Integer()


class MaskedPhone(fields.String):
    """Dumps an E.164 number as 010-****-0142."""

    def _serialize(self, value: str | None, *args: Any, **kwargs: Any) -> str | None:
        return re.sub(r"-\d+-", "-****-", format_phone(value)) if value else None


class PublicOrderSchema(ResponseSchema):
    """One order as its link shows it: nothing of the owner's notes or the customer's history."""

    id = fields.UUID(attribute="order.id")
    number = fields.Integer(attribute="order.number")
    status = fields.Enum(OrderStatus, by_value=True, attribute="order.status")
    reject_reason = fields.String(attribute="order.reject_reason", allow_none=True)
    pickup_at = Timestamp(attribute="order.pickup_at")
    customer_name = fields.String(attribute="order.customer_name")
    masked_phone = MaskedPhone(attribute="order.phone", allow_none=True)
    items = StoredJson(OrderItemSchema, attribute="order.items", many=True)
    answers = StoredJson(AnswerSchema, attribute="order.answers", many=True)
    adjustment = StoredJson(AdjustmentSchema, attribute="order.adjustment", allow_none=True)
    total = fields.Integer(attribute="order.total")
    payment_due_at = Timestamp(attribute="order.payment_due_at", allow_none=True)
    amount_paid = fields.Integer(attribute="order.amount_paid")
    balance_due = fields.Integer(attribute="order.balance_due")
    refund_due = fields.Integer(attribute="order.refund_due")
    depositor_name = fields.String(attribute="order.depositor_name")
    accepted_refund_policy = fields.String(attribute="order.accepted_refund_policy")
    link_token = fields.String(attribute="order.link_token")
    order_link = fields.String(attribute="order.order_link")
    bank_info = fields.String(attribute="shop.bank_info")
    shop = fields.Nested(PublicShopSchema)
