import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine

from underhook.feed.refresh import RefreshInProgressError, refresh_feed
from underhook.feed.source import VideoSource

logger = logging.getLogger(__name__)

# Due times are stored in PostgreSQL, so a poll sends no request unless something is due.
POLL_INTERVAL_SEC = 15 * 60


@asynccontextmanager
async def schedule_feed_refresh(engine: AsyncEngine, source: VideoSource) -> AsyncIterator[None]:
    """Refresh whatever is due in the background, on entry and then at every poll interval."""
    job_lock = asyncio.Lock()

    async def run_job() -> None:
        async with job_lock:
            try:
                # APScheduler would log the cancellation at shutdown as a job failure.
                with suppress(RefreshInProgressError, asyncio.CancelledError):
                    await refresh_feed(engine, source)
            except OperationalError as error:
                logger.error("Cannot refresh the feed, PostgreSQL is unavailable: %s", error.orig)

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_job,
        "interval",
        seconds=POLL_INTERVAL_SEC,
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.start()
    try:
        yield
    finally:
        # shutdown() cancels a running job on the next loop iteration and does not wait for it.
        scheduler.shutdown()
        await asyncio.sleep(0)
        await job_lock.acquire()
