"""Oversized input to a real API process, whose peak memory must stay under a cap."""

import re
import struct
import sys
import zlib
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from http.client import HTTPConnection
from pathlib import Path

import httpx
import pytest

from tests.fixtures.processes import find_free_port, is_healthy, wait_until

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="reads peak memory from /proc")

MIB = 1024 * 1024
CHUNK_SIZE = 16 * 1024
REFUSAL_MEMORY_CAP = 64 * MIB
DECODING_MEMORY_CAP = 400 * MIB


class MeasuredServer:
    def __init__(self, url, master_pid, token):
        self.client = httpx.Client(
            base_url=url, headers={"Authorization": f"Bearer {token}"}, timeout=120
        )
        worker_pid = Path(f"/proc/{master_pid}/task/{master_pid}/children").read_text().strip()
        self._status_path = Path(f"/proc/{worker_pid}/status")
        self._initial_peak = self._read_peak_memory()

    def get_peak_memory_growth(self):
        return self._read_peak_memory() - self._initial_peak

    def upload_concurrently(self, content, upload_count):
        def upload_file(_):
            return self.client.post("/media", files={"file": content}).status_code

        with ThreadPoolExecutor(upload_count) as executor:
            return set(executor.map(upload_file, range(upload_count)))

    def _read_peak_memory(self):
        return int(re.search(r"VmHWM:\s*(\d+) kB", self._status_path.read_text())[1]) * 1024


@pytest.fixture
def server(start_process, owner_client):
    address = f"127.0.0.1:{find_free_port()}"
    master = start_process("gunicorn", "--worker-class=gevent", f"--bind={address}", "dev.wsgi:app")
    wait_until(lambda: is_healthy(f"http://{address}"))
    return MeasuredServer(f"http://{address}", master.pid, owner_client.token)


def build_png_bomb(side):
    """Return a valid, transparent PNG without ever holding its pixels."""

    def build_chunk(content):
        return (
            struct.pack(">I", len(content) - 4) + content + struct.pack(">I", zlib.crc32(content))
        )

    compressor = zlib.compressobj(1)
    rows = b"".join(compressor.compress(bytes(1 + 4 * side)) for _ in range(side))
    header = struct.pack(">IIBBBBB", side, side, 8, 6, 0, 0, 0)
    chunks = [b"IHDR" + header, b"IDAT" + rows + compressor.flush(), b"IEND"]
    return b"\x89PNG\r\n\x1a\n" + b"".join(map(build_chunk, chunks))


def post_chunked_body(url, path, content_type, prefix, headers):
    """Send 128 MiB without a Content-Length, stopping early if the server closes the connection."""
    connection = HTTPConnection(url.host, url.port, timeout=120)
    chunks = [prefix, *[b" " * CHUNK_SIZE] * (128 * MIB // CHUNK_SIZE)]
    with suppress(ConnectionError):
        connection.request("POST", path, iter(chunks), {**headers, "Content-Type": content_type})
    return connection.getresponse().status


def test_declared_oversized_body_is_refused_before_it_is_sent(server, shop, subtests):
    url = server.client.base_url
    headers = {"Content-Type": "application/json", "Content-Length": str(1024 * MIB)}
    for path in ["/orders", "/auth/login", f"/public/{shop.slug}/orders", "/webhooks/instagram"]:
        with subtests.test(path):
            connection = HTTPConnection(url.host, url.port, timeout=30)
            connection.request("POST", path, headers={**server.client.headers, **headers})

            assert connection.getresponse().status == 413


def test_chunked_oversized_body_is_refused_within_the_memory_cap(server):
    url, headers = server.client.base_url, server.client.headers
    part = b'--a\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'

    statuses = [
        post_chunked_body(
            url, "/saved-replies", "application/json", b'{"title":"a","body":"b"}', headers
        ),
        post_chunked_body(url, "/media", "multipart/form-data; boundary=a", part, headers),
    ]

    assert statuses == [413, 413]
    assert server.get_peak_memory_growth() < REFUSAL_MEMORY_CAP


def test_decompression_bombs_are_refused_without_decoding(server):
    assert server.upload_concurrently(build_png_bomb(8000), upload_count=4) == {422}
    assert server.get_peak_memory_growth() < REFUSAL_MEMORY_CAP


def test_concurrent_uploads_of_the_largest_image_stay_within_the_memory_cap(server):
    assert server.upload_concurrently(build_png_bomb(5000), upload_count=4) == {201}
    assert server.get_peak_memory_growth() < DECODING_MEMORY_CAP
