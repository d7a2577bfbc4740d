import { buildEntry } from '@test/builders/journal';
import { buildSyncRecord } from '@test/builders/sync';

import { listBackupProblems } from './backupProblems';
import { describeBackupStatus } from './backupStatus';

function buildSummary(overrides = {}) {
  return {
    hasMore: false,
    pendingDownloadCount: 0,
    dirtyRecordCount: 0,
    invalidRecordCount: 0,
    invalidRecordSamples: [],
    deferredRecordCount: 0,
    imageCounts: {},
    isAccountFull: false,
    ...overrides,
  };
}

it.each([
  [{}, null, 'Backed up 2 min ago'],
  [{ imageCounts: { not_on_server: 1 } }, null, 'Backed up 2 min ago'],
  [{ dirtyRecordCount: 2, imageCounts: { queued: 1 } }, null, '3 changes waiting'],
  [{ imageCounts: { rejected: 1 } }, null, '1 change not synced'],
  [{ dirtyRecordCount: 2 }, 'unreachable', '2 changes not synced'],
  [{}, 'unreachable', 'Backup is offline'],
  [{ hasMore: true }, 'unreachable', 'Restore incomplete'],
  [{ deferredRecordCount: 1 }, null, 'Backup needs attention'],
])('titles %j with failure %s as "%s"', (overrides, failure, expectedTitle) => {
  const status = describeBackupStatus(
    buildSummary(overrides),
    { progress: null, failure },
    '2 min ago',
  );

  expect(status.title).toBe(expectedTitle);
});

it.each([
  [{ phase: 'records', restoredCount: 1500 }, 'Restoring…', '1,500 items so far'],
  [{ phase: 'download', completedCount: 2, totalCount: 9 }, 'Restoring photos…', '3 of 9'],
])('describes the progress %j', (progress, title, detail) => {
  expect(describeBackupStatus(buildSummary(), { progress, failure: null }, null)).toEqual({
    kind: 'running',
    title,
    detail,
  });
});

it('names the refused records, even one whose date is invalid', () => {
  const entries = [buildEntry(), buildEntry({ startedAt: 'yesterday' })];
  const summary = buildSummary({
    invalidRecordCount: 5,
    invalidRecordSamples: entries.map((entry) => buildSyncRecord(entry)),
  });

  expect(listBackupProblems(summary, null)).toEqual([
    expect.stringContaining('the session of Jan 4, 2027, a session and 3 other items'),
  ]);
});

it('counts downloads apart from unsent changes', () => {
  const summary = buildSummary({ pendingDownloadCount: 12, dirtyRecordCount: 1 });

  const { detail } = describeBackupStatus(
    summary,
    { progress: null, failure: 'unreachable' },
    null,
  );

  expect(detail).toBe('Still to download: 12 photos. Still to back up: 1 change');
});
