from contextlib import suppress
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Text, any_, cast, delete, not_, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from underhook.account.models import AccountRow
from underhook.account.quota import Usage
from underhook.account.service import LockedAccount, lock_account, save_account
from underhook.auth.sessions import AccountDeletedError
from underhook.media.models import DirectoryDeletionRow, MediaFileRow
from underhook.media.storage import MediaStorage, StorageError
from underhook.sync.models import RecordRow

ACCOUNT_CLEANUP_INTERVAL = timedelta(days=1)
# A photo can arrive before its record, and an offline device can restore a deleted record.
UNUSED_FILE_RETENTION = timedelta(days=30)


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


async def claim_due_account(engine: AsyncEngine) -> UUID | None:
    """Return the id of an account whose cleanup is due, and schedule its next one."""
    now = datetime.now(UTC)
    async with engine.begin() as connection:
        account_id = await connection.scalar(
            select(AccountRow.id)
            .where(AccountRow.next_cleanup_at <= now)
            .order_by(AccountRow.next_cleanup_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if account_id:
            await connection.execute(
                update(AccountRow)
                .where(AccountRow.id == account_id)
                .values(next_cleanup_at=now + ACCOUNT_CLEANUP_INTERVAL)
            )
        return account_id


async def load_used_keys(connection: AsyncConnection, account_id: UUID) -> set[str]:
    image_key = RecordRow.data["imageKey"].astext
    keys = await connection.scalars(
        select(image_key).where(RecordRow.account_id == account_id, image_key.is_not(None))
    )
    return {key.lower() for key in keys}


async def load_registered_keys(connection: AsyncConnection, account_id: UUID) -> set[UUID]:
    statement = select(MediaFileRow.key).where(MediaFileRow.account_id == account_id)
    return set(await connection.scalars(statement))


async def register_unknown_files(
    connection: AsyncConnection, storage: MediaStorage, account: LockedAccount
) -> None:
    """Add a row for each photo that has none, such as one newer than a restored database."""
    sizes_by_key = await storage.list_file_sizes(account.id)
    for key in sizes_by_key.keys() - await load_registered_keys(connection, account.id):
        size_bytes = sizes_by_key[key]
        await connection.execute(
            insert(MediaFileRow).values(account_id=account.id, key=key, size_bytes=size_bytes)
        )
        account.usage += Usage(stored_bytes=size_bytes)


async def delete_unused_files(
    connection: AsyncConnection, storage: MediaStorage, account_id: UUID
) -> None:
    """Delete the photos unused for UNUSED_FILE_RETENTION, and leftover temporary files."""
    now = datetime.now(UTC)
    account = await lock_account(connection, account_id)
    await register_unknown_files(connection, storage, account)
    used_keys = await load_used_keys(connection, account_id)
    is_owned = MediaFileRow.account_id == account_id
    is_used = cast(MediaFileRow.key, Text) == any_(cast(list(used_keys), ARRAY(Text)))

    await connection.execute(
        update(MediaFileRow)
        .where(is_owned, is_used, MediaFileRow.unused_since.is_not(None))
        .values(unused_since=None)
    )
    await connection.execute(
        update(MediaFileRow)
        .where(is_owned, not_(is_used), MediaFileRow.unused_since.is_(None))
        .values(unused_since=now)
    )
    deleted_sizes = await connection.scalars(
        delete(MediaFileRow)
        .where(is_owned, MediaFileRow.unused_since <= now - UNUSED_FILE_RETENTION)
        .returning(MediaFileRow.size_bytes)
    )
    account.usage -= Usage(stored_bytes=sum(deleted_sizes))
    await save_account(connection, account)

    await storage.delete_other_files(account_id, await load_registered_keys(connection, account_id))


async def clean_up_media(engine: AsyncEngine, storage: MediaStorage) -> None:
    # A directory without an account row stays, so that a wrong DATABASE_URL deletes nothing.
    async with engine.connect() as connection:
        deleted_account_ids = list(
            await connection.scalars(select(DirectoryDeletionRow.account_id))
        )
    for deleted_account_id in deleted_account_ids:
        await run_directory_deletion(engine, storage, deleted_account_id)

    while account_id := await claim_due_account(engine):
        with suppress(AccountDeletedError, StorageError):
            async with engine.begin() as connection:
                await delete_unused_files(connection, storage, account_id)
