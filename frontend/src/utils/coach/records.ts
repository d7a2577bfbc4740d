import type { EntityRecord } from '@/types/api';

import type { Day } from '../dates';

export type Trainer = EntityRecord<'trainer'>;
export type LessonPlan = EntityRecord<'lesson_plan'>;
/** One version of a weekly class. See `slotVersions.ts`. */
export type ClassSlot = EntityRecord<'class_slot'>;
/** Changes one date of a slot. A null link keeps the slot's. */
export type ClassOverride = EntityRecord<'class_override'>;
export type TaughtClass = EntityRecord<'taught_class'>;
export type Curriculum = EntityRecord<'curriculum'>;
export type GymClosure = EntityRecord<'gym_closure'>;

type TrainerSnapshot = Pick<TaughtClass, 'trainerId' | 'trainerName'>;
type LessonSnapshot = Pick<
  TaughtClass,
  'lessonPlanId' | 'lessonTitle' | 'lessonFocus' | 'lessonBody'
>;

/** Identifies one date of a slot. Its override and its taught record both have this id. */
export function buildClassId(slotId: string, date: Day): string {
  return `${slotId}:${date}`;
}

export function parseClassId(classId: string): { slotId: string; date: Day } {
  const separatorIndex = classId.lastIndexOf(':');
  return { slotId: classId.slice(0, separatorIndex), date: classId.slice(separatorIndex + 1) };
}

export function buildTrainerSnapshot(trainer?: Trainer | null): TrainerSnapshot {
  return { trainerId: trainer?.id ?? null, trainerName: trainer?.name ?? null };
}

export function buildLessonSnapshot(plan?: LessonPlan | null): LessonSnapshot {
  return {
    lessonPlanId: plan?.id ?? null,
    lessonTitle: plan?.title ?? null,
    lessonFocus: plan?.focus ?? null,
    lessonBody: plan?.body ?? null,
  };
}
