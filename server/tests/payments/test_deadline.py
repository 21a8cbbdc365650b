def test_order_has_no_deadline_by_default(shop, create_menu_item, submit_order):
    assert submit_order(shop, create_menu_item(shop)).json["paymentDueAt"] is None


def test_customer_sees_the_deadline_counted_from_ordering(
    create_shop, create_menu_item, submit_order
):
    shop = create_shop(payment_deadline_hours=6)

    order = submit_order(shop, create_menu_item(shop)).json

    assert order["paymentDueAt"] == "2027-01-11T16:00:00+09:00"


def test_deadline_is_never_after_pickup(create_shop, create_order):
    order = create_order(create_shop(payment_deadline_hours=168))

    assert order.payment_due_at == order.pickup_at


def test_changing_the_setting_keeps_existing_deadlines(shop, create_order, owner_client):
    order = create_order(shop)

    owner_client.patch("/shop", json={"paymentDeadlineHours": 1})

    assert order.payment_due_at is None


def test_earlier_pickup_moves_the_deadline_with_it(create_shop, create_order, sign_in):
    shop = create_shop(payment_deadline_hours=168)
    order = create_order(shop)
    pickup_at = "2027-01-14T14:00:00+09:00"

    response = sign_in(shop.owner_id).patch(f"/orders/{order.id}", json={"pickupAt": pickup_at})

    assert response.json["paymentDueAt"] == pickup_at
