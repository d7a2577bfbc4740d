import type { TechniqueKind } from '@/constants/techniques';
import { listCustomKinds } from '@/db/journal/journalQueries';
import { techniqueNotes } from '@/db/schema/techniques';
import { getTechniqueId, getTechniqueKind } from '@/utils/techniques/names';

import { useDatabaseQuery } from '../useDatabase';

/** Returns a function that gives the kind of a catalogue or custom technique. */
export function useTechniqueKinds(): (name: string) => TechniqueKind {
  const { data: customKinds } = useDatabaseQuery({
    queryKey: ['customKinds'],
    tables: [techniqueNotes],
    queryFn: listCustomKinds,
  });
  return (name) => {
    const techniqueId = getTechniqueId(name);
    return getTechniqueKind(name, customKinds?.find(({ id }) => id === techniqueId)?.kind);
  };
}
