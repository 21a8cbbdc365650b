"""Checks one submitted value against its question."""

from typing import Any
from uuid import UUID

from marshmallow import ValidationError, fields, validate

from danji.core.error_handlers import flatten_messages
from danji.core.errors import FieldError
from danji.core.media_urls import get_image_url, get_thumbnail_url
from danji.core.schemas import Text, check_unique, limit_count
from danji.media.service import are_shop_images
from danji.order_forms.blocks import (
    MAX_ANSWER_LENGTH,
    MAX_CHOICE_COUNT,
    MAX_PHOTO_COUNT,
    Answer,
    AnswerPhoto,
    Question,
    QuestionType,
)


def is_blank(value: object) -> bool:
    return value is None or value == [] or (isinstance(value, str) and not value.strip())


def parse_answer(
    shop_id: UUID, question: Question, value: object, path: str
) -> Answer | FieldError | None:
    """Return the snapshot of `value`, the reason to refuse it, or None if it may stay blank."""
    try:
        parsed: Any = "" if is_blank(value) else build_field(question).deserialize(value)
    except ValidationError as error:
        first_error = next(flatten_messages(error.messages))
        return FieldError(path, first_error.code, first_error.message)
    if not parsed:
        return FieldError(path, "required", "must be answered") if question["required"] else None

    photo_ids: list[UUID] = parsed if question["type"] == QuestionType.PHOTO else []
    if not are_shop_images(shop_id, photo_ids):
        return FieldError(path, "unknown_photo", "names an image that does not exist")
    return Answer(
        questionId=question["id"],
        label=question["label"],
        type=question["type"],
        values=[str(entry) for entry in (parsed if isinstance(parsed, list) else [parsed])],
        photos=[build_photo(shop_id, photo_id) for photo_id in photo_ids],
    )


def build_field(question: Question) -> fields.Field[Any]:
    is_choice = validate.OneOf(question["choices"], error="invalid_choice: is not a listed choice")
    match question["type"]:
        case QuestionType.SINGLE:
            return Text(MAX_ANSWER_LENGTH, validate=is_choice)
        case QuestionType.CHECKBOX:
            return fields.List(
                Text(MAX_ANSWER_LENGTH, validate=is_choice),
                validate=[limit_count(0, MAX_CHOICE_COUNT), check_unique],
            )
        case QuestionType.DATE:
            return fields.Date()
        case QuestionType.PHOTO:
            return fields.List(
                fields.UUID(), validate=[limit_count(0, MAX_PHOTO_COUNT), check_unique]
            )
        case _:
            max_length = question["max_length"] or MAX_ANSWER_LENGTH
            return Text(max_length, allow_blank=True, multiline=True)


def build_photo(shop_id: UUID, photo_id: UUID) -> AnswerPhoto:
    return AnswerPhoto(
        id=str(photo_id),
        url=get_image_url(shop_id, photo_id),
        thumbnailUrl=get_thumbnail_url(shop_id, photo_id),
    )
