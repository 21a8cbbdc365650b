"""Issues, verifies and revokes session tokens."""

from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from flask import request
from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, delete

from danji.accounts.models import Account, AccountSession
from danji.core.database import db
from danji.core.errors import UnauthorizedError
from danji.core.realtime import close_sockets_after_commit


@dataclass(frozen=True)
class TokenClaims:
    account_id: UUID
    session_id: UUID


def create_session_token(account_id: UUID) -> str:
    session = AccountSession(account_id=account_id)
    db.session.add(session)
    db.session.flush()
    token: str = create_access_token(
        str(account_id), expires_delta=False, additional_claims={"jti": str(session.id)}
    )
    return token


@lru_cache(maxsize=4096)
def decode_session_token(token: str) -> TokenClaims:
    """Check the signature only, which never expires. The caller must find the session's row."""
    try:
        claims = decode_token(token)
    except (JWTExtendedException, PyJWTError) as error:
        raise UnauthorizedError("session token is missing or invalid") from error
    return TokenClaims(account_id=UUID(claims["sub"]), session_id=UUID(claims["jti"]))


def decode_bearer_token() -> TokenClaims:
    authorization = request.authorization
    return decode_session_token((authorization and authorization.token) or "")


def build_missing_session_error(claims: TokenClaims) -> UnauthorizedError:
    if db.session.get(Account, claims.account_id) is None:
        return UnauthorizedError("the account was deleted", code="account_deleted")
    return UnauthorizedError("the session was revoked")


def revoke_sessions(*conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match `conditions` and close their sockets."""
    session_ids = db.session.scalars(
        delete(AccountSession).where(*conditions).returning(AccountSession.id)
    )
    close_sockets_after_commit(session_ids)
