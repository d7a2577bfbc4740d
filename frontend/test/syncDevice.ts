import { openDatabase } from '@/db/database';
import { deleteEntry, listEntries } from '@/db/journal/journalQueries';
import { findBackupSummary } from '@/db/sync/backupSummaryQueries';
import { createAccountService } from '@/services/sync/accountService';
import { CHANGE_DELAY_MS } from '@/services/sync/syncTriggers';
import { createFakeApiClient } from '@dev/fakeApi/fakeApiClient';

import { createTestConnection, saveTestRecords } from './testDatabase';
import { createTestServices } from './testServices';

export const EMAIL = 'ana@example.com';
export const OTHER_EMAIL = 'bo@example.com';

const stopCallbacks = [];

beforeEach(() => jest.useFakeTimers());
afterEach(() => stopCallbacks.splice(0).forEach((stopService) => stopService()));

export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export function waitForChangeSync() {
  return jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);
}

async function obtainCredentials(api, email = EMAIL) {
  await api.account.requestCode(email);
  return { ...(await api.account.verifyCode(email, api.server.codesByEmail.get(email))), email };
}

export function getServerAccount(api, email = EMAIL) {
  return api.server.accountsByEmail.get(email);
}

export function listServerRecords(api, email = EMAIL) {
  return [...getServerAccount(api, email).records.values()].map(({ record }) => record);
}

/**
 * Lets the next call of the method reach the server, and withholds the response. The returned
 * function delivers it, or replaces it with `error`.
 */
export function holdNextResponse(apiModule, methodName) {
  const sendRequest = apiModule[methodName];
  let settleResponse;
  const decision = new Promise((resolve) => (settleResponse = resolve));
  apiModule[methodName] = async (...parameters) => {
    apiModule[methodName] = sendRequest;
    const response = await apiModule[methodName](...parameters);
    const error = await decision;
    if (error) throw error;
    return response;
  };
  return async function releaseResponse(error?) {
    settleResponse(error);
    await flushPromises();
  };
}

/** A device without screens that runs the account service. It has the file of each entry's photo. */
export async function createSyncDevice({ api = createFakeApiClient(), entries = [] } = {}) {
  const connection = await createTestConnection();
  const database = await openDatabase(connection);
  const { imageStore, tokenStore } = createTestServices(connection);
  let stopService = () => undefined;
  stopCallbacks.push(() => stopService());

  const device = {
    api,
    connection,
    database,
    imageStore,
    tokenStore,
    /** A second call restarts the service with the same stored data. */
    async launchService() {
      stopService();
      device.service = createAccountService({ database, api, imageStore, tokenStore });
      stopService = device.service.startService();
      await flushPromises();
    },
    async signIn(email = EMAIL, localDataChoice = 'merge') {
      await device.service.signIn(await obtainCredentials(api, email), localDataChoice);
      await flushPromises();
    },
    saveEntry: (entry) => saveTestRecords(database, { journal_entry: [entry] }),
    deleteEntry: ({ id }) => database.runTransaction((transaction) => deleteEntry(transaction, id)),
    listEntries: () => listEntries(database),
    getState: () => device.service.store.getState(),
    getSummary: () => findBackupSummary(database, imageStore),
  };

  await saveTestRecords(database, { journal_entry: entries });
  entries.forEach(({ imageKey }) => imageKey && imageStore.imageKeys.add(imageKey));
  await device.launchService();
  return device;
}

export async function createSignedInDevice(options?) {
  const device = await createSyncDevice(options);
  await device.signIn();
  return device;
}
