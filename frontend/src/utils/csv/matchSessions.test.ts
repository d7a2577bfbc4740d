import { buildCsvSession } from '@test/builders/csv';
import { buildEntry } from '@test/builders/journal';

import { matchSessions } from './matchSessions';
import { parseJournalCsv } from './parseJournalCsv';

const NOTHING_TO_ADD = { newEntries: [], possibleDuplicates: [] };

const buildEntries = (length) => Array.from({ length }, () => buildEntry());
const buildEntryAt = (time, overrides?) =>
  buildEntry({ startedAt: `2025-09-23T${time}:00+00:00`, ...overrides });
const matchEntries = (entries, savedEntries) =>
  matchSessions(entries.map(buildCsvSession), savedEntries);

it.each([
  [2, 0, 2],
  [2, 1, 1],
  [2, 2, 0],
  [1, 3, 0],
])('of %i equal rows and %i saved entries, adds %i', (rowCount, savedCount, expectedCount) => {
  const { newEntries } = matchEntries(buildEntries(rowCount), buildEntries(savedCount));

  expect(newEntries).toHaveLength(expectedCount);
});

it('adds a session on another day', () => {
  expect(matchEntries([buildEntryAt('18:30')], [buildEntry()]).newEntries).toHaveLength(1);
});

it.each([
  { startedAt: '2027-01-04T18:30:00+09:00' },
  { startedAt: '2027-01-04T18:25:00+00:00' },
  { category: 'judo' },
  { durationMin: 61 },
  { notes: 'Edited' },
  { partner: 'Bo' },
])('matches a saved entry that differs only in %j', (difference) => {
  expect(matchEntries([buildEntry(difference)], [buildEntry()])).toEqual(NOTHING_TO_ADD);
});

it('matches an overlap across midnight', () => {
  const savedEntry = buildEntry({ startedAt: '2025-09-24T00:05:00+00:00' });

  expect(matchEntries([buildEntryAt('23:55')], [savedEntry])).toEqual(NOTHING_TO_ADD);
});

it('adds the equal row whose notes the journal lacks', () => {
  const rows = [buildEntry({ notes: 'Morning' }), buildEntry({ notes: 'Evening' })];

  expect(matchEntries(rows, [buildEntry({ notes: 'Evening' })]).newEntries).toEqual([rows[0]]);
});

it('pairs a saved entry with the row that overlaps it most', () => {
  const rows = [buildEntryAt('18:00'), buildEntryAt('19:00')];

  expect(matchEntries(rows, [buildEntryAt('18:55')]).newEntries).toEqual([rows[0]]);
});

it('lists a row whose time was corrected as a possible duplicate', () => {
  const [entry, savedEntry] = [buildEntryAt('06:30'), buildEntryAt('18:30')];

  expect(matchEntries([entry], [savedEntry])).toEqual({
    newEntries: [],
    possibleDuplicates: [{ entry, savedEntry }],
  });
});

it('lists the second class inside one long saved entry as a possible duplicate', () => {
  const rows = [buildEntryAt('18:00'), buildEntryAt('19:00')];

  const matches = matchEntries(rows, [buildEntryAt('18:00', { durationMin: 120 })]);

  expect(matches).toMatchObject({ newEntries: [], possibleDuplicates: [{ entry: rows[1] }] });
});

it('matches a row without a time to a saved entry at any time', () => {
  const { sessions } = parseJournalCsv('Date,Minutes\n2025-09-23,60');

  expect(matchSessions(sessions, [buildEntryAt('19:00')])).toEqual(NOTHING_TO_ADD);
});

it.each([
  { defaultCategory: 'judo' },
  { defaultDurationMin: 90 },
  { meridiems: { 6: 'am' } },
  { techniqueCounts: 'landed' },
])('adds nothing from a second import with the answer %j', (answer) => {
  const text = 'Date,Start,Techniques\n2025-09-23,6:30,Armbar x2\n2025-09-23,,Kimura';
  const { entries } = parseJournalCsv(text, { defaultDurationMin: 60 });

  const { sessions } = parseJournalCsv(text, { defaultDurationMin: 60, ...answer });

  expect(sessions).toHaveLength(2);
  expect(matchSessions(sessions, entries)).toEqual(NOTHING_TO_ADD);
});
