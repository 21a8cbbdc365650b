from uuid import uuid4

import pytest

from danji.menu.models import MenuItem, OptionChoice, OptionGroup
from danji.order_drafts.menu_matching import match_menu


def build_item(name, *choice_names_by_group):
    groups = [
        OptionGroup(multi=False, max_picks=1, choices=[OptionChoice(name=name) for name in names])
        for names in choice_names_by_group
    ]
    return MenuItem(id=uuid4(), name=name, option_groups=groups)


SIZES = ["1호 (15cm)", "2호 (18cm)"]
MENU = [
    build_item("레터링 케이크", SIZES, ["바닐라", "초코", "얼그레이"]),
    build_item("딸기 케이크", SIZES),
    build_item("초콜릿 케이크", SIZES),
    build_item("마카롱 박스", ["6개", "12개"]),
    build_item("Matcha cake", ["15 cm", "18 cm"]),
]


@pytest.mark.parametrize(
    ("text", "expected_lines"),
    [
        ("딸기케익 2호 주세요", [("딸기 케이크", 1, ["2호 (18cm)"])]),
        ("18 cm 딸기 케이크 두 개", [("딸기 케이크", 2, ["2호 (18cm)"])]),
        ("딸기 케이크 1호, 초 3개", [("딸기 케이크", 1, ["1호 (15cm)"])]),
        ("마카롱 12개 2박스", [("마카롱 박스", 2, ["12개"])]),
        ("1호\n얼그레이", [("레터링 케이크", 1, ["1호 (15cm)", "얼그레이"])]),
        ("딸기 케이크 말고 초코 케이크요", [("초콜릿 케이크", 1, [])]),
        ("딸기 케이크 1호나 2호", [("딸기 케이크", 1, [])]),
        ("two matcha cakes, 18cm", [("Matcha cake", 2, ["18 cm"])]),
        (
            "딸기 케이크 1호랑 초코 케이크 2호",
            [("딸기 케이크", 1, ["1호 (15cm)"]), ("초콜릿 케이크", 1, ["2호 (18cm)"])],
        ),
        ("1호 하나요", []),
    ],
)
def test_text_yields_its_menu_lines(text, expected_lines):
    lines = match_menu(text, MENU)

    assert [
        (line.menu_item.name, line.qty, [choice.name for choice in line.choices]) for line in lines
    ] == expected_lines
