import type { Category } from '@/constants/journal';
import { listUsedCategories } from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';

import { useDatabaseQuery } from '../useDatabase';

/** Returns the categories that have an entry, or undefined until they have loaded. */
export function useUsedCategories(): Category[] | undefined {
  return useDatabaseQuery({
    queryKey: ['usedCategories'],
    tables: [journalEntries],
    queryFn: listUsedCategories,
  }).data;
}
