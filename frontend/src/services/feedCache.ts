import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { type Persister, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import * as z from 'zod/mini';

import type { FeedPage, Section, Video } from '@/types/api';
import { logError } from '@/utils/errorLog';
import { applyPageToCache, CACHED_VIDEO_COUNT, type ReceivedPage } from '@/utils/feed/cachedVideos';
import { EMPTY_FILTER } from '@/utils/feed/feedFilter';
import { channelListSchema, sectionSchema, videoSchema } from '@/utils/feed/feedSchemas';

import type { FeedApi } from './api/feedApi';

export const FEED_CACHE_STORAGE_KEY = 'feedCache';

/** The first elements of the query keys that are persisted. The second is the section. */
export const CACHED_VIDEOS_KEY = 'cachedVideos';
export const CACHE_REVISION_KEY = 'cacheRevision';
export const CHANNELS_KEY = 'channels';
const PERSISTED_KEYS = [CACHED_VIDEOS_KEY, CACHE_REVISION_KEY, CHANNELS_KEY];

// The server's maximum for `limit`.
const DOWNLOAD_PAGE_SIZE = 100;

const persistedQueriesSchema = z.array(
  z.union([
    z.object({
      queryKey: z.tuple([z.literal(CACHED_VIDEOS_KEY), sectionSchema]),
      state: z.object({ data: z.array(videoSchema) }),
    }),
    z.object({
      queryKey: z.tuple([z.literal(CACHE_REVISION_KEY), sectionSchema]),
      state: z.object({ data: z.string() }),
    }),
    z.object({
      queryKey: z.tuple([z.literal(CHANNELS_KEY), sectionSchema]),
      state: z.object({ data: channelListSchema }),
    }),
  ]),
);

function isPersistedQuery(query: { queryKey: QueryKey; state: { data: unknown } }): boolean {
  // The status is ignored, so that a failed refetch does not remove the stored data.
  return PERSISTED_KEYS.includes(String(query.queryKey[0])) && query.state.data !== undefined;
}

/** The library's own restore would pass unvalidated data to the screens. */
async function restoreQueries(queryClient: QueryClient, persister: Persister): Promise<void> {
  const persistedClient = await persister.restoreClient();
  const queries = persistedQueriesSchema.parse(persistedClient?.clientState.queries ?? []);
  for (const { queryKey, state } of queries) {
    // `updatedAt: 0` marks the data as stale.
    queryClient.setQueryData(queryKey, state.data, { updatedAt: 0 });
  }
}

/**
 * Restores the stored videos and channels, then stores them after each change.
 * `PersistQueryClientProvider` is unsuitable: it pauses SQLite queries while it restores, and
 * rewrites the whole cache whenever any query changes.
 */
async function startFeedPersistence(queryClient: QueryClient): Promise<void> {
  // Garbage collection would otherwise drop a section that is not opened.
  for (const key of PERSISTED_KEYS) queryClient.setQueryDefaults([key], { gcTime: Infinity });

  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: FEED_CACHE_STORAGE_KEY,
    throttleTime: 0,
  });
  // The next download replaces an unreadable cache.
  await restoreQueries(queryClient, persister).catch((error: unknown) =>
    logError('restoreFeedCache', error),
  );

  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (!hasNewData || !isPersistedQuery(event.query)) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: isPersistedQuery,
        shouldDehydrateMutation: () => false,
      },
    });
  });
}

/** Runs `startFeedPersistence` once for each query client. */
export const FEED_PERSISTENCE_QUERY = {
  queryKey: ['feedPersistence'],
  queryFn: ({ client }: { client: QueryClient }) => startFeedPersistence(client).then(() => null),
  networkMode: 'always',
  staleTime: 'static',
  gcTime: Infinity,
} as const;

/** Updates the offline copy of `section`, so that it holds what the server last listed. */
export async function cacheFeedPage(
  queryClient: QueryClient,
  section: Section,
  receivedPage: ReceivedPage,
): Promise<void> {
  // A later restore would overwrite the update.
  await queryClient.query(FEED_PERSISTENCE_QUERY);
  queryClient.setQueryData<Video[]>([CACHED_VIDEOS_KEY, section], (cachedVideos = []) => {
    const videos = applyPageToCache(cachedVideos, receivedPage);
    // Undefined skips the update, and with it the write to storage.
    return isEqual(videos, cachedVideos) ? undefined : videos;
  });
}

/** Caches the newest videos of `section`. A failure keeps the pages that arrived before it. */
export async function downloadCachedVideos(
  queryClient: QueryClient,
  feedApi: FeedApi,
  section: Section,
): Promise<void> {
  let page: FeedPage | undefined;
  for (let offset = 0; offset < CACHED_VIDEO_COUNT; offset += DOWNLOAD_PAGE_SIZE) {
    const previousVideo = page?.items.at(-1);
    page = await feedApi.getFeedPage(
      { section, cursor: page?.nextCursor ?? undefined, limit: DOWNLOAD_PAGE_SIZE },
      { bypassesHttpCache: true },
    );
    await cacheFeedPage(queryClient, section, { page, filter: EMPTY_FILTER, previousVideo });
    if (!page.nextCursor) return;
  }
}
