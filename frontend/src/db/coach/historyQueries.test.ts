import { PAGE_SIZE } from '@/constants/limits';
import { addDaysToDay } from '@/utils/dates';
import { ANA, buildOverride, buildSlot, buildTaughtClass, MARCUS } from '@test/builders/coach';
import { createTestDatabase } from '@test/testDatabase';

import {
  findRecordableClass,
  getHistoryPage,
  listFocusCoverage,
  listHistoryTrainers,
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
    ['focus', { focusSpellings: ['Rear naked choke'] }],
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

describe('listFocusCoverage', () => {
  it('returns when and by whom a focus was last taught', async () => {
    const database = await createHistory(
      buildTaughtClass('2027-01-04'),
      buildTaughtClass('2027-01-04', { ...BY_MARCUS, id: 'evening', startTime: '20:00' }),
      buildTaughtClass('2026-12-28'),
    );

    expect(await listFocusCoverage(database, {})).toMatchObject([
      {
        focus: 'Half guard',
        taughtCount: 3,
        lastTaughtDate: '2027-01-04',
        lastTrainerName: 'Marcus',
      },
    ]);
  });

  it('merges the spellings and aliases of a technique', async () => {
    const database = await createHistory(
      buildTaughtClass('2026-12-28', { lessonFocus: 'arm-bar' }),
      buildTaughtClass('2027-01-04', { lessonFocus: 'Juji gatame' }),
    );

    expect(await listFocusCoverage(database, {})).toMatchObject([
      { focus: 'Armbar', taughtCount: 2, lastTaughtDate: '2027-01-04' },
    ]);
  });

  it('counts every spelling and alias of the searched technique', async () => {
    const database = await createHistory(
      buildTaughtClass('2026-12-21', { lessonFocus: 'Armbar' }),
      buildTaughtClass('2026-12-28', { lessonFocus: 'arm bar' }),
      buildTaughtClass('2027-01-04', { lessonFocus: 'Juji gatame' }),
    );

    expect(await listFocusCoverage(database, { searchQuery: 'armbar' })).toMatchObject([
      { taughtCount: 3, lastTaughtDate: '2027-01-04' },
    ]);
  });

  it('lists the searched focus before more recent lessons that mention it', async () => {
    const database = await createHistory(
      buildTaughtClass('2026-12-21'),
      buildTaughtClass('2026-12-28', { lessonFocus: 'Half guard retention' }),
      buildTaughtClass('2027-01-04', { lessonFocus: 'Knee cut', lessonBody: 'From half guard' }),
    );

    const rows = await listFocusCoverage(database, { searchQuery: 'half guard' });

    expect(rows.map(({ focus }) => focus)).toEqual([
      'Half guard',
      'Half guard retention',
      'Knee cut',
    ]);
  });

  it('omits classes without a focus', async () => {
    const database = await createHistory(
      buildTaughtClass('2026-12-28', { lessonFocus: '' }),
      buildTaughtClass('2027-01-04', { lessonFocus: null }),
    );

    expect(await listFocusCoverage(database, {})).toEqual([]);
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
