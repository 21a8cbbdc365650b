from danji.accounts.blueprint import get_token_claims
from danji.reports import links, sales
from danji.reports.schemas import DocumentLinkSchema, DocumentRequestSchema, SalesReportSchema
from danji.shops.blueprint import OwnerBlueprint, get_current_shop
from danji.shops.schedule_schemas import DateRange, DateRangeSchema

blueprint = OwnerBlueprint("reports", __name__, url_prefix="/reports")


@blueprint.get("/sales")
@blueprint.arguments(DateRangeSchema, location="query")
@blueprint.response(200, SalesReportSchema)
def get_sales_report(dates: DateRange) -> sales.SalesReport:
    return sales.build_sales_report(get_current_shop(), dates)


@blueprint.post("/document-links")
@blueprint.arguments(DocumentRequestSchema)
@blueprint.response(201, DocumentLinkSchema)
def create_document_link(document: links.DocumentRequest) -> links.DocumentLink:
    """The link works without a token for 10 minutes, and until this session ends."""
    return links.create_document_link(get_token_claims().session_id, document)
