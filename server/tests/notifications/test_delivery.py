"""The pipeline from a due row to its result, through the real adapter and the BizMessage mock."""

from concurrent.futures import ThreadPoolExecutor

import pytest
from werkzeug import Response

from danji.core.database import db
from danji.notifications.delivery import send_next_notification
from danji.notifications.provider import ProviderError
from danji.notifications.templates import load_templates
from dev.messages.fake_provider import set_send_mode
from dev.recordings import list_recordings
from tests.fixtures.notifications import get_log, get_log_state
from tests.notifications.bizmessage_mock import build_response

PHONE = "01055500142"


@pytest.fixture
def order(shop, create_order):
    """An order whose orderReceived message is due."""
    return create_order(shop, customer_name="김하나🎂")


def get_state(order):
    return get_log_state(order, "orderReceived")


def list_message_types(bizmessage):
    return [message["message_type"] for message in bizmessage.messages]


def test_message_contains_the_order_values(approved_bizmessage, order, run_polls):
    run_polls()

    assert approved_bizmessage.messages[0]["message"] == (
        "[Butter Moon] 김하나🎂님, 주문이 접수되었습니다.\n"
        "확인 후 예약 확정 안내를 보내 드릴게요.\n\n"
        f"픽업: 1월 16일(토) 14:00\n금액: 32,000원\n\n주문 내역: {order.order_link}"
    )


def test_accepted_message_is_sent_only_after_its_polled_result(
    approved_bizmessage, order, run_queued_tasks, run_polls
):
    run_queued_tasks()
    assert get_state(order) == ("queued", None)

    run_polls()
    assert get_state(order) == ("sent", None)
    assert approved_bizmessage.results == []


@pytest.mark.parametrize("kakao_code", ["3019", "3016"])
def test_polled_alimtalk_failure_falls_back_to_sms_without_emoji(
    approved_bizmessage, order, run_polls, kakao_code
):
    approved_bizmessage.kakao_code_by_phone[PHONE] = kakao_code

    run_polls()
    run_polls()

    assert get_state(order) == ("fallbackSms", None)
    assert list_message_types(approved_bizmessage) == ["AT", "LM"]
    assert "김하나님" in approved_bizmessage.messages[1]["message"]


def test_unregistered_default_is_sent_as_sms(configured_bizmessage, order, run_polls):
    run_polls()

    assert get_state(order) == ("fallbackSms", None)
    assert list_message_types(configured_bizmessage) == ["LM"]


def test_default_in_review_is_sent_as_sms(app, configured_bizmessage, order, run_polls):
    db.session.commit()
    app.test_cli_runner().invoke(args=["register-templates"])

    run_polls()
    run_polls()

    assert get_state(order) == ("fallbackSms", None)


def test_repeated_result_causes_one_fallback(
    app, approved_bizmessage, order, run_polls, monkeypatch
):
    def fail_acknowledgement(batch_id):
        raise ProviderError("connection lost")

    provider = app.extensions["message_provider"]
    monkeypatch.setattr(provider, "acknowledge_results", fail_acknowledgement)
    approved_bizmessage.kakao_code_by_phone[PHONE] = "3019"

    for _ in range(4):
        run_polls()

    assert list_message_types(approved_bizmessage) == ["AT", "LM"]


def test_invalid_number_fails_the_message(approved_bizmessage, order, run_polls):
    approved_bizmessage.kakao_code_by_phone[PHONE] = "3008"

    run_polls()

    assert get_state(order) == ("failed", "invalid_number")


def test_failed_message_alerts_the_owner(order, run_polls, list_events):
    set_send_mode("undeliverable")

    run_polls()

    [alert] = list_events("owner:alert")
    assert (alert["kind"], alert["orderId"]) == ("sendFailed", str(order.id))


def test_lost_response_is_resolved_by_the_polled_result(approved_bizmessage, order, run_polls):
    approved_bizmessage.on_send = lambda message: Response("Gateway Timeout", 504)

    run_polls()

    assert get_state(order) == ("sent", None)
    assert len(approved_bizmessage.messages) == 1


def test_attempt_without_a_result_fails_as_unknown_and_is_not_repeated(
    approved_bizmessage, order, clock, run_polls
):
    approved_bizmessage.kakao_code_by_phone[PHONE] = "3005"
    run_polls()

    clock.advance(hours=1)
    run_polls()
    run_polls()

    assert get_state(order) == ("failed", "delivery_unknown")
    assert len(approved_bizmessage.messages) == 1


def test_result_that_waited_through_an_outage_is_read_before_the_timeout(
    approved_bizmessage, order, clock, run_queued_tasks, run_polls, list_events
):
    run_queued_tasks()

    clock.advance(hours=5)
    run_polls()

    assert get_state(order) == ("sent", None)
    assert list_events("owner:alert") == []


def test_refused_send_is_retried_after_a_delay(approved_bizmessage, order, clock, run_polls):
    def refuse_send(message):
        approved_bizmessage.results.clear()
        return build_response({"code": "API_402"})

    approved_bizmessage.on_send = refuse_send
    run_polls()
    approved_bizmessage.on_send = lambda message: None
    run_polls()
    assert get_state(order) == ("queued", None)

    clock.advance(minutes=1)
    run_polls()
    assert get_state(order) == ("sent", None)


def test_fifth_refused_attempt_fails_the_message(order, clock, run_polls):
    set_send_mode("unavailable")

    for _ in range(6):
        run_polls()
        clock.advance(minutes=10)

    assert get_state(order) == ("failed", "provider_unavailable")
    assert len(list_recordings("messages")) == 5


def test_provider_failure_pauses_only_that_shop(shop, create_shop, create_order, run_polls):
    set_send_mode("unavailable", "+821055500001")
    for _ in range(3):
        create_order(shop, phone="+821055500001")
    other_order = create_order(create_shop())

    run_polls()

    assert [entry["outcome"] for entry in list_recordings("messages")] == [
        "unavailable",
        "delivered",
    ]
    assert get_state(other_order) == ("sent", None)


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ("a" * 980 + "{orderLink}", ("fallbackSms", None)),
        ("가" * 980 + "{orderLink}", ("failed", "message_too_long")),
    ],
    ids=["fits an LMS", "exceeds an LMS"],
)
def test_text_over_1000_characters_is_sent_as_lms_if_it_fits(
    shop, order, run_polls, body, expected
):
    load_templates(shop)["orderReceived"].approved_body = body

    run_polls()

    assert get_state(order) == expected


def test_message_fails_without_a_provider(app, order, run_polls, monkeypatch):
    monkeypatch.setitem(app.extensions, "message_provider", None)

    run_polls()

    assert get_state(order) == ("failed", "provider_not_configured")
    assert get_log(order, "orderReceived").sent_at is None


def test_concurrent_claims_send_each_message_once(app, shop, create_order):
    shop_id = shop.id
    for _ in range(20):
        create_order(shop)
    db.session.commit()

    def send_without_shop_lock(_):
        with app.app_context():
            while send_next_notification(shop_id):
                pass

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(send_without_shop_lock, range(4)))

    texts = [entry["text"] for entry in list_recordings("messages")]
    assert len(texts) == len(set(texts)) == 20
