import re

import pytest

from danji.accounts.models import Account
from danji.core.database import db
from dev.recordings import list_recordings
from tests.fixtures.app import get_field_errors
from tests.fixtures.shops import PASSWORD

NEW_PASSWORD = "새 비밀번호 2027"
CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}
RESET_FORM = {"password": NEW_PASSWORD, "confirmation": NEW_PASSWORD}


@pytest.fixture
def email(shop):
    return db.session.get_one(Account, shop.owner_id).email


@pytest.fixture
def can_sign_in(client, email):
    def _can_sign_in(password):
        response = client.post("/auth/login", json={"email": email, "password": password})
        return response.status_code == 200

    return _can_sign_in


@pytest.fixture
def request_link(client, email, run_queued_tasks):
    def _request_link(language="en"):
        client.post("/auth/password-reset", json={"email": email, "language": language})
        run_queued_tasks()
        return re.search(r"https://\S+", list_recordings("mail")[-1]["body"])[0]

    return _request_link


def test_change_replaces_the_password(owner_client, can_sign_in):
    owner_client.post("/account/password", json=CHANGE)

    assert (can_sign_in(PASSWORD), can_sign_in(NEW_PASSWORD)) == (False, True)


def test_change_requires_the_current_password(owner_client):
    response = owner_client.post("/account/password", json=CHANGE | {"currentPassword": "other"})

    assert get_field_errors(response) == {"currentPassword": "wrong_password"}


def test_change_signs_out_only_the_other_devices(owner_client, sign_in, shop):
    other_device = sign_in(shop.owner_id)

    owner_client.post("/account/password", json=CHANGE)

    assert owner_client.get("/shop").status_code == 200
    assert other_device.get("/shop").status_code == 401


def test_change_invalidates_a_reset_link(client, owner_client, request_link):
    link = request_link()

    owner_client.post("/account/password", json=CHANGE)

    assert client.get(link).status_code == 410


def test_reset_request_returns_the_same_response_for_an_unknown_email(
    client, email, run_queued_tasks
):
    known = client.post("/auth/password-reset", json={"email": email})
    unknown = client.post("/auth/password-reset", json={"email": "nobody@danji.example"})
    run_queued_tasks()

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data)
    assert [mail["recipient"] for mail in list_recordings("mail")] == [email]


def test_fourth_reset_request_for_one_email_is_rate_limited(client, email):
    responses = [client.post("/auth/password-reset", json={"email": email}) for _ in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]


@pytest.mark.parametrize(
    ("language", "expected_title"), [("ko", "새 비밀번호 설정"), ("en", "Choose a new password")]
)
def test_link_opens_the_page_in_the_requested_language(
    client, request_link, language, expected_title
):
    assert expected_title in client.get(request_link(language)).text


def test_reset_replaces_the_password_after_the_link_was_opened(client, request_link, can_sign_in):
    link = request_link()
    client.get(link)

    client.post(link, data=RESET_FORM)

    assert (can_sign_in(PASSWORD), can_sign_in(NEW_PASSWORD)) == (False, True)


def test_reset_signs_out_every_device(client, owner_client, request_link):
    client.post(request_link(), data=RESET_FORM)

    assert owner_client.get("/shop").status_code == 401


def test_link_works_once(client, request_link):
    link = request_link()
    client.post(link, data=RESET_FORM)

    assert client.post(link, data=RESET_FORM).status_code == 410


def test_reset_invalidates_the_other_links(client, request_link):
    first_link, second_link = request_link(), request_link()

    client.post(second_link, data=RESET_FORM)

    assert client.get(first_link).status_code == 410


def test_link_expires_after_one_hour(client, clock, request_link):
    link = request_link()

    clock.advance(hours=1)

    assert client.post(link, data=RESET_FORM).status_code == 410


@pytest.mark.parametrize(
    ("form", "expected_error"),
    [
        ({"password": "short", "confirmation": "short"}, "Use 8 to 128 characters."),
        (RESET_FORM | {"confirmation": "other password"}, "The two passwords differ."),
    ],
)
def test_invalid_form_shows_its_error_and_keeps_the_link(
    client, request_link, form, expected_error
):
    link = request_link()

    assert expected_error in client.post(link, data=form).text
    assert client.get(link).status_code == 200
