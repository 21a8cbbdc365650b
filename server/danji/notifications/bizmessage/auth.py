import time
from collections.abc import Generator

import httpx

from danji.notifications.bizmessage.responses import is_authentication_failure, parse_body
from danji.notifications.bizmessage.settings import BizMessageSettings
from danji.notifications.provider import ProviderError

EXPIRY_MARGIN_SECONDS = 60


class TokenAuth(httpx.Auth):
    """Adds a cached access token, and replaces it once if the provider refuses it."""

    requires_response_body = True

    def __init__(self, settings: BizMessageSettings, client: httpx.Client, token_path: str) -> None:
        self._settings = settings
        self._client = client
        self._token_path = token_path
        self._token = ""
        self._expires_at = 0.0

    def auth_flow(self, request: httpx.Request) -> Generator[httpx.Request, httpx.Response, None]:
        if time.monotonic() >= self._expires_at:
            self._refresh_token()
        request.headers["Authorization"] = f"Bearer {self._token}"
        response = yield request

        if is_authentication_failure(response):
            self._refresh_token()
            request.headers["Authorization"] = f"Bearer {self._token}"
            yield request

    def _refresh_token(self) -> None:
        # The provider expects the two values separated by a space, not Base64.
        credentials = (
            f"{self._settings.client_id} {self._settings.client_secret.get_secret_value()}"
        )
        try:
            response = self._client.post(
                self._token_path,
                headers={"Authorization": f"Basic {credentials}"},
                data={"grant_type": "client_credentials"},
            )
        except httpx.HTTPError as error:
            raise ProviderError(f"POST {self._token_path} failed: {error!r}") from error

        body = parse_body(response)
        if not body.get("access_token"):
            raise ProviderError(
                f"POST {self._token_path} returned no access_token: "
                f"status={response.status_code}, code={body.get('code')}"
            )
        self._token = body["access_token"]
        self._expires_at = time.monotonic() + int(body["expires_in"]) - EXPIRY_MARGIN_SECONDS
