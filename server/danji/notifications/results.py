"""Applies delivery results, whether a send returns them or the provider is polled."""

import logging
from datetime import timedelta

from sqlalchemy import exists, select

from danji.core.clock import get_now
from danji.core.database import db
from danji.notifications.enums import ErrorCode, NotificationStatus
from danji.notifications.models import NotificationLog
from danji.notifications.provider import DeliveryResult, MessageProvider, Outcome
from danji.notifications.transitions import mark_failed, mark_queued, mark_sent

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 5
FIRST_RETRY_DELAY = timedelta(minutes=1)

ERROR_CODE_BY_OUTCOME = {
    Outcome.UNAVAILABLE: ErrorCode.PROVIDER_UNAVAILABLE,
    Outcome.UNDELIVERABLE: ErrorCode.UNDELIVERABLE,
    Outcome.INVALID_NUMBER: ErrorCode.INVALID_NUMBER,
    Outcome.OPTED_OUT: ErrorCode.OPTED_OUT,
}


def record_result(result: DeliveryResult) -> None:
    """Apply `result` to the row of its attempt. A repeated result changes nothing."""
    if result.outcome is Outcome.ACCEPTED:
        return
    if result.outcome is not Outcome.DELIVERED:
        logger.warning("message not delivered: %s", result)
    log = db.session.scalar(
        select(NotificationLog)
        .filter_by(attempt_id=result.attempt_id)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if log is None or result.outcome is Outcome.UNKNOWN:
        return

    is_awaited = log.status is NotificationStatus.QUEUED
    if result.outcome is Outcome.DELIVERED:
        if is_awaited or log.error_code is ErrorCode.DELIVERY_UNKNOWN:
            mark_sent(log)
    elif is_awaited:
        record_definite_failure(log, result.outcome)


def record_definite_failure(log: NotificationLog, outcome: Outcome) -> None:
    if outcome is Outcome.UNDELIVERABLE and not log.is_sms:
        log.is_sms = True
        mark_queued(log, get_now())
    elif outcome is Outcome.UNAVAILABLE and log.attempt_count < MAX_ATTEMPT_COUNT:
        mark_queued(log, get_now() + FIRST_RETRY_DELAY * 2 ** (log.attempt_count - 1))
    else:
        mark_failed(log, ERROR_CODE_BY_OUTCOME[outcome])


def has_awaited_results() -> bool:
    awaited = exists().where(NotificationLog.result_due_at.is_not(None))
    return bool(db.session.scalar(select(awaited)))


def record_result_batch(provider: MessageProvider) -> bool:
    """Store the provider's next batch of results, and return whether there was one."""
    batch = provider.fetch_results()
    if batch is None:
        return False
    for result in batch.results:
        record_result(result)
        db.session.commit()
    provider.acknowledge_results(batch.id)
    return True


def fail_overdue_attempts() -> None:
    overdue_logs = db.session.scalars(
        select(NotificationLog)
        .where(NotificationLog.result_due_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    for log in overdue_logs:
        mark_failed(log, ErrorCode.DELIVERY_UNKNOWN)
