from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.account.models import AccountRow
from underhook.account.quota import Usage
from underhook.auth.sessions import AccountDeletedError


@dataclass
class LockedAccount:
    """The counters of an account that the current transaction has locked."""

    id: UUID
    revision: int
    cursor_offset: int
    usage: Usage


async def find_or_create_account(connection: AsyncConnection, email: str) -> UUID:
    # Unlike DO NOTHING, DO UPDATE returns the existing row and locks it against deletion.
    result = await connection.execute(
        insert(AccountRow)
        .values(email=email)
        .on_conflict_do_update(index_elements=[AccountRow.email], set_={"email": email})
        .returning(AccountRow.id)
    )
    return result.scalar_one()


async def lock_account(connection: AsyncConnection, account_id: UUID) -> LockedAccount:
    """Wait for the account's other transactions and block new ones until this one ends."""
    result = await connection.execute(
        select(AccountRow).where(AccountRow.id == account_id).with_for_update()
    )
    row = result.one_or_none()
    if row is None:
        raise AccountDeletedError
    return LockedAccount(
        row.id, row.revision, row.cursor_offset, Usage(row.record_count, row.stored_bytes)
    )


async def save_account(connection: AsyncConnection, account: LockedAccount) -> None:
    await connection.execute(
        update(AccountRow)
        .where(AccountRow.id == account.id)
        .values(
            revision=account.revision,
            record_count=account.usage.record_count,
            stored_bytes=account.usage.stored_bytes,
        )
    )
