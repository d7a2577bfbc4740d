import { resolveClasses } from '@/utils/coach/schedule';
import { listWeekDays } from '@/utils/dates';

export const ANA = { id: 'ana', name: 'Ana', belt: 'black', notes: '' };
export const MARCUS = { id: 'marcus', name: 'Marcus', belt: 'brown', notes: '' };

/** Ana's Fundamentals class on Mondays, 18:00 to 19:00. */
export function buildSlot(overrides = {}) {
  return {
    id: 'fundamentals',
    weekday: 1,
    startTime: '18:00',
    durationMin: 60,
    title: 'Fundamentals',
    trainerId: ANA.id,
    lessonPlanId: null,
    startDate: null,
    endDate: null,
    requiresLesson: true,
    ...overrides,
  };
}

/** Marcus's Wrestling class, at the same time as `buildSlot`. */
export function buildWrestlingSlot(overrides = {}) {
  return buildSlot({ id: 'wrestling', title: 'Wrestling', trainerId: MARCUS.id, ...overrides });
}

export function buildLessonPlan(overrides = {}) {
  return {
    id: 'underhook',
    title: 'Winning the underhook',
    focus: 'Half guard',
    body: 'Frame, then swim.',
    plannedFor: null,
    blocks: [],
    ...overrides,
  };
}

export function buildOverride(slotId, date, changes = {}) {
  const id = `${slotId}:${date}`;
  return {
    id,
    slotId,
    date,
    trainerId: null,
    lessonPlanId: null,
    cancelled: false,
    hasNoLesson: false,
    ...changes,
  };
}

/** A record of `buildSlot` taught with `buildLessonPlan`. */
export function buildTaughtClass(date, overrides = {}) {
  return {
    id: `fundamentals:${date}`,
    slotId: 'fundamentals',
    date,
    trainerId: ANA.id,
    lessonPlanId: 'underhook',
    classTitle: 'Fundamentals',
    startTime: '18:00',
    durationMin: 60,
    trainerName: ANA.name,
    lessonTitle: 'Winning the underhook',
    lessonFocus: 'Half guard',
    lessonBody: 'Frame, then swim.',
    notes: '',
    ...overrides,
  };
}

/** The plans "Week 1" to "Week 3", with the ids `week-1` to `week-3`. */
const CURRICULUM_PLANS = [1, 2, 3].map((number) =>
  buildLessonPlan({ id: `week-${number}`, title: `Week ${number}`, focus: '', body: '' }),
);

/** Repeats `CURRICULUM_PLANS` in `buildSlot` from Monday 4 January 2027. */
export function buildCurriculum(overrides = {}) {
  return {
    id: 'basics',
    name: 'Basics',
    lessonPlanIds: CURRICULUM_PLANS.map(({ id }) => id),
    slotIds: ['fundamentals'],
    startDate: '2027-01-04',
    repeats: true,
    ...overrides,
  };
}

/** The second week of `buildCurriculum`. */
export function buildClosure(overrides = {}) {
  return {
    id: 'holidays',
    startDate: '2027-01-11',
    endDate: '2027-01-17',
    reason: 'Holidays',
    ...overrides,
  };
}

/** Ana's Monday class, which follows `buildCurriculum`. */
export function buildCurriculumRecords(overrides = {}) {
  return {
    trainer: [ANA, MARCUS],
    class_slot: [buildSlot()],
    lesson_plan: [...CURRICULUM_PLANS, buildLessonPlan()],
    curriculum: [buildCurriculum()],
    ...overrides,
  };
}

/** Returns the classes from Monday 4 January 2027 to the Sunday after it. */
export function listWeekClasses(overrides = {}) {
  const records = {
    slots: [buildSlot()],
    overrides: [],
    taughtClasses: [],
    curricula: [],
    closures: [],
    trainers: [ANA, MARCUS],
    lessonPlans: [buildLessonPlan(), buildLessonPlan({ id: 'escapes', title: 'Escapes' })],
    ...overrides,
  };
  return resolveClasses(records, listWeekDays('2027-01-04'));
}
