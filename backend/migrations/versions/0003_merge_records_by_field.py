"""Store field timestamps, and keep the sessions of a deleted account"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def replace_session_foreign_key(ondelete: str) -> None:
    name = op.f("fk_session_account_id")
    op.drop_constraint(name, "session")
    op.create_foreign_key(name, "session", "account", ["account_id"], ["id"], ondelete=ondelete)


def upgrade() -> None:
    op.add_column(
        "record", sa.Column("field_updated_at", JSONB(), server_default="{}", nullable=False)
    )
    op.alter_column("session", "account_id", nullable=True)
    replace_session_foreign_key("SET NULL")


def downgrade() -> None:
    op.execute("DELETE FROM session WHERE account_id IS NULL")
    replace_session_foreign_key("CASCADE")
    op.alter_column("session", "account_id", nullable=False)
    op.drop_column("record", "field_updated_at")
