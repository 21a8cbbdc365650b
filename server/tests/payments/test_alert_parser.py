"""The alerts in alerts.json and alert_layouts.json are synthetic and model-labelled."""

import json
import unicodedata
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from danji.payments.alert_parser import MAX_TEXT_LENGTH, DepositAlert, SkipReason, parse_alerts


def load_cases(file_name):
    return json.loads(Path(__file__).with_name(file_name).read_text(encoding="utf-8"))


# Every pair of these is also tested pasted together.
CASES = load_cases("alerts.json")
ALL_CASES = CASES + load_cases("alert_layouts.json")
WORDS = sorted({word for case in ALL_CASES for word in case["text"].split(" ")})


def list_deposits(text):
    return [
        {"depositorName": alert.depositor_name, "amount": alert.amount}
        for alert in parse_alerts(text)
        if isinstance(alert, DepositAlert)
    ]


@pytest.mark.parametrize("case", ALL_CASES)
def test_alert_yields_its_labelled_deposit(case):
    assert list_deposits(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", ALL_CASES)
def test_deposit_keeps_enough_text_to_be_read_again(case):
    deposits = [alert for alert in parse_alerts(case["text"]) if isinstance(alert, DepositAlert)]

    assert [parse_alerts(deposit.text) for deposit in deposits] == [[item] for item in deposits]


@pytest.mark.parametrize("separator", ["\n", "\n\n"])
def test_any_two_alerts_pasted_together_yield_both_deposits(separator):
    misread_texts = [
        text
        for first in CASES
        for second in CASES
        if list_deposits(text := first["text"] + separator + second["text"])
        != first["expected"] + second["expected"]
    ]

    assert misread_texts == []


@pytest.mark.parametrize(
    ("text", "expected_reason"),
    [
        ("신한 01/11 14:20 출금 52,000 잔액 993,000 오세빈", SkipReason.WITHDRAWAL),
        ("[KB]01/11 14:20 잔액 1,045,000원", SkipReason.BALANCE_ONLY),
        ("45,000원 입금해 주세요", SkipReason.NOT_A_PAYMENT),
        ("안녕하세요", SkipReason.UNREADABLE),
    ],
)
def test_text_that_is_no_deposit_is_skipped_with_a_reason(text, expected_reason):
    assert [alert.reason for alert in parse_alerts(text)] == [expected_reason]


@given(
    case=st.sampled_from(ALL_CASES),
    line_break=st.sampled_from(["\n", "\r\n", " \n"]),
    space=st.sampled_from([" ", "  ", "\u00a0", "\u3000"]),
    form=st.sampled_from(["NFC", "NFD"]),
)
def test_line_breaks_spaces_and_normal_form_do_not_change_the_result(case, line_break, space, form):
    text = unicodedata.normalize(form, case["text"].replace(" ", space).replace("\n", line_break))

    assert parse_alerts(text) == parse_alerts(case["text"])


@pytest.mark.parametrize("case", ALL_CASES)
def test_double_spacing_does_not_change_the_result(case):
    assert parse_alerts(case["text"].replace("\n", "\n\n")) == parse_alerts(case["text"])


@pytest.mark.parametrize("remark", ["안녕하세요", "입금했어요 확인 부탁드려요", "김민지"])
@pytest.mark.parametrize("template", ["{remark}\n\n{alert}", "{alert}\n\n{remark}"])
def test_remark_beside_an_alert_is_not_part_of_it(remark, template):
    text = template.format(remark=remark, alert="한도윤님이 80,000원을 보냈어요")

    assert list_deposits(text) == [{"depositorName": "한도윤", "amount": 80000}]


@given(st.text(max_size=MAX_TEXT_LENGTH) | st.lists(st.sampled_from(WORDS)).map(" ".join))
def test_any_text_yields_only_positive_amounts(text):
    assert all(deposit["amount"] > 0 for deposit in list_deposits(text))


@given(st.lists(st.sampled_from([case["text"] for case in CASES])).map("\n".join))
def test_text_of_a_deposit_reads_as_the_same_deposit(text):
    for alert in parse_alerts(text):
        if isinstance(alert, DepositAlert):
            assert parse_alerts(alert.text) == [alert]
