import { addDaysToDay } from '@/utils/dates';
import {
  buildClosure,
  buildCurriculum,
  buildCurriculumRecords,
  buildOverride,
  buildSlot,
  buildTaughtClass,
} from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import {
  findCurriculum,
  listCurriculumSummaries,
  moveCurriculumLesson,
  removeCurriculumLesson,
} from './curriculumQueries';
import { listScheduledClasses } from './scheduleQueries';
import { changeWeeklyClass } from './slotQueries';

const MONDAYS = ['2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'];

const createDatabase = (records = {}) => createTestDatabase(buildCurriculumRecords(records));
const changeSecondWeek = (changes) => ({
  class_override: [buildOverride('fundamentals', MONDAYS[1], changes)],
});

async function listLessonIds(database, dates = MONDAYS) {
  return (await listScheduledClasses(database, dates)).map(({ lessonPlanId }) => lessonPlanId);
}

it.each([
  ['repeats its lessons', {}, ['week-1', 'week-2', 'week-3', 'week-1']],
  [
    'moves back after a closed week',
    { gym_closure: [buildClosure()] },
    ['week-1', null, 'week-2', 'week-3'],
  ],
  [
    'moves back after a week of cancellations',
    changeSecondWeek({ cancelled: true }),
    ['week-1', null, 'week-2', 'week-3'],
  ],
  [
    'keeps a week in which one of its classes is left',
    {
      class_slot: [buildSlot(), buildSlot({ id: 'sunday', weekday: 7 })],
      curriculum: [buildCurriculum({ slotIds: ['fundamentals', 'sunday'] })],
      gym_closure: [buildClosure({ endDate: '2027-01-16' })],
    },
    ['week-1', 'week-2', 'week-3', 'week-1'],
  ],
  [
    'keeps a closed week in which a class was taught',
    {
      gym_closure: [buildClosure()],
      taught_class: [buildTaughtClass(MONDAYS[1], { lessonPlanId: 'week-2' })],
    },
    ['week-1', 'week-2', 'week-3', 'week-1'],
  ],
  [
    'waits for its first class',
    { class_slot: [buildSlot({ startDate: MONDAYS[2] })] },
    ['week-1', 'week-2'],
  ],
  [
    'yields to a date’s own lesson',
    changeSecondWeek({ lessonPlanId: 'underhook' }),
    ['week-1', 'underhook', 'week-3', 'week-1'],
  ],
  [
    'yields to a date with no lesson',
    changeSecondWeek({ hasNoLesson: true }),
    ['week-1', null, 'week-3', 'week-1'],
  ],
  [
    'replaces the usual lesson until it ends',
    {
      class_slot: [buildSlot({ lessonPlanId: 'underhook' })],
      curriculum: [buildCurriculum({ repeats: false })],
    },
    ['week-1', 'week-2', 'week-3', 'underhook'],
  ],
  [
    'yields to one that starts later',
    {
      curriculum: [
        buildCurriculum({ id: 'advanced', lessonPlanIds: ['underhook'], startDate: MONDAYS[2] }),
        buildCurriculum(),
      ],
    },
    ['week-1', 'week-2', 'underhook', 'underhook'],
  ],
  [
    'keeps its dates when a plan is deleted',
    { curriculum: [buildCurriculum({ lessonPlanIds: ['week-1', 'deleted', 'week-3'] })] },
    ['week-1', null, 'week-3', 'week-1'],
  ],
])('a curriculum %s', async (_description, records, expectedIds) => {
  expect(await listLessonIds(await createDatabase(records))).toEqual(expectedIds);
});

it('counts a cancelled week before the requested dates', async () => {
  const database = await createDatabase(changeSecondWeek({ cancelled: true }));

  expect(await listLessonIds(database, [MONDAYS[3]])).toEqual(['week-3']);
});

it('follows a class that moves to another weekday', async () => {
  const database = await createDatabase();
  const change = { seriesId: 'fundamentals', changes: { weekday: 2 }, fromDate: MONDAYS[1] };

  await database.runTransaction((transaction) =>
    changeWeeklyClass(transaction, change, { today: MONDAYS[1], weekStartsOn: 1 }),
  );

  expect(await listLessonIds(database, [MONDAYS[0], '2027-01-12'])).toEqual(['week-1', 'week-2']);
});

it('cancels the classes from the first to the last day of a closure', async () => {
  const database = await createDatabase({ gym_closure: [buildClosure({ endDate: MONDAYS[2] })] });

  const classes = await listScheduledClasses(database, MONDAYS);

  expect(classes.map(({ status }) => status)).toEqual([
    'scheduled',
    'cancelled',
    'cancelled',
    'scheduled',
  ]);
});

it('dates the lessons after a closure of several months', async () => {
  const database = await createDatabase({ gym_closure: [buildClosure({ endDate: '2027-08-31' })] });

  expect(await listCurriculumSummaries(database, MONDAYS[0])).toMatchObject([
    { restartDate: '2027-09-20' },
  ]);
});

it('sorts curricula naturally', async () => {
  const database = await createDatabase({
    curriculum: ['Term 10', 'Term 2'].map((name) => buildCurriculum({ id: name, name })),
  });

  expect(await listCurriculumSummaries(database, MONDAYS[0])).toMatchObject([
    { name: 'Term 2' },
    { name: 'Term 10' },
  ]);
});

it.each([
  [null, ['week-2', 'week-1', 'week-3']],
  ['week-3', ['week-1', 'week-3', 'week-2']],
])('moves a lesson after %s', async (previousId, lessonPlanIds) => {
  const database = await createDatabase();

  await database.runTransaction((transaction) =>
    moveCurriculumLesson(transaction, 'basics', { id: 'week-2', previousId }),
  );

  expect(await findCurriculum(database, 'basics')).toMatchObject({ lessonPlanIds });
});

it('keeps this week’s lesson when a later one is removed in the second pass', async () => {
  const database = await createDatabase();

  await database.runTransaction((transaction) =>
    removeCurriculumLesson(transaction, 'basics', 'week-3', MONDAYS[3]),
  );

  expect(await listLessonIds(database, [MONDAYS[3]])).toEqual(['week-1']);
});

// In each zone the clocks change on the Sunday on which the closure starts.
it.each([
  ['America/Los_Angeles', '2027-03-14'],
  ['Europe/Berlin', '2027-10-31'],
  ['Pacific/Auckland', '2027-04-04'],
  ['America/Sao_Paulo', '2018-11-04'],
])(
  'moves a Sunday curriculum back one week in %s when closed from %s',
  async (timeZone, startDate) => {
    setTimeZone(timeZone);
    const sundays = [-7, 0, 7, 14].map((dayCount) => addDaysToDay(startDate, dayCount));
    const database = await createDatabase({
      class_slot: [buildSlot({ weekday: 7 })],
      curriculum: [buildCurriculum({ startDate: sundays[0] })],
      gym_closure: [buildClosure({ startDate, endDate: addDaysToDay(startDate, 6) })],
    });

    expect(await listLessonIds(database, sundays)).toEqual(['week-1', null, 'week-2', 'week-3']);
  },
);
