"""Conversion of ConsultTalk webhook payloads to inbound events."""

from danji.channels.adapter import InboundEvent, WebhookRequest
from danji.channels.enums import EventKind
from danji.channels.providers.payloads import (
    EpochMilliseconds,
    Identifier,
    Payload,
    ProviderText,
    convert_epoch_milliseconds,
    parse_webhook,
)
from danji.core.digests import compute_digest


class Media(Payload):
    url: ProviderText | None = None
    comment: ProviderText | None = None


class KakaoSession(Payload):
    user_key: Identifier
    sender_key: Identifier
    session_id: Identifier | None = None


class KakaoMessage(KakaoSession):
    serial_number: Identifier
    time: EpochMilliseconds
    type: str
    contents: list[ProviderText | Media] | None = None
    # The form that `contents` replaced.
    content: ProviderText | Media | None = None
    attachment: Media | None = None


def parse_events(request: WebhookRequest) -> list[InboundEvent]:
    if request.topic == "message":
        return [build_message_event(parse_webhook(KakaoMessage, request.body))]
    if request.topic == "expired_session":
        return [build_session_closed_event(parse_webhook(KakaoSession, request.body))]
    return []


def build_session_closed_event(session: KakaoSession) -> InboundEvent:
    return InboundEvent(
        kind=EventKind.SESSION_CLOSED,
        thread_id=session.user_key,
        external_account_id=compute_digest(session.sender_key),
        session_id=session.session_id,
    )


def build_message_event(message: KakaoMessage) -> InboundEvent:
    parts = message.contents or ([message.content] if message.content else [])
    lines = [part if isinstance(part, str) else part.comment for part in parts]
    text = "\n".join(line for line in lines if line)
    media_urls = tuple(part.url for part in parts if isinstance(part, Media) and part.url)
    image_urls = media_urls if message.type == "photo" else ()
    is_text = message.type == "text"
    return InboundEvent(
        kind=EventKind.MESSAGE,
        thread_id=message.user_key,
        external_account_id=compute_digest(message.sender_key),
        external_message_id=message.serial_number,
        occurred_at=convert_epoch_milliseconds(message.time),
        text=text,
        full_text_url=message.attachment.url if is_text and message.attachment else None,
        image_urls=image_urls,
        has_unsupported_content=not (text if is_text else image_urls),
        session_id=message.session_id,
    )
