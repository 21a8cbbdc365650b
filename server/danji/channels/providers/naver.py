"""Naver TalkTalk, through its chatbot API."""

from typing import Any

from pydantic import ConfigDict
from pydantic.alias_generators import to_camel

from danji.channels.adapter import (
    ChannelAccount,
    InboundEvent,
    OutboundMessage,
    SendResult,
    WebhookRequest,
)
from danji.channels.enums import ConnectionStatus, EventKind, SendOutcome
from danji.channels.errors import ProviderUnavailableError
from danji.channels.providers.http import (
    classify_unanswered_send,
    create_client,
    download_file,
    request_payload,
)
from danji.channels.providers.key_adapter import KeyChannelAdapter
from danji.channels.providers.payloads import (
    Identifier,
    Payload,
    ProviderText,
    parse_webhook,
)
from danji.channels.providers.settings import NaverSettings
from danji.core.digests import compute_digest

INVALID_KEY_CODE = "01"
IMAGE_DOWNLOAD_TIMEOUT_CODE = "IMG-02"
# Naver also returns "01" while the customer has a consent prompt open, with this resultMessage.
CONSENT_PENDING_MESSAGE = "현재 이 사용자에게 메시지를 보낼 수 없음"


class NaverPayload(Payload):
    model_config = ConfigDict(alias_generator=to_camel)


class TextContent(NaverPayload):
    text: ProviderText | None = None


class ImageContent(NaverPayload):
    image_url: ProviderText | None = None


class Options(NaverPayload):
    manager_nickname: ProviderText | None = None


class NaverEnvelope(NaverPayload):
    event: str


class NaverMessage(NaverEnvelope):
    user: Identifier
    message_id: Identifier | None = None
    echoed_event: str | None = None
    text_content: TextContent | None = None
    image_content: ImageContent | None = None
    options: Options | None = None

    @property
    def is_partner_center_reply(self) -> bool:
        return self.echoed_event == "send" and bool(self.options and self.options.manager_nickname)


class NaverResult(NaverPayload):
    success: bool
    result_code: str
    result_message: str | None = None

    @property
    def outcome(self) -> SendOutcome:
        if self.success:
            return SendOutcome.SENT
        is_consent_pending = CONSENT_PENDING_MESSAGE in (self.result_message or "")
        if is_consent_pending or self.result_code == IMAGE_DOWNLOAD_TIMEOUT_CODE:
            return SendOutcome.RETRYABLE
        if self.result_code == INVALID_KEY_CODE:
            return SendOutcome.CREDENTIALS_EXPIRED
        return SendOutcome.REJECTED


class NaverAdapter(KeyChannelAdapter):
    def __init__(self, settings: NaverSettings) -> None:
        self._settings = settings
        self._client = create_client(settings.timeout_seconds)

    def check_status(self, account: ChannelAccount) -> ConnectionStatus:
        # An event without `user` reaches nobody, and its result code reveals an invalid key.
        result = self._post_event(account, {"event": "send"})
        is_expired = result.outcome is SendOutcome.CREDENTIALS_EXPIRED
        return ConnectionStatus.EXPIRED if is_expired else ConnectionStatus.CONNECTED

    def receive(self, request: WebhookRequest) -> list[InboundEvent]:
        if parse_webhook(NaverEnvelope, request.body).event not in ("send", "echo"):
            return []
        message = parse_webhook(NaverMessage, request.body)
        if message.event == "send":
            return [build_event(EventKind.MESSAGE, message)]
        # The send API returns no id that would match the echo of a reply sent by this server.
        return [build_event(EventKind.ECHO, message)] if message.is_partner_center_reply else []

    def send(self, account: ChannelAccount, message: OutboundMessage) -> SendResult:
        event = {"event": "send", "user": message.thread_id, "options": {"notification": True}}
        if isinstance(message.content, str):
            event["textContent"] = {"text": message.content}
        else:
            event["imageContent"] = {"imageUrl": message.content.url}
        try:
            result = self._post_event(account, event)
        except ProviderUnavailableError as error:
            return classify_unanswered_send(error)
        return SendResult(result.outcome, error_code=None if result.success else result.result_code)

    def download_media(self, url: str) -> bytes | None:
        return download_file(self._client, url, self._settings.media_origins)

    def _post_event(self, account: ChannelAccount, event: dict[str, Any]) -> NaverResult:
        headers = {
            "Authorization": account.credential,
            "Content-Type": "application/json;charset=UTF-8",
        }
        url = self._settings.send_url
        return request_payload(self._client, NaverResult, "POST", url, headers=headers, json=event)


def build_event(kind: EventKind, message: NaverMessage) -> InboundEvent:
    text = (message.text_content.text if message.text_content else None) or ""
    image_url = (message.image_content.image_url if message.image_content else None) or ""
    # messageId is undocumented and may repeat, so it identifies a message only with its content.
    identity = f"{message.user} {message.message_id} {image_url} {text}"
    return InboundEvent(
        kind=kind,
        thread_id=message.user,
        external_message_id=compute_digest(identity) if message.message_id else None,
        text=text,
        image_urls=(image_url,) if image_url else (),
        has_unsupported_content=not (text or image_url),
    )
