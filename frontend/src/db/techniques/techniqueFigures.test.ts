// Compares each figure of a technique's page, and the sessions it opens, with a plain calculation.
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { PAGE_SIZE } from '@/constants/limits';
import { addDaysToDay } from '@/utils/dates';
import { getMonthRange, listMonths } from '@/utils/stats/months';
import { createSeededRandom } from '@dev/sample/seededRandom';
import { buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { buildTechniqueNote } from '@test/builders/techniques';
import { createTestDatabase } from '@test/testDatabase';

import {
  getTechniqueEntryPage,
  getTechniqueSummary,
  listLibraryTechniques,
  listMonthSessionCounts,
} from './techniqueQueries';
import { matchesFilter } from '../journal/journalFilter';
import { deleteEntry, listEntries } from '../journal/journalQueries';
import { listMonthOutcomes } from '../stats/trendQueries';

const TODAY = '2027-01-08';
const SPELLINGS = {
  Triangle: ['Triangle', 'triangles', 'sankaku jime'],
  'Arm triangle': ['arm triangle'],
  'Knee cut': ['Knee cut', 'knee slice'],
  'Half guard': ['half-guard'],
  Houdini: ['Houdini', 'houdini'],
};

const random = createSeededRandom(7);
const drawSpelling = () => random.drawItem(Object.values(SPELLINGS).flat());
const drawList = (drawItem) => Array.from({ length: random.drawItem([0, 1, 2]) }, drawItem);
const drawTechnique = () =>
  buildTechnique(drawSpelling(), {
    landedCount: random.drawItem([0, 0, 1, 3]),
    concededCount: random.drawItem([0, 0, 2]),
  });

// Newest first, two a day.
const [DELETED_ENTRY, ...ENTRIES] = range(240).map((index) =>
  buildEntryOnDay(addDaysToDay(TODAY, -3 * Math.floor(index / 2)), {
    id: `entry-${999 - index}`,
    notes: drawList(() => `Worked on the ${drawSpelling()}.`).join(' '),
    partner: random.drawItem([null, 'Sam']),
    techniques: drawList(drawTechnique),
    rounds: drawList(() =>
      buildRound(random.drawItem([null, 'Sam', 'Zoë']), drawList(drawTechnique)),
    ),
  }),
);

const listIds = (entries) => entries.map(({ id }) => id);
let database;

beforeAll(async () => {
  database = await createTestDatabase({
    technique_note: [buildTechniqueNote('Houdini', { kind: 'escape' })],
    journal_entry: [DELETED_ENTRY, ...ENTRIES],
  });
  await database.runTransaction((transaction) => deleteEntry(transaction, DELETED_ENTRY.id));
});

describe.each(Object.entries(SPELLINGS))('%s', (techniqueName, spellings) => {
  const listLoggedTechniques = (entry) =>
    [entry, ...entry.rounds]
      .flatMap(({ techniques }) => techniques)
      .filter(({ name }) => spellings.includes(name));
  const sumCounts = (entries, outcome) =>
    sumBy(entries.flatMap(listLoggedTechniques), (technique) => technique[`${outcome}Count`]);
  const expectedEntries = ENTRIES.filter(
    (entry) =>
      listLoggedTechniques(entry).length > 0 ||
      spellings.some((spelling) => entry.notes.includes(`the ${spelling}.`)),
  );
  const listMonthEntries = (month) =>
    expectedEntries.filter(({ startedAt }) => startedAt.startsWith(month));
  let summary;

  function listOpenedEntries(conditions = {}) {
    const filter = { techniqueName, kind: summary.kind, range: summary.span, ...conditions };
    return listEntries(database, { condition: matchesFilter(filter) });
  }

  beforeAll(async () => {
    summary = await getTechniqueSummary(database, techniqueName, TODAY);
  });

  it('counts each session once', () => {
    expect(summary.sessionCount).toBe(expectedEntries.length);
  });

  it('opens those sessions', async () => {
    expect(listIds(await listOpenedEntries())).toEqual(listIds(expectedEntries));
  });

  it('pages through those sessions', async () => {
    const pages = await Promise.all(
      range(0, ENTRIES.length, PAGE_SIZE).map((offset) =>
        getTechniqueEntryPage(database, techniqueName, offset),
      ),
    );

    expect(listIds(pages.flat())).toEqual(listIds(expectedEntries));
  });

  it.each(['landed', 'conceded'])('sums the %s counts of sessions and rounds', (outcome) => {
    expect(summary[`${outcome}Count`]).toBe(sumCounts(ENTRIES, outcome));
  });

  it.each(['landed', 'conceded'])('opens the sessions with a %s count', async (outcome) => {
    const countedEntries = ENTRIES.filter((entry) => sumCounts([entry], outcome) > 0);

    expect(listIds(await listOpenedEntries({ outcome }))).toEqual(listIds(countedEntries));
  });

  it('counts and opens the sessions of the last 28 days', async () => {
    const { length } = expectedEntries.filter(({ startedAt }) => startedAt >= '2026-12-12');

    expect(summary.recentSessionCount).toBe(length);
    expect(await listOpenedEntries({ range: summary.recentRange })).toHaveLength(length);
  });

  it('counts and opens the sessions of each month', async () => {
    const counts = await listMonthSessionCounts(database, techniqueName, summary.span);

    expect(sumBy(counts, ({ sessionCount }) => sessionCount)).toBe(expectedEntries.length);
    for (const { month, sessionCount } of counts) {
      expect(listMonthEntries(month)).toHaveLength(sessionCount);
      expect(await listOpenedEntries({ range: getMonthRange(month) })).toHaveLength(sessionCount);
    }
  });

  it('sums the outcomes of each month', async () => {
    const trend = { techniqueName, kind: summary.kind, range: summary.span };

    expect(await listMonthOutcomes(database, trend)).toMatchObject(
      listMonths(summary.span).map((month) => ({
        landedCount: sumCounts(listMonthEntries(month), 'landed'),
        concededCount: sumCounts(listMonthEntries(month), 'conceded'),
      })),
    );
  });

  it('was last trained on the day of its newest session', async () => {
    const library = await listLibraryTechniques(database);

    expect(library.find(({ name }) => name === techniqueName).lastDay).toBe(
      expectedEntries[0].startedAt.slice(0, 10),
    );
  });
});
