// A weekly class is a series of slots. The slot with the series id holds the latest values, and the
// first and last days of the whole series. A timetable change edits it, so that changes from two
// devices merge by field, and keeps the previous values in a slot with the id `seriesId.endDate`.
// Overrides, taught classes and curricula link to the series id.
import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { addDaysToDay, type Day, type WeekdayIndex } from '../dates';
import { getLatestDay, getWeekday, getWeekdayOffset, moveToWeekday } from './classTimes';
import type { ClassSlot } from './records';

export function getSeriesId({ id }: Pick<ClassSlot, 'id'>): string {
  return id.split('.')[0] ?? id;
}

export function hasSlotEnded({ endDate }: ClassSlot, date: Day): boolean {
  return endDate !== null && endDate < date;
}

function resolveSeriesDates(seriesSlots: ClassSlot[]): ClassSlot[] {
  const latestSlot = seriesSlots.find((slot) => slot.id === getSeriesId(slot));
  if (!latestSlot) return [];
  const earlierSlots = seriesSlots.filter((slot) => slot !== latestSlot);

  const slots: ClassSlot[] = [];
  let { startDate } = latestSlot;
  for (const slot of [...sortBy(earlierSlots, ['endDate']), latestSlot]) {
    const { endDate } = hasSlotEnded(latestSlot, slot.endDate ?? '') ? latestSlot : slot;
    if (startDate !== null && endDate !== null && endDate < startDate) continue;
    slots.push({ ...slot, startDate, endDate });
    if (endDate !== null) startDate = addDaysToDay(endDate, 1);
  }
  return slots;
}

/**
 * Gives each of `storedSlots` the dates on which it applies, and omits one that has none. The slots
 * of a series are returned in chronological order and share no date.
 */
export function resolveSlotDates(storedSlots: ClassSlot[]): ClassSlot[] {
  return Object.values(groupBy(storedSlots, getSeriesId)).flatMap(resolveSeriesDates);
}

/** Returns whether `date` is within the dates of `slot`, whatever its weekday. */
export function isSlotActive(slot: ClassSlot, date: Day): boolean {
  return (slot.startDate ?? '') <= date && !hasSlotEnded(slot, date);
}

/** Returns the slot of each series that applies on `date` or is the next to start. */
export function listCurrentSlots(slots: ClassSlot[], date: Day): ClassSlot[] {
  return uniqBy(
    slots.filter((slot) => !hasSlotEnded(slot, date)),
    getSeriesId,
  );
}

export function findCurrentSlot(
  slots: ClassSlot[],
  seriesId: string | null,
  date: Day,
): ClassSlot | undefined {
  return listCurrentSlots(slots, date).find((slot) => getSeriesId(slot) === seriesId);
}

/** Returns the current slots with the title and start time of `slot`, on its other weekdays. */
export function listSiblingSlots(slot: ClassSlot, slots: ClassSlot[], date: Day): ClassSlot[] {
  return listCurrentSlots(slots, date).filter(
    ({ title, startTime, weekday }) =>
      title === slot.title && startTime === slot.startTime && weekday !== slot.weekday,
  );
}

/** Returns the date of the class that stays on `oldWeekday`, as it would move to before `fromDate`. */
export function findRetainedDate(
  oldWeekday: number,
  newWeekday: number,
  fromDate: Day,
  weekStartsOn: WeekdayIndex,
): Day | null {
  const oldDate = moveToWeekday(fromDate, oldWeekday, weekStartsOn);
  const newDate = moveToWeekday(fromDate, newWeekday, weekStartsOn);
  return newDate < fromDate && fromDate <= oldDate ? oldDate : null;
}

/** Returns whether `slot` has a class from `today` on while `otherSlot` is active. */
export function shareUpcomingDate(slot: ClassSlot, otherSlot: ClassSlot, today: Day): boolean {
  const startDate = getLatestDay(today, [slot.startDate, otherSlot.startDate]);
  const date = addDaysToDay(startDate, getWeekdayOffset(slot.weekday, getWeekday(startDate)));
  return isSlotActive(slot, date) && isSlotActive(otherSlot, date);
}
