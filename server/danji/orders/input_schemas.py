"""Request bodies that create and edit orders."""

import re
import unicodedata
from datetime import datetime
from typing import Any, ClassVar

from marshmallow import ValidationError, fields, validates_schema

from danji.channels.enums import Channel
from danji.core.schemas import (
    BoundedInteger,
    MobilePhone,
    Money,
    PartialRequestSchema,
    RequestSchema,
    Text,
    Timestamp,
    check_unique,
    limit_count,
)
from danji.customers.schemas import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from danji.order_forms.schemas import SubmittedAnswers
from danji.orders.inputs import LineInput, NewOrder
from danji.orders.models import OrderSource
from danji.orders.pricing import MAX_LINE_COUNT, MAX_QUANTITY
from danji.shops.availability import PickupLimit

MAX_CHOICE_COUNT = 300
MAX_PHOTO_COUNT = 10
# A mobile number, a business registration number or a cash receipt card number.
CASH_RECEIPT_NUMBER = re.compile(r"[0-9]{10,11}|[0-9]{13,19}")


class CashReceiptNumber(fields.String):
    """Loaded as digits only. Blank means that no receipt is requested."""

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = unicodedata.normalize("NFKC", super()._deserialize(value, *args, **kwargs))
        digits = re.sub(r"[\s.\-]", "", text)
        if digits and not CASH_RECEIPT_NUMBER.fullmatch(digits):
            raise ValidationError(
                "invalid_cash_receipt_number: must have 10, 11 or 13 to 19 digits"
            )
        return digits


def check_whole_minute(value: datetime) -> None:
    if value.second or value.microsecond:
        raise ValidationError("invalid: must be a whole minute")


class LineInputSchema(RequestSchema):
    target: ClassVar[type] = LineInput

    id = fields.UUID()
    menu_item_id = fields.UUID(required=True)
    qty = BoundedInteger(1, MAX_QUANTITY, required=True)
    choice_ids = fields.List(
        fields.UUID(), validate=[limit_count(0, MAX_CHOICE_COUNT), check_unique]
    )
    answers = SubmittedAnswers()


class AdjustmentInputSchema(RequestSchema):
    label = Text(40, required=True)
    amount = Money(allow_negative=True, required=True)


class OrderFieldsSchema(RequestSchema):
    """The fields that both a customer and the owner can set."""

    customer_name = Text(MAX_NAME_LENGTH, required=True)
    phone = MobilePhone(allow_none=True)
    pickup_at = Timestamp(required=True, validate=check_whole_minute)
    items = fields.List(
        fields.Nested(LineInputSchema), required=True, validate=limit_count(1, MAX_LINE_COUNT)
    )
    answers = SubmittedAnswers()
    depositor_name = Text(MAX_NAME_LENGTH, allow_blank=True)
    cash_receipt_number = CashReceiptNumber()


class OwnerOrderFieldsSchema(OrderFieldsSchema):
    customer_id = fields.UUID(allow_none=True)
    photo_ids = fields.List(fields.UUID(), validate=[limit_count(0, MAX_PHOTO_COUNT), check_unique])
    adjustment = fields.Nested(AdjustmentInputSchema, allow_none=True)
    note = Text(MAX_NOTE_LENGTH, allow_blank=True, multiline=True)
    overridden_limits = fields.List(fields.Enum(PickupLimit, by_value=True))


class NewOrderSchema(OwnerOrderFieldsSchema):
    target = NewOrder

    source = fields.Enum(OrderSource, by_value=True)
    conversation_id = fields.UUID()
    channel = fields.Enum(Channel, by_value=True)
    expected_total = Money()
    send_message = fields.Boolean()

    @validates_schema
    def check_source(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data.get("source") is OrderSource.FORM:
            raise ValidationError("invalid: only the public form creates form orders", "source")


class OrderChangesSchema(PartialRequestSchema, OwnerOrderFieldsSchema):
    """Every field is optional. `items` and `photoIds` are replaced as a whole."""
