import './registerSqlLoader';

import { linkAccount } from '@/db/sync/syncStateQueries';
import { createApiClient } from '@/services/api/apiClient';
import { createTestDatabase } from '@test/testDatabase';

import { fetchDevCode } from './account';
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
