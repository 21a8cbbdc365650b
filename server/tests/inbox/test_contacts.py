import pytest

from danji.inbox.contacts import find_mobile_phone


@pytest.mark.parametrize(
    "text",
    [
        "번호는01055500177입니다",
        "윤수아 010 5550 0177 15:30",
        "010.5550.0177\n1월 16일",
        "call +82 10-5550-0177",
    ],
)
def test_finds_a_mobile_number_in_chat_text(text):
    assert find_mobile_phone(text) == "+821055500177"


@pytest.mark.parametrize("text", ["02-555-0100", "계좌 110-010-5550-0177", "32,000원"])
def test_ignores_numbers_that_are_not_mobile_numbers(text):
    assert find_mobile_phone(text) is None
