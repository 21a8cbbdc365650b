"""Keep an OAuth code until the shop confirms it."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("channel_authorizations", sa.Column("encrypted_oauth_code", sa.LargeBinary()))
    op.add_column("channel_authorizations", sa.Column("confirmation_code", sa.Text()))


def downgrade() -> None:
    op.drop_column("channel_authorizations", "confirmation_code")
    op.drop_column("channel_authorizations", "encrypted_oauth_code")
