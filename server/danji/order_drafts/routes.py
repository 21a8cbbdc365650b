from danji.core.clock import get_now
from danji.menu.service import list_menu_items
from danji.order_drafts.parser import ChatMessage, OrderDraft, parse_messages
from danji.order_drafts.schemas import DraftRequest, DraftRequestSchema, OrderDraftSchema
from danji.shops.blueprint import ReadOnlyOwnerBlueprint, get_current_shop

blueprint = ReadOnlyOwnerBlueprint("order_drafts", __name__)


@blueprint.post("/order-drafts")
@blueprint.arguments(DraftRequestSchema)
@blueprint.response(200, OrderDraftSchema)
def extract_order_draft(draft_request: DraftRequest) -> OrderDraft:
    menu = list_menu_items(get_current_shop(), active_only=True)
    message = ChatMessage(draft_request.text, draft_request.received_at or get_now())
    return parse_messages([*draft_request.earlier_messages, message], menu)
