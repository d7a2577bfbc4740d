from contextlib import AbstractAsyncContextManager, suppress

from sqlalchemy.ext.asyncio import AsyncEngine

from underhook.feed.refresh import RefreshInProgressError, refresh_feed
from underhook.feed.source import VideoSource
from underhook.scheduler import schedule_job

# Due times are stored in PostgreSQL, so a poll sends no request unless something is due.
POLL_INTERVAL_SEC = 15 * 60


def schedule_feed_refresh(
    engine: AsyncEngine, source: VideoSource
) -> AbstractAsyncContextManager[None]:
    """Run `refresh_feed` in the background, on entry and then every POLL_INTERVAL_SEC."""

    async def refresh_if_idle() -> None:
        with suppress(RefreshInProgressError):
            await refresh_feed(engine, source)

    return schedule_job("feed refresh", refresh_if_idle, interval_sec=POLL_INTERVAL_SEC)
