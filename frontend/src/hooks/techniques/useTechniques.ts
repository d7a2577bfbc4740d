import type { UseQueryResult } from '@tanstack/react-query';

import { techniqueNotes } from '@/db/schema/techniques';
import { listTechniqueNotes, type TechniqueNote } from '@/db/techniques/noteQueries';

import { useDatabaseQuery } from '../useDatabase';

export function useTechniqueNotes(): UseQueryResult<TechniqueNote[]> {
  return useDatabaseQuery({
    queryKey: ['techniqueNotes'],
    tables: [techniqueNotes],
    queryFn: listTechniqueNotes,
  });
}
