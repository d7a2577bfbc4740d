import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import {
  getJournalPage,
  JOURNAL_PAGE_SIZE,
  type JournalCursor,
  type JournalFilter,
} from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';
import {
  buildJournalListItems,
  type JournalListItem,
  type JournalPage,
} from '@/utils/journal/journalList';

import { getDatabaseQueryDefaults, useDatabase } from '../useDatabase';

function selectListItems({ pages }: InfiniteData<JournalPage>): JournalListItem[] {
  return buildJournalListItems(pages);
}

function getNextCursor({ entries }: JournalPage): JournalCursor | null {
  return entries[JOURNAL_PAGE_SIZE - 1] ?? null;
}

export function useJournalPages(filter: JournalFilter): UseInfiniteQueryResult<JournalListItem[]> {
  const database = useDatabase();
  return useInfiniteQuery({
    ...getDatabaseQueryDefaults([journalEntries]),
    queryKey: ['journalPages', filter],
    queryFn: ({ pageParam }: { pageParam: JournalCursor | null }) =>
      getJournalPage(database, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: getNextCursor,
    select: selectListItems,
    placeholderData: keepPreviousData,
  });
}
