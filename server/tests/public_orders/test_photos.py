from io import BytesIO

import pytest

from danji.media.service import MAX_UPLOAD_BYTES
from tests.fixtures.app import get_field_errors
from tests.fixtures.media import build_image
from tests.fixtures.order_forms import build_question
from tests.fixtures.orders import build_line


@pytest.fixture
def photo_question(shop, cake, publish_questions):
    question = build_question(type="photo", menu_item_ids=[str(cake.id)])
    publish_questions(shop, question)
    return question


def upload_photo(client, shop, stream=None):
    data = {"file": (stream or build_image(), "photo.jpg")}
    return client.post(f"/public/{shop.slug}/photos", data=data)


def test_uploaded_photo_is_attached_to_its_line(client, shop, cake, photo_question, submit_order):
    photo = upload_photo(client, shop).json

    line = build_line(cake, answers={photo_question["id"]: [photo["id"]]})
    response = submit_order(shop, cake, items=[line])

    assert response.json["items"][0]["answers"][0]["photos"][0]["url"] == photo["url"]


def test_file_that_is_not_an_image_is_refused(client, shop, photo_question):
    response = upload_photo(client, shop, BytesIO(b"%PDF-1.7"))

    assert get_field_errors(response) == {"file": "invalid_image"}


def test_file_over_the_size_limit_is_refused(client, shop, photo_question):
    response = upload_photo(client, shop, BytesIO(bytes(MAX_UPLOAD_BYTES + 1)))

    assert (response.status_code, response.json["code"]) == (413, "too_large")


def test_form_without_a_photo_question_refuses_uploads(client, shop):
    assert upload_photo(client, shop).json["code"] == "photos_disabled"


def test_paused_form_refuses_uploads(client, owner_client, shop, photo_question):
    owner_client.put("/order-form/pause", json={"isPaused": True})

    assert upload_photo(client, shop).json["code"] == "form_paused"
