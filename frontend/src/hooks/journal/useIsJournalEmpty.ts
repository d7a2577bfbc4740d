import { listEntries } from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';

import { useDatabaseQuery } from '../useDatabase';

/** Returns false while it loads. */
export function useIsJournalEmpty(): boolean {
  const query = useDatabaseQuery({
    queryKey: ['isJournalEmpty'],
    tables: [journalEntries],
    queryFn: async (reader) => (await listEntries(reader, { limit: 1 })).length === 0,
  });
  return query.data ?? false;
}
