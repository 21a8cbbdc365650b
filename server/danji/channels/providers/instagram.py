"""Instagram direct messages, through Meta's Unified Login and Graph API."""

import hashlib
import hmac
from typing import Any
from urllib.parse import quote, urlencode

from danji.channels.adapter import (
    ChannelAccount,
    InboundEvent,
    OAuthChannelAdapter,
    OutboundMessage,
    SendResult,
    WebhookRequest,
)
from danji.channels.enums import ConnectionStatus, SendOutcome
from danji.channels.errors import (
    AccountSelectionError,
    CredentialRejectedError,
    InvalidSignatureError,
    ProviderUnavailableError,
)
from danji.channels.providers.http import classify_unanswered_send, create_client, request_payload
from danji.channels.providers.instagram_events import normalize_message_id, parse_events
from danji.channels.providers.instagram_responses import (
    Account,
    AccountsResponse,
    GraphError,
    ProfileResponse,
    SendResponse,
    SubscriptionResponse,
    TokenResponse,
)
from danji.channels.providers.payloads import PayloadT
from danji.channels.providers.settings import InstagramSettings


class InstagramAdapter(OAuthChannelAdapter):
    def __init__(self, settings: InstagramSettings, redirect_uri: str) -> None:
        self._settings = settings
        self._redirect_uri = redirect_uri
        self._client = create_client(settings.timeout_seconds)

    def build_authorization_url(self, state: str) -> str:
        query = {
            "client_id": self._settings.app_id,
            "config_id": self._settings.config_id,
            "redirect_uri": self._redirect_uri,
            "response_type": "code",
            "override_default_response_type": "true",
            "state": state,
        }
        return f"{self._settings.authorization_url}?{urlencode(query)}"

    def connect(self, credential: str, current_account_id: str | None) -> ChannelAccount:
        token = self._exchange_code(credential)
        response = self._call(
            AccountsResponse,
            "GET",
            "me/assigned_instagram_accounts",
            token,
            params={"fields": "id,username"},
        )
        raise_for_error(response.error)
        selected = select_account(response.data, current_account_id)
        account = ChannelAccount(selected.id, token, selected.username)
        raise_for_error(self._subscribe(account))
        return account

    def check_status(self, account: ChannelAccount) -> ConnectionStatus:
        error = self._subscribe(account)
        if error is None:
            return ConnectionStatus.CONNECTED
        if error.outcome is SendOutcome.CREDENTIALS_EXPIRED:
            return ConnectionStatus.EXPIRED
        raise ProviderUnavailableError(f"error {error.full_code}")

    def unsubscribe(self, account: ChannelAccount) -> None:
        path = f"{account.external_id}/subscribed_apps"
        error = self._call(SubscriptionResponse, "DELETE", path, account.credential).error
        if error and error.outcome is SendOutcome.RETRYABLE:
            raise ProviderUnavailableError(f"error {error.full_code}")

    def is_verify_token(self, token: str) -> bool:
        expected_token = self._settings.verify_token.get_secret_value()
        return hmac.compare_digest(token.encode(), expected_token.encode())

    def receive(self, request: WebhookRequest) -> list[InboundEvent]:
        secret = self._settings.app_secret.get_secret_value().encode()
        expected_signature = f"sha256={hmac.new(secret, request.body, hashlib.sha256).hexdigest()}"
        signature = request.headers.get("X-Hub-Signature-256", "")
        if not hmac.compare_digest(signature.encode(), expected_signature.encode()):
            raise InvalidSignatureError("X-Hub-Signature-256 does not match the request body")
        return parse_events(request.body)

    def send(self, account: ChannelAccount, message: OutboundMessage) -> SendResult:
        content: dict[str, Any]
        if isinstance(message.content, str):
            content = {"text": message.content}
        else:
            content = {"attachment": {"type": "image", "payload": {"url": message.content.url}}}
        body = {"recipient": {"id": message.thread_id}, "message": content}
        path = f"{account.external_id}/messages"
        try:
            response = self._call(SendResponse, "POST", path, account.credential, json=body)
        except ProviderUnavailableError as error:
            return classify_unanswered_send(error)
        if response.error:
            return SendResult(response.error.outcome, error_code=response.error.full_code)
        return SendResult(SendOutcome.SENT, normalize_message_id(response.message_id))

    def fetch_customer_name(self, account: ChannelAccount, thread_id: str) -> str | None:
        try:
            profile = self._call(
                ProfileResponse,
                "GET",
                quote(thread_id, safe=""),
                account.credential,
                params={"fields": "name,username"},
            )
        except ProviderUnavailableError:
            return None
        return profile.name or profile.username

    def _exchange_code(self, code: str) -> str:
        query = {
            "client_id": self._settings.app_id,
            "client_secret": self._settings.app_secret.get_secret_value(),
            "redirect_uri": self._redirect_uri,
            "code": code,
        }
        url = f"{self._settings.graph_url}/oauth/access_token"
        response = request_payload(self._client, TokenResponse, "GET", url, params=query)
        raise_for_error(response.error)
        return response.access_token

    def _subscribe(self, account: ChannelAccount) -> GraphError | None:
        return self._call(
            SubscriptionResponse,
            "POST",
            f"{account.external_id}/subscribed_apps",
            account.credential,
            params={"subscribed_fields": "messages"},
        ).error

    def _call(
        self, model: type[PayloadT], method: str, path: str, token: str, **options: Any
    ) -> PayloadT:
        url = f"{self._settings.graph_url}/{path}"
        headers = {"Authorization": f"Bearer {token}"}
        return request_payload(self._client, model, method, url, headers=headers, **options)


def raise_for_error(error: GraphError | None) -> None:
    if error is None:
        return
    if error.outcome is SendOutcome.RETRYABLE:
        raise ProviderUnavailableError(f"error {error.full_code}")
    raise CredentialRejectedError(f"Instagram refused the connection with error {error.full_code}")


def select_account(accounts: tuple[Account, ...], current_account_id: str | None) -> Account:
    """Return the only granted account or, among several, the one that is being reconnected."""
    if len(accounts) == 1:
        return accounts[0]
    for account in accounts:
        if account.id == current_account_id:
            return account
    raise AccountSelectionError(f"expected 1 granted Instagram account, got {len(accounts)}")
