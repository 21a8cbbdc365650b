"""Applies a write at most once per Idempotency-Key and replays its response."""

import hmac
from uuid import UUID

from flask import Response, g, request
from sqlalchemy import bindparam, update
from sqlalchemy.dialects.postgresql import insert

from danji.core.database import db
from danji.core.errors import ApiError, ConflictError
from danji.core.models import IdempotencyRecord
from danji.core.settings import get_settings

MAX_KEY_LENGTH = 128
WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}

CLAIM_STATEMENT = (
    insert(IdempotencyRecord)
    .on_conflict_do_nothing()
    .returning(IdempotencyRecord.key)
    .execution_options(dml_strategy="raw")
)
STORE_STATEMENT = (
    update(IdempotencyRecord)
    .filter_by(account_id=bindparam("claimed_account_id"), key=bindparam("claimed_key"))
    .values(status_code=bindparam("status"), response_body=bindparam("body"))
    .execution_options(synchronize_session=False)
)


def claim_idempotency_key(account_id: UUID) -> Response | None:
    """Return the stored response for the request's key, or reserve the key and return None.

    Call it from a before_request function. The reservation is part of the request's transaction:
    a concurrent duplicate waits for it, and a failed request releases it.
    """
    key = request.headers.get("Idempotency-Key")
    if not key or request.method not in WRITE_METHODS:
        return None
    if len(key) > MAX_KEY_LENGTH or not key.isprintable():
        raise ApiError(f"Idempotency-Key must have at most {MAX_KEY_LENGTH} printable characters")

    request_digest = compute_request_digest()
    reserved_key = db.session.scalar(
        CLAIM_STATEMENT,
        {"account_id": account_id, "key": key, "request_digest": request_digest},
    )
    if reserved_key:
        g.idempotency_claim = (account_id, key)
        return None

    record = db.session.get_one(IdempotencyRecord, (account_id, key))
    if record.request_digest != request_digest:
        raise ConflictError(
            f"Idempotency-Key {key} was used for another request", code="idempotency_key_reused"
        )
    return Response(record.response_body, record.status_code, mimetype="application/json")


def store_idempotent_response(response: Response) -> None:
    if "idempotency_claim" not in g:
        return
    account_id, key = g.idempotency_claim
    claim = {"claimed_account_id": account_id, "claimed_key": key}
    result = {"status": response.status_code, "body": response.get_data()}
    db.session.execute(STORE_STATEMENT, claim | result)


def compute_request_digest() -> str:
    # Keyed, because a body can hold a password. A multipart body changes on every attempt.
    body = request.get_data() if request.is_json else b""
    message = f"{request.method} {request.full_path} ".encode() + body
    secret_key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(secret_key, message, "sha256").hex()
