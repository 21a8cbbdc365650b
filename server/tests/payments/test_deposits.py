from sqlalchemy import select

from danji.core.database import db
from danji.core.models import IdempotencyRecord
from danji.orders.status import OrderStatus
from tests.fixtures.orders import get_conflict_code
from tests.fixtures.payments import build_alert

ALERT_WITHOUT_TIME = "김서연님이 10,000원을 보냈어요"


def test_review_does_not_store_the_pasted_text(post_alerts):
    post_alerts(build_alert())

    assert db.session.scalars(select(IdempotencyRecord)).all() == []


def test_recorded_deposit_pays_the_order(shop, create_order, post_deposit):
    order = create_order(shop)

    post_deposit(build_alert(), order)

    assert (order.paid, order.amount_paid) == (True, 32000)


def test_deposit_for_a_cancelled_order_becomes_a_refund_due(shop, create_order, post_deposit):
    order = create_order(shop, status=OrderStatus.CANCELLED)

    post_deposit(build_alert(), order)

    assert order.refund_due == 32000


def test_recorded_alert_is_skipped_when_pasted_again(shop, create_deposit, post_alerts):
    create_deposit(shop)

    assert post_alerts(build_alert())["skippedAlerts"][0]["reason"] == "alreadyRecorded"


def test_alert_repeated_in_one_paste_is_offered_once(post_alerts):
    assert len(post_alerts(build_alert(), build_alert())["items"]) == 1


def test_alert_with_a_time_cannot_be_recorded_twice(shop, create_deposit, post_deposit):
    order = create_deposit(shop).order

    response = post_deposit(build_alert(), order, isSecondPayment=True)

    assert get_conflict_code(response) == "deposit_already_recorded"


def test_identical_alert_without_a_time_is_a_possible_duplicate(
    shop, create_order, post_deposit, post_alerts
):
    post_deposit(ALERT_WITHOUT_TIME, create_order(shop))

    assert post_alerts(ALERT_WITHOUT_TIME)["items"][0]["isPossibleDuplicate"]


def test_alert_without_a_time_is_recorded_again_only_as_a_second_payment(
    shop, create_order, post_deposit
):
    order = create_order(shop)
    post_deposit(ALERT_WITHOUT_TIME, order)

    post_deposit(ALERT_WITHOUT_TIME, order)
    post_deposit(ALERT_WITHOUT_TIME, order, isSecondPayment=True)

    assert order.amount_paid == 20000


def test_deposit_is_refused_if_the_order_was_paid_since_the_review(
    shop, create_order, post_deposit
):
    response = post_deposit(build_alert(), create_order(shop, paid=True), expectedBalanceDue=32000)

    assert get_conflict_code(response) == "balance_changed"


def test_deposit_cannot_pay_another_shops_order(create_shop, create_order, post_deposit):
    assert post_deposit(build_alert(), create_order(create_shop())).status_code == 404


def test_undo_makes_the_order_unpaid(shop, create_deposit, owner_client):
    response = owner_client.delete(f"/deposits/{create_deposit(shop).id}")

    assert response.json["amountPaid"] == 0


def test_undone_alert_can_be_matched_again(shop, create_deposit, owner_client, post_alerts):
    owner_client.delete(f"/deposits/{create_deposit(shop).id}")

    assert post_alerts(build_alert())["items"][0]["match"] == "exact"


def test_recent_deposits_name_their_orders(shop, create_deposit, owner_client):
    deposit = create_deposit(shop)

    assert owner_client.get("/deposits").json["items"][0]["order"]["id"] == str(deposit.order_id)
