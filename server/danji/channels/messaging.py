"""Provider calls on behalf of the inbox. Make them before locking the shop."""

from danji.channels.adapter import OutboundMessage, SendResult
from danji.channels.enums import Channel, ConnectionStatus, SendOutcome
from danji.channels.models import ChannelConnection, ChannelEvent
from danji.channels.providers.payloads import remove_unstorable_characters
from danji.channels.registry import get_adapters
from danji.channels.service import decrypt_account, expire_connection

MAX_FULL_TEXT_LENGTH = 20_000


def send_message(connection: ChannelConnection | None, message: OutboundMessage) -> SendResult:
    """Send `message`. An expired credential also locks the shop, to record it and alert."""
    if connection is None or connection.status is not ConnectionStatus.CONNECTED:
        return SendResult(SendOutcome.CREDENTIALS_EXPIRED, error_code="not_connected")
    adapter = get_adapters().get(connection.channel)
    if adapter is None:
        return SendResult(SendOutcome.REJECTED, error_code="not_configured")
    if account := decrypt_account(connection):
        result = adapter.send(account, message)
    else:
        result = SendResult(SendOutcome.CREDENTIALS_EXPIRED, error_code="undecryptable")
    if result.outcome is SendOutcome.CREDENTIALS_EXPIRED:
        expire_connection(connection)
    return result


def fetch_customer_name(connection: ChannelConnection, thread_id: str) -> str | None:
    adapter = get_adapters().get(connection.channel)
    account = decrypt_account(connection)
    return adapter.fetch_customer_name(account, thread_id) if adapter and account else None


def download_media(channel: Channel, url: str) -> bytes | None:
    adapter = get_adapters().get(channel)
    return adapter.download_media(url) if adapter else None


def fetch_event_text(event: ChannelEvent) -> str:
    """Return the event's text, completed if the provider truncated it and still has the rest."""
    content = download_media(event.channel, event.full_text_url) if event.full_text_url else None
    if not content:
        return event.text
    full_text: str = remove_unstorable_characters(content.decode(errors="replace"))
    return full_text[:MAX_FULL_TEXT_LENGTH]
