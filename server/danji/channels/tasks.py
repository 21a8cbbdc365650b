import logging
from datetime import datetime, timedelta
from uuid import UUID

from celery import shared_task
from flask import current_app
from sqlalchemy import select

from danji.channels import service
from danji.channels.enums import Channel, ConnectionStatus
from danji.channels.errors import ProviderUnavailableError
from danji.channels.models import ChannelConnection, ChannelEvent
from danji.channels.registry import get_adapter, get_adapters
from danji.core.beat import build_poll_schedule
from danji.core.clock import get_now
from danji.core.database import db, run_after_commit
from danji.core.tasks import enqueue_after_commit

logger = logging.getLogger(__name__)

# Defined by the inbox package, which is a higher layer. Its argument is the shop's id.
EVENT_CONSUMER_TASK = "danji.inbox.tasks.consume_channel_events"
EVENT_POLL_INTERVAL = timedelta(seconds=30)
# Meta unsubscribes an account after its webhooks have failed for an hour.
RESUBSCRIPTION_INTERVAL = timedelta(minutes=30)


def enqueue_event_consumer(shop_id: UUID) -> None:
    celery = current_app.extensions["celery"]
    run_after_commit(
        lambda: celery.send_task(
            EVENT_CONSUMER_TASK, args=[str(shop_id)], ignore_result=True, retry=False
        )
    )


@shared_task
def poll_channel_events() -> None:
    """Enqueue the consumer for the events whose task was lost with Redis or with a worker."""
    is_overdue = ChannelEvent.received_at <= get_now() - EVENT_POLL_INTERVAL
    for shop_id in db.session.scalars(select(ChannelEvent.shop_id).where(is_overdue).distinct()):
        enqueue_event_consumer(shop_id)


@shared_task
def record_channel_activity(connection_id: str, received_at: str) -> None:
    if connection := db.session.get(ChannelConnection, UUID(connection_id)):
        service.set_last_event_time(connection, datetime.fromisoformat(received_at))


@shared_task
def renew_subscriptions() -> None:
    """Check every Instagram connection. The other providers have no subscription to renew."""
    if Channel.INSTAGRAM not in get_adapters():
        return
    query = select(ChannelConnection.id).filter_by(
        channel=Channel.INSTAGRAM, status=ConnectionStatus.CONNECTED
    )
    for connection_id in db.session.scalars(query):
        enqueue_after_commit(check_connection, str(connection_id))


@shared_task
def check_connection(connection_id: str) -> None:
    connection = db.session.get(ChannelConnection, UUID(connection_id))
    if connection is None or connection.status is not ConnectionStatus.CONNECTED:
        return
    account = service.decrypt_account(connection)
    adapter = get_adapter(connection.channel)
    try:
        if account is None or adapter.check_status(account) is ConnectionStatus.EXPIRED:
            service.expire_connection(connection)
    except ProviderUnavailableError as error:
        logger.warning("connection %s was not checked: %s", connection_id, error.reason)


BEAT_SCHEDULE = build_poll_schedule(
    (poll_channel_events, EVENT_POLL_INTERVAL), (renew_subscriptions, RESUBSCRIPTION_INTERVAL)
)
