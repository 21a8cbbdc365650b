"""A fake message provider and its section of the control page."""

import json
from typing import Any, cast
from uuid import UUID

from flask import Blueprint, abort, request
from sqlalchemy import select
from werkzeug import Response

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.phones import parse_mobile_phone
from danji.core.redis import build_redis_key, get_redis
from danji.notifications.enums import ReviewStatus
from danji.notifications.models import NotificationTemplate
from danji.notifications.provider import (
    DeliveryResult,
    OutboundMessage,
    Outcome,
    ResultBatch,
    TemplateReview,
)
from danji.notifications.tasks import refresh_template_review
from danji.shops.models import Shop
from dev.forms import redirect_to_control_page
from dev.recordings import add_recording

blueprint = Blueprint("messages", __name__)

ALL_PHONES = "*"

# The outcomes of an AlimTalk send and of an SMS send.
SEND_MODES = {
    "delivered": (Outcome.DELIVERED, Outcome.DELIVERED),
    "smsOnly": (Outcome.UNDELIVERABLE, Outcome.DELIVERED),
    "undeliverable": (Outcome.UNDELIVERABLE, Outcome.UNDELIVERABLE),
    "invalidNumber": (Outcome.INVALID_NUMBER, Outcome.INVALID_NUMBER),
    "optedOut": (Outcome.OPTED_OUT, Outcome.OPTED_OUT),
    "unavailable": (Outcome.UNAVAILABLE, Outcome.UNAVAILABLE),
    "noResult": (Outcome.ACCEPTED, Outcome.ACCEPTED),
}


class FakeMessageProvider:
    """Answers every send at once, and treats the default templates as approved."""

    def send_message(self, message: OutboundMessage) -> DeliveryResult:
        modes = get_send_modes()
        mode = modes.get(message.phone) or modes.get(ALL_PHONES) or "delivered"
        alimtalk_outcome, sms_outcome = SEND_MODES[mode]
        outcome = alimtalk_outcome if message.template_code else sms_outcome
        recording = {
            "sentAt": get_now().isoformat(timespec="seconds"),
            "phone": message.phone,
            "type": "AlimTalk" if message.template_code else "SMS",
            "text": message.text,
            "outcome": outcome.name.lower(),
        }
        add_recording("messages", recording)
        return DeliveryResult(message.attempt_id, outcome)

    def fetch_results(self) -> ResultBatch | None:
        return None

    def acknowledge_results(self, batch_id: str) -> None:
        raise AssertionError(f"batch {batch_id} was never issued")

    def register_template(self, code: str, name: str, body: str) -> None:
        set_review(code, TemplateReview(ReviewStatus.IN_REVIEW))

    def fetch_template_review(self, code: str) -> TemplateReview | None:
        stored_review = cast(str | None, get_redis().hget(build_redis_key("dev", "reviews"), code))
        if stored_review is None:
            return None
        status, comment = json.loads(stored_review)
        return TemplateReview(ReviewStatus(status), comment)


def set_review(code: str, review: TemplateReview) -> None:
    stored_review = json.dumps([review.status, review.comment])
    get_redis().hset(build_redis_key("dev", "reviews"), code, stored_review)


def set_send_mode(mode: str, phone: str = ALL_PHONES) -> None:
    get_redis().hset(build_redis_key("dev", "send_modes"), phone, mode)


def get_send_modes() -> dict[str, str]:
    return cast(dict[str, str], get_redis().hgetall(build_redis_key("dev", "send_modes")))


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
