"""Fetches what an event refers to. These calls use the network, so they precede the shop lock."""

from io import BytesIO
from uuid import UUID

from danji.channels.enums import EventKind
from danji.channels.limits import CHANNEL_LIMITS
from danji.channels.messaging import download_media, fetch_event_text
from danji.channels.models import ChannelEvent
from danji.core.database import db
from danji.core.errors import InvalidFieldsError
from danji.core.text import normalize_text
from danji.inbox.models import Direction, Message
from danji.media.service import store_image


def build_messages(event: ChannelEvent) -> list[Message]:
    """Return unsaved rows for a message or an echo: one per image, with the text on the first."""
    messages = [build_image_message(event, url) for url in event.image_urls] or [Message()]
    messages[0].text = normalize_text(fetch_event_text(event), multiline=True)
    if event.has_unsupported_content or not (messages[0].text or event.image_urls):
        messages[0].has_unsupported_content = True
    for part_index, message in enumerate(messages):
        message.direction = (
            Direction.OUTBOUND if event.kind is EventKind.ECHO else Direction.INBOUND
        )
        message.sent_at = event.occurred_at
        message.external_id = event.external_message_id
        message.part_index = part_index
    return messages


def build_image_message(event: ChannelEvent, url: str) -> Message:
    if not CHANNEL_LIMITS[event.channel].can_store_images:
        return Message(external_image_url=url)
    media_id = copy_image(event, url)
    return Message(media_id=media_id, has_unsupported_content=media_id is None)


def copy_image(event: ChannelEvent, url: str) -> UUID | None:
    content = download_media(event.channel, url)
    if content is None:
        return None
    try:
        media_file = store_image(event.shop_id, BytesIO(content))
    except InvalidFieldsError:
        return None
    db.session.flush()
    return media_file.id
