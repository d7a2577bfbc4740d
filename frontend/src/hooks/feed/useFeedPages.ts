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
import { useServices } from '@/services/servicesContext';
import type { FeedPage, Section } from '@/types/api';
import { type FeedFilter, selectsNoChannel } from '@/utils/feed/feedFilter';

import { FEED_QUERY_DEFAULTS } from './feedQueryDefaults';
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

/** Loads the server's pages for `filter`. A filter that selects no channel makes no request. */
export function useFeedPages(section: Section, filter: FeedFilter): FeedPages {
  const { api } = useServices();
  const queryClient = useQueryClient();
  const { searchQuery, channelIds } = filter;
  const isTyping = useDebouncedValue(searchQuery, SEARCH_DEBOUNCE_MS) !== searchQuery;
  const hasChannels = !selectsNoChannel(filter);

  function getPage(cursor: string | undefined, options: FeedRequestOptions): Promise<FeedPage> {
    const q = searchQuery || undefined;
    const channelId = channelIds ?? undefined;
    return api.feed.getFeedPage({ section, cursor, limit: FEED_PAGE_SIZE, q, channelId }, options);
  }

  const queryOptions = {
    ...FEED_QUERY_DEFAULTS,
    queryKey: [FEED_PAGES_KEY, section, filter],
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }: FeedPage) => nextCursor,
  };

  const query = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam, signal }) => getPage(pageParam, { signal }),
    enabled: hasChannels && !isTyping,
  });

  const [hasLastRequestFailed, setHasLastRequestFailed] = useState(false);
  const isAwaitingResponse = hasChannels && query.isPending;
  if (!isAwaitingResponse && query.isError !== hasLastRequestFailed) {
    setHasLastRequestFailed(query.isError);
  }

  const refreshMutation = useMutation({
    networkMode: 'always',
    async mutationFn() {
      if (!hasChannels) return;
      await queryClient.cancelQueries({ queryKey: queryOptions.queryKey });
      await queryClient.infiniteQuery({
        ...queryOptions,
        queryFn: ({ signal }) => getPage(undefined, { signal, bypassesHttpCache: true }),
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
