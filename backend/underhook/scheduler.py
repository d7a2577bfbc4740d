import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.exc import OperationalError

logger = logging.getLogger(__name__)


@asynccontextmanager
async def schedule_job(
    name: str, job: Callable[[], Awaitable[None]], *, interval_sec: float, delay_sec: float = 0
) -> AsyncIterator[None]:
    """Run `job` in the background, `delay_sec` after entry and then every `interval_sec`."""
    job_lock = asyncio.Lock()

    async def run_job() -> None:
        async with job_lock:
            try:
                # APScheduler would log the cancellation at shutdown as a job failure.
                with suppress(asyncio.CancelledError):
                    await job()
            except OperationalError as error:
                logger.error("Cannot run the %s, PostgreSQL is unavailable: %s", name, error.orig)

    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_job,
        "interval",
        name=name,
        seconds=interval_sec,
        next_run_time=datetime.now(UTC) + timedelta(seconds=delay_sec),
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
