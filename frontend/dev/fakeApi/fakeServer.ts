import { ApiError } from '@/services/api/apiError';
import type { SocketListener } from '@/services/api/syncApi';
import type { SyncRecord } from '@/types/api';

export interface FakeAccount {
  userId: string;
  email: string;
  revision: number;
  /** By record key, in the order of their revisions. */
  records: Map<string, { revision: number; record: SyncRecord }>;
  images: Map<string, Blob>;
}

/** The state that the account, sync and media fakes share. */
export interface FakeServer {
  isReachable: boolean;
  accountsByEmail: Map<string, FakeAccount>;
  accountsByToken: Map<string, FakeAccount>;
  tokensOfDeletedAccounts: Set<string>;
  codesByEmail: Map<string, string>;
  /** The open sockets. */
  tokensBySocket: Map<SocketListener, string>;
}

export function createFakeServer(): FakeServer {
  return {
    isReachable: true,
    accountsByEmail: new Map(),
    accountsByToken: new Map(),
    tokensOfDeletedAccounts: new Set(),
    codesByEmail: new Map(),
    tokensBySocket: new Map(),
  };
}

export function checkConnection(server: FakeServer, signal?: AbortSignal): void {
  if (!server.isReachable || signal?.aborted) throw new ApiError('unreachable');
}

export function authenticateRequest(
  server: FakeServer,
  { token, signal }: { token: string; signal?: AbortSignal },
): FakeAccount {
  checkConnection(server, signal);
  if (server.tokensOfDeletedAccounts.has(token)) throw new ApiError('account_deleted');
  const account = server.accountsByToken.get(token);
  if (!account) throw new ApiError('invalid_token');
  return account;
}
