import type { UseQueryResult } from '@tanstack/react-query';

import { findSession, type Session } from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';

import { useDatabaseQuery } from '../useDatabase';

/** Null means no such entry. */
export function useSession(entryId: string): UseQueryResult<Session | null> {
  return useDatabaseQuery({
    queryKey: ['journalSession', entryId],
    tables: [journalEntries],
    queryFn: (reader) => findSession(reader, entryId),
    keepsPreviousData: true,
  });
}
