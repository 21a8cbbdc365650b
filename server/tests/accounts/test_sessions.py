from danji.accounts.models import Account
from danji.core.database import db
from tests.fixtures.app import get_field_errors
from tests.fixtures.shops import PASSWORD

CREDENTIALS = {"email": "mina@danji.example", "password": PASSWORD}


def test_sign_up_returns_a_working_token(client):
    token = client.post("/auth/signup", json=CREDENTIALS).json["sessionToken"]

    response = client.get("/account", headers={"Authorization": f"Bearer {token}"})

    assert response.json["email"] == "mina@danji.example"


def test_sign_up_stores_only_a_hash_of_the_password(client):
    account_id = client.post("/auth/signup", json=CREDENTIALS).json["accountId"]

    assert db.session.get_one(Account, account_id).password_hash.startswith("scrypt:")


def test_sign_up_refuses_a_registered_email_in_another_case(client, create_account):
    create_account("mina@danji.example")

    response = client.post("/auth/signup", json=CREDENTIALS | {"email": "Mina@Danji.example"})

    assert get_field_errors(response) == {"email": "email_taken"}


def test_sign_up_names_each_invalid_field(client):
    response = client.post("/auth/signup", json={"email": "mina", "password": "short"})

    assert get_field_errors(response) == {
        "email": "invalid_email",
        "password": "password_too_short",
    }


def test_sign_in_ignores_case_and_spaces_around_the_email(client, create_account):
    create_account("mina@danji.example")

    response = client.post("/auth/login", json=CREDENTIALS | {"email": " MINA@danji.example "})

    assert response.status_code == 200


def test_wrong_password_and_unknown_email_get_the_same_response(client, create_account):
    create_account("mina@danji.example")

    wrong_password = client.post("/auth/login", json=CREDENTIALS | {"password": "other"})
    unknown_email = client.post("/auth/login", json=CREDENTIALS | {"email": "x@danji.example"})

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json == unknown_email.json


def test_eleventh_sign_in_attempt_for_one_email_is_rate_limited(client, create_account):
    create_account("mina@danji.example")
    for _ in range(10):
        client.post("/auth/login", json=CREDENTIALS | {"password": "other"})

    response = client.post("/auth/login", json=CREDENTIALS)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_sign_out_revokes_the_token(owner_client):
    owner_client.post("/auth/logout")

    assert owner_client.get("/shop").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(owner_client, sign_in, shop):
    other_device = sign_in(shop.owner_id)

    owner_client.post("/auth/logout")

    assert other_device.get("/shop").status_code == 200
