import { and, type SQL } from 'drizzle-orm';

import type {
  ClassOverride,
  ClassSlot,
  Curriculum,
  GymClosure,
  LessonPlan,
  TaughtClass,
  Trainer,
} from '@/utils/coach/records';
import { resolveSlotDates } from '@/utils/coach/slotVersions';
import { compareNames } from '@/utils/text';

import { isLive } from '../conditions';
import type { Reader } from '../database';
import { getRecordColumns } from '../recordColumns';
import {
  classOverrides,
  classSlots,
  curricula,
  gymClosures,
  lessonPlans,
  taughtClasses,
  trainers,
} from '../schema/coach';

/** Sorted by name. */
export async function listTrainers(reader: Reader, condition?: SQL): Promise<Trainer[]> {
  const rows = await reader
    .select(getRecordColumns(trainers))
    .from(trainers)
    .where(and(isLive(trainers), condition));
  return rows.sort((first, second) => compareNames(first.name, second.name));
}

export async function listLessonPlans(reader: Reader, condition?: SQL): Promise<LessonPlan[]> {
  return reader
    .select(getRecordColumns(lessonPlans))
    .from(lessonPlans)
    .where(and(isLive(lessonPlans), condition));
}

export async function listStoredSlots(reader: Reader, condition?: SQL): Promise<ClassSlot[]> {
  return reader
    .select(getRecordColumns(classSlots))
    .from(classSlots)
    .where(and(isLive(classSlots), condition));
}

/** Returns every slot with the dates on which it applies. */
export async function listSlots(reader: Reader): Promise<ClassSlot[]> {
  return resolveSlotDates(await listStoredSlots(reader));
}

export async function listOverrides(reader: Reader, condition?: SQL): Promise<ClassOverride[]> {
  return reader
    .select(getRecordColumns(classOverrides))
    .from(classOverrides)
    .where(and(isLive(classOverrides), condition));
}

export async function listTaughtClasses(reader: Reader, condition?: SQL): Promise<TaughtClass[]> {
  return reader
    .select(getRecordColumns(taughtClasses))
    .from(taughtClasses)
    .where(and(isLive(taughtClasses), condition));
}

/** Sorted by `startDate`. */
export async function listCurricula(reader: Reader, condition?: SQL): Promise<Curriculum[]> {
  return reader
    .select(getRecordColumns(curricula))
    .from(curricula)
    .where(and(isLive(curricula), condition))
    .orderBy(curricula.startDate, curricula.id);
}

export async function listClosures(reader: Reader, condition?: SQL): Promise<GymClosure[]> {
  return reader
    .select(getRecordColumns(gymClosures))
    .from(gymClosures)
    .where(and(isLive(gymClosures), condition));
}
