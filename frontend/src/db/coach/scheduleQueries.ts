import { eq, inArray } from 'drizzle-orm';

import { OverlapError } from '@/utils/coach/overlapError';
import { type ClassOverride, parseClassId } from '@/utils/coach/records';
import {
  findOverlappingClass,
  listAdjacentDates,
  listClassesOnDate,
  type ScheduledClass,
  type WeekSchedule,
} from '@/utils/coach/schedule';
import { type Day, DAYS_PER_WEEK, listWeekDays, addDaysToDay } from '@/utils/dates';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { classOverrides, classSlots, lessonPlans, taughtClasses } from '../schema/coach';
import { saveRecords } from '../syncedRecords';
import {
  listLessonPlans,
  listOverrides,
  listSlots,
  listTaughtClasses,
  listTrainers,
} from './liveRecords';

export type ClassChanges = Partial<Pick<ClassOverride, 'trainerId' | 'lessonPlanId' | 'cancelled'>>;

type ClassTrainer = Pick<ScheduledClass, 'id' | 'trainerId'>;

/** Returns the classes of each of `dates`, by start time within a date. */
export async function listScheduledClasses(
  reader: Reader,
  dates: Day[],
): Promise<ScheduledClass[]> {
  const slots = await listSlots(reader);
  const overrides = await listOverrides(reader, inArray(classOverrides.date, dates));
  const taughtRecords = await listTaughtClasses(reader, inArray(taughtClasses.date, dates));
  const planIds = [...slots, ...overrides, ...taughtRecords].flatMap(
    ({ lessonPlanId }) => lessonPlanId ?? [],
  );
  const records = {
    slots,
    overrides,
    taughtClasses: taughtRecords,
    trainers: await listTrainers(reader),
    lessonPlans: await listLessonPlans(reader, inArray(lessonPlans.id, planIds)),
  };
  return dates.flatMap((date) => listClassesOnDate(records, date));
}

export async function getWeekSchedule(reader: Reader, weekStart: Day): Promise<WeekSchedule> {
  const weekDates = listWeekDays(weekStart);
  const adjacentDates = [addDaysToDay(weekStart, -1), addDaysToDay(weekStart, DAYS_PER_WEEK)];
  const classes = await listScheduledClasses(reader, [...weekDates, ...adjacentDates]);
  return {
    weekStart,
    classes: classes.filter(({ date }) => weekDates.includes(date)),
    adjacentClasses: classes.filter(({ date }) => adjacentDates.includes(date)),
  };
}

async function updateOverride(
  transaction: Transaction,
  classId: string,
  changes: ClassChanges,
): Promise<void> {
  const { slotId, date } = parseClassId(classId);
  const [slot] = await listSlots(transaction, eq(classSlots.id, slotId));
  // Sync can delete the slot while its class is on screen.
  if (!slot) return;

  const [savedOverride] = await listOverrides(transaction, eq(classOverrides.id, classId));
  const override: ClassOverride = {
    id: classId,
    slotId,
    date,
    trainerId: null,
    lessonPlanId: null,
    cancelled: false,
    hasNoLesson: false,
    ...savedOverride,
    ...changes,
  };
  if (changes.trainerId === slot.trainerId) override.trainerId = null;
  // An empty override is kept, because its deletion would erase a field that another device set.
  await saveRecords(transaction, ENTITIES.class_override, [override]);
}

async function assertNoOverlap(reader: Reader, classId: string): Promise<void> {
  const dates = listAdjacentDates(parseClassId(classId).date);
  const otherClass = findOverlappingClass(classId, await listScheduledClasses(reader, dates));
  if (otherClass) throw new OverlapError(otherClass);
}

/** Changes one date of a slot. Throws `OverlapError` if its trainer would have two classes. */
export async function changeClass(
  transaction: Transaction,
  classId: string,
  changes: ClassChanges,
): Promise<void> {
  await updateOverride(transaction, classId, changes);
  if ('trainerId' in changes || 'cancelled' in changes) await assertNoOverlap(transaction, classId);
}

/** Gives each class the other's trainer. Throws `OverlapError` if either has a third class then. */
export async function swapTrainers(
  transaction: Transaction,
  [first, second]: [ClassTrainer, ClassTrainer],
): Promise<void> {
  await updateOverride(transaction, first.id, { trainerId: second.trainerId });
  await updateOverride(transaction, second.id, { trainerId: first.trainerId });
  await assertNoOverlap(transaction, first.id);
  await assertNoOverlap(transaction, second.id);
}

/** Gives each class `lessonPlanId`. Null returns a class to its slot's default. */
export async function assignLessonPlan(
  transaction: Transaction,
  classIds: string[],
  lessonPlanId: string | null,
): Promise<void> {
  for (const classId of classIds) await changeClass(transaction, classId, { lessonPlanId });
}
