import { buildCsv } from '@test/builders/csv';

import { parseJournalCsv } from './parseJournalCsv';

const parseRecord = (record, options?) =>
  parseJournalCsv(buildCsv({ Date: '2025-09-23', Minutes: 60, ...record }), options);
const parseEntry = (record, options?) => parseRecord(record, options).entries[0];

it.each([
  ['Advanced (Gi)', 'gi', 'class'],
  ['Beginners NoGi', 'nogi', 'class'],
  ['NO–GI open mat', 'nogi', 'open_mat'],
  ['no_gi', 'nogi', 'class'],
  ['Submission wrestling', 'nogi', 'class'],
  ['Beginners', 'other', 'class'],
  ['Girls only', 'other', 'class'],
  ['Judô randori', 'judo', 'roll'],
  ['Private wrestling class', 'wrestling', 'private'],
  ['MMA competition class', 'mma', 'class'],
  ['Gi 1-2-1', 'gi', 'private'],
  ['Sin gi', 'nogi', 'class'],
  ['Gi seminar', 'gi', 'other'],
  ['Competition', 'other', 'competition'],
  ['No-Gi tournament', 'nogi', 'competition'],
  ['Gi comp training', 'gi', 'class'],
  ['Competition team', 'other', 'class'],
  ['Competition sparring', 'other', 'roll'],
  ['Competition camp', 'other', 'other'],
])('reads the title %s as %s, %s', (title, category, sessionType) => {
  expect(parseEntry({ Class: title })).toMatchObject({ category, sessionType });
});

it('finds the category in a column named Type', () => {
  expect(parseEntry({ Type: 'No-Gi' })).toMatchObject({ category: 'nogi', sessionType: 'class' });
});

it('prefers the category column to the title', () => {
  expect(parseEntry({ Class: 'Judo throws', Category: 'Gi' }).category).toBe('gi');
});

it('applies Other to its own column only', () => {
  expect(parseEntry({ Category: 'Other' }).sessionType).toBe('class');
});

it.each(['BJJ', 'Gi & No-Gi', ''])('asks for the category of "%s"', (text) => {
  const result = parseRecord({ Category: text }, { defaultCategory: 'judo' });

  expect(result).toMatchObject({
    entries: [{ category: 'judo' }],
    questions: [{ option: 'defaultCategory' }],
  });
});

it('adds a title with other words than the category and type to the notes', () => {
  expect(parseEntry({ Class: 'Leg locks No-Gi' }).notes).toBe('Class: Leg locks No-Gi');
});

it('adds no note for cells that the fields hold completely', () => {
  expect(parseEntry({ Class: 'no-gi open mat', Status: 'Checked in' }).notes).toBe('');
});

it.each(['Tired', 'No injuries'])('notes the unknown status %s', (status) => {
  expect(parseEntry({ Status: status }).notes).toBe(`Status: ${status}`);
});

it.each([
  { Status: 'No-show' },
  { Status: 'Late Cancel' },
  { Status: 'Waitlisted' },
  { Attended: 'FALSE' },
  { Class: 'Rest day' },
  { Class: 'Gi (cancelled)' },
])('skips %j', (record) => {
  expect(parseRecord(record).skippedRows[0].reason).toContain('Not a session you trained');
});
