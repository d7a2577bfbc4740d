import { buildEntry } from '@test/builders/journal';

import { convertEntryToFormValues, convertFormValuesToEntry, entryFormSchema } from './entryForm';

const TOKYO_ENTRY = buildEntry({ startedAt: '2027-01-04T07:00:00+09:00' });

function parseForm(changes) {
  return entryFormSchema.safeParse({ ...convertEntryToFormValues(TOKYO_ENTRY), ...changes });
}

function editEntry(changes) {
  return convertFormValuesToEntry(TOKYO_ENTRY.id, parseForm(changes).data, TOKYO_ENTRY.startedAt);
}

beforeEach(() => {
  setTimeZone('America/Los_Angeles');
  jest.useFakeTimers({ now: new Date('2027-01-08T21:00:00-08:00') });
});

it.each([
  ['a duration of 1', { durationMin: '1' }],
  ['a duration of 600', { durationMin: ' 600 ' }],
  ['tomorrow', { day: '2027-01-09' }],
  ['5,000 characters of notes', { notes: 'x'.repeat(5000) }],
])('accepts %s', (_description, changes) => {
  expect(parseForm(changes).error).toBeUndefined();
});

it.each(['0', '601', '', '-5', '1.5', '1e2', 'abc'])('rejects the duration "%s"', (durationMin) => {
  expect(parseForm({ durationMin }).error.issues).toMatchObject([
    { path: ['durationMin'], message: 'Duration must be 1–600 minutes' },
  ]);
});

it.each([
  ['day', 'The date can’t be later than tomorrow', '2027-01-10'],
  ['day', 'Choose a date from 1950 on', '0027-01-08'],
  ['category', 'Choose a category', null],
  ['notes', 'Use at most 5,000 characters', 'x'.repeat(5001)],
  ['partner', 'Use at most 200 characters', 'x'.repeat(201)],
])('rejects an invalid %s with "%s"', (fieldName, message, value) => {
  expect(parseForm({ [fieldName]: value }).error.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});

it('shows a session from Tokyo at its own day and time in Los Angeles', () => {
  expect(convertEntryToFormValues(TOKYO_ENTRY)).toMatchObject({ day: '2027-01-04', time: '07:00' });
});

it('keeps the UTC offset when the notes are edited in another zone', () => {
  expect(editEntry({ notes: 'Edited at home' }).startedAt).toBe('2027-01-04T07:00:00+09:00');
});

it('takes the device’s UTC offset when the time is edited', () => {
  expect(editEntry({ time: '08:00' }).startedAt).toBe('2027-01-04T08:00:00-08:00');
});

it('stores a partner field without names as null', () => {
  expect(editEntry({ partner: ' , ' }).partner).toBeNull();
});
