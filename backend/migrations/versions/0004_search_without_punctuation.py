"""Index videos for a search that ignores punctuation and spacing"""

import sqlalchemy as sa
from alembic import op

from underhook.feed.search import normalize_text

revision = "0004"
down_revision = "0003"


def rebuild_search_columns() -> None:
    connection = op.get_bind()
    videos = connection.execute(
        sa.text("SELECT video.id, title, name FROM video JOIN channel ON channel.id = channel_id")
    )
    rows = [
        {"id": video.id, "title": normalize_text(video.title), "name": normalize_text(video.name)}
        for video in videos
    ]
    statement = "UPDATE video SET search_title = :title, search_channel_name = :name WHERE id = :id"
    if rows:
        connection.execute(sa.text(statement), rows)


def upgrade() -> None:
    op.drop_index(op.f("ix_video_search_title_search_channel_name"), "video")
    rebuild_search_columns()
    expression = sa.Computed("replace(search_title || '|' || search_channel_name, ' ', '')", True)
    op.add_column("video", sa.Column("search_compact_text", sa.Text(), expression, nullable=False))
    op.create_index(
        op.f("ix_video_search_compact_text"),
        "video",
        ["search_compact_text"],
        postgresql_using="gin",
        postgresql_ops={"search_compact_text": "gin_trgm_ops"},
    )


def downgrade() -> None:
    op.drop_column("video", "search_compact_text")
    op.create_index(
        op.f("ix_video_search_title_search_channel_name"),
        "video",
        ["search_title", "search_channel_name"],
        postgresql_using="gin",
        postgresql_ops={"search_title": "gin_trgm_ops", "search_channel_name": "gin_trgm_ops"},
    )
