import {
  type InfiniteData,
  keepPreviousData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Table } from 'drizzle-orm';

import { COACH_PAGE_SIZE } from '@/constants/coach';
import type { Reader } from '@/db/database';

import { getDatabaseQueryDefaults, useDatabase } from './useDatabase';

interface PagedRowsOptions<Row> {
  queryKey: QueryKey;
  tables: Table[];
  getPage(reader: Reader, offset: number): Promise<Row[]>;
}

function flattenPages<Row>({ pages }: InfiniteData<Row[]>): Row[] {
  return pages.flat();
}

/** Pages by offset. A commit to `tables` refetches every page, so no row repeats or is skipped. */
export function usePagedRows<Row>(options: PagedRowsOptions<Row>): UseInfiniteQueryResult<Row[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    ...getDatabaseQueryDefaults(options.tables),
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.getPage(database, pageParam),
    initialPageParam: 0,
    getNextPageParam: (page: Row[], _pages, offset) =>
      page.length === COACH_PAGE_SIZE ? offset + COACH_PAGE_SIZE : null,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
  });
}
