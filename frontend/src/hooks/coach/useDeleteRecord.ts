import { deleteClosure } from '@/db/coach/closureQueries';
import { deleteCurriculum } from '@/db/coach/curriculumQueries';
import { deleteTaughtClasses } from '@/db/coach/historyQueries';
import { deleteLessonPlan } from '@/db/coach/lessonPlanQueries';
import { endWeeklyClass } from '@/db/coach/slotQueries';
import { deleteTrainer } from '@/db/coach/trainerQueries';
import type { Transaction } from '@/db/database';
import { coachDraftStore } from '@/store/draftStore';
import { useWeekStartsOn } from '@/store/preferencesStore';
import type { Day } from '@/utils/dates';

import { useDatabaseMutation } from '../useDatabase';
import { useToday } from '../useToday';

const DELETE_FUNCTIONS = {
  slot: endWeeklyClass,
  lessonPlan: deleteLessonPlan,
  trainer: deleteTrainer,
  taughtClass: (transaction: Transaction, id: string) => deleteTaughtClasses(transaction, [id]),
  curriculum: deleteCurriculum,
  closure: deleteClosure,
};

export type RecordKind = keyof typeof DELETE_FUNCTIONS;

export interface DeleteOptions {
  /** The first day without a weekly class. Defaults to today. */
  fromDate?: Day;
  onDeleted?(): void;
}

/** Returns a function that deletes a record of `kind` and its draft. */
export function useDeleteRecord(
  kind: RecordKind,
  { fromDate, onDeleted }: DeleteOptions,
): (id: string) => void {
  const today = useToday();
  const scope = { fromDate: fromDate ?? today, weekStartsOn: useWeekStartsOn() };
  return useDatabaseMutation(
    (transaction, id: string) => DELETE_FUNCTIONS[kind](transaction, id, scope),
    {
      onSuccess(_result, id) {
        coachDraftStore.discardDraft(id);
        onDeleted?.();
      },
    },
  ).mutate;
}
