"""Characters that messaging apps and keyboards add must not change what a text says."""

import pytest

from danji.core.text import normalize_text
from danji.inbox.contacts import find_mobile_phone
from danji.payments.alert_parser import parse_alerts

ALERT = "신한 {} {} 입금 52,000 잔액 {} 오세빈"
ALERT_VALUES = ["01/11", "14:20", "1,045,000"]


@pytest.mark.parametrize(
    "name", ["\u2068김 서연\u2069", "김\u3164서연\u3164", "김 서\u00ad연\u2800", "\ufffc김 서연"]
)
def test_name_loses_its_invisible_characters(name):
    assert normalize_text(name) == "김 서연"


def test_alert_with_direction_isolates_is_recognized_as_a_copy():
    [original] = parse_alerts(ALERT.format(*ALERT_VALUES))

    [copy] = parse_alerts(ALERT.format(*(f"\u2068{value}\u2069" for value in ALERT_VALUES)))

    assert copy.fingerprint == original.fingerprint


@pytest.mark.parametrize("separator", ["\u2013", "\u3161", "\u00a0", "\uff0d"])
def test_phone_in_a_chat_is_found_with_any_separator(separator):
    phone = separator.join(["010", "5550", "0142"])

    assert find_mobile_phone(f"연락처는 {phone} 입니다") == "+821055500142"
