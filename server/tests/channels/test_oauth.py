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
def get_confirmation_code(open_callback, oauth_state):
    """Return a function that opens the callback and returns the confirmation code on its page."""
    return lambda code=CODE: re.search(
        r"<output>(\d{6})<", open_callback(state=oauth_state, code=code).text
    )[1]


@pytest.fixture
def post_confirmation(owner_client):
    path = "/channels/instagram/authorizations/confirm"
    return lambda code: owner_client.post(path, json={"confirmationCode": code})


def test_forwarded_link_connects_nothing(open_callback, oauth_state, shop):
    open_callback(state=oauth_state, code=CODE)

    assert service.find_connection(shop.id, Channel.INSTAGRAM) is None


def test_confirmation_code_connects_the_account(get_confirmation_code, post_confirmation, shop):
    post_confirmation(get_confirmation_code())

    connection = service.find_connection(shop.id, Channel.INSTAGRAM)
    assert connection.status is ConnectionStatus.CONNECTED
    assert connection.external_account_id == ACCOUNT_ID


def test_code_of_an_earlier_callback_does_not_redeem_a_later_sign_in(
    get_confirmation_code, post_confirmation
):
    earlier_code = get_confirmation_code("invented")
    get_confirmation_code()

    assert get_field_errors(post_confirmation(earlier_code)) == WRONG_CODE_ERRORS


def test_another_shop_cannot_use_the_confirmation_code(get_confirmation_code, create_shop):
    with pytest.raises(InvalidFieldsError):
        confirm_authorization(create_shop(), get_confirmation_code())


def test_confirmation_code_is_single_use(get_confirmation_code, post_confirmation):
    code = get_confirmation_code()
    post_confirmation(code)

    assert get_field_errors(post_confirmation(code)) == WRONG_CODE_ERRORS


def test_confirmation_code_expires(get_confirmation_code, post_confirmation, clock):
    code = get_confirmation_code()
    clock.advance(minutes=30)

    assert get_field_errors(post_confirmation(code)) == WRONG_CODE_ERRORS


def test_wrong_confirmation_codes_are_rate_limited(get_confirmation_code, post_confirmation):
    code = get_confirmation_code()
    for _ in range(30):
        post_confirmation("wrong")

    assert post_confirmation(code).status_code == 429


@pytest.mark.parametrize("other_state", [str(UUID(int=1)), "not-a-state", ""])
def test_unknown_state_is_refused(open_callback, oauth_state, other_state):
    assert open_callback(state=other_state, code=CODE).status_code == 400


def test_state_ends_with_its_confirmation(
    open_callback, oauth_state, get_confirmation_code, post_confirmation
):
    post_confirmation(get_confirmation_code())

    assert open_callback(state=oauth_state, code=CODE).status_code == 400


def test_state_expires(open_callback, oauth_state, clock):
    clock.advance(minutes=30)

    assert open_callback(state=oauth_state, code=CODE).status_code == 400


def test_denial_is_explained(open_callback, oauth_state):
    response = open_callback(state=oauth_state, error="access_denied")

    assert "You cancelled the connection" in response.text


def test_several_granted_accounts_are_refused(
    get_confirmation_code, post_confirmation, instagram_mock
):
    instagram_mock.granted_accounts = [{"id": "1"}, {"id": "2"}]

    assert post_confirmation(get_confirmation_code()).json["code"] == "channel_account_selection"


def test_account_of_another_shop_is_refused(get_confirmation_code, post_confirmation, create_shop):
    service.connect_channel(create_shop().id, Channel.INSTAGRAM, CODE)

    assert post_confirmation(get_confirmation_code()).json["code"] == "channel_account_taken"


def test_retry_after_provider_outage_completes_flow(
    get_confirmation_code, post_confirmation, instagram_mock
):
    code = get_confirmation_code()
    instagram_mock.queue_gateway_error()

    assert [post_confirmation(code).status_code for _ in range(2)] == [424, 200]


def test_page_without_shop_uses_browser_language(client):
    response = client.get(CALLBACK_PATH, headers={"Accept-Language": "en-US,en;q=0.9"})

    assert "This link has expired" in response.text


def test_flow_started_under_migration_0001_can_be_completed(
    get_confirmation_code, post_confirmation
):
    migration = ScriptDirectory(str(MIGRATIONS_DIRECTORY)).get_revision("0002").module
    with Operations.context(MigrationContext.configure(db.session.connection())):
        migration.downgrade()
        migration.upgrade()

    assert post_confirmation(get_confirmation_code()).status_code == 200
