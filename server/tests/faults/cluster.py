"""The production processes on a PostgreSQL cluster and a Redis server of their own."""

import os
import shutil
import signal
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

import psycopg
from redis import Redis, RedisError

from tests.fixtures.processes import SERVER_DIRECTORY, find_free_port, is_healthy, wait_until

PYTHON = [sys.executable, "-m"]
CELERY = [*PYTHON, "celery", "--app=danji.worker:celery", "--quiet"]


class Service:
    """A process group that can be killed and started again."""

    kill_signal = signal.SIGKILL

    def __init__(self, command, **options):
        self._command = command
        self._options = options
        self._process = None

    def start(self):
        if self._process is None:
            self._process = subprocess.Popen(self._command, start_new_session=True, **self._options)

    def is_ready(self):
        return True

    def send_signal(self, signal_number):
        os.killpg(self._process.pid, signal_number)

    def kill(self):
        if self._process is not None:
            with suppress(ProcessLookupError):
                self.send_signal(self.kill_signal)
            self._process.wait()
            self._process = None


class PostgresService(Service):
    # Stops every backend without a checkpoint, so the next start runs crash recovery.
    kill_signal = signal.SIGQUIT

    def __init__(self, directory):
        programs = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        options = {"cwd": directory, "stdout": subprocess.DEVNULL}
        if os.geteuid() == 0:
            # PostgreSQL refuses to run as root.
            options["user"] = "postgres"
            shutil.chown(directory, "postgres")
        initdb_options = ["--username=danji", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.run([programs / "initdb", *initdb_options, "-N", "data"], check=True, **options)

        port = find_free_port()
        self.url = f"postgresql://danji@127.0.0.1:{port}/postgres"
        # fsync only protects against a crash of the operating system.
        settings = [f"--port={port}", "--unix_socket_directories=", "--fsync=off"]
        super().__init__([programs / "postgres", "-D", "data", *settings], **options)

    def is_ready(self):
        try:
            return bool(self.fetch_rows("SELECT 1"))
        except psycopg.OperationalError:
            return False

    def fetch_rows(self, query, *parameters):
        with psycopg.connect(self.url) as connection:
            return connection.execute(query, parameters).fetchall()


class RedisService(Service):
    """Has no persistence, so a restart loses every key."""

    def __init__(self, directory):
        port = find_free_port()
        self.url = f"redis://127.0.0.1:{port}"
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
        super().__init__(command, cwd=directory, stdout=subprocess.DEVNULL)

    def is_ready(self):
        try:
            return Redis.from_url(self.url).ping()
        except RedisError:
            return False


class ApiService(Service):
    def __init__(self, **options):
        address = f"127.0.0.1:{find_free_port()}"
        self.url = f"http://{address}"
        command = [*PYTHON, "gunicorn", "--config=python:danji.gunicorn_config", "--bind", address]
        super().__init__(command, **options)

    def is_ready(self):
        return is_healthy(self.url)


class Cluster:
    def __init__(self, directory, variables):
        self.postgres = PostgresService(directory)
        self.redis = RedisService(directory)
        environment = {
            **os.environ,
            "PYTHONPATH": str(SERVER_DIRECTORY),
            # Compiles each module once, instead of at every start.
            "PYTHONDONTWRITEBYTECODE": "",
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "SECRET_KEY": "s" * 32,
            "PUBLIC_URL": "https://danji.example",
            "LOG_LEVEL": "WARNING",
            "TRUSTED_PROXY_COUNT": "1",
            **variables,
        }
        self._options = {"cwd": directory, "env": environment}
        worker_options = ["--concurrency=1", "--without-mingle", "--without-gossip"]
        self.apis = [ApiService(**self._options) for _ in range(2)]
        self.workers = [
            Service([*CELERY, "worker", f"--hostname={name}", *worker_options], **self._options)
            for name in ("first", "second")
        ]
        beat = Service([*CELERY, "beat"], **self._options)
        self._services = [self.postgres, self.redis, *self.apis, *self.workers, beat]

    def start_data_stores(self):
        start_services(self.postgres, self.redis)

    def run_command(self, *arguments):
        command = [*PYTHON, "flask", "--app=danji.worker", *arguments]
        subprocess.run(command, check=True, **self._options)

    def start(self):
        """Start whatever is not running."""
        start_services(*self._services)

    def stop(self):
        for service in reversed(self._services):
            service.kill()


def start_services(*services):
    for service in services:
        service.start()
    wait_until(lambda: all(service.is_ready() for service in services), timeout=300)
