import { and, eq, gte, isNotNull } from 'drizzle-orm';

import { getWeekday, moveToWeekday } from '@/utils/coach/classTimes';
import { OverlapError } from '@/utils/coach/overlapError';
import { buildClassId, type ClassSlot } from '@/utils/coach/records';
import { findOverlappingClass, listAdjacentDates } from '@/utils/coach/schedule';
import { findOverlappingSlot } from '@/utils/coach/slotOverlap';
import { type Day, addDaysToDay, type WeekdayIndex } from '@/utils/dates';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { classOverrides, classSlots, taughtClasses } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { findLessonPlan } from './lessonPlanQueries';
import { listOverrides, listSlots, listTaughtClasses } from './liveRecords';
import { changeClass, listScheduledClasses } from './scheduleQueries';
import { findTrainer } from './trainerQueries';

interface Calendar {
  today: Day;
  weekStartsOn: WeekdayIndex;
}

export async function findSlot(reader: Reader, id: string): Promise<ClassSlot | null> {
  const [slot] = await listSlots(reader, eq(classSlots.id, id));
  return slot ?? null;
}

/** Returns `slot` with null for each link whose record has been deleted. */
export async function resolveSlotLinks(reader: Reader, slot: ClassSlot): Promise<ClassSlot> {
  const trainer = slot.trainerId ? await findTrainer(reader, slot.trainerId) : null;
  const plan = slot.lessonPlanId ? await findLessonPlan(reader, slot.lessonPlanId) : null;
  return { ...slot, trainerId: trainer?.id ?? null, lessonPlanId: plan?.id ?? null };
}

async function assertNoWeeklyOverlap(reader: Reader, slot: ClassSlot): Promise<void> {
  const otherSlot = findOverlappingSlot(slot, await listSlots(reader));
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

/**
 * Moves the upcoming lessons of `previousSlot` to `weekday` of the same weeks. A substitute or a
 * cancellation was arranged for one date, so it is removed.
 */
async function moveUpcomingLessons(
  transaction: Transaction,
  previousSlot: ClassSlot,
  weekday: number,
  { today, weekStartsOn }: Calendar,
): Promise<void> {
  const overrides = await listOverrides(
    transaction,
    and(eq(classOverrides.slotId, previousSlot.id), gte(classOverrides.date, today)),
  );
  const taughtToday = await listTaughtClasses(transaction, eq(taughtClasses.date, today));

  for (const { id, slotId, date, lessonPlanId } of overrides) {
    const isTaught = taughtToday.some((taughtClass) => taughtClass.id === id);
    if (isTaught || getWeekday(date) !== previousSlot.weekday) continue;
    await deleteRecords(transaction, ENTITIES.class_override, eq(classOverrides.id, id));
    if (lessonPlanId === null) continue;

    const newDate = moveToWeekday(date, weekday, weekStartsOn);
    await changeClass(transaction, buildClassId(slotId, newDate), { lessonPlanId });
    const plan = await findLessonPlan(transaction, lessonPlanId);
    if (plan?.plannedFor === date) {
      await saveRecords(transaction, ENTITIES.lesson_plan, [{ ...plan, plannedFor: newDate }]);
    }
  }
}

/** Creates or replaces `slots`. Throws `OverlapError` if a trainer would have two classes. */
export async function saveSlots(
  transaction: Transaction,
  slots: ClassSlot[],
  calendar: Calendar,
): Promise<void> {
  for (const slot of slots) {
    const previousSlot = await findSlot(transaction, slot.id);
    await assertNoWeeklyOverlap(transaction, slot);
    await saveRecords(transaction, ENTITIES.class_slot, [slot]);
    if (previousSlot && previousSlot.weekday !== slot.weekday) {
      await moveUpcomingLessons(transaction, previousSlot, slot.weekday, calendar);
    }
    await assertNoSubstituteOverlap(transaction, slot.id, calendar.today);
  }
}

export function deleteSlot(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.class_slot, eq(classSlots.id, id));
}
