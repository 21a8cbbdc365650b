import pytest

from danji.core.rate_limits import limiter


@pytest.fixture
def disable_rate_limits(app, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
