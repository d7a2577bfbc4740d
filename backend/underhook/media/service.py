from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.account.quota import Quota, Usage
from underhook.account.service import lock_account, save_account
from underhook.media.models import MediaFileRow


async def register_file(
    connection: AsyncConnection, quota: Quota, account_id: UUID, key: UUID, size_bytes: int
) -> None:
    """Lock the account and count the file against `quota`, replacing any with the same `key`."""
    account = await lock_account(connection, account_id)
    previous_size_bytes = await connection.scalar(
        select(MediaFileRow.size_bytes).where(
            MediaFileRow.account_id == account_id, MediaFileRow.key == key
        )
    )
    change = Usage(stored_bytes=size_bytes - (previous_size_bytes or 0))
    account.usage = quota.apply_change(account.usage, change)
    await save_account(connection, account)

    values = {"size_bytes": size_bytes, "unused_since": None}
    await connection.execute(
        insert(MediaFileRow)
        .values(account_id=account_id, key=key, **values)
        .on_conflict_do_update(
            index_elements=[MediaFileRow.account_id, MediaFileRow.key], set_=values
        )
    )
