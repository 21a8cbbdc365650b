import pytest
import schemathesis
from sqlalchemy import select

from danji.accounts.models import Account
from danji.channels import oauth
from danji.channels.models import ChannelAuthorization
from danji.core.database import db
from danji.core.rate_limits import limiter
from tests.fixtures.menu import SIZE_GROUP
from tests.fixtures.order_forms import build_question
from tests.fixtures.orders import SATURDAY_2PM
from tests.fixtures.processes import SERVER_DIRECTORY
from tests.invalid_input.examples import PHOTO_QUESTION_ID, TEXT_QUESTION_ID

# The row for a path parameter `x_id` comes from the fixture `create_x`.
ROW_NAMES = [
    "connection",
    "conversation",
    "customer",
    "deposit",
    "media",
    "message",
    "notification_log",
    "notification_template",
    "owner_alert",
    "saved_reply",
]


@pytest.fixture(autouse=True)
def disable_rate_limits(app, monkeypatch, caplog):
    """Accept every request, but still compute the limits' keys from the unvalidated input."""
    for method_name in ("hit", "test"):
        monkeypatch.setattr(limiter.limiter, method_name, lambda *args, **kwargs: True)
    yield
    # The limiter logs a key function's exception instead of raising it.
    assert not [record for record in caplog.get_records("call") if record.name == "flask-limiter"]


@pytest.fixture
def known_values(request, shop, owner_client, create_order, create_menu_item, publish_questions):
    """Fill `shop` with rows, and map parameter and field names to values that refer to them."""
    rows = {name: request.getfixturevalue(f"create_{name}")(shop) for name in ROW_NAMES}
    rows["order"] = create_order(shop)
    owner_client.post(f"/orders/{rows['order'].id}/payments", json={"amount": 1000})
    rows["menu_item"] = create_menu_item(shop, option_groups=[SIZE_GROUP])
    rows["choice"] = rows["menu_item"].option_groups[0].choices[0]
    publish_questions(
        shop,
        build_question(id=TEXT_QUESTION_ID, max_length=40),
        build_question(id=PHOTO_QUESTION_ID, type="photo"),
    )
    oauth.start_authorization(shop)
    authorization = db.session.scalar(select(ChannelAuthorization))
    return {f"{name}_id": str(row.id) for name, row in rows.items()} | {
        "shop_id": str(shop.id),
        "photo_id": str(rows["media"].id),
        "source_customer_id": str(rows["order"].customer_id),
        "confirmation_code": oauth.store_oauth_code(authorization, "butter.moon"),
        "slug": shop.slug,
        "link_token": rows["order"].link_token,
        "email": db.session.get_one(Account, shop.owner_id).email,
        "phone": "010-5550-0142",
        "pickup_at": SATURDAY_2PM.isoformat(),
    }


@pytest.fixture
def disable_commits(known_values, monkeypatch):
    """Roll every request back after its flush, so that a deletion cannot affect the next one."""

    def flush_and_roll_back():
        db.session.flush()
        db.session.rollback()

    db.session.commit()
    with monkeypatch.context() as patch:
        patch.setattr(db.session, "commit", flush_and_roll_back)
        yield


@pytest.fixture(scope="session")
def operations():
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
    results = [result.ok() for result in schema.get_all_operations()]
    return {operation.definition.raw["operationId"]: operation for operation in results}
