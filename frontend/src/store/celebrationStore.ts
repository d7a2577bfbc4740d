import * as z from 'zod/mini';

import { createPersistedStore } from './persistedStore';

/** The completed challenges whose celebration this device has shown. */
export const useCelebrationStore = createPersistedStore({
  name: 'celebrations',
  schema: z.object({ celebratedIds: z.array(z.string()) }),
  initialState: { celebratedIds: [] },
});

export function isCelebrated(challengeId: string): boolean {
  return useCelebrationStore.getState().celebratedIds.includes(challengeId);
}

export function markCelebrated(challengeId: string): void {
  if (isCelebrated(challengeId)) return;
  useCelebrationStore.setState(({ celebratedIds }) => ({
    celebratedIds: [...celebratedIds, challengeId],
  }));
}

export function unmarkCelebrated(challengeId: string): void {
  if (!isCelebrated(challengeId)) return;
  useCelebrationStore.setState(({ celebratedIds }) => ({
    celebratedIds: celebratedIds.filter((id) => id !== challengeId),
  }));
}
