import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/servicesContext';
import type { Section, Video } from '@/types/api';

const FEED_PAGE_SIZE = 20;

export function useFeedPages(section: Section): UseInfiniteQueryResult<Video[]> {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: ['feed', section],
    queryFn: ({ pageParam, signal }) =>
      api.feed.getFeedPage({ section, cursor: pageParam, limit: FEED_PAGE_SIZE }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    retry: false,
  });
}
