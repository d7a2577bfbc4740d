import { pickBy } from 'es-toolkit/object/pickBy';
import { router } from 'expo-router';

import type { JournalFilter } from '@/db/journal/journalFilter';

/** Pushes the sessions that match `filter`. Without `range`, it opens on All time. */
export function openSessions(filter: Omit<JournalFilter, 'searchQuery'>): void {
  const { range, hasRounds, ...conditions } = filter;
  const params = { ...conditions, ...range, hasRounds: hasRounds ? 'true' : undefined };
  router.push({ pathname: '/sessions', params: pickBy(params, Boolean) });
}
