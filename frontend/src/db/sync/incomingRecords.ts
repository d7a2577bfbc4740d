import { hashKey } from '@tanstack/react-query';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { partition } from 'es-toolkit/array/partition';

import { MATCH_RESULTS } from '@/constants/journal';
import type { EntityName, SyncRecord } from '@/types/api';
import { getRecordKey } from '@/utils/account/recordKey';

import type { Transaction } from '../database';
import { ENTITIES, ENTITY_NAMES } from '../entities';
import { getDataColumns } from '../recordColumns';
import { mergeRecords } from './mergeRecords';
import { isAnyOf } from './rowVersions';
import { deferredRecords } from '../schema/sync';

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

function hasUnknownRoundResult(record: SyncRecord): boolean {
  const rounds = record.entity === 'journal_entry' ? (record.data?.rounds ?? []) : [];
  return rounds.some(({ result }) => result !== null && !MATCH_RESULTS.includes(result));
}

/** A later version of the app, on another device, can add an entity or an enum value. */
function isSupported(record: SyncRecord): boolean {
  const columns = DATA_COLUMNS_BY_ENTITY.get(record.entity);
  if (!columns) return false;
  if (record.data === null) return true;
  const values: Record<string, unknown> = record.data;
  const fitsTable = columns.every(([property, column]) =>
    fitsColumn(values[property], column, ENTITIES[record.entity].enumValues?.[property]),
  );
  return fitsTable && !hasUnknownRoundResult(record);
}

async function deleteDeferredVersions(
  transaction: Transaction,
  records: SyncRecord[],
): Promise<void> {
  const keys = records.map(getRecordKey);
  await transaction.delete(deferredRecords).where(isAnyOf(deferredRecords.key, keys));
}

/** `hashKey` serialises with sorted keys, and PostgreSQL does not keep their order. */
function serializeRecord(record: SyncRecord): string {
  return hashKey([{ fieldUpdatedAt: {}, ...record }]);
}

/** Returns the elements of `records` that no element of `sentRecords` equals. */
function omitUnchangedRecords(records: SyncRecord[], sentRecords: SyncRecord[]): SyncRecord[] {
  const sentRecordByKey = new Map(sentRecords.map((record) => [getRecordKey(record), record]));
  return records.filter((record) => {
    const sentRecord = sentRecordByKey.get(getRecordKey(record));
    return !sentRecord || serializeRecord(sentRecord) !== serializeRecord(record);
  });
}

/** Merges the records of one response, and defers those that this version cannot store. */
export async function applyIncomingRecords(
  transaction: Transaction,
  records: SyncRecord[],
  sentRecords: SyncRecord[],
): Promise<void> {
  if (records.length === 0) return;
  const [supportedRecords, unsupportedRecords] = partition(
    omitUnchangedRecords(records, sentRecords),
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
