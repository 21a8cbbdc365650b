from uuid import UUID

import httpx
import pytest

from danji.channels import service
from danji.channels.enums import Channel, ConnectionStatus
from danji.channels.oauth import CALLBACK_PATH
from danji.shops.models import Language
from tests.channels.mocks.instagram import ACCOUNT_ID, InstagramMock

CODE = InstagramMock.valid_credential


@pytest.fixture
def shop(create_shop):
    return create_shop(language=Language.ENGLISH)


@pytest.fixture
def state(owner_client, real_channels):
    response = owner_client.post("/channels/instagram/authorizations")
    return httpx.URL(response.json["authorizationUrl"]).params["state"]


@pytest.fixture
def open_callback(client):
    return lambda **query: client.get(CALLBACK_PATH, query_string=query)


def test_callback_connects_shop_that_started_flow(open_callback, state, shop):
    response = open_callback(state=state, code=CODE)

    connection = service.find_connection(shop.id, Channel.INSTAGRAM)
    assert connection.status is ConnectionStatus.CONNECTED
    assert connection.external_account_id == ACCOUNT_ID
    assert "@butter.moon · Butter Moon" in response.text


@pytest.mark.parametrize("other_state", [str(UUID(int=1)), "not-a-state", ""])
def test_unknown_state_connects_nothing(open_callback, state, shop, other_state):
    response = open_callback(state=other_state, code=CODE)

    assert response.status_code == 400
    assert service.find_connection(shop.id, Channel.INSTAGRAM) is None


def test_state_is_single_use(open_callback, state):
    open_callback(state=state, code=CODE)

    assert open_callback(state=state, code=CODE).status_code == 400


def test_state_expires(open_callback, state, clock):
    clock.advance(minutes=30)

    assert open_callback(state=state, code=CODE).status_code == 400


def test_denial_is_explained(open_callback, state):
    assert "You cancelled the connection" in open_callback(state=state, error="access_denied").text


def test_several_granted_accounts_are_explained(open_callback, state, instagram_mock):
    instagram_mock.granted_accounts = [{"id": "1"}, {"id": "2"}]

    assert "Choose exactly one account" in open_callback(state=state, code=CODE).text


def test_account_of_another_shop_is_explained(open_callback, state, create_shop):
    service.connect_channel(create_shop().id, Channel.INSTAGRAM, CODE)

    assert "Another shop uses this account" in open_callback(state=state, code=CODE).text


def test_reload_after_provider_outage_completes_flow(open_callback, state, instagram_mock):
    instagram_mock.queue_gateway_error()

    assert "could not be connected" in open_callback(state=state, code=CODE).text
    assert "Instagram is connected" in open_callback(state=state, code=CODE).text


def test_page_without_shop_uses_browser_language(client):
    response = client.get(CALLBACK_PATH, headers={"Accept-Language": "en-US,en;q=0.9"})

    assert "This link has expired" in response.text


def test_page_escapes_shop_name(open_callback, state, shop):
    shop.name = "<b>Moon</b>"

    assert "&lt;b&gt;Moon" in open_callback(state=state, code=CODE).text
