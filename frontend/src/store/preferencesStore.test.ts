import AsyncStorage from '@react-native-async-storage/async-storage';

import { savePreferences } from '@/db/preferenceQueries';
import { listRows } from '@test/storedRecords';
import { createSignedInDevice, createSyncDevice, waitForChangeSync } from '@test/syncDevice';

import { connectPreferencesStore, usePreferencesStore } from './preferencesStore';

async function createUpgradedDevice(state, options?) {
  await AsyncStorage.setItem('store:preferences', JSON.stringify({ state, version: 0 }));
  const device = await createSyncDevice(options);
  await connectPreferencesStore(device.database);
  return device;
}

async function createAccountWithPreferences(values) {
  const { api, database } = await createSignedInDevice();
  await database.runTransaction((transaction) => savePreferences(transaction, values));
  await waitForChangeSync();
  return api;
}

it('keeps the values of release 1.0.0 over a second launch', async () => {
  const { database } = await createUpgradedDevice({ weeklyGoal: 5, weekStartsOn: 0 });

  await connectPreferencesStore(database);

  expect(usePreferencesStore.getState()).toMatchObject({ weeklyGoal: 5, weekStartsOn: 0 });
});

it('stores no record for an untouched default of release 1.0.0', async () => {
  const { database } = await createUpgradedDevice({ weeklyGoal: 5, weekStartsOn: 1 });

  expect(await listRows(database, 'preference')).toMatchObject([{ id: 'weeklyGoal', dirty: true }]);
});

it('replaces the values of release 1.0.0 with the account’s', async () => {
  const values = { weeklyGoal: 0, weekStartsOn: 6, earlierMatMinutes: 600 };
  const api = await createAccountWithPreferences(values);
  const device = await createUpgradedDevice({ weeklyGoal: 5, weekStartsOn: 1 }, { api });

  await device.signIn();

  expect(usePreferencesStore.getState()).toEqual(values);
});

it('reads a value that is out of range as the default', async () => {
  const api = await createAccountWithPreferences({ weekStartsOn: 9 });

  await connectPreferencesStore((await createSignedInDevice({ api })).database);

  expect(usePreferencesStore.getState().weekStartsOn).toBe(1);
});

it('starts with the defaults if the stored state is invalid', async () => {
  await createUpgradedDevice(null);

  expect(usePreferencesStore.getState()).toMatchObject({ weeklyGoal: 3, weekStartsOn: 1 });
});
