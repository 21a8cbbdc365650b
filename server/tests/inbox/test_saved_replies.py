from danji.core.database import db
from danji.core.models import Tombstone
from danji.inbox import saved_replies
from tests.fixtures.app import get_field_errors


def test_saved_reply_keeps_line_breaks_and_placeholders(owner_client):
    body = "Free dates:\n{nextPickupDates}"

    response = owner_client.post("/saved-replies", json={"title": "Dates", "body": body})

    assert (response.status_code, response.json["body"]) == (201, body)


def test_blank_saved_reply_is_refused(owner_client):
    response = owner_client.post("/saved-replies", json={"title": " ", "body": ""})

    assert get_field_errors(response) == {"title": "required", "body": "required"}


def test_edit_takes_a_new_revision(owner_client, shop, create_saved_reply):
    saved_reply = create_saved_reply(shop)
    first_revision = saved_reply.revision

    owner_client.put(f"/saved-replies/{saved_reply.id}", json={"title": "Car", "body": "Level 2"})

    assert (saved_reply.body, saved_reply.revision) == ("Level 2", first_revision + 1)


def test_deletion_leaves_a_tombstone(owner_client, shop, create_saved_reply):
    saved_reply_id = create_saved_reply(shop).id

    owner_client.delete(f"/saved-replies/{saved_reply_id}")

    assert db.session.get(Tombstone, saved_reply_id).table_name == "saved_replies"


def test_number_of_saved_replies_is_limited(owner_client, shop, create_saved_reply, monkeypatch):
    monkeypatch.setattr(saved_replies, "MAX_SAVED_REPLY_COUNT", 1)
    create_saved_reply(shop)

    response = owner_client.post("/saved-replies", json={"title": "Car", "body": "Level 2"})

    assert response.json["code"] == "too_many_saved_replies"
