import { and, gte, max } from 'drizzle-orm';

import { getLatestDay } from '@/utils/coach/classTimes';
import { resolveClasses, type ScheduledClass } from '@/utils/coach/schedule';
import { countDays, type Day, DAYS_PER_WEEK, listDays } from '@/utils/dates';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import {
  loadRecurringRecords,
  loadScheduleRecords,
  type RecurringRecords,
} from './scheduleRecords';
import { classOverrides } from '../schema/coach';

/** Three years, which bounds the work for a mistyped date. */
const MAX_LOOKAHEAD_DAY_COUNT = 1096;

/**
 * Returns the number of days from `today` within which every scheduled lesson has its next class.
 * After the last dated record the schedule only repeats, so one pass of each curriculum is enough.
 */
export async function countLookaheadDays(
  reader: Reader,
  { slots, closures, curricula }: RecurringRecords,
  today: Day,
): Promise<number> {
  const [lastOverride] = await reader
    .select({ date: max(classOverrides.date) })
    .from(classOverrides)
    .where(and(isLive(classOverrides), gte(classOverrides.date, today)));
  const lastRecordDate = getLatestDay(today, [
    lastOverride?.date,
    ...closures.map(({ endDate }) => endDate),
    ...[...slots, ...curricula].map(({ startDate }) => startDate),
  ]);
  const weekCount = Math.max(1, ...curricula.map(({ lessonPlanIds }) => lessonPlanIds.length));
  const dayCount =
    countDays({ startDay: today, endDay: lastRecordDate }) + (weekCount + 1) * DAYS_PER_WEEK;
  return Math.min(dayCount, MAX_LOOKAHEAD_DAY_COUNT);
}

/** Returns the classes from `today` on that have a lesson plan, in chronological order. */
export async function listUpcomingLessons(reader: Reader, today: Day): Promise<ScheduledClass[]> {
  const recurringRecords = await loadRecurringRecords(reader);
  const dates = listDays(today, await countLookaheadDays(reader, recurringRecords, today));
  const classes = resolveClasses(await loadScheduleRecords(reader, recurringRecords, dates), dates);
  return classes.filter(({ lessonPlanId }) => lessonPlanId !== null);
}

export async function listUpcomingPlanClasses(
  reader: Reader,
  planId: string,
  today: Day,
): Promise<ScheduledClass[]> {
  return (await listUpcomingLessons(reader, today)).filter(
    ({ lessonPlanId }) => lessonPlanId === planId,
  );
}
