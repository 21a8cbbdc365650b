import pytest


@pytest.fixture
def cake(shop, create_menu_item):
    return create_menu_item(shop)
