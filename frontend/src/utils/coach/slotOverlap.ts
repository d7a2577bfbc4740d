import { minutesInDay } from 'date-fns/constants';

import { DAYS_PER_WEEK } from '../dates';
import { getMinuteOfDay } from './classTimes';
import type { ClassSlot } from './records';

const MINUTES_PER_WEEK = DAYS_PER_WEEK * minutesInDay;

type SlotInterval = Pick<ClassSlot, 'id' | 'weekday' | 'startTime' | 'durationMin' | 'trainerId'>;

function getMinuteOfWeek({ weekday, startTime }: SlotInterval): number {
  return (weekday - 1) * minutesInDay + getMinuteOfDay(startTime);
}

/** The week wraps around, so a late Sunday slot can contain the start of a Monday slot. */
function containsStart(slot: SlotInterval, otherSlot: SlotInterval): boolean {
  const offsetMinutes = getMinuteOfWeek(otherSlot) - getMinuteOfWeek(slot);
  return (offsetMinutes + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < slot.durationMin;
}

/** Returns the first other slot of the same trainer that shares a minute with `candidate`. */
export function findOverlappingSlot<Slot extends SlotInterval>(
  candidate: SlotInterval,
  slots: readonly Slot[],
): Slot | undefined {
  if (!candidate.trainerId) return undefined;
  return slots.find(
    (slot) =>
      slot.id !== candidate.id &&
      slot.trainerId === candidate.trainerId &&
      (containsStart(slot, candidate) || containsStart(candidate, slot)),
  );
}
