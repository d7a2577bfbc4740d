"""Refreshes and expires the stored values of a details source."""

from collections.abc import Mapping, Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import Select, bindparam, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncEngine
from sqlalchemy.orm import InstrumentedAttribute

from underhook.feed.api_budget import RequestLimit, reserve_api_request
from underhook.feed.listings import build_listing_values
from underhook.feed.models import ChannelRow, VideoRow
from underhook.feed.source import DetailsSource, VideoDetails

# The most ids that one Data API request accepts.
BATCH_SIZE = 50
# YouTube's terms require API data to be refreshed or deleted within 30 days.
DETAILS_TTL = timedelta(days=29)
# A daily refresh of a large back catalogue would exceed the request budget.
CATALOGUE_REFRESH_INTERVAL = timedelta(days=7)


async def refresh_avatars(engine: AsyncEngine, source: DetailsSource, cutoff: datetime) -> None:
    select_ids = select(ChannelRow.id).where(ChannelRow.active)
    batches = await load_due_batches(engine, select_ids, ChannelRow.details_refreshed_at, cutoff)
    for channel_ids in batches:
        await reserve_api_request(engine, RequestLimit.DETAILS)
        avatar_urls = await source.fetch_avatar_urls(channel_ids)
        rows = [
            {"row_id": channel_id, "avatar_url": avatar_urls.get(channel_id)}
            for channel_id in channel_ids
        ]
        await store_details(engine, ChannelRow, rows)


async def refresh_videos(engine: AsyncEngine, source: DetailsSource, cutoff: datetime) -> None:
    is_due = or_(
        VideoRow.api_listed_at.is_(None),
        VideoRow.details_refreshed_at <= datetime.now(UTC) - CATALOGUE_REFRESH_INTERVAL,
    )
    select_ids = select(VideoRow.id).join(ChannelRow).where(ChannelRow.active, is_due)
    batches = await load_due_batches(engine, select_ids, VideoRow.details_refreshed_at, cutoff)
    for video_ids in batches:
        await reserve_api_request(engine, RequestLimit.DETAILS)
        videos = await source.fetch_video_details(video_ids)
        await update_api_listings(engine, videos)
        durations = {details.listing.id: details.duration_sec for details in videos}
        rows = [
            {
                "row_id": video_id,
                "duration_sec": durations.get(video_id),
                "unavailable": video_id not in durations,
            }
            for video_id in video_ids
        ]
        await store_details(engine, VideoRow, rows)


async def update_api_listings(engine: AsyncEngine, videos: Sequence[VideoDetails]) -> None:
    """Update the listings of `videos`, except those that a channel's feed supplied."""
    if not videos:
        return
    now = datetime.now(UTC)
    rows = [
        {"row_id": details.listing.id, **build_listing_values(details.listing, api_listed_at=now)}
        for details in videos
    ]
    statement = update(VideoRow).where(
        VideoRow.id == bindparam("row_id"), VideoRow.api_listed_at.is_not(None)
    )
    async with engine.begin() as connection:
        await connection.execute(statement, rows)


async def delete_expired_details(engine: AsyncEngine) -> None:
    cutoff = datetime.now(UTC) - DETAILS_TTL
    async with engine.begin() as connection:
        await connection.execute(
            update(ChannelRow)
            .where(ChannelRow.details_refreshed_at <= cutoff)
            .values(avatar_url=None, details_refreshed_at=None)
        )
        await connection.execute(delete(VideoRow).where(VideoRow.api_listed_at <= cutoff))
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

    The least recently refreshed come first, so a refresh resumes after a QuotaError.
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
