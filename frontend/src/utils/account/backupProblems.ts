import type { BackupSummary, SyncFailure } from '@/types/sync';

import { describeRecord } from './describeRecord';
import { formatCount } from '../numberFormat';

const FAILURE_MESSAGES: Record<SyncFailure, string> = {
  unreachable: 'Can’t reach the backup server. Underhook keeps trying by itself.',
  captive_portal:
    'The answer didn’t come from the backup server. If this Wi-Fi has a sign-in page, open it first.',
  server_error: 'The backup server has a problem. Underhook keeps trying by itself.',
  device_storage: 'Couldn’t save to this phone. Free up some space, and backup resumes by itself.',
  app_error:
    'Underhook hit an error while syncing and keeps trying. If this goes on, update the app.',
};

function describeInvalidRecords({
  invalidRecordCount,
  invalidRecordSamples,
}: BackupSummary): string {
  const descriptions = invalidRecordSamples.map(describeRecord).join(', ');
  const otherCount = invalidRecordCount - invalidRecordSamples.length;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other item')}` : '';
  const advice =
    invalidRecordCount === 1
      ? 'It stays on this phone. Edit it to try again.'
      : 'They stay on this phone. Edit them to try again.';
  return `Couldn’t back up ${descriptions}${others}. ${advice}`;
}

/** Returns a message for each cause of an incomplete backup. */
export function listBackupProblems(summary: BackupSummary, failure: SyncFailure | null): string[] {
  const { imageCounts, deferredRecordCount } = summary;
  const problems: string[] = [];
  if (failure) {
    problems.push(FAILURE_MESSAGES[failure]);
  } else if (imageCounts.failed) {
    problems.push(`Couldn’t sync ${formatCount(imageCounts.failed, 'photo')}. Trying again soon.`);
  }
  if (summary.isAccountFull) {
    problems.push(
      'Your backup is full, so new items stay on this phone. Delete what you no longer need, then back up again.',
    );
  }
  if (summary.invalidRecordCount > 0) problems.push(describeInvalidRecords(summary));
  if (imageCounts.rejected) {
    problems.push(
      `The backup server refused ${formatCount(imageCounts.rejected, 'photo')} as damaged or too large.`,
    );
  }
  if (deferredRecordCount > 0) {
    problems.push(
      `Update Underhook to see ${formatCount(deferredRecordCount, 'item')} saved by a newer version.`,
    );
  }
  return problems;
}
