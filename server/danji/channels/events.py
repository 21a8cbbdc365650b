"""Stores the events of verified webhooks for the inbox to consume."""

import hmac
from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from danji.channels.adapter import InboundEvent, WebhookRequest
from danji.channels.encryption import decrypt_secret
from danji.channels.enums import Channel
from danji.channels.models import ChannelConnection, ChannelEvent
from danji.channels.registry import get_adapter
from danji.channels.tasks import enqueue_event_consumer, record_channel_activity
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import NotFoundError
from danji.core.tasks import enqueue_after_commit

# Updating last_event_at makes every device sync, so a busy channel updates it at this interval.
ACTIVITY_INTERVAL = timedelta(minutes=1)


def receive_signed_webhook(channel: Channel, request: WebhookRequest) -> None:
    """Store a batch that can span accounts. Events of unconnected accounts are ignored."""
    events = get_adapter(channel).receive(request)
    account_ids = {event.external_account_id for event in events}
    connections = db.session.scalars(
        select(ChannelConnection).where(
            ChannelConnection.channel == channel,
            ChannelConnection.external_account_id.in_(account_ids),
            ChannelConnection.encrypted_credential.is_not(None),
        )
    )
    for connection in connections.all():
        store_events(connection, events)


def receive_connection_webhook(connection_id: UUID, secret: str, request: WebhookRequest) -> None:
    """Store the events that were posted to a connection's secret URL."""
    connection = db.session.get(ChannelConnection, connection_id)
    expected_secret = decrypt_secret(connection.encrypted_webhook_secret) if connection else None
    is_authentic = expected_secret and hmac.compare_digest(
        secret.encode(), expected_secret.encode()
    )
    if connection is None or not is_authentic:
        raise NotFoundError("no connection has this webhook URL")
    store_events(connection, get_adapter(connection.channel).receive(request))


def store_events(connection: ChannelConnection, events: Sequence[InboundEvent]) -> None:
    """Queue those of `events` that name no other account, without waiting for the shop's lock."""
    now = get_now()
    rows = [
        ChannelEvent(
            shop_id=connection.shop_id,
            connection_id=connection.id,
            channel=connection.channel,
            kind=event.kind,
            thread_id=event.thread_id,
            external_message_id=event.external_message_id,
            session_id=event.session_id,
            text=event.text,
            full_text_url=event.full_text_url,
            image_urls=list(event.image_urls),
            has_unsupported_content=event.has_unsupported_content,
            occurred_at=min(event.occurred_at or now, now),
            received_at=now,
        )
        for event in events
        if event.external_account_id in (None, connection.external_account_id)
    ]
    if not rows:
        return
    db.session.add_all(rows)
    enqueue_event_consumer(connection.shop_id)
    if connection.last_event_at is None or now - connection.last_event_at >= ACTIVITY_INTERVAL:
        enqueue_after_commit(record_channel_activity, str(connection.id), now.isoformat())
