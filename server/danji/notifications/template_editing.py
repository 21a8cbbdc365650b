"""The owner's changes to a template, and the values of its preview."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.core.settings import get_settings
from danji.core.tasks import enqueue_after_commit
from danji.notifications import templates
from danji.notifications.enums import REMINDER_TRIGGERS
from danji.notifications.models import NotificationTemplate
from danji.notifications.placeholders import build_placeholder_values
from danji.notifications.scheduling import move_reminders
from danji.notifications.tasks import refresh_template_review
from danji.shops.models import Language, Shop
from danji.shops.service import get_shop_record, lock_shop

SAMPLE_CUSTOMER_NAMES = {Language.KOREAN: "김서연", Language.ENGLISH: "Kim Seoyeon"}


def build_sample_values(shop: Shop, language: Language) -> dict[str, str]:
    return build_placeholder_values(
        language=language,
        shop_name=shop.name,
        bank_info=shop.bank_info,
        customer_name=SAMPLE_CUSTOMER_NAMES[language],
        pickup_at=get_now().replace(hour=14, minute=0) + timedelta(days=3),
        total=58_000,
        order_link=f"{get_settings().public_url}/o/sample-order-link-0000",
    )


def update_template(shop: Shop, template_id: UUID, changes: dict[str, Any]) -> NotificationTemplate:
    lock_shop(shop.id)
    template = get_shop_record(NotificationTemplate, shop, template_id)
    # The worker that applies a review does not take the shop lock.
    db.session.refresh(template, with_for_update=True)
    template.enabled = changes.get("enabled", template.enabled)

    if changes.get("offset_hours", template.offset_hours) != template.offset_hours:
        if template.trigger not in REMINDER_TRIGGERS:
            message = f"trigger {template.trigger} has no offsetHours"
            raise InvalidFieldsError(FieldError("offsetHours", "invalid", message))
        template.offset_hours = changes["offset_hours"]
        move_reminders(template)

    if changes.get("body", template.body) != template.body:
        templates.replace_body(template, changes["body"])
        enqueue_after_commit(refresh_template_review, str(template.id))

    templates.emit_template_changed(template)
    return template
