from dataclasses import dataclass
from uuid import UUID

from marshmallow import fields

from danji.core.schemas import (
    Money,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
    UnpagedListSchema,
    limit_count,
)
from danji.orders.schemas import OrderSchema
from danji.payments.alert_parser import MAX_TEXT_LENGTH, SkipReason
from danji.payments.matching import MatchKind

MAX_DEPOSIT_COUNT = 200
MAX_ALERT_LENGTH = 2000


class PastedAlertsSchema(RequestSchema):
    text = Text(MAX_TEXT_LENGTH, multiline=True, required=True)


class DepositReviewItemSchema(ResponseSchema):
    text = fields.String(attribute="alert.text")
    depositor_name = fields.String(attribute="alert.depositor_name", allow_none=True)
    amount = fields.Integer(attribute="alert.amount")
    stated_time = fields.String(attribute="alert.stated_time", allow_none=True)
    match = fields.Enum(MatchKind, by_value=True, attribute="match.kind")
    candidates = fields.Nested(OrderSchema, many=True, attribute="match.candidates")
    is_possible_duplicate = fields.Boolean()


class SkippedAlertSchema(ResponseSchema):
    text = fields.String()
    reason = fields.Enum(SkipReason, by_value=True)


class DepositReviewSchema(ResponseSchema):
    items = fields.Nested(DepositReviewItemSchema, many=True)
    skipped_alerts = fields.Nested(SkippedAlertSchema, many=True)


@dataclass(frozen=True)
class DepositInput:
    # The text of one review item.
    text: str
    order_id: UUID
    # The balance that the owner saw. A different one means that someone else recorded a payment.
    expected_balance_due: int | None = None
    is_second_payment: bool = False


class DepositInputSchema(RequestSchema):
    target = DepositInput

    text = Text(MAX_ALERT_LENGTH, multiline=True, required=True)
    order_id = fields.UUID(required=True)
    expected_balance_due = Money()
    is_second_payment = fields.Boolean()


class NewDepositsSchema(RequestSchema):
    items = fields.List(
        fields.Nested(DepositInputSchema), required=True, validate=limit_count(1, MAX_DEPOSIT_COUNT)
    )


class DepositSchema(ResponseSchema):
    id = fields.UUID()
    depositor_name = fields.String(allow_none=True)
    amount = fields.Integer()
    created_at = Timestamp()
    order = fields.Nested(OrderSchema)


class DepositListSchema(UnpagedListSchema):
    items = fields.Nested(DepositSchema, many=True)


class CashReceiptChangeSchema(RequestSchema):
    issued = fields.Boolean(required=True)
