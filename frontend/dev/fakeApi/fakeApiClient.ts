import type { ApiClient } from '@/services/api/apiClient';

import { createFakeAccountApi } from './fakeAccountApi';
import { createFakeFeedApi, type FakeFeedApi } from './fakeFeedApi';
import { createFakeMediaApi } from './fakeMediaApi';
import { createFakeServer, type FakeServer } from './fakeServer';
import { createFakeSyncApi, type FakeSyncApi } from './fakeSyncApi';

interface FakeApiClient extends ApiClient {
  feed: FakeFeedApi;
  sync: FakeSyncApi;
  server: FakeServer;
}

/** An in-memory server for the screen tests. */
export function createFakeApiClient(): FakeApiClient {
  const server = createFakeServer();
  return {
    feed: createFakeFeedApi(),
    account: createFakeAccountApi(server),
    sync: createFakeSyncApi(server),
    media: createFakeMediaApi(server),
    server,
  };
}
