import { MAX_BATCH_RECORD_COUNT } from '@/db/sync/outgoingRecords';
import { ApiError } from '@/services/api/apiError';
import type { SyncApi } from '@/services/api/syncApi';
import type { RejectedRecord, SyncRecord } from '@/types/api';
import { getRecordKey } from '@/utils/account/recordKey';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { authenticateRequest, type FakeAccount, type FakeServer } from './fakeServer';

export interface FakeSyncApi extends SyncApi {
  /** Accepts every record, until a test replaces it. */
  getRejectionCode(record: SyncRecord): RejectedRecord['code'] | null;
}

function listFields(record: SyncRecord): [string, { value: unknown; updatedAt: string }][] {
  return Object.entries({ ...record.data, deleted: record.deleted }).map(([name, value]) => [
    name,
    { value, updatedAt: record.fieldUpdatedAt?.[name] ?? record.updatedAt },
  ]);
}

/** Follows `merge_versions` in backend/underhook/sync/merge.py. */
function mergeRecord(stored: SyncRecord, submitted: SyncRecord): SyncRecord {
  const fields = new Map(listFields(stored));
  for (const [name, field] of listFields(submitted)) {
    if (field.updatedAt > (fields.get(name)?.updatedAt ?? '')) fields.set(name, field);
  }
  const deleted = fields.get('deleted')?.value === true;
  const { updatedAt } = stored.updatedAt > submitted.updatedAt ? stored : submitted;
  const data: Record<string, unknown> = {};
  const fieldUpdatedAt: Record<string, string> = {};
  for (const [name, field] of fields) {
    if (name !== 'deleted') data[name] = field.value;
    const isRetained = name === 'deleted' || !deleted;
    if (isRetained && field.updatedAt < updatedAt) fieldUpdatedAt[name] = field.updatedAt;
  }
  return {
    ...stored,
    updatedAt,
    fieldUpdatedAt,
    deleted,
    data: deleted ? null : data,
  } as SyncRecord;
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
      const differingRecords: SyncRecord[] = [];
      for (const record of records) {
        const { entity, id } = record;
        const code = this.getRejectionCode(record);
        const stored = account.records.get(getRecordKey(record))?.record;
        if (code) {
          rejectedRecords.push({ entity, id, code, reason: code });
          continue;
        }
        const result = mergeRecord(stored ?? record, record);
        if (!isEqual(result, stored)) storeRecord(account, result);
        if (!isEqual(result, record)) differingRecords.push(result);
      }
      if (account.revision > previousRevision) notifyOtherSessions(server, session.token);

      const page = [...account.records.values()]
        .filter(({ revision }) => revision > cursor)
        .slice(0, MAX_BATCH_RECORD_COUNT);
      const pageRecords = page.map(({ record }) => record);
      const nextCursor = page.at(-1)?.revision ?? account.revision;
      return {
        cursor: nextCursor,
        records: uniqBy([...pageRecords, ...differingRecords], getRecordKey),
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
