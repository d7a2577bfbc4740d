from collections.abc import Sequence
from functools import lru_cache

from sqlalchemy import Executable, bindparam, or_, select, tuple_
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.errors import NotFoundError
from underhook.feed.cursor import decode_cursor, encode_cursor
from underhook.feed.models import ChannelRow, VideoRow
from underhook.feed.schemas import Channel, FeedPage, Section, Video
from underhook.feed.search import build_like_patterns, normalize_text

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


# Cached, because building a statement takes longer than PostgreSQL takes to execute it.
@lru_cache(maxsize=64)
def build_feed_statement(*, has_cursor: bool, has_channel_ids: bool, word_count: int) -> Executable:
    conditions = [VideoRow.section == bindparam("section"), ~VideoRow.unavailable]
    if has_cursor:
        conditions.append(
            tuple_(VideoRow.published_at, VideoRow.id)
            < tuple_(bindparam("cursor_published_at"), bindparam("cursor_id"))
        )
    if has_channel_ids:
        conditions.append(VideoRow.channel_id.in_(bindparam("channel_ids")))
    for index in range(word_count):
        pattern = bindparam(f"pattern_{index}", type_=VideoRow.search_title.type)
        conditions.append(
            or_(VideoRow.search_title.like(pattern), VideoRow.search_channel_name.like(pattern))
        )
    return (
        SELECT_VIDEOS.where(ChannelRow.active, *conditions)
        .order_by(VideoRow.published_at.desc(), VideoRow.id.desc())
        .limit(bindparam("row_count"))
    )


async def load_feed_page(
    connection: AsyncConnection,
    *,
    section: Section,
    cursor: str,
    limit: int,
    query: str,
    channel_ids: Sequence[str],
) -> FeedPage:
    """Return the `limit` newest videos after `cursor`. An empty filter value matches all videos."""
    patterns = build_like_patterns(query)
    statement = build_feed_statement(
        has_cursor=bool(cursor), has_channel_ids=bool(channel_ids), word_count=len(patterns)
    )
    parameters: dict[str, object] = {
        "section": section.value,
        "channel_ids": channel_ids,
        # The extra row shows whether another page exists.
        "row_count": limit + 1,
        **{f"pattern_{index}": pattern for index, pattern in enumerate(patterns)},
    }
    if cursor:
        parameters["cursor_published_at"], parameters["cursor_id"] = decode_cursor(cursor)

    result = await connection.execute(statement, parameters)
    # Pydantic validates a dict several times faster than a RowMapping.
    column_names = list(result.keys())
    rows = [dict(zip(column_names, row, strict=True)) for row in result.all()]
    page = FeedPage.model_validate({"items": rows[:limit], "next_cursor": None})
    if len(rows) > limit:
        page.next_cursor = encode_cursor(page.items[-1].published_at, page.items[-1].id)
    return page
