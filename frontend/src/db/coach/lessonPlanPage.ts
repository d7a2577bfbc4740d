import {
  and,
  between,
  desc,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  max,
  not,
  notExists,
  notInArray,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import type { LessonPlanSummary } from '@/utils/coach/lessonPlanSummary';
import { hasSlotEnded } from '@/utils/coach/slotVersions';
import type { Day, DayRange } from '@/utils/dates';
import { compareNames } from '@/utils/text';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { getRecordColumns } from '../recordColumns';
import { listSlots } from './liveRecords';
import { buildPlanSearchCondition } from './searchCondition';
import { listUpcomingLessons } from './upcomingLessons';
import {
  classOverrides,
  classSlots,
  gymClosures,
  lessonPlans,
  taughtClasses,
} from '../schema/coach';

export interface LessonPlanFilter {
  searchQuery: string;
  today: Day;
  /** Lists the plans dated in this week first, and the unscheduled plans second. */
  preferredWeek?: DayRange;
}

function buildLastTaughtDate(reader: Reader): SQL<Day | null> {
  const query = reader
    .select({ date: max(taughtClasses.date) })
    .from(taughtClasses)
    .where(and(eq(taughtClasses.lessonPlanId, lessonPlans.id), isLive(taughtClasses)));
  return sql`${query}`;
}

/** The last class before `today` that had the plan as its own lesson and took place. */
function buildLastAssignedDate(reader: Reader, today: Day): SQL<Day | null> {
  const { date, slotId, lessonPlanId, cancelled } = classOverrides;
  const closures = reader
    .select({ id: gymClosures.id })
    .from(gymClosures)
    .where(and(isLive(gymClosures), between(date, gymClosures.startDate, gymClosures.endDate)));
  const slots = reader
    .select({ id: classSlots.id })
    .from(classSlots)
    .where(
      and(
        eq(classSlots.id, slotId),
        isLive(classSlots),
        or(isNull(classSlots.endDate), gte(classSlots.endDate, date)),
      ),
    );
  const hasOccurred = and(lt(date, today), not(cancelled), notExists(closures), exists(slots));
  const query = reader
    .select({ date: max(date) })
    .from(classOverrides)
    .where(and(eq(lessonPlanId, lessonPlans.id), isLive(classOverrides), hasOccurred));
  return sql`${query}`;
}

async function buildDateExpressions(
  reader: Reader,
  today: Day,
): Promise<Record<'nextDate' | 'pastDate', SQL.Aliased<Day | null>>> {
  const { id, plannedFor } = lessonPlans;
  // Null for a plan whose upcoming classes are all cancelled or taught.
  const nextClassDates: Record<string, Day | null> = {};
  for (const { lessonPlanId, status, date } of await listUpcomingLessons(reader, today)) {
    if (lessonPlanId) nextClassDates[lessonPlanId] ??= status === 'scheduled' ? date : null;
  }
  const isUnused = notInArray(id, Object.keys(nextClassDates));
  const assignments = reader
    .select({ id: classOverrides.id })
    .from(classOverrides)
    .where(and(eq(classOverrides.lessonPlanId, id), isLive(classOverrides)));
  return {
    nextDate: sql<Day | null>`iif(${isUnused},
      iif(${gte(plannedFor, today)}, ${plannedFor}, null),
      ${JSON.stringify(nextClassDates)} ->> ('$.' || json_quote(${id})))`.as('next_date'),
    pastDate:
      sql<Day | null>`coalesce(${buildLastTaughtDate(reader)}, ${buildLastAssignedDate(reader, today)},
      iif(${and(isUnused, lt(plannedFor, today), notExists(assignments))}, ${plannedFor}, null))`.as(
        'past_date',
      ),
  };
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
