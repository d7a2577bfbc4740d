import type { UseQueryResult } from '@tanstack/react-query';

import { taughtClasses } from '@/db/schema/coach';
import { journalEntries } from '@/db/schema/journal';
import { findMissingRunRecords, type MissingRunRecords } from '@/db/timer/timerQueries';
import type { TimerRun } from '@/utils/timer/timerRun';

import { useDatabaseQuery } from '../useDatabase';

export function useMissingRunRecords({
  entryId,
  lesson,
}: TimerRun): UseQueryResult<MissingRunRecords> {
  const classId = lesson?.classId ?? null;
  return useDatabaseQuery({
    queryKey: ['missingRunRecords', entryId, classId],
    tables: [journalEntries, taughtClasses],
    queryFn: (reader) => findMissingRunRecords(reader, entryId, classId),
  });
}
