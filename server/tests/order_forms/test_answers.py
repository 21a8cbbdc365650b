import unicodedata
from uuid import uuid4

import pytest

from danji.core.errors import ApiError
from danji.order_forms.answers import resolve_customer_answers, resolve_owner_answers
from tests.fixtures.order_forms import build_question

COLOURS = ["Pink", "Blue"]


def build_fixed_question(**values):
    return build_question(id="q", **values)


def capture_error_codes(resolve, *arguments, **options):
    """Return the error code and {path: code} that `resolve` raises."""
    with pytest.raises(ApiError) as exception_info:
        resolve(*arguments, **options)
    error = exception_info.value
    return error.code, {field_error.path: field_error.code for field_error in error.field_errors}


@pytest.mark.parametrize(
    ("question", "value", "expected_values"),
    [
        (build_fixed_question(), " Happy\r\nBIRTHDAY 👨‍👩‍👧 ", ["Happy\nBIRTHDAY 👨‍👩‍👧"]),
        (build_fixed_question(max_length=2), unicodedata.normalize("NFD", "축하"), ["축하"]),
        (build_fixed_question(type="longText"), "<b>{total}</b>", ["<b>{total}</b>"]),
        (build_fixed_question(type="single", choices=COLOURS), "Blue", ["Blue"]),
        (build_fixed_question(type="checkbox", choices=COLOURS), COLOURS, COLOURS),
        (build_fixed_question(type="date"), "1965-03-02", ["1965-03-02"]),
    ],
)
def test_valid_answer_is_stored(shop, publish_questions, question, value, expected_values):
    version = publish_questions(shop, question)

    [answer] = resolve_customer_answers(shop, version, {"q": value}).order

    assert (answer["label"], answer["values"]) == ("Lettering", expected_values)


@pytest.mark.parametrize(
    ("question", "value", "expected_code"),
    [
        (build_fixed_question(required=True), " \u200b", "required"),
        (build_fixed_question(type="checkbox", choices=COLOURS, required=True), [], "required"),
        (build_fixed_question(max_length=2), "축하해", "too_long"),
        (build_fixed_question(), "a\x00", "invalid_characters"),
        (build_fixed_question(), ["text"], "invalid"),
        (build_fixed_question(type="single", choices=COLOURS), "Green", "invalid_choice"),
        (
            build_fixed_question(type="checkbox", choices=COLOURS),
            ["Pink", "Green"],
            "invalid_choice",
        ),
        (build_fixed_question(type="checkbox", choices=COLOURS), ["Pink", "Pink"], "duplicate"),
        (build_fixed_question(type="date"), "2027-02-30", "invalid"),
        (build_fixed_question(type="photo"), [str(uuid4()) for _ in range(4)], "invalid_count"),
        (build_question(), "text", "unknown_question"),
    ],
)
def test_invalid_answer_is_refused(shop, publish_questions, question, value, expected_code):
    version = publish_questions(shop, question)

    error_codes = capture_error_codes(resolve_customer_answers, shop, version, {"q": value})

    assert error_codes == ("invalid_fields", {"answers.q": expected_code})


def test_photo_answer_contains_the_image_url(shop, publish_questions, create_media):
    version = publish_questions(shop, build_fixed_question(type="photo"))
    media = create_media(shop)

    [answer] = resolve_customer_answers(shop, version, {"q": [str(media.id)]}).order

    assert [photo["url"] for photo in answer["photos"]] == [media.url]


def test_photo_of_another_shop_is_refused(shop, publish_questions, create_shop, create_media):
    version = publish_questions(shop, build_fixed_question(type="photo"))
    answers = {"q": [str(create_media(create_shop()).id)]}

    _, errors = capture_error_codes(resolve_customer_answers, shop, version, answers)

    assert errors == {"answers.q": "unknown_photo"}


def test_each_line_has_its_own_answer(shop, cake, publish_questions):
    version = publish_questions(shop, build_fixed_question(menu_item_ids=[str(cake.id)]))
    lines = [(cake.id, {"q": "Mum"}), (cake.id, {"q": "Dad"})]

    resolved = resolve_customer_answers(shop, version, {}, lines)

    assert [answers[0]["values"] for answers in resolved.lines] == [["Mum"], ["Dad"]]


def test_item_question_is_required_only_for_lines_of_its_item(shop, cake, publish_questions):
    version = publish_questions(
        shop, build_fixed_question(required=True, menu_item_ids=[str(cake.id)])
    )
    lines = [(uuid4(), {}), (cake.id, {})]

    _, errors = capture_error_codes(resolve_customer_answers, shop, version, {}, lines)

    assert errors == {"items.1.answers.q": "required"}


@pytest.mark.parametrize(
    "new_questions",
    [
        [],
        [build_fixed_question(label="Message")],
        [build_fixed_question(), build_question(label="Optional")],
    ],
)
def test_compatible_republication_keeps_the_answer_as_given(shop, publish_questions, new_questions):
    seen_version = publish_questions(shop, build_fixed_question())
    publish_questions(shop, *new_questions)

    [answer] = resolve_customer_answers(shop, seen_version, {"q": "Mum"}).order

    assert (answer["label"], answer["values"]) == ("Lettering", ["Mum"])


@pytest.mark.parametrize(
    ("seen_questions", "new_question", "value", "expected_code"),
    [
        ([], build_fixed_question(required=True), "", "question_added"),
        (
            [build_fixed_question()],
            build_fixed_question(required=True),
            "",
            "question_now_required",
        ),
        (
            [build_fixed_question()],
            build_fixed_question(type="date"),
            "Mum",
            "question_type_changed",
        ),
        (
            [build_fixed_question()],
            build_fixed_question(max_length=2),
            "Mum",
            "length_limit_reduced",
        ),
        (
            [build_fixed_question(type="single", choices=COLOURS)],
            build_fixed_question(type="single", choices=["Pink"]),
            "Blue",
            "choice_removed",
        ),
    ],
)
def test_incompatible_republication_names_the_change(
    shop, publish_questions, seen_questions, new_question, value, expected_code
):
    seen_version = publish_questions(shop, *seen_questions)
    publish_questions(shop, new_question)

    error_codes = capture_error_codes(resolve_customer_answers, shop, seen_version, {"q": value})

    assert error_codes == ("form_changed", {"answers.q": expected_code})


def test_owner_may_skip_a_required_question(shop, publish_questions):
    publish_questions(shop, build_fixed_question(required=True), build_question(id="other"))

    answers = resolve_owner_answers(shop, {"other": "Text"})

    assert [answer["questionId"] for answer in answers] == ["other"]


@pytest.fixture
def orphaned_answers(shop, publish_questions):
    """Snapshots of the answer "Mum" to a question that has since been deleted."""
    publish_questions(shop, build_fixed_question())
    answers = resolve_owner_answers(shop, {"q": "Mum"})
    publish_questions(shop)
    return answers


@pytest.mark.parametrize("values", [{}, {"q": "Mum"}])
def test_owner_edit_keeps_an_untouched_snapshot(shop, orphaned_answers, values):
    assert resolve_owner_answers(shop, values, existing=orphaned_answers) == orphaned_answers


def test_owner_removes_an_answer_with_a_blank_value(shop, orphaned_answers):
    assert resolve_owner_answers(shop, {"q": ""}, existing=orphaned_answers) == []
