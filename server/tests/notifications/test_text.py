from datetime import UTC, datetime

import pytest
from hypothesis import given
from hypothesis import strategies as st

from danji.notifications.default_templates import DEFAULT_BODIES
from danji.notifications.enums import Trigger
from danji.notifications.placeholders import (
    find_unknown_placeholders,
    format_pickup_time,
    render_body,
)
from danji.notifications.sms import convert_to_sms_text, count_sms_bytes


def test_unknown_placeholders_are_named_once_each():
    body = "{customerName} {고객명} {Total} {고객명}"

    assert find_unknown_placeholders(body) == ["{고객명}", "{Total}"]


def test_placeholder_inside_a_value_is_not_expanded():
    values = {"customerName": r"{bankInfo} \1", "bankInfo": "110-123"}

    assert render_body("{customerName}님", values) == r"{bankInfo} \1님"


@pytest.mark.parametrize(
    ("language", "expected"), [("ko", "1월 17일(일) 00:30"), ("en", "Sun, Jan 17 at 00:30")]
)
def test_pickup_time_is_formatted_in_seoul_time(language, expected):
    assert format_pickup_time(datetime(2027, 1, 16, 15, 30, tzinfo=UTC), language) == expected


@pytest.mark.parametrize("language", ["ko", "en"])
@pytest.mark.parametrize("trigger", Trigger)
def test_default_body_is_valid_and_encodable_as_sms(language, trigger):
    body = DEFAULT_BODIES[language][trigger]

    assert find_unknown_placeholders(body) == []
    assert convert_to_sms_text(body) == body


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("₩32,000", "￦32,000"),
        ("14:00–15:00", "14:00-15:00"),
        ("생일 축하해🎂👨‍👩‍👧", "생일 축하해"),
        ("사랑해❤️", "사랑해♥"),
        ("Café Crème", "Cafe Creme"),
        ("똠얌", "?얌"),
    ],
)
def test_unencodable_characters_are_replaced(text, expected):
    assert convert_to_sms_text(text) == expected


@given(st.text())
def test_any_text_converts_to_at_most_two_bytes_per_character(text):
    sms_text = convert_to_sms_text(text)

    assert count_sms_bytes(sms_text) <= 2 * len(sms_text)
