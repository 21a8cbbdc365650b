from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from pytest_httpserver import HTTPServer

from tests.faults.clients import Device, create_open_shop
from tests.faults.cluster import Cluster
from tests.notifications.bizmessage_mock import BizMessageMock


@pytest.fixture(scope="module")
def message_provider():
    with HTTPServer("127.0.0.1", threaded=True) as server:
        yield BizMessageMock(server)


@pytest.fixture(scope="module")
def shared_cluster(message_provider):
    # pytest's own temporary directories are closed to the postgres user.
    with TemporaryDirectory(prefix="danji-faults-") as directory:
        cluster = Cluster(Path(directory), message_provider.variables)
        try:
            cluster.start_data_stores()
            cluster.run_command("db", "upgrade")
            cluster.run_command("register-templates")
            for template in message_provider.templates.values():
                template["kepStatus"] = "O"
            yield cluster
        finally:
            cluster.stop()


@pytest.fixture
def cluster(shared_cluster):
    shared_cluster.start()
    return shared_cluster


@pytest.fixture
def open_shop(cluster):
    return create_open_shop(cluster.apis[0].url)


@pytest.fixture
def connect_device(open_shop):
    devices = []

    def _connect_device(api):
        devices.append(Device(api.url, open_shop.token))
        return devices[-1]

    yield _connect_device
    for device in devices:
        device.stop()
