"""The built wheel, installed outside the checkout and run with the documented commands."""

import os
import signal
import subprocess
import sysconfig
import venv
from pathlib import Path

import httpx

from tests.fixtures.processes import SERVER_DIRECTORY, find_free_port, is_healthy, wait_until

CELERY_COMMAND = ["celery", "--app=danji.worker:celery", "--quiet"]


def build_wheel(output_directory):
    command = ["npm", "run", "--silent", "build:server", "--", f"--output={output_directory}"]
    subprocess.run(command, cwd=SERVER_DIRECTORY.parent, check=True)
    [wheel_path] = output_directory.glob("*.whl")
    return wheel_path


def install_wheel(wheel_path, directory):
    """Return the interpreter of a new environment that has the wheel and this one's libraries."""
    venv.create(directory)
    [site_packages] = directory.glob("lib/*/site-packages")
    # Python does not process the .pth files of a directory added this way, so the link to the
    # checkout is omitted.
    (site_packages / "libraries.pth").write_text(sysconfig.get_path("purelib"))
    python = directory / "bin" / "python"
    options = ["--quiet", "--no-index", "--no-deps", "--ignore-installed"]
    subprocess.run([python, "-m", "pip", "install", *options, wheel_path], check=True)
    return python


class Installation:
    def __init__(self, python, directory: Path, variables):
        self.directory = directory
        self.environment = os.environ | variables
        self._python = python
        self._processes = []

    def run_module(self, *arguments, **variables):
        return subprocess.run(
            [self._python, "-m", *arguments],
            cwd=self.directory,
            env=self.environment | variables,
            capture_output=True,
            text=True,
            timeout=120,
        )

    def run_command(self, *arguments):
        result = self.run_module("flask", "--app=danji.worker", *arguments)
        assert result.returncode == 0, result.stderr

    def start_api(self):
        """Return a client of the new API process."""
        address = f"127.0.0.1:{find_free_port()}"
        self._start("api", "gunicorn", "--config=python:danji.gunicorn_config", f"--bind={address}")
        wait_until(lambda: is_healthy(f"http://{address}"))
        return httpx.Client(base_url=f"http://{address}", timeout=30)

    def start_worker(self):
        self._start("worker", *CELERY_COMMAND, "worker", "--concurrency=1")

    def start_beat(self):
        self._start("beat", *CELERY_COMMAND, "beat")

    def read_log(self, name):
        return (self.directory / f"{name}.log").read_text()

    def stop(self):
        while self._processes:
            process = self._processes.pop()
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()

    def _start(self, name, *arguments):
        with (self.directory / f"{name}.log").open("w") as log:
            process = subprocess.Popen(
                [self._python, "-m", *arguments],
                cwd=self.directory,
                env=self.environment,
                stderr=log,
                start_new_session=True,
            )
        self._processes.append(process)
