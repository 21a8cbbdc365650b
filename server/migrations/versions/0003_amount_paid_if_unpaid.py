"""Store the amount that marking an order unpaid would leave, so that a device can predict it."""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

# The newest running balance of a paid order that did not cover its total.
BACKFILL = """
UPDATE orders SET amount_paid_if_unpaid = newest.balance
FROM (
    SELECT DISTINCT ON (order_id) order_id, balance
    FROM (
        SELECT order_id, sequence,
            sum(amount) OVER (PARTITION BY order_id ORDER BY sequence) AS balance
        FROM order_payments
    ) AS balances
    JOIN orders ON orders.id = order_id
    WHERE paid_at IS NOT NULL AND balance >= 0 AND balance < total
    ORDER BY order_id, sequence DESC
) AS newest
WHERE orders.id = newest.order_id
"""


def upgrade() -> None:
    column = sa.Column("amount_paid_if_unpaid", sa.Integer(), nullable=False, server_default="0")
    op.add_column("orders", column)
    op.execute(BACKFILL)


def downgrade() -> None:
    op.drop_column("orders", "amount_paid_if_unpaid")
