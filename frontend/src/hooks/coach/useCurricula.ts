import type { UseQueryResult } from '@tanstack/react-query';

import {
  findCurriculumDetails,
  listCurriculumSummaries,
  moveCurriculumLesson,
  removeCurriculumLesson,
} from '@/db/coach/curriculumQueries';
import { showUndoToast } from '@/store/toastStore';
import type { CurriculumDetails, CurriculumSummary } from '@/utils/coach/curriculumCycle';
import type { Day } from '@/utils/dates';
import type { Move } from '@/utils/playlists/sortOrder';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';
import { useToday } from '../useToday';
import { SCHEDULE_TABLES } from './useSchedule';

/** `previousId` is the position that Undo restores. */
interface LessonRemoval extends Move {
  title: string;
}

interface LessonOrderActions {
  moveLesson(move: Move): void;
  /** Like `moveLesson`, but rejects if the write fails. */
  dropLesson(move: Move): Promise<void>;
  removeLesson(removal: LessonRemoval): void;
}

export function useCurriculumSummaries(today: Day): UseQueryResult<CurriculumSummary[]> {
  return useDatabaseQuery({
    queryKey: ['curricula', today],
    tables: SCHEDULE_TABLES,
    queryFn: (reader) => listCurriculumSummaries(reader, today),
  });
}

export function useCurriculumDetails(
  id: string,
  today: Day,
): UseQueryResult<CurriculumDetails | null> {
  return useDatabaseQuery({
    queryKey: ['curriculum', id, today],
    tables: SCHEDULE_TABLES,
    queryFn: (reader) => findCurriculumDetails(reader, id, today),
  });
}

export function useLessonOrderActions(curriculumId: string): LessonOrderActions {
  const today = useToday();
  const moveMutation = useDatabaseMutation((transaction, move: Move) =>
    moveCurriculumLesson(transaction, curriculumId, move),
  );
  const removeMutation = useDatabaseMutation(
    (transaction, { id }: LessonRemoval) =>
      removeCurriculumLesson(transaction, curriculumId, id, today),
    {
      onSuccess: (_result, removal) =>
        showUndoToast(`Removed “${removal.title}”`, () => moveMutation.mutate(removal)),
    },
  );
  return {
    moveLesson: moveMutation.mutate,
    dropLesson: (move) => moveMutation.mutateAsync(move),
    removeLesson: removeMutation.mutate,
  };
}
