import { listDays } from '@/utils/coach/classTimes';
import {
  ANA,
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildTaughtClass,
  buildWrestlingSlot,
  MARCUS,
} from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import { listSlots } from './liveRecords';
import { listScheduledClasses } from './scheduleQueries';
import { changeWeeklyClass, endWeeklyClass } from './slotQueries';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const NEXT_MONDAY = '2027-01-18';

function createDatabase(records = {}) {
  return createTestDatabase({
    trainer: [ANA, MARCUS],
    lesson_plan: [buildLessonPlan()],
    class_slot: [buildSlot()],
    ...records,
  });
}

function changeFundamentals(database, changes, fromDate = TUESDAY) {
  return database.runTransaction((transaction) =>
    changeWeeklyClass(
      transaction,
      { seriesId: 'fundamentals', changes, fromDate },
      { today: TUESDAY, weekStartsOn: 1 },
    ),
  );
}

const endFundamentals = (database) =>
  database.runTransaction((transaction) => endWeeklyClass(transaction, 'fundamentals', TUESDAY));
const listTwoWeeks = (database) => listScheduledClasses(database, listDays(MONDAY, 14));

it('shows no class before the start date of its slot', async () => {
  const database = await createDatabase({ class_slot: [buildSlot({ startDate: TUESDAY })] });

  expect(await listTwoWeeks(database)).toMatchObject([{ date: NEXT_MONDAY }]);
});

it('leaves the classes before a change alone', async () => {
  const database = await createDatabase();

  await changeFundamentals(database, { startTime: '07:00', trainerId: MARCUS.id });

  expect(await listTwoWeeks(database)).toMatchObject([
    { startTime: '18:00', trainerName: 'Ana' },
    { startTime: '07:00', trainerName: 'Marcus' },
  ]);
});

it('adds no slot for an edit that changes nothing', async () => {
  const database = await createDatabase();

  await changeFundamentals(database, { startTime: '18:00' });

  expect(await listSlots(database)).toEqual([buildSlot()]);
});

it('adds one slot for two changes from the same date', async () => {
  const database = await createDatabase();
  await changeFundamentals(database, { startTime: '07:00' });

  await changeFundamentals(database, { title: 'Basics' });

  expect(await listSlots(database)).toMatchObject([
    { endDate: MONDAY },
    { title: 'Basics', startTime: '07:00' },
  ]);
});

it('keeps a change that is scheduled for later', async () => {
  const database = await createDatabase();
  await changeFundamentals(database, { startTime: '07:00' }, NEXT_MONDAY);

  await changeFundamentals(database, { title: 'Basics' }, MONDAY);

  expect(await listTwoWeeks(database)).toMatchObject([
    { classTitle: 'Basics', startTime: '18:00' },
    { classTitle: 'Basics', startTime: '07:00' },
  ]);
});

it('does not repeat a class that was taught on the day of the change', async () => {
  const database = await createDatabase({ taught_class: [buildTaughtClass(MONDAY)] });

  await changeFundamentals(database, { startTime: '20:00' }, MONDAY);

  expect(await listScheduledClasses(database, [MONDAY])).toMatchObject([{ status: 'taught' }]);
});

it('shows one class after two devices changed it from different dates', async () => {
  const database = await createDatabase({
    class_slot: [
      buildSlot({ endDate: MONDAY }),
      buildSlot({ id: 'fundamentals.2027-01-14', startDate: '2027-01-14', startTime: '20:00' }),
      buildSlot({ id: `fundamentals.${TUESDAY}`, startDate: TUESDAY, startTime: '19:00' }),
    ],
  });

  expect(await listScheduledClasses(database, [NEXT_MONDAY])).toMatchObject([
    { startTime: '20:00' },
  ]);
});

it('rejects a new time at which the class’s substitute is busy', async () => {
  const database = await createDatabase({
    class_slot: [buildSlot({ startTime: '07:00' }), buildWrestlingSlot()],
    class_override: [buildOverride('fundamentals', NEXT_MONDAY, { trainerId: MARCUS.id })],
  });

  await expect(changeFundamentals(database, { startTime: '18:00' })).rejects.toMatchObject({
    otherClass: { classTitle: 'Wrestling' },
  });
});

describe('moving a class to another weekday', () => {
  it('keeps yesterday’s unmarked class', async () => {
    const database = await createDatabase();

    await changeFundamentals(database, { weekday: 3 });

    expect((await listTwoWeeks(database)).map(({ date }) => date)).toEqual([
      MONDAY,
      '2027-01-13',
      '2027-01-20',
    ]);
  });

  it.each([
    ['lesson', { lessonPlanId: 'underhook' }, { lessonPlanId: 'underhook' }],
    ['substitute', { trainerId: MARCUS.id }, { trainerName: 'Marcus' }],
    ['cancellation', { cancelled: true }, { status: 'cancelled' }],
  ])('moves an upcoming %s within its week', async (_description, changes, expectedClass) => {
    const database = await createDatabase({
      class_override: [buildOverride('fundamentals', NEXT_MONDAY, changes)],
    });

    await changeFundamentals(database, { weekday: 3 });

    expect(await listScheduledClasses(database, [NEXT_MONDAY, '2027-01-20'])).toMatchObject([
      expectedClass,
    ]);
  });

  it('keeps this week’s class on its day if it would move into the past', async () => {
    const database = await createDatabase({
      class_slot: [buildSlot({ weekday: 5 })],
      class_override: [buildOverride('fundamentals', '2027-01-15', { lessonPlanId: 'underhook' })],
    });

    await changeFundamentals(database, { weekday: 1 });

    expect(await listTwoWeeks(database)).toMatchObject([
      { date: '2027-01-15', lessonPlanId: 'underhook' },
      { date: NEXT_MONDAY },
    ]);
  });

  it('leaves a taught class, and its lesson, on its day', async () => {
    const database = await createDatabase({
      class_override: [buildOverride('fundamentals', MONDAY, { lessonPlanId: 'underhook' })],
      taught_class: [buildTaughtClass(MONDAY)],
    });

    await changeFundamentals(database, { weekday: 3 }, MONDAY);

    expect(await listScheduledClasses(database, [MONDAY, '2027-01-13'])).toMatchObject([
      buildTaughtClass(MONDAY),
      { status: 'scheduled', lessonPlanId: null },
    ]);
  });
});

describe('deleting a weekly class', () => {
  it('keeps only its earlier dates', async () => {
    const database = await createDatabase();
    await changeFundamentals(database, { startTime: '07:00' }, NEXT_MONDAY);

    await endFundamentals(database);

    expect(await listTwoWeeks(database)).toMatchObject([{ date: MONDAY }]);
  });

  it('removes every date of a class that started this week', async () => {
    const database = await createDatabase({ class_slot: [buildSlot({ startDate: MONDAY })] });

    await endFundamentals(database);

    expect(await listTwoWeeks(database)).toEqual([]);
  });
});
