"""The messages in cases/ are synthetic and model-labelled.

A case's `missedFields` are stated in its text, but no rule reads them, so they must stay empty.
"""

import json
import unicodedata
from datetime import datetime
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from danji.order_drafts.findings import EmptyReason
from danji.order_drafts.parser import MAX_TEXT_LENGTH, ChatMessage, OrderDraft, parse_messages
from tests.fixtures.app import NOW

CASES = [
    case
    for path in sorted(Path(__file__).parent.glob("cases/*.json"))
    for case in json.loads(path.read_text(encoding="utf-8"))
]
WORDS = sorted({word for case in CASES for word in case["text"].split(" ")})


def parse_order_text(text, received_at):
    return parse_messages([ChatMessage(text, received_at)])


def list_texts(case):
    return [*case.get("earlierTexts", []), case["text"]]


def get_expected_fields(case):
    return case["expected"] | dict.fromkeys(case.get("missedFields", []))


def extract_fields(texts, received_at):
    draft = parse_messages(
        [ChatMessage(text, datetime.fromisoformat(received_at)) for text in texts]
    )
    pickup_date, pickup_time = draft.pickup_date.value, draft.pickup_time.value
    return {
        "customerName": draft.customer_name.value,
        "phone": draft.phone.value,
        "pickupDate": pickup_date and pickup_date.isoformat(),
        "pickupTime": pickup_time and pickup_time.strftime("%H:%M"),
        "lettering": draft.lettering.value,
    }


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["id"])
def test_message_yields_its_labelled_fields(case):
    assert extract_fields(list_texts(case), case["receivedAt"]) == get_expected_fields(case)


@pytest.mark.parametrize(
    ("text", "received_at", "expected_reason"),
    [
        ("픽업: 1월 21일 (금)", "2027-01-11T10:00+09:00", EmptyReason.WEEKDAY_MISMATCH),
        ("픽업: 내일", "2027-01-11T00:40+09:00", EmptyReason.AFTER_MIDNIGHT),
        ("픽업: 다음 주 토요일", "2027-01-10T15:00+09:00", EmptyReason.AMBIGUOUS_WEEK),
        ("픽업: 1월 5일", "2027-01-11T10:00+09:00", EmptyReason.PAST_DATE),
        ("픽업: 15일 또는 16일", "2027-01-11T10:00+09:00", EmptyReason.SEVERAL_VALUES),
        ("픽업: 4월 둘째 주 월요일", "2027-01-11T10:00+09:00", EmptyReason.AMBIGUOUS_WEEK),
    ],
)
def test_ambiguous_date_has_a_reason(text, received_at, expected_reason):
    draft = parse_order_text(text, datetime.fromisoformat(received_at))

    assert draft.pickup_date.reason is expected_reason


def test_relative_date_is_counted_from_the_day_in_seoul():
    fields = extract_fields(["픽업: 내일"], "2027-01-11T23:00:00+00:00")

    assert fields["pickupDate"] == "2027-01-13"


def test_letter_that_matches_ascii_case_insensitively_is_read_as_ascii():
    fields = extract_fields(["Pickup: frıday at ſix"], "2027-01-11T10:00+09:00")

    assert (fields["pickupDate"], fields["pickupTime"]) == ("2027-01-15", "18:00")


@given(
    case=st.sampled_from(CASES),
    line_break=st.sampled_from(["\n", "\r\n", " \n"]),
    space=st.sampled_from([" ", "  ", "\u00a0", "\u3000"]),
    form=st.sampled_from(["NFC", "NFD"]),
)
def test_line_breaks_spaces_and_normal_form_do_not_change_the_result(case, line_break, space, form):
    texts = [
        unicodedata.normalize(form, text.replace(" ", space).replace("\n", line_break))
        for text in list_texts(case)
    ]

    assert extract_fields(texts, case["receivedAt"]) == get_expected_fields(case)


@given(st.text(max_size=MAX_TEXT_LENGTH) | st.lists(st.sampled_from(WORDS)).map(" ".join))
def test_any_text_yields_a_draft(text):
    assert isinstance(parse_order_text(text, NOW), OrderDraft)
