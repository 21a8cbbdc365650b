from typing import cast

from flask import g
from sqlalchemy import bindparam, select

from danji.accounts.blueprint import AccountBlueprint
from danji.accounts.models import AccountSession
from danji.accounts.sessions import TokenClaims, build_missing_session_error
from danji.core.database import db
from danji.core.errors import NotFoundError
from danji.shops.models import Shop

SESSION_SHOP_QUERY = (
    select(AccountSession.id, Shop)
    .outerjoin(Shop, Shop.owner_id == AccountSession.account_id)
    .where(AccountSession.id == bindparam("session_id"))
)


class OwnerBlueprint(AccountBlueprint):
    """Routes that act on the signed-in owner's shop."""

    def authorize(self, claims: TokenClaims) -> None:
        g.shop = load_session_shop(claims)


class ReadOnlyOwnerBlueprint(OwnerBlueprint):
    """POST routes that change nothing. No idempotency record keeps the text that they read."""

    stores_responses = False


def load_session_shop(claims: TokenClaims) -> Shop:
    row = db.session.execute(SESSION_SHOP_QUERY, {"session_id": claims.session_id}).first()
    if row is None:
        raise build_missing_session_error(claims)
    if row.Shop is None:
        raise NotFoundError("the account has no shop yet", code="shop_required")
    return cast(Shop, row.Shop)


def get_current_shop() -> Shop:
    return cast(Shop, g.shop)


def get_current_shop_key() -> str:
    """Return the key of a rate limit per shop."""
    return str(get_current_shop().id)
