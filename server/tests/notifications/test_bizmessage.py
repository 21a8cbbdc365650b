import base64
from dataclasses import replace
from threading import Event

import httpx
import pytest
from pydantic import SecretStr, ValidationError
from pytest_httpserver import HTTPServer
from werkzeug import Response

from danji.notifications.bizmessage.provider import BizMessageProvider, create_bizmessage_provider
from danji.notifications.provider import OutboundMessage, Outcome, ProviderError
from tests.notifications.bizmessage_mock import (
    CLIENT_ID,
    CLIENT_SECRET,
    SENDER_KEY,
    BizMessageMock,
    build_response,
)

ALIMTALK = OutboundMessage("attempt-1", "+821000000001", "김하나님, 확정되었습니다.", "CONFIRMED")
SMS = replace(ALIMTALK, template_code=None)


@pytest.fixture
def provider(bizmessage):
    bizmessage.add_template("CONFIRMED", "#{customerName}님, 확정되었습니다.")
    return BizMessageProvider(bizmessage.settings)


def fetch_outcomes(provider):
    return [result.outcome for result in provider.fetch_results().results]


def test_alimtalk_request_has_the_documented_fields(provider, bizmessage):
    provider.send_message(ALIMTALK)

    assert bizmessage.messages == [
        {
            "cid": "attempt-1",
            "message_type": "AT",
            "sender_key": SENDER_KEY,
            "sender_no": "0200000002",
            "template_code": "CONFIRMED",
            "phone_number": "01000000001",
            "message": "김하나님, 확정되었습니다.",
            "fall_back_yn": False,
        }
    ]


def test_code_100_is_accepted_and_only_the_polled_result_is_delivered(provider):
    assert provider.send_message(ALIMTALK).outcome is Outcome.ACCEPTED
    assert fetch_outcomes(provider) == [Outcome.DELIVERED]


@pytest.mark.parametrize(
    ("kakao_code", "expected"),
    [
        ("3019", Outcome.UNDELIVERABLE),
        ("KKO_3008", Outcome.INVALID_NUMBER),
        ("3005", Outcome.UNKNOWN),
    ],
)
def test_accepted_message_can_fail_in_the_polled_result(provider, bizmessage, kakao_code, expected):
    bizmessage.kakao_code_by_phone["01000000001"] = kakao_code

    provider.send_message(ALIMTALK)

    assert fetch_outcomes(provider) == [expected]


def test_text_that_differs_from_the_template_is_undeliverable(provider):
    provider.send_message(replace(ALIMTALK, text="다른 문구"))

    [result] = provider.fetch_results().results
    assert (result.outcome, result.provider_code) == (Outcome.UNDELIVERABLE, "3016")


def test_results_repeat_until_acknowledged(provider):
    provider.send_message(ALIMTALK)
    first_batch = provider.fetch_results()
    second_batch = provider.fetch_results()

    provider.acknowledge_results(second_batch.id)

    assert second_batch.results == first_batch.results
    assert provider.fetch_results() is None


def test_refused_acknowledgement_raises_despite_http_200(provider):
    with pytest.raises(ProviderError, match="code=410"):
        provider.acknowledge_results("unknown-group")


def test_repeated_attempt_id_sends_twice(provider):
    provider.send_message(ALIMTALK)
    provider.send_message(ALIMTALK)

    assert fetch_outcomes(provider) == [Outcome.DELIVERED, Outcome.DELIVERED]


@pytest.mark.parametrize(("syllable_count", "expected_type"), [(45, "SM"), (46, "LM")])
def test_sms_above_90_bytes_is_sent_as_lms(provider, bizmessage, syllable_count, expected_type):
    provider.send_message(replace(SMS, text="가" * syllable_count))

    assert bizmessage.messages[0]["message_type"] == expected_type
    assert fetch_outcomes(provider) == [Outcome.DELIVERED]


@pytest.mark.parametrize(
    ("response", "expected"),
    [
        (build_response({"code": "200"}), Outcome.DELIVERED),
        (build_response({"code": "410", "result": {"detail_code": "ERR11000"}}), Outcome.OPTED_OUT),
        (build_response({"code": "API_402"}), Outcome.UNAVAILABLE),
        (build_response({"code": "500"}), Outcome.UNKNOWN),
        (Response("Too Many Requests", 429), Outcome.UNAVAILABLE),
        (Response("<html>Bad Gateway</html>", 502), Outcome.UNKNOWN),
    ],
)
def test_send_response_determines_the_outcome(provider, bizmessage, response, expected):
    bizmessage.on_send = lambda message: response

    assert provider.send_message(ALIMTALK).outcome is expected


def test_read_timeout_is_unknown_and_not_retried(bizmessage):
    has_timed_out = Event()
    provider = BizMessageProvider(bizmessage.settings.model_copy(update={"timeout_seconds": 1}))
    bizmessage.on_send = lambda message: has_timed_out.wait(10) and None

    result = provider.send_message(SMS)
    has_timed_out.set()

    assert result.outcome is Outcome.UNKNOWN
    assert len(bizmessage.messages) == 1


def test_refused_connection_is_unavailable():
    with HTTPServer("127.0.0.1") as server:
        provider = BizMessageProvider(BizMessageMock(server).settings)
        provider.fetch_results()

    assert provider.send_message(ALIMTALK).outcome is Outcome.UNAVAILABLE


def test_token_is_reused(provider, bizmessage):
    provider.send_message(ALIMTALK)
    provider.send_message(SMS)

    assert len(bizmessage.tokens) == 1


def test_revoked_token_is_replaced_and_the_message_is_sent_once(provider, bizmessage):
    provider.fetch_results()
    bizmessage.tokens.clear()

    assert provider.send_message(ALIMTALK).outcome is Outcome.ACCEPTED
    assert len(bizmessage.messages) == 1


def test_wrong_client_secret_is_unavailable(bizmessage):
    settings = bizmessage.settings.model_copy(update={"client_secret": SecretStr("wrong")})

    assert BizMessageProvider(settings).send_message(SMS).outcome is Outcome.UNAVAILABLE


def test_adapter_is_absent_without_a_base_url(monkeypatch):
    monkeypatch.delenv("BIZMESSAGE_BASE_URL", raising=False)

    assert create_bizmessage_provider() is None


def test_incomplete_configuration_names_the_missing_variable(bizmessage, monkeypatch):
    for name, value in bizmessage.variables.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv("BIZMESSAGE_SENDER_KEY")

    with pytest.raises(ValidationError, match="BIZMESSAGE_SENDER_KEY"):
        create_bizmessage_provider()


def test_mock_rejects_base64_credentials(bizmessage):
    credentials = base64.b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()

    response = httpx.post(
        f"{bizmessage.settings.base_url}/v2/oauth/token",
        headers={"Authorization": f"Basic {credentials}"},
        data={"grant_type": "client_credentials"},
    )

    assert response.status_code == 401
