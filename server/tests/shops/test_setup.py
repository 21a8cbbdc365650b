import pytest

from tests.fixtures.app import get_field_errors
from tests.fixtures.shops import OPEN_EVERY_DAY

SHOP = {"name": "Butter Moon", "phone": "02-555-0100", "slug": "moon", "hours": OPEN_EVERY_DAY}


@pytest.fixture
def new_owner_client(sign_in, create_account):
    return sign_in(create_account().id)


def test_account_without_a_shop_receives_shop_required(new_owner_client):
    assert new_owner_client.get("/shop").json["code"] == "shop_required"


def test_new_shop_has_the_default_limits(new_owner_client):
    shop = new_owner_client.post("/shop", json=SHOP).json

    assert (shop["leadDays"], shop["dailyCap"], shop["slotMinutes"]) == (2, None, 30)


def test_account_cannot_have_two_shops(owner_client):
    assert owner_client.post("/shop", json=SHOP).status_code == 409


def test_slug_of_another_shop_is_refused_in_any_case(new_owner_client, create_shop):
    create_shop(slug="moon")

    response = new_owner_client.post("/shop", json=SHOP | {"slug": "Moon"})

    assert get_field_errors(response) == {"slug": "slug_taken"}


def test_slug_of_another_shop_is_unavailable(owner_client, create_shop):
    create_shop(slug="moon")

    assert owner_client.get("/shop/slug-availability?slug=MOON").json == {"available": False}


def test_own_slug_is_available(owner_client, shop):
    assert owner_client.get(f"/shop/slug-availability?slug={shop.slug}").json == {"available": True}


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"name": "  "}, {"name": "required"}),
        ({"name": "가" * 41}, {"name": "too_long"}),
        ({"name": "a\x00b"}, {"name": "invalid_characters"}),
        ({"phone": "12345"}, {"phone": "invalid_phone"}),
        ({"slug": "버터문"}, {"slug": "invalid_slug"}),
        ({"leadDays": 31}, {"leadDays": "out_of_range"}),
        ({"leadDays": 1.5}, {"leadDays": "invalid"}),
        (
            {"hours": OPEN_EVERY_DAY | {"2": {"open": "19:00", "close": "11:00"}}},
            {"hours.2.close": "close_before_open"},
        ),
    ],
)
def test_invalid_value_is_reported_at_its_field(new_owner_client, changes, expected_errors):
    response = new_owner_client.post("/shop", json=SHOP | changes)

    assert get_field_errors(response) == expected_errors


def test_update_keeps_the_fields_that_it_omits(owner_client):
    shop = owner_client.patch("/shop", json={"dailyCap": 5}).json

    assert (shop["dailyCap"], shop["name"]) == (5, "Butter Moon")


def test_update_announces_the_new_revision(owner_client, list_events):
    shop = owner_client.patch("/shop", json={"dailyCap": 5}).json

    assert list_events("shop:changed")[-1] == {"revision": shop["revision"]}
