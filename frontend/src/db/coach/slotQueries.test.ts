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

import { listLessonPlans, listOverrides, listSlots } from './liveRecords';
import { listScheduledClasses } from './scheduleQueries';
import { saveSlots } from './slotQueries';

const LAST_MONDAY = '2027-01-04';
const TODAY = '2027-01-11';
const NEXT_MONDAY = '2027-01-18';
const NEXT_WEDNESDAY = '2027-01-20';
const WRESTLING_OVERLAP = { otherClass: { classTitle: 'Wrestling' } };

const createDatabase = (records) => createTestDatabase({ trainer: [ANA, MARCUS], ...records });

function saveTestSlots(database, ...slots) {
  return database.runTransaction((transaction) =>
    saveSlots(transaction, slots, { today: TODAY, weekStartsOn: 1 }),
  );
}

it('saves none of several weekdays when one overlaps', async () => {
  const database = await createDatabase({
    class_slot: [buildWrestlingSlot({ weekday: 3, trainerId: ANA.id })],
  });

  const result = saveTestSlots(database, buildSlot(), buildSlot({ id: 'midweek', weekday: 3 }));

  await expect(result).rejects.toMatchObject({
    otherClass: { classTitle: 'Wrestling', trainerName: 'Ana', weekday: 3 },
  });
  expect(await listSlots(database)).toMatchObject([{ id: 'wrestling' }]);
});

it('rejects the second of two concurrent overlapping saves', async () => {
  const database = await createDatabase({});

  const results = await Promise.allSettled([
    saveTestSlots(database, buildSlot()),
    saveTestSlots(database, buildSlot({ id: 'second' })),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
});

it('accepts simultaneous slots that link to a missing trainer', async () => {
  const database = await createDatabase({
    class_slot: [buildWrestlingSlot({ trainerId: 'missing' })],
  });

  await saveTestSlots(database, buildSlot({ trainerId: 'missing' }));

  expect(await listSlots(database)).toHaveLength(2);
});

describe('a slot at the time of its trainer’s substitution', () => {
  const createWithSubstitution = (date, changes = {}, slot = buildWrestlingSlot()) =>
    createDatabase({
      class_slot: [slot],
      class_override: [buildOverride('wrestling', date, { trainerId: ANA.id, ...changes })],
    });

  it('is rejected when the substitution is upcoming', async () => {
    const database = await createWithSubstitution('2027-03-29');

    await expect(saveTestSlots(database, buildSlot())).rejects.toMatchObject({
      otherClass: { date: '2027-03-29' },
    });
  });

  it('is rejected when the substitution runs past midnight into it', async () => {
    const lateSlot = buildWrestlingSlot({ weekday: 7, startTime: '23:30' });
    const database = await createWithSubstitution('2027-01-17', {}, lateSlot);

    await expect(saveTestSlots(database, buildSlot({ startTime: '00:00' }))).rejects.toMatchObject(
      WRESTLING_OVERLAP,
    );
  });

  it.each([
    ['past', LAST_MONDAY, {}],
    ['cancelled', NEXT_MONDAY, { cancelled: true }],
  ])('is accepted when the substitution is %s', async (_description, date, changes) => {
    const database = await createWithSubstitution(date, changes);

    await saveTestSlots(database, buildSlot());

    expect(await listSlots(database)).toHaveLength(2);
  });
});

it('rejects a new time at which the slot’s own substitute is busy', async () => {
  const database = await createDatabase({
    class_slot: [buildSlot({ startTime: '07:00' }), buildWrestlingSlot()],
    class_override: [buildOverride('fundamentals', NEXT_MONDAY, { trainerId: MARCUS.id })],
  });

  await expect(saveTestSlots(database, buildSlot())).rejects.toMatchObject(WRESTLING_OVERLAP);
});

describe('moving a slot to Wednesday', () => {
  async function moveSlot(records) {
    const database = await createDatabase({
      class_slot: [buildSlot()],
      lesson_plan: [buildLessonPlan()],
      ...records,
    });
    await saveTestSlots(database, buildSlot({ weekday: 3 }));
    return database;
  }
  const buildLessonOverride = (date) =>
    buildOverride('fundamentals', date, { lessonPlanId: 'underhook' });

  it('moves an upcoming lesson within its week', async () => {
    const database = await moveSlot({ class_override: [buildLessonOverride(NEXT_MONDAY)] });

    expect(await listOverrides(database)).toMatchObject([buildLessonOverride(NEXT_WEDNESDAY)]);
  });

  it('moves the planned date of that lesson', async () => {
    const database = await moveSlot({
      lesson_plan: [buildLessonPlan({ plannedFor: NEXT_MONDAY })],
      class_override: [buildLessonOverride(NEXT_MONDAY)],
    });

    expect(await listLessonPlans(database)).toMatchObject([{ plannedFor: NEXT_WEDNESDAY }]);
  });

  it('removes upcoming substitutes and cancellations', async () => {
    const database = await moveSlot({
      class_override: [
        buildOverride('fundamentals', TODAY, { cancelled: true }),
        buildOverride('fundamentals', NEXT_MONDAY, { trainerId: MARCUS.id }),
      ],
    });

    expect(await listOverrides(database)).toEqual([]);
  });

  it('leaves a class taught today, and its lesson, on Monday', async () => {
    const database = await moveSlot({
      class_override: [buildLessonOverride(TODAY)],
      taught_class: [buildTaughtClass(TODAY)],
    });

    expect(await listScheduledClasses(database, [TODAY, '2027-01-13'])).toMatchObject([
      buildTaughtClass(TODAY),
      { status: 'scheduled', lessonPlanId: null },
    ]);
  });
});
