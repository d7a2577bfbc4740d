"""Stores and expires the values of a details source: avatars, durations and availability."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import Select, bindparam, or_, select, update
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import InstrumentedAttribute

from underhook.feed.models import ChannelRow, VideoRow
from underhook.feed.source import DetailsSource

# The most ids that one Data API request accepts.
BATCH_SIZE = 50
# YouTube's terms require API data to be refreshed or deleted within 30 days.
DETAILS_TTL = timedelta(days=29)


async def refresh_avatars(engine: AsyncEngine, source: DetailsSource, cutoff: datetime) -> None:
    select_ids = select(ChannelRow.id).where(ChannelRow.active)
    batches = await load_due_batches(engine, select_ids, ChannelRow.details_refreshed_at, cutoff)
    for channel_ids in batches:
        avatar_urls = await source.fetch_avatar_urls(channel_ids)
        rows = [
            {"row_id": channel_id, "avatar_url": avatar_urls.get(channel_id)}
            for channel_id in channel_ids
        ]
        await store_details(engine, ChannelRow, rows)


async def refresh_durations(engine: AsyncEngine, source: DetailsSource, cutoff: datetime) -> None:
    select_ids = select(VideoRow.id).join(ChannelRow).where(ChannelRow.active)
    batches = await load_due_batches(engine, select_ids, VideoRow.details_refreshed_at, cutoff)
    for video_ids in batches:
        durations = await source.fetch_durations(video_ids)
        rows = [
            {
                "row_id": video_id,
                "duration_sec": durations.get(video_id),
                "unavailable": video_id not in durations,
            }
            for video_id in video_ids
        ]
        await store_details(engine, VideoRow, rows)


async def delete_expired_details(engine: AsyncEngine) -> None:
    cutoff = datetime.now(UTC) - DETAILS_TTL
    async with engine.begin() as connection:
        await connection.execute(
            update(ChannelRow)
            .where(ChannelRow.details_refreshed_at <= cutoff)
            .values(avatar_url=None, details_refreshed_at=None)
        )
        await connection.execute(
            update(VideoRow)
            .where(VideoRow.details_refreshed_at <= cutoff)
            .values(duration_sec=None, unavailable=False, details_refreshed_at=None)
        )


async def load_due_batches(
    engine: AsyncEngine,
    select_ids: Select[str],
    refreshed_at: InstrumentedAttribute[datetime | None],
    cutoff: datetime,
) -> list[Sequence[str]]:
    """Return batches of the ids whose `refreshed_at` is null or not after `cutoff`.

    The least recently refreshed come first, so a refresh resumes where the quota ran out.
    """
    statement = select_ids.where(or_(refreshed_at.is_(None), refreshed_at <= cutoff))
    async with engine.connect() as connection:
        ids = (await connection.scalars(statement.order_by(refreshed_at.nulls_first()))).all()
    return [ids[index : index + BATCH_SIZE] for index in range(0, len(ids), BATCH_SIZE)]


async def store_details(
    engine: AsyncEngine, model: type[ChannelRow | VideoRow], rows: Sequence[Mapping[str, object]]
) -> None:
    """Update `model` from `rows`, each of which has a `row_id` and new column values."""
    statement = (
        update(model)
        .where(model.id == bindparam("row_id"))
        .values(details_refreshed_at=datetime.now(UTC))
    )
    async with engine.begin() as connection:
        await connection.execute(statement, rows)
