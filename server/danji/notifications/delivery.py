"""Sends a shop's due notifications. Each claim is committed before its provider call."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import Select, select, update

from danji.core.clock import get_now
from danji.core.database import db
from danji.notifications.enums import ErrorCode, Trigger
from danji.notifications.locks import try_advisory_lock
from danji.notifications.models import NotificationLog, NotificationTemplate
from danji.notifications.placeholders import MAX_BODY_LENGTH, build_placeholder_values, render_body
from danji.notifications.provider import OutboundMessage, Outcome, get_message_provider
from danji.notifications.relevance import find_current_skip_reason
from danji.notifications.results import record_result
from danji.notifications.sms import MAX_LMS_BYTES, convert_to_sms_text, count_sms_bytes
from danji.notifications.templates import load_templates
from danji.notifications.transitions import mark_failed, mark_skipped
from danji.shops.models import Shop

# A shop with more due messages goes to the back of the task queue.
BATCH_SIZE = 20
FAILURE_PAUSE = timedelta(seconds=30)
# AlimTalk results take seconds, and carriers report LMS results for up to 72 hours.
ALIMTALK_RESULT_TIMEOUT = timedelta(hours=1)
SMS_RESULT_TIMEOUT = timedelta(hours=72)


def send_batch(shop_id: UUID) -> bool:
    """Send up to BATCH_SIZE due messages, and return whether more may be due."""
    # One worker per shop, so that a shop's slow provider calls cannot occupy every worker.
    with try_advisory_lock(f"notifications:{shop_id}") as is_locked:
        return is_locked and all(send_next_notification(shop_id) for _ in range(BATCH_SIZE))


def send_next_notification(shop_id: UUID) -> bool:
    """Process the shop's oldest due row. Return False if there is none."""
    db.session.expire_all()
    log = db.session.scalar(select_due_logs(shop_id).order_by(NotificationLog.due_at).limit(1))
    if log is None:
        return False
    message = claim_log(log)
    db.session.commit()

    provider = get_message_provider()
    if message and provider:
        result = provider.send_message(message)
        record_result(result)
        if result.outcome in (Outcome.UNAVAILABLE, Outcome.UNKNOWN):
            postpone_due_logs(shop_id)
        db.session.commit()
    return True


def select_due_logs(shop_id: UUID) -> Select[NotificationLog]:
    return (
        select(NotificationLog)
        .where(NotificationLog.shop_id == shop_id, NotificationLog.next_attempt_at <= get_now())
        .with_for_update(skip_locked=True)
    )


def postpone_due_logs(shop_id: UUID) -> None:
    due_ids = select_due_logs(shop_id).with_only_columns(NotificationLog.id)
    db.session.execute(
        update(NotificationLog)
        .where(NotificationLog.id.in_(due_ids))
        .values(next_attempt_at=get_now() + FAILURE_PAUSE)
    )


def claim_log(log: NotificationLog) -> OutboundMessage | None:
    """Start an attempt and return its message, or finish `log` if nothing is to be sent."""
    shop = db.session.get_one(Shop, log.shop_id)
    template = load_templates(shop)[log.trigger]
    if reason := find_current_skip_reason(log, template):
        mark_skipped(log, reason)
        return None
    if get_message_provider() is None:
        mark_failed(log, ErrorCode.PROVIDER_NOT_CONFIGURED)
        return None

    message = build_message(shop, template, log)
    log.is_sms = message.template_code is None
    log.phone = message.phone
    log.pickup_at = log.order.pickup_at
    log.message_text = message.text
    if log.is_sms and count_sms_bytes(message.text) > MAX_LMS_BYTES:
        mark_failed(log, ErrorCode.MESSAGE_TOO_LONG)
        return None

    log.attempt_id = message.attempt_id
    log.attempt_count += 1
    log.next_attempt_at = None
    log.result_due_at = get_now() + (SMS_RESULT_TIMEOUT if log.is_sms else ALIMTALK_RESULT_TIMEOUT)
    return message


def build_message(
    shop: Shop, template: NotificationTemplate, log: NotificationLog
) -> OutboundMessage:
    # A customer who has paid a part must not be asked for the whole total again.
    is_payment_reminder = log.trigger is Trigger.PAYMENT_REMINDER
    values = build_placeholder_values(
        language=template.language,
        shop_name=shop.name,
        bank_info=shop.bank_info,
        customer_name=log.order.customer_name,
        pickup_at=log.order.pickup_at,
        total=log.order.balance_due if is_payment_reminder else log.order.total,
        order_link=log.order.order_link,
    )
    text = render_body(template.approved_body, values)
    phone = str(log.order.phone)
    if log.is_sms or len(text) > MAX_BODY_LENGTH:
        return OutboundMessage(uuid4().hex, phone, convert_to_sms_text(text))
    return OutboundMessage(uuid4().hex, phone, text, template.approved_code)
