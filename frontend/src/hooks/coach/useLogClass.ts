import { router } from 'expo-router';

import { findClassSessionId } from '@/db/coach/classSession';
import { useTimerRunStore } from '@/store/timerRunStore';
import { showErrorToast } from '@/store/toastStore';
import { buildJournalPrefill } from '@/utils/coach/journalPrefill';
import type { TaughtClass } from '@/utils/coach/records';
import type { EntryPrefill } from '@/utils/journal/entryDefaults';
import { buildRunEntryPrefill } from '@/utils/timer/runSummary';
import { isRunFinished } from '@/utils/timer/timerRun';

import { useDatabaseMutation } from '../useDatabase';

/** Includes the rounds of the class's finished timer run, which saving the entry clears. */
function buildClassPrefill(taughtClass: TaughtClass): EntryPrefill {
  const prefill = buildJournalPrefill(taughtClass);
  const { run } = useTimerRunStore.getState();
  if (!run || run.entryId !== prefill.entryId || !isRunFinished(run, Date.now())) return prefill;
  return { ...prefill, roundCount: buildRunEntryPrefill(run).roundCount };
}

/** Returns a function that opens the journal's session for a class, or the form for a new one. */
export function useLogClass(): (taughtClass: TaughtClass) => void {
  return useDatabaseMutation(findClassSessionId, {
    onSuccess(id, taughtClass) {
      if (id) router.navigate({ pathname: '/session/[id]', params: { id } });
      else router.navigate({ pathname: '/entry/new', params: buildClassPrefill(taughtClass) });
    },
    onError: () => showErrorToast('Couldn’t open your journal. Try again.'),
  }).mutate;
}
