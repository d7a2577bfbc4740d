import type { Belt } from '@/constants/coach';

import type { ClockTime, Day } from '../dates';

export interface Trainer {
  id: string;
  name: string;
  belt: Belt;
  notes: string;
}

export interface LessonPlan {
  id: string;
  title: string;
  focus: string;
  body: string;
  plannedFor: Day | null;
}

/** A class that repeats every week. */
export interface ClassSlot {
  id: string;
  /** 1 is Monday and 7 is Sunday. */
  weekday: number;
  startTime: ClockTime;
  durationMin: number;
  title: string;
  trainerId: string | null;
  lessonPlanId: string | null;
}

/** Changes one date of a slot. A null link keeps the slot's. */
export interface ClassOverride {
  id: string;
  slotId: string;
  date: Day;
  trainerId: string | null;
  lessonPlanId: string | null;
  cancelled: boolean;
}

export interface TrainerSnapshot {
  trainerId: string | null;
  trainerName: string | null;
}

export interface LessonSnapshot {
  lessonPlanId: string | null;
  lessonTitle: string | null;
  lessonFocus: string | null;
  lessonBody: string | null;
}

export interface TaughtClass extends TrainerSnapshot, LessonSnapshot {
  id: string;
  slotId: string | null;
  date: Day;
  classTitle: string;
  startTime: ClockTime;
  durationMin: number;
  notes: string;
}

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
