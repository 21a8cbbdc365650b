from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import httpx
from sqlalchemy import func, select

from danji.core.database import db
from danji.orders.models import Order
from tests.fixtures.public_orders import build_public_order_body


def post_concurrently(url, bodies, headers=None):
    limits = httpx.Limits(max_connections=len(bodies))
    with (
        httpx.Client(headers=headers, limits=limits, timeout=120) as client,
        ThreadPoolExecutor(len(bodies)) as executor,
    ):
        return list(executor.map(lambda body: client.post(url, json=body), bodies))


def count_orders():
    return db.session.scalar(select(func.count()).select_from(Order))


def test_200_submissions_for_a_cap_of_5_create_5_orders(shop, cake, start_server):
    shop.daily_cap = 5
    bodies = [build_public_order_body(cake, phone=f"010-5550-{index:04}") for index in range(200)]
    url = f"{start_server(worker_count=2)}/public/{shop.slug}/orders"

    responses = post_concurrently(url, bodies)

    assert Counter(response.status_code for response in responses) == {201: 5, 422: 195}
    assert count_orders() == 5


def test_simultaneous_retries_create_one_order(shop, cake, start_server):
    url = f"{start_server()}/public/{shop.slug}/orders"

    responses = post_concurrently(
        url, [build_public_order_body(cake)] * 5, {"Idempotency-Key": "a"}
    )

    assert len({response.json()["id"] for response in responses}) == 1
    assert count_orders() == 1
