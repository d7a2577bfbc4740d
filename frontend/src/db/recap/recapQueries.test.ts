import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { getRecap } from './recapQueries';

async function getJanuaryRecap(records) {
  return getRecap(await createTestDatabase(records), { unit: 'month', month: '2027-01' });
}

it('has the rank held on the last day of the period', async () => {
  const promotion = [
    { id: 'a', date: '2026-03-01', belt: 'white', stripeCount: 4, notes: '' },
    { id: 'b', date: '2027-01-31', belt: 'blue', stripeCount: 0, notes: '' },
    { id: 'c', date: '2027-02-01', belt: 'blue', stripeCount: 1, notes: '' },
  ];

  expect((await getJanuaryRecap({ promotion })).rank).toEqual({ belt: 'blue', stripeCount: 0 });
});

it('gives a day the category of its longest session', async () => {
  const entries = [buildEntry(), buildEntry({ category: 'judo', durationMin: 90 }), buildEntry()];

  const { trainingDays } = await getJanuaryRecap({ journal_entry: entries });

  expect(trainingDays).toMatchObject([{ day: '2027-01-04', category: 'judo' }]);
});

it('has no top submission when none was landed', async () => {
  const entry = buildEntry({ techniques: [buildTechnique('Armbar', { concededCount: 2 })] });

  expect((await getJanuaryRecap({ journal_entry: [entry] })).topSubmission).toBeNull();
});

it('holds no partner name or note', async () => {
  const rounds = [buildRound('Private', [buildTechnique('Armbar', { landedCount: 1 })])];

  const recap = await getJanuaryRecap({
    journal_entry: [buildEntry({ partner: 'Private', notes: 'Private', rounds })],
    promotion: [{ id: 'a', date: '2026-03-01', belt: 'blue', stripeCount: 0, notes: 'Private' }],
  });

  expect(JSON.stringify(recap)).not.toContain('Private');
});
