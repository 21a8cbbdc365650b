import pytest

from danji.core.rate_limits import limiter


@pytest.fixture
def cake(shop, create_menu_item):
    return create_menu_item(shop)


@pytest.fixture
def without_rate_limits(app, monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
