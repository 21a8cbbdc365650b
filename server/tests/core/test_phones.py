import pytest

from danji.core.phones import parse_korean_phone, parse_mobile_phone


@pytest.mark.parametrize(
    "text",
    [
        "010-5550-0142",
        "01055500142",
        "010 5550 0142",
        "010.5550.0142",
        "(010) 5550–0142",
        "０１０－５５５０－０１４２",
        "+82 10-5550-0142",
        "+82 010-5550-0142",
        "821055500142",
    ],
)
def test_common_formats_yield_one_mobile_number(text):
    assert parse_mobile_phone(text) == "+821055500142"


@pytest.mark.parametrize("text", ["", "010-555-0142", "02-555-0100", "+1 202 555 0142", "phone"])
def test_other_text_is_not_a_mobile_number(text):
    assert parse_mobile_phone(text) is None


@pytest.mark.parametrize(
    ("text", "expected_phone"),
    [
        ("02-555-0100", "+8225550100"),
        ("070-5550-0100", "+827055500100"),
        ("1588-0100", "+8215880100"),
        ("0507-1355-0100", "+8250713550100"),
    ],
)
def test_shop_phone_can_be_a_business_number(text, expected_phone):
    assert parse_korean_phone(text) == expected_phone
