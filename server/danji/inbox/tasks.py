import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task

from danji.channels.adapter import SendResult
from danji.channels.enums import SendOutcome
from danji.core.beat import build_poll_schedule
from danji.core.database import db
from danji.core.tasks import enqueue_after_commit
from danji.inbox import delivery, ingestion

logger = logging.getLogger(__name__)


@shared_task
def consume_channel_events(shop_id: str) -> None:
    """Apply the shop's stored webhook events, each in its own transaction."""
    for event_id in ingestion.list_event_ids(UUID(shop_id)):
        try:
            ingestion.consume_event(event_id)
            db.session.commit()
        except Exception:
            # The event stays queued for the next poll and must not block the ones behind it.
            db.session.rollback()
            logger.exception("failed to consume channel event %s", event_id)


@shared_task
def send_replies(conversation_id: str) -> None:
    while message := delivery.claim_next_reply(UUID(conversation_id)):
        # The claim is durable before the provider is called, so a crash cannot cause a resend.
        db.session.commit()
        delivery.record_result(message, delivery.send_reply(message))
        # Consumes any echo that was deferred during the call.
        enqueue_after_commit(consume_channel_events, str(message.shop_id))
        db.session.commit()


@shared_task
def poll_replies() -> None:
    """Resume retries and lost tasks, and fail the replies whose worker died during the call."""
    for message in delivery.list_abandoned_replies():
        delivery.record_result(message, SendResult(SendOutcome.UNKNOWN))
        db.session.commit()
    for conversation_id in delivery.list_due_conversation_ids():
        enqueue_after_commit(send_replies, str(conversation_id))


BEAT_SCHEDULE = build_poll_schedule((poll_replies, timedelta(seconds=10)))
