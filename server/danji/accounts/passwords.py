"""Password change, and reset through a single-use link."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update
from werkzeug.security import check_password_hash, generate_password_hash

from danji.accounts.models import Account, AccountSession, PasswordResetToken
from danji.accounts.schemas import PasswordChange
from danji.accounts.sessions import TokenClaims, revoke_sessions
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.digests import compute_digest
from danji.core.errors import FieldError, InvalidFieldsError
from danji.core.threads import run_in_thread

RESET_TOKEN_LIFETIME = timedelta(hours=1)


def change_password(claims: TokenClaims, change: PasswordChange) -> None:
    """Set the new password and sign out every device except the caller's."""
    account = db.session.get_one(Account, claims.account_id)
    if not run_in_thread(check_password_hash, account.password_hash, change.current_password):
        raise InvalidFieldsError(
            FieldError("currentPassword", "wrong_password", "currentPassword is wrong")
        )
    set_password(account.id, change.new_password, AccountSession.id != claims.session_id)


def create_reset_token(account_id: UUID) -> str:
    db.session.execute(delete(PasswordResetToken).where(PasswordResetToken.expires_at <= get_now()))
    token = secrets.token_urlsafe(32)
    db.session.add(
        PasswordResetToken(
            digest=compute_digest(token),
            account_id=account_id,
            expires_at=get_now() + RESET_TOKEN_LIFETIME,
        )
    )
    return token


def find_reset_account(token: str) -> Account | None:
    """Return the account that `token` can reset, without consuming the token."""
    return db.session.scalar(
        select(Account).join(PasswordResetToken).where(build_token_condition(token))
    )


def reset_password(token: str, new_password: str) -> bool:
    """Consume `token` and sign out every device. Return False if it is unknown, used or expired."""
    account_id = db.session.scalar(
        delete(PasswordResetToken)
        .where(build_token_condition(token))
        .returning(PasswordResetToken.account_id)
    )
    if account_id is None:
        return False
    set_password(account_id, new_password)
    return True


def set_password(account_id: UUID, password: str, *session_filters: ColumnElement[bool]) -> None:
    password_hash = run_in_thread(generate_password_hash, password)
    db.session.execute(update(Account).filter_by(id=account_id).values(password_hash=password_hash))
    db.session.execute(delete(PasswordResetToken).filter_by(account_id=account_id))
    revoke_sessions(AccountSession.account_id == account_id, *session_filters)


def build_token_condition(token: str) -> ColumnElement[bool]:
    is_unexpired = PasswordResetToken.expires_at > get_now()
    return (PasswordResetToken.digest == compute_digest(token)) & is_unexpired
