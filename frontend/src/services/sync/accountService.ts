import { createStore, type StoreApi } from 'zustand';

import {
  findSyncState,
  linkAccount,
  purgeAllRecords,
  unlinkAccount,
  updateSyncState,
} from '@/db/sync/syncStateQueries';
import type { VerifyResponse } from '@/types/api';
import type { SyncActivity } from '@/types/sync';
import { createMutex } from '@/utils/mutex';

import { downloadMissingData, removeDraftsAndImages } from './localData';
import type { SyncDependencies } from './syncContext';
import { startSyncEngine, type SyncEngine } from './syncEngine';
import { ApiError } from '../api/apiError';
import type { TokenStore } from '../types/tokenStore';

export interface Credentials extends VerifyResponse {
  email: string;
}

/** `expired` means that the user did not sign out, but this device has no valid token. */
export type Account =
  | { status: 'loading' }
  | { status: 'unlinked' }
  | { status: 'signed_in' | 'signed_out' | 'expired'; email: string };

export type LocalDataChoice = 'merge' | 'remove';

export interface AccountState extends SyncActivity {
  account: Account;
}

export interface AccountService {
  store: StoreApi<AccountState>;
  /** Loads the stored session and starts to sync. Returns a function that stops syncing. */
  startService(): () => void;
  signIn(credentials: Credentials, localDataChoice: LocalDataChoice): Promise<void>;
  signOut(): Promise<void>;
  /** First downloads what only the server has. If that fails, nothing is deleted. */
  deleteAccount(): Promise<void>;
  backUpNow(): void;
}

export function createAccountService(
  dependencies: SyncDependencies & { tokenStore: TokenStore },
): AccountService {
  const { database, api, tokenStore } = dependencies;
  const store = createStore<AccountState>(() => ({
    account: { status: 'loading' },
    progress: null,
    failure: null,
  }));
  const runExclusive = createMutex();
  let session: { email: string; token: string; engine: SyncEngine } | null = null;

  function startSession(email: string, token: string): void {
    store.setState({ account: { status: 'signed_in', email } });
    const engine = startSyncEngine(dependencies, token, {
      onActivityChange: (changes) => store.setState(changes),
      onTokenInvalid: () => void runExclusive(() => expireSession(token)),
    });
    session = { email, token, engine };
  }

  function stopSession(): void {
    session?.engine.stopEngine();
    session = null;
    store.setState({ progress: null, failure: null });
  }

  async function endSession(account: Account): Promise<void> {
    stopSession();
    store.setState({ account });
    // A token that stays behind is either invalid or ignored, and the next launch tries again.
    await tokenStore.deleteToken().catch(() => undefined);
  }

  async function expireSession(token: string): Promise<void> {
    if (session?.token === token) await endSession({ status: 'expired', email: session.email });
  }

  async function restoreSession(): Promise<void> {
    const state = await findSyncState(database);
    // An iOS keychain token survives a reinstall.
    if (!state) return endSession({ status: 'unlinked' });
    const { email } = state;
    if (!state.isSignedIn) return endSession({ status: 'signed_out', email });

    // A phone restored from a system backup has the database, but no readable token.
    const token = await tokenStore.getToken().catch(() => null);
    if (token) startSession(email, token);
    else store.setState({ account: { status: 'expired', email } });
  }

  async function signOut(): Promise<void> {
    const state = await findSyncState(database);
    if (!state?.isSignedIn) return;
    await database.runTransaction((transaction) =>
      updateSyncState(transaction, { isSignedIn: false }),
    );
    // Not awaited, so that signing out works offline. No other copy of the token exists.
    if (session) api.account.revokeToken(session.token).catch(() => undefined);
    await endSession({ status: 'signed_out', email: state.email });
  }

  async function signIn(credentials: Credentials, localDataChoice: LocalDataChoice): Promise<void> {
    // In this order, a crash cannot pair the new token with the previous account's data.
    await signOut();
    await tokenStore.setToken(credentials.token);
    await database.runTransaction(async (transaction) => {
      if (localDataChoice === 'remove') await purgeAllRecords(transaction);
      await linkAccount(transaction, credentials);
    });
    if (localDataChoice === 'remove') await removeDraftsAndImages(dependencies);
    startSession(credentials.email, credentials.token);
  }

  async function deleteAccount(): Promise<void> {
    if (!session) throw new ApiError('invalid_token');
    const { email, token } = session;
    stopSession();
    try {
      await downloadMissingData(dependencies, token);
      await api.account.deleteAccount(token);
      await database.runTransaction(unlinkAccount);
    } catch (error) {
      startSession(email, token);
      throw error;
    }
    await endSession({ status: 'unlinked' });
  }

  return {
    store,
    startService() {
      runExclusive(restoreSession).catch(() => store.setState({ account: { status: 'unlinked' } }));
      return () => void runExclusive(async () => stopSession());
    },
    signIn: (credentials, choice) => runExclusive(() => signIn(credentials, choice)),
    signOut: () => runExclusive(signOut),
    deleteAccount: () => runExclusive(deleteAccount),
    backUpNow: () => session?.engine.backUpNow(),
  };
}
