"""The structure of a form and of an answer, as stored in JSONB columns."""

from collections.abc import Iterable
from enum import StrEnum
from typing import TypedDict
from uuid import UUID

MAX_QUESTION_COUNT = 30
MAX_CHOICE_COUNT = 20
MAX_PHOTO_COUNT = 3
MAX_ANSWER_LENGTH = 1000


class BlockType(StrEnum):
    MENU = "menu"
    PICKUP = "pickup"
    NAME = "name"
    PHONE = "phone"
    QUESTION = "question"


class QuestionType(StrEnum):
    SHORT_TEXT = "shortText"
    LONG_TEXT = "longText"
    SINGLE = "single"
    CHECKBOX = "checkbox"
    DATE = "date"
    PHOTO = "photo"


CHOICE_TYPES = (QuestionType.SINGLE, QuestionType.CHECKBOX)
DEFAULT_MAX_LENGTHS: dict[str, int] = {
    QuestionType.SHORT_TEXT: 100,
    QuestionType.LONG_TEXT: MAX_ANSWER_LENGTH,
}


class Question(TypedDict):
    id: str
    type: str
    label: str
    help_text: str
    required: bool
    # Empty unless the type is in CHOICE_TYPES.
    choices: list[str]
    # None unless the type is a text type.
    max_length: int | None
    # The items for whose lines it is asked. Empty for a question asked once per order.
    menu_item_ids: list[str]


class Block(TypedDict):
    type: str
    question: Question | None


class AnswerPhoto(TypedDict):
    id: str
    url: str
    thumbnailUrl: str


class Answer(TypedDict):
    """A snapshot that outlives its question. Keys are camelCase, as in the API."""

    questionId: str
    label: str
    type: str
    # One text, date or choice; every ticked choice; or the ids of `photos`.
    values: list[str]
    photos: list[AnswerPhoto]


STANDARD_BLOCKS = tuple(
    Block(type=block_type, question=None)
    for block_type in BlockType
    if block_type is not BlockType.QUESTION
)


def select_questions(blocks: Iterable[Block], menu_item_id: UUID | None) -> dict[str, Question]:
    """Return, by id, the questions for a line of the item, or for the order when it is None."""
    questions = [block["question"] for block in blocks if block["question"]]
    if menu_item_id is None:
        return {item["id"]: item for item in questions if not item["menu_item_ids"]}
    return {item["id"]: item for item in questions if str(menu_item_id) in item["menu_item_ids"]}
