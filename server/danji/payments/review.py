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
from danji.payments.matching import Match, MatchKind, OrderIndex, build_match, match_deposit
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
    demote_matches_after_manual_payments(review.items, order_index)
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


def demote_matches_after_manual_payments(items: list[ReviewItem], order_index: OrderIndex) -> None:
    """Ask about a deposit that the owner may already have recorded by hand on another order."""
    exact_items = [item for item in items if item.match.kind is MatchKind.EXACT]
    paid_order_lists = [list_paid_orders(item.alert, order_index) for item in exact_items]
    paid_ids = [order.id for orders in paid_order_lists for order in orders]
    query = select(Deposit.order_id).where(Deposit.order_id.in_(paid_ids))
    ids_with_deposit = set(db.session.scalars(query))
    for item, paid_orders in zip(exact_items, paid_order_lists, strict=True):
        if manual_orders := [order for order in paid_orders if order.id not in ids_with_deposit]:
            item.match = build_match(MatchKind.AMBIGUOUS, [*item.match.candidates, *manual_orders])


def list_paid_orders(alert: DepositAlert, order_index: OrderIndex) -> list[Order]:
    named_orders = order_index.list_by_name(alert.depositor_name or "")
    return [order for order in named_orders if order.paid and order.amount_paid == alert.amount]


def list_recorded_fingerprints(shop: Shop, alerts: Sequence[DepositAlert]) -> set[str]:
    query = select(Deposit.fingerprint).where(
        Deposit.shop_id == shop.id, Deposit.fingerprint.in_([alert.fingerprint for alert in alerts])
    )
    return set(db.session.scalars(query))


def list_matchable_orders(shop: Shop) -> Sequence[Order]:
    is_recent = Order.pickup_at >= get_now() - SETTLED_ORDER_WINDOW
    query = select(Order).where(Order.shop_id == shop.id, IS_UNPAID | is_recent)
    return db.session.scalars(query.order_by(Order.number.desc())).all()
