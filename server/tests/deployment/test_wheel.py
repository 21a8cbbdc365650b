import json
import re
import socket
import subprocess
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from zipfile import ZipFile

import psycopg
import pytest
from sqlalchemy_utils import create_database, drop_database

from danji.core.clock import SEOUL
from danji.core.database import get_sqlalchemy_url
from danji.core.redis import get_redis
from tests.deployment.installation import Installation, build_wheel, install_wheel
from tests.fixtures.processes import wait_until
from tests.fixtures.shops import OPEN_EVERY_DAY, PASSWORD


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    return build_wheel(tmp_path_factory.mktemp("dist"))


@pytest.fixture(scope="module")
def python_path(wheel_path, tmp_path_factory):
    return install_wheel(wheel_path, tmp_path_factory.mktemp("venv"))


@pytest.fixture
def database_url(settings):
    url = get_sqlalchemy_url(settings.database_url)
    url = url.set(database=f"{url.database}_wheel")
    create_database(url)
    yield url.set(drivername="postgresql").render_as_string(hide_password=False)
    drop_database(url)


@pytest.fixture
def installation(app, settings, python_path, database_url, tmp_path):
    # Bound but not listening, so the real mail adapter's connections are refused.
    with socket.socket() as mail_socket:
        mail_socket.bind(("127.0.0.1", 0))
        variables = {
            "DATABASE_URL": database_url,
            "REDIS_URL": settings.redis_url,
            "REDIS_KEY_PREFIX": f"{settings.redis_key_prefix}:wheel",
            "SECRET_KEY": "s" * 32,
            "PUBLIC_URL": "https://danji.example",
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_PORT": str(mail_socket.getsockname()[1]),
        }
        installation = Installation(python_path, tmp_path, variables)
        yield installation
        installation.stop()


@pytest.fixture
def api_client(installation):
    """A client of the installed server, signed in as the owner of a shop with one menu item."""
    installation.run_command("db", "upgrade")
    client = installation.start_api()
    session = client.post("/auth/signup", json={"email": "a@danji.example", "password": PASSWORD})
    client.headers["Authorization"] = f"Bearer {session.json()['sessionToken']}"
    shop = {"name": "Moon", "phone": "02-555-0100", "slug": "moon", "hours": OPEN_EVERY_DAY}
    client.post("/shop", json=shop).raise_for_status()
    client.post("/menu-items", json={"name": "Cake", "basePrice": 32000}).raise_for_status()
    return client


def submit_order(api_client, customer_name="Kim Seoyeon"):
    [menu_item] = api_client.get("/menu-items").json()["items"]
    pickup_date = datetime.now(SEOUL).date() + timedelta(days=5)
    body = {
        "customerName": customer_name,
        "phone": "010-5550-0142",
        "pickupAt": f"{pickup_date}T14:00:00+09:00",
        "items": [{"menuItemId": menu_item["id"], "qty": 1, "choiceIds": []}],
        "privacyConsent": True,
    }
    return api_client.post("/public/moon/orders", json=body).raise_for_status().json()


def fetch_value(database_url, query):
    with psycopg.connect(database_url) as connection:
        return connection.execute(query).fetchone()[0]


def test_wheel_contains_only_danji_package(wheel_path):
    top_level_names = {name.partition("/")[0] for name in ZipFile(wheel_path).namelist()}

    assert top_level_names == {"danji", "danji-0.2.0.dist-info"}


def test_installation_cannot_import_dev_code(installation):
    assert "No module named 'dev'" in installation.run_module("dev.wsgi").stderr


def test_migrations_from_an_empty_database_match_the_models(installation):
    installation.run_command("db", "upgrade")

    result = installation.run_module("flask", "--app=danji.worker", "db", "check")

    assert result.returncode == 0, result.stderr


def test_server_refuses_to_start_without_secret_key(installation):
    result = installation.run_module("danji.worker", SECRET_KEY="")

    assert result.returncode == 1
    assert "SECRET_KEY" in result.stderr


def test_gunicorn_refuses_preload(installation):
    options = ["--config=python:danji.gunicorn_config", "--bind=127.0.0.1:0", "--preload"]

    assert "--preload is not supported" in installation.run_module("gunicorn", *options).stderr


def test_installed_server_takes_order_from_its_page(installation, api_client, database_url):
    script_path = re.search(r'src="(/assets/[^"]+\.js)"', api_client.get("/s/moon").text)[1]
    assert api_client.get(script_path).status_code == 200

    order = submit_order(api_client)

    assert api_client.get(f"/orders/{order['id']}").json()["total"] == 32000
    # With the enqueued task gone, only beat can make the worker process the order's message.
    assert get_redis().delete(f"{installation.environment['REDIS_KEY_PREFIX']}:celery:celery")
    installation.start_worker()
    installation.start_beat()
    wait_until(lambda: fetch_value(database_url, "SELECT status = 'FAILED' FROM notification_logs"))


def test_installed_server_logs_json_without_order_link(installation, api_client):
    link_token = submit_order(api_client)["orderLink"].rpartition("/")[2]

    api_client.get(f"/o/{link_token}")

    log = installation.read_log("api")
    assert json.loads(log.splitlines()[-1])["route"] == "/o/<link_token>"
    assert link_token not in log


def test_blocked_query_does_not_block_other_requests(api_client, database_url):
    waiting_count_query = (
        "SELECT count(*) FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )
    with ThreadPoolExecutor() as executor, psycopg.connect(database_url) as connection:
        connection.execute("SELECT FROM shops FOR UPDATE")
        executor.submit(api_client.patch, "/shop", json={"leadDays": 3})
        wait_until(lambda: fetch_value(database_url, waiting_count_query))

        assert api_client.get("/health").status_code == 200


def test_device_that_synced_after_backup_resyncs_after_restore(
    installation, api_client, database_url
):
    backup_path = installation.directory / "danji.dump"
    submit_order(api_client, "Before backup")
    subprocess.run(
        ["pg_dump", "--format=custom", f"--file={backup_path}", database_url], check=True
    )
    submit_order(api_client, "Lost")
    cursor = api_client.get("/changes").json()["cursor"]
    installation.stop()

    options = ["--clean", "--if-exists", "--no-owner", "--single-transaction"]
    subprocess.run(["pg_restore", *options, f"--dbname={database_url}", backup_path], check=True)
    installation.run_command("db", "upgrade")
    installation.run_command("sync", "reset-epoch")
    restored_client = installation.start_api()
    restored_client.headers = api_client.headers
    # This order reuses the revision of the lost one, which the device's cursor has passed.
    submit_order(restored_client, "After restore")

    changes = restored_client.get("/changes", params={"cursor": cursor}).json()
    assert changes["isReset"]
    names = {order["customerName"] for order in changes["orders"]}
    assert names == {"Before backup", "After restore"}
