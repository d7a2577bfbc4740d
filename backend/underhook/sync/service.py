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
from underhook.sync.merge import RecordVersion, merge_versions
from underhook.sync.queries import RecordKey, StoredRecord
from underhook.sync.records import Record
from underhook.sync.schemas import MAX_BATCH_SIZE, RejectedRecord, SyncRequest, SyncResponse
from underhook.sync.timestamps import format_instant

# Approximates a row's keys and index entries, so that the quota also bounds tombstones.
ROW_OVERHEAD_BYTES = 300
# Takes 20 s at 400 kbit/s. A response can exceed it by one record.
MAX_RESPONSE_BYTES = 1_000_000


@dataclass
class MergeResult:
    # The records that have a new revision.
    revised: dict[RecordKey, StoredRecord] = field(default_factory=dict)
    # The records whose merged version differs from the submitted one.
    corrections: dict[RecordKey, StoredRecord] = field(default_factory=dict)
    rejected: list[RejectedRecord] = field(default_factory=list)


def build_version(record: Record) -> RecordVersion:
    data = record.data.model_dump(by_alias=True, exclude_unset=True) if record.data else None
    return RecordVersion(record.updated_at, data, record.field_updated_at)


def serialize_record(record: StoredRecord) -> dict[str, object]:
    version = record.version
    body: dict[str, object] = {
        "entity": record.entity,
        "id": record.id,
        "updatedAt": format_instant(version.updated_at),
        "deleted": version.data is None,
        "data": version.data,
    }
    if version.field_updated_at:
        body["fieldUpdatedAt"] = {
            name: format_instant(instant) for name, instant in version.field_updated_at.items()
        }
    return body


def merge_records(
    account: LockedAccount,
    quota: Quota,
    stored_records: Iterable[StoredRecord],
    submitted_records: Iterable[Record],
) -> MergeResult:
    """Merge each submitted record that fits `quota`, and update the counters of `account`."""
    result = MergeResult()
    current_records = {stored.key: stored for stored in stored_records}
    for record in submitted_records:
        key = (record.entity, record.id)
        current = current_records.get(key)
        submitted = build_version(record)
        merged = merge_versions(current.version if current else None, submitted)
        if current is None or merged != current.version:
            size_bytes = ROW_OVERHEAD_BYTES + len(to_json(merged))
            candidate = StoredRecord(*key, merged, account.revision + 1, size_bytes)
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
            current_records[key] = result.revised[key] = candidate
        if merged == submitted:
            result.corrections.pop(key, None)
        else:
            result.corrections[key] = current_records[key]
    return result


def defer_excess_corrections(
    account: LockedAccount, result: MergeResult, received_revision: int
) -> None:
    """Move the corrections past MAX_RESPONSE_BYTES to the pages after `received_revision`."""
    total_bytes = 0
    for key, record in list(result.corrections.items()):
        total_bytes += record.size_bytes
        if total_bytes <= MAX_RESPONSE_BYTES:
            continue
        del result.corrections[key]
        if record.revision <= received_revision:
            account.revision += 1
            result.revised[key] = record._replace(revision=account.revision)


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
    defer_excess_corrections(account, result, received_revision)
    if result.revised:
        await queries.upsert_records(connection, account.id, result.revised.values())
        await save_account(connection, account)
        await publish_event(connection, "records_changed", session)

    correction_bytes = sum(record.size_bytes for record in result.corrections.values())
    page = await queries.load_records_after(
        connection,
        account.id,
        received_revision,
        max_count=MAX_BATCH_SIZE,
        max_bytes=MAX_RESPONSE_BYTES - correction_bytes,
    )
    last_revision = page[-1].revision if page else account.revision
    returned_records = {stored.key: stored for stored in page} | result.corrections
    return SyncResponse(
        cursor=encode_cursor(account, last_revision),
        records=[serialize_record(stored) for stored in returned_records.values()],
        rejected_records=invalid_records + result.rejected,
        has_more=last_revision < account.revision,
    )
