import pytest

from danji.core.database import db
from danji.orders.models import OrderSource


@pytest.mark.parametrize(("source", "expected_kinds"), [("form", ["newOrder"]), ("manual", [])])
def test_only_an_order_from_the_form_alerts_the_owner(
    shop, create_order, list_events, source, expected_kinds
):
    create_order(shop, source=OrderSource(source))
    db.session.commit()

    assert [alert["kind"] for alert in list_events("owner:alert")] == expected_kinds
