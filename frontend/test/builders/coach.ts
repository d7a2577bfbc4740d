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
