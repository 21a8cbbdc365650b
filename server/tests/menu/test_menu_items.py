import pytest

from danji.core.database import db
from danji.core.models import Tombstone
from tests.fixtures.app import get_field_errors

SIZE = {
    "name": "Size",
    "required": True,
    "multi": False,
    "maxPicks": 1,
    "choices": [{"name": "15 cm", "priceDelta": 0}, {"name": "18 cm", "priceDelta": 8000}],
}
CAKE = {"name": "Lettering cake", "basePrice": 32000, "optionGroups": [SIZE]}


@pytest.fixture
def cake(owner_client):
    return owner_client.post("/menu-items", json=CAKE).json


@pytest.fixture
def update_cake(owner_client, cake):
    return lambda **changes: owner_client.patch(f"/menu-items/{cake['id']}", json=changes)


def list_names(client):
    return [item["name"] for item in client.get("/menu-items").json["items"]]


def test_new_item_is_listed_and_active(owner_client, cake):
    assert owner_client.get("/menu-items").json["items"] == [cake | {"active": True}]


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"name": " "}, {"name": "required"}),
        ({"name": "가" * 41}, {"name": "too_long"}),
        ({"basePrice": -1}, {"basePrice": "out_of_range"}),
        ({"basePrice": 1.5}, {"basePrice": "invalid"}),
        ({"optionGroups": [SIZE | {"choices": []}]}, {"optionGroups.0.choices": "invalid_count"}),
        ({"optionGroups": [SIZE | {"maxPicks": 0}]}, {"optionGroups.0.maxPicks": "out_of_range"}),
        ({"allergens": ["egg", "egg"]}, {"allergens": "duplicate"}),
        (
            {"seasonStart": "2027-02-14", "seasonEnd": "2027-02-13"},
            {"seasonEnd": "end_before_start"},
        ),
    ],
)
def test_invalid_value_is_reported_at_its_field(owner_client, changes, expected_errors):
    response = owner_client.post("/menu-items", json=CAKE | changes)

    assert get_field_errors(response) == expected_errors


def test_deactivating_keeps_the_other_fields(cake, update_cake):
    updated = update_cake(active=False).json

    assert updated == cake | {"active": False, "revision": cake["revision"] + 1}


def test_choice_keeps_its_id_when_renamed_and_moved(owner_client, cake, update_cake):
    group = cake["optionGroups"][0]
    small, large = group["choices"]
    edited_groups = [group | {"choices": [large | {"name": "2호"}, small]}]

    update_cake(optionGroups=edited_groups)

    assert owner_client.get("/menu-items").json["items"][0]["optionGroups"] == edited_groups


def test_omitted_choice_is_deleted(owner_client, cake, update_cake):
    group = cake["optionGroups"][0]
    edited_groups = [group | {"choices": group["choices"][:1]}]

    update_cake(optionGroups=edited_groups)

    assert owner_client.get("/menu-items").json["items"][0]["optionGroups"] == edited_groups


def test_group_id_of_another_item_creates_a_new_group(owner_client, cake):
    copy = owner_client.post("/menu-items", json=cake).json

    assert copy["optionGroups"][0]["id"] != cake["optionGroups"][0]["id"]
    assert owner_client.get("/menu-items").json["items"][0] == cake


def test_single_choice_group_allows_one_pick(update_cake):
    updated = update_cake(optionGroups=[SIZE | {"maxPicks": 2}]).json

    assert updated["optionGroups"][0]["maxPicks"] == 1


def test_allergens_are_stored(owner_client, update_cake):
    update_cake(allergens=["egg", "pineNut"])

    assert owner_client.get("/menu-items").json["items"][0]["allergens"] == ["egg", "pineNut"]


def test_photo_is_served_at_the_item_url(client, shop, create_media, update_cake):
    updated = update_cake(photoId=str(create_media(shop).id)).json

    assert client.get(updated["photoUrl"]).mimetype == "image/jpeg"


def test_photo_of_another_shop_is_refused(create_shop, create_media, update_cake):
    response = update_cake(photoId=str(create_media(create_shop()).id))

    assert get_field_errors(response) == {"photoId": "unknown_photo"}


def test_reorder_puts_an_unlisted_item_last(owner_client, shop, create_menu_item):
    _, second, third = (create_menu_item(shop, name=name) for name in "ABC")

    owner_client.put("/menu-items/order", json={"menuItemIds": [str(third.id), str(second.id)]})

    assert list_names(owner_client) == ["C", "B", "A"]


def test_reorder_reaches_other_devices(owner_client, shop, create_menu_item):
    _, second = (create_menu_item(shop, name=name) for name in "AB")
    cursor = owner_client.get("/changes").json["cursor"]

    owner_client.put("/menu-items/order", json={"menuItemIds": [str(second.id)]})

    items = owner_client.get("/changes", query_string={"cursor": cursor}).json["menuItems"]
    assert {item["name"]: item["sort"] for item in items} == {"B": 0, "A": 1}


def test_deletion_leaves_a_tombstone(owner_client, cake):
    owner_client.delete(f"/menu-items/{cake['id']}")

    assert list_names(owner_client) == []
    assert db.session.get_one(Tombstone, cake["id"]).table_name == "menu_items"
