from danji.core.errors import ApiError, ConflictError, ForbiddenError


class ChannelNotConfiguredError(ConflictError):
    code = "channel_not_configured"


class AccountTakenError(ConflictError):
    code = "channel_account_taken"


class CredentialRejectedError(ConflictError):
    code = "channel_credential_rejected"


class AccountSelectionError(ConflictError):
    code = "channel_account_selection"


class AuthorizationExpiredError(ApiError):
    code = "channel_authorization_expired"


class AuthorizationDeniedError(ApiError):
    code = "channel_authorization_denied"


class InvalidSignatureError(ForbiddenError):
    code = "invalid_signature"


class MalformedWebhookError(ApiError):
    code = "malformed_webhook"


class ProviderUnavailableError(ApiError):
    # Failed Dependency: this server is healthy, which a 5xx status would deny.
    status_code = 424
    code = "channel_unavailable"

    def __init__(self, reason: str, *, may_have_been_processed: bool = False) -> None:
        super().__init__(f"the channel's provider is unavailable: {reason}")
        self.reason = reason
        self.may_have_been_processed = may_have_been_processed
