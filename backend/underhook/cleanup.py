from contextlib import AbstractAsyncContextManager

from sqlalchemy.ext.asyncio import AsyncEngine

from underhook.auth.cleanup import delete_expired_rows
from underhook.media.cleanup import clean_up_media
from underhook.media.storage import MediaStorage
from underhook.scheduler import schedule_job

CLEANUP_INTERVAL_SEC = 15 * 60


async def run_cleanup(engine: AsyncEngine, storage: MediaStorage) -> None:
    """Delete expired rows and unused files. Any number of workers can run this at once."""
    await delete_expired_rows(engine)
    await clean_up_media(engine, storage)


def schedule_cleanup(
    engine: AsyncEngine, storage: MediaStorage
) -> AbstractAsyncContextManager[None]:
    return schedule_job(
        "cleanup",
        lambda: run_cleanup(engine, storage),
        interval_sec=CLEANUP_INTERVAL_SEC,
        delay_sec=CLEANUP_INTERVAL_SEC,
    )
