from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import Computed, ForeignKey, Index, false
from sqlalchemy.orm import Mapped, mapped_column

from underhook.database import Base


class ChannelRow(Base):
    __tablename__ = "channel"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    section: Mapped[str]
    active: Mapped[bool]
    next_refresh_at: Mapped[datetime | None]
    avatar_url: Mapped[str | None]
    details_refreshed_at: Mapped[datetime | None]
    # The page at which an unfinished load of the back catalogue resumes.
    catalogue_page_token: Mapped[str | None]
    next_catalogue_load_at: Mapped[datetime | None]


class VideoRow(Base):
    __tablename__ = "video"
    __table_args__ = (
        Index(None, "section", "published_at", "id"),
        Index(None, "channel_id", "published_at", "id"),
        Index(
            None,
            "search_compact_text",
            postgresql_using="gin",
            postgresql_ops={"search_compact_text": "gin_trgm_ops"},
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    channel_id: Mapped[str] = mapped_column(ForeignKey(ChannelRow.id))
    title: Mapped[str]
    description: Mapped[str]
    thumbnail_url: Mapped[str]
    published_at: Mapped[datetime]
    search_title: Mapped[str]
    search_compact_text: Mapped[str] = mapped_column(
        Computed("replace(search_title || '|' || search_channel_name, ' ', '')", persisted=True)
    )

    # Copies of channel values, because an index cannot span two tables.
    section: Mapped[str]
    search_channel_name: Mapped[str]

    # Values from the details source.
    duration_sec: Mapped[int | None]
    unavailable: Mapped[bool] = mapped_column(server_default=false())
    details_refreshed_at: Mapped[datetime | None]
    # When the details source last supplied the listing. Null if the channel's feed supplied it.
    api_listed_at: Mapped[datetime | None]


class ApiRequestRow(Base):
    """A Data API request, counted against the daily budget."""

    __tablename__ = "api_request"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    requested_at: Mapped[datetime]
