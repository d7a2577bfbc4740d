import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';
import { listRows } from '@test/storedRecords';
import { createTestDatabase } from '@test/testDatabase';

import { getPartnerStats, renamePartner } from './partnerQueries';
import { findEntry } from '../journal/journalQueries';
import { entryPartners, journalIndexState } from '../schema/journalIndex';

const JANUARY = { startDay: '2027-01-01', endDay: '2027-01-31' };

async function renameInJournal(entryFields, newName) {
  const records = entryFields.map((fields) => buildEntry(fields));
  const database = await createTestDatabase({ journal_entry: records });
  const isRenamed = await renamePartner(database, { oldName: 'João', newName });
  const entries = await Promise.all(records.map(({ id }) => findEntry(database, id)));
  return { database, isRenamed, entries };
}

it('renames every spelling in the partner field and in rounds', async () => {
  const { entries } = await renameInJournal(
    [{ partner: 'Sam, joao' }, { rounds: [buildRound('JOÃO'), buildRound(null)] }],
    'John',
  );

  expect(entries).toMatchObject([
    { partner: 'Sam, John' },
    { partner: null, rounds: [{ partner: 'John' }, { partner: null }] },
  ]);
});

it('keeps a name that only contains oldName', async () => {
  const { entries } = await renameInJournal([{ partner: 'João Silva, João' }], 'John');

  expect(entries[0].partner).toBe('João Silva, John');
});

it('keeps an opponent of the same name', async () => {
  const competition = { sessionType: 'competition', rounds: [buildRound('João', [], 'win')] };

  expect((await renameInJournal([competition], 'John')).entries).toMatchObject([competition]);
});

it('lists a merged partner once in an entry that had both names', async () => {
  const { entries } = await renameInJournal([{ partner: 'Sam, Priya, João' }], 'Sam');

  expect(entries[0].partner).toBe('Sam, Priya');
});

it('adds up the figures of merged partners', async () => {
  const armbar = buildTechnique('Armbar', { concededCount: 1 });
  const { database } = await renameInJournal(
    [{ partner: 'João' }, { rounds: [buildRound('João', [armbar]), buildRound('Sam', [armbar])] }],
    'Sam',
  );

  expect(await getPartnerStats(database, 'Sam', JANUARY)).toMatchObject({
    sessionCount: 2,
    roundCount: 2,
    outcomeTotals: [{ name: 'Armbar', concededCount: 2 }],
  });
});

it('writes nothing if one partner field would exceed 200 characters', async () => {
  const entries = [{ partner: 'João' }, { partner: `João, ${'x'.repeat(194)}` }];

  expect(await renameInJournal(entries, 'Johnny')).toMatchObject({ isRenamed: false, entries });
});

it('keeps the timestamp of deleted, so that a deletion on another device wins', async () => {
  const database = await createTestDatabase({
    journal_entry: [buildEntry({ partner: 'João', rounds: [buildRound('João')] })],
  });
  const [{ updatedAt }] = await listRows(database);

  await renamePartner(database, { oldName: 'João', newName: 'John' });

  expect(await listRows(database)).toMatchObject([
    { partner: 'John', dirty: true, fieldUpdatedAt: { deleted: updatedAt } },
  ]);
});

it('renames the entries that a rebuild has not indexed yet', async () => {
  const database = await createTestDatabase({ journal_entry: [buildEntry({ partner: 'João' })] });
  await database.runSilentTransaction(async (transaction) => {
    await transaction.delete(entryPartners);
    await transaction.update(journalIndexState).set({ catalogueVersion: 0 });
  });

  await renamePartner(database, { oldName: 'João', newName: 'John' });

  expect(await listRows(database)).toMatchObject([{ partner: 'John' }]);
});
