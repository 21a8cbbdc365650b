KEY = {"Idempotency-Key": "key-1"}


def test_repeated_key_replays_the_response_without_applying_the_write(owner_client):
    first = owner_client.patch("/shop", json={"dailyCap": 1}, headers=KEY)
    owner_client.patch("/shop", json={"dailyCap": 2})

    replay = owner_client.patch("/shop", json={"dailyCap": 1}, headers=KEY)

    assert replay.json == first.json
    assert owner_client.get("/shop").json["dailyCap"] == 2


def test_key_cannot_be_reused_for_another_body(owner_client):
    owner_client.patch("/shop", json={"dailyCap": 1}, headers=KEY)

    response = owner_client.patch("/shop", json={"dailyCap": 2}, headers=KEY)

    assert response.json["code"] == "idempotency_key_reused"


def test_refused_request_releases_its_key(owner_client):
    owner_client.patch("/shop", json={"dailyCap": 0}, headers=KEY)

    response = owner_client.patch("/shop", json={"dailyCap": 1}, headers=KEY)

    assert response.status_code == 200


def test_keys_of_different_accounts_are_independent(owner_client, sign_in, create_shop):
    other_owner_client = sign_in(create_shop(name="Other").owner_id)
    owner_client.patch("/shop", json={"dailyCap": 1}, headers=KEY)

    response = other_owner_client.patch("/shop", json={"dailyCap": 1}, headers=KEY)

    assert response.json["name"] == "Other"


def test_key_cannot_be_reused_for_another_query(owner_client):
    owner_client.delete("/shop/date-overrides?from=2027-02-01&to=2027-02-01", headers=KEY)

    response = owner_client.delete(
        "/shop/date-overrides?from=2027-03-01&to=2027-03-01", headers=KEY
    )

    assert response.status_code == 409
