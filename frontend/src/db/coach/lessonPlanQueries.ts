import { and, eq, gte, inArray } from 'drizzle-orm';

import type { LessonPlan } from '@/utils/coach/records';
import type { Day } from '@/utils/dates';

import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { classOverrides, lessonPlans } from '../schema/coach';
import { deleteRecords, saveRecords } from '../syncedRecords';
import { listLessonPlans, listOverrides } from './liveRecords';
import { assignLesson, listClassesById } from './scheduleQueries';

export async function findLessonPlan(reader: Reader, id: string): Promise<LessonPlan | null> {
  const [plan] = await listLessonPlans(reader, eq(lessonPlans.id, id));
  return plan ?? null;
}

/** Returns the untaught classes from `today` on that have the plan as their own lesson. */
export async function listAttachedClassIds(
  reader: Reader,
  planId: string,
  today: Day,
): Promise<string[]> {
  const overrides = await listOverrides(
    reader,
    and(eq(classOverrides.lessonPlanId, planId), gte(classOverrides.date, today)),
  );
  const classes = await listClassesById(
    reader,
    overrides.map(({ id }) => id),
  );
  return classes.filter(({ status }) => status !== 'taught').map(({ id }) => id);
}

export function saveLessonPlan(transaction: Transaction, plan: LessonPlan): Promise<void> {
  return saveRecords(transaction, ENTITIES.lesson_plan, [plan]);
}

/** Attaches the plan to `classIds` and detaches it from the rest of `previousClassIds`. */
export async function attachLessonPlan(
  transaction: Transaction,
  planId: string,
  classIds: string[],
  previousClassIds: string[],
): Promise<void> {
  const attachedOverrides = await listOverrides(
    transaction,
    and(inArray(classOverrides.id, previousClassIds), eq(classOverrides.lessonPlanId, planId)),
  );
  const removedIds = attachedOverrides.map(({ id }) => id).filter((id) => !classIds.includes(id));
  const addedIds = classIds.filter((id) => !previousClassIds.includes(id));
  await assignLesson(transaction, removedIds, { lessonPlanId: null, hasNoLesson: false });
  await assignLesson(transaction, addedIds, { lessonPlanId: planId, hasNoLesson: false });
}

export function deleteLessonPlan(transaction: Transaction, id: string): Promise<void> {
  return deleteRecords(transaction, ENTITIES.lesson_plan, eq(lessonPlans.id, id));
}
