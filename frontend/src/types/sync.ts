import type { SyncRecord } from './api';

/** The result of the last attempt to upload or download a photo. */
export type TransferStatus = 'complete' | 'failed' | 'not_on_server' | 'rejected' | 'account_full';

export type SyncFailure =
  'unreachable' | 'captive_portal' | 'server_error' | 'device_storage' | 'app_error';

export type SyncProgress =
  | { phase: 'records'; restoredCount: number }
  | { phase: 'upload' | 'download'; completedCount: number; totalCount: number };

export interface SyncActivity {
  /** Null while no sync is running. */
  progress: SyncProgress | null;
  /** The failure of the last sync. The next successful one clears it. */
  failure: SyncFailure | null;
}

export interface BackupSummary {
  lastSyncAt: string | null;
  /** The server holds records that this device has not received. */
  hasMore: boolean;
  /** The photos that are waiting to be downloaded. `imageCounts` omits them. */
  pendingDownloadCount: number;
  /** The changes that the server has not stored, rejected ones included. */
  dirtyRecordCount: number;
  invalidRecordCount: number;
  invalidRecordSamples: SyncRecord[];
  deferredRecordCount: number;
  /** The photos with no attempt yet are `queued`. */
  imageCounts: Partial<Record<TransferStatus | 'queued', number>>;
  isAccountFull: boolean;
}
