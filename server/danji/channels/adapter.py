"""The interface between Danji and a messaging provider."""

from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from danji.channels.enums import ConnectionStatus, EventKind, SendOutcome


@dataclass(frozen=True)
class ChannelAccount:
    """A shop's account at the provider."""

    external_id: str
    # Access token, send key or sender key.
    credential: str = field(repr=False)
    name: str | None = None


@dataclass(frozen=True)
class WebhookRequest:
    body: bytes
    headers: Mapping[str, str] = field(default_factory=dict)
    # The path segment that the provider appends to the registered URL, if any.
    topic: str = ""


@dataclass(frozen=True)
class InboundEvent:
    kind: EventKind
    # The customer's id at the provider, also in an echo.
    thread_id: str
    # None when the payload does not name the account and the webhook URL identifies it.
    external_account_id: str | None = None
    # Equal in a redelivery, an echo, an unsend and the SendResult of the same message.
    external_message_id: str | None = None
    # None when the provider sends no timestamp.
    occurred_at: datetime | None = None
    text: str = ""
    # Set when the provider truncated `text`.
    full_text_url: str | None = None
    image_urls: tuple[str, ...] = ()
    has_unsupported_content: bool = False
    session_id: str | None = None


@dataclass(frozen=True)
class OutboundImage:
    # Absolute and public: Instagram and Naver download it.
    url: str
    # Kakao accepts only images that were uploaded to it.
    content: bytes = field(repr=False)
    content_type: str = "image/jpeg"


@dataclass(frozen=True)
class OutboundMessage:
    """The content of one provider call: text or an image, never both."""

    # Must stay the same across retries, because Kakao deduplicates on it.
    id: UUID
    thread_id: str
    content: str | OutboundImage


@dataclass(frozen=True)
class SendResult:
    outcome: SendOutcome
    # Only Instagram returns one.
    external_message_id: str | None = None
    # The provider's code, for logs and support.
    error_code: str | None = None


class ChannelAdapter(ABC):
    @abstractmethod
    def connect(self, credential: str, current_account_id: str | None) -> ChannelAccount:
        """Exchange an OAuth code or a pasted key for an account.

        `current_account_id` is the account that the shop connected last, if any.
        Raises CredentialRejectedError, AccountSelectionError or ProviderUnavailableError.
        """

    @abstractmethod
    def receive(self, request: WebhookRequest) -> list[InboundEvent]:
        """Verify and parse a webhook without network calls, skipping unknown event types.

        Raises InvalidSignatureError or MalformedWebhookError.
        """

    @abstractmethod
    def send(self, account: ChannelAccount, message: OutboundMessage) -> SendResult:
        """Deliver `message`. Provider and network failures are outcomes, not exceptions."""

    @abstractmethod
    def check_status(self, account: ChannelAccount) -> ConnectionStatus:
        """Report whether the credential works, renewing the webhook subscription if there is one.

        Raises ProviderUnavailableError.
        """

    def fetch_customer_name(self, account: ChannelAccount, thread_id: str) -> str | None:
        """Return the customer's profile name, or None when it is unavailable for any reason."""
        return None

    def download_media(self, url: str) -> bytes | None:
        """Return the content of an inbound media URL, or None when it may not or cannot be read."""
        return None


class OAuthChannelAdapter(ChannelAdapter):
    """A provider where shops sign in, and whose one webhook URL serves every account."""

    @abstractmethod
    def build_authorization_url(self, state: str) -> str:
        """Return the provider's consent page, which redirects to the callback with `state`."""

    @abstractmethod
    def is_verify_token(self, token: str) -> bool:
        """Check the token of the handshake that precedes webhook delivery."""

    @abstractmethod
    def unsubscribe(self, account: ChannelAccount) -> None:
        """Stop the account's webhooks. Raises ProviderUnavailableError."""
