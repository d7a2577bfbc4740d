import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod/mini';

import { describeLoggedErrors } from '@/utils/errorLog';

import { createPersistedStore, hydratePersistedStores } from './persistedStore';

async function loadState(storedJson) {
  await AsyncStorage.setItem('store:goal', storedJson);
  await hydratePersistedStores();
  return createPersistedStore({
    name: 'goal',
    schema: z.object({ seconds: z.number() }),
    initialState: { seconds: 1 },
    migrations: [
      ({ hours }) => ({ minutes: hours * 60 }),
      ({ minutes }) => ({ seconds: minutes * 60 }),
    ],
  }).getState();
}

it.each([
  [0, { hours: 2 }],
  [1, { minutes: 120 }],
  [2, { seconds: 7200 }],
])('migrates a state of version %i', async (version, state) => {
  expect(await loadState(JSON.stringify({ state, version }))).toEqual({ seconds: 7200 });
});

describe.each([
  ['a state that the schema rejects', '{"state":{"seconds":{}},"version":2}'],
  ['a state that makes a migration throw', '{"state":null,"version":0}'],
  ['truncated JSON', '{"state":'],
])('%s', (_description, storedJson) => {
  it('gives initialState', async () => {
    expect(await loadState(storedJson)).toEqual({ seconds: 1 });
  });

  it('is logged', async () => {
    const previousCount = describeLoggedErrors().length;

    await loadState(storedJson);

    expect(describeLoggedErrors()[previousCount]).toContain('rehydrate');
  });
});
