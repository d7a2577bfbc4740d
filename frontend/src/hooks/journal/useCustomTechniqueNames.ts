import { listCustomTechniqueNames } from '@/db/journal/journalIndex';
import { journalIndexState } from '@/db/schema/journalIndex';

import { useDatabaseQuery } from '../useDatabase';

/** Returns the `customNames` for `findTechniqueMentions`, or undefined until they have loaded. */
export function useCustomTechniqueNames(): string[] | undefined {
  return useDatabaseQuery({
    queryKey: ['customTechniqueNames'],
    tables: [journalIndexState],
    queryFn: listCustomTechniqueNames,
  }).data;
}
