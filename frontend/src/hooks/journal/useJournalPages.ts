import { getJournalPage, type JournalFilter } from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';
import type { JournalRow } from '@/utils/journal/journalList';

import { type PagedRows, usePagedRows } from '../usePagedRows';

export function useJournalPages(filter: JournalFilter): PagedRows<JournalRow> {
  return usePagedRows({
    queryKey: ['journalPages', filter],
    tables: [journalEntries],
    getPage: (reader, offset) => getJournalPage(reader, filter, offset),
  });
}
