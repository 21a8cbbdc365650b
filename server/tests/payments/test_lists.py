from danji.orders.status import OrderStatus


def list_ids(owner_client, filter_name):
    return [order["id"] for order in owner_client.get(f"/orders?{filter_name}=true").json["items"]]


def test_refunds_due_are_the_cancelled_orders_that_were_paid(shop, create_order, owner_client):
    order = create_order(shop, paid=True, status=OrderStatus.CANCELLED)
    create_order(shop, status=OrderStatus.CANCELLED)
    create_order(shop, paid=True)

    assert list_ids(owner_client, "refundDue") == [str(order.id)]


def test_cash_receipt_is_due_once_the_order_is_paid(shop, create_order, owner_client):
    order = create_order(shop, paid=True, cash_receipt_number="01055500142")
    create_order(shop, cash_receipt_number="01055500142")
    create_order(shop, paid=True)

    assert list_ids(owner_client, "cashReceiptDue") == [str(order.id)]


def test_issued_cash_receipt_leaves_the_list(shop, create_order, owner_client):
    order = create_order(shop, paid=True, cash_receipt_number="01055500142")

    owner_client.post(f"/orders/{order.id}/cash-receipt", json={"issued": True})

    assert list_ids(owner_client, "cashReceiptDue") == []


def test_issued_cash_receipt_reaches_other_devices(shop, create_order, owner_client):
    order = create_order(shop, paid=True, cash_receipt_number="01055500142")
    cursor = owner_client.get("/changes").json["cursor"]

    owner_client.post(f"/orders/{order.id}/cash-receipt", json={"issued": True})

    [changed_order] = owner_client.get("/changes", query_string={"cursor": cursor}).json["orders"]
    assert changed_order["cashReceiptIssuedAt"]
