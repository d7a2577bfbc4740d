import { JOURNAL_TABLES, type JournalFilter } from '@/db/journal/journalFilter';
import { getJournalPage } from '@/db/journal/journalQueries';
import type { JournalRow } from '@/utils/journal/journalList';

import { type PagedRows, usePagedRows } from '../usePagedRows';

export function useJournalPages(filter: JournalFilter): PagedRows<JournalRow> {
  return usePagedRows({
    queryKey: ['journalPages', filter],
    tables: JOURNAL_TABLES,
    getPage: (reader, offset) => getJournalPage(reader, filter, offset),
  });
}
