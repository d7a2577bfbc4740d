"""Track the progress of back catalogues and the use of the Data API"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("channel", sa.Column("catalogue_page_token", sa.Text()))
    op.add_column("channel", sa.Column("next_catalogue_load_at", sa.DateTime(timezone=True)))
    op.add_column("video", sa.Column("api_listed_at", sa.DateTime(timezone=True)))
    op.create_table(
        "api_request",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_api_request")),
    )


def downgrade() -> None:
    op.drop_table("api_request")
    op.execute("DELETE FROM video WHERE api_listed_at IS NOT NULL")
    op.drop_column("video", "api_listed_at")
    op.drop_column("channel", "next_catalogue_load_at")
    op.drop_column("channel", "catalogue_page_token")
