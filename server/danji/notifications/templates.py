"""A shop's six templates and their review by the provider."""

from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from danji.core.database import db
from danji.core.realtime import emit_after_commit
from danji.notifications.default_templates import (
    DEFAULT_BODIES,
    DEFAULT_OFFSET_HOURS,
    get_default_code,
)
from danji.notifications.enums import REMINDER_TRIGGERS, ReviewStatus, Trigger
from danji.notifications.models import NotificationTemplate
from danji.notifications.provider import MessageProvider, TemplateReview
from danji.shops.models import Shop


def load_templates(shop: Shop) -> dict[Trigger, NotificationTemplate]:
    """Return the shop's templates in trigger order, creating the defaults on first use."""
    query = select(NotificationTemplate).filter_by(shop_id=shop.id)
    templates = db.session.scalars(query).all()
    if not templates:
        insert_default_templates(shop)
        templates = db.session.scalars(query).all()
    template_by_trigger = {template.trigger: template for template in templates}
    return {trigger: template_by_trigger[trigger] for trigger in Trigger}


def insert_default_templates(shop: Shop) -> None:
    rows = [
        {
            "id": uuid4(),
            "shop_id": shop.id,
            "trigger": trigger,
            "language": shop.language,
            "offset_hours": DEFAULT_OFFSET_HOURS if trigger in REMINDER_TRIGGERS else None,
            "body": body,
            "code": get_default_code(body),
            "approved_body": body,
            "approved_code": get_default_code(body),
        }
        for trigger, body in DEFAULT_BODIES[shop.language].items()
    ]
    db.session.execute(insert(NotificationTemplate).values(rows).on_conflict_do_nothing())


def replace_body(template: NotificationTemplate, body: str) -> None:
    """Store an edit. Only text that the provider has not approved yet goes into review."""
    template.body = body
    if body == template.approved_body:
        template.code = template.approved_code
        apply_review(template, TemplateReview(ReviewStatus.APPROVED))
    elif body == template.default_body:
        template.code = get_default_code(body)
        apply_review(template, TemplateReview(ReviewStatus.APPROVED))
    else:
        # Editing the approved code at the provider would suspend its sends during the review.
        template.code = f"S_{uuid4().hex[:24]}"
        apply_review(template, TemplateReview(ReviewStatus.IN_REVIEW))


def apply_review(template: NotificationTemplate, review: TemplateReview) -> None:
    template.review_status = review.status
    template.review_comment = review.comment if review.status is ReviewStatus.REJECTED else None
    if review.status is ReviewStatus.APPROVED:
        template.approved_body = template.body
        template.approved_code = template.code


def fetch_or_start_review(
    provider: MessageProvider, code: str, trigger: Trigger, body: str
) -> TemplateReview:
    review = provider.fetch_template_review(code)
    if review is None:
        provider.register_template(code, f"{trigger} {code}", body)
    return review or TemplateReview(ReviewStatus.IN_REVIEW)


def refresh_review(provider: MessageProvider, template_id: UUID) -> None:
    template = db.session.get(NotificationTemplate, template_id)
    if template is None or template.review_status is not ReviewStatus.IN_REVIEW:
        return
    code = template.code
    db.session.commit()
    review = fetch_or_start_review(provider, code, template.trigger, template.body)
    if review.status is ReviewStatus.IN_REVIEW:
        return

    # The owner may have saved another text, under another code, during the provider call.
    reviewed_template = db.session.scalar(
        select(NotificationTemplate)
        .filter_by(id=template_id, code=code)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if reviewed_template:
        apply_review(reviewed_template, review)
        emit_template_changed(reviewed_template)


def emit_template_changed(template: NotificationTemplate) -> None:
    emit_after_commit(template.shop_id, "template:changed", {"id": str(template.id)})
