from functools import cache
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from werkzeug.security import check_password_hash, generate_password_hash

from danji.accounts.models import Account
from danji.accounts.schemas import Credentials
from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError, UnauthorizedError
from danji.core.threads import run_in_thread


def create_account(credentials: Credentials) -> UUID:
    password_hash = run_in_thread(generate_password_hash, credentials.password)
    account_id = db.session.scalar(
        insert(Account)
        .values(email=credentials.email, password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(Account.id)
    )
    if account_id is None:
        raise InvalidFieldsError(FieldError("email", "email_taken", "email already has an account"))
    return account_id


def verify_credentials(credentials: Credentials) -> UUID:
    account = db.session.scalar(select(Account).filter_by(email=credentials.email))
    # An unknown address costs one hash too, so that the response time does not reveal it.
    password_hash = account.password_hash if account else get_placeholder_hash()
    is_correct = run_in_thread(check_password_hash, password_hash, credentials.password)
    if account is None or not is_correct:
        raise UnauthorizedError("email or password is wrong", code="invalid_credentials")
    return account.id


@cache
def get_placeholder_hash() -> str:
    return run_in_thread(generate_password_hash, "")
