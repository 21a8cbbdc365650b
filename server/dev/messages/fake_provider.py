"""A message provider that keeps its state in Redis, which the API and the worker share."""

import json
from typing import cast

from danji.core.clock import get_now
from danji.core.redis import build_redis_key, get_redis
from danji.notifications.enums import ReviewStatus
from danji.notifications.provider import (
    DeliveryResult,
    OutboundMessage,
    Outcome,
    ResultBatch,
    TemplateReview,
)
from dev.recordings import add_recording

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
    """Completes every send immediately, and treats the default templates as approved."""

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
