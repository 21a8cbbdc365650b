"""The interface through which messages and templates reach a messaging provider."""

from dataclasses import dataclass
from enum import Enum, auto
from typing import Protocol, cast

from flask import current_app

from danji.notifications.enums import ReviewStatus


class ProviderError(Exception):
    """A provider call other than a send failed, and is safe to repeat."""


@dataclass(frozen=True)
class OutboundMessage:
    """An AlimTalk message if template_code is set, otherwise an SMS."""

    attempt_id: str
    phone: str
    text: str
    template_code: str | None = None


class Outcome(Enum):
    DELIVERED = auto()

    # The message may still arrive, so it must not be sent again.
    ACCEPTED = auto()
    UNKNOWN = auto()

    # The message was certainly not sent.
    UNAVAILABLE = auto()
    UNDELIVERABLE = auto()
    INVALID_NUMBER = auto()
    OPTED_OUT = auto()


@dataclass(frozen=True)
class DeliveryResult:
    attempt_id: str
    outcome: Outcome
    provider_code: str | None = None


@dataclass(frozen=True)
class ResultBatch:
    id: str
    results: list[DeliveryResult]


@dataclass(frozen=True)
class TemplateReview:
    status: ReviewStatus
    comment: str | None = None


class MessageProvider(Protocol):
    def send_message(self, message: OutboundMessage) -> DeliveryResult:
        """Make one send attempt. Failures are reported in the result, not raised."""

    def fetch_results(self) -> ResultBatch | None:
        """Return final results of earlier sends. A batch repeats until it is acknowledged."""

    def acknowledge_results(self, batch_id: str) -> None: ...

    def register_template(self, code: str, name: str, body: str) -> None:
        """Submit body, written with {placeholders}, for review under a new code."""

    def fetch_template_review(self, code: str) -> TemplateReview | None:
        """Return the state of the review, or None if code is not registered."""


def get_message_provider() -> MessageProvider | None:
    """Return the provider that the entry point supplied, or None if none is configured."""
    return cast(MessageProvider | None, current_app.extensions["message_provider"])
