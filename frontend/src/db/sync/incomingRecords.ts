import { hashKey } from '@tanstack/react-query';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { partition } from 'es-toolkit/array/partition';

import type { EntityName, SyncRecord } from '@/types/api';
import { getRecordKey } from '@/utils/account/recordKey';

import type { Transaction } from '../database';
import { ENTITIES, ENTITY_NAMES } from '../entities';
import { getDataColumns } from '../recordColumns';
import { getRowVersions, isAnyOf, matchesIds, setDirtyFlag } from './rowVersions';
import { deferredRecords } from '../schema/sync';
import { advanceSyncClock } from '../syncClock';
import { purgeRows, type SyncedEntity, upsertRows } from '../syncedRecords';

const DATA_COLUMNS_BY_ENTITY = new Map<EntityName, [string, SQLiteColumn][]>(
  ENTITY_NAMES.map((name) => [name, Object.entries(getDataColumns(ENTITIES[name].table))]),
);

function fitsColumn(
  value: unknown,
  column: SQLiteColumn,
  enumValues?: readonly unknown[],
): boolean {
  if (value === undefined) return !column.notNull || column.hasDefault;
  if (value === null) return !column.notNull;
  if (enumValues) return enumValues.includes(value);
  return column.dataType === 'json' ? Array.isArray(value) : typeof value === column.dataType;
}

/** A later version of the app, on another device, can add an entity or an enum value. */
function isSupported({ entity, data }: SyncRecord): boolean {
  const columns = DATA_COLUMNS_BY_ENTITY.get(entity);
  if (!columns) return false;
  if (data === null) return true;
  const values: Record<string, unknown> = data;
  return columns.every(([property, column]) =>
    fitsColumn(values[property], column, ENTITIES[entity].enumValues?.[property]),
  );
}

/** The greater `updatedAt` wins, and the server's version wins a tie. */
async function mergeRecords(
  transaction: Transaction,
  incomingRecords: SyncRecord[],
  { dirty }: { dirty: boolean },
): Promise<void> {
  for (const entityName of new Set(incomingRecords.map(({ entity }) => entity))) {
    const records = incomingRecords.filter((record) => record.entity === entityName);
    const entity: SyncedEntity = ENTITIES[entityName];
    const versions = await getRowVersions(transaction, entity.table, records);
    const isOutdated = ({ id, updatedAt }: SyncRecord): boolean =>
      updatedAt < (versions.get(id) ?? '');
    const currentRecords = records.filter((record) => !isOutdated(record));
    const deletions = currentRecords.filter(({ deleted }) => deleted);
    const rows = currentRecords
      .filter(({ deleted }) => !deleted)
      .map(({ id, updatedAt, data }) => ({ ...data, id, updatedAt, deleted: false, dirty }));

    if (deletions.length > 0)
      await purgeRows(transaction, entity, matchesIds(entity.table, deletions));
    await upsertRows(transaction, entity, rows);
    // The newer row is dirty already, unless the server has lost a version that it acknowledged.
    await setDirtyFlag(transaction, entity.table, records.filter(isOutdated), true);
  }
}

async function deleteDeferredVersions(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<void> {
  const keys = records.map(getRecordKey);
  await transaction.delete(deferredRecords).where(isAnyOf(deferredRecords.key, keys));
}

/** Drops the records that return as they were sent. A tie has the same `updatedAt` but other data. */
function removeEchoes(records: SyncRecord[], sentRecords: SyncRecord[]): SyncRecord[] {
  const sentRecordByKey = new Map(sentRecords.map((record) => [getRecordKey(record), record]));
  return records.filter((record) => {
    const sentRecord = sentRecordByKey.get(getRecordKey(record));
    // hashKey serialises with sorted keys, and PostgreSQL does not keep their order.
    return !sentRecord || hashKey([sentRecord]) !== hashKey([record]);
  });
}

/** Merges the records of one response, and defers those that this version cannot store. */
export async function applyIncomingRecords(
  transaction: Transaction,
  records: SyncRecord[],
  sentRecords: SyncRecord[],
): Promise<void> {
  const maxUpdatedAt = records
    .map(({ updatedAt }) => updatedAt)
    .sort()
    .at(-1);
  if (!maxUpdatedAt) return;
  await advanceSyncClock(transaction, maxUpdatedAt);

  const [supportedRecords, unsupportedRecords] = partition(
    removeEchoes(records, sentRecords),
    isSupported,
  );
  await mergeRecords(transaction, supportedRecords, { dirty: false });

  await deleteDeferredVersions(transaction, records);
  const deferredRows = unsupportedRecords
    .filter(({ deleted }) => !deleted)
    .map((record) => ({ key: getRecordKey(record), record }));
  if (deferredRows.length > 0) await transaction.insert(deferredRecords).values(deferredRows);
}

/** Merges the deferred records that an update of the app has made storable. */
export async function applyDeferredRecords(transaction: Transaction): Promise<void> {
  const rows = await transaction.select().from(deferredRecords);
  const records = rows.map(({ record }) => record).filter(isSupported);
  // Dirty, because the account can have changed since they arrived.
  await mergeRecords(transaction, records, { dirty: true });
  await deleteDeferredVersions(transaction, records);
}
