from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import ARRAY, Row, Text, any_, bindparam, cast, column, func, select
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.account.quota import Usage
from underhook.sync.models import RecordRow
from underhook.sync.records import Record, SyncRecord


class RecordKey(NamedTuple):
    entity: str
    id: str


@dataclass(frozen=True)
class StoredRecord:
    record: Record
    revision: int
    size_bytes: int

    @property
    def key(self) -> RecordKey:
        return RecordKey(self.record.entity, self.record.id)

    @property
    def usage(self) -> Usage:
        return Usage(record_count=0 if self.record.deleted else 1, stored_bytes=self.size_bytes)


SELECT_RECORDS = select(
    RecordRow.entity,
    RecordRow.id,
    RecordRow.updated_at,
    RecordRow.data,
    RecordRow.revision,
    RecordRow.size_bytes,
)

# A batch is bound as one JSON parameter, so that it takes one statement whatever its size.
COLUMNS = RecordRow.__table__.columns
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


def parse_row(row: Row[str, str, str, dict[str, object] | None, int, int]) -> StoredRecord:
    entity, record_id, updated_at, data, revision, size_bytes = row
    record = SyncRecord.model_validate(
        {
            "entity": entity,
            "id": record_id,
            "updatedAt": updated_at,
            "deleted": data is None,
            "data": data,
        }
    )
    return StoredRecord(record.root, revision, size_bytes)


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
    return [parse_row(row) for row in result]


async def load_records_after(
    connection: AsyncConnection, account_id: UUID, revision: int, limit: int
) -> list[StoredRecord]:
    result = await connection.execute(
        SELECT_RECORDS.where(RecordRow.account_id == account_id, RecordRow.revision > revision)
        .order_by(RecordRow.revision)
        .limit(limit)
    )
    return [parse_row(row) for row in result]


async def upsert_records(
    connection: AsyncConnection, account_id: UUID, records: Collection[StoredRecord]
) -> None:
    rows = [
        {
            "account_id": account_id,
            "id": stored.record.id,
            "entity": stored.record.entity,
            "revision": stored.revision,
            "updated_at": stored.record.updated_at,
            "data": stored.record.data,
            "size_bytes": stored.size_bytes,
        }
        for stored in records
    ]
    await connection.execute(UPSERT_BATCH, {"rows": to_json(rows, by_alias=True).decode()})
