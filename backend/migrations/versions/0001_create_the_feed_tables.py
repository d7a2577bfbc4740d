"""Create the feed tables"""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # pg_trgm is a trusted extension: the database owner can create it.
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.create_table(
        "channel",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("avatar_url", sa.Text(), nullable=True),
        sa.Column("details_refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_channel")),
    )
    op.create_table(
        "video",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("channel_id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("thumbnail_url", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_title", sa.Text(), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("search_channel_name", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=True),
        sa.Column("unavailable", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("details_refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["channel_id"], ["channel.id"], name=op.f("fk_video_channel_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_video")),
    )
    op.create_index(
        op.f("ix_video_channel_id_published_at_id"),
        "video",
        ["channel_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_video_search_title_search_channel_name"),
        "video",
        ["search_title", "search_channel_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops", "search_channel_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_video_section_published_at_id"),
        "video",
        ["section", "published_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_video_section_published_at_id"), table_name="video")
    op.drop_index(
        op.f("ix_video_search_title_search_channel_name"),
        table_name="video",
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops", "search_channel_name": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_video_channel_id_published_at_id"), table_name="video")
    op.drop_table("video")
    op.drop_table("channel")
