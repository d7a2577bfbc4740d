import { and, eq, exists, not, type SQL, sql } from 'drizzle-orm';

import type { EntityName, RejectedRecord, SyncRecord } from '@/types/api';
import { getRecordKey } from '@/utils/account/recordKey';

import type { Reader, Transaction } from '../database';
import { ENTITIES, ENTITY_NAMES } from '../entities';
import { getDataColumns } from '../recordColumns';
import { requeueImages } from './imageTransferQueries';
import { getUpdatedAtById, saveTombstones, setDirtyFlag } from './rowVersions';
import { syncRejections } from '../schema/sync';

export const MAX_BATCH_RECORD_COUNT = 500;
const MAX_BATCH_BYTES = 1_000_000;

export type EntityCondition = (entity: EntityName) => SQL;

/** Matches the rows whose current version the server refused, optionally with `code` only. */
export function isRejected(reader: Reader, entity: EntityName, code?: RejectedRecord['code']): SQL {
  const { table } = ENTITIES[entity];
  const isSameVersion = and(
    eq(syncRejections.entity, entity),
    eq(syncRejections.id, table.id),
    eq(syncRejections.updatedAt, table.updatedAt),
    code && eq(syncRejections.code, code),
  );
  return exists(reader.select().from(syncRejections).where(isSameVersion));
}

export async function listDirtyRecords(
  reader: Reader,
  buildCondition: EntityCondition,
  limit: number,
): Promise<SyncRecord[]> {
  const records: SyncRecord[] = [];
  for (const entity of ENTITY_NAMES) {
    if (records.length === limit) break;
    const { table } = ENTITIES[entity];
    const { id, updatedAt, fieldUpdatedAt, deleted } = table;
    const rows = await reader
      .select({ id, updatedAt, fieldUpdatedAt, deleted, data: getDataColumns(table) })
      .from(table)
      .where(and(eq(table.dirty, true), buildCondition(entity)))
      // Adjacent rows share pages, so acknowledging a batch rewrites few of them.
      .orderBy(sql`rowid`)
      .limit(limit - records.length);
    for (const row of rows) {
      const record = row.deleted ? { ...row, fieldUpdatedAt: {}, data: null } : row;
      // entities.test.ts checks each table's columns against the OpenAPI schema.
      records.push({ ...record, entity } as SyncRecord);
    }
  }
  return records;
}

/** Returns the next changes to send, within the limits of one request. */
export async function getOutgoingBatch(reader: Reader): Promise<SyncRecord[]> {
  const records = await listDirtyRecords(
    reader,
    (entity) => not(isRejected(reader, entity)),
    MAX_BATCH_RECORD_COUNT,
  );
  const encoder = new TextEncoder();
  let byteCount = 0;
  for (const [index, record] of records.entries()) {
    byteCount += encoder.encode(JSON.stringify(record)).length;
    if (byteCount > MAX_BATCH_BYTES && index > 0) return records.slice(0, index);
  }
  return records;
}

async function saveRejections(
  transaction: Transaction,
  rejections: (typeof syncRejections.$inferInsert)[],
): Promise<void> {
  if (rejections.length === 0) return;
  await transaction
    .insert(syncRejections)
    .values(rejections)
    .onConflictDoUpdate({
      target: [syncRejections.entity, syncRejections.id],
      set: { updatedAt: sql`excluded.updated_at`, code: sql`excluded.code` },
    });
}

export async function clearRejections(transaction: Transaction): Promise<void> {
  await transaction.delete(syncRejections);
}

function listImageKeys(records: SyncRecord[]): string[] {
  return records.flatMap((record) =>
    record.entity === 'journal_entry' ? (record.data?.imageKey ?? []) : [],
  );
}

/** Stores the server's answer to `sentRecords`. A row that changed during the request stays dirty. */
export async function acknowledgeRecords(
  transaction: Transaction,
  sentRecords: SyncRecord[],
  rejectedRecords: RejectedRecord[],
): Promise<void> {
  const codeByKey = new Map(rejectedRecords.map((record) => [getRecordKey(record), record.code]));
  const rejections = sentRecords.flatMap(({ entity, id, updatedAt }) => {
    const code = codeByKey.get(getRecordKey({ entity, id }));
    return code ? { entity, id, updatedAt, code } : [];
  });
  await saveRejections(transaction, rejections);

  const acceptedRecords = sentRecords.filter((record) => !codeByKey.has(getRecordKey(record)));
  for (const entity of new Set(acceptedRecords.map((record) => record.entity))) {
    const records = acceptedRecords.filter((record) => record.entity === entity);
    const { table } = ENTITIES[entity];
    const updatedAtById = await getUpdatedAtById(transaction, table, records);
    const unchangedRecords = records.filter(
      ({ id, updatedAt }) => updatedAtById.get(id) === updatedAt,
    );
    const deletions = unchangedRecords.filter(({ deleted }) => deleted);
    await saveTombstones(transaction, table, deletions);
    await setDirtyFlag(transaction, table, unchangedRecords, false);
  }

  // An edit can restore an entry that another device deleted, after the server removed its photo.
  await requeueImages(transaction, listImageKeys(acceptedRecords));
}
