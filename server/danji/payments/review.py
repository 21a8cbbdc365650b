"""Prepares pasted alerts for the owner's review. Stores nothing."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import select

from danji.core.clock import get_now
from danji.core.database import db
from danji.core.errors import FieldError, InvalidFieldsError
from danji.orders.models import Order
from danji.orders.search import IS_UNPAID
from danji.payments.alert_parser import DepositAlert, SkippedAlert, SkipReason, parse_alerts
from danji.payments.matching import Match, MatchKind, OrderIndex, match_deposit
from danji.payments.models import Deposit
from danji.payments.schemas import MAX_DEPOSIT_COUNT
from danji.shops.models import Shop

# How long after its pickup a paid or cancelled order is still offered as a match.
SETTLED_ORDER_WINDOW = timedelta(days=14)


@dataclass
class ReviewItem:
    alert: DepositAlert
    match: Match
    # An identical alert without a time was seen before: a copy, or a second payment.
    is_possible_duplicate: bool


@dataclass(frozen=True)
class Review:
    items: list[ReviewItem]
    skipped_alerts: list[SkippedAlert]


def review_alerts(shop: Shop, text: str) -> Review:
    alerts = parse_alerts(text)
    deposit_alerts = [alert for alert in alerts if isinstance(alert, DepositAlert)]
    if len(deposit_alerts) > MAX_DEPOSIT_COUNT:
        message = f"text has {len(deposit_alerts)} deposits, and the limit is {MAX_DEPOSIT_COUNT}"
        raise InvalidFieldsError(FieldError("text", "too_many_deposits", message))
    review = Review([], [alert for alert in alerts if isinstance(alert, SkippedAlert)])
    recorded_fingerprints = list_recorded_fingerprints(shop, deposit_alerts)
    seen_fingerprints = set(recorded_fingerprints)
    order_index = OrderIndex(list_matchable_orders(shop))

    for alert in deposit_alerts:
        is_seen = alert.fingerprint in seen_fingerprints
        seen_fingerprints.add(alert.fingerprint)
        if not (is_seen and alert.stated_time):
            review.items.append(ReviewItem(alert, match_deposit(alert, order_index), is_seen))
        elif alert.fingerprint in recorded_fingerprints:
            review.skipped_alerts.append(SkippedAlert(alert.text, SkipReason.ALREADY_RECORDED))
        else:
            review.skipped_alerts.append(SkippedAlert(alert.text, SkipReason.REPEATED))
    demote_competing_matches(review.items)
    return review


def demote_competing_matches(items: list[ReviewItem]) -> None:
    """Ask about a possible duplicate, and about two deposits that both settle one order."""
    exact_items = [item for item in items if item.match.kind is MatchKind.EXACT]
    counts_by_order_id = Counter(
        item.match.candidates[0].id for item in exact_items if not item.is_possible_duplicate
    )
    for item in exact_items:
        if item.is_possible_duplicate or counts_by_order_id[item.match.candidates[0].id] > 1:
            item.match = Match(MatchKind.AMBIGUOUS, item.match.candidates)


def list_recorded_fingerprints(shop: Shop, alerts: Sequence[DepositAlert]) -> set[str]:
    query = select(Deposit.fingerprint).where(
        Deposit.shop_id == shop.id, Deposit.fingerprint.in_([alert.fingerprint for alert in alerts])
    )
    return set(db.session.scalars(query))


def list_matchable_orders(shop: Shop) -> Sequence[Order]:
    is_recent = Order.pickup_at >= get_now() - SETTLED_ORDER_WINDOW
    query = select(Order).where(Order.shop_id == shop.id, IS_UNPAID | is_recent)
    return db.session.scalars(query.order_by(Order.number.desc())).all()
