from datetime import timedelta

import pytest
from sqlalchemy import select

from danji.core.clock import get_day_end, get_day_start
from danji.core.database import db
from danji.orders.models import Order
from danji.orders.status import OPEN_STATUSES
from dev.demo.seed import seed_demo_shops
from dev.demo.shops import DEMO_SHOPS
from tests.fixtures.app import NOW

# The demo shops are closed on Mondays.
MONDAY_START = get_day_start(NOW.date())


@pytest.mark.parametrize(
    "now", [MONDAY_START - timedelta(seconds=1), MONDAY_START], ids=["sunday", "monday"]
)
def test_demo_shops_have_open_pickups_on_the_day_of_seeding(clock, now):
    clock.now = now

    seed_demo_shops()

    query = select(Order.shop_id).where(
        Order.pickup_at.between(get_day_start(now.date()), get_day_end(now.date())),
        Order.status.in_(OPEN_STATUSES),
    )
    assert len(set(db.session.scalars(query))) == len(DEMO_SHOPS)
