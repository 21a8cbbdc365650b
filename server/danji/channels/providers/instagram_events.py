"""Conversion of Instagram webhook payloads to inbound events."""

import base64
import logging
import re
from typing import Any

from pydantic import ValidationError

from danji.channels.adapter import InboundEvent
from danji.channels.enums import EventKind
from danji.channels.providers.payloads import (
    EpochMilliseconds,
    Identifier,
    Payload,
    ProviderText,
    convert_epoch_milliseconds,
    parse_webhook,
)

logger = logging.getLogger(__name__)

BASE64_ESCAPES = {"ZA": "Z", "ZB": "/", "ZC": "+", "ZD": "="}
DECODED_MESSAGE_ID = re.compile(r"(?:new_)?ig_dm_item:(1:IGMessageID:\d+:\d+:\d+)")


class Participant(Payload):
    id: Identifier


class AttachmentContent(Payload):
    url: ProviderText | None = None


class Attachment(Payload):
    type: str = ""
    payload: AttachmentContent | None = None

    @property
    def image_url(self) -> str | None:
        url = self.payload.url if self.payload else None
        return url if self.type == "image" and url and url.startswith("https://") else None


class Message(Payload):
    mid: Identifier
    text: ProviderText | None = None
    attachments: tuple[Attachment, ...] = ()
    is_echo: bool = False
    is_deleted: bool = False


class MessagingItem(Payload):
    sender: Participant
    recipient: Participant
    timestamp: EpochMilliseconds
    message: Message


class Entry(Payload):
    id: Identifier
    messaging: tuple[dict[str, Any], ...] = ()
    standby: tuple[dict[str, Any], ...] = ()


class InstagramWebhook(Payload):
    object: str
    entry: list[Entry]


def normalize_message_id(message_id: str) -> str:
    """Return the part that the send response's id and the echo's id have in common.

    Both are escaped Base64 of `<marker>:1:IGMessageID:…`, with different markers. Meta does not
    document this format, so any other id is returned unchanged.
    """
    encoded = re.sub("Z[A-D]", lambda match: BASE64_ESCAPES[match[0]], message_id)
    try:
        decoded = base64.b64decode(encoded + "==").decode()
    except ValueError:
        return message_id
    match = DECODED_MESSAGE_ID.fullmatch(decoded)
    return match[1] if match else message_id


def parse_events(body: bytes) -> list[InboundEvent]:
    webhook = parse_webhook(InstagramWebhook, body)
    if webhook.object != "instagram":
        return []
    items = [
        (entry.id, item)
        for entry in webhook.entry
        for raw_item in entry.messaging + entry.standby
        if (item := parse_item(raw_item))
    ]
    items.sort(key=lambda pair: pair[1].timestamp)
    return [build_event(account_id, item) for account_id, item in items]


def parse_item(raw_item: dict[str, Any]) -> MessagingItem | None:
    """Parse one item, so that an invalid one does not discard the rest of its batch."""
    if "message" not in raw_item:
        return None
    try:
        return MessagingItem.model_validate(raw_item)
    except ValidationError as error:
        logger.warning("skipped an Instagram item with %d invalid fields", error.error_count())
        return None


def build_event(account_id: str, item: MessagingItem) -> InboundEvent:
    message = item.message
    is_from_shop = message.is_echo or item.sender.id == account_id
    if message.is_deleted:
        kind = EventKind.UNSEND
    else:
        kind = EventKind.ECHO if is_from_shop else EventKind.MESSAGE
    image_urls = tuple(url for attachment in message.attachments if (url := attachment.image_url))
    has_other_attachments = len(image_urls) < len(message.attachments)
    is_empty = not (message.text or image_urls or message.is_deleted)
    return InboundEvent(
        kind=kind,
        thread_id=item.recipient.id if is_from_shop else item.sender.id,
        external_account_id=account_id,
        external_message_id=normalize_message_id(message.mid),
        occurred_at=convert_epoch_milliseconds(item.timestamp),
        text=message.text or "",
        image_urls=image_urls,
        has_unsupported_content=has_other_attachments or is_empty,
    )
