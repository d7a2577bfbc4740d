from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ARRAY, Text, any_, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.account.quota import Usage
from underhook.sync.models import RecordRow

# The entity and the id.
RecordKey = tuple[str, str]


class StoredRecord(NamedTuple):
    entity: str
    id: str
    updated_at: datetime
    data: dict[str, object] | None
    revision: int
    size_bytes: int

    @property
    def key(self) -> RecordKey:
        return self.entity, self.id

    @property
    def usage(self) -> Usage:
        return Usage(record_count=0 if self.data is None else 1, stored_bytes=self.size_bytes)


COLUMNS = RecordRow.__table__.columns
SELECT_RECORDS = select(*(COLUMNS[name] for name in StoredRecord._fields))

# A batch is bound as one JSON parameter, so that it takes one statement whatever its size.
BATCH_ROWS = (
    func.jsonb_to_recordset(cast(bindparam("rows", type_=Text), JSONB))
    .table_valued(*(column(name, table_column.type) for name, table_column in COLUMNS.items()))
    .render_derived(with_types=True)
)
INSERT_BATCH = insert(RecordRow).from_select(COLUMNS.keys(), select(BATCH_ROWS))
UPSERT_BATCH = INSERT_BATCH.on_conflict_do_update(
    index_elements=[RecordRow.account_id, RecordRow.id, RecordRow.entity],
    set_={
        name: INSERT_BATCH.excluded[name]
        for name in ("revision", "updated_at", "data", "size_bytes")
    },
)


async def load_records_by_id(
    connection: AsyncConnection, account_id: UUID, record_ids: Sequence[str]
) -> list[StoredRecord]:
    if not record_ids:
        return []
    result = await connection.execute(
        SELECT_RECORDS.where(
            RecordRow.account_id == account_id,
            RecordRow.id == any_(cast(record_ids, ARRAY(Text))),
        )
    )
    return [StoredRecord(*row) for row in result]


async def load_records_after(
    connection: AsyncConnection, account_id: UUID, revision: int, limit: int
) -> list[StoredRecord]:
    result = await connection.execute(
        SELECT_RECORDS.where(RecordRow.account_id == account_id, RecordRow.revision > revision)
        .order_by(RecordRow.revision)
        .limit(limit)
    )
    return [StoredRecord(*row) for row in result]


async def upsert_records(
    connection: AsyncConnection, account_id: UUID, records: Iterable[StoredRecord]
) -> None:
    rows = [{"account_id": account_id, **record._asdict()} for record in records]
    await connection.execute(UPSERT_BATCH, {"rows": to_json(rows).decode()})
