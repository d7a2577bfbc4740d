from contextlib import suppress
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from underhook.media.models import DirectoryDeletionRow
from underhook.media.storage import MediaStorage, StorageError


async def queue_directory_deletion(connection: AsyncConnection, account_id: UUID) -> None:
    await connection.execute(
        insert(DirectoryDeletionRow).values(account_id=account_id).on_conflict_do_nothing()
    )


async def run_directory_deletion(
    engine: AsyncEngine, storage: MediaStorage, account_id: UUID
) -> None:
    """Delete a queued directory. After a failure it stays queued for the next cleanup."""
    with suppress(StorageError):
        await storage.delete_directory(account_id)
        async with engine.begin() as connection:
            await connection.execute(
                delete(DirectoryDeletionRow).where(DirectoryDeletionRow.account_id == account_id)
            )
