import { and, between, eq, inArray, notExists, sql } from 'drizzle-orm';

import { listWeeksWithoutClasses, type ScheduledCurriculum } from '@/utils/coach/curriculum';
import type { Curriculum } from '@/utils/coach/records';
import type { ScheduleRecords } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import {
  listClosures,
  listCurricula,
  listLessonPlans,
  listOverrides,
  listSlots,
  listTaughtClasses,
  listTrainers,
} from './liveRecords';
import { classOverrides, lessonPlans, taughtClasses } from '../schema/coach';

/** The records that apply to every week. */
export interface RecurringRecords extends Pick<ScheduleRecords, 'slots' | 'closures'> {
  curricula: Curriculum[];
}

export async function loadRecurringRecords(reader: Reader): Promise<RecurringRecords> {
  return {
    slots: await listSlots(reader),
    closures: await listClosures(reader),
    curricula: await listCurricula(reader),
  };
}

/** A taught class took place, even if a closure or a timetable change now covers its date. */
async function excludeTaughtWeeks(
  reader: Reader,
  weekStarts: Day[],
  slotIds: string[],
): Promise<Day[]> {
  if (weekStarts.length === 0) return [];
  const taughtInWeek = reader
    .select({ id: taughtClasses.id })
    .from(taughtClasses)
    .where(
      and(
        isLive(taughtClasses),
        sql`${taughtClasses.date} between week.value and date(week.value, '+6 days')`,
        inArray(taughtClasses.slotId, slotIds),
      ),
    );
  const rows = await reader
    .select({ weekStart: sql<Day>`week.value` })
    .from(sql`json_each(${JSON.stringify(weekStarts)}) as week`)
    .where(notExists(taughtInWeek));
  return rows.map(({ weekStart }) => weekStart);
}

/** Returns each of `curricula` with its skipped weeks up to `endDate`. */
export async function scheduleCurricula(
  reader: Reader,
  { slots, closures, curricula }: RecurringRecords,
  endDate: Day,
): Promise<ScheduledCurriculum[]> {
  const startDate = curricula[0]?.startDate;
  if (startDate === undefined) return [];
  const cancellations = await reader
    .select({ id: classOverrides.id })
    .from(classOverrides)
    .where(
      and(
        isLive(classOverrides),
        eq(classOverrides.cancelled, true),
        between(classOverrides.date, startDate, sql`date(${endDate}, '+6 days')`),
      ),
    );
  const timetable = {
    slots,
    closures,
    cancelledClassIds: new Set(cancellations.map(({ id }) => id)),
  };

  const scheduledCurricula: ScheduledCurriculum[] = [];
  for (const curriculum of curricula) {
    const weekStarts = listWeeksWithoutClasses(curriculum, timetable, endDate);
    const skippedWeekStarts = await excludeTaughtWeeks(reader, weekStarts, curriculum.slotIds);
    scheduledCurricula.push({ ...curriculum, skippedWeekStarts });
  }
  return scheduledCurricula;
}

/** Loads the records that define the classes of `dates`, which must be in ascending order. */
export async function loadScheduleRecords(
  reader: Reader,
  recurringRecords: RecurringRecords,
  dates: Day[],
): Promise<ScheduleRecords> {
  const { slots, closures, curricula } = recurringRecords;
  const overrides = await listOverrides(reader, inArray(classOverrides.date, dates));
  const taughtRecords = await listTaughtClasses(reader, inArray(taughtClasses.date, dates));
  const planIds = new Set([
    ...[...slots, ...overrides, ...taughtRecords].flatMap(({ lessonPlanId }) => lessonPlanId ?? []),
    ...curricula.flatMap(({ lessonPlanIds }) => lessonPlanIds),
  ]);
  return {
    slots,
    closures,
    overrides,
    taughtClasses: taughtRecords,
    trainers: await listTrainers(reader),
    lessonPlans: await listLessonPlans(reader, inArray(lessonPlans.id, [...planIds])),
    curricula: await scheduleCurricula(reader, recurringRecords, dates.at(-1) ?? ''),
  };
}
