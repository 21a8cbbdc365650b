from uuid import UUID

from danji.customer_merges import service, suggestions
from danji.customer_merges.schemas import (
    CustomerMergeSchema,
    MergeDismissalSchema,
    MergeSuggestionResultSchema,
)
from danji.customers.models import Customer
from danji.customers.schemas import CustomerSchema
from danji.shops.blueprint import OwnerBlueprint, get_current_shop

blueprint = OwnerBlueprint("customer_merges", __name__)


@blueprint.get("/conversations/<uuid:conversation_id>/merge-suggestion")
@blueprint.response(200, MergeSuggestionResultSchema)
def get_merge_suggestion(conversation_id: UUID) -> dict[str, suggestions.MergeSuggestion | None]:
    return {"suggestion": suggestions.find_suggestion(get_current_shop(), conversation_id)}


@blueprint.post("/conversations/<uuid:conversation_id>/merge-dismissals")
@blueprint.arguments(MergeDismissalSchema)
@blueprint.response(204)
def dismiss_merge_suggestion(dismissal: dict[str, UUID], conversation_id: UUID) -> None:
    suggestions.dismiss_suggestion(get_current_shop(), conversation_id, dismissal["customer_id"])


@blueprint.post("/customers/<uuid:customer_id>/merge")
@blueprint.arguments(CustomerMergeSchema)
@blueprint.response(200, CustomerSchema)
def merge_customers(merge: dict[str, UUID], customer_id: UUID) -> Customer:
    return service.merge_customers(get_current_shop(), customer_id, merge["source_customer_id"])
