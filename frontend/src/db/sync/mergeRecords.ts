import { and, not } from 'drizzle-orm';

import type { SyncRecord } from '@/types/api';

import type { Transaction } from '../database';
import { ENTITIES } from '../entities';
import {
  editVersion,
  getFieldUpdatedAt,
  mergeVersions,
  normalizeVersion,
  type RecordVersion,
} from './fieldVersions';
import {
  getDeletedAtById,
  getStoredVersions,
  matchesIds,
  saveTombstones,
  setDirtyFlag,
  type StoredVersion,
} from './rowVersions';
import { syncState } from '../schema/sync';
import { EPOCH } from '../schema/syncColumns';
import { getDefaultData, purgeRows, type SyncedEntity, upsertRows } from '../syncedRecords';

/** A restored dump loses a version. Undo in an earlier app loses the fields that it does not know. */
function hasServerLostChange(local: RecordVersion, remote: RecordVersion): boolean {
  const isLostField = (field: string): boolean =>
    getFieldUpdatedAt(remote, field) === EPOCH && getFieldUpdatedAt(local, field) > EPOCH;
  return local.updatedAt > remote.updatedAt || Object.keys(remote.data).some(isLostField);
}

/** Returns the version to store and upload, or null if the device adopts `remote`. */
function resolveConflict(
  local: StoredVersion,
  remote: RecordVersion,
  mergeStartedAt: string | null,
): RecordVersion | null {
  // The user chose to keep the device's data, so an earlier deletion in the account is undone.
  const isDeletedBeforeMerge =
    remote.deleted && mergeStartedAt && getFieldUpdatedAt(remote, 'deleted') <= mergeStartedAt;
  if (isDeletedBeforeMerge && !local.deleted) {
    const time = { nowMs: Date.now(), deletedAt: remote.updatedAt };
    return editVersion({ ...local, deleted: true }, local.data, time);
  }
  return local.dirty || hasServerLostChange(local, remote) ? mergeVersions(local, remote) : null;
}

/** Returns the deletion to upload again if the server has lost its tombstone of `deletedAt`. */
function findLostDeletion(remote: RecordVersion, deletedAt = EPOCH): RecordVersion | null {
  if (remote.deleted || deletedAt <= getFieldUpdatedAt(remote, 'deleted')) return null;
  return { ...remote, deleted: true, updatedAt: deletedAt, fieldUpdatedAt: {} };
}

async function applyDeletions(
  transaction: Transaction,
  entity: SyncedEntity,
  deletions: RecordVersion[],
): Promise<void> {
  if (deletions.length === 0) return;
  const { table } = entity;
  // A later move of a deleted record advances only its `updatedAt`.
  const deletionTimes = deletions.map((deletion) => ({
    id: deletion.id,
    updatedAt: getFieldUpdatedAt(deletion, 'deleted'),
  }));
  await saveTombstones(transaction, table, deletionTimes);
  // A row that this device deleted stays for Undo.
  await purgeRows(transaction, entity, and(matchesIds(table, deletions), not(table.deleted)));
  await setDirtyFlag(transaction, table, deletions, false);
}

/** Merges `incomingRecords` into their tables. `dirty` is the flag of a row that adopts one. */
export async function mergeRecords(
  transaction: Transaction,
  incomingRecords: SyncRecord[],
  { dirty }: { dirty: boolean },
): Promise<void> {
  if (incomingRecords.length === 0) return;
  const [state] = await transaction.select().from(syncState);

  for (const entityName of new Set(incomingRecords.map(({ entity }) => entity))) {
    const records = incomingRecords.filter((record) => record.entity === entityName);
    const entity: SyncedEntity = ENTITIES[entityName];
    const defaults = getDefaultData(entity.table);
    const localVersions = await getStoredVersions(transaction, entity.table, records);
    const deletedAtById = await getDeletedAtById(transaction, entity.table, records);
    const versions: StoredVersion[] = [];
    const deletions: RecordVersion[] = [];

    for (const { data, fieldUpdatedAt = {}, ...record } of records) {
      const remote = normalizeVersion({ ...record, fieldUpdatedAt, data: data ?? {} }, defaults);
      const local = localVersions.get(record.id);
      const merged = local
        ? resolveConflict(local, remote, state?.mergeStartedAt ?? null)
        : findLostDeletion(remote, deletedAtById.get(record.id));
      if (merged) versions.push({ ...merged, dirty: true });
      else if (remote.deleted) deletions.push(remote);
      else versions.push({ ...remote, dirty });
    }
    await applyDeletions(transaction, entity, deletions);
    await upsertRows(transaction, entity, versions);
  }
}
