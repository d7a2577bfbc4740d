import { MAX_BATCH_RECORD_COUNT } from '@/db/sync/outgoingRecords';
import { ApiError } from '@/services/api/apiError';
import type { SyncApi } from '@/services/api/syncApi';
import type { RejectedRecord, SyncRecord } from '@/types/api';
import { getRecordKey } from '@/utils/account/recordKey';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { authenticateRequest, type FakeAccount, type FakeServer } from './fakeServer';

export interface FakeSyncApi extends SyncApi {
  /** Accepts every record, until a test replaces it. */
  getRejectionCode(record: SyncRecord): RejectedRecord['code'] | null;
}

function storeRecord(account: FakeAccount, record: SyncRecord): void {
  account.revision += 1;
  account.records.delete(getRecordKey(record));
  account.records.set(getRecordKey(record), { revision: account.revision, record });
}

function notifyOtherSessions(server: FakeServer, senderToken: string): void {
  const account = server.accountsByToken.get(senderToken);
  for (const [socket, token] of server.tokensBySocket) {
    const isOtherSession = token !== senderToken && server.accountsByToken.get(token) === account;
    if (isOtherSession) socket.onRecordsChanged();
  }
}

export function createFakeSyncApi(server: FakeServer): FakeSyncApi {
  return {
    getRejectionCode: () => null,

    async exchangeRecords({ cursor, records }, session) {
      const account = authenticateRequest(server, session);
      if (cursor > account.revision) throw new ApiError('cursor_conflict');

      const previousRevision = account.revision;
      const rejectedRecords: RejectedRecord[] = [];
      const retainedRecords: SyncRecord[] = [];
      for (const record of records) {
        const { entity, id, updatedAt } = record;
        const code = this.getRejectionCode(record);
        const stored = account.records.get(getRecordKey(record))?.record;
        if (code) rejectedRecords.push({ entity, id, code, reason: code });
        else if (stored && stored.updatedAt >= updatedAt) retainedRecords.push(stored);
        else storeRecord(account, record);
      }
      if (account.revision > previousRevision) notifyOtherSessions(server, session.token);

      const page = [...account.records.values()]
        .filter(({ revision }) => revision > cursor)
        .slice(0, MAX_BATCH_RECORD_COUNT);
      const pageRecords = page.map(({ record }) => record);
      const nextCursor = page.at(-1)?.revision ?? account.revision;
      return {
        cursor: nextCursor,
        records: uniqBy([...pageRecords, ...retainedRecords], getRecordKey),
        rejectedRecords,
        hasMore: nextCursor < account.revision,
      };
    },

    openSocket(token, listener) {
      server.tokensBySocket.set(listener, token);
      return () => server.tokensBySocket.delete(listener);
    },
  };
}
