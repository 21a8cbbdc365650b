"""Response bodies of Meta's Graph API, and the meaning of its error codes."""

from typing import Self

from pydantic import model_validator

from danji.channels.enums import SendOutcome
from danji.channels.providers.payloads import Identifier, Payload, ProviderText

# Keyed by (code, subcode). A subcode of None matches every subcode.
ERROR_OUTCOMES: dict[tuple[int, int | None], SendOutcome] = {
    (190, None): SendOutcome.CREDENTIALS_EXPIRED,
    # The account's owner turned off access to messages.
    (200, 2534041): SendOutcome.CREDENTIALS_EXPIRED,
    (10, 2534022): SendOutcome.WINDOW_CLOSED,
    (10, 2018278): SendOutcome.WINDOW_CLOSED,
    (10, 2018065): SendOutcome.WINDOW_CLOSED,
    # A temporary error, and two rate limits.
    (2, None): SendOutcome.RETRYABLE,
    (4, None): SendOutcome.RETRYABLE,
    (613, None): SendOutcome.RETRYABLE,
}


class GraphError(Payload):
    code: int
    error_subcode: int | None = None

    @property
    def outcome(self) -> SendOutcome:
        default_outcome = ERROR_OUTCOMES.get((self.code, None), SendOutcome.REJECTED)
        return ERROR_OUTCOMES.get((self.code, self.error_subcode), default_outcome)

    @property
    def full_code(self) -> str:
        return f"{self.code}/{self.error_subcode}" if self.error_subcode else str(self.code)


class GraphResponse(Payload):
    error: GraphError | None = None

    @model_validator(mode="after")
    def require_known_field(self) -> Self:
        """Reject JSON from a proxy, which would otherwise pass as a response without an error."""
        if not self.model_fields_set:
            raise ValueError("response has neither a result nor an error")
        return self


class TokenResponse(GraphResponse):
    access_token: str = ""


class Account(Payload):
    id: Identifier
    username: ProviderText | None = None


class AccountsResponse(GraphResponse):
    data: tuple[Account, ...] = ()


class SubscriptionResponse(GraphResponse):
    success: bool = False


class ProfileResponse(GraphResponse):
    name: ProviderText | None = None
    username: ProviderText | None = None


class SendResponse(GraphResponse):
    message_id: str = ""
