import json
import logging
from io import StringIO

import pytest
from celery import shared_task
from sqlalchemy import text

from danji.channels import events, service
from danji.channels.enums import Channel
from danji.core.database import db
from danji.core.logs import configure_logging
from tests.channels.mocks.instagram import ACCESS_TOKEN, APP_SECRET

PRIVATE_TEXT = "call 010-5550-0177"


def fail_with_private_text(*args):
    """Raise a database error whose message quotes the value."""
    db.session.execute(text("SELECT CAST(CAST(:value AS text) AS int)"), {"value": PRIVATE_TEXT})


failing_task = shared_task(fail_with_private_text)


@pytest.fixture
def read_log(app, monkeypatch):
    """Return a function that returns everything that production logging has written."""
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(app, "testing", False)
    monkeypatch.setattr(app.logger, "handlers", [])
    configure_logging("DEBUG")
    logging.root.handlers[0].setStream(stream := StringIO())
    yield stream.getvalue
    logging.getLogger("danji").setLevel(logging.NOTSET)


def parse_entries(log):
    return [json.loads(line) for line in log.splitlines()]


def test_request_is_logged_under_id_of_its_response(client, read_log):
    response = client.get("/health")

    [entry] = parse_entries(read_log())
    assert entry["requestId"] == response.headers["X-Request-Id"]
    assert (entry["method"], entry["route"], entry["status"]) == ("GET", "/health", 200)


def test_request_id_of_proxy_is_kept(client):
    response = client.get("/health", headers={"X-Request-Id": "proxy-0001"})

    assert response.headers["X-Request-Id"] == "proxy-0001"


def test_malformed_request_id_is_replaced(client):
    response = client.get("/health", headers={"X-Request-Id": PRIVATE_TEXT})

    assert len(response.headers["X-Request-Id"]) == 32


def test_search_term_and_session_token_are_not_logged(owner_client, read_log):
    owner_client.get("/customers?q=01055500177")

    assert "/customers" in read_log()
    assert "01055500177" not in read_log()
    assert owner_client.token not in read_log()


def test_unmatched_path_is_not_logged(client, read_log):
    client.get("/o/example-token/mistyped")

    assert parse_entries(read_log())[0]["route"] == "<unmatched>"


def test_provider_secrets_are_not_logged(connect_real_channel, httpserver, read_log, monkeypatch):
    # The mock server runs in this process and logs the requests that it receives.
    monkeypatch.setattr(logging.getLogger("werkzeug"), "disabled", True)

    connect_real_channel(Channel.INSTAGRAM)

    assert APP_SECRET not in read_log()
    assert ACCESS_TOKEN not in read_log()


@pytest.fixture
def post_failing_webhook(client, shop, create_connection, monkeypatch):
    """Return a function that makes a request with a secret path fail, and returns the secret."""

    def _post_failing_webhook():
        webhook_url = service.get_webhook_url(create_connection(shop))
        monkeypatch.setattr(events, "store_events", fail_with_private_text)
        client.post(webhook_url, json=[])
        return webhook_url.rpartition("/")[2]

    return _post_failing_webhook


def test_failed_request_logs_its_stack(post_failing_webhook, read_log):
    post_failing_webhook()

    failure, summary = parse_entries(read_log())
    assert summary["status"] == 500
    assert failure["exception"]["cause"]["type"] == "psycopg.errors.InvalidTextRepresentation"
    assert any("fail_with_private_text" in frame for frame in failure["exception"]["stack"])


def test_failed_request_logs_neither_path_nor_values(post_failing_webhook, read_log):
    webhook_secret = post_failing_webhook()

    assert webhook_secret not in read_log()
    assert PRIVATE_TEXT not in read_log()


def test_failed_task_logs_stack_without_values(read_log):
    failing_task.apply(args=[PRIVATE_TEXT])

    [failure] = parse_entries(read_log())
    assert (failure["task"], failure["level"]) == (failing_task.name, "ERROR")
    assert PRIVATE_TEXT not in read_log()
