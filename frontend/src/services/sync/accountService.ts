import { createStore, type StoreApi } from 'zustand';

import {
  findSyncState,
  linkAccount,
  purgeAllRecords,
  updateSyncState,
} from '@/db/sync/syncStateQueries';
import { showErrorToast } from '@/store/toastStore';
import type { VerifyResponse } from '@/types/api';
import type { SyncActivity } from '@/types/sync';
import { calculateBackoffMs } from '@/utils/account/backoff';
import { logError } from '@/utils/errorLog';
import { createMutex } from '@/utils/mutex';

import { downloadMissingData, removeDraftsAndImages } from './localData';
import type { SyncDependencies } from './syncContext';
import { startSyncEngine, type SyncEngine } from './syncEngine';
import { ApiError, hasErrorCode } from '../api/apiError';
import type { TokenStore } from '../types/tokenStore';

export interface Credentials extends VerifyResponse {
  email: string;
}

/**
 * `unavailable`: the stored session could not be read.
 * `expired`: the user did not sign out, but this device has no valid token.
 */
export type Account =
  | { status: 'loading' }
  | { status: 'unlinked' | 'unavailable' }
  | { status: 'signed_in' | 'signed_out' | 'expired' | 'deleted'; email: string };

export type LocalDataChoice = 'merge' | 'remove';

interface AccountState extends SyncActivity {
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
  /** While the account is `unavailable`, reads the stored session again. */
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
  let restoreTimer: ReturnType<typeof setTimeout> | undefined;

  function startSession(email: string, token: string): void {
    store.setState({ account: { status: 'signed_in', email } });
    const engine = startSyncEngine(dependencies, token, {
      onActivityChange: (activity) => store.setState(activity),
      onTokenRejected(isAccountDeleted) {
        runExclusive(() => expireSession(token, isAccountDeleted)).catch((error: unknown) =>
          logError('expireSession', error),
        );
      },
    });
    session = { email, token, engine };
  }

  function stopSession(): void {
    clearTimeout(restoreTimer);
    session?.engine.stopEngine();
    session = null;
    store.setState({ progress: null, failure: null });
  }

  async function endSession(account: Account): Promise<void> {
    stopSession();
    store.setState({ account });
    // An undeleted token is either invalid or ignored, and the next launch retries the deletion.
    await tokenStore.deleteToken().catch((error: unknown) => logError('deleteToken', error));
  }

  /** The `sync_state` row stays, so that a sign-in with another address asks about its data. */
  async function markAccountDeleted(email: string): Promise<void> {
    await database.runTransaction((transaction) =>
      updateSyncState(transaction, { isSignedIn: false, isAccountDeleted: true }),
    );
    await endSession({ status: 'deleted', email });
  }

  async function expireSession(token: string, isAccountDeleted: boolean): Promise<void> {
    if (session?.token !== token) return;
    if (!isAccountDeleted) return endSession({ status: 'expired', email: session.email });
    await markAccountDeleted(session.email);
    showErrorToast('Your account was deleted, so its backup no longer exists');
  }

  async function restoreSession(): Promise<void> {
    const state = await findSyncState(database);
    // An iOS keychain token survives a reinstall.
    if (!state) return endSession({ status: 'unlinked' });
    const { email } = state;
    if (state.isAccountDeleted) return endSession({ status: 'deleted', email });
    if (!state.isSignedIn) return endSession({ status: 'signed_out', email });

    // A device restored from a system backup has the database, but no readable token.
    const token = await tokenStore
      .getToken()
      .catch((error: unknown) => logError('getToken', error));
    if (token) startSession(email, token);
    else store.setState({ account: { status: 'expired', email } });
  }

  function restoreSessionWithRetry(attemptNumber = 1): void {
    void runExclusive(async () => {
      clearTimeout(restoreTimer);
      try {
        if (!session) await restoreSession();
      } catch (error) {
        logError('restoreSession', error);
        store.setState({ account: { status: 'unavailable' } });
        restoreTimer = setTimeout(
          () => restoreSessionWithRetry(attemptNumber + 1),
          calculateBackoffMs(attemptNumber),
        );
      }
    });
  }

  async function signOut(): Promise<void> {
    const state = await findSyncState(database);
    if (!state?.isSignedIn) return;
    await database.runTransaction((transaction) =>
      updateSyncState(transaction, { isSignedIn: false }),
    );
    // Not awaited, so that signing out works offline. No other copy of the token exists.
    if (session) {
      api.account
        .revokeToken(session.token)
        .catch((error: unknown) => logError('revokeToken', error));
    }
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
      await markAccountDeleted(email);
    } catch (error) {
      if (hasErrorCode(error, 'account_deleted')) return markAccountDeleted(email);
      // If only the response was lost, the next sync reports the deletion.
      startSession(email, token);
      throw error;
    }
  }

  return {
    store,
    startService() {
      restoreSessionWithRetry();
      return () => void runExclusive(async () => stopSession());
    },
    signIn: (credentials, choice) => runExclusive(() => signIn(credentials, choice)),
    signOut: () => runExclusive(signOut),
    deleteAccount: () => runExclusive(deleteAccount),
    backUpNow: () => (session ? session.engine.backUpNow() : restoreSessionWithRetry()),
  };
}
