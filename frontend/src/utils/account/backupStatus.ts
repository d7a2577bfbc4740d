import { sumBy } from 'es-toolkit/math/sumBy';

import type { BackupSummary, SyncActivity, SyncFailure, SyncProgress } from '@/types/sync';

import { listBackupProblems } from './backupProblems';
import { formatCount, formatNumber } from '../numberFormat';

export interface BackupStatus {
  kind: 'running' | 'waiting' | 'complete' | 'incomplete';
  title: string;
  detail: string;
}

/** Counts the records and photos that this device has not uploaded. */
export function countPendingChanges({ dirtyRecordCount, imageCounts }: BackupSummary): number {
  const statuses = ['queued', 'failed', 'rejected', 'account_full'] as const;
  return dirtyRecordCount + sumBy(statuses, (status) => imageCounts[status] ?? 0);
}

export function isRestoreIncomplete(summary: BackupSummary): boolean {
  return summary.hasMore || summary.pendingDownloadCount > 0;
}

/** Names what only the server holds, for use inside a sentence. Empty if there is nothing. */
export function describePendingDownloads({
  hasMore,
  pendingDownloadCount,
}: Pick<BackupSummary, 'hasMore' | 'pendingDownloadCount'>): string {
  const parts = hasMore ? ['some of your training'] : [];
  if (pendingDownloadCount > 0) parts.push(formatCount(pendingDownloadCount, 'photo'));
  return parts.join(' and ');
}

function describeProgress(
  progress: SyncProgress,
  { dirtyRecordCount }: BackupSummary,
): Omit<BackupStatus, 'kind'> {
  if (progress.phase !== 'records') {
    return {
      title: progress.phase === 'upload' ? 'Backing up photos…' : 'Restoring photos…',
      detail: `${formatNumber(progress.completedCount + 1)} of ${formatNumber(progress.totalCount)}`,
    };
  }
  if (dirtyRecordCount > 0) {
    return { title: 'Backing up…', detail: `${formatCount(dirtyRecordCount, 'change')} to go` };
  }
  if (progress.restoredCount > 0) {
    return { title: 'Restoring…', detail: `${formatCount(progress.restoredCount, 'item')} so far` };
  }
  return { title: 'Checking your backup…', detail: 'Looking for changes' };
}

function getProblemTitle(pendingCount: number, failure: SyncFailure | null): string {
  if (pendingCount > 0) return `${formatCount(pendingCount, 'change')} not synced`;
  return failure === 'unreachable' ? 'Backup is offline' : 'Backup needs attention';
}

/** `lastSyncAge` is the formatted age of `summary.lastSyncAt`. */
export function describeBackupStatus(
  summary: BackupSummary,
  { progress, failure }: SyncActivity,
  lastSyncAge: string | null,
): BackupStatus {
  if (progress) return { kind: 'running', ...describeProgress(progress, summary) };

  const pendingCount = countPendingChanges(summary);
  const pendingChanges = formatCount(pendingCount, 'change');
  const hasProblem = listBackupProblems(summary, failure).length > 0;
  if (isRestoreIncomplete(summary)) {
    const uploads = pendingCount > 0 ? `. Still to back up: ${pendingChanges}` : '';
    return {
      kind: hasProblem ? 'incomplete' : 'waiting',
      title: 'Restore incomplete',
      detail: `Still to download: ${describePendingDownloads(summary)}${uploads}`,
    };
  }
  const detail = lastSyncAge ? `Last backup ${lastSyncAge}` : 'The first sync hasn’t finished';
  if (hasProblem) {
    return { kind: 'incomplete', title: getProblemTitle(pendingCount, failure), detail };
  }
  if (pendingCount > 0) return { kind: 'waiting', title: `${pendingChanges} waiting`, detail };
  if (!lastSyncAge) return { kind: 'waiting', title: 'Backup is on', detail };
  return { kind: 'complete', title: `Backed up ${lastSyncAge}`, detail: 'No changes waiting' };
}
