import { and, between, eq } from 'drizzle-orm';

import { OverlapError } from '@/utils/coach/overlapError';
import { type ClassOverride, parseClassId } from '@/utils/coach/records';
import {
  findOverlappingClass,
  listAdjacentDates,
  resolveClasses,
  type ScheduledClass,
  type WeekSchedule,
} from '@/utils/coach/schedule';
import { findCurrentSlot } from '@/utils/coach/slotVersions';
import { addDaysToDay, type Day, DAYS_PER_WEEK, listDays } from '@/utils/dates';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { classOverrides, lessonPlans } from '../schema/coach';
import { saveRecords } from '../syncedRecords';
import { listLessonPlans, listOverrides, listSlots } from './liveRecords';
import { loadRecurringRecords, loadScheduleRecords } from './scheduleRecords';

type ClassSettings = Omit<ClassOverride, 'id' | 'slotId' | 'date'>;
type ClassChanges = Partial<ClassSettings>;
type ClassTrainer = Pick<ScheduledClass, 'id' | 'trainerId'>;

/** With neither property set, a class takes the lesson of its curriculum or its slot. */
export type LessonChoice = Pick<ClassOverride, 'lessonPlanId' | 'hasNoLesson'>;

export const DEFAULT_CLASS_SETTINGS: ClassSettings = {
  trainerId: null,
  lessonPlanId: null,
  cancelled: false,
  hasNoLesson: false,
};

/** Returns the classes of `dates`, which must be in ascending order, by start time within a date. */
export async function listScheduledClasses(
  reader: Reader,
  dates: Day[],
): Promise<ScheduledClass[]> {
  if (dates.length === 0) return [];
  return resolveClasses(
    await loadScheduleRecords(reader, await loadRecurringRecords(reader), dates),
    dates,
  );
}

/** Returns the classes with `classIds`, in chronological order. */
export async function listClassesById(
  reader: Reader,
  classIds: string[],
): Promise<ScheduledClass[]> {
  const dates = new Set(classIds.map((classId) => parseClassId(classId).date));
  const classes = await listScheduledClasses(reader, [...dates].sort());
  return classes.filter(({ id }) => classIds.includes(id));
}

export async function getWeekSchedule(reader: Reader, weekStart: Day): Promise<WeekSchedule> {
  const dates = listDays(addDaysToDay(weekStart, -1), DAYS_PER_WEEK + 2);
  const weekDates = dates.slice(1, -1);
  const records = await loadScheduleRecords(reader, await loadRecurringRecords(reader), dates);
  const classes = resolveClasses(records, dates);
  return {
    weekStart,
    classes: classes.filter(({ date }) => weekDates.includes(date)),
    adjacentClasses: classes.filter(({ date }) => !weekDates.includes(date)),
    slots: records.slots,
    closures: records.closures,
    trainers: records.trainers,
  };
}

/** Clears a `plannedFor` within a week of `date`, which would show once no class has the plan. */
async function clearPlannedDate(
  transaction: Transaction,
  planId: string,
  date: Day,
): Promise<void> {
  const plans = await listLessonPlans(
    transaction,
    and(
      eq(lessonPlans.id, planId),
      between(
        lessonPlans.plannedFor,
        addDaysToDay(date, -DAYS_PER_WEEK),
        addDaysToDay(date, DAYS_PER_WEEK),
      ),
    ),
  );
  await saveRecords(
    transaction,
    ENTITIES.lesson_plan,
    plans.map((plan) => ({ ...plan, plannedFor: null })),
  );
}

/** Changes one date of a weekly class, with no overlap check. */
export async function updateOverride(
  transaction: Transaction,
  classId: string,
  changes: ClassChanges,
): Promise<void> {
  const { slotId, date } = parseClassId(classId);
  const slot = findCurrentSlot(await listSlots(transaction), slotId, date);
  // Sync can delete the slot while its class is on screen.
  if (!slot) return;

  const [savedOverride] = await listOverrides(transaction, eq(classOverrides.id, classId));
  const override = {
    id: classId,
    slotId,
    date,
    ...DEFAULT_CLASS_SETTINGS,
    ...savedOverride,
    ...changes,
  };
  if (changes.trainerId === slot.trainerId) override.trainerId = null;
  // An empty override is kept, because its deletion would erase a field that another device set.
  await saveRecords(transaction, ENTITIES.class_override, [override]);
  if (savedOverride?.lessonPlanId && savedOverride.lessonPlanId !== override.lessonPlanId) {
    await clearPlannedDate(transaction, savedOverride.lessonPlanId, date);
  }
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

export async function assignLesson(
  transaction: Transaction,
  classIds: string[],
  choice: LessonChoice,
): Promise<void> {
  for (const classId of classIds) await updateOverride(transaction, classId, choice);
}
