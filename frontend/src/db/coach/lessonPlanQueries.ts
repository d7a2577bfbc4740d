import {
  and,
  between,
  desc,
  eq,
  exists,
  gte,
  inArray,
  isNotNull,
  max,
  min,
  sql,
} from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import type { LessonPlanSummary } from '@/utils/coach/lessonPlanSummary';
import type { LessonPlan } from '@/utils/coach/records';
import type { Day, DayRange } from '@/utils/dates';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { getRecordColumns } from '../recordColumns';
import { classOverrides, classSlots, lessonPlans, taughtClasses } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listLessonPlans, listOverrides } from './liveRecords';
import { assignLessonPlan } from './scheduleQueries';
import { buildSearchCondition } from './searchCondition';

export interface LessonPlanFilter {
  searchQuery: string;
  today: Day;
  /** Lists the plans dated in this week first, and the unscheduled plans second. */
  preferredWeek?: DayRange;
}

// An override is left on the old weekday when its slot moves. In SQLite, Sunday is weekday 0.
const isOnSlotWeekday = sql`cast(strftime('%w', ${classOverrides.date}) as integer) = ${classSlots.weekday} % 7`;

export async function findLessonPlan(reader: Reader, id: string): Promise<LessonPlan | null> {
  const [plan] = await listLessonPlans(reader, eq(lessonPlans.id, id));
  return plan ?? null;
}

/** This sort visits every plan, so it selects no text and runs no subquery per row. */
async function listPageKeys(
  reader: Reader,
  { searchQuery, today, preferredWeek }: LessonPlanFilter,
  offset: number,
): Promise<Pick<LessonPlanSummary, 'id' | 'nextDate'>[]> {
  const nextClasses = reader
    .select({
      lessonPlanId: classOverrides.lessonPlanId,
      date: min(classOverrides.date).as('next_class_date'),
    })
    .from(classOverrides)
    .innerJoin(classSlots, and(eq(classSlots.id, classOverrides.slotId), isLive(classSlots)))
    .where(
      and(
        isLive(classOverrides),
        gte(classOverrides.date, today),
        eq(classOverrides.cancelled, false),
        isOnSlotWeekday,
      ),
    )
    .groupBy(classOverrides.lessonPlanId)
    .as('next_class');
  const { id, title, focus, plannedFor, searchText } = lessonPlans;
  const nextDate = sql<Day | null>`case
    when ${plannedFor} between ${today} and coalesce(${nextClasses.date}, ${plannedFor})
    then ${plannedFor} else ${nextClasses.date} end`;
  const preferredOrder = preferredWeek
    ? [
        sql`case
    when ${between(plannedFor, preferredWeek.startDay, preferredWeek.endDay)} then 0
    when ${between(nextDate, preferredWeek.startDay, preferredWeek.endDay)} then 0
    when coalesce(${plannedFor}, ${nextDate}) is null then 1 else 2 end`,
      ]
    : [];
  const matchesSearch = await buildSearchCondition(reader, lessonPlans, focus, searchQuery);

  return reader
    .select({ id, nextDate })
    .from(lessonPlans)
    .leftJoin(nextClasses, eq(nextClasses.lessonPlanId, id))
    .where(and(isLive(lessonPlans), matchesSearch))
    .orderBy(
      ...preferredOrder,
      sql`${nextDate} nulls last`,
      isNotNull(plannedFor),
      desc(plannedFor),
      // The search text starts with the normalised title.
      sql`substr(${searchText}, 1, length(${title}))`,
      id,
    )
    .limit(PAGE_SIZE)
    .offset(offset);
}

/** Returns upcoming plans by date, then unscheduled plans by title, then past plans. */
export async function getLessonPlanPage(
  reader: Reader,
  filter: LessonPlanFilter,
  offset = 0,
): Promise<LessonPlanSummary[]> {
  const pageKeys = await listPageKeys(reader, filter, offset);
  const planIds = pageKeys.map((key) => key.id);
  const { id } = lessonPlans;
  const lastTaughtDate = reader
    .select({ date: max(taughtClasses.date) })
    .from(taughtClasses)
    .where(and(eq(taughtClasses.lessonPlanId, id), isLive(taughtClasses)));
  const linkedSlots = reader
    .select({ id: classSlots.id })
    .from(classSlots)
    .where(and(eq(classSlots.lessonPlanId, id), isLive(classSlots)));
  const plans = await reader
    .select({
      ...getRecordColumns(lessonPlans),
      lastTaughtDate: sql<Day | null>`${lastTaughtDate}`,
      isWeekly: exists(linkedSlots).mapWith(Boolean),
    })
    .from(lessonPlans)
    .where(inArray(id, planIds));

  return pageKeys.flatMap((key) => {
    const plan = plans.find((candidate) => candidate.id === key.id);
    return plan ? { ...plan, nextDate: key.nextDate } : [];
  });
}

/** Saves `plan`, attaches it to `classIds` and detaches it from the rest of `previousClassIds`. */
export async function saveLessonPlan(
  transaction: Transaction,
  plan: LessonPlan,
  classIds: string[] = [],
  previousClassIds: string[] = [],
): Promise<void> {
  await saveRecords(transaction, ENTITIES.lesson_plan, [plan]);
  const attachedOverrides = await listOverrides(
    transaction,
    and(inArray(classOverrides.id, previousClassIds), eq(classOverrides.lessonPlanId, plan.id)),
  );
  const removedIds = attachedOverrides.map(({ id }) => id).filter((id) => !classIds.includes(id));
  const addedIds = classIds.filter((id) => !previousClassIds.includes(id));
  await assignLessonPlan(transaction, removedIds, null);
  await assignLessonPlan(transaction, addedIds, plan.id);
}

export function deleteLessonPlan(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.lesson_plan, eq(lessonPlans.id, id));
}
