"""Turns the answers submitted with an order into snapshots."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from uuid import UUID

from danji.core.errors import ConflictError, FieldError, InvalidFieldsError
from danji.order_forms.answer_values import is_blank, parse_answer
from danji.order_forms.blocks import Answer, Question, select_questions
from danji.order_forms.service import get_form_version
from danji.shops.models import Shop

AnswerValues = Mapping[str, object]
"""Submitted values by question id."""

CHANGE_CODES_BY_ERROR_CODE = {
    "required": "question_now_required",
    "invalid_choice": "choice_removed",
    "too_long": "length_limit_reduced",
}


@dataclass(frozen=True)
class ResolvedAnswers:
    order: list[Answer]
    lines: list[list[Answer]]


def resolve_customer_answers(
    shop: Shop,
    form_version: int | None,
    answers: AnswerValues,
    lines: Sequence[tuple[UUID, AnswerValues]] = (),
) -> ResolvedAnswers:
    """Check the answers against the version that the customer saw, then against the newest.

    Snapshots come from the version seen, so an answer to a question that was since removed or
    reworded is kept as given. `form_version` None means the newest version.
    """
    newest_version = get_form_version(shop)
    is_outdated = form_version not in (None, newest_version.number)
    seen_version = get_form_version(shop, form_version) if is_outdated else newest_version

    scopes: list[tuple[str, UUID | None, AnswerValues]] = [("answers", None, answers)]
    scopes += [(f"items.{index}.answers", *line) for index, line in enumerate(lines)]
    results: list[list[Answer | FieldError]] = []
    changes: list[FieldError] = []
    for path, menu_item_id, values in scopes:
        seen_questions = select_questions(seen_version.blocks, menu_item_id)
        newest_questions = select_questions(newest_version.blocks, menu_item_id)
        results.append(list(parse_answers(shop, seen_questions, values, path)))
        changes += find_changes(shop, seen_questions, newest_questions, values, path)

    raise_field_errors(result for scope_results in results for result in scope_results)
    if changes:
        message = f"form version {form_version} was replaced by {newest_version.number}"
        raise ConflictError(message, *changes, code="form_changed")
    order_answers, *line_answers = map(select_answers, results)
    return ResolvedAnswers(order_answers, line_answers)


def resolve_owner_answers(
    shop: Shop,
    answers: AnswerValues,
    menu_item_id: UUID | None = None,
    existing: Sequence[Answer] = (),
    path: str = "answers",
) -> list[Answer]:
    """Apply an owner's answers to the `existing` snapshots. No question is required.

    A snapshot stays as it is when `answers` omits or repeats its value; a blank value removes it.
    """
    snapshots = {answer["questionId"]: answer for answer in existing}
    changed_values = {
        question_id: value
        for question_id, value in answers.items()
        if question_id not in snapshots or snapshots[question_id]["values"] not in (value, [value])
    }
    if not changed_values:
        return list(existing)

    questions = select_questions(get_form_version(shop).blocks, menu_item_id)
    optional_questions: dict[str, Question] = {
        question_id: {**question, "required": False} for question_id, question in questions.items()
    }
    results = list(parse_answers(shop, optional_questions, changed_values, path))
    raise_field_errors(results)
    snapshots |= {answer["questionId"]: answer for answer in select_answers(results)}
    removed_ids = {key for key, value in changed_values.items() if is_blank(value)}
    return [answer for key, answer in snapshots.items() if key not in removed_ids]


def parse_answers(
    shop: Shop, questions: dict[str, Question], values: AnswerValues, path: str
) -> Iterator[Answer | FieldError]:
    for question_id, question in questions.items():
        value = values.get(question_id)
        if result := parse_answer(shop.id, question, value, f"{path}.{question_id}"):
            yield result
    for question_id, value in values.items():
        if question_id not in questions and not is_blank(value):
            yield FieldError(f"{path}.{question_id}", "unknown_question", "is not on the form")


def find_changes(
    shop: Shop,
    seen_questions: dict[str, Question],
    newest_questions: dict[str, Question],
    values: AnswerValues,
    path: str,
) -> Iterator[FieldError]:
    """Name each new or edited question that the submitted values do not satisfy."""
    for question_id, question in newest_questions.items():
        seen_question = seen_questions.get(question_id)
        if question == seen_question:
            continue
        error = parse_answer(shop.id, question, values.get(question_id), f"{path}.{question_id}")
        if not isinstance(error, FieldError):
            continue
        if seen_question is None:
            code = "question_added"
        elif seen_question["type"] != question["type"]:
            code = "question_type_changed"
        else:
            code = CHANGE_CODES_BY_ERROR_CODE.get(error.code, error.code)
        yield FieldError(error.path, code, f"{question['label']!r} {error.message}")


def raise_field_errors(results: Iterable[Answer | FieldError]) -> None:
    if errors := [result for result in results if isinstance(result, FieldError)]:
        raise InvalidFieldsError(*errors)


def select_answers(results: Iterable[Answer | FieldError]) -> list[Answer]:
    return [result for result in results if not isinstance(result, FieldError)]
