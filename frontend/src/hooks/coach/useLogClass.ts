import { router } from 'expo-router';

import { findClassSessionId } from '@/db/coach/classSession';
import { showErrorToast } from '@/store/toastStore';
import { buildJournalPrefill } from '@/utils/coach/journalPrefill';
import type { TaughtClass } from '@/utils/coach/records';

import { useDatabaseMutation } from '../useDatabase';

/** Returns a function that opens the journal's session for a class, or the form for a new one. */
export function useLogClass(): (taughtClass: TaughtClass) => void {
  return useDatabaseMutation(findClassSessionId, {
    onSuccess(id, taughtClass) {
      if (id) router.navigate({ pathname: '/session/[id]', params: { id } });
      else router.navigate({ pathname: '/entry/new', params: buildJournalPrefill(taughtClass) });
    },
    onError: () => showErrorToast('Couldn’t open your journal. Try again.'),
  }).mutate;
}
