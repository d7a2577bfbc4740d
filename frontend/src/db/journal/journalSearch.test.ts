import { buildEntry, buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { createTestConnection, createTestDatabase } from '@test/testDatabase';

import { getJournalPage, getJournalTotal } from './journalQueries';
import { openDatabase } from '../database';

const ENTRIES = [
  buildEntry({ id: 'rnc', partner: 'Marcus', techniques: [buildTechnique('Rear naked choke')] }),
  buildEntry({ id: 'darce', rounds: [buildRound('Marcus', [buildTechnique('D’Arce choke')])] }),
  buildEntry({ id: 'armbar', partner: 'Marcus', notes: 'Arm bar from mount' }),
  buildEntry({ id: 'kim', partner: 'Daniel Kim', notes: 'Kimura' }),
  buildEntry({ id: 'ana', partner: 'Ana, Tom', notes: 'Side control' }),
  buildEntry({
    id: 'diana',
    partner: 'Diana',
    notes: 'Kimura, americana, anaconda from bottom. RNC tomorrow',
  }),
  buildEntryOnDay('2025-03-01', { id: 'slice', notes: 'Knee slice' }),
  buildEntryOnDay('2026-03-01', { id: 'cut', notes: 'Knee cut' }),
  buildEntry({ id: 'silva', partner: 'Bia Silva' }),
  buildEntry({ id: 'costa', partner: 'Bia Costa, Leo Silva' }),
  buildEntry({ id: 'darcy', partner: 'Darcy, Mark', notes: 'Side control' }),
  buildEntry({ id: 'market', notes: 'Marked improvement' }),
  buildEntry({ id: 'injury', notes: 'Cut my knee [ouch] 今日は休み' }),
  buildEntry({ id: 'custom', techniques: [buildTechnique('Coach’s special')] }),
  buildEntry({
    id: 'event',
    sessionType: 'competition',
    eventName: 'Winter Open',
    rounds: [buildRound('Rafael')],
  }),
];

async function listMatchingIds(searchQuery) {
  const database = await createTestDatabase({ journal_entry: ENTRIES });
  return (await getJournalPage(database, { searchQuery })).map(({ id }) => id).sort();
}

it.each([
  ['Marcus RNC', ['rnc']],
  ['Marcus darce', ['darce']],
  ['Marcus, armbar', ['armbar']],
  ['Marcus’s "arm-bars"?', ['armbar']],
  ['Kim kimura', ['kim']],
  ['Kim', ['kim']],
  ['Ana', ['ana']],
  ['Tom', ['ana']],
  ['Mark', ['darcy']],
  ['Darcy', ['darcy']],
  ['Bia Silva', ['silva']],
  ['Silva', ['costa', 'silva']],
  ['armbar', ['armbar']],
  ['knee cut', ['cut', 'slice']],
  ['knee cut 2025', ['slice']],
  ['2026', ['cut']],
  ['coachs-special', ['custom']],
  ['rafael winter', ['event']],
  ['[ouch', ['injury']],
  ['休み', ['injury']],
  ['*', []],
])('searches for "%s"', async (searchQuery, expectedIds) => {
  expect(await listMatchingIds(searchQuery)).toEqual(expectedIds);
});

it.each([
  ['knee cut 2025', 'slice'],
  ['marcus mata leao', 'rnc'],
  ['armbar', 'armbar'],
  ['knee cut pass', 'slice'],
  ['ana cem quilos', 'ana'],
  ['bia silva', 'silva'],
])('keeps the result at every keystroke of "%s"', async (searchQuery, expectedId) => {
  for (let length = 1; length <= searchQuery.length; length += 1) {
    expect(await listMatchingIds(searchQuery.slice(0, length))).toContain(expectedId);
  }
});

it('finds every spelling of a technique that is part of a nickname', async () => {
  const database = await createTestDatabase({
    journal_entry: [buildEntry({ partner: 'Armbar Andy' }), buildEntry({ notes: 'Arm bar' })],
  });

  expect(await getJournalPage(database, { searchQuery: 'armbar' })).toHaveLength(2);
});

it.each([
  [{ searchQuery: 'Marcus RNC' }, 'journal_entry_search'],
  [{}, 'journal_entry_timeline'],
])('reads the total of %j from %s alone', async (filter, expectedIndexName) => {
  const connection = await createTestConnection();
  const database = await openDatabase(connection);
  const executeStatement = jest.spyOn(connection, 'executeStatement');
  await getJournalTotal(database, filter);
  const [statement, parameters] = executeStatement.mock.calls[0];

  const plan = await connection.executeStatement(`explain query plan ${statement}`, parameters);

  expect(plan.join()).toContain(`COVERING INDEX ${expectedIndexName}`);
});

it('accepts a query of thousands of words', async () => {
  expect(await listMatchingIds('z '.repeat(5000))).toEqual([]);
});
