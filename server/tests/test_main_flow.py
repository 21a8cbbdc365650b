"""The routes that other clients rely on, called with only their required fields."""

from tests.fixtures.shops import OPEN_EVERY_DAY, PASSWORD

SHOP = {
    "name": "Butter Moon",
    "phone": "02-5550-0100",
    "slug": "butter-moon",
    "leadDays": 2,
    "dailyCap": None,
    "hours": OPEN_EVERY_DAY | {"0": None},
}
SIZE_GROUP = {
    "name": "Size",
    "required": True,
    "multi": False,
    "maxPicks": 1,
    "choices": [{"name": "18 cm", "priceDelta": 8000}],
}


def test_new_owner_takes_a_form_order_to_pickup(app, client):
    credentials = {"email": "owner@danji.example", "password": PASSWORD}
    token = client.post("/auth/signup", json=credentials).json["sessionToken"]
    owner_client = app.test_client()
    owner_client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    owner_client.post("/shop", json=SHOP)
    menu_item = owner_client.post(
        "/menu-items", json={"name": "Cake", "basePrice": 32000, "optionGroups": [SIZE_GROUP]}
    ).json
    choice_id = menu_item["optionGroups"][0]["choices"][0]["id"]
    order_body = {
        "customerName": "김서연",
        "phone": "010-5550-0142",
        "pickupAt": "2027-01-16T05:00:00.000Z",
        "items": [{"menuItemId": menu_item["id"], "qty": 2, "choiceIds": [choice_id]}],
        "answers": {},
        "privacyConsent": True,
    }
    order_id = client.post("/public/butter-moon/orders", json=order_body).json["id"]

    for status in ("confirmed", "ready", "pickedUp"):
        owner_client.post(f"/orders/{order_id}/status", json={"status": status})

    [order] = owner_client.get("/orders?q=0142&status=&from=2027-01-16&to=2027-01-16").json["items"]
    assert (order["status"], order["total"]) == ("pickedUp", 80000)
