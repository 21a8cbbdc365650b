import unicodedata

import pytest

from danji.customers.service import resolve_customer
from tests.fixtures.app import get_field_errors

PHONE = "+821055500142"
OTHER_PHONE = "+821055500199"


def search_names(client, query):
    response = client.get("/customers", query_string={"q": query})
    return [customer["name"] for customer in response.json["items"]]


def test_same_phone_is_one_customer_regardless_of_the_name(shop, create_customer):
    customer = create_customer(shop, "Kim Seoyeon", PHONE)

    assert resolve_customer(shop, "Seoyeon's mum", PHONE) is customer
    assert customer.name == "Kim Seoyeon"


@pytest.mark.parametrize("phone", [OTHER_PHONE, None])
def test_same_name_is_not_one_customer(shop, create_customer, phone):
    customer = create_customer(shop, "Kim Seoyeon", PHONE)

    assert resolve_customer(shop, "Kim Seoyeon", phone) is not customer


def test_same_phone_in_another_shop_is_another_customer(shop, create_shop, create_customer):
    customer = create_customer(create_shop(), phone=PHONE)

    assert resolve_customer(shop, customer.name, PHONE) is not customer


def test_selected_customer_without_a_phone_takes_the_given_one(shop, create_customer):
    selected = create_customer(shop)

    assert resolve_customer(shop, selected.name, PHONE, selected.id) is selected
    assert selected.phone == PHONE


def test_phone_takes_precedence_over_the_selected_customer(shop, create_customer):
    phone_owner = create_customer(shop, phone=PHONE)
    selected = create_customer(shop)

    assert resolve_customer(shop, selected.name, PHONE, selected.id) is phone_owner


@pytest.mark.parametrize(
    "query",
    [
        "서연",
        unicodedata.normalize("NFD", "김서연"),
        "0142",
        "01055500142",
        "010-5550-0142",
        "010 5550",
        "+82 10-5550-0142",
        "０１４２",
    ],
)
def test_search_finds_a_customer_by_name_or_phone(owner_client, shop, create_customer, query):
    create_customer(shop, "김서연", PHONE)
    create_customer(shop, "박지호", "+821077771234")

    assert search_names(owner_client, query) == ["김서연"]


def test_search_ignores_case(owner_client, shop, create_customer):
    create_customer(shop, "Kim Seoyeon")

    assert search_names(owner_client, "kim") == ["Kim Seoyeon"]


@pytest.mark.parametrize("query", ["%", "_", "\\"])
def test_search_treats_wildcards_as_text(owner_client, shop, create_customer, query):
    create_customer(shop, "Kim Seoyeon")

    assert search_names(owner_client, query) == []


def test_search_excludes_other_shops(owner_client, create_shop, create_customer):
    create_customer(create_shop(), "Kim Seoyeon")

    assert search_names(owner_client, "Kim") == []


def test_update_stores_name_and_note_under_a_new_revision(owner_client, shop, create_customer):
    customer = create_customer(shop)
    previous_revision = customer.revision

    owner_client.patch(f"/customers/{customer.id}", json={"name": " Yuna ", "note": "No nuts"})

    assert (customer.name, customer.note) == ("Yuna", "No nuts")
    assert customer.revision > previous_revision


def test_update_refuses_the_phone_of_another_customer(owner_client, shop, create_customer):
    create_customer(shop, phone=PHONE)
    customer = create_customer(shop)

    response = owner_client.patch(f"/customers/{customer.id}", json={"phone": "010-5550-0142"})

    assert get_field_errors(response) == {"phone": "phone_taken"}
