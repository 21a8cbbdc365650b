import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from danji.core.beat import POLL_EXPIRY_SECONDS, build_poll_schedule
from danji.core.clock import get_now
from danji.core.database import db
from danji.core.tasks import enqueue_after_commit
from danji.notifications import delivery, results, templates
from danji.notifications.enums import ReviewStatus
from danji.notifications.locks import try_advisory_lock
from danji.notifications.models import NotificationLog, NotificationTemplate
from danji.notifications.provider import ProviderError, get_message_provider

logger = logging.getLogger(__name__)


@shared_task
def send_shop_notifications(shop_id: str) -> None:
    if delivery.send_batch(UUID(shop_id)):
        enqueue_after_commit(send_shop_notifications, shop_id)


@shared_task
def poll_due_notifications() -> None:
    shop_ids = db.session.scalars(
        select(NotificationLog.shop_id)
        .distinct()
        .where(NotificationLog.next_attempt_at <= get_now())
    )
    for shop_id in shop_ids:
        send_shop_notifications.apply_async((str(shop_id),), expires=POLL_EXPIRY_SECONDS)


@shared_task
def poll_delivery_results() -> None:
    provider = get_message_provider()
    with try_advisory_lock("notification results") as is_locked:
        if not is_locked or not results.has_awaited_results():
            return
        try:
            has_batch = provider is not None and results.record_result_batch(provider)
        except ProviderError as error:
            logger.warning("cannot poll delivery results: %s", error)
            has_batch = False
    # After a worker outage, results that are waiting at the provider are read before any timeout.
    if has_batch:
        enqueue_after_commit(poll_delivery_results)
    else:
        results.fail_overdue_attempts()


@shared_task
def refresh_template_review(template_id: str) -> None:
    if provider := get_message_provider():
        templates.refresh_review(provider, UUID(template_id))


@shared_task
def poll_template_reviews() -> None:
    query = select(NotificationTemplate.id).filter_by(review_status=ReviewStatus.IN_REVIEW)
    for template_id in db.session.scalars(query):
        refresh_template_review.apply_async((str(template_id),), expires=POLL_EXPIRY_SECONDS)


BEAT_SCHEDULE = build_poll_schedule(
    (poll_due_notifications, timedelta(seconds=5)),
    (poll_delivery_results, timedelta(seconds=5)),
    (poll_template_reviews, timedelta(minutes=10)),
)
