import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { type Persister, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import * as z from 'zod/mini';

import type { Section, Video } from '@/types/api';
import { truncateDescription } from '@/utils/feed/cachedVideos';
import { channelListSchema, sectionSchema, videoSchema } from '@/utils/feed/feedSchemas';

import type { FeedApi } from './api/feedApi';

export const FEED_CACHE_STORAGE_KEY = 'feedCache';

/** The first elements of the query keys that are persisted. The second is the section. */
export const CACHED_VIDEOS_KEY = 'cachedVideos';
export const CHANNELS_KEY = 'channels';

const CACHED_VIDEO_COUNT = 200;
// The server's maximum for `limit`.
const DOWNLOAD_PAGE_SIZE = 100;

const persistedQueriesSchema = z.array(
  z.union([
    z.object({
      queryKey: z.tuple([z.literal(CACHED_VIDEOS_KEY), sectionSchema]),
      state: z.object({ data: z.array(videoSchema) }),
    }),
    z.object({
      queryKey: z.tuple([z.literal(CHANNELS_KEY), sectionSchema]),
      state: z.object({ data: channelListSchema }),
    }),
  ]),
);

/** Returns the newest videos of `section`, in the form that is stored on the device. */
export async function downloadCachedVideos(feedApi: FeedApi, section: Section): Promise<Video[]> {
  const videos: Video[] = [];
  let cursor: string | undefined;
  do {
    const page = await feedApi.getFeedPage(
      { section, cursor, limit: DOWNLOAD_PAGE_SIZE },
      { bypassesHttpCache: true },
    );
    videos.push(...page.items.map(truncateDescription));
    cursor = page.nextCursor ?? undefined;
  } while (cursor && videos.length < CACHED_VIDEO_COUNT);
  return videos;
}

function isPersistedQuery(query: { queryKey: QueryKey; state: { data: unknown } }): boolean {
  const [name] = query.queryKey;
  // The status is ignored, so that a failed refetch does not remove the stored data.
  return (name === CACHED_VIDEOS_KEY || name === CHANNELS_KEY) && query.state.data !== undefined;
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
 * Restores the stored videos and channels, then stores them after each download.
 * `PersistQueryClientProvider` is unsuitable: it pauses SQLite queries while it restores, and
 * rewrites the whole cache whenever any query changes.
 */
export async function startFeedPersistence(queryClient: QueryClient): Promise<void> {
  // Garbage collection would otherwise drop a section that is not opened.
  queryClient.setQueryDefaults([CACHED_VIDEOS_KEY], { gcTime: Infinity });
  queryClient.setQueryDefaults([CHANNELS_KEY], { gcTime: Infinity });

  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: FEED_CACHE_STORAGE_KEY,
    throttleTime: 0,
  });
  await restoreQueries(queryClient, persister).catch((error: unknown) =>
    console.warn('The stored feed cache is unreadable; the next download replaces it', error),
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
