from uuid import uuid4

import pytest

from tests.fixtures.orders import build_order_body

KEY = str(uuid4())
HEADERS = {"Idempotency-Key": KEY}


@pytest.fixture
def get_submission(client):
    return lambda shop: client.get(f"/public/{shop.slug}/submissions/{KEY}")


def test_key_finds_the_order_that_it_placed(shop, cake, submit_order, get_submission):
    order = submit_order(shop, cake, headers=HEADERS).json

    assert get_submission(shop).json == order


def test_key_of_a_refused_submission_finds_nothing(shop, cake, submit_order, get_submission):
    submit_order(shop, cake, headers=HEADERS, expectedTotal=1)

    assert get_submission(shop).status_code == 404


def test_key_of_an_owner_request_finds_nothing(shop, cake, owner_client, get_submission):
    response = owner_client.post("/orders", json=build_order_body(cake), headers=HEADERS)

    assert (response.status_code, get_submission(shop).status_code) == (201, 404)
