import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { listEntries } from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';
import { listEntryPartners } from '@/utils/journal/partners';
import { getTechniqueKey } from '@/utils/techniques/names';

import { useDatabaseQuery } from '../useDatabase';

const RECENT_ENTRY_COUNT = 100;

interface RecentNames {
  partnerNames: string[];
  techniqueNames: string[];
}

/** Returns the names in the latest entries, the most recent first. They are empty until loaded. */
export function useRecentNames(): RecentNames {
  const query = useDatabaseQuery({
    queryKey: ['recentNames'],
    tables: [journalEntries],
    async queryFn(reader) {
      const entries = await listEntries(reader, { limit: RECENT_ENTRY_COUNT });
      const partners = uniqBy(entries.flatMap(listEntryPartners), ({ partnerKey }) => partnerKey);
      const techniqueNames = entries
        .flatMap((entry) => [entry, ...entry.rounds])
        .flatMap(({ techniques }) => techniques.map(({ name }) => name));
      return {
        partnerNames: partners.map(({ name }) => name),
        techniqueNames: uniqBy(uniq(techniqueNames), getTechniqueKey),
      };
    },
  });
  return query.data ?? { partnerNames: [], techniqueNames: [] };
}
