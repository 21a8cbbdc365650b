"""Production settings of gunicorn: `gunicorn --config python:danji.gunicorn_config`."""

import sys
from typing import Any

wsgi_app = "danji.wsgi:app"
worker_class = "gevent"
# Every open WebSocket counts, and a worker at this limit stops answering HTTP.
worker_connections = 4000
# Longer than the idle timeout of common proxies and clients. With the default of 2 seconds, a
# request that reuses a connection just as gunicorn closes it is reset.
keepalive = 75
# Open WebSockets never finish, so a restart always waits this long.
graceful_timeout = 10


def on_starting(server: Any) -> None:
    if server.cfg.preload_app:
        # psycopg chooses its blocking wait function when imported before gevent's patches.
        sys.exit("--preload is not supported: it makes every query block the whole worker")
