import { buildEntry } from '@test/builders/journal';

import { buildNewEntryValues, parseEntryPrefill } from './entryDefaults';

const TEMPLATE = buildEntry({
  startedAt: '2027-01-01T18:30:00+09:00',
  sessionType: 'open_mat',
  category: 'nogi',
  durationMin: 90,
  partner: 'Sam',
  notes: 'Leg drags',
});

it('repeats the time, type, category and duration of the template only', () => {
  expect(buildNewEntryValues(TEMPLATE, new Date(2027, 0, 8, 21, 0))).toEqual({
    day: '2027-01-08',
    time: '18:30',
    sessionType: 'open_mat',
    category: 'nogi',
    durationMin: '90',
    partner: '',
    notes: '',
    imageKey: null,
    techniques: [],
    rounds: [],
    eventName: '',
    medal: null,
  });
});

it('assumes that the session just ended when the template time is in the future', () => {
  expect(buildNewEntryValues(TEMPLATE, new Date(2027, 0, 8, 13, 33)).time).toBe('12:00');
});

it('starts no earlier than midnight', () => {
  expect(buildNewEntryValues(TEMPLATE, new Date(2027, 0, 8, 0, 20)).time).toBe('00:00');
});

it('leaves the category of the first entry unselected', () => {
  expect(buildNewEntryValues(null, new Date()).category).toBeNull();
});

it('ignores invalid route parameters', () => {
  expect(parseEntryPrefill({ day: 'soon', notes: 'Rounds' })).toEqual({});
});
