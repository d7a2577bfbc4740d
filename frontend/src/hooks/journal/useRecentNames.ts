import { uniqBy } from 'es-toolkit/array/uniqBy';

import { listEntries } from '@/db/journal/journalQueries';
import { journalEntries } from '@/db/schema/journal';
import { splitPartnerNames } from '@/utils/journal/partners';
import { getTechniqueKey } from '@/utils/techniques/names';
import { normalizeText } from '@/utils/text';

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
      const partnerNames = entries.flatMap(({ partner }) => splitPartnerNames(partner));
      const techniqueNames = entries.flatMap(({ techniques }) =>
        techniques.map(({ name }) => name),
      );
      return {
        partnerNames: uniqBy(partnerNames, normalizeText),
        techniqueNames: uniqBy(techniqueNames, getTechniqueKey),
      };
    },
  });
  return query.data ?? { partnerNames: [], techniqueNames: [] };
}
