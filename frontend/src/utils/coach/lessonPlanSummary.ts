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
  /** The next class with this plan, or an upcoming `plannedFor` if no class has it. */
  nextDate: Day | null;
  /** The last class that was taught with or given this plan, or else a past `plannedFor`. */
  pastDate: Day | null;
  lastTaughtDate: Day | null;
  /** A slot links this plan as its default. */
  isWeekly: boolean;
}

export function getPlanSectionTitle(
  { nextDate, pastDate }: LessonPlanSummary,
  today: Day,
  weekStartsOn: WeekdayIndex,
): string {
  if (nextDate === null) return pastDate === null ? 'Unscheduled' : 'Past';
  const weekStart = getWeekStart(nextDate, weekStartsOn);
  if (weekStart <= today) return 'This week';
  if (weekStart <= addDaysToDay(today, DAYS_PER_WEEK)) return 'Next week';
  return formatDayRange(getWeekRange(weekStart), today);
}

/** "Mon, Jan 11 · Last taught Jan 4", or "Planned for Jan 4 · Not taught yet" for a past plan. */
export function formatPlanDates(
  { nextDate, pastDate, lastTaughtDate }: LessonPlanSummary,
  today: Day,
): string {
  const taughtText = lastTaughtDate
    ? `Last taught ${formatShortDay(lastTaughtDate, today)}`
    : 'Not taught yet';
  if (nextDate) return `${formatDay(nextDate, 'weekdayDayMonth')} · ${taughtText}`;
  if (pastDate === null || lastTaughtDate) return taughtText;
  return `Planned for ${formatShortDay(pastDate, today)} · ${taughtText}`;
}
