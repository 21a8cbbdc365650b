import pytest

from tests.fixtures.app import get_field_errors


@pytest.fixture
def update_shop(owner_client):
    return lambda **changes: owner_client.patch("/shop", json=changes)


def test_refund_policy_keeps_its_line_breaks(update_shop):
    shop = update_shop(refundPolicy=" 3일 전: 전액\r\n당일: 불가 ").json

    assert shop["refundPolicy"] == "3일 전: 전액\n당일: 불가"


@pytest.mark.parametrize(
    "text", ["1234567890", " 123-45-67890", "123 45 67890", "１２３４５６７８９０"]
)
def test_registration_number_is_stored_in_one_format(update_shop, text):
    shop = update_shop(businessRegistrationNumber=text).json

    assert shop["businessRegistrationNumber"] == "123-45-67890"


def test_seller_details_can_be_blank(update_shop):
    response = update_shop(businessName="", businessRegistrationNumber="", contactEmail="")

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("name", "value", "expected_code"),
    [
        ("businessRegistrationNumber", "123-45", "invalid_registration_number"),
        ("contactEmail", "mina", "invalid_email"),
        ("cutoffTime", "24:00", "invalid_time"),
        ("slotCap", 0, "out_of_range"),
    ],
)
def test_invalid_value_is_reported_at_its_field(update_shop, name, value, expected_code):
    assert get_field_errors(update_shop(**{name: value})) == {name: expected_code}


def test_photo_is_served_at_the_shop_url(client, shop, create_media, update_shop):
    photo_url = update_shop(photoId=str(create_media(shop).id)).json["photoUrl"]

    assert client.get(photo_url).status_code == 200


def test_photo_of_another_shop_is_refused(create_shop, create_media, update_shop):
    response = update_shop(photoId=str(create_media(create_shop()).id))

    assert get_field_errors(response) == {"photoId": "unknown_photo"}
