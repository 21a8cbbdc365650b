"""The demo shops' published order form."""

from functools import partial
from uuid import uuid4

from danji.menu.models import MenuItem
from danji.order_forms.blocks import STANDARD_BLOCKS, Block, BlockType, Question, QuestionType
from danji.order_forms.service import publish_form
from danji.shops.models import Shop
from dev.demo.localization import localize


def publish_demo_form(shop: Shop, menu: dict[str, MenuItem]) -> dict[str, Question]:
    """Publish the form and return its questions by name."""
    translate = partial(localize, shop)
    lettering_cake_ids = [str(menu["lettering-cake"].id)]
    questions: dict[str, Question] = {
        "lettering": {
            **build_question(QuestionType.SHORT_TEXT, translate("Lettering", "레터링 문구")),
            "help_text": translate(
                "We pipe it exactly as you type it.", "적어 주신 그대로 써 드려요."
            ),
            "required": True,
            "max_length": 40,
            "menu_item_ids": lettering_cake_ids,
        },
        "photo": {
            **build_question(QuestionType.PHOTO, translate("Reference photo", "참고 사진")),
            "help_text": translate(
                "A design or colour that you like.", "원하는 디자인이나 색감이요."
            ),
            "menu_item_ids": lettering_cake_ids,
        },
        "extras": {
            **build_question(QuestionType.CHECKBOX, translate("Free extras", "필요한 것")),
            "choices": [
                translate("Candles", "초"),
                translate("Cake knife", "칼"),
                translate("Ice pack", "보냉팩"),
            ],
        },
        "requests": {
            **build_question(QuestionType.LONG_TEXT, translate("Anything else?", "요청 사항")),
            "max_length": 300,
        },
    }
    blocks = [Block(type=BlockType.QUESTION, question=question) for question in questions.values()]
    menu_block, *other_blocks = STANDARD_BLOCKS
    publish_form(shop, [menu_block, *blocks[:2], *other_blocks, *blocks[2:]])
    return questions


def build_question(question_type: QuestionType, label: str) -> Question:
    return Question(
        id=str(uuid4()),
        type=question_type,
        label=label,
        help_text="",
        required=False,
        choices=[],
        max_length=None,
        menu_item_ids=[],
    )
