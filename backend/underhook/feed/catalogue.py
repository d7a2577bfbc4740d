"""Loads the uploads of channels from a details source, one resumable page at a time."""

import logging
from collections import deque
from collections.abc import Sequence
from datetime import UTC, datetime, timedelta

from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncEngine

from underhook.feed.api_budget import RequestLimit, reserve_api_request
from underhook.feed.listings import build_channel_values, build_listing_values
from underhook.feed.models import ChannelRow, VideoRow
from underhook.feed.source import (
    CuratedChannel,
    DetailsSource,
    PageTokenError,
    QuotaError,
    SourceError,
)

logger = logging.getLogger(__name__)

# A reload finds the videos that became playable, or that the daily refresh missed.
RELOAD_INTERVAL = timedelta(days=28)


async def load_back_catalogues(
    engine: AsyncEngine, source: DetailsSource, channels: Sequence[CuratedChannel]
) -> bool:
    """Load the due catalogues until the quota is used, and return whether no channel failed."""
    async with engine.connect() as connection:
        loaded_ids = set(
            await connection.scalars(
                select(ChannelRow.id).where(ChannelRow.next_catalogue_load_at > datetime.now(UTC))
            )
        )
    # Round robin, so that a large channel cannot use the whole quota before the others start.
    queue = deque(channel for channel in channels if channel.id not in loaded_ids)
    has_succeeded = True
    while queue:
        channel = queue.popleft()
        try:
            if await load_next_page(engine, source, channel):
                queue.append(channel)
        except QuotaError as error:
            logger.warning("The back catalogue will resume when the quota allows: %s", error)
            break
        except SourceError as error:
            logger.warning("Cannot load the back catalogue of channel %s: %s", channel.id, error)
            has_succeeded = False
    return has_succeeded


async def load_next_page(
    engine: AsyncEngine, source: DetailsSource, channel: CuratedChannel
) -> bool:
    """Load the page at the stored token of `channel` and return whether another follows."""
    is_channel = ChannelRow.id == channel.id
    async with engine.connect() as connection:
        token = await connection.scalar(select(ChannelRow.catalogue_page_token).where(is_channel))
    try:
        token = await load_upload_page(engine, source, channel, token, RequestLimit.BACK_CATALOGUE)
    except PageTokenError as error:
        logger.warning("Restarting the back catalogue of channel %s: %s", channel.id, error)
        async with engine.begin() as connection:
            await connection.execute(
                update(ChannelRow).where(is_channel).values(catalogue_page_token=None)
            )
        return False

    next_load_at = None if token else datetime.now(UTC) + RELOAD_INTERVAL
    async with engine.begin() as connection:
        await connection.execute(
            update(ChannelRow)
            .where(is_channel)
            .values(catalogue_page_token=token, next_catalogue_load_at=next_load_at)
        )
    return bool(token)


async def load_upload_page(
    engine: AsyncEngine,
    source: DetailsSource,
    channel: CuratedChannel,
    page_token: str | None,
    limit: RequestLimit,
) -> str | None:
    """Store the new videos at `page_token`, except Shorts, and return the next page's token."""
    await reserve_api_request(engine, limit)
    page = await source.fetch_upload_page(channel.id, page_token)
    async with engine.connect() as connection:
        stored_ids = await connection.scalars(
            select(VideoRow.id).where(VideoRow.id.in_(page.video_ids))
        )
    new_ids = sorted(set(page.video_ids) - set(stored_ids))
    if not new_ids:
        return page.next_page_token

    await reserve_api_request(engine, limit)
    now = datetime.now(UTC)
    rows = [
        {
            "id": details.listing.id,
            "duration_sec": details.duration_sec,
            "details_refreshed_at": now,
            **build_listing_values(details.listing, api_listed_at=now),
            **build_channel_values(channel),
        }
        for details in await source.fetch_video_details(new_ids)
        if not details.is_short
    ]
    if rows:
        async with engine.begin() as connection:
            await connection.execute(insert(VideoRow), rows)
    return page.next_page_token
