from unittest.mock import Mock

import pytest
from sqlalchemy import create_engine, func, select

from danji.core.connection_checks import register_connection_checks
from danji.core.database import db


@pytest.fixture
def engine(app):
    engine = create_engine(db.engine.url)
    register_connection_checks(engine)
    yield engine
    engine.dispose()


def get_backend_pid(engine):
    with engine.connect() as connection:
        return connection.scalar(select(func.pg_backend_pid()))


def test_connection_closed_while_idle_is_replaced(engine, monkeypatch):
    monkeypatch.setattr("danji.core.connection_checks.MAX_UNCHECKED_IDLE_SECONDS", 0)
    closed_pid = get_backend_pid(engine)
    db.session.execute(select(func.pg_terminate_backend(closed_pid, 5000)))

    assert get_backend_pid(engine) != closed_pid


def test_recently_used_connection_is_not_pinged(engine, monkeypatch):
    monkeypatch.setattr("danji.core.connection_checks.MAX_UNCHECKED_IDLE_SECONDS", 3600)
    monkeypatch.setattr(engine.dialect, "do_ping", Mock())

    get_backend_pid(engine)

    engine.dialect.do_ping.assert_not_called()
