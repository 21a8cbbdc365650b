"""Customers and owners' devices that behave as the order page and the app do."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from itertools import count, cycle
from threading import Event, Thread
from uuid import uuid4

import httpx
import socketio

from danji.core.clock import SEOUL
from tests.fixtures.processes import wait_until
from tests.fixtures.shops import OPEN_EVERY_DAY, PASSWORD

DAILY_CAP = 3
# More than the cap, so that concurrent orders compete for the last order of every date.
ORDERS_PER_DATE = 4
# The order page's request timeout. Unlike a browser, httpx does not repeat a request when the
# server closes its idle connection at that moment, so it keeps none.
HTTP_CLIENT = httpx.Client(timeout=20, limits=httpx.Limits(max_keepalive_connections=0))

customer_numbers = count()


@dataclass
class OpenShop:
    id: str
    slug: str
    token: str
    menu_item_id: str


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def create_open_shop(api_url):
    def post_json(path, body, token=None):
        headers = token and build_headers(token)
        response = HTTP_CLIENT.post(api_url + path, json=body, headers=headers)
        return response.raise_for_status().json()

    slug = uuid4().hex[:12]
    credentials = {"email": f"{slug}@danji.example", "password": PASSWORD}
    token = post_json("/auth/signup", credentials)["sessionToken"]
    settings = {"slug": slug, "hours": OPEN_EVERY_DAY, "dailyCap": DAILY_CAP}
    shop = post_json("/shop", {"name": "Moon", "phone": "02-555-0100", **settings}, token)
    menu_item = post_json("/menu-items", {"name": "Cake", "basePrice": 32000}, token)
    return OpenShop(shop["id"], slug, token, menu_item["id"])


def build_order_request(shop, index=0):
    """Return the httpx arguments of a new customer's order, with its own key and address."""
    number = next(customer_numbers)
    pickup_date = datetime.now(SEOUL).date() + timedelta(days=5 + index // ORDERS_PER_DATE)
    body = {
        "customerName": f"Customer {number}",
        "phone": f"0105550{number:04}",
        "pickupAt": f"{pickup_date}T14:00:00+09:00",
        "items": [{"menuItemId": shop.menu_item_id, "qty": 1, "choiceIds": []}],
        "privacyConsent": True,
    }
    headers = {"Idempotency-Key": str(uuid4()), "X-Forwarded-For": f"2001:db8:{number:x}::1"}
    return {"json": body, "headers": headers}


def post_order(api_url, shop, request):
    return HTTP_CLIENT.post(f"{api_url}/public/{shop.slug}/orders", **request)


class OrderLoad(ThreadPoolExecutor):
    """Concurrent customers, each of whom repeats an order until it is accepted or refused."""

    def __init__(self, api_urls, shop):
        super().__init__(max_workers=4)
        # The status of every attempt, or None if it had no response.
        self.statuses = []
        self._api_urls = cycle(api_urls)
        self._shop = shop
        self._futures = []

    def add_orders(self, order_count):
        for _ in range(order_count):
            request = build_order_request(self._shop, len(self._futures))
            self._futures.append(
                self.submit(wait_until, partial(self._attempt_order, request), 120)
            )

    def list_accepted_orders(self):
        responses = [future.result() for future in self._futures]
        return [response.json() for response in responses if response.status_code == 201]

    def _attempt_order(self, request):
        try:
            response = post_order(next(self._api_urls), self._shop, request)
        except httpx.TransportError:
            self.statuses.append(None)
            return None
        self.statuses.append(response.status_code)
        return None if response.is_server_error else response


def fetch_changes(api_url, token, cursor=None):
    response = HTTP_CLIENT.get(
        f"{api_url}/changes", params={"cursor": cursor}, headers=build_headers(token)
    )
    return response.raise_for_status().json()


def index_orders(changes):
    return {order["id"]: order for order in changes["orders"]}


class Device:
    """Fetches changes only on connecting and on shop:changed, as src/store/sync does."""

    def __init__(self, api_url, token):
        self.orders = {}
        self._api_url = api_url
        self._token = token
        self._cursor = None
        self._socket = socketio.Client()
        self._is_stale = Event()
        self._is_stopped = Event()
        self._thread = Thread(target=self._run)
        self._thread.start()
        wait_until(lambda: self._cursor)

    def stop(self):
        self._is_stopped.set()
        self._thread.join()
        self._socket.disconnect()

    def _run(self):
        while not self._is_stopped.wait(0.1):
            with suppress(socketio.exceptions.ConnectionError):
                self._ensure_connected()
            if self._is_stale.is_set():
                self._sync()

    def _ensure_connected(self):
        if not self._socket.connected:
            self._socket = socketio.Client(reconnection=False)
            self._socket.on("shop:changed", lambda payload: self._is_stale.set())
            self._socket.connect(
                self._api_url,
                auth={"token": self._token},
                transports=["websocket"],
                wait_timeout=10,
            )
            self._is_stale.set()

    def _sync(self):
        self._is_stale.clear()
        try:
            changes = fetch_changes(self._api_url, self._token, self._cursor)
        except httpx.HTTPError:
            self._is_stale.set()
            return
        self.orders = self.orders | index_orders(changes)
        self._cursor = changes["cursor"]
