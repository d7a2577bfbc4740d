import { STANDARD_CLASS_BLOCKS } from '@/constants/timer';
import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';
import type { ScheduledCurriculum } from '@/utils/coach/curriculum';
import {
  buildClassId,
  type ClassOverride,
  type ClassSlot,
  type GymClosure,
  type LessonPlan,
  type TaughtClass,
} from '@/utils/coach/records';
import { resolveClasses, type ScheduleRecords } from '@/utils/coach/schedule';
import {
  type Day,
  DAYS_PER_WEEK,
  getLocalDay,
  getWeekStart,
  listWeekDays,
  addDaysToDay,
} from '@/utils/dates';
import { range } from 'es-toolkit/math/range';

import {
  buildLessonBody,
  CLASS_NOTES,
  FUNDAMENTALS_LESSONS,
  LESSON_THEMES,
  SAMPLE_TRAINERS,
  TIMETABLE,
  WEEKLY_FOCUSES,
} from './coachCurriculum';
import type { SampleContext } from './sampleContext';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const DEFAULT_CLASS_COUNT = 20;
const DEFAULT_HISTORY_WEEK_COUNT = 8;
const PLANNED_WEEK_COUNT = 3;

const FUNDAMENTALS_PLANS: LessonPlan[] = FUNDAMENTALS_LESSONS.map((title, index) => ({
  id: `sample-fundamentals-${index}`,
  title,
  focus: '',
  body: buildLessonBody(title),
  plannedFor: null,
  blocks: STANDARD_CLASS_BLOCKS,
}));

type SampleWeek = Pick<ScheduleRecords, 'lessonPlans' | 'overrides'>;

function buildSlots(): ClassSlot[] {
  return TIMETABLE.flatMap(([title, weekdays, startTime, durationMin, trainerId], rowIndex) =>
    weekdays.map((weekday) => ({
      id: `sample-slot-${rowIndex}-${weekday}`,
      title,
      weekday,
      startTime,
      durationMin,
      trainerId,
      lessonPlanId: null,
      startDate: null,
      endDate: null,
      requiresLesson: title !== 'Open mat',
    })),
  );
}

/** Plans one lesson for each class title that follows no curriculum. */
function buildWeek(
  slots: ClassSlot[],
  monday: Day,
  weekIndex: number,
  random: SeededRandom,
): SampleWeek {
  const today = getLocalDay(new Date());
  const getDate = ({ weekday }: ClassSlot): Day => addDaysToDay(monday, weekday - 1);
  const lessonPlans: LessonPlan[] = [];
  const overrides: ClassOverride[] = [];

  for (const [classTitle, focusNames] of Object.entries(WEEKLY_FOCUSES)) {
    const classSlots = slots.filter(({ title }) => title === classTitle);
    const focus = focusNames[weekIndex % focusNames.length] ?? '';
    const lessonPlanId = `sample-plan-${weekIndex}-${lessonPlans.length}`;
    lessonPlans.push({
      id: lessonPlanId,
      title: `${focus}: ${random.drawItem(LESSON_THEMES)}`,
      focus,
      body: buildLessonBody(focus),
      plannedFor: null,
      blocks: [],
    });
    for (const slot of classSlots) {
      const date = getDate(slot);
      if (date >= today && random.drawBoolean(0.25)) continue;
      const id = buildClassId(slot.id, date);
      const cancelled = random.drawBoolean(0.03);
      overrides.push({
        id,
        slotId: slot.id,
        date,
        trainerId: null,
        lessonPlanId,
        cancelled,
        hasNoLesson: false,
      });
    }
  }

  return { lessonPlans, overrides };
}

/** Records the classes of `mondays` as taught, except for yesterday's and later ones. */
function buildTaughtClasses(
  records: ScheduleRecords,
  mondays: Day[],
  random: SeededRandom,
): TaughtClass[] {
  const yesterday = addDaysToDay(getLocalDay(new Date()), -1);
  return resolveClasses(records, mondays.flatMap(listWeekDays))
    .filter(({ date, status }) => date < yesterday && status === 'scheduled')
    .map((record) => ({
      ...record,
      notes: random.drawBoolean(0.4) ? random.drawItem(CLASS_NOTES) : '',
    }));
}

/** `coachClasses` sets the number of weekly classes, up to 25, and `coachWeeks` the weeks of history. */
export async function insertCoachSample(
  transaction: Transaction,
  { searchParams }: SampleContext,
): Promise<void> {
  const classCount = Number(searchParams.get('coachClasses')) || DEFAULT_CLASS_COUNT;
  const historyWeekCount = Number(searchParams.get('coachWeeks')) || DEFAULT_HISTORY_WEEK_COUNT;
  const slots = buildSlots().slice(0, classCount);
  const random = createSeededRandom(7);
  const currentMonday = getWeekStart(getLocalDay(new Date()), 1);
  const getMonday = (weekOffset: number): Day =>
    addDaysToDay(currentMonday, weekOffset * DAYS_PER_WEEK);
  const mondays = range(-historyWeekCount, PLANNED_WEEK_COUNT).map(getMonday);
  const weeks = mondays.map((monday, weekIndex) => buildWeek(slots, monday, weekIndex, random));
  const lessonPlans = [...FUNDAMENTALS_PLANS, ...weeks.flatMap((week) => week.lessonPlans)];
  const overrides = weeks.flatMap((week) => week.overrides);
  const closure: GymClosure = {
    id: 'sample-closure',
    startDate: getMonday(-2),
    endDate: addDaysToDay(getMonday(-1), -1),
    reason: 'New mats',
  };
  const curriculum: ScheduledCurriculum = {
    id: 'sample-fundamentals',
    name: 'Fundamentals',
    lessonPlanIds: FUNDAMENTALS_PLANS.map(({ id }) => id),
    slotIds: slots.filter(({ title }) => title === 'Fundamentals').map(({ id }) => id),
    startDate: getMonday(-historyWeekCount),
    repeats: true,
    skippedWeekStarts: [closure.startDate],
  };
  const records = {
    slots,
    overrides,
    lessonPlans,
    trainers: SAMPLE_TRAINERS,
    curricula: [curriculum],
    closures: [closure],
    taughtClasses: [],
  };
  const taughtClasses = buildTaughtClasses(records, mondays, random);

  await saveRecords(transaction, ENTITIES.curriculum, [curriculum]);
  await saveRecords(transaction, ENTITIES.gym_closure, [closure]);
  await saveRecords(transaction, ENTITIES.trainer, SAMPLE_TRAINERS);
  await saveRecords(transaction, ENTITIES.class_slot, slots);
  await saveRecords(transaction, ENTITIES.lesson_plan, lessonPlans);
  await saveRecords(transaction, ENTITIES.class_override, overrides);
  await saveRecords(transaction, ENTITIES.taught_class, taughtClasses);
}
