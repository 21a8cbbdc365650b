"""Walks the route table, so that a new route is checked without a test of its own."""

from uuid import uuid4

# Reached by customers, providers or a signed-out owner. Every other blueprint needs a token.
PUBLIC_BLUEPRINTS = {
    "auth",
    "channel_oauth",
    "channel_webhooks",
    "documents",
    "health",
    "media_files",
    "order_pages",
    "password_reset",
    "public",
}

# A body that passes validation, for each route with an id for which {} does not.
VALID_BODIES = {
    "customer_merges.dismiss_merge_suggestion": {"customerId": str(uuid4())},
    "customer_merges.merge_customers": {"sourceCustomerId": str(uuid4())},
    "inbox.create_reply": {"id": str(uuid4()), "text": "Yes"},
    "inbox.mark_conversation_read": {"sequence": 1},
    "inbox.update_saved_reply": {"title": "Parking", "body": "Level 2"},
    "orders.change_order_paid": {"paid": True},
    "orders.change_order_status": {"status": "confirmed"},
    "orders.record_order_payment": {"amount": 1000},
    "orders.record_order_refund": {"amount": 1000},
    "payments.change_cash_receipt": {"issued": True},
}


def list_owner_rules(app):
    return [
        rule
        for rule in app.url_map.iter_rules()
        if rule.endpoint.partition(".")[0] not in PUBLIC_BLUEPRINTS
    ]


def send_request(client, rule, ids):
    (method,) = rule.methods - {"HEAD", "OPTIONS"}
    path = client.application.url_map.bind("localhost").build(rule.endpoint, ids, method=method)
    return client.open(path, method=method, json=VALID_BODIES.get(rule.endpoint, {}))


def test_every_owner_route_refuses_a_request_without_a_token(app, client):
    open_endpoints = [
        rule.endpoint
        for rule in list_owner_rules(app)
        if send_request(client, rule, dict.fromkeys(rule.arguments, uuid4())).status_code != 401
    ]

    assert open_endpoints == []


def test_every_owner_route_returns_404_for_another_shops_id(
    app, request, owner_client, create_shop
):
    """The row for a path parameter `x_id` comes from the fixture `create_x`."""
    statuses = {}
    for rule in list_owner_rules(app):
        id_names = [name for name in rule.arguments if name.endswith("_id")]
        if id_names:
            other_shop = create_shop()
            ids = {
                name: request.getfixturevalue(f"create_{name.removesuffix('_id')}")(other_shop).id
                for name in id_names
            }
            statuses[rule.endpoint] = send_request(owner_client, rule, ids).status_code

    assert statuses == dict.fromkeys(statuses, 404)
