import { uniqBy } from 'es-toolkit/array/uniqBy';

import { formatClockTime } from '../dateFormat';
import type { WeekdayIndex } from '../dates';
import { formatWeekday, getWeekdayOffset } from './classTimes';
import type { ClassSlot, Trainer } from './records';

export interface TrainerSummary extends Trainer {
  slots: ClassSlot[];
  taughtCount: number;
}

/** Returns one line for each title and start time: "Fundamentals · Mon, Wed 6:00 PM". */
export function formatWeeklyClasses(slots: ClassSlot[], weekStartsOn: WeekdayIndex): string[] {
  const getSortKey = ({ weekday, startTime }: ClassSlot): string =>
    `${getWeekdayOffset(weekday, weekStartsOn)} ${startTime}`;
  const sortedSlots = [...slots].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
  const distinctSlots = uniqBy(sortedSlots, ({ title, startTime }) => `${startTime} ${title}`);
  return distinctSlots.map(({ title, startTime }) => {
    const weekdays = sortedSlots
      .filter((slot) => slot.title === title && slot.startTime === startTime)
      .map(({ weekday }) => formatWeekday(weekday, 'weekdayShort'));
    return `${title} · ${weekdays.join(', ')} ${formatClockTime(startTime)}`;
  });
}
