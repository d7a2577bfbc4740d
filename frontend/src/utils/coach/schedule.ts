import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { Belt } from '@/constants/coach';
import type { TimerBlock } from '@/constants/timer';

import { type Day, addDaysToDay } from '../dates';
import { compareNames, normalizeText } from '../text';
import { getEpochMinute, getMinuteOfDay, getWeekday } from './classTimes';
import { findClosure, getCurriculumLessonIds, type ScheduledCurriculum } from './curriculum';
import {
  buildClassId,
  buildLessonSnapshot,
  buildTrainerSnapshot,
  type ClassOverride,
  type ClassSlot,
  type GymClosure,
  type LessonPlan,
  type TaughtClass,
  type Trainer,
} from './records';
import { findOverlappingSlot } from './slotOverlap';
import { getSeriesId, isSlotActive } from './slotVersions';

/** The live records that define the classes of a range of days. */
export interface ScheduleRecords {
  slots: ClassSlot[];
  overrides: ClassOverride[];
  taughtClasses: TaughtClass[];
  trainers: Trainer[];
  lessonPlans: LessonPlan[];
  /** Sorted by `startDate`. */
  curricula: ScheduledCurriculum[];
  closures: GymClosure[];
}

/** One class on one date: its taught record, or the record that marking it taught would write. */
export interface ScheduledClass extends TaughtClass {
  status: 'scheduled' | 'cancelled' | 'taught';
  weekday: number;
  trainerBelt: Belt | null;
  hasSubstitute: boolean;
  /** The slot's trainer, who teaches unless the date has a substitute. */
  defaultTrainerName: string | null;
  /** The curriculum's plan, or else the slot's, which applies unless the date has its own. */
  defaultPlan: LessonPlan | null;
  blocks: TimerBlock[];
  /** This date was given no lesson. */
  hasNoLesson: boolean;
  /** False if the slot needs no lesson or `hasNoLesson` is true. */
  requiresLesson: boolean;
  /** The closure that cancels the class. */
  closureId: string | null;
}

export interface WeekSchedule extends Pick<ScheduleRecords, 'slots' | 'closures' | 'trainers'> {
  weekStart: Day;
  /** In chronological order. */
  classes: ScheduledClass[];
  /** The classes of the days before and after the week, which can overlap across midnight. */
  adjacentClasses: ScheduledClass[];
}

/** A lookup of an absent link returns undefined. */
type IdMap<Item> = Map<string | null | undefined, Item>;

interface RecordIndex {
  seriesIds: Set<string | null>;
  overrides: IdMap<ClassOverride>;
  trainers: IdMap<Trainer>;
  lessonPlans: IdMap<LessonPlan>;
}

interface ScheduleDay {
  date: Day;
  closureId: string | null;
  curriculumLessonIds: Map<string, string>;
}

function indexById<Item extends { id: string }>(items: Item[]): IdMap<Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function resolveTaughtClass(index: RecordIndex, taughtClass: TaughtClass): ScheduledClass {
  const trainer = index.trainers.get(taughtClass.trainerId);
  const plan = index.lessonPlans.get(taughtClass.lessonPlanId);
  return {
    ...taughtClass,
    slotId: index.seriesIds.has(taughtClass.slotId) ? taughtClass.slotId : null,
    trainerId: trainer?.id ?? null,
    trainerName: trainer?.name ?? taughtClass.trainerName,
    lessonPlanId: plan?.id ?? null,
    status: 'taught',
    weekday: getWeekday(taughtClass.date),
    trainerBelt: trainer?.belt ?? null,
    hasSubstitute: false,
    defaultTrainerName: null,
    defaultPlan: null,
    blocks: [],
    hasNoLesson: false,
    requiresLesson: false,
    closureId: null,
  };
}

/** Applies the override of `day` to `slot`. */
function resolveSlot(index: RecordIndex, slot: ClassSlot, day: ScheduleDay): ScheduledClass {
  const slotId = getSeriesId(slot);
  const id = buildClassId(slotId, day.date);
  const override = index.overrides.get(id);
  const defaultTrainer = index.trainers.get(slot.trainerId);
  const trainer = index.trainers.get(override?.trainerId) ?? defaultTrainer;
  const defaultPlan =
    index.lessonPlans.get(day.curriculumLessonIds.get(slotId)) ??
    index.lessonPlans.get(slot.lessonPlanId) ??
    null;
  const plan =
    index.lessonPlans.get(override?.lessonPlanId) ?? (override?.hasNoLesson ? null : defaultPlan);
  return {
    id,
    slotId,
    date: day.date,
    classTitle: slot.title,
    startTime: slot.startTime,
    durationMin: slot.durationMin,
    ...buildTrainerSnapshot(trainer),
    ...buildLessonSnapshot(plan),
    notes: '',
    status: override?.cancelled || day.closureId ? 'cancelled' : 'scheduled',
    weekday: slot.weekday,
    trainerBelt: trainer?.belt ?? null,
    hasSubstitute: trainer !== defaultTrainer,
    defaultTrainerName: defaultTrainer?.name ?? null,
    defaultPlan,
    blocks: plan?.blocks ?? [],
    hasNoLesson: plan === null && override?.hasNoLesson === true,
    requiresLesson: slot.requiresLesson && !override?.hasNoLesson,
    closureId: day.closureId,
  };
}

/**
 * Returns the classes of each of `dates`, by start time within a date. A taught record replaces its
 * slot, even a deleted one. A dangling link reads as no link.
 */
export function resolveClasses(records: ScheduleRecords, dates: Day[]): ScheduledClass[] {
  const index: RecordIndex = {
    seriesIds: new Set(records.slots.map(getSeriesId)),
    overrides: indexById(records.overrides),
    trainers: indexById(records.trainers),
    lessonPlans: indexById(records.lessonPlans),
  };
  return dates.flatMap((date) => {
    const weekday = getWeekday(date);
    const day: ScheduleDay = {
      date,
      closureId: findClosure(records.closures, date)?.id ?? null,
      curriculumLessonIds: getCurriculumLessonIds(records.curricula, date),
    };
    const taughtClasses = records.taughtClasses
      .filter((taughtClass) => taughtClass.date === date)
      .map((taughtClass) => resolveTaughtClass(index, taughtClass));
    const slotClasses = records.slots
      .filter((slot) => slot.weekday === weekday && isSlotActive(slot, date))
      .map((slot) => resolveSlot(index, slot, day));
    return uniqBy([...taughtClasses, ...slotClasses], ({ id }) => id).sort(
      (first, second) =>
        getMinuteOfDay(first.startTime) - getMinuteOfDay(second.startTime) ||
        compareNames(first.classTitle, second.classTitle),
    );
  });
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
  const candidate = activeClasses.find(({ id }) => id === classId);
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

export function needsLesson(
  { status, date, requiresLesson, lessonTitle }: ScheduledClass,
  today: Day,
): boolean {
  return status === 'scheduled' && requiresLesson && lessonTitle === null && date >= today;
}

/**
 * Returns the other classes that can take a lesson together with `target`: those with its title
 * that are not over and either have its lesson or need one.
 */
export function listSiblingClasses(
  target: ScheduledClass,
  weekClasses: ScheduledClass[],
  today: Day,
): ScheduledClass[] {
  return weekClasses.filter(
    ({ id, status, date, classTitle, lessonPlanId, requiresLesson }) =>
      id !== target.id &&
      status === 'scheduled' &&
      date >= today &&
      normalizeText(classTitle) === normalizeText(target.classTitle) &&
      (lessonPlanId === null ? requiresLesson : lessonPlanId === target.lessonPlanId),
  );
}

/** `currentMinute` is a value of `getEpochMinute`. */
export function hasClassStarted({ date, startTime }: TaughtClass, currentMinute: number): boolean {
  return getEpochMinute(date, startTime) <= currentMinute;
}

export function hasClassEnded(scheduledClass: TaughtClass, currentMinute: number): boolean {
  return hasClassStarted(scheduledClass, currentMinute - scheduledClass.durationMin);
}

/** Returns the class in progress at `currentMinute`, or the next. `classes` must be sorted by start. */
export function findCurrentClass(
  classes: ScheduledClass[],
  currentMinute: number,
): ScheduledClass | undefined {
  return classes.find(
    (candidate) => candidate.status === 'scheduled' && !hasClassEnded(candidate, currentMinute),
  );
}

/** Returns the classes that have ended by `currentMinute` and are neither taught nor cancelled. */
export function listUnmarkedClasses(
  classes: ScheduledClass[],
  currentMinute: number,
): ScheduledClass[] {
  return classes.filter(
    (candidate) => candidate.status === 'scheduled' && hasClassEnded(candidate, currentMinute),
  );
}
