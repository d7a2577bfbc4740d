import { buildEntry, buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { getJournalPage } from './journalQueries';

const ENTRIES = [
  buildEntry({ id: 'rnc', partner: 'Marcus', techniques: [buildTechnique('Rear naked choke')] }),
  buildEntry({ id: 'darce', rounds: [buildRound('Marcus', [buildTechnique('D’Arce choke')])] }),
  buildEntry({ id: 'armbar', partner: 'Marcus', notes: 'Arm bar from mount' }),
  buildEntry({ id: 'kim', partner: 'Daniel Kim', notes: 'Kimura' }),
  buildEntry({ id: 'ana', partner: 'Ana, Tom' }),
  buildEntry({
    id: 'diana',
    partner: 'Diana',
    notes: 'Kimura, americana, anaconda from bottom. RNC tomorrow',
  }),
  buildEntryOnDay('2025-03-01', { id: 'slice', notes: 'Knee slice' }),
  buildEntryOnDay('2026-03-01', { id: 'cut', notes: 'Knee cut' }),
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
])('keeps the result at every keystroke of "%s"', async (searchQuery, expectedId) => {
  for (let length = 1; length <= searchQuery.length; length += 1) {
    expect(await listMatchingIds(searchQuery.slice(0, length))).toContain(expectedId);
  }
});

it('accepts a query of thousands of words', async () => {
  expect(await listMatchingIds('z '.repeat(5000))).toEqual([]);
});
