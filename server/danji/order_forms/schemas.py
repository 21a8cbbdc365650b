from typing import Any

from marshmallow import ValidationError, fields, post_load, validate, validates_schema

from danji.core.schemas import (
    BoundedInteger,
    RequestSchema,
    ResponseSchema,
    Text,
    Timestamp,
    check_unique,
    limit_count,
)
from danji.menu.schemas import MAX_ITEM_COUNT
from danji.order_forms.blocks import (
    CHOICE_TYPES,
    DEFAULT_MAX_LENGTHS,
    MAX_ANSWER_LENGTH,
    MAX_CHOICE_COUNT,
    MAX_QUESTION_COUNT,
    STANDARD_BLOCKS,
    Block,
    BlockType,
    Question,
    QuestionType,
)

IS_BLOCK_TYPE = validate.OneOf([member.value for member in BlockType])
IS_QUESTION_TYPE = validate.OneOf([member.value for member in QuestionType])


class QuestionSchema(ResponseSchema):
    """Requests and responses share this schema, so a request also sends every field."""

    id = fields.UUID()
    type = fields.String(validate=IS_QUESTION_TYPE)
    label = Text(80)
    help_text = Text(200, allow_blank=True, multiline=True)
    required = fields.Boolean()
    choices = fields.List(Text(40), validate=[limit_count(0, MAX_CHOICE_COUNT), check_unique])
    max_length = BoundedInteger(1, MAX_ANSWER_LENGTH, allow_none=True)
    menu_item_ids = fields.List(fields.UUID(), validate=limit_count(0, MAX_ITEM_COUNT))

    @validates_schema
    def check_choices(self, data: dict[str, Any], **kwargs: Any) -> None:
        if data["type"] in CHOICE_TYPES and not data["choices"]:
            raise ValidationError("required: a choice question needs a choice", "choices")

    @post_load
    def build_question(self, data: dict[str, Any], **kwargs: Any) -> Question:
        default_max_length = DEFAULT_MAX_LENGTHS.get(data["type"])
        return Question(
            id=str(data["id"]),
            type=data["type"],
            label=data["label"],
            help_text=data["help_text"],
            required=data["required"],
            choices=data["choices"] if data["type"] in CHOICE_TYPES else [],
            max_length=(data["max_length"] or default_max_length) if default_max_length else None,
            menu_item_ids=[str(item_id) for item_id in data["menu_item_ids"]],
        )


class FormBlockSchema(ResponseSchema):
    type = fields.String(validate=IS_BLOCK_TYPE)
    question = fields.Nested(QuestionSchema, allow_none=True)

    @validates_schema
    def check_question(self, data: Block, **kwargs: Any) -> None:
        if (data["type"] == BlockType.QUESTION) != (data["question"] is not None):
            raise ValidationError("invalid: must be set only in a question block", "question")


class FormBlocksSchema(RequestSchema):
    blocks = fields.List(fields.Nested(FormBlockSchema), required=True)

    @validates_schema
    def check_blocks(self, data: dict[str, list[Block]], **kwargs: Any) -> None:
        if any(data["blocks"].count(block) != 1 for block in STANDARD_BLOCKS):
            raise ValidationError("invalid: must have each standard block once", "blocks")
        question_ids = [block["question"]["id"] for block in data["blocks"] if block["question"]]
        if len(question_ids) != len(set(question_ids)):
            raise ValidationError("duplicate: question ids must differ", "blocks")
        if len(question_ids) > MAX_QUESTION_COUNT:
            message = f"invalid_count: must have at most {MAX_QUESTION_COUNT} questions"
            raise ValidationError(message, "blocks")


class FormPauseSchema(RequestSchema):
    is_paused = fields.Boolean(required=True)
    pause_notice = Text(300, allow_blank=True, multiline=True)


class PublishedFormSchema(ResponseSchema):
    version = fields.Integer()
    blocks = fields.List(fields.Nested(FormBlockSchema))
    is_paused = fields.Boolean()
    pause_notice = fields.String()


class OrderFormSchema(PublishedFormSchema):
    """The published form, and the owner's unpublished changes if there are any."""

    published_at = Timestamp(allow_none=True)
    draft_blocks = fields.List(fields.Nested(FormBlockSchema), allow_none=True)


class SubmittedAnswers(fields.Dict):
    """Answers by question id. `answers.py` checks each value against its question."""

    def __init__(self, **kwargs: Any) -> None:
        value_types = [{"type": "string"}, {"type": "array", "items": {"type": "string"}}]
        super().__init__(
            keys=fields.String(),
            values=fields.Raw(metadata={"oneOf": value_types}),
            validate=limit_count(0, 2 * MAX_QUESTION_COUNT),
            **kwargs,
        )


class AnswerPhotoSchema(ResponseSchema):
    id = fields.UUID()
    url = fields.String()
    thumbnail_url = fields.String(attribute="thumbnailUrl")


class AnswerSchema(ResponseSchema):
    question_id = fields.UUID(attribute="questionId")
    label = fields.String()
    type = fields.String(validate=IS_QUESTION_TYPE)
    values = fields.List(fields.String())
    photos = fields.List(fields.Nested(AnswerPhotoSchema))
