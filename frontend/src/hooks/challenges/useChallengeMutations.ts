import type { UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import {
  abandonChallenge,
  addManualLog,
  deleteChallenge,
  startChallenge,
} from '@/db/challenges/challengeMutations';
import { unmarkCelebrated } from '@/store/celebrationStore';
import { showToast } from '@/store/toastStore';
import type { ChallengeGoal } from '@/utils/challenges/challenge';
import type { LogDelta } from '@/utils/challenges/manualLogs';

import { useCloseScreen } from '../useCloseScreen';
import { useDatabaseMutation } from '../useDatabase';

/** Starts a challenge today and replaces the current screen with it. */
export function useStartChallenge(): UseMutationResult<void, Error, ChallengeGoal> {
  // Assigned before the first save, so that a double tap writes the same row.
  const [id] = useState(() => randomUUID());
  const navigation = useNavigation();
  return useDatabaseMutation(
    (transaction, goal: ChallengeGoal) => startChallenge(transaction, { ...goal, id }, new Date()),
    {
      onSuccess() {
        if (navigation.isFocused())
          router.replace({ pathname: '/challenges/[id]', params: { id } });
      },
    },
  );
}

export function useAddManualLog(challengeId: string): (delta: LogDelta) => void {
  return useDatabaseMutation((transaction, delta: LogDelta) =>
    addManualLog(transaction, { id: randomUUID(), challengeId, delta }, new Date()),
  ).mutate;
}

export function useAbandonChallenge(id: string): () => void {
  return useDatabaseMutation((transaction) => abandonChallenge(transaction, id, new Date())).mutate;
}

/** Returns a function that deletes the challenge and closes the current screen. */
export function useDeleteChallenge(id: string): () => void {
  const closeScreen = useCloseScreen();
  return useDatabaseMutation((transaction) => deleteChallenge(transaction, id), {
    onSuccess() {
      unmarkCelebrated(id);
      showToast('Challenge deleted');
      closeScreen();
    },
  }).mutate;
}
