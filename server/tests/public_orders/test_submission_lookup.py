from uuid import uuid4

import pytest

from tests.fixtures.orders import build_order_body

KEY = str(uuid4())
HEADERS = {"Idempotency-Key": KEY}


@pytest.fixture
def look_up(client):
    return lambda shop: client.get(f"/public/{shop.slug}/submissions/{KEY}")


def test_key_finds_the_order_that_it_placed(shop, cake, submit_order, look_up):
    order = submit_order(shop, cake, headers=HEADERS).json

    assert look_up(shop).json == order


def test_key_of_a_refused_submission_finds_nothing(shop, cake, submit_order, look_up):
    submit_order(shop, cake, headers=HEADERS, expectedTotal=1)

    assert look_up(shop).status_code == 404


def test_key_of_an_owner_request_finds_nothing(shop, cake, owner_client, look_up):
    response = owner_client.post("/orders", json=build_order_body(cake), headers=HEADERS)

    assert (response.status_code, look_up(shop).status_code) == (201, 404)
