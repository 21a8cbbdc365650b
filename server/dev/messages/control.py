from typing import Any
from uuid import UUID

from flask import Blueprint, abort, request
from sqlalchemy import select
from werkzeug import Response

from danji.core.database import db
from danji.core.phones import parse_mobile_phone
from danji.notifications.enums import ReviewStatus
from danji.notifications.models import NotificationTemplate
from danji.notifications.provider import (
    TemplateReview,
)
from danji.notifications.tasks import refresh_template_review
from danji.shops.models import Shop
from dev.messages.fake_provider import (
    ALL_PHONES,
    SEND_MODES,
    get_send_modes,
    set_review,
    set_send_mode,
)
from dev.redirects import redirect_to_control_page

blueprint = Blueprint("messages", __name__)


@blueprint.post("/messages/mode")
def change_send_mode() -> Response:
    typed_phone = request.form.get("phone")
    phone = parse_mobile_phone(typed_phone) if typed_phone else ALL_PHONES
    if phone is None or request.form["mode"] not in SEND_MODES:
        abort(400, "phone must be blank or a mobile number, and mode must be a key of SEND_MODES")
    set_send_mode(request.form["mode"], phone)
    return redirect_to_control_page()


@blueprint.post("/messages/review")
def review_template() -> Response:
    template = db.get_or_404(NotificationTemplate, UUID(request.form["templateId"]))
    review = TemplateReview(ReviewStatus(request.form["status"]), request.form.get("comment"))
    set_review(template.code, review)
    refresh_template_review.delay(str(template.id))
    return redirect_to_control_page()


@blueprint.app_template_global()
def get_message_controls() -> dict[str, Any]:
    templates_in_review = db.session.execute(
        select(Shop.name, NotificationTemplate)
        .join(NotificationTemplate)
        .where(NotificationTemplate.review_status == ReviewStatus.IN_REVIEW)
    )
    return {"modes": SEND_MODES, "active_modes": get_send_modes(), "reviews": templates_in_review}
