import { and, between, desc, gt, inArray, isNull, lt, sql } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import type { LessonPlanSummary } from '@/utils/coach/lessonPlanSummary';
import { hasSlotEnded } from '@/utils/coach/slotVersions';
import type { Day, DayRange } from '@/utils/dates';
import { compareNames } from '@/utils/text';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { getRecordColumns } from '../recordColumns';
import { buildDateExpressions, buildLastTaughtDate } from './lessonPlanDates';
import { listSlots } from './liveRecords';
import { buildPlanSearchCondition } from './searchCondition';
import { lessonPlans } from '../schema/coach';

export interface LessonPlanFilter {
  searchQuery: string;
  today: Day;
  /** Lists the plans dated in this week first, and the unscheduled plans second. */
  preferredWeek?: DayRange;
}

/**
 * SQLite cannot sort titles naturally. It sorts by date and returns each group of equal dates that
 * reaches into the page, and only those rows are then sorted by title.
 */
async function listPageKeys(
  reader: Reader,
  { searchQuery, today, preferredWeek }: LessonPlanFilter,
  offset: number,
): Promise<Pick<LessonPlanSummary, 'id' | 'nextDate' | 'pastDate'>[]> {
  const datedPlans = reader
    .select({
      id: lessonPlans.id,
      title: lessonPlans.title,
      ...(await buildDateExpressions(reader, today)),
    })
    .from(lessonPlans)
    .where(and(isLive(lessonPlans), await buildPlanSearchCondition(reader, searchQuery)))
    // Grouping stops SQLite from inlining the date subqueries at each of their uses.
    .groupBy(lessonPlans.id)
    .as('dated_plan');
  const { id, title, nextDate, pastDate } = datedPlans;
  const date = sql`coalesce(${nextDate}, ${pastDate})`;
  const dateOrder = sql`${nextDate} nulls last, ${desc(date)} nulls first`;
  const order = preferredWeek
    ? sql`case when ${between(date, preferredWeek.startDay, preferredWeek.endDay)} then 0
        when ${isNull(date)} then 1 else 2 end, ${dateOrder}`
    : dateOrder;
  const rankedPlans = reader
    .select({
      id,
      title,
      nextDate,
      pastDate,
      groupStartIndex: sql<number>`rank() over (order by ${order}) - 1`.as('group_start_index'),
      groupEndIndex: sql<number>`count(*) over (order by ${order})`.as('group_end_index'),
    })
    .from(datedPlans)
    .as('ranked_plan');
  const rows = await reader
    .select()
    .from(rankedPlans)
    .where(
      and(
        gt(rankedPlans.groupEndIndex, offset),
        lt(rankedPlans.groupStartIndex, offset + PAGE_SIZE),
      ),
    );

  rows.sort(
    (first, second) =>
      first.groupStartIndex - second.groupStartIndex ||
      compareNames(first.title, second.title) ||
      compareNames(first.id, second.id),
  );
  const startIndex = offset - (rows[0]?.groupStartIndex ?? 0);
  return rows.slice(startIndex, startIndex + PAGE_SIZE);
}

/** Returns upcoming plans by date, then unscheduled plans by title, then past plans. */
export async function getLessonPlanPage(
  reader: Reader,
  filter: LessonPlanFilter,
  offset = 0,
): Promise<LessonPlanSummary[]> {
  const pageKeys = await listPageKeys(reader, filter, offset);
  const slots = (await listSlots(reader)).filter((slot) => !hasSlotEnded(slot, filter.today));
  const plans = await reader
    .select({
      ...getRecordColumns(lessonPlans),
      lastTaughtDate: buildLastTaughtDate(reader),
    })
    .from(lessonPlans)
    .where(
      inArray(
        lessonPlans.id,
        pageKeys.map(({ id }) => id),
      ),
    );

  return pageKeys.flatMap(({ id, nextDate, pastDate }) => {
    const plan = plans.find((candidate) => candidate.id === id);
    const isWeekly = slots.some(({ lessonPlanId }) => lessonPlanId === id);
    return plan ? { ...plan, nextDate, pastDate, isWeekly } : [];
  });
}
