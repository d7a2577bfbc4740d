from collections.abc import Iterable
from dataclasses import dataclass, field

from pydantic_core import to_json
from sqlalchemy.ext.asyncio import AsyncConnection

from underhook.account.quota import AccountFullError, Quota
from underhook.account.service import LockedAccount, lock_account, save_account
from underhook.auth.sessions import Session
from underhook.live.events import publish_event
from underhook.sync import queries
from underhook.sync.cursor import decode_cursor, encode_cursor
from underhook.sync.queries import RecordKey, StoredRecord
from underhook.sync.records import Record
from underhook.sync.schemas import MAX_BATCH_SIZE, RejectedRecord, SyncRequest, SyncResponse
from underhook.sync.timestamps import format_instant

# Approximates a row's keys and index entries, so that the quota also bounds tombstones.
ROW_OVERHEAD_BYTES = 300


@dataclass
class MergeResult:
    accepted: dict[RecordKey, StoredRecord] = field(default_factory=dict)
    # The stored versions that are at least as new as the submitted ones.
    retained: dict[RecordKey, StoredRecord] = field(default_factory=dict)
    rejected: list[RejectedRecord] = field(default_factory=list)


def build_stored_record(record: Record, revision: int) -> StoredRecord:
    data = None if record.data is None else record.data.model_dump(by_alias=True)
    size_bytes = ROW_OVERHEAD_BYTES + len(to_json(data))
    return StoredRecord(record.entity, record.id, record.updated_at, data, revision, size_bytes)


def serialize_record(record: StoredRecord) -> dict[str, object]:
    return {
        "entity": record.entity,
        "id": record.id,
        "updatedAt": format_instant(record.updated_at),
        "deleted": record.data is None,
        "data": record.data,
    }


def merge_records(
    account: LockedAccount,
    quota: Quota,
    stored_records: Iterable[StoredRecord],
    submitted_records: Iterable[Record],
) -> MergeResult:
    """Accept each submitted record that is newer and fits, and update the counters of `account`."""
    result = MergeResult()
    current_records = {stored.key: stored for stored in stored_records}
    for record in submitted_records:
        key = (record.entity, record.id)
        current = current_records.get(key)
        if current and current.updated_at >= record.updated_at:
            result.retained[key] = current
            continue
        candidate = build_stored_record(record, account.revision + 1)
        change = candidate.usage - current.usage if current else candidate.usage
        try:
            account.usage = quota.apply_change(account.usage, change)
        except AccountFullError as error:
            result.rejected.append(
                RejectedRecord(
                    entity=record.entity, id=record.id, code="account_full", reason=str(error)
                )
            )
            continue
        account.revision = candidate.revision
        current_records[key] = result.accepted[key] = candidate
        result.retained.pop(key, None)
    return result


async def exchange_records(
    connection: AsyncConnection, session: Session, quota: Quota, request: SyncRequest
) -> SyncResponse:
    # The lock makes revisions commit in order, so no cursor passes an uncommitted revision.
    account = await lock_account(connection, session.account_id)
    received_revision = decode_cursor(account, request.cursor)

    valid_records = [record for record in request.records if isinstance(record, Record)]
    invalid_records = [record for record in request.records if isinstance(record, RejectedRecord)]
    stored_records = await queries.load_records_by_key(
        connection, account.id, {(record.entity, record.id) for record in valid_records}
    )
    result = merge_records(account, quota, stored_records, valid_records)
    if result.accepted:
        await queries.upsert_records(connection, account.id, result.accepted.values())
        await save_account(connection, account)
        await publish_event(connection, "records_changed", session)

    page = await queries.load_records_after(
        connection, account.id, received_revision, MAX_BATCH_SIZE
    )
    last_revision = page[-1].revision if page else account.revision
    returned_records = {stored.key: stored for stored in page} | result.retained
    return SyncResponse(
        cursor=encode_cursor(account, last_revision),
        records=[serialize_record(stored) for stored in returned_records.values()],
        rejected_records=invalid_records + result.rejected,
        has_more=last_revision < account.revision,
    )
