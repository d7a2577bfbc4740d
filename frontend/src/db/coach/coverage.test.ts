import { POSITION_VARIANTS } from '@/constants/coach';
import { listPositionGaps } from '@/utils/coach/coverage';
import { buildTaughtClass, MARCUS } from '@test/builders/coach';
import { buildTechniqueNote } from '@test/builders/techniques';
import { createTestDatabase } from '@test/testDatabase';

import { getHistoryPage, listCoverage } from './historyQueries';

const BY_MARCUS = { trainerId: MARCUS.id, trainerName: MARCUS.name };

const createHistory = (...records) => createTestDatabase({ taught_class: records });
const buildLesson = (date, overrides = {}) =>
  buildTaughtClass(date, { lessonTitle: 'Week 1', ...overrides });

it('returns when and by whom a focus was last taught', async () => {
  const database = await createHistory(
    buildLesson('2027-01-04'),
    buildLesson('2027-01-04', { ...BY_MARCUS, id: 'evening', startTime: '20:00' }),
    buildLesson('2026-12-28'),
  );

  expect(await listCoverage(database, {})).toMatchObject([
    {
      name: 'Half guard',
      taughtCount: 3,
      lastTaughtDate: '2027-01-04',
      lastTrainerName: 'Marcus',
    },
  ]);
});

it('merges the spellings and aliases of a technique', async () => {
  const database = await createHistory(
    buildLesson('2026-12-28', { lessonFocus: 'arm-bar' }),
    buildLesson('2027-01-04', { lessonFocus: 'Juji gatame' }),
  );

  expect(await listCoverage(database, {})).toMatchObject([
    { name: 'Armbar', taughtCount: 2, lastTaughtDate: '2027-01-04' },
  ]);
});

it('counts every spelling and alias of the searched technique', async () => {
  const database = await createHistory(
    buildLesson('2026-12-21', { lessonFocus: 'Armbar' }),
    buildLesson('2026-12-28', { lessonFocus: 'arm bar' }),
    buildLesson('2027-01-04', { lessonFocus: 'Juji gatame' }),
  );

  expect(await listCoverage(database, { searchQuery: 'armbar' })).toMatchObject([
    { taughtCount: 3, lastTaughtDate: '2027-01-04' },
  ]);
});

it('lists the searched focus before more recent lessons that mention it', async () => {
  const database = await createHistory(
    buildLesson('2026-12-21'),
    buildLesson('2026-12-28', { lessonFocus: 'Deep half guard' }),
    buildLesson('2027-01-04', { lessonFocus: 'Knee cut', lessonBody: 'From half guard' }),
  );

  const rows = await listCoverage(database, { searchQuery: 'half guard' });

  expect(rows.map(({ name }) => name)).toEqual(['Half guard', 'Deep half guard', 'Knee cut']);
});

it('omits lessons that name no technique', async () => {
  const database = await createHistory(
    buildLesson('2026-12-28', { lessonFocus: '' }),
    buildLesson('2027-01-04', { lessonFocus: null }),
  );

  expect(await listCoverage(database, {})).toEqual([]);
});

it('counts a technique that only the title names', async () => {
  const database = await createHistory(
    buildLesson('2026-12-28'),
    buildLesson('2027-01-04', { ...BY_MARCUS, lessonTitle: 'Half guard sweeps', lessonFocus: '' }),
  );

  expect(await listCoverage(database, {})).toContainEqual({
    name: 'Half guard',
    taughtCount: 2,
    lastTaughtDate: '2027-01-04',
    lastTrainerName: 'Marcus',
  });
});

it('counts a class once when its title and focus name one technique', async () => {
  const database = await createHistory(buildLesson('2027-01-04', { lessonTitle: 'Half guard' }));

  expect(await listCoverage(database, {})).toMatchObject([{ taughtCount: 1 }]);
});

it('counts a position’s escapes towards that position', async () => {
  const database = await createHistory(
    buildLesson('2027-01-04', { lessonTitle: 'Side control escapes', lessonFocus: '' }),
  );

  expect(await listCoverage(database, {})).toMatchObject([
    { name: 'Side control escape' },
    { name: 'Side control' },
  ]);
});

it.each(Object.entries(POSITION_VARIANTS))(
  'counts each variant towards %s',
  async (name, variants) => {
    const database = await createHistory(
      ...variants.map((lessonFocus) => buildLesson('2027-01-04', { id: lessonFocus, lessonFocus })),
    );

    expect(await listCoverage(database, {})).toContainEqual(
      expect.objectContaining({ name, taughtCount: variants.length }),
    );
  },
);

describe('a custom technique in a title', () => {
  const createDatabase = () =>
    createTestDatabase({
      technique_note: [buildTechniqueNote('Wombat lock')],
      taught_class: [
        buildLesson('2027-01-04', { lessonTitle: 'Wombat lock entries', lessonFocus: '' }),
      ],
    });

  it('is counted', async () => {
    expect(await listCoverage(await createDatabase(), {})).toMatchObject([{ name: 'Wombat lock' }]);
  });

  it('selects its class', async () => {
    expect(await getHistoryPage(await createDatabase(), { technique: 'Wombat lock' })).toHaveLength(
      1,
    );
  });
});

it('counts a focus that the catalogue lacks', async () => {
  const database = await createHistory(
    buildLesson('2027-01-04', { lessonFocus: 'Tournament rules' }),
  );

  expect(await listCoverage(database, {})).toMatchObject([{ name: 'Tournament rules' }]);
});

it('lists the positions that were never taught before those taught longest ago', async () => {
  const database = await createHistory(
    buildLesson('2027-01-04'),
    buildLesson('2026-12-28', { lessonFocus: 'Mount' }),
  );

  expect(listPositionGaps(await listCoverage(database, {})).slice(-3)).toMatchObject([
    { lastTaughtDate: null },
    { name: 'Mount', lastTaughtDate: '2026-12-28' },
    { name: 'Half guard', lastTaughtDate: '2027-01-04' },
  ]);
});
