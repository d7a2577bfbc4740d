import type { Database, Transaction } from '@/db/database';
import type { SyncProgress } from '@/types/sync';

import type { ApiClient } from '../api/apiClient';
import type { RequestSession } from '../api/authorization';
import type { ImageStore } from '../types/imageStore';

export interface SyncDependencies {
  database: Database;
  api: ApiClient;
  imageStore: ImageStore;
}

export interface SyncContext extends SyncDependencies {
  session: RequestSession;
  onProgress?(progress: SyncProgress): void;
}

/** Throws instead of writing once the session has ended, so a late response changes nothing. */
export function runSessionTransaction(
  { database, session }: SyncContext,
  write: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    if (session.signal.aborted) throw new Error('session.signal is aborted');
    await write(transaction);
  }, 'sync');
}
