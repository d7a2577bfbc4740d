import * as z from 'zod/mini';

import type { WeekdayIndex } from '@/utils/dates';

import { createPersistedStore } from './persistedStore';

interface Preferences {
  /** Sessions a week. 0 means no goal. */
  weeklyGoal: number;
  weekStartsOn: WeekdayIndex;
}

export const usePreferencesStore = createPersistedStore({
  name: 'preferences',
  schema: z.object({ weeklyGoal: z.int(), weekStartsOn: z.literal([0, 1, 2, 3, 4, 5, 6]) }),
  initialState: { weeklyGoal: 3, weekStartsOn: 1 },
});

export function useWeekStartsOn(): WeekdayIndex {
  return usePreferencesStore((state) => state.weekStartsOn);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
