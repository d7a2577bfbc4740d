import { and, eq, gte, inArray, isNotNull } from 'drizzle-orm';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getLatestDay, getWeekday, moveToWeekday } from '@/utils/coach/classTimes';
import { OverlapError } from '@/utils/coach/overlapError';
import { buildClassId, type ClassSlot } from '@/utils/coach/records';
import { findOverlappingClass, listAdjacentDates } from '@/utils/coach/schedule';
import { findOverlappingSlot } from '@/utils/coach/slotOverlap';
import {
  findRetainedDate,
  getSeriesId,
  hasSlotEnded,
  isSlotActive,
  shareUpcomingDate,
} from '@/utils/coach/slotVersions';
import { type Day, addDaysToDay, getWeekStart, type WeekdayIndex } from '@/utils/dates';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { classOverrides, classSlots, taughtClasses } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { findLessonPlan } from './lessonPlanQueries';
import { listOverrides, listSlots, listStoredSlots, listTaughtClasses } from './liveRecords';
import { DEFAULT_CLASS_SETTINGS, listScheduledClasses, updateOverride } from './scheduleQueries';
import { findTrainer } from './trainerQueries';

interface TimetableChange {
  seriesId: string;
  changes: Partial<Omit<ClassSlot, 'id' | 'startDate' | 'endDate'>>;
  fromDate: Day;
}

interface Calendar {
  today: Day;
  weekStartsOn: WeekdayIndex;
}

async function listSeriesSlots(reader: Reader, seriesId: string): Promise<ClassSlot[]> {
  return (await listSlots(reader)).filter((slot) => getSeriesId(slot) === seriesId);
}

/** Applies `changes` to the stored slots `ids`, whose dates can differ from those of `listSlots`. */
export async function updateSlots(
  transaction: Transaction,
  ids: string[],
  changes: Partial<ClassSlot>,
): Promise<void> {
  const slots = await listStoredSlots(transaction, inArray(classSlots.id, ids));
  const changedSlots = slots.map((slot) => ({ ...slot, ...changes }));
  await saveRecords(transaction, ENTITIES.class_slot, changedSlots);
}

/** Returns `slot` with null for each link whose record has been deleted. */
export async function resolveSlotLinks(reader: Reader, slot: ClassSlot): Promise<ClassSlot> {
  const trainer = slot.trainerId ? await findTrainer(reader, slot.trainerId) : null;
  const plan = slot.lessonPlanId ? await findLessonPlan(reader, slot.lessonPlanId) : null;
  return { ...slot, trainerId: trainer?.id ?? null, lessonPlanId: plan?.id ?? null };
}

async function assertNoWeeklyOverlap(reader: Reader, slot: ClassSlot, today: Day): Promise<void> {
  const concurrentSlots = (await listSlots(reader)).filter(
    (other) => getSeriesId(other) !== getSeriesId(slot) && shareUpcomingDate(slot, other, today),
  );
  const otherSlot = findOverlappingSlot(slot, concurrentSlots);
  if (!otherSlot?.trainerId) return;
  // Slots that share a dangling link have no trainer, so they do not conflict.
  const trainer = await findTrainer(reader, otherSlot.trainerId);
  if (!trainer) return;
  throw new OverlapError({ ...otherSlot, classTitle: otherSlot.title, trainerName: trainer.name });
}

/** Checks the slot's upcoming classes wherever a substitute changes who teaches. */
async function assertNoSubstituteOverlap(
  reader: Reader,
  slotId: string,
  today: Day,
): Promise<void> {
  const substitutions = await listOverrides(
    reader,
    // Yesterday's class can run past midnight.
    and(gte(classOverrides.date, addDaysToDay(today, -1)), isNotNull(classOverrides.trainerId)),
  );
  const dates = new Set(substitutions.flatMap(({ date }) => listAdjacentDates(date)));
  const classes = (await listScheduledClasses(reader, [...dates].sort())).filter(
    ({ status }) => status === 'scheduled',
  );
  for (const candidate of classes) {
    if (candidate.slotId !== slotId || candidate.date < today) continue;
    const otherClass = findOverlappingClass(candidate.id, classes);
    if (otherClass) throw new OverlapError(otherClass);
  }
}

/** Moves each lesson, substitute and cancellation from `previousWeekday` to the weekday of `slot`. */
async function moveOverrides(
  transaction: Transaction,
  slot: ClassSlot,
  previousWeekday: number,
  weekStartsOn: WeekdayIndex,
): Promise<void> {
  const startDate = slot.startDate ?? '';
  const overrides = await listOverrides(
    transaction,
    and(eq(classOverrides.slotId, getSeriesId(slot)), gte(classOverrides.date, startDate)),
  );
  const taughtRecords = await listTaughtClasses(transaction, gte(taughtClasses.date, startDate));

  for (const { id, slotId, date, ...settings } of overrides) {
    const isTaught = taughtRecords.some((taughtClass) => taughtClass.id === id);
    if (isTaught || hasSlotEnded(slot, date) || getWeekday(date) !== previousWeekday) continue;
    const newDate = moveToWeekday(date, slot.weekday, weekStartsOn);
    await updateOverride(transaction, id, DEFAULT_CLASS_SETTINGS);
    await updateOverride(transaction, buildClassId(slotId, newDate), settings);
  }
}

/** Adds weekly classes. Throws `OverlapError` if a trainer would have two classes. */
export async function addSlots(
  transaction: Transaction,
  slots: ClassSlot[],
  today: Day,
): Promise<void> {
  for (const slot of slots) {
    await assertNoWeeklyOverlap(transaction, slot, today);
    await saveRecords(transaction, ENTITIES.class_slot, [slot]);
    await assertNoSubstituteOverlap(transaction, slot.id, today);
  }
}

/** Changes a weekly class from `fromDate` on. Throws `OverlapError` as `addSlots` does. */
export async function changeWeeklyClass(
  transaction: Transaction,
  { seriesId, changes, fromDate }: TimetableChange,
  { today, weekStartsOn }: Calendar,
): Promise<void> {
  for (const slot of await listSeriesSlots(transaction, seriesId)) {
    const weekday = changes.weekday ?? slot.weekday;
    const endDate =
      findRetainedDate(slot.weekday, weekday, fromDate, weekStartsOn) ?? addDaysToDay(fromDate, -1);
    const startDate = getLatestDay(addDaysToDay(endDate, 1), [slot.startDate]);
    if (hasSlotEnded(slot, startDate) || isEqual({ ...slot, ...changes }, slot)) continue;

    const changedSlot = { ...slot, ...changes, startDate };
    await assertNoWeeklyOverlap(transaction, changedSlot, today);
    if (isSlotActive(slot, endDate)) {
      const earlierSlot = { ...slot, id: `${seriesId}.${endDate}`, startDate: null, endDate };
      await saveRecords(transaction, ENTITIES.class_slot, [earlierSlot]);
    }
    await updateSlots(transaction, [slot.id], changes);
    if (weekday !== slot.weekday) {
      await moveOverrides(transaction, changedSlot, slot.weekday, weekStartsOn);
    }
  }
  await assertNoSubstituteOverlap(transaction, seriesId, today);
}

/** Deletes every slot of the series. */
export async function deleteSlot(transaction: Transaction, seriesId: string): Promise<void> {
  const ids = (await listStoredSlots(transaction))
    .filter((slot) => getSeriesId(slot) === seriesId)
    .map(({ id }) => id);
  await deleteRecords(transaction, ENTITIES.class_slot, inArray(classSlots.id, ids));
}

/** Removes a weekly class from `fromDate` on. One with no earlier week is deleted whole. */
export async function endWeeklyClass(
  transaction: Transaction,
  seriesId: string,
  { fromDate, weekStartsOn }: { fromDate: Day; weekStartsOn: WeekdayIndex },
): Promise<void> {
  const [slot] = await listStoredSlots(transaction, eq(classSlots.id, seriesId));
  if (!slot || hasSlotEnded(slot, fromDate)) return;
  if ((slot.startDate ?? '') >= getWeekStart(fromDate, weekStartsOn)) {
    await deleteSlot(transaction, seriesId);
  } else {
    await updateSlots(transaction, [seriesId], { endDate: addDaysToDay(fromDate, -1) });
  }
}
