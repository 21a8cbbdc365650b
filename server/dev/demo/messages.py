"""A send log and template reviews for the demo orders, as a running worker would have left them."""

from sqlalchemy import select

from danji.core.clock import get_now
from danji.core.database import db
from danji.notifications.delivery import build_message
from danji.notifications.enums import (
    ErrorCode,
    NotificationStatus,
    ReviewStatus,
    Trigger,
)
from danji.notifications.models import NotificationLog
from danji.notifications.provider import TemplateReview
from danji.notifications.relevance import OPEN_ORDER_STATUSES
from danji.notifications.templates import apply_review, load_templates, replace_body
from danji.shops.models import Shop
from dev.demo.localization import localize

# Simulates the customers who do not use KakaoTalk.
ORDER_COUNT_PER_SMS = 9


def create_demo_messages(shop: Shop) -> None:
    templates = load_templates(shop)
    due_logs = db.session.scalars(
        select(NotificationLog)
        .where(NotificationLog.shop_id == shop.id, NotificationLog.due_at <= get_now())
        .order_by(NotificationLog.due_at.desc())
    )
    sent_logs = [log for log in due_logs if is_sendable(log)]
    for log in sent_logs:
        log.is_sms = log.order.number % ORDER_COUNT_PER_SMS == 0
        log.message_text = build_message(shop, templates[log.trigger], log).text
        log.status = NotificationStatus.FALLBACK_SMS if log.is_sms else NotificationStatus.SENT
        log.sent_at = log.due_at
        log.error_code = log.next_attempt_at = None

    failed_log = next(log for log in sent_logs[2:] if log.order.status in OPEN_ORDER_STATUSES)
    failed_log.status = NotificationStatus.FAILED
    failed_log.error_code = ErrorCode.UNDELIVERABLE
    failed_log.sent_at = None

    add_demo_reviews(shop)


def is_sendable(log: NotificationLog) -> bool:
    if log.trigger is Trigger.PAYMENT_REMINDER:
        return log.status is NotificationStatus.QUEUED
    return log.trigger is not Trigger.PICKUP_REMINDER or log.order.status != "cancelled"


def add_demo_reviews(shop: Shop) -> None:
    templates = load_templates(shop)
    ready, cancelled = templates[Trigger.READY], templates[Trigger.CANCELLED]
    advice = localize(shop, "Please keep it refrigerated.", "받으신 뒤에는 꼭 냉장 보관해 주세요.")
    replace_body(ready, f"{ready.body}\n\n{advice}")

    coupon = localize(shop, "Get 10% off your next order!", "다음 주문은 10% 할인해 드려요!")
    comment = localize(
        shop,
        "A discount offer is advertising. Remove it and submit again.",
        "할인 안내는 광고성 문구입니다. 삭제 후 다시 신청해 주세요.",
    )
    replace_body(cancelled, f"{cancelled.body}\n\n{coupon}")
    apply_review(cancelled, TemplateReview(ReviewStatus.REJECTED, comment))
