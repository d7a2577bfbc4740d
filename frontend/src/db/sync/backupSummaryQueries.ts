import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { BackupSummary } from '@/types/sync';

import type { Reader } from '../database';
import { ENTITIES, ENTITY_NAMES, SYNCED_TABLES } from '../entities';
import { listPendingImages } from './imageTransferQueries';
import { type EntityCondition, isRejected, listDirtyRecords } from './outgoingRecords';
import { deferredRecords, imageTransfers, syncRejections, syncState } from '../schema/sync';

const INVALID_SAMPLE_COUNT = 3;

export const BACKUP_SUMMARY_TABLES = [
  ...SYNCED_TABLES,
  syncState,
  syncRejections,
  deferredRecords,
  imageTransfers,
];

function countDirtyRows(buildCondition?: EntityCondition): SQL<number> {
  const counts = ENTITY_NAMES.map((entity) => {
    const { table } = ENTITIES[entity];
    const condition = and(eq(table.dirty, true), buildCondition?.(entity));
    return sql`(select count(*) from ${table} where ${condition})`;
  });
  return sql<number>`${sql.join(counts, sql` + `)}`;
}

/** Rejections are rare, so the dirty rows are scanned only if one exists. */
function countRejectedRows(buildCondition: EntityCondition): SQL<number> {
  return sql<number>`iif(exists (select 1 from ${syncRejections}), ${countDirtyRows(buildCondition)}, 0)`;
}

/** Returns null if this device's data belongs to no account. */
export async function findBackupSummary(
  reader: Reader,
  imageStore: { listImageKeys(): Promise<string[]> },
): Promise<BackupSummary | null> {
  const isInvalid: EntityCondition = (entity) => isRejected(reader, entity, 'invalid_record');
  const isOverQuota: EntityCondition = (entity) => isRejected(reader, entity, 'account_full');
  const [row] = await reader
    .select({
      lastSyncAt: syncState.lastSyncAt,
      hasMore: syncState.hasMore,
      dirtyRecordCount: countDirtyRows(),
      invalidRecordCount: countRejectedRows(isInvalid),
      overQuotaRecordCount: countRejectedRows(isOverQuota),
      deferredRecordCount: sql<number>`(select count(*) from ${deferredRecords})`,
    })
    .from(syncState);
  if (!row) return null;

  const pendingImages = await listPendingImages(reader);
  const storedKeys = new Set(pendingImages.length > 0 ? await imageStore.listImageKeys() : []);
  const imageCounts: BackupSummary['imageCounts'] = {};
  let pendingDownloadCount = 0;
  for (const { imageKey, status } of pendingImages) {
    const isDownload = !storedKeys.has(imageKey) && (status === 'queued' || status === 'failed');
    if (isDownload) pendingDownloadCount += 1;
    else imageCounts[status] = (imageCounts[status] ?? 0) + 1;
  }
  const { overQuotaRecordCount, ...summary } = row;
  const sampleCount = Math.min(row.invalidRecordCount, INVALID_SAMPLE_COUNT);
  return {
    ...summary,
    invalidRecordSamples: await listDirtyRecords(reader, isInvalid, sampleCount),
    imageCounts,
    pendingDownloadCount,
    isAccountFull: overQuotaRecordCount > 0 || 'account_full' in imageCounts,
  };
}
