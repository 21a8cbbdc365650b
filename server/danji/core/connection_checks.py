"""Replaces pooled PostgreSQL connections that were closed while idle.

SQLAlchemy's pool_pre_ping spends a round trip on every checkout, also under load. A connection
that breaks sooner than MAX_UNCHECKED_IDLE_SECONDS after its last use fails one request with 503,
as one that breaks during the request does.
"""

import time
from typing import Any

import psycopg
from sqlalchemy import Engine, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

# Shorter than a restart of PostgreSQL.
MAX_UNCHECKED_IDLE_SECONDS = 0.1


def register_connection_checks(engine: Engine) -> None:
    def record_last_use(connection: Any, entry: ConnectionPoolEntry) -> None:
        entry.info["last_used_at"] = time.monotonic()

    def ping_if_idle(connection: Any, entry: ConnectionPoolEntry, _: PoolProxiedConnection) -> None:
        if time.monotonic() - entry.info["last_used_at"] < MAX_UNCHECKED_IDLE_SECONDS:
            return
        try:
            engine.dialect.do_ping(connection)
        except psycopg.Error as error:
            # The pool then replaces this connection, and its others at their next checkout.
            raise InvalidatePoolError from error

    event.listen(engine, "connect", record_last_use)
    event.listen(engine, "checkin", record_last_use)
    event.listen(engine, "checkout", ping_if_idle)
