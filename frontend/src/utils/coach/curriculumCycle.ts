import { formatShortDay } from '../dateFormat';
import { addDaysToDay, type Day, DAYS_PER_WEEK, listWeekDays } from '../dates';
import type { ScheduledCurriculum } from './curriculum';
import type { Curriculum, GymClosure, LessonPlan } from './records';
import type { ScheduledClass } from './schedule';

export interface CycleWeek {
  lessonPlanId: string;
  /** Null if the curriculum's classes end before this lesson. */
  weekStart: Day | null;
  /** The skipped weeks between the previous lesson and this one. */
  skippedWeekStarts: Day[];
  status: 'past' | 'current' | 'upcoming';
}

/** One pass through the lessons of a curriculum. */
interface CurriculumCycle extends Curriculum {
  passIndex: number;
  weeks: CycleWeek[];
  /** The start of the next pass. */
  restartDate: Day | null;
}

export interface CurriculumSummary extends CurriculumCycle {
  weeklyClassCount: number;
  lessonPlans: LessonPlan[];
}

export interface CurriculumDetails extends CurriculumSummary {
  /** Its classes in the past and current `weeks`. */
  classes: ScheduledClass[];
  closures: GymClosure[];
}

/** Returns every seventh day from `startDate` up to `endDate`. */
function listWeekStarts(startDate: Day, endDate: Day): Day[] {
  const weekStarts: Day[] = [];
  for (let day = startDate; day <= endDate; day = addDaysToDay(day, DAYS_PER_WEEK)) {
    weekStarts.push(day);
  }
  return weekStarts;
}

/** Returns the pass that contains `today`, or the nearest one. No week starts after `endDate`. */
export function buildCurriculumCycle(
  curriculum: ScheduledCurriculum,
  today: Day,
  endDate: Day,
): CurriculumCycle {
  const { lessonPlanIds, startDate, repeats, skippedWeekStarts } = curriculum;
  const weekStarts = listWeekStarts(startDate, endDate).filter(
    (day) => !skippedWeekStarts.includes(day),
  );
  const lastPastWeekStart = addDaysToDay(today, -DAYS_PER_WEEK);
  const pastWeekCount = weekStarts.filter((day) => day <= lastPastWeekStart).length;
  const passIndex = repeats ? Math.floor(pastWeekCount / Math.max(1, lessonPlanIds.length)) : 0;
  const firstIndex = passIndex * lessonPlanIds.length;

  const weeks = lessonPlanIds.map((lessonPlanId, index): CycleWeek => {
    const weekStart = weekStarts[firstIndex + index];
    if (!weekStart)
      return { lessonPlanId, weekStart: null, skippedWeekStarts: [], status: 'upcoming' };
    const previousWeekStart = weekStarts[firstIndex + index - 1] ?? '';
    const startedStatus = weekStart <= lastPastWeekStart ? 'past' : 'current';
    return {
      lessonPlanId,
      weekStart,
      skippedWeekStarts: skippedWeekStarts.filter(
        (day) => previousWeekStart < day && day < weekStart,
      ),
      status: weekStart > today ? 'upcoming' : startedStatus,
    };
  });
  const restartDate =
    repeats && weeks.length > 0 ? (weekStarts[firstIndex + weeks.length] ?? null) : null;
  return { ...curriculum, passIndex, weeks, restartDate };
}

export function findWeekPlan(
  { lessonPlans }: CurriculumSummary,
  week?: CycleWeek,
): LessonPlan | undefined {
  return lessonPlans.find(({ id }) => id === week?.lessonPlanId);
}

/** Counts the classes of `week` that have its lesson and are not cancelled. */
export function countWeekClasses(
  { classes }: CurriculumDetails,
  { weekStart, lessonPlanId }: CycleWeek,
): { classCount: number; taughtCount: number } {
  const dates = weekStart ? listWeekDays(weekStart) : [];
  const statuses = classes
    .filter(
      (candidate) => candidate.lessonPlanId === lessonPlanId && dates.includes(candidate.date),
    )
    .map(({ status }) => status);
  return {
    classCount: statuses.filter((status) => status !== 'cancelled').length,
    taughtCount: statuses.filter((status) => status === 'taught').length,
  };
}

/** "Week 3 of 12", "Starts Jan 11", "Resumes Jan 4" or "Finished". */
export function formatCycleProgress({ weeks }: CurriculumCycle, today: Day): string {
  const index = weeks.findIndex(({ status }) => status !== 'past');
  const week = weeks[index];
  if (!week) return weeks.length === 0 ? 'No lessons' : 'Finished';
  if (week.status === 'current') return `Week ${index + 1} of ${weeks.length}`;
  if (week.weekStart === null) return 'Not scheduled';
  return `${index === 0 ? 'Starts' : 'Resumes'} ${formatShortDay(week.weekStart, today)}`;
}
