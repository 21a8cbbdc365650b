"""HTTP calls that the providers share."""

import logging
import time
from collections.abc import Sequence
from fnmatch import fnmatchcase
from typing import Any

import httpx

from danji.channels.adapter import SendResult
from danji.channels.enums import SendOutcome
from danji.channels.errors import ProviderUnavailableError
from danji.channels.limits import MEGABYTE
from danji.channels.providers.payloads import PayloadT

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 3
DOWNLOAD_TIMEOUT_SECONDS = 30
MAX_DOWNLOAD_BYTES = 20 * MEGABYTE

CONNECTION_ERRORS = (httpx.ConnectError, httpx.ConnectTimeout, httpx.PoolTimeout)


def create_client(timeout_seconds: float) -> httpx.Client:
    return httpx.Client(timeout=httpx.Timeout(timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS))


def request_payload(
    client: httpx.Client, model: type[PayloadT], method: str, url: str, **options: Any
) -> PayloadT:
    """Parse the response body as `model` whatever its status, since failures are in the body."""
    # The causes are dropped because they quote the URL and body, which can hold secrets.
    try:
        response = client.request(method, url, **options)
    except httpx.HTTPError as error:
        raise ProviderUnavailableError(
            type(error).__name__, may_have_been_processed=not isinstance(error, CONNECTION_ERRORS)
        ) from None
    try:
        return model.model_validate_json(response.content)
    except ValueError:
        raise ProviderUnavailableError(
            f"HTTP {response.status_code}",
            may_have_been_processed=response.status_code != httpx.codes.TOO_MANY_REQUESTS,
        ) from None


def classify_unanswered_send(error: ProviderUnavailableError) -> SendResult:
    """Classify a failed send to a provider that does not deduplicate messages."""
    outcome = SendOutcome.UNKNOWN if error.may_have_been_processed else SendOutcome.RETRYABLE
    return SendResult(outcome, error_code=error.reason)


def is_allowed_url(url: str, allowed_origins: Sequence[str]) -> bool:
    """Match the origin of `url` against patterns such as `https://*.example.com`."""
    try:
        parsed_url = httpx.URL(url)
    except httpx.InvalidURL:
        return False
    origin = f"{parsed_url.scheme}://{parsed_url.netloc.decode()}"
    return any(fnmatchcase(origin, pattern) for pattern in allowed_origins)


def download_file(client: httpx.Client, url: str, allowed_origins: Sequence[str]) -> bytes | None:
    """Download `url` without following redirects, which could leave `allowed_origins`."""
    if not is_allowed_url(url, allowed_origins):
        logger.warning("media URL is outside the allowed origins %s", allowed_origins)
        return None
    deadline = time.monotonic() + DOWNLOAD_TIMEOUT_SECONDS
    content = bytearray()
    try:
        with client.stream("GET", url, follow_redirects=False) as response:
            response.raise_for_status()
            for chunk in response.iter_bytes():
                content += chunk
                if len(content) > MAX_DOWNLOAD_BYTES or time.monotonic() > deadline:
                    logger.warning("media download stopped after %d bytes", len(content))
                    return None
    except httpx.HTTPError as error:
        logger.warning("media download failed with %s", type(error).__name__)
        return None
    return bytes(content)
