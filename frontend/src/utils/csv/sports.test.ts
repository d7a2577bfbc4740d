import { buildCsv } from '@test/builders/csv';

import { parseJournalCsv } from './parseJournalCsv';

const parseRecords = (records, options?) =>
  parseJournalCsv(
    buildCsv(...records.map((record) => ({ Date: '2025-09-23', Minutes: 60, ...record }))),
    options,
  );
const parseColumn = (header, texts, options?) =>
  parseRecords(
    texts.map((text) => ({ [header]: text })),
    options,
  );
const listIncludedNames = ({ sports }) =>
  sports.filter(({ isIncluded }) => isIncluded).map(({ name }) => name);

it('lists each sport with its count, grappling first', () => {
  expect(parseColumn('Activity name', ['Walking', 'Golf', 'golf', 'BJJ']).sports).toMatchObject([
    { name: 'BJJ', rowCount: 1, isIncluded: true },
    { name: 'Golf', rowCount: 2, isIncluded: false },
    { name: 'Walking', rowCount: 1, isIncluded: false },
  ]);
});

it.each([
  'Jiu Jitsu',
  'Brazilian jiu-jitsu',
  'BJJ',
  'Grappling',
  'Martial arts',
  'MartialArts',
  'Judo',
])('imports only %s among other sports', (name) => {
  const result = parseColumn('Sport', ['Running', name, 'Activity']);

  expect(result.skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([2, 4]);
  expect(result.entries).toHaveLength(1);
});

it('follows the choices of the user', () => {
  const { entries } = parseColumn('Sport', ['Judo', 'Yoga'], {
    sports: { Judo: false, Yoga: true },
  });

  expect(entries).toMatchObject([{ notes: 'Sport: Yoga' }]);
});

it('excludes an unknown sport beside grappling', () => {
  expect(listIncludedNames(parseColumn('Sport', ['Curling', 'BJJ']))).toEqual(['BJJ']);
});

it('finds sports under an unknown header', () => {
  expect(listIncludedNames(parseColumn('What', ['Golf', 'BJJ', 'Chores']))).toEqual(['BJJ']);
});

it('imports nothing from a file without grappling', () => {
  expect(parseColumn('Activity Type', ['Run', 'Workout']).entries).toEqual([]);
});

it('finds grappling in the name of a general workout, but not in that of another sport', () => {
  const result = parseRecords([
    { 'Activity Name': 'Evening BJJ', 'Activity Type': 'Workout' },
    { 'Activity Name': 'Leg day', 'Activity Type': 'Workout' },
    { 'Activity Name': 'To BJJ', 'Activity Type': 'Ride' },
  ]);

  expect(listIncludedNames(result)).toEqual(['Evening BJJ']);
});

it('keeps the grappling classes of a gym that also teaches other sports', () => {
  const result = parseColumn('Class', ['Fundamentals', 'No-Gi', 'Muay Thai Fundamentals']);

  expect(listIncludedNames(result)).toEqual(['Fundamentals', 'No-Gi']);
});

it('lists no sports for a log of grappling only', () => {
  expect(parseColumn('Class', ['Gi', 'Lunchtime', 'Leg ride', 'Running escape']).sports).toEqual(
    [],
  );
});

it('lists the rows without a sport as excluded', () => {
  expect(parseColumn('Sport', ['BJJ', 'Golf', '']).sports).toContainEqual(
    expect.objectContaining({ name: 'Not named', isIncluded: false }),
  );
});
