"""Stores the listing of a video: its title, description, thumbnail and publication time."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.feed.models import VideoRow
from underhook.feed.search import normalize_text
from underhook.feed.source import CuratedChannel, SourceVideo


def build_listing_values(video: SourceVideo, api_listed_at: datetime | None) -> dict[str, object]:
    return {
        **video.model_dump(exclude={"id"}),
        "search_title": normalize_text(video.title),
        "api_listed_at": api_listed_at,
    }


def build_channel_values(channel: CuratedChannel) -> dict[str, object]:
    """Return the values that each video row copies from `channel`."""
    return {
        "channel_id": channel.id,
        "section": channel.section.value,
        "search_channel_name": normalize_text(channel.name),
    }


async def store_feed_videos(
    connection: AsyncConnection, channel: CuratedChannel, videos: Sequence[SourceVideo]
) -> None:
    for video in videos:
        values = build_listing_values(video, api_listed_at=None)
        await connection.execute(
            insert(VideoRow)
            .values(id=video.id, **values, **build_channel_values(channel))
            .on_conflict_do_update(index_elements=[VideoRow.id], set_=values)
        )
