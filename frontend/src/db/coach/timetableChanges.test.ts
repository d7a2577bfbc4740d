import { listDays } from '@/utils/dates';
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

import { listSlots, listStoredSlots } from './liveRecords';
import { listScheduledClasses } from './scheduleQueries';
import { addSlots, changeWeeklyClass, endWeeklyClass } from './slotQueries';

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

function changeFundamentals(database, changes, fromDate = TUESDAY, weekStartsOn = 1) {
  return database.runTransaction((transaction) =>
    changeWeeklyClass(
      transaction,
      { seriesId: 'fundamentals', changes, fromDate },
      { today: TUESDAY, weekStartsOn },
    ),
  );
}

function endFundamentals(database, fromDate = TUESDAY) {
  return database.runTransaction((transaction) =>
    endWeeklyClass(transaction, 'fundamentals', { fromDate, weekStartsOn: 1 }),
  );
}

const listTwoWeeks = (database) => listScheduledClasses(database, listDays(MONDAY, 14));

it('shows no class before the start date of its slot', async () => {
  const database = await createDatabase({ class_slot: [buildSlot({ startDate: TUESDAY })] });

  expect(await listTwoWeeks(database)).toMatchObject([{ date: NEXT_MONDAY }]);
});

it('does not modify the classes before a change', async () => {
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

it('frees the old time for a new class that starts this week', async () => {
  const database = await createDatabase();
  await changeFundamentals(database, { startTime: '19:00' }, NEXT_MONDAY);
  const slot = buildWrestlingSlot({ trainerId: ANA.id, startDate: MONDAY });

  await database.runTransaction((transaction) => addSlots(transaction, [slot], TUESDAY));

  expect(await listScheduledClasses(database, [NEXT_MONDAY])).toHaveLength(2);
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

  it.each([
    ['Monday', 1, '2027-01-24'],
    ['Sunday', 0, '2027-01-17'],
  ])('keeps a lesson in its week when weeks start on %s', async (_name, weekStartsOn, date) => {
    const database = await createDatabase({
      class_override: [buildOverride('fundamentals', NEXT_MONDAY, { lessonPlanId: 'underhook' })],
    });

    await changeFundamentals(database, { weekday: 7 }, TUESDAY, weekStartsOn);

    expect(await listScheduledClasses(database, [date])).toMatchObject([
      { lessonPlanId: 'underhook' },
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

  it('keeps its dates before a later day', async () => {
    const database = await createDatabase({ class_slot: [buildSlot({ startDate: MONDAY })] });

    await endFundamentals(database, NEXT_MONDAY);

    expect(await listTwoWeeks(database)).toMatchObject([{ date: MONDAY }]);
  });

  it('deletes every slot of a class that started this week, and no other', async () => {
    const otherSlot = buildWrestlingSlot({ id: 'fundamentals-2' });
    const database = await createDatabase({
      class_slot: [buildSlot({ startDate: MONDAY }), otherSlot],
    });
    await changeFundamentals(database, { startTime: '07:00' });

    await endFundamentals(database);

    expect(await listStoredSlots(database)).toEqual([otherSlot]);
  });

  it('removes every date of a class that started this week', async () => {
    const database = await createDatabase({ class_slot: [buildSlot({ startDate: MONDAY })] });

    await endFundamentals(database);

    expect(await listTwoWeeks(database)).toEqual([]);
  });
});
