import type { Transaction } from '@/db/database';
import { ENTITIES } from '@/db/entities';
import { saveRecords } from '@/db/syncedRecords';
import {
  buildClassId,
  type ClassOverride,
  type ClassSlot,
  type LessonPlan,
} from '@/utils/coach/records';
import { listClassesOnDate, type ScheduleRecords } from '@/utils/coach/schedule';
import {
  type Day,
  DAYS_PER_WEEK,
  getLocalDay,
  getWeekStart,
  listWeekDays,
  addDaysToDay,
} from '@/utils/dates';

import {
  buildLessonBody,
  CLASS_NOTES,
  CURRICULUM,
  LESSON_THEMES,
  SAMPLE_TRAINERS,
  TIMETABLE,
} from './coachCurriculum';
import type { SampleContext } from './sampleContext';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const DEFAULT_CLASS_COUNT = 20;
const DEFAULT_HISTORY_WEEK_COUNT = 8;
const PLANNED_WEEK_COUNT = 3;

const OPEN_MAT_PLAN: LessonPlan = {
  id: 'sample-open-mat',
  title: 'Free rolling',
  focus: '',
  body: 'Six-minute rounds with a minute’s rest. Keep one corner free for drilling.',
  plannedFor: null,
  blocks: [],
};

type SampleWeek = Pick<ScheduleRecords, 'lessonPlans' | 'overrides' | 'taughtClasses'>;

function buildSlots(): ClassSlot[] {
  return TIMETABLE.flatMap(([title, weekdays, startTime, durationMin, trainerId], rowIndex) =>
    weekdays.map((weekday) => ({
      id: `sample-slot-${rowIndex}-${weekday}`,
      title,
      weekday,
      startTime,
      durationMin,
      trainerId,
      lessonPlanId: title === 'Open mat' ? OPEN_MAT_PLAN.id : null,
      startDate: null,
      endDate: null,
      requiresLesson: true,
    })),
  );
}

/** Plans one lesson for each class title, and records the classes before today as taught. */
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

  for (const [classTitle, focusNames] of Object.entries(CURRICULUM)) {
    const classSlots = slots.filter(({ title }) => title === classTitle);
    const focus = focusNames[weekIndex % focusNames.length] ?? '';
    const lessonPlanId = `sample-plan-${weekIndex}-${lessonPlans.length}`;
    lessonPlans.push({
      id: lessonPlanId,
      title: `${focus}: ${random.drawItem(LESSON_THEMES)}`,
      focus,
      body: buildLessonBody(focus),
      plannedFor: classSlots.map(getDate).sort()[0] ?? null,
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

  const records = {
    slots,
    overrides,
    trainers: SAMPLE_TRAINERS,
    lessonPlans: [...lessonPlans, OPEN_MAT_PLAN],
    taughtClasses: [],
  };
  const taughtClasses = listWeekDays(monday)
    .flatMap((date) => listClassesOnDate(records, date))
    .filter(({ date, status }) => date < today && status === 'scheduled')
    .map((record) => ({
      ...record,
      notes: random.drawBoolean(0.4) ? random.drawItem(CLASS_NOTES) : '',
    }));
  return { lessonPlans, overrides, taughtClasses };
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
  const weeks = Array.from({ length: historyWeekCount + PLANNED_WEEK_COUNT }, (_, weekIndex) => {
    const monday = addDaysToDay(currentMonday, (weekIndex - historyWeekCount) * DAYS_PER_WEEK);
    return buildWeek(slots, monday, weekIndex, random);
  });
  const lessonPlans = [OPEN_MAT_PLAN, ...weeks.flatMap((week) => week.lessonPlans)];
  const overrides = weeks.flatMap((week) => week.overrides);
  const taughtClasses = weeks.flatMap((week) => week.taughtClasses);

  await saveRecords(transaction, ENTITIES.trainer, SAMPLE_TRAINERS);
  await saveRecords(transaction, ENTITIES.class_slot, slots);
  await saveRecords(transaction, ENTITIES.lesson_plan, lessonPlans);
  await saveRecords(transaction, ENTITIES.class_override, overrides);
  await saveRecords(transaction, ENTITIES.taught_class, taughtClasses);
}
