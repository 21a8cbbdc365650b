"""The messages in menu_cases.json are synthetic and model-labelled."""

import json
from pathlib import Path
from uuid import uuid4

import pytest

from danji.menu.models import MenuItem, OptionChoice, OptionGroup
from danji.order_drafts.parser import ChatMessage, parse_messages
from danji.shops.models import Language, Shop
from dev.demo.menus import build_items
from tests.fixtures.app import NOW

CASES = json.loads(Path(__file__).with_name("menu_cases.json").read_text(encoding="utf-8"))


def build_group(group):
    choices = [OptionChoice(name=choice.name) for choice in group.choices]
    return OptionGroup(multi=group.multi, max_picks=group.max_picks, choices=choices)


def build_demo_menu(language):
    return [
        MenuItem(
            id=uuid4(),
            name=values["name"],
            option_groups=[build_group(group) for group in values.get("option_groups", [])],
        )
        for values in build_items(Shop(language=Language(language))).values()
    ]


@pytest.mark.parametrize("case", CASES)
def test_messages_yield_their_labelled_lines(case):
    messages = [ChatMessage(text, NOW) for text in case["texts"]]

    lines = parse_messages(messages, build_demo_menu(case["language"])).lines

    assert [
        [line.menu_item.name, line.qty, [choice.name for choice in line.choices]] for line in lines
    ] == case["expected"]
