import { create } from 'zustand';

import type { Day } from '@/utils/dates';

/** The day that Schedule shows, which a form sets to what it saved. Null follows the current class. */
export const useScheduleDayStore = create<{ chosenDay: Day | null }>(() => ({ chosenDay: null }));

export function selectScheduleDay(chosenDay: Day | null): void {
  useScheduleDayStore.setState({ chosenDay });
}
