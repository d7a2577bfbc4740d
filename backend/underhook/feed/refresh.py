"""Brings the channel and video tables up to date with a video source."""

import logging
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, or_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from underhook.feed.details import delete_expired_details, refresh_avatars, refresh_durations
from underhook.feed.models import ChannelRow, VideoRow
from underhook.feed.search import normalize_text
from underhook.feed.source import (
    CuratedChannel,
    DetailsSource,
    SourceError,
    SourceVideo,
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
    """Refresh the channels and details that are due, or all of them if `force` is true."""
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
        result.details_failed = not await refresh_details(engine, source.details_source, cutoff)
    await delete_expired_details(engine)
    return result


async def refresh_channel(
    engine: AsyncEngine, source: VideoSource, channel: CuratedChannel
) -> bool:
    """Store the newest videos of `channel` and return whether the source supplied them."""
    try:
        feed = await source.fetch_channel_feed(channel.id)
    except SourceError as error:
        logger.warning("Cannot refresh channel %s (%s): %s", channel.id, channel.name, error)
        async with engine.begin() as connection:
            await set_next_refresh(connection, channel.id, RETRY_INTERVAL)
        return False

    if feed.channel_name != channel.name:
        logger.warning(
            "Channel %s is listed as %r but reports the name %r",
            channel.id,
            channel.name,
            feed.channel_name,
        )
    async with engine.begin() as connection:
        for video in feed.videos:
            await store_video(connection, channel, video)
        await set_next_refresh(connection, channel.id, REFRESH_INTERVAL)
    return True


async def refresh_details(engine: AsyncEngine, source: DetailsSource, cutoff: datetime) -> bool:
    """Refresh the details not fetched since `cutoff` and return whether all were supplied."""
    try:
        await refresh_avatars(engine, source, cutoff)
        await refresh_durations(engine, source, cutoff)
    except SourceError as error:
        logger.warning("Cannot refresh avatars and durations: %s", error)
        return False
    return True


async def set_next_refresh(connection: AsyncConnection, channel_id: str, delay: timedelta) -> None:
    await connection.execute(
        update(ChannelRow)
        .where(ChannelRow.id == channel_id)
        .values(next_refresh_at=datetime.now(UTC) + delay)
    )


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
                .values(build_denormalized_values(channel))
            )


async def store_video(
    connection: AsyncConnection, channel: CuratedChannel, video: SourceVideo
) -> None:
    values = {**video.model_dump(exclude={"id"}), "search_title": normalize_text(video.title)}
    await connection.execute(
        insert(VideoRow)
        .values(id=video.id, channel_id=channel.id, **values, **build_denormalized_values(channel))
        .on_conflict_do_update(index_elements=[VideoRow.id], set_=values)
    )


def build_denormalized_values(channel: CuratedChannel) -> dict[str, str]:
    """Return the values that each video row copies from `channel`."""
    return {"section": channel.section.value, "search_channel_name": normalize_text(channel.name)}
