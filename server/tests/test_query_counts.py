"""A list takes the same number of statements however many rows it holds."""

import pytest

from danji.core.database import db
from danji.menu.schemas import ChoiceInput, GroupInput
from danji.payments.schemas import DepositInput
from danji.payments.service import record_deposits
from tests.fixtures.payments import build_alert

DATES = "from=2027-01-11&to=2027-01-17"
LIST_PATHS = [
    "/changes",
    "/conversations?q=Kim",
    "/conversations/{conversation_id}/messages",
    "/customers?q=Kim",
    "/deposits",
    "/menu-items",
    "/notification-logs",
    "/orders?q=Kim",
    f"/pickup-days?{DATES}",
    "/public/{slug}",
    f"/reports/sales?{DATES}",
]


@pytest.fixture
def add_rows(shop, create_menu_item, create_order, create_conversation, conversation, post_reply):
    """Add one row, with its related rows, to every list."""

    def _add_rows(index):
        create_menu_item(shop, option_groups=[GroupInput("Size", [ChoiceInput("15 cm")])])
        order = create_order(shop, phone=f"+82105550010{index}")
        record_deposits(shop, [DepositInput(build_alert(time=f"01/11 09:2{index}"), order.id)])
        create_conversation(shop, text="This is Kim")
        post_reply(conversation, text="Thank you")
        db.session.commit()

    return _add_rows


@pytest.mark.parametrize("path", LIST_PATHS)
def test_statement_count_does_not_grow_with_the_rows(
    path, shop, conversation, owner_client, add_rows, record_statements
):
    url = path.format(slug=shop.slug, conversation_id=conversation.id)
    statement_counts = []
    for index in range(3):
        add_rows(index)
        with record_statements() as statements:
            assert owner_client.get(url).status_code == 200
        statement_counts.append(len(statements))

    assert len(set(statement_counts)) == 1
