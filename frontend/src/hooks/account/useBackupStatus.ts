import type { UseQueryResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { BACKUP_SUMMARY_TABLES, findBackupSummary } from '@/db/sync/backupSummaryQueries';
import { useServices } from '@/services/servicesContext';
import type { BackupSummary, SyncActivity } from '@/types/sync';
import { type BackupStatus, describeBackupStatus } from '@/utils/account/backupStatus';
import { formatAge } from '@/utils/dateFormat';

import { useAccount, useAccountService } from './useAccount';
import { useDatabaseQuery } from '../useDatabase';
import { subscribeToClock } from '../useToday';

export function useSyncActivity(): SyncActivity {
  return useStore(useAccountService().store);
}

/** Runs only while the user is signed in. */
export function useBackupSummary(): UseQueryResult<BackupSummary | null> {
  const account = useAccount();
  const { imageStore } = useServices();
  return useDatabaseQuery({
    queryKey: ['backupSummary', account],
    tables: BACKUP_SUMMARY_TABLES,
    queryFn: (reader) => findBackupSummary(reader, imageStore),
    enabled: account.status === 'signed_in',
  });
}

/** Returns null until the summary has loaded. */
export function useBackupStatus(): BackupStatus | null {
  const summary = useBackupSummary().data;
  const activity = useSyncActivity();
  const lastSyncAge = useSyncExternalStore(subscribeToClock, () =>
    summary?.lastSyncAt ? formatAge(summary.lastSyncAt, new Date()) : null,
  );
  return summary ? describeBackupStatus(summary, activity, lastSyncAge) : null;
}
