from unittest.mock import Mock

from redis import RedisError
from sqlalchemy.exc import OperationalError

from danji.app import MAX_JSON_BYTES
from danji.core.database import db
from danji.core.redis import CircuitBreaker


def test_breaker_skips_the_command_after_a_failure():
    breaker, command = CircuitBreaker(), Mock(side_effect=RedisError)

    breaker.run_command(command)
    breaker.run_command(command)

    assert command.call_count == 1


def test_breaker_runs_commands_again_after_its_open_period(monkeypatch):
    monkeypatch.setattr("danji.core.redis.BREAKER_OPEN_SECONDS", 0)
    breaker, command = CircuitBreaker(), Mock(side_effect=RedisError)

    breaker.run_command(command)
    breaker.run_command(command)

    assert command.call_count == 2


def test_connection_lost_during_the_commit_returns_503(app, owner_client, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    # The test client commits once itself before the request.
    db.session.commit()
    commit = Mock(side_effect=[None, OperationalError("COMMIT", None, Exception())])
    monkeypatch.setattr(db.session, "commit", commit)

    response = owner_client.patch("/shop", json={"dailyCap": 1})
    monkeypatch.undo()

    assert response.status_code == 503


def test_oversized_sign_in_is_not_reported_as_a_redis_outage(client, caplog):
    response = client.post("/auth/login", json={"email": "a" * MAX_JSON_BYTES})

    assert response.status_code == 413
    assert "storage unreachable" not in caplog.text
