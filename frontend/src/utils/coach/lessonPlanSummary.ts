import { formatDay, formatDayRange, formatShortDay } from '../dateFormat';
import {
  type Day,
  DAYS_PER_WEEK,
  getWeekRange,
  getWeekStart,
  addDaysToDay,
  type WeekdayIndex,
} from '../dates';
import type { LessonPlan } from './records';

export interface LessonPlanSummary extends LessonPlan {
  /** The earliest upcoming date among `plannedFor` and the classes that have this plan. */
  nextDate: Day | null;
  lastTaughtDate: Day | null;
  /** A slot links this plan as its default. */
  isWeekly: boolean;
}

export function getPlanSectionTitle(
  { nextDate, plannedFor }: LessonPlanSummary,
  today: Day,
  weekStartsOn: WeekdayIndex,
): string {
  if (nextDate === null) return plannedFor === null ? 'Unscheduled' : 'Past';
  const weekStart = getWeekStart(nextDate, weekStartsOn);
  if (weekStart <= today) return 'This week';
  if (weekStart <= addDaysToDay(today, DAYS_PER_WEEK)) return 'Next week';
  return formatDayRange(getWeekRange(weekStart), today);
}

/** "Mon, Jan 11 · Last taught Jan 4", or "Planned for Jan 4 · Not taught yet" for a past plan. */
export function formatPlanDates(
  { nextDate, plannedFor, lastTaughtDate }: LessonPlanSummary,
  today: Day,
): string {
  const taughtText = lastTaughtDate
    ? `Last taught ${formatShortDay(lastTaughtDate, today)}`
    : 'Not taught yet';
  if (nextDate) return `${formatDay(nextDate, 'weekdayDayMonth')} · ${taughtText}`;
  if (plannedFor === null || lastTaughtDate) return taughtText;
  return `Planned for ${formatShortDay(plannedFor, today)} · ${taughtText}`;
}
