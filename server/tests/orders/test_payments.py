import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import func, select

from danji.app import MIGRATIONS_DIRECTORY
from danji.core.database import db
from danji.core.errors import ConflictError
from danji.core.schemas import MAX_AMOUNT
from danji.orders.ledger import delete_payment, record_payment, record_refund
from danji.orders.models import OrderPayment
from danji.orders.status import OrderStatus
from tests.fixtures.app import NOW, get_field_errors
from tests.fixtures.orders import get_conflict_code

FULL_DISCOUNT = {"label": "Gift", "amount": -32000}


@pytest.fixture
def post_to_order(owner_client):
    return lambda order, route, **body: owner_client.post(f"/orders/{order.id}/{route}", json=body)


def get_payment_state(order):
    return order.paid, order.amount_paid, order.balance_due, order.refund_due


def test_marking_paid_records_the_total(shop, create_order, post_to_order):
    result = post_to_order(create_order(shop), "paid", paid=True).json

    assert (result["paid"], result["amountPaid"]) == (True, 32000)
    assert result["paidAt"] == NOW.isoformat()


def test_marking_paid_twice_records_the_total_once(shop, create_order, post_to_order):
    order = create_order(shop, paid=True)

    assert post_to_order(order, "paid", paid=True).json["amountPaid"] == 32000


def test_order_with_a_total_of_zero_toggles_paid(shop, create_order, post_to_order):
    order = create_order(shop, adjustment=FULL_DISCOUNT)

    assert [post_to_order(order, "paid", paid=paid).json["paid"] for paid in (True, False)] == [
        True,
        False,
    ]


def test_rejected_order_cannot_be_marked_paid(shop, create_order, post_to_order):
    order = create_order(shop, status=OrderStatus.REJECTED)

    assert get_conflict_code(post_to_order(order, "paid", paid=True)) == "order_rejected"


def test_picked_up_order_can_be_marked_paid(shop, create_order, post_to_order):
    order = create_order(shop, status=OrderStatus.PICKED_UP)

    assert post_to_order(order, "paid", paid=True).json["paid"]


def test_marking_unpaid_keeps_an_earlier_deposit(shop, create_order, post_to_order):
    order = create_order(shop)
    post_to_order(order, "payments", amount=10000)
    post_to_order(order, "paid", paid=True)

    post_to_order(order, "paid", paid=False)

    assert get_payment_state(order) == (False, 10000, 22000, 0)


@pytest.mark.parametrize(
    ("amount", "expected_state"),
    [
        (10000, (False, 10000, 22000, 0)),
        (32000, (True, 32000, 0, 0)),
        (35000, (True, 35000, 0, 3000)),
    ],
)
def test_payment_is_compared_with_the_total(
    shop, create_order, post_to_order, amount, expected_state
):
    order = create_order(shop)

    post_to_order(order, "payments", amount=amount)

    assert get_payment_state(order) == expected_state


@pytest.mark.parametrize(
    ("amount", "expected_state"),
    [(5000, (False, 32000, 5000, 0)), (-5000, (True, 32000, 0, 5000))],
)
def test_edit_after_payment_shows_the_difference(
    owner_client, shop, create_order, amount, expected_state
):
    order = create_order(shop, paid=True)

    owner_client.patch(
        f"/orders/{order.id}", json={"adjustment": {"label": "Design", "amount": amount}}
    )

    assert get_payment_state(order) == expected_state


@pytest.mark.parametrize("status", ["cancelled", "rejected"])
def test_cancelling_or_rejecting_a_paid_order_makes_its_refund_due(
    shop, create_order, post_to_order, status
):
    result = post_to_order(
        create_order(shop, paid=True), "status", status=status, reason="Sold out"
    ).json

    assert result["refundDue"] == 32000


def test_payment_for_a_rejected_order_is_a_refund_due(shop, create_order, post_to_order):
    order = create_order(shop, status=OrderStatus.REJECTED)

    post_to_order(order, "payments", amount=32000)

    assert get_payment_state(order) == (False, 32000, 0, 32000)


def test_refund_clears_the_refund_due(shop, create_order, post_to_order):
    order = create_order(shop, paid=True, status=OrderStatus.CANCELLED)

    post_to_order(order, "refunds", amount=32000)

    assert get_payment_state(order) == (False, 0, 0, 0)


def test_refund_cannot_exceed_the_amount_paid(shop, create_order, post_to_order):
    response = post_to_order(create_order(shop, paid=True), "refunds", amount=32001)

    assert get_field_errors(response) == {"amount": "exceeds_amount_paid"}


@pytest.mark.parametrize("amount", [0, -1, 1.5, "1000", MAX_AMOUNT])
def test_invalid_payment_amount_is_refused(shop, create_order, post_to_order, amount):
    response = post_to_order(create_order(shop, paid=True), "payments", amount=amount)

    assert get_field_errors(response).keys() == {"amount"}


def test_deleting_a_payment_undoes_it(shop, create_order):
    order = create_order(shop)

    delete_payment(shop, record_payment(shop, order, 32000))

    assert get_payment_state(order) == (False, 0, 32000, 0)


def test_refunded_payment_cannot_be_deleted(shop, create_order):
    order = create_order(shop)
    payment = record_payment(shop, order, 32000)
    record_refund(shop, order, 32000)

    with pytest.raises(ConflictError, match="already refunded"):
        delete_payment(shop, payment)


PAYMENT_ACTIONS = st.one_of(
    st.tuples(st.just("paid"), st.fixed_dictionaries({"paid": st.booleans()})),
    st.tuples(
        st.sampled_from(["payments", "refunds"]),
        st.fixed_dictionaries({"amount": st.sampled_from([1, 10000, 22000, 32000, 50000])}),
    ),
)


@settings(max_examples=20)
@given(actions=st.lists(PAYMENT_ACTIONS, min_size=3, max_size=8))
def test_amount_paid_always_equals_the_ledger(shop, create_order, post_to_order, actions):
    order = create_order(shop)

    for route, body in actions:
        assert post_to_order(order, route, **body).status_code in (200, 422)

    ledger_sum = db.session.scalar(
        select(func.sum(OrderPayment.amount)).filter_by(order_id=order.id)
    )
    assert order.amount_paid == (ledger_sum or 0)
    assert order.paid == (order.amount_paid >= order.total)


@pytest.fixture
def paid_order(shop, create_order, post_to_order):
    """An order of 32,000 that was settled after a deposit of 10,000."""
    order = create_order(shop)
    post_to_order(order, "payments", amount=10000)
    post_to_order(order, "paid", paid=True)
    return order


def test_paid_order_reports_its_earlier_deposit(shop, create_order, post_to_order):
    order = create_order(shop)
    post_to_order(order, "payments", amount=10000)

    response = post_to_order(order, "paid", paid=True)

    assert response.json["amountPaidIfUnpaid"] == 10000


def test_overpayment_does_not_change_amount_paid_if_unpaid(paid_order, post_to_order):
    response = post_to_order(paid_order, "payments", amount=5000)

    assert response.json["amountPaidIfUnpaid"] == 10000


def test_migration_computes_amount_paid_if_unpaid_from_existing_payments(paid_order):
    migration = ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_revision("0003").module
    with Operations.context(MigrationContext.configure(db.session.connection())):
        migration.downgrade()
        migration.upgrade()

    db.session.refresh(paid_order)
    assert (paid_order.amount_paid, paid_order.amount_paid_if_unpaid) == (32000, 10000)
