import { buildEntry, buildEntryOnDay, buildTechnique } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';
import { TIME_ZONES } from '@test/timeZones';

import { getRankings, listOutcomeTotals, listPartnerTotals } from './rankingQueries';
import { getRangeStats, listWeekTotals } from './statsQueries';

const TODAY = '2027-01-08';
const SUNDAY = 0;
const MONDAY = 1;
const JANUARY = { startDay: '2027-01-01', endDay: '2027-01-31' };

const createJournal = (entries) => createTestDatabase({ journal_entry: entries });

async function getStatsOfDays(period, days) {
  const database = await createJournal(days.map((day) => buildEntryOnDay(day)));
  return getRangeStats(database, period, TODAY, MONDAY);
}

it('returns no stats for an empty journal', async () => {
  expect(await getStatsOfDays('all_time', [])).toBeNull();
});

it('splits the current and previous range at the first of the 28 days', async () => {
  const days = ['2026-11-13', '2026-11-14', '2026-12-11', '2026-12-12', '2027-01-01', TODAY];

  expect(await getStatsOfDays('4_weeks', days)).toMatchObject({
    total: { sessionCount: 3, totalMinutes: 180 },
    previousTotal: { sessionCount: 2, totalMinutes: 120 },
  });
});

it('counts an entry dated tomorrow', async () => {
  expect((await getStatsOfDays('4_weeks', ['2027-01-09'])).total.sessionCount).toBe(1);
});

it.each([
  ['2026-11-14', { sessionCount: 1, totalMinutes: 60 }],
  ['2026-11-15', null],
  [TODAY, null],
])('gives a journal that starts on %s the previous total %j', async (firstDay, expectedTotal) => {
  expect((await getStatsOfDays('4_weeks', [firstDay])).previousTotal).toEqual(expectedTotal);
});

it.each([
  ['2027-01-04', 'all_time'],
  ['2026-10-10', 'all_time'],
  ['2026-10-09', '3_months'],
])('gives a journal that starts on %s the default period %s', async (firstDay, expectedPeriod) => {
  expect((await getStatsOfDays(null, [firstDay])).period).toBe(expectedPeriod);
});

it('counts only the days in range of a partial first week', async () => {
  expect((await getStatsOfDays('4_weeks', ['2026-12-11', '2026-12-12'])).weekTotals).toEqual([
    { weekStart: '2026-12-07', sessionCount: 1, totalMinutes: 60 },
  ]);
});

it.each(TIME_ZONES)('keeps Monday 07:00 in Tokyo in its week when read in %s', async (timeZone) => {
  setTimeZone(timeZone);
  const database = await createJournal([buildEntry({ startedAt: '2027-01-04T07:00:00+09:00' })]);

  expect(await listWeekTotals(database, MONDAY)).toMatchObject([{ weekStart: '2027-01-04' }]);
});

it.each([
  [MONDAY, '2026-12-28'],
  [SUNDAY, '2027-01-03'],
])('groups a Sunday by weekStartsOn = %i', async (weekStartsOn, weekStart) => {
  const database = await createJournal([buildEntryOnDay('2027-01-03')]);

  expect(await listWeekTotals(database, weekStartsOn)).toMatchObject([{ weekStart }]);
});

it('totals a submission across its aliases', async () => {
  const database = await createJournal([
    buildEntry({ techniques: [buildTechnique('RNC', { landedCount: 2 })] }),
    buildEntry({ techniques: [buildTechnique('mata leão', { landedCount: 1, concededCount: 4 })] }),
  ]);

  expect(await listOutcomeTotals(database, { range: JANUARY })).toMatchObject([
    { name: 'Rear naked choke', landedCount: 3, concededCount: 4 },
  ]);
});

it('omits a submission that was only drilled', async () => {
  const database = await createJournal([buildEntry({ techniques: [buildTechnique('Armbar')] })]);

  expect(await listOutcomeTotals(database, { range: JANUARY })).toEqual([]);
});

it('totals each partner under the latest spelling', async () => {
  const database = await createJournal([
    buildEntryOnDay('2027-01-04', { partner: 'joao' }),
    buildEntryOnDay('2027-01-05', { partner: 'Sam, João' }),
  ]);

  expect(await listPartnerTotals(database, JANUARY)).toMatchObject([
    { name: 'João', sessionCount: 2 },
    { name: 'Sam', sessionCount: 1 },
  ]);
});

it('ranks partners and their submissions by concededCount', async () => {
  const buildConceded = (name, concededCount) => buildTechnique(name, { concededCount });
  const database = await createJournal([
    buildEntry({ partner: 'Sam, Priya' }),
    buildEntry({
      partner: 'Sam',
      techniques: [buildConceded('Kimura', 2), buildConceded('Pass', 9)],
    }),
    buildEntry({
      partner: 'Marcus',
      techniques: [buildConceded('Armbar', 1), buildConceded('Triangle', 2)],
    }),
  ]);

  expect((await getRankings(database, JANUARY)).partnerSubmissions).toMatchObject([
    { partnerName: 'Marcus', submissions: [{ name: 'Triangle' }, { name: 'Armbar' }] },
    { partnerName: 'Sam', submissions: [{ name: 'Kimura' }] },
  ]);
});
