import { PAGE_SIZE } from '@/constants/limits';
import { JOURNAL_TABLES, type JournalFilter } from '@/db/journal/journalFilter';
import { getJournalPage, getJournalTotal } from '@/db/journal/journalQueries';
import type { JournalRow } from '@/utils/journal/journalList';

import { type PagedRows, usePagedRows } from '../usePagedRows';

/** A search loads its `matchCount` with its first page, so that the two always agree. */
export function useJournalPages(filter: JournalFilter): PagedRows<JournalRow> {
  return usePagedRows<JournalRow>({
    queryKey: ['journalPages', filter],
    tables: JOURNAL_TABLES,
    async getPage(reader, offset) {
      const rows = await getJournalPage(reader, filter, offset);
      if (offset > 0 || !filter.searchQuery) return rows;
      const total = rows.length === PAGE_SIZE ? await getJournalTotal(reader, filter) : null;
      return rows.map((row) => ({ ...row, matchCount: total?.sessionCount ?? rows.length }));
    },
  });
}
