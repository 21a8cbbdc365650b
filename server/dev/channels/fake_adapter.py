"""A channel provider that keeps its state in Redis, which the API and the worker share."""

import base64
import secrets
from dataclasses import dataclass
from typing import cast
from urllib.parse import urlencode

from pydantic import TypeAdapter, ValidationError

from danji.channels.adapter import (
    ChannelAccount,
    ChannelAdapter,
    InboundEvent,
    OAuthChannelAdapter,
    OutboundMessage,
    SendResult,
    WebhookRequest,
)
from danji.channels.enums import Channel, ConnectionStatus, SendOutcome
from danji.channels.errors import CredentialRejectedError, MalformedWebhookError
from danji.core.digests import compute_digest
from danji.core.redis import build_redis_key, get_redis
from danji.core.settings import get_settings

# Every other key or OAuth code is accepted.
REJECTED_CREDENTIAL = "invalid"
VERIFY_TOKEN = "fake-verify-token"


@dataclass(frozen=True)
class SentMessage:
    thread_id: str
    text: str | None
    image_url: str | None
    external_message_id: str | None


EVENT_LIST = TypeAdapter(list[InboundEvent])
SENT_MESSAGE = TypeAdapter(SentMessage)


class FakeChannelAdapter(ChannelAdapter):
    def __init__(self, channel: Channel) -> None:
        self._channel = channel

    def connect(self, credential: str, current_account_id: str | None) -> ChannelAccount:
        if credential == REJECTED_CREDENTIAL:
            raise CredentialRejectedError(f"the fake rejects the credential {credential!r}")
        name = credential if self._channel is Channel.INSTAGRAM else None
        account = ChannelAccount(compute_digest(credential), f"fake-{credential}", name)
        self.set_send_outcome(account.external_id, SendOutcome.SENT)
        return account

    def check_status(self, account: ChannelAccount) -> ConnectionStatus:
        is_expired = self.get_send_outcome(account.external_id) is SendOutcome.CREDENTIALS_EXPIRED
        return ConnectionStatus.EXPIRED if is_expired else ConnectionStatus.CONNECTED

    def receive(self, request: WebhookRequest) -> list[InboundEvent]:
        try:
            return EVENT_LIST.validate_json(request.body)
        except ValidationError as error:
            raise MalformedWebhookError("webhook body is not a list of InboundEvent") from error

    def send(self, account: ChannelAccount, message: OutboundMessage) -> SendResult:
        outcome = self.get_send_outcome(account.external_id)
        if outcome is not SendOutcome.SENT:
            return SendResult(outcome, error_code="fake_failure")
        content = message.content
        sent_message = SentMessage(
            thread_id=message.thread_id,
            text=content if isinstance(content, str) else None,
            image_url=None if isinstance(content, str) else content.url,
            # Like the real providers, of which only Instagram returns an id.
            external_message_id=f"mid-{message.id}" if self._channel is Channel.INSTAGRAM else None,
        )
        key = self._build_key("sent", account.external_id)
        get_redis().rpush(key, SENT_MESSAGE.dump_json(sent_message))
        return SendResult(SendOutcome.SENT, sent_message.external_message_id)

    def fetch_customer_name(self, account: ChannelAccount, thread_id: str) -> str | None:
        return self._read("name", thread_id)

    def download_media(self, url: str) -> bytes | None:
        content = self._read("media", url.rpartition("/")[2])
        return base64.b64decode(content) if content else None

    def get_send_outcome(self, account_id: str) -> SendOutcome:
        outcome = self._read("outcome", account_id)
        return SendOutcome(outcome) if outcome else SendOutcome.SENT

    def set_send_outcome(self, account_id: str, outcome: SendOutcome) -> None:
        get_redis().set(self._build_key("outcome", account_id), outcome.value)

    def set_customer_name(self, thread_id: str, name: str) -> None:
        get_redis().set(self._build_key("name", thread_id), name)

    def add_media(self, content: bytes) -> str:
        """Host `content` as the provider would, and return its URL."""
        media_key = secrets.token_hex(8)
        get_redis().set(self._build_key("media", media_key), base64.b64encode(content))
        return f"{get_settings().public_url}/dev/channels/{self._channel}/media/{media_key}"

    def list_sent_messages(self, account_id: str) -> list[SentMessage]:
        entries = get_redis().lrange(self._build_key("sent", account_id), 0, -1)
        return [SENT_MESSAGE.validate_json(entry) for entry in entries]

    def _read(self, kind: str, identifier: str) -> str | None:
        return cast(str | None, get_redis().get(self._build_key(kind, identifier)))

    def _build_key(self, kind: str, identifier: str) -> str:
        return build_redis_key("dev", self._channel, kind, identifier)


class FakeOAuthChannelAdapter(FakeChannelAdapter, OAuthChannelAdapter):
    def build_authorization_url(self, state: str) -> str:
        return f"{get_settings().public_url}/dev/channels/authorize?{urlencode({'state': state})}"

    def is_verify_token(self, token: str) -> bool:
        return token == VERIFY_TOKEN

    def unsubscribe(self, account: ChannelAccount) -> None:
        """The fake sends no webhooks by itself, so it has no subscription to end."""


FAKE_CHANNELS = {
    Channel.KAKAO: FakeChannelAdapter(Channel.KAKAO),
    Channel.INSTAGRAM: FakeOAuthChannelAdapter(Channel.INSTAGRAM),
    Channel.NAVER: FakeChannelAdapter(Channel.NAVER),
}
