from collections.abc import Sequence

from sqlalchemy import or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.errors import NotFoundError
from underhook.feed.cursor import decode_cursor, encode_cursor
from underhook.feed.models import ChannelRow, VideoRow
from underhook.feed.schemas import Channel, FeedPage, Section, Video
from underhook.feed.search import build_search_condition, normalize_text

SELECT_VIDEOS = select(
    VideoRow.id,
    VideoRow.channel_id,
    ChannelRow.name.label("channel_name"),
    VideoRow.title,
    VideoRow.description,
    VideoRow.thumbnail_url,
    VideoRow.duration_sec,
    VideoRow.published_at,
    VideoRow.section,
).join_from(VideoRow, ChannelRow)


async def load_channels(connection: AsyncConnection, section: Section | None) -> list[Channel]:
    statement = select(ChannelRow).where(ChannelRow.active)
    if section:
        statement = statement.where(ChannelRow.section == section)
    result = await connection.execute(statement)
    channels = [Channel.model_validate(row) for row in result.mappings()]
    return sorted(channels, key=lambda channel: normalize_text(channel.name))


async def load_video(connection: AsyncConnection, video_id: str) -> Video:
    result = await connection.execute(SELECT_VIDEOS.where(VideoRow.id == video_id))
    row = result.mappings().one_or_none()
    if row is None:
        raise NotFoundError(f"No video has id {video_id}")
    return Video.model_validate(row)


async def load_feed_page(
    connection: AsyncConnection,
    *,
    section: Section,
    cursor: str,
    limit: int,
    queries: Sequence[str],
    channel_ids: Sequence[str],
) -> FeedPage:
    """Return the `limit` newest videos after `cursor`. An empty filter value matches all videos."""
    statement = (
        SELECT_VIDEOS.where(ChannelRow.active, VideoRow.section == section, ~VideoRow.unavailable)
        .order_by(VideoRow.published_at.desc(), VideoRow.id.desc())
        # The extra row shows whether another page exists.
        .limit(limit + 1)
    )
    if cursor:
        sort_key = tuple_(VideoRow.published_at, VideoRow.id)
        statement = statement.where(sort_key < decode_cursor(cursor))
    if channel_ids:
        statement = statement.where(VideoRow.channel_id.in_(channel_ids))
    if queries:
        statement = statement.where(or_(*map(build_search_condition, queries)))

    rows = (await connection.execute(statement)).mappings().all()
    videos = [Video.model_validate(row) for row in rows[:limit]]
    has_more = len(rows) > limit
    next_cursor = encode_cursor(videos[-1].published_at, videos[-1].id) if has_more else None
    return FeedPage(items=videos, next_cursor=next_cursor)
