import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useState } from 'react';

import { FEED_PAGE_SIZE } from '@/constants/feed';
import type { FeedRequestOptions } from '@/services/api/feedApi';
import { cacheFeedPage } from '@/services/feedCache';
import { useServices } from '@/services/servicesContext';
import type { FeedPage, Section, Video } from '@/types/api';
import { type FeedFilter, selectsNoChannel } from '@/utils/feed/feedFilter';
import { buildSearchQueries } from '@/utils/feed/searchQueries';

import { FEED_QUERY_DEFAULTS } from './feedQueryDefaults';
import { useAutomaticRetry } from './useAutomaticRetry';
import { useDebouncedValue } from '../useDebouncedValue';

export const FEED_PAGES_KEY = 'feedPages';

const SEARCH_DEBOUNCE_MS = 250;

interface FeedPages {
  query: UseInfiniteQueryResult<InfiniteData<FeedPage>>;
  /** Keeps its value while a new filter loads, so the offline banner stays during typing. */
  hasLastRequestFailed: boolean;
  isRefreshing: boolean;
  /** Replaces the loaded pages with a new first page. A failure keeps them. */
  refreshPages(): void;
}

/** Where a page starts. Both fields are undefined for the first page. */
interface PagePosition {
  cursor?: string;
  previousVideo?: Video;
}

const FIRST_PAGE_POSITION: PagePosition = {};

function getNextPagePosition({ items, nextCursor }: FeedPage): PagePosition | null {
  return nextCursor ? { cursor: nextCursor, previousVideo: items.at(-1) } : null;
}

/** Loads the server's pages for `filter`. A filter that selects no channel makes no request. */
export function useFeedPages(section: Section, filter: FeedFilter): FeedPages {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { searchQuery, channelIds } = filter;
  const isTyping = useDebouncedValue(searchQuery, SEARCH_DEBOUNCE_MS) !== searchQuery;
  const hasChannels = !selectsNoChannel(filter);
  const [hasLastRequestFailed, setHasLastRequestFailed] = useState(false);

  async function getPage(
    { cursor, previousVideo }: PagePosition,
    options: FeedRequestOptions,
  ): Promise<FeedPage> {
    const q = buildSearchQueries(searchQuery);
    const channelId = channelIds ?? undefined;
    const feedQuery = { section, cursor, limit: FEED_PAGE_SIZE, q, channelId };
    const page = await api.feed.getFeedPage(feedQuery, options);
    void cacheFeedPage(queryClient, section, { page, filter, previousVideo });
    return page;
  }

  const queryOptions = {
    ...FEED_QUERY_DEFAULTS,
    queryKey: [FEED_PAGES_KEY, section, filter],
    initialPageParam: FIRST_PAGE_POSITION,
    getNextPageParam: getNextPagePosition,
  };

  const query = useInfiniteQuery({
    ...queryOptions,
    // After a failure, only a response shows that the server is reachable.
    queryFn: ({ pageParam, signal }) =>
      getPage(pageParam, { signal, bypassesHttpCache: hasLastRequestFailed }),
    enabled: hasChannels && !isTyping,
  });

  const isAwaitingResponse = hasChannels && query.isPending;
  if (!isAwaitingResponse && query.isError !== hasLastRequestFailed) {
    setHasLastRequestFailed(query.isError);
  }

  useAutomaticRetry(hasLastRequestFailed, () => {
    if (query.isFetching || isTyping) return;
    if (query.isFetchNextPageError) void query.fetchNextPage();
    else void query.refetch();
  });

  const refreshMutation = useMutation({
    networkMode: 'always',
    async mutationFn() {
      if (!hasChannels) return;
      await queryClient.cancelQueries({ queryKey: queryOptions.queryKey });
      await queryClient.infiniteQuery({
        ...queryOptions,
        queryFn: ({ signal }) => getPage(FIRST_PAGE_POSITION, { signal, bypassesHttpCache: true }),
        pages: 1,
        staleTime: 0,
      });
    },
  });

  return {
    query,
    hasLastRequestFailed,
    isRefreshing: refreshMutation.isPending,
    refreshPages: refreshMutation.mutate,
  };
}
