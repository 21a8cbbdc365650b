import pytest

from danji.orders.status import OrderStatus
from danji.payments.schemas import MAX_DEPOSIT_COUNT
from tests.fixtures.payments import build_alert


@pytest.mark.parametrize(
    ("name", "amount", "expected_match"),
    [
        ("남궁하람", 32000, "exact"),
        ("남궁하", 32000, "exact"),
        ("남궁하람0142", 32000, "exact"),
        ("남궁하람케이크", 32000, "exact"),
        ("남궁하람", 10000, "partial"),
        ("남궁하람", 40000, "excess"),
        ("남궁", 32000, "amountOnly"),
        ("배정호", 32000, "amountOnly"),
        ("배정호", 10000, "none"),
    ],
)
def test_name_and_amount_determine_the_match(
    shop, create_order, post_alerts, name, amount, expected_match
):
    create_order(shop, customer_name="남궁하람")

    assert post_alerts(build_alert(name, amount))["items"][0]["match"] == expected_match


def test_depositor_name_on_the_order_matches(shop, create_order, post_alerts):
    create_order(shop, customer_name="김서연", depositor_name="배정호")

    assert post_alerts(build_alert("배정호"))["items"][0]["match"] == "exact"


def test_namesakes_with_equal_totals_are_ambiguous(shop, create_order, post_alerts):
    create_order(shop, customer_name="김서연", phone="+821055500001")
    create_order(shop, customer_name="김서연", phone="+821055500002")

    assert post_alerts(build_alert("김서연"))["items"][0]["match"] == "ambiguous"


def test_appended_phone_digits_choose_between_namesakes(shop, create_order, post_alerts):
    order = create_order(shop, customer_name="김서연", phone="+821055500001")
    create_order(shop, customer_name="김서연", phone="+821055500002")

    candidates = post_alerts(build_alert("김서연0001"))["items"][0]["candidates"]

    assert [candidate["id"] for candidate in candidates] == [str(order.id)]


def test_two_deposits_for_one_order_are_both_ambiguous(shop, create_order, post_alerts):
    create_order(shop, customer_name="김서연")

    items = post_alerts(build_alert(time="01/11 09:20"), build_alert(time="01/11 09:25"))["items"]

    assert [item["match"] for item in items] == ["ambiguous", "ambiguous"]


def test_order_marked_paid_manually_is_not_matched_again(shop, create_order, post_alerts):
    create_order(shop, customer_name="김서연", paid=True)

    assert post_alerts(build_alert())["items"][0]["match"] == "alreadyPaid"


def test_alert_that_may_have_paid_an_earlier_order_is_ambiguous(shop, create_order, post_alerts):
    create_order(shop, customer_name="김서연", paid=True)
    create_order(shop, customer_name="김서연")

    assert post_alerts(build_alert())["items"][0]["match"] == "ambiguous"


def test_earlier_order_with_its_own_alert_leaves_the_match_exact(
    shop, create_order, create_deposit, post_alerts
):
    create_deposit(shop)
    create_order(shop, customer_name="김서연")

    assert post_alerts(build_alert(time="01/11 09:50"))["items"][0]["match"] == "exact"


def test_cancelled_order_is_offered_as_cancelled(shop, create_order, post_alerts):
    create_order(shop, customer_name="김서연", status=OrderStatus.CANCELLED)

    assert post_alerts(build_alert())["items"][0]["match"] == "cancelled"


def test_order_is_one_candidate_when_both_its_names_match(shop, create_order, post_alerts):
    create_order(shop, customer_name="김서연", depositor_name="김서연케이크")

    assert post_alerts(build_alert("김서연"))["items"][0]["match"] == "exact"


def test_paste_with_too_many_deposits_is_refused(shop, post_alerts):
    alerts = [build_alert()] * (MAX_DEPOSIT_COUNT + 1)

    assert post_alerts(*alerts)["fieldErrors"][0]["code"] == "too_many_deposits"


def test_another_shops_order_is_never_a_candidate(create_shop, create_order, post_alerts):
    create_order(create_shop(), customer_name="김서연")

    assert post_alerts(build_alert())["items"][0]["candidates"] == []
