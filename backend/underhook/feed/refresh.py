"""Updates the channel and video tables from a video source."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import exists, func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from underhook.feed.api_budget import RequestLimit
from underhook.feed.catalogue import load_back_catalogues, load_upload_page
from underhook.feed.details import delete_expired_details, refresh_avatars, refresh_videos
from underhook.feed.listings import build_channel_values, store_feed_videos
from underhook.feed.models import ChannelRow, VideoRow
from underhook.feed.source import (
    CuratedChannel,
    DetailsSource,
    SourceError,
    VideoSource,
)

logger = logging.getLogger(__name__)

REFRESH_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(hours=3)
REFRESH_LOCK_KEY = int.from_bytes(b"feed")


class RefreshInProgressError(Exception):
    """Another process holds the refresh lock."""


@dataclass
class RefreshResult:
    refreshed_channel_count: int = 0
    failed_channel_count: int = 0
    details_failed: bool = False


async def refresh_feed(
    engine: AsyncEngine, source: VideoSource, *, force: bool = False
) -> RefreshResult:
    """Run the work that is due. `force` makes all daily work due."""
    # The lock ends with this transaction, so a process that crashes releases it.
    async with engine.begin() as connection:
        if not await connection.scalar(select(func.pg_try_advisory_xact_lock(REFRESH_LOCK_KEY))):
            raise RefreshInProgressError("Another process is refreshing the feed")
        return await refresh_tables(engine, source, force=force)


async def refresh_tables(engine: AsyncEngine, source: VideoSource, *, force: bool) -> RefreshResult:
    now = datetime.now(UTC)
    async with engine.begin() as connection:
        await store_channels(connection, source.channels)
        fresh_channel_ids = set(
            await connection.scalars(select(ChannelRow.id).where(ChannelRow.next_refresh_at > now))
        )

    result = RefreshResult()
    for channel in source.channels:
        if channel.id in fresh_channel_ids and not force:
            continue
        if await refresh_channel(engine, source, channel):
            result.refreshed_channel_count += 1
        else:
            result.failed_channel_count += 1

    if source.details_source:
        cutoff = now if force else now - REFRESH_INTERVAL
        result.details_failed = not (
            await refresh_details(engine, source.details_source, cutoff)
            and await load_back_catalogues(engine, source.details_source, source.channels)
        )
    await delete_expired_details(engine)
    return result


async def refresh_channel(
    engine: AsyncEngine, source: VideoSource, channel: CuratedChannel
) -> bool:
    """Store the newest videos of `channel` and return whether the source supplied them."""
    has_succeeded = await load_channel_feed(engine, source, channel)
    if not has_succeeded and source.details_source:
        has_succeeded = await load_newest_uploads(engine, source.details_source, channel)

    delay = REFRESH_INTERVAL if has_succeeded else RETRY_INTERVAL
    async with engine.begin() as connection:
        has_videos = await connection.scalar(
            select(exists().where(VideoRow.channel_id == channel.id))
        )
        await connection.execute(
            update(ChannelRow)
            .where(ChannelRow.id == channel.id)
            .values(next_refresh_at=datetime.now(UTC) + delay if has_videos else None)
        )
    return has_succeeded


async def load_channel_feed(
    engine: AsyncEngine, source: VideoSource, channel: CuratedChannel
) -> bool:
    try:
        feed = await source.fetch_channel_feed(channel.id)
    except SourceError as error:
        logger.warning("Cannot refresh channel %s (%s): %s", channel.id, channel.name, error)
        return False

    if feed.channel_name != channel.name:
        logger.warning(
            "Channel %s is listed as %r but reports the name %r",
            channel.id,
            channel.name,
            feed.channel_name,
        )
    async with engine.begin() as connection:
        await store_feed_videos(connection, channel, feed.videos)
    return True


async def load_newest_uploads(
    engine: AsyncEngine, source: DetailsSource, channel: CuratedChannel
) -> bool:
    try:
        await load_upload_page(engine, source, channel, None, RequestLimit.NEWEST_UPLOADS)
    except SourceError as error:
        logger.warning("Cannot list the uploads of channel %s: %s", channel.id, error)
        return False
    return True


async def refresh_details(engine: AsyncEngine, source: DetailsSource, cutoff: datetime) -> bool:
    """Refresh the details not fetched since `cutoff` and return whether all were supplied."""
    try:
        await refresh_avatars(engine, source, cutoff)
        await refresh_videos(engine, source, cutoff)
    except SourceError as error:
        logger.warning("Cannot refresh avatars and durations: %s", error)
        return False
    return True


async def store_channels(connection: AsyncConnection, channels: Sequence[CuratedChannel]) -> None:
    """Make `channels` the active channels."""
    listed_ids = [channel.id for channel in channels]
    await connection.execute(update(ChannelRow).values(active=ChannelRow.id.in_(listed_ids)))
    for channel in channels:
        values = {"name": channel.name, "section": channel.section.value}
        changed_id = await connection.scalar(
            insert(ChannelRow)
            .values(id=channel.id, active=True, **values)
            .on_conflict_do_update(
                index_elements=[ChannelRow.id],
                set_=values,
                where=or_(ChannelRow.name != channel.name, ChannelRow.section != channel.section),
            )
            .returning(ChannelRow.id)
        )
        if changed_id:
            await connection.execute(
                update(VideoRow)
                .where(VideoRow.channel_id == channel.id)
                .values(build_channel_values(channel))
            )
