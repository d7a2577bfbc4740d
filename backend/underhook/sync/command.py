"""The `underhook-invalidate-cursors` command, which follows a database restore.

A restored database reuses the revisions that it has lost. Without this command, a device's old
cursor becomes valid again once other devices have written past it, and the device skips records.
"""

import asyncio
import time

from sqlalchemy import update

from underhook.account.models import AccountRow
from underhook.database import create_database_engine, exit_on_database_error
from underhook.settings import DatabaseSettings, load_settings_or_exit


async def invalidate_cursors(database_url: str) -> int:
    """Make every issued cursor a conflict, and return the number of accounts."""
    # An account gets under one revision per microsecond, so this exceeds every issued cursor.
    # It is a safe JavaScript integer until the year 2255.
    cursor_offset = time.time_ns() // 1000
    engine = create_database_engine(database_url)
    try:
        async with engine.begin() as connection:
            result = await connection.execute(
                update(AccountRow).values(cursor_offset=cursor_offset)
            )
            return result.rowcount
    finally:
        await engine.dispose()


def main() -> None:
    settings = load_settings_or_exit(DatabaseSettings)
    with exit_on_database_error():
        account_count = asyncio.run(invalidate_cursors(settings.database_url))
    print(f"Accounts whose devices will upload their data again: {account_count}")
