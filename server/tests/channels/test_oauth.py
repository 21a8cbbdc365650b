import re
from uuid import UUID

import httpx
import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory

from danji.app import MIGRATIONS_DIRECTORY
from danji.channels import service
from danji.channels.enums import Channel, ConnectionStatus
from danji.channels.oauth import CALLBACK_PATH, confirm_authorization
from danji.core.database import db
from danji.core.errors import InvalidFieldsError
from danji.shops.models import Language
from tests.channels.mocks.instagram import ACCOUNT_ID, InstagramMock
from tests.fixtures.app import get_field_errors

CODE = InstagramMock.valid_credential
WRONG_CODE_ERRORS = {"confirmationCode": "wrong_confirmation_code"}


@pytest.fixture
def shop(create_shop):
    return create_shop(language=Language.ENGLISH)


@pytest.fixture
def oauth_state(owner_client, real_channels):
    response = owner_client.post("/channels/instagram/authorizations")
    return httpx.URL(response.json["authorizationUrl"]).params["state"]


@pytest.fixture
def open_callback(client):
    return lambda **query: client.get(CALLBACK_PATH, query_string=query)


@pytest.fixture
def get_code(open_callback, oauth_state):
    """Return a function that opens the callback and returns the confirmation code on its page."""
    return lambda code=CODE: re.search(
        r"<output>(\d{6})<", open_callback(state=oauth_state, code=code).text
    )[1]


@pytest.fixture
def confirm(owner_client):
    path = "/channels/instagram/authorizations/confirm"
    return lambda code: owner_client.post(path, json={"confirmationCode": code})


def test_forwarded_link_connects_nothing(open_callback, oauth_state, shop):
    open_callback(state=oauth_state, code=CODE)

    assert service.find_connection(shop.id, Channel.INSTAGRAM) is None


def test_confirmation_code_connects_the_account(get_code, confirm, shop):
    confirm(get_code())

    connection = service.find_connection(shop.id, Channel.INSTAGRAM)
    assert connection.status is ConnectionStatus.CONNECTED
    assert connection.external_account_id == ACCOUNT_ID


def test_code_of_an_earlier_callback_does_not_redeem_a_later_sign_in(get_code, confirm):
    earlier_code = get_code("invented")
    get_code()

    assert get_field_errors(confirm(earlier_code)) == WRONG_CODE_ERRORS


def test_another_shop_cannot_use_the_confirmation_code(get_code, create_shop):
    with pytest.raises(InvalidFieldsError):
        confirm_authorization(create_shop(), get_code())


def test_confirmation_code_is_single_use(get_code, confirm):
    code = get_code()
    confirm(code)

    assert get_field_errors(confirm(code)) == WRONG_CODE_ERRORS


def test_confirmation_code_expires(get_code, confirm, clock):
    code = get_code()
    clock.advance(minutes=30)

    assert get_field_errors(confirm(code)) == WRONG_CODE_ERRORS


def test_wrong_confirmation_codes_are_rate_limited(get_code, confirm):
    code = get_code()
    for _ in range(30):
        confirm("wrong")

    assert confirm(code).status_code == 429


@pytest.mark.parametrize("other_state", [str(UUID(int=1)), "not-a-state", ""])
def test_unknown_state_is_refused(open_callback, oauth_state, other_state):
    assert open_callback(state=other_state, code=CODE).status_code == 400


def test_state_ends_with_its_confirmation(open_callback, oauth_state, get_code, confirm):
    confirm(get_code())

    assert open_callback(state=oauth_state, code=CODE).status_code == 400


def test_state_expires(open_callback, oauth_state, clock):
    clock.advance(minutes=30)

    assert open_callback(state=oauth_state, code=CODE).status_code == 400


def test_denial_is_explained(open_callback, oauth_state):
    response = open_callback(state=oauth_state, error="access_denied")

    assert "You cancelled the connection" in response.text


def test_several_granted_accounts_are_refused(get_code, confirm, instagram_mock):
    instagram_mock.granted_accounts = [{"id": "1"}, {"id": "2"}]

    assert confirm(get_code()).json["code"] == "channel_account_selection"


def test_account_of_another_shop_is_refused(get_code, confirm, create_shop):
    service.connect_channel(create_shop().id, Channel.INSTAGRAM, CODE)

    assert confirm(get_code()).json["code"] == "channel_account_taken"


def test_retry_after_provider_outage_completes_flow(get_code, confirm, instagram_mock):
    code = get_code()
    instagram_mock.queue_gateway_error()

    assert [confirm(code).status_code for _ in range(2)] == [424, 200]


def test_page_without_shop_uses_browser_language(client):
    response = client.get(CALLBACK_PATH, headers={"Accept-Language": "en-US,en;q=0.9"})

    assert "This link has expired" in response.text


def test_flow_started_under_migration_0001_can_be_completed(get_code, confirm):
    migration = ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_revision("0002").module
    with Operations.context(MigrationContext.configure(db.session.connection())):
        migration.downgrade()
        migration.upgrade()

    assert confirm(get_code()).status_code == 200
