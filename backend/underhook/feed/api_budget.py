"""Limits Data API requests, which cost one unit each, to half the default daily quota."""

from datetime import UTC, datetime, timedelta
from enum import IntEnum

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncEngine

from underhook.feed.models import ApiRequestRow
from underhook.feed.source import QuotaError

BUDGET_WINDOW = timedelta(days=1)


class RequestLimit(IntEnum):
    """The total of requests in BUDGET_WINDOW at which each kind of work stops."""

    BACK_CATALOGUE = 4_000
    DETAILS = 4_800
    NEWEST_UPLOADS = 5_000


async def reserve_api_request(engine: AsyncEngine, limit: RequestLimit) -> None:
    """Record one request, or raise QuotaError if BUDGET_WINDOW already has `limit` of them."""
    now = datetime.now(UTC)
    async with engine.begin() as connection:
        await connection.execute(
            delete(ApiRequestRow).where(ApiRequestRow.requested_at < now - BUDGET_WINDOW)
        )
        result = await connection.execute(select(func.count()).select_from(ApiRequestRow))
        if result.scalar_one() >= limit:
            raise QuotaError(f"The server has sent {limit} Data API requests in the last day")
        await connection.execute(insert(ApiRequestRow).values(requested_at=now))
