"""PostgreSQL's statistics underestimate an account that has just made its first backup."""

import asyncio

import pytest
from sqlalchemy import text

from tests.builders import build_records
from tests.device import OTHER_EMAIL
from underhook.auth.sessions import load_session
from underhook.database import create_database_engine
from underhook.sync.schemas import MAX_BATCH_SIZE, SyncRequest
from underhook.sync.service import exchange_records

RECORD_COUNT = 20_000
FILL_EMPTY_ACCOUNT = """
    WITH filled AS (UPDATE account SET revision = %(count)s WHERE revision = 0 RETURNING id)
    INSERT INTO record (account_id, id, entity, revision, updated_at, data, size_bytes)
    SELECT id, index, 'trainer', index, now(), jsonb_build_object('notes', repeat('x', 200)), 0
    FROM filled, generate_series(1, %(count)s) AS index
"""
SELECT_READ_ROW_COUNT = text(
    "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'record'"
)


@pytest.fixture
def device(sign_in, database):
    database.execute("TRUNCATE record")
    sign_in(OTHER_EMAIL).sync_records(*build_records(100))
    return sign_in()


@pytest.mark.parametrize("has_statistics", [False, True])
def test_sync_reads_one_page_of_a_large_account(device, database, settings, quota, has_statistics):
    # Setting a column's type discards its statistics.
    database.execute(
        "ANALYZE record" if has_statistics else "ALTER TABLE record ALTER account_id TYPE uuid"
    )
    database.execute(FILL_EMPTY_ACCOUNT, {"count": RECORD_COUNT})
    request = SyncRequest(cursor=0, records=build_records(MAX_BATCH_SIZE))

    async def count_read_rows():
        engine = create_database_engine(settings.database_url)
        session = await load_session(engine, settings.jwt_secret, device.token)
        async with engine.connect() as connection:
            await exchange_records(connection, session, quota, request)
            row_count = await connection.scalar(SELECT_READ_ROW_COUNT)
        await engine.dispose()
        return row_count

    assert MAX_BATCH_SIZE <= asyncio.run(count_read_rows()) < 2 * MAX_BATCH_SIZE
