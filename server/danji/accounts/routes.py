from uuid import UUID

from flask import request

from danji.accounts import passwords, service
from danji.accounts.blueprint import AccountBlueprint, get_token_claims
from danji.accounts.models import Account, AccountSession
from danji.accounts.schemas import (
    AccountSchema,
    Credentials,
    PasswordChange,
    PasswordChangeSchema,
    PasswordResetRequestSchema,
    SessionSchema,
    SignInSchema,
    SignUpSchema,
)
from danji.accounts.sessions import create_session_token, revoke_sessions
from danji.accounts.tasks import send_reset_link
from danji.core.api import ApiBlueprint
from danji.core.database import db
from danji.core.rate_limits import limiter
from danji.core.settings import get_settings
from danji.core.text import normalize_text

public_blueprint = ApiBlueprint("auth", __name__)
blueprint = AccountBlueprint("account", __name__)


@public_blueprint.before_request
def read_body() -> None:
    """Raise 413 here, because the limiter treats an error in `key_func` as a Redis outage."""
    request.get_data()


def get_submitted_email() -> str:
    """Return the rate limit key of the account that the unvalidated body names."""
    body = request.get_json(silent=True)
    email = str(body.get("email")) if isinstance(body, dict) else ""
    return ascii(normalize_text(email).lower()[:254])


def start_session(account_id: UUID) -> dict[str, object]:
    return {"session_token": create_session_token(account_id), "account_id": account_id}


@public_blueprint.post("/auth/signup")
@limiter.limit("30 per hour")
@public_blueprint.arguments(SignUpSchema)
@public_blueprint.response(201, SessionSchema)
def sign_up(credentials: Credentials) -> dict[str, object]:
    return start_session(service.create_account(credentials))


@public_blueprint.post("/auth/login")
@limiter.limit("60 per 15 minutes")
@limiter.limit("10 per 15 minutes", key_func=get_submitted_email)
@public_blueprint.arguments(SignInSchema)
@public_blueprint.response(200, SessionSchema)
def sign_in(credentials: Credentials) -> dict[str, object]:
    return start_session(service.verify_credentials(credentials))


@public_blueprint.post("/auth/password-reset")
@limiter.limit("20 per hour")
@limiter.limit("3 per hour", key_func=get_submitted_email)
@public_blueprint.arguments(PasswordResetRequestSchema)
@public_blueprint.response(204)
def request_password_reset(values: dict[str, str]) -> None:
    # Nothing polls for a lost task, so a Redis outage must fail the request.
    send_reset_link.delay(values["email"], values["language"])


@blueprint.post("/auth/logout")
@blueprint.response(204)
def sign_out() -> None:
    revoke_sessions(AccountSession.id == get_token_claims().session_id)


@blueprint.get("/account")
@blueprint.response(200, AccountSchema)
def get_account() -> dict[str, object]:
    account = db.session.get_one(Account, get_token_claims().account_id)
    return {"id": account.id, "email": account.email, "support_email": get_settings().support_email}


@blueprint.post("/account/password")
@limiter.limit("10 per 15 minutes", key_func=lambda: str(get_token_claims().account_id))
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_password(change: PasswordChange) -> None:
    passwords.change_password(get_token_claims(), change)
