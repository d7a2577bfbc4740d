import {
  ANA,
  buildLessonPlan,
  buildOverride,
  buildSlot,
  buildWrestlingSlot,
  MARCUS,
} from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import { listOverrides } from './liveRecords';
import { changeClass, listScheduledClasses, swapTrainers } from './scheduleQueries';

const SUNDAY = '2027-01-10';
const MONDAY = '2027-01-11';
const NEXT_MONDAY = '2027-01-18';
const CLASS_ID = `fundamentals:${MONDAY}`;
const WRESTLING_OVERLAP = { otherClass: { classTitle: 'Wrestling' } };

function createDatabase(records = {}) {
  return createTestDatabase({
    trainer: [ANA, MARCUS],
    lesson_plan: [buildLessonPlan()],
    class_slot: [buildSlot(), buildWrestlingSlot()],
    ...records,
  });
}

/** Changes Monday's Fundamentals class and returns it. */
async function changeFundamentals(database, changes) {
  await database.runTransaction((transaction) => changeClass(transaction, CLASS_ID, changes));
  return (await listScheduledClasses(database, [MONDAY])).find(({ id }) => id === CLASS_ID);
}

const substituteMarcus = (database) => changeFundamentals(database, { trainerId: MARCUS.id });

it('changes only one date of a slot', async () => {
  const database = await createDatabase({ class_slot: [buildSlot()] });

  await changeFundamentals(database, { lessonPlanId: 'underhook' });

  expect(await listScheduledClasses(database, [MONDAY, NEXT_MONDAY])).toMatchObject([
    { lessonPlanId: 'underhook' },
    { lessonPlanId: null },
  ]);
});

it('keeps the lesson of a class that is cancelled and restored', async () => {
  const database = await createDatabase();
  await changeFundamentals(database, { lessonPlanId: 'underhook' });
  await changeFundamentals(database, { cancelled: true });

  expect(await changeFundamentals(database, { cancelled: false })).toMatchObject({
    status: 'scheduled',
    lessonPlanId: 'underhook',
  });
});

it('keeps an override that no longer changes anything, as another device may have edited it', async () => {
  const database = await createDatabase({ class_slot: [buildSlot()] });
  await substituteMarcus(database);

  await changeFundamentals(database, { trainerId: ANA.id });

  expect(await listOverrides(database)).toEqual([buildOverride('fundamentals', MONDAY)]);
});

it('writes no override for a deleted slot', async () => {
  const database = await createDatabase({ class_slot: [] });

  await changeFundamentals(database, { cancelled: true });

  expect(await listOverrides(database)).toEqual([]);
});

describe('a substitute', () => {
  it('is rejected and rolled back during their regular class', async () => {
    const database = await createDatabase();

    await expect(substituteMarcus(database)).rejects.toMatchObject(WRESTLING_OVERLAP);
    expect(await listOverrides(database)).toEqual([]);
  });

  it.each([
    ['is cancelled', { cancelled: true }],
    ['has a substitute', { trainerId: ANA.id }],
  ])('is accepted when their regular class %s', async (_description, changes) => {
    const database = await createDatabase({
      class_override: [buildOverride('wrestling', MONDAY, changes)],
    });

    expect(await substituteMarcus(database)).toMatchObject({ trainerName: 'Marcus' });
  });

  it('is rejected during another substitution', async () => {
    const database = await createDatabase({
      class_slot: [buildSlot(), buildWrestlingSlot({ trainerId: null })],
      class_override: [buildOverride('wrestling', MONDAY, { trainerId: MARCUS.id })],
    });

    await expect(substituteMarcus(database)).rejects.toMatchObject(WRESTLING_OVERLAP);
  });

  it('is accepted when the other substitution is in another week', async () => {
    const database = await createDatabase({
      class_slot: [buildSlot(), buildWrestlingSlot({ trainerId: null })],
      class_override: [buildOverride('wrestling', NEXT_MONDAY, { trainerId: MARCUS.id })],
    });

    expect(await substituteMarcus(database)).toMatchObject({ trainerName: 'Marcus' });
  });

  it('is rejected while their Sunday class runs into Monday', async () => {
    const database = await createDatabase({
      class_slot: [
        buildSlot({ startTime: '00:15' }),
        buildWrestlingSlot({ weekday: 7, startTime: '23:30' }),
      ],
    });

    await expect(substituteMarcus(database)).rejects.toMatchObject({
      otherClass: { date: SUNDAY },
    });
  });
});

describe('swapTrainers', () => {
  async function swapMondayTrainers(database) {
    const [first, second] = await listScheduledClasses(database, [MONDAY]);
    await database.runTransaction((transaction) => swapTrainers(transaction, [first, second]));
  }

  it('removes both substitutes when a swap is reversed', async () => {
    const database = await createDatabase({
      class_override: [
        buildOverride('fundamentals', MONDAY, { trainerId: MARCUS.id }),
        buildOverride('wrestling', MONDAY, { trainerId: ANA.id }),
      ],
    });

    await swapMondayTrainers(database);

    expect(await listOverrides(database)).toMatchObject([{ trainerId: null }, { trainerId: null }]);
  });

  it('is rejected and rolled back when a trainer would overlap a third class', async () => {
    const database = await createDatabase({
      class_slot: [
        buildSlot(),
        buildWrestlingSlot({ durationMin: 90 }),
        buildSlot({ id: 'advanced', title: 'Advanced', startTime: '19:00' }),
      ],
    });

    await expect(swapMondayTrainers(database)).rejects.toMatchObject({
      otherClass: { classTitle: 'Advanced' },
    });
    expect(await listOverrides(database)).toEqual([]);
  });
});

describe('while the regular trainer substitutes elsewhere', () => {
  const substitution = buildOverride('wrestling', MONDAY, { trainerId: ANA.id });

  it('rejects restoring their cancelled class', async () => {
    const database = await createDatabase({
      class_override: [substitution, buildOverride('fundamentals', MONDAY, { cancelled: true })],
    });

    await expect(changeFundamentals(database, { cancelled: false })).rejects.toMatchObject(
      WRESTLING_OVERLAP,
    );
  });

  it('rejects removing the substitute of their class', async () => {
    const database = await createDatabase({
      class_override: [
        substitution,
        buildOverride('fundamentals', MONDAY, { trainerId: MARCUS.id }),
      ],
    });

    await expect(changeFundamentals(database, { trainerId: null })).rejects.toMatchObject(
      WRESTLING_OVERLAP,
    );
  });
});

describe('with an overlap that sync produced', () => {
  const records = { class_slot: [buildSlot(), buildWrestlingSlot({ trainerId: ANA.id })] };

  it('still plans a lesson', async () => {
    const changes = { lessonPlanId: 'underhook' };

    expect(await changeFundamentals(await createDatabase(records), changes)).toMatchObject(changes);
  });

  it('still cancels the class', async () => {
    const database = await createDatabase(records);

    expect(await changeFundamentals(database, { cancelled: true })).toMatchObject({
      status: 'cancelled',
    });
  });
});
