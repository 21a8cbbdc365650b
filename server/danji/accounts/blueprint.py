from typing import Any, cast

from flask import Response, g

from danji.accounts.models import AccountSession
from danji.accounts.sessions import TokenClaims, build_missing_session_error, decode_bearer_token
from danji.core.api import ApiBlueprint
from danji.core.database import db
from danji.core.idempotency import claim_idempotency_key
from danji.core.transactions import begin_request_transaction


class AccountBlueprint(ApiBlueprint):
    """Routes that need a session token but no shop."""

    security = ({"sessionToken": []},)
    stores_responses = True

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.before_request(self.prepare_request)

    def prepare_request(self) -> Response | None:
        g.token_claims = decode_bearer_token()
        begin_request_transaction()
        self.authorize(g.token_claims)
        return claim_idempotency_key(g.token_claims.account_id) if self.stores_responses else None

    def authorize(self, claims: TokenClaims) -> None:
        if db.session.get(AccountSession, claims.session_id) is None:
            raise build_missing_session_error(claims)


def get_token_claims() -> TokenClaims:
    return cast(TokenClaims, g.token_claims)
