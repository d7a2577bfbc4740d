import './registerSqlLoader';

import { linkAccount } from '@/db/sync/syncStateQueries';
import { createApiClient } from '@/services/api/apiClient';
import { syncRecords } from '@/services/sync/syncRecords';
import { createTestDatabase } from '@test/testDatabase';

import { fetchDevCode, generateEmail } from './account';
import { API_URL } from './environment';

/** Returns the sync context of a device without screens, signed in to the real server. */
export async function createHeadlessDevice(email, records = {}) {
  const api = createApiClient(API_URL);
  await api.account.requestCode(email);
  const { token, userId } = await api.account.verifyCode(email, await fetchDevCode(email));
  const database = await createTestDatabase(records);
  await database.runTransaction((transaction) => linkAccount(transaction, { userId, email }));
  return { database, api, session: { token, signal: new AbortController().signal } };
}

/** Returns `deviceCount` devices of a new account that all hold `records`. */
export async function createSyncedDevices(deviceCount, records = {}) {
  const email = generateEmail();
  const devices = [await createHeadlessDevice(email, records)];
  while (devices.length < deviceCount) devices.push(await createHeadlessDevice(email));
  for (const device of devices) await syncRecords(device);
  return devices;
}

/** Runs `write` in a transaction while the device's clock reads `timeMs`. */
export async function writeAtTime({ database }, timeMs, write) {
  const getSystemTime = Date.now;
  Date.now = () => timeMs;
  try {
    await database.runTransaction(write);
  } finally {
    Date.now = getSystemTime;
  }
}
