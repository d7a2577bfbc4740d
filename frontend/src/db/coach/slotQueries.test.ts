import { ANA, buildOverride, buildSlot, buildWrestlingSlot, MARCUS } from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import { listSlots } from './liveRecords';
import { addSlots } from './slotQueries';

const LAST_MONDAY = '2027-01-04';
const TODAY = '2027-01-11';
const NEXT_MONDAY = '2027-01-18';
const WRESTLING_OVERLAP = { otherClass: { classTitle: 'Wrestling' } };

const createDatabase = (records) => createTestDatabase({ trainer: [ANA, MARCUS], ...records });

function saveTestSlots(database, ...slots) {
  return database.runTransaction((transaction) => addSlots(transaction, slots, TODAY));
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

it('accepts a slot that starts after a simultaneous one ends', async () => {
  const database = await createDatabase({
    class_slot: [buildWrestlingSlot({ trainerId: ANA.id, endDate: TODAY })],
  });

  await saveTestSlots(database, buildSlot({ startDate: NEXT_MONDAY }));

  expect(await listSlots(database)).toHaveLength(2);
});

it('rejects a slot that overlaps one that starts later', async () => {
  const database = await createDatabase({
    class_slot: [buildWrestlingSlot({ trainerId: ANA.id, startDate: NEXT_MONDAY })],
  });

  await expect(saveTestSlots(database, buildSlot({ startDate: TODAY }))).rejects.toMatchObject(
    WRESTLING_OVERLAP,
  );
});

it('accepts simultaneous slots that link to a missing trainer', async () => {
  const database = await createDatabase({
    class_slot: [buildWrestlingSlot({ trainerId: 'missing' })],
  });

  await saveTestSlots(database, buildSlot({ trainerId: 'missing' }));

  expect(await listSlots(database)).toHaveLength(2);
});

describe('a slot at the time of its trainer’s substitution', () => {
  const createDatabaseWithSubstitution = (date, changes = {}, slot = buildWrestlingSlot()) =>
    createDatabase({
      class_slot: [slot],
      class_override: [buildOverride('wrestling', date, { trainerId: ANA.id, ...changes })],
    });

  it('is rejected when the substitution is upcoming', async () => {
    const database = await createDatabaseWithSubstitution('2027-03-29');

    await expect(saveTestSlots(database, buildSlot())).rejects.toMatchObject({
      otherClass: { date: '2027-03-29' },
    });
  });

  it('is rejected when the substitution runs past midnight into it', async () => {
    const lateSlot = buildWrestlingSlot({ weekday: 7, startTime: '23:30' });
    const database = await createDatabaseWithSubstitution('2027-01-17', {}, lateSlot);

    await expect(saveTestSlots(database, buildSlot({ startTime: '00:00' }))).rejects.toMatchObject(
      WRESTLING_OVERLAP,
    );
  });

  it.each([
    ['past', LAST_MONDAY, {}],
    ['cancelled', NEXT_MONDAY, { cancelled: true }],
  ])('is accepted when the substitution is %s', async (_description, date, changes) => {
    const database = await createDatabaseWithSubstitution(date, changes);

    await saveTestSlots(database, buildSlot());

    expect(await listSlots(database)).toHaveLength(2);
  });
});
