import { uniqBy } from 'es-toolkit/array/uniqBy';

import { BELT_LABELS } from '@/constants/coach';

import { formatClockTime, formatDay } from '../dateFormat';
import type { WeekdayIndex } from '../dates';
import { formatWeekday, sortByWeekTime } from './classTimes';
import type { ClassSlot, Trainer } from './records';
import type { ScheduledClass } from './schedule';

export interface TrainerSummary extends Trainer {
  slots: ClassSlot[];
  taughtCount: number;
}

/** "Mon, Wed". */
export function formatWeekdays(slots: ClassSlot[], weekStartsOn: WeekdayIndex): string {
  return sortByWeekTime(slots, weekStartsOn)
    .map(({ weekday }) => formatWeekday(weekday, 'weekdayShort'))
    .join(', ');
}

/** Returns one line for each title and start time: "Fundamentals · Mon, Wed 6:00 PM". */
export function formatWeeklyClasses(slots: ClassSlot[], weekStartsOn: WeekdayIndex): string[] {
  const getGroupKey = ({ title, startTime }: ClassSlot): string => `${startTime} ${title}`;
  return uniqBy(sortByWeekTime(slots, weekStartsOn), getGroupKey).map((slot) => {
    const group = slots.filter((other) => getGroupKey(other) === getGroupKey(slot));
    const weekdaysText = formatWeekdays(group, weekStartsOn);
    return `${slot.title} · ${weekdaysText} ${formatClockTime(slot.startTime)}`;
  });
}

/** Returns the name, with the belt and then a number if another of `trainers` has the same. */
export function formatTrainerLabel({ id, name, belt }: Trainer, trainers: Trainer[]): string {
  const sameNameTrainers = trainers.filter(
    (other) => other.name.toLowerCase() === name.toLowerCase(),
  );
  if (sameNameTrainers.length <= 1) return name;
  const sameBeltIds = sameNameTrainers
    .filter((other) => other.belt === belt)
    .map((other) => other.id)
    .sort();
  const numberText = sameBeltIds.length > 1 ? ` ${sameBeltIds.indexOf(id) + 1}` : '';
  return `${name}${numberText} (${BELT_LABELS[belt].toLowerCase()} belt)`;
}

/** Returns the message for removing a substitute, which names `defaultTrainerName` if set. */
export function formatSubstituteRemoval({
  classTitle,
  date,
  defaultTrainerName,
}: ScheduledClass): string {
  const outcome = defaultTrainerName
    ? `goes back to ${defaultTrainerName}`
    : 'will have no trainer';
  return `${classTitle} on ${formatDay(date, 'weekdayDayMonth')} ${outcome}.`;
}
