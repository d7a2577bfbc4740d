import type { WeekdayIndex } from '@/utils/dates';

import { createPersistedStore } from './persistedStore';

interface Preferences {
  /** Sessions a week. 0 means no goal. */
  weeklyGoal: number;
  weekStartsOn: WeekdayIndex;
}

export const usePreferencesStore = createPersistedStore<Preferences>('preferences', {
  weeklyGoal: 3,
  weekStartsOn: 1,
});

export function useWeekStartsOn(): WeekdayIndex {
  return usePreferencesStore((state) => state.weekStartsOn);
}

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
