"""The life cycle of a shop's channel connections."""

import secrets
from datetime import datetime
from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from danji.channels.adapter import ChannelAccount, OAuthChannelAdapter
from danji.channels.encryption import decrypt_secret, encrypt_secret
from danji.channels.enums import Channel, ConnectionStatus
from danji.channels.errors import AccountTakenError
from danji.channels.models import ChannelConnection
from danji.channels.registry import get_adapter
from danji.channels.schemas import ChannelConnectionSchema
from danji.channels.subscriptions import unsubscribe_after_commit
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import NotFoundError
from danji.core.realtime import emit_after_commit
from danji.core.settings import get_settings
from danji.owner_alerts.models import AlertKind
from danji.owner_alerts.service import alert_owner
from danji.shops.service import lock_shop


def find_connection(shop_id: UUID, channel: Channel) -> ChannelConnection | None:
    return db.session.scalar(
        select(ChannelConnection)
        .filter_by(shop_id=shop_id, channel=channel)
        .execution_options(populate_existing=True)
    )


def decrypt_account(connection: ChannelConnection) -> ChannelAccount | None:
    credential = decrypt_secret(connection.encrypted_credential)
    if credential is None:
        return None
    return ChannelAccount(connection.external_account_id, credential, connection.account_name)


def connect_channel(shop_id: UUID, channel: Channel, credential: str) -> ChannelConnection:
    """Verify an OAuth code or a pasted key with the provider, and store its account."""
    adapter = get_adapter(channel)
    previous = find_connection(shop_id, channel)
    account = adapter.connect(credential, previous.external_account_id if previous else None)

    lock_shop(shop_id)
    connection = find_connection(shop_id, channel) or ChannelConnection(
        shop_id=shop_id, channel=channel
    )
    if connection.external_account_id != account.external_id:
        unsubscribe_after_commit(connection)
    connection.status = ConnectionStatus.CONNECTED
    connection.external_account_id = account.external_id
    connection.account_name = account.name
    connection.encrypted_credential = encrypt_secret(account.credential)
    connection.connected_at = get_now()
    connection.disconnected_at = None
    if not isinstance(adapter, OAuthChannelAdapter):
        # Replacing an expired key keeps the URL that the provider already has.
        set_webhook_secret(connection, decrypt_secret(connection.encrypted_webhook_secret))
    save_connection(connection)
    return connection


def disconnect_channel(connection: ChannelConnection) -> ChannelConnection:
    lock_connection(connection)
    unsubscribe_after_commit(connection)
    connection.status = ConnectionStatus.DISCONNECTED
    connection.disconnected_at = get_now()
    connection.encrypted_credential = None
    connection.encrypted_webhook_secret = None
    connection.last_event_at = None
    save_connection(connection)
    return connection


def expire_connection(connection: ChannelConnection) -> None:
    """Mark the loaded credential as expired, unless the owner has since replaced or erased it."""
    failed_credential = connection.encrypted_credential
    lock_connection(connection)
    is_current = connection.encrypted_credential == failed_credential
    if is_current and connection.status is ConnectionStatus.CONNECTED:
        connection.status = ConnectionStatus.EXPIRED
        save_connection(connection)
        alert_owner(connection.shop_id, AlertKind.CHANNEL_EXPIRED, subject=connection.channel.value)


def set_last_event_time(connection: ChannelConnection, received_at: datetime) -> None:
    lock_connection(connection)
    if connection.status is not ConnectionStatus.DISCONNECTED:
        connection.last_event_at = max(received_at, connection.last_event_at or received_at)
        save_connection(connection)


def get_webhook_url(connection: ChannelConnection) -> str:
    secret = decrypt_secret(connection.encrypted_webhook_secret)
    if secret is None:
        raise NotFoundError(f"connection {connection.id} has no webhook URL")
    return f"{get_settings().public_url}/webhooks/{connection.id}/{secret}"


def rotate_webhook_secret(connection: ChannelConnection) -> ChannelConnection:
    lock_connection(connection)
    if connection.encrypted_webhook_secret is None:
        raise NotFoundError(f"connection {connection.id} has no webhook URL")
    set_webhook_secret(connection, None)
    save_connection(connection)
    return connection


def set_webhook_secret(connection: ChannelConnection, secret: str | None) -> None:
    """Encrypt `secret` with the current key, or generate a secret when it is None."""
    if secret is None:
        secret = secrets.token_urlsafe(24)
        connection.last_event_at = None
    connection.encrypted_webhook_secret = encrypt_secret(secret)


def lock_connection(connection: ChannelConnection) -> None:
    """Lock the shop and reload `connection`, which was read before a network call."""
    lock_shop(connection.shop_id)
    db.session.refresh(connection)


def save_connection(connection: ChannelConnection) -> None:
    connection.revision = lock_shop(connection.shop_id).revision
    channel = connection.channel
    db.session.add(connection)
    try:
        db.session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise AccountTakenError(f"this {channel} account is connected to another shop") from None
    payload = ChannelConnectionSchema().dump(connection)
    emit_after_commit(connection.shop_id, "channel:status", payload)
