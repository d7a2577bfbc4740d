import { eq } from 'drizzle-orm';

import { buildBreak, buildPromotion } from '@test/builders/belt';
import { buildEntryOnDay } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { saveBreak, savePromotion } from './beltMutations';
import { findRankOnDay, getBeltOverview } from './beltQueries';
import { ENTITIES } from '../entities';
import { promotions } from '../schema/belt';
import { deleteRecords } from '../syncedRecords';

const TODAY = '2027-01-08';

describe('findRankOnDay', () => {
  const blue = buildPromotion('2026-10-06', 'blue');
  const records = { promotion: [blue, buildPromotion('2026-10-06', 'white', 4)] };

  it('finds no rank before the first promotion', async () => {
    expect(await findRankOnDay(await createTestDatabase(records), '2026-10-05')).toBeNull();
  });

  it('finds the higher of two ranks awarded on that day', async () => {
    expect(await findRankOnDay(await createTestDatabase(records), '2026-10-06')).toEqual(blue);
  });

  it('ignores a deleted promotion', async () => {
    const database = await createTestDatabase(records);

    await database.runTransaction((transaction) =>
      deleteRecords(transaction, ENTITIES.promotion, eq(promotions.id, blue.id)),
    );

    expect(await findRankOnDay(database, TODAY)).toMatchObject({ belt: 'white' });
  });
});

it('ends an open break at the first session after its first day', async () => {
  const database = await createTestDatabase({
    training_break: [buildBreak('2026-07-02')],
    journal_entry: ['2026-07-02', '2026-07-24', '2026-08-01'].map((day) => buildEntryOnDay(day)),
  });

  const { events } = await getBeltOverview(database, TODAY);

  expect(events).toMatchObject([{ range: { startDay: '2026-07-02', endDay: '2026-07-23' } }]);
});

describe('an edit keeps a field that sync changed while the form was open', () => {
  it('in a promotion', async () => {
    const before = buildPromotion('2026-10-06');
    const database = await createTestDatabase({ promotion: [{ ...before, notes: 'Synced' }] });

    await database.runTransaction((transaction) =>
      savePromotion(transaction, { before, after: { ...before, stripeCount: 1 } }),
    );

    expect(await findRankOnDay(database, TODAY)).toMatchObject({ notes: 'Synced', stripeCount: 1 });
  });

  it('in a break', async () => {
    const before = buildBreak('2026-07-02');
    const database = await createTestDatabase({ training_break: [{ ...before, reason: 'Knee' }] });

    await database.runTransaction((transaction) =>
      saveBreak(transaction, { before, after: { ...before, endDate: '2026-07-09' } }),
    );

    const { events } = await getBeltOverview(database, TODAY);
    expect(events[0].trainingBreak).toMatchObject({ reason: 'Knee', endDate: '2026-07-09' });
  });
});
