import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { range } from 'es-toolkit/math/range';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { useMemo, useState } from 'react';

import { PAGE_SIZE } from '@/constants/limits';
import type { Reader } from '@/db/database';

import {
  buildDatabaseQueryOptions,
  type DatabaseQueryOptions,
  useDatabase,
  useDatabaseQuery,
} from './useDatabase';

interface PagedRowsOptions<Row> extends Pick<
  DatabaseQueryOptions<Row[]>,
  'queryKey' | 'tables' | 'enabled'
> {
  /** Returns up to `pageSize` rows, starting at `offset`. */
  getPage(reader: Reader, offset: number): Promise<Row[]>;
  pageSize?: number;
}

export interface PagedRows<Row> {
  data: Row[] | undefined;
  isError: boolean;
  /** `data` belongs to the previous `queryKey`. */
  isPlaceholderData: boolean;
  hasNextPage: boolean;
  refetch(): void;
  fetchNextPage(): void;
  /** Props for a `List` whose `keyExtractor` returns each row's `id`. */
  listProps: {
    onEndReached(): void;
    onViewableItemsChanged(info: { viewableItems: { key: string }[] }): void;
  };
}

interface LaterPages<Row> {
  pages: (Row[] | undefined)[];
  failedQueries: UseQueryResult<Row[]>[];
}

function combinePages<Row>(queries: UseQueryResult<Row[]>[]): LaterPages<Row> {
  return {
    pages: queries.map(({ data }) => data),
    failedQueries: queries.filter(({ isError }) => isError),
  };
}

/** A stale page can repeat a row of the adjacent page, or lie past the new last page. */
function joinPages<Row extends { id: string }>(
  pages: (Row[] | undefined)[],
  pageSize: number,
): Row[] {
  const rows: Row[] = [];
  for (const page of pages) {
    rows.push(...(page ?? []));
    if (page?.length !== pageSize) break;
  }
  return uniqBy(rows, ({ id }) => id);
}

const INITIAL_POSITION = { pageCount: 1, visiblePageIndex: 0 };

/**
 * Pages by offset. A commit to `tables` refetches the first page and the three around the visible
 * rows, whatever the scroll depth. Any other page is refetched when the list scrolls next to it.
 */
export function usePagedRows<Row extends { id: string }>({
  queryKey,
  tables,
  enabled = true,
  getPage,
  pageSize = PAGE_SIZE,
}: PagedRowsOptions<Row>): PagedRows<Row> {
  const database = useDatabase();
  const [position, setPosition] = useState({ ...INITIAL_POSITION, queryKey });
  if (!isEqual(position.queryKey, queryKey)) setPosition({ ...INITIAL_POSITION, queryKey });

  function getPageOptions(pageIndex: number): DatabaseQueryOptions<Row[]> {
    return {
      queryKey: [...queryKey, pageIndex],
      tables,
      queryFn: (reader) => getPage(reader, pageIndex * pageSize),
      enabled: enabled && (pageIndex === 0 || Math.abs(pageIndex - position.visiblePageIndex) <= 1),
    };
  }

  // `useQueries` cannot keep the previous key's data, so the first page is a separate query.
  const firstQuery = useDatabaseQuery({ ...getPageOptions(0), keepsPreviousData: true });
  const { pages: laterPages, failedQueries } = useQueries({
    queries: range(1, position.pageCount).map((pageIndex) =>
      buildDatabaseQueryOptions(database, getPageOptions(pageIndex)),
    ),
    combine: combinePages<Row>,
  });
  const pages = useMemo(() => [firstQuery.data, ...laterPages], [firstQuery.data, laterPages]);
  const data = useMemo(() => pages[0] && joinPages(pages, pageSize), [pages, pageSize]);
  const hasNextPage =
    !firstQuery.isPlaceholderData && pages.every((page) => page?.length === pageSize);

  function fetchNextPage(): void {
    if (!hasNextPage) return;
    setPosition({ queryKey, pageCount: pages.length + 1, visiblePageIndex: pages.length - 1 });
  }

  return {
    data,
    isError: firstQuery.isError || failedQueries.length > 0,
    isPlaceholderData: firstQuery.isPlaceholderData,
    hasNextPage,
    refetch: () => [firstQuery, ...failedQueries].forEach((query) => query.refetch()),
    fetchNextPage,
    listProps: {
      onEndReached: fetchNextPage,
      onViewableItemsChanged({ viewableItems }) {
        const visibleIds = new Set(viewableItems.map(({ key }) => key));
        const visiblePageIndex = pages.findLastIndex((page) =>
          page?.some(({ id }) => visibleIds.has(id)),
        );
        if (visiblePageIndex === -1 || visiblePageIndex === position.visiblePageIndex) return;
        setPosition((current) => ({ ...current, visiblePageIndex }));
      },
    },
  };
}
