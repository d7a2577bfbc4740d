import { deleteTaughtClass } from '@/db/coach/historyQueries';
import { deleteLessonPlan } from '@/db/coach/lessonPlanQueries';
import { deleteSlot } from '@/db/coach/slotQueries';
import { deleteTrainer } from '@/db/coach/trainerQueries';
import { coachDraftStore } from '@/store/draftStore';

import { useDatabaseMutation } from '../useDatabase';

const DELETE_FUNCTIONS = {
  slot: deleteSlot,
  lessonPlan: deleteLessonPlan,
  trainer: deleteTrainer,
  taughtClass: deleteTaughtClass,
};

export type RecordKind = keyof typeof DELETE_FUNCTIONS;

/** Returns a function that deletes a record of `kind` and its draft. */
export function useDeleteRecord(kind: RecordKind, onDeleted?: () => void): (id: string) => void {
  return useDatabaseMutation(DELETE_FUNCTIONS[kind], {
    onSuccess(_result, id) {
      coachDraftStore.discardDraft(id);
      onDeleted?.();
    },
  }).mutate;
}
