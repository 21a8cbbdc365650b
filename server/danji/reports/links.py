"""Signed links through which a browser fetches a document without the session token."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from flask import current_app
from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import select

from danji.accounts.models import AccountSession
from danji.core.clock import get_now
from danji.core.database import db
from danji.shops.models import Language, Shop
from danji.shops.schedule_schemas import DateRange

LINK_LIFETIME = timedelta(minutes=10)


class DocumentType(StrEnum):
    PREP_SHEET = "prepSheet"
    BOX_LABELS = "boxLabels"
    ORDER_EXPORT = "orderExport"


@dataclass(frozen=True)
class DocumentRequest(DateRange):
    type: DocumentType
    language: Language


@dataclass(frozen=True)
class DocumentLink:
    # Relative to the server.
    url: str
    expires_at: datetime


def get_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(current_app.config["SECRET_KEY"], salt="document-link")


def create_document_link(session_id: UUID, document: DocumentRequest) -> DocumentLink:
    expires_at = get_now() + LINK_LIFETIME
    payload = {
        "session_id": str(session_id),
        "expires_at": expires_at.timestamp(),
        "type": document.type,
        "language": document.language,
        "dates": [document.first_date.isoformat(), document.last_date.isoformat()],
    }
    return DocumentLink(f"/documents/{get_serializer().dumps(payload)}", expires_at)


def resolve_document_link(token: str) -> tuple[Shop, DocumentRequest] | None:
    """Return None for a token that is forged or expired, or whose session has ended."""
    try:
        payload = get_serializer().loads(token)
    except BadData:
        return None
    shop = db.session.scalar(
        select(Shop)
        .join(AccountSession, AccountSession.account_id == Shop.owner_id)
        .where(AccountSession.id == UUID(payload["session_id"]))
    )
    if shop is None or payload["expires_at"] <= get_now().timestamp():
        return None
    first_date, last_date = map(date.fromisoformat, payload["dates"])
    document_type, language = DocumentType(payload["type"]), Language(payload["language"])
    return shop, DocumentRequest(first_date, last_date, document_type, language)
