"""KakaoTalk channel chat, through ConsultTalk v3 as a dealer exposes it."""

import base64
import mimetypes
from typing import Any

from danji.channels.adapter import (
    ChannelAccount,
    InboundEvent,
    OutboundImage,
    OutboundMessage,
    SendResult,
    WebhookRequest,
)
from danji.channels.enums import ConnectionStatus, SendOutcome
from danji.channels.errors import ProviderUnavailableError
from danji.channels.providers.http import create_client, download_file, request_payload
from danji.channels.providers.kakao_events import parse_events
from danji.channels.providers.key_adapter import KeyChannelAdapter
from danji.channels.providers.payloads import Payload
from danji.channels.providers.settings import KakaoSettings

CODE_OUTCOMES = {
    0: SendOutcome.SENT,
    # Duplicate serial_number: an earlier attempt delivered the message.
    -504: SendOutcome.SENT,
    -502: SendOutcome.WINDOW_CLOSED,
    -501: SendOutcome.CREDENTIALS_EXPIRED,
    -508: SendOutcome.CREDENTIALS_EXPIRED,
    -600: SendOutcome.RETRYABLE,
    -601: SendOutcome.RETRYABLE,
}
# The dealer refused the operator's permission, authentication, partner key or contract.
OPERATOR_ERROR_CODES = {-400, -500, -507, -512}


class KakaoResult(Payload):
    code: int
    # The URL of an uploaded image.
    image: str | None = None

    @property
    def outcome(self) -> SendOutcome:
        return CODE_OUTCOMES.get(self.code, SendOutcome.REJECTED)


class KakaoAdapter(KeyChannelAdapter):
    def __init__(self, settings: KakaoSettings) -> None:
        self._settings = settings
        self._client = create_client(settings.timeout_seconds)

    def check_status(self, account: ChannelAccount) -> ConnectionStatus:
        # A send without `user_key` reaches nobody, and its code reveals an invalid sender key.
        result = self._post(self._settings.send_url, json={"sender_key": account.credential})
        if result.code in OPERATOR_ERROR_CODES:
            raise ProviderUnavailableError(f"code {result.code}")
        is_expired = result.outcome is SendOutcome.CREDENTIALS_EXPIRED
        return ConnectionStatus.EXPIRED if is_expired else ConnectionStatus.CONNECTED

    def receive(self, request: WebhookRequest) -> list[InboundEvent]:
        return parse_events(request)

    def send(self, account: ChannelAccount, message: OutboundMessage) -> SendResult:
        try:
            result = self._deliver(account, message)
        except ProviderUnavailableError as error:
            # Also after a timeout, because Kakao deduplicates on serial_number.
            return SendResult(SendOutcome.RETRYABLE, error_code=error.reason)
        is_sent = result.outcome is SendOutcome.SENT
        return SendResult(result.outcome, error_code=None if is_sent else str(result.code))

    def download_media(self, url: str) -> bytes | None:
        return download_file(self._client, url, self._settings.media_origins)

    def _deliver(self, account: ChannelAccount, message: OutboundMessage) -> KakaoResult:
        body: dict[str, Any] = {
            "user_key": message.thread_id,
            "sender_key": account.credential,
            # 22 characters: the limit of 30 excludes a UUID's hexadecimal form.
            "serial_number": base64.urlsafe_b64encode(message.id.bytes).decode().rstrip("="),
        }
        if isinstance(message.content, str):
            body |= {"chat_bubble_type": "TEXT", "message": message.content}
        else:
            upload = self._upload_image(account, message.content)
            if upload.code != 0:
                return upload
            body |= {
                "chat_bubble_type": "IMAGE",
                "attachment": {"image": {"img_url": upload.image}},
            }
        return self._post(self._settings.send_url, json=body)

    def _upload_image(self, account: ChannelAccount, image: OutboundImage) -> KakaoResult:
        file_name = f"image{mimetypes.guess_extension(image.content_type)}"
        return self._post(
            self._settings.upload_url,
            data={"sender_key": account.credential},
            files={"image": (file_name, image.content, image.content_type)},
        )

    def _post(self, url: str, **options: Any) -> KakaoResult:
        # Per request, so that the dealer's headers never accompany a media download.
        headers = self._settings.headers
        return request_payload(self._client, KakaoResult, "POST", url, headers=headers, **options)
