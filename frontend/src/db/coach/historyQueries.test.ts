import { PAGE_SIZE } from '@/constants/limits';
import { addDaysToDay } from '@/utils/dates';
import { ANA, buildOverride, buildSlot, buildTaughtClass, MARCUS } from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import {
  findRecordableClass,
  getHistoryPage,
  listHistoryTrainers,
  markClassesTaught,
} from './historyQueries';

const BY_MARCUS = { trainerId: MARCUS.id, trainerName: MARCUS.name };

const createHistory = (...records) => createTestDatabase({ taught_class: records });

describe('getHistoryPage', () => {
  it('pages newest first', async () => {
    const dates = Array.from({ length: PAGE_SIZE + 2 }, (_, index) =>
      addDaysToDay('2026-11-01', index),
    );
    const database = await createHistory(...dates.map((date) => buildTaughtClass(date)));

    const secondPage = await getHistoryPage(database, {}, PAGE_SIZE);

    expect(secondPage.map(({ date }) => date)).toEqual(['2026-11-02', '2026-11-01']);
  });

  it.each([
    ['trainer', { trainer: MARCUS }],
    ['the trainer’s name', { searchQuery: 'marcus' }],
    ['notes without their accents', { searchQuery: 'joao' }],
    ['an alias of the focus', { searchQuery: 'RNC' }],
    ['technique', { technique: 'Rear naked choke' }],
    ['a technique and another word', { searchQuery: 'marcus mata leão' }],
  ])('filters by %s', async (_description, filter) => {
    const expectedRecord = buildTaughtClass('2026-12-28', {
      ...BY_MARCUS,
      lessonFocus: 'Rear naked choke',
      notes: 'João visited',
    });
    const database = await createHistory(buildTaughtClass('2027-01-04'), expectedRecord);

    expect(await getHistoryPage(database, filter)).toMatchObject([expectedRecord]);
  });
});

describe('a search for a technique', () => {
  async function countMatches(searchQuery, fields) {
    const database = await createHistory(
      buildTaughtClass('2027-01-04', {
        lessonTitle: 'Closed guard attacks',
        lessonFocus: '',
        ...fields,
      }),
    );
    return (await getHistoryPage(database, { searchQuery })).length;
  }

  it.each([
    ['half guard', { lessonTitle: 'Half-guard sweeps' }],
    ['half guard', { notes: 'Ended in half guard' }],
  ])('finds "%s" in %j', async (searchQuery, fields) => {
    expect(await countMatches(searchQuery, fields)).toBe(1);
  });

  it.each([
    ['half guard', { notes: 'Half the class was new' }],
    ['mount', { notes: 'A fair amount of drilling' }],
  ])('does not find "%s" in %j', async (searchQuery, fields) => {
    expect(await countMatches(searchQuery, fields)).toBe(0);
  });
});

it('finds and shows a renamed trainer by the current name', async () => {
  const database = await createTestDatabase({
    trainer: [{ ...ANA, name: 'Professora Souza' }],
    taught_class: [buildTaughtClass('2027-01-04')],
  });

  expect(await getHistoryPage(database, { searchQuery: 'souza fundamentals' })).toMatchObject([
    { trainerName: 'Professora Souza' },
  ]);
});

it('marks only the classes that are neither taught nor cancelled', async () => {
  const taughtClass = buildTaughtClass('2026-12-21', { notes: 'Full mat' });
  const cancellation = buildOverride('fundamentals', '2026-12-28', { cancelled: true });
  const database = await createTestDatabase({
    class_slot: [buildSlot()],
    class_override: [cancellation],
    taught_class: [taughtClass],
  });

  await database.runTransaction((transaction) =>
    markClassesTaught(transaction, [taughtClass.id, cancellation.id, 'fundamentals:2027-01-04']),
  );

  expect(await getHistoryPage(database, {})).toMatchObject([{ date: '2027-01-04' }, taughtClass]);
});

describe('a deleted trainer with the name of a current one', () => {
  const deletedAna = { id: null, name: ANA.name };
  const createDatabase = () =>
    createTestDatabase({
      trainer: [ANA],
      taught_class: [
        buildTaughtClass('2027-01-04'),
        buildTaughtClass('2026-12-28', { trainerId: 'missing' }),
        buildTaughtClass('2026-12-21', { trainerId: null }),
        buildTaughtClass('2026-12-14', { trainerId: null, trainerName: null }),
      ],
    });

  it('is listed after the current trainers', async () => {
    expect(await listHistoryTrainers(await createDatabase())).toMatchObject([ANA, deletedAna]);
  });

  it('matches the classes with a cleared or dangling link', async () => {
    const page = await getHistoryPage(await createDatabase(), { trainer: deletedAna });

    expect(page.map(({ date }) => date)).toEqual(['2026-12-28', '2026-12-21']);
  });
});

describe('findRecordableClass', () => {
  async function findClass(classId) {
    const database = await createTestDatabase({
      class_slot: [buildSlot()],
      class_override: [buildOverride('fundamentals', '2026-12-28', { cancelled: true })],
    });
    return findRecordableClass(database, classId, '2027-01-04');
  }

  it('returns today’s class', async () => {
    expect(await findClass('fundamentals:2027-01-04')).toMatchObject({
      classTitle: 'Fundamentals',
    });
  });

  it.each([
    ['a future class', 'fundamentals:2027-01-11'],
    ['a cancelled class', 'fundamentals:2026-12-28'],
    ['a date on another weekday', 'fundamentals:2027-01-03'],
    ['a malformed id', 'fundamentals'],
  ])('returns null for %s', async (_description, classId) => {
    expect(await findClass(classId)).toBeNull();
  });
});
