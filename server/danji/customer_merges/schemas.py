from marshmallow import fields

from danji.core.schemas import RequestSchema, ResponseSchema
from danji.customer_merges.suggestions import MergeReason
from danji.customers.schemas import CustomerSchema


class MergeSuggestionSchema(ResponseSchema):
    customer = fields.Nested(CustomerSchema)
    reason = fields.Enum(MergeReason, by_value=True)


class MergeSuggestionResultSchema(ResponseSchema):
    suggestion = fields.Nested(MergeSuggestionSchema, allow_none=True)


class MergeDismissalSchema(RequestSchema):
    customer_id = fields.UUID(required=True)


class CustomerMergeSchema(RequestSchema):
    source_customer_id = fields.UUID(required=True)
