import type { Belt } from '@/constants/coach';

import { type ClockTime, type Day, addDaysToDay } from '../dates';
import { normalizeText } from '../text';
import { getWeekday } from './classTimes';
import {
  buildClassId,
  buildLessonSnapshot,
  buildTrainerSnapshot,
  type ClassOverride,
  type ClassSlot,
  type LessonPlan,
  type TaughtClass,
  type Trainer,
} from './records';
import { findOverlappingSlot } from './slotOverlap';

/** The live records that define the classes of a range of days. */
export interface ScheduleRecords {
  slots: ClassSlot[];
  overrides: ClassOverride[];
  taughtClasses: TaughtClass[];
  trainers: Trainer[];
  lessonPlans: LessonPlan[];
}

/** One class on one date: its taught record, or the record that marking it taught would write. */
export interface ScheduledClass extends TaughtClass {
  status: 'scheduled' | 'cancelled' | 'taught';
  weekday: number;
  trainerBelt: Belt | null;
  hasSubstitute: boolean;
  /** The slot's lesson plan, which applies unless the date has its own. */
  defaultLessonPlanId: string | null;
}

export interface WeekSchedule {
  weekStart: Day;
  /** In chronological order. */
  classes: ScheduledClass[];
  /** The classes of the days before and after the week, which can overlap across midnight. */
  adjacentClasses: ScheduledClass[];
}

function findById<Item extends { id: string }>(
  items: Item[],
  id?: string | null,
): Item | undefined {
  return items.find((item) => item.id === id);
}

function resolveTaughtClass(records: ScheduleRecords, taughtClass: TaughtClass): ScheduledClass {
  const trainer = findById(records.trainers, taughtClass.trainerId);
  return {
    ...taughtClass,
    trainerId: trainer?.id ?? null,
    lessonPlanId: findById(records.lessonPlans, taughtClass.lessonPlanId)?.id ?? null,
    slotId: findById(records.slots, taughtClass.slotId)?.id ?? null,
    status: 'taught',
    weekday: getWeekday(taughtClass.date),
    trainerBelt: trainer?.belt ?? null,
    hasSubstitute: false,
    defaultLessonPlanId: null,
  };
}

/** Applies the override of `date` to `slot`. A dangling link counts as no link. */
function resolveSlot(records: ScheduleRecords, slot: ClassSlot, date: Day): ScheduledClass {
  const id = buildClassId(slot.id, date);
  const override = findById(records.overrides, id);
  const defaultTrainer = findById(records.trainers, slot.trainerId);
  const defaultPlan = findById(records.lessonPlans, slot.lessonPlanId);
  const trainer = findById(records.trainers, override?.trainerId) ?? defaultTrainer;
  return {
    id,
    slotId: slot.id,
    date,
    classTitle: slot.title,
    startTime: slot.startTime,
    durationMin: slot.durationMin,
    ...buildTrainerSnapshot(trainer),
    ...buildLessonSnapshot(findById(records.lessonPlans, override?.lessonPlanId) ?? defaultPlan),
    notes: '',
    status: override?.cancelled ? 'cancelled' : 'scheduled',
    weekday: slot.weekday,
    trainerBelt: trainer?.belt ?? null,
    hasSubstitute: trainer !== defaultTrainer,
    defaultLessonPlanId: defaultPlan?.id ?? null,
  };
}

/** Returns the classes of `date` by start time. A taught record replaces its slot and outlives it. */
export function listClassesOnDate(records: ScheduleRecords, date: Day): ScheduledClass[] {
  const weekday = getWeekday(date);
  const taughtClasses = records.taughtClasses.filter((taughtClass) => taughtClass.date === date);
  const untaughtSlots = records.slots.filter(
    (slot) => slot.weekday === weekday && !findById(taughtClasses, buildClassId(slot.id, date)),
  );
  return [
    ...taughtClasses.map((taughtClass) => resolveTaughtClass(records, taughtClass)),
    ...untaughtSlots.map((slot) => resolveSlot(records, slot, date)),
  ].sort(
    (first, second) =>
      first.startTime.localeCompare(second.startTime) ||
      first.classTitle.localeCompare(second.classTitle),
  );
}

/** Returns `date` and its neighbours: the dates on which a class can overlap one on `date`. */
export function listAdjacentDates(date: Day): Day[] {
  return [addDaysToDay(date, -1), date, addDaysToDay(date, 1)];
}

/** Returns the class that the trainer of `classId` teaches at the same time. */
export function findOverlappingClass(
  classId: string,
  classes: ScheduledClass[],
): ScheduledClass | undefined {
  const activeClasses = classes.filter(({ status }) => status !== 'cancelled');
  const candidate = findById(activeClasses, classId);
  if (!candidate) return undefined;
  const dates = listAdjacentDates(candidate.date);
  return findOverlappingSlot(
    candidate,
    activeClasses.filter(({ date }) => dates.includes(date)),
  );
}

export function canMarkTaught({ status, date }: ScheduledClass, today: Day): boolean {
  return status === 'scheduled' && date <= today;
}

export function needsLesson({ status, lessonTitle }: ScheduledClass): boolean {
  return status === 'scheduled' && lessonTitle === null;
}

/**
 * Returns the other classes that can take a lesson together with `target`: those with its title
 * that are not over and have either its lesson or none.
 */
export function listSiblingClasses(
  target: ScheduledClass,
  weekClasses: ScheduledClass[],
  today: Day,
): ScheduledClass[] {
  return weekClasses.filter(
    ({ id, status, date, classTitle, lessonPlanId }) =>
      id !== target.id &&
      status === 'scheduled' &&
      date >= today &&
      normalizeText(classTitle) === normalizeText(target.classTitle) &&
      (lessonPlanId === null || lessonPlanId === target.lessonPlanId),
  );
}

/** `classes` must be in chronological order. */
export function findNextClass(
  classes: ScheduledClass[],
  today: Day,
  currentTime: ClockTime,
): ScheduledClass | undefined {
  return classes.find(
    ({ status, date, startTime }) =>
      status === 'scheduled' && `${date}T${startTime}` >= `${today}T${currentTime}`,
  );
}
