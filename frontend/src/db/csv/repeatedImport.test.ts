import { formatJournalCsv } from '@/utils/csv/formatJournalCsv';
import { parseJournalCsv } from '@/utils/csv/parseJournalCsv';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';

import { importRecords } from './importQueries';
import { listEntries, saveEntries } from '../journal/journalQueries';

const COMPETITION = buildEntry({
  sessionType: 'competition',
  eventName: 'City Open',
  medal: 'silver',
  rounds: [
    { partner: 'Kim', techniques: [buildTechnique('Armbar', { landedCount: 1 })], result: 'win' },
    { partner: null, techniques: [], result: 'loss' },
  ],
});

const buildLog = (time) => `Date,Time,Class,Minutes\n2025-09-23,${time},Fundamentals,60`;
const importText = (database, text, options?) =>
  database.runTransaction((transaction) =>
    importRecords(transaction, { ...parseJournalCsv(text, options), includedIds: new Set() }),
  );

it.each([
  ['another category', '6:30', { defaultCategory: 'gi' }],
  ['another meridiem', '6:30', { meridiems: { 6: 'am' } }],
  ['the time column ignored', '6:30', { columnRoles: { 1: 'ignored' } }],
  ['a corrected time that overlaps', '6:45', {}],
  ['a corrected time that does not overlap', '10:00', {}],
])('adds nothing on a second import with %s', async (_description, time, options) => {
  const database = await createTestDatabase();
  await importText(database, buildLog('6:30'));

  await importText(database, buildLog(time), options);

  expect(await listEntries(database)).toHaveLength(1);
});

it('adds nothing on a second import after the saved time was edited', async () => {
  const database = await createTestDatabase();
  await importText(database, buildLog('18:30'));
  const [entry] = await listEntries(database);
  await database.runTransaction((transaction) =>
    saveEntries(transaction, [{ ...entry, startedAt: '2025-09-23T07:00:00+00:00' }]),
  );

  await importText(database, buildLog('18:30'));

  expect(await listEntries(database)).toHaveLength(1);
});

it('adds no attendance at 19:00 to a class logged at 19:05', async () => {
  const loggedEntry = buildEntry({ startedAt: '2025-09-23T19:05:00+00:00' });
  const database = await createTestDatabase({ journal_entry: [loggedEntry] });

  await importText(database, buildLog('19:00'));

  expect(await listEntries(database)).toEqual([loggedEntry]);
});

it('restores an exported competition with its matches', async () => {
  const source = await createTestDatabase({ journal_entry: [COMPETITION] });
  const target = await createTestDatabase();

  await importText(target, formatJournalCsv(await listEntries(source)));

  expect(await listEntries(target)).toEqual([{ ...COMPETITION, id: expect.any(String) }]);
});
