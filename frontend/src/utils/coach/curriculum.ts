import { addDaysToDay, countDays, type Day, DAYS_PER_WEEK } from '../dates';
import { getWeekday, getWeekdayOffset } from './classTimes';
import { buildClassId, type ClassSlot, type Curriculum, type GymClosure } from './records';
import { getSeriesId, isSlotActive } from './slotVersions';

/** The records that decide whether a class takes place. */
interface Timetable {
  slots: ClassSlot[];
  closures: GymClosure[];
  cancelledClassIds: ReadonlySet<string>;
}

export interface ScheduledCurriculum extends Curriculum {
  /** The weeks in which none of its classes takes place. */
  skippedWeekStarts: Day[];
}

export function findClosure(closures: GymClosure[], date: Day): GymClosure | undefined {
  return closures.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

/** Returns the weeks with none of the curriculum's classes, up to `endDate` or its last lesson. */
export function listWeeksWithoutClasses(
  { slotIds, startDate, lessonPlanIds, repeats }: Curriculum,
  { slots, closures, cancelledClassIds }: Timetable,
  endDate: Day,
): Day[] {
  const curriculumSlots = slots.filter((slot) => slotIds.includes(getSeriesId(slot)));
  const firstWeekday = getWeekday(startDate);

  function isScheduled(slot: ClassSlot, weekStart: Day): boolean {
    const date = addDaysToDay(weekStart, getWeekdayOffset(slot.weekday, firstWeekday));
    return (
      !findClosure(closures, date) &&
      !cancelledClassIds.has(buildClassId(getSeriesId(slot), date)) &&
      isSlotActive(slot, date)
    );
  }

  const weekStarts: Day[] = [];
  let remainingLessonCount = repeats ? Infinity : lessonPlanIds.length;
  let weekStart = startDate;
  while (weekStart <= endDate && remainingLessonCount > 0) {
    if (curriculumSlots.some((slot) => isScheduled(slot, weekStart))) remainingLessonCount -= 1;
    else weekStarts.push(weekStart);
    weekStart = addDaysToDay(weekStart, DAYS_PER_WEEK);
  }
  return weekStarts;
}

/**
 * Returns the lesson plan for the week of `date`. Weeks are seven days from `startDate`. One that
 * starts on a day in `skippedWeekStarts` uses no lesson, so later lessons move back.
 */
export function findCurriculumLessonId(
  {
    lessonPlanIds,
    startDate,
    repeats,
  }: Pick<Curriculum, 'lessonPlanIds' | 'startDate' | 'repeats'>,
  date: Day,
  skippedWeekStarts: Iterable<Day>,
): string | null {
  if (date < startDate) return null;
  const weekIndex = Math.floor(
    (countDays({ startDay: startDate, endDay: date }) - 1) / DAYS_PER_WEEK,
  );
  const weekStart = addDaysToDay(startDate, weekIndex * DAYS_PER_WEEK);
  const skippedDays = [...skippedWeekStarts];
  if (skippedDays.includes(weekStart)) return null;

  const lessonIndex =
    weekIndex - skippedDays.filter((day) => startDate <= day && day < weekStart).length;
  return lessonPlanIds[repeats ? lessonIndex % lessonPlanIds.length : lessonIndex] ?? null;
}

/** Returns the lesson plan id on `date` by series id. `curricula` must be sorted by `startDate`. */
export function getCurriculumLessonIds(
  curricula: ScheduledCurriculum[],
  date: Day,
): Map<string, string> {
  const lessonPlanIds = new Map<string, string>();
  for (const curriculum of curricula) {
    const lessonPlanId = findCurriculumLessonId(curriculum, date, curriculum.skippedWeekStarts);
    if (lessonPlanId === null) continue;
    // A curriculum that started later replaces an earlier one.
    for (const slotId of curriculum.slotIds) lessonPlanIds.set(slotId, lessonPlanId);
  }
  return lessonPlanIds;
}

/**
 * Returns the series that must start on `startDate` when it moves back from `previousStartDate` to
 * before all classes of the curriculum. Its first weeks would otherwise use no lesson.
 */
export function listBackdatedSeriesIds(
  { slotIds, startDate }: Pick<Curriculum, 'slotIds' | 'startDate'>,
  previousStartDate: Day,
  slots: ClassSlot[],
  today: Day,
): string[] {
  const startedSlots = slots.filter(
    (slot) => slotIds.includes(getSeriesId(slot)) && (slot.startDate ?? '') <= today,
  );
  const precedesEverySlot = startedSlots.every((slot) => startDate < (slot.startDate ?? ''));
  return startDate < previousStartDate && precedesEverySlot ? startedSlots.map(getSeriesId) : [];
}
