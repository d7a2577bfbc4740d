import { formatDay } from '../dateFormat';
import type { Day } from '../dates';
import { type ClassTime, formatTimeRange, formatWeekday } from './classTimes';
import type { ScheduledClass } from './schedule';

interface OverlappingClass extends ClassTime {
  id: string;
  classTitle: string;
  trainerId: string | null;
  trainerName: string | null;
  weekday: number;
  /** `date` and `status` are absent when the overlap occurs every week. */
  date?: Day;
  status?: ScheduledClass['status'];
}

/** Rolls back a write that would give a trainer two classes at once. */
export class OverlapError extends Error {
  readonly otherClass: OverlappingClass;

  constructor(otherClass: OverlappingClass) {
    super(`The class overlaps the class with id ${otherClass.id}`);
    this.otherClass = otherClass;
  }
}

export function formatOverlapError({ otherClass }: OverlapError): string {
  const { classTitle, trainerName, weekday, date } = otherClass;
  const dayText = date ? formatDay(date, 'weekdayDayMonth') : formatWeekday(weekday, 'weekdayLong');
  return `Overlaps ${classTitle}, which ${trainerName} teaches on ${dayText}, ${formatTimeRange(otherClass)}`;
}

/** An override cannot remove a slot's trainer or change a taught record. */
export function canSwapTrainers(first: OverlappingClass, second: OverlappingClass): boolean {
  return (
    first.trainerId !== second.trainerId &&
    [first, second].every(({ status, trainerId }) => status === 'scheduled' && trainerId !== null)
  );
}
