import type { EntityRecord } from '@/types/api';

import { addDaysToDay, type Day, type DayRange } from '../dates';

export type TrainingBreak = EntityRecord<'training_break'>;

export interface ResolvedBreak {
  trainingBreak: TrainingBreak;
  range: DayRange;
  /** The break has no `endDate`, and no session has ended it. */
  isOpen: boolean;
}

/** `nextSessionDay` is the first day after `startDate` that has a session. */
export function resolveBreak(
  trainingBreak: TrainingBreak,
  nextSessionDay: Day | null,
  today: Day,
): ResolvedBreak {
  const { startDate: startDay, endDate } = trainingBreak;
  const endDay = endDate ?? (nextSessionDay ? addDaysToDay(nextSessionDay, -1) : today);
  return {
    trainingBreak,
    // `endDay` is the earlier one for a future open break, or after two devices edit one date each.
    range: { startDay, endDay: endDay < startDay ? startDay : endDay },
    isOpen: endDate === null && nextSessionDay === null,
  };
}
