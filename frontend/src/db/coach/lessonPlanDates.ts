import {
  and,
  between,
  eq,
  exists,
  gte,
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

import { getLatestDay } from '@/utils/coach/classTimes';
import type { Day } from '@/utils/dates';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { listCurriculumSummaries } from './curriculumQueries';
import { listUpcomingLessons } from './upcomingLessons';
import {
  classOverrides,
  classSlots,
  curricula,
  gymClosures,
  lessonPlans,
  taughtClasses,
} from '../schema/coach';

function buildDateLookup(datesByPlanId: Record<string, Day | null>): SQL<Day | null> {
  return sql`${JSON.stringify(datesByPlanId)} ->> ('$.' || json_quote(${lessonPlans.id}))`;
}

export function buildLastTaughtDate(reader: Reader): SQL<Day | null> {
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

/** The week before `today` in which a curriculum that does not repeat last had the plan. */
async function buildLastCurriculumWeek(reader: Reader, today: Day): Promise<SQL<Day | null>> {
  const weekStarts: Record<string, Day> = {};
  const summaries = await listCurriculumSummaries(reader, today, not(curricula.repeats));
  for (const { lessonPlanId, weekStart } of summaries.flatMap(({ weeks }) => weeks)) {
    if (weekStart === null || weekStart >= today) continue;
    weekStarts[lessonPlanId] = getLatestDay(weekStart, [weekStarts[lessonPlanId]]);
  }
  return buildDateLookup(weekStarts);
}

export async function buildDateExpressions(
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
      ${buildDateLookup(nextClassDates)})`.as('next_date'),
    pastDate: sql<Day | null>`coalesce(${buildLastTaughtDate(reader)},
      ${buildLastAssignedDate(reader, today)},
      ${await buildLastCurriculumWeek(reader, today)},
      iif(${and(isUnused, lt(plannedFor, today), notExists(assignments))}, ${plannedFor}, null))`.as(
      'past_date',
    ),
  };
}
