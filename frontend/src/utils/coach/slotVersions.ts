// A weekly class is a series of slots, one for each timetable change. The first slot's id is the
// series id, and a later slot's id is `seriesId.startDate`. Overrides, taught classes and curricula
// link to the series id, so that a timetable change leaves them attached.
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { addDaysToDay, type Day, type WeekdayIndex } from '../dates';
import { moveToWeekday } from './classTimes';
import type { ClassSlot } from './records';

export type SlotChanges = Partial<Omit<ClassSlot, 'id' | 'startDate' | 'endDate'>>;

export function getSeriesId({ id }: Pick<ClassSlot, 'id'>): string {
  return id.split('.')[0] ?? id;
}

export function hasSlotEnded({ endDate }: ClassSlot, date: Day): boolean {
  return endDate !== null && endDate < date;
}

/**
 * Returns the slot of each series that applies on `date`, whatever its weekday. Changes on two
 * devices can leave two, of which the one with the later `startDate` applies.
 */
export function listActiveSlots(slots: ClassSlot[], date: Day): ClassSlot[] {
  const latestSlots = new Map<string, ClassSlot>();
  for (const slot of slots) {
    const seriesId = getSeriesId(slot);
    const startDate = slot.startDate ?? '';
    const isLatest = startDate >= (latestSlots.get(seriesId)?.startDate ?? '');
    if (startDate <= date && isLatest) latestSlots.set(seriesId, slot);
  }
  return [...latestSlots.values()].filter((slot) => !hasSlotEnded(slot, date));
}

/** Returns the slot of each series that applies on `date` or is the next to start. */
export function listCurrentSlots(slots: ClassSlot[], date: Day): ClassSlot[] {
  const laterSlots = slots.filter(({ startDate }) => startDate !== null && startDate > date);
  return uniqBy(
    [...listActiveSlots(slots, date), ...sortBy(laterSlots, ['startDate'])],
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

/**
 * Returns the slots to save so that `changes` apply to `slot` from `fromDate` on: none if nothing
 * changes, otherwise the changed slot, followed by the ended `slot` if it has earlier dates.
 */
export function splitSlot(
  slot: ClassSlot,
  changes: SlotChanges,
  fromDate: Day,
  weekStartsOn: WeekdayIndex,
): ClassSlot[] {
  const changedSlot = { ...slot, ...changes };
  const retainedDate = findRetainedDate(slot.weekday, changedSlot.weekday, fromDate, weekStartsOn);
  const startDate = retainedDate ? addDaysToDay(retainedDate, 1) : fromDate;
  if (isEqual(changedSlot, slot) || hasSlotEnded(slot, startDate)) return [];
  if (slot.startDate !== null && slot.startDate >= startDate) return [changedSlot];
  return [
    { ...changedSlot, id: `${getSeriesId(slot)}.${startDate}`, startDate },
    { ...slot, endDate: addDaysToDay(startDate, -1) },
  ];
}

/** Returns whether the date ranges of both slots share a day. */
export function shareDates(first: ClassSlot, second: ClassSlot): boolean {
  return (
    !hasSlotEnded(first, second.startDate ?? '') && !hasSlotEnded(second, first.startDate ?? '')
  );
}
