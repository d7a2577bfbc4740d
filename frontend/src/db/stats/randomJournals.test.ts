import { CATEGORIES } from '@/constants/journal';
import { getWeekRange } from '@/utils/dates';
import { getMonthRange } from '@/utils/stats/months';
import { intersectRanges, STATS_PERIODS } from '@/utils/stats/ranges';
import { filterByKind, sumOutcomes } from '@/utils/stats/rankings';
import { addDays, buildRandomJournal, PARTNERS_BY_SPELLING, TODAY } from '@test/randomJournal';
import * as reference from '@test/referenceStats';
import { createTestDatabase } from '@test/testDatabase';

import { getRankings, listOutcomeTotals } from './rankingQueries';
import { getRangeStats, listDayTotals } from './statsQueries';
import { getTrendFilter, listMonthOutcomes } from './trendQueries';
import { matchesFilter } from '../journal/journalFilter';
import { deleteEntry, listEntries } from '../journal/journalQueries';
import { getPartnerStats } from '../partners/partnerQueries';
import { getRecap } from '../recap/recapQueries';

const { filterByRange, getDay, listIds, listOutcomes, sumCounts, sumField } = reference;

const MONDAY = 1;
const PARTNER_NAMES = ['Sam', 'João', 'Samir'];
const KINDS = ['submission', 'sweep', 'pass', 'takedown'];
const CASES = Array.from({ length: 20 }, (_, seed) => [seed, STATS_PERIODS[seed % 4]]);

describe.each(CASES)('journal of seed %i in %s', (seed, period) => {
  const [deletedEntry, ...allEntries] = buildRandomJournal(seed);
  let database, stats, rankings, range, entries;

  const listOpenedIds = async (filter) =>
    listIds(await listEntries(database, { condition: matchesFilter({ range, ...filter }) }));
  const filterByPartner = (name, listNames = reference.listPartners) =>
    entries.filter((entry) => listNames(entry).includes(name));
  const filterByTechnique = (name) =>
    entries.filter((entry) => reference.listTrainedNames(entry).includes(name));
  const countValue = (values, value) => values.filter((item) => item === value).length;
  const getPartnerTotal = (name) => ({
    name,
    sessionCount: filterByPartner(name).length,
    roundCount: countValue(entries.flatMap(reference.listRoundPartners), name),
  });

  beforeAll(async () => {
    database = await createTestDatabase({ journal_entry: [deletedEntry, ...allEntries] });
    await database.runTransaction((transaction) => deleteEntry(transaction, deletedEntry.id));
    stats = await getRangeStats(database, period, TODAY, MONDAY);
    range = stats.range;
    rankings = await getRankings(database, range);
    entries = filterByRange(allEntries, range);
  });

  it('counts and opens each week', async () => {
    expect(sumField(stats.weekTotals, 'sessionCount')).toBe(entries.length);
    for (const { weekStart, sessionCount } of stats.weekTotals) {
      const week = filterByRange(entries, { startDay: weekStart, endDay: addDays(weekStart, 6) });
      const ids = await listOpenedIds({ range: intersectRanges(getWeekRange(weekStart), range) });
      expect([sessionCount, ids]).toEqual([week.length, listIds(week)]);
    }
  });

  it('totals and opens each day', async () => {
    const dayTotals = await listDayTotals(database, range);
    expect(new Set(dayTotals.map(({ day }) => day))).toEqual(new Set(entries.map(getDay)));
    for (const { day, totalMinutes } of dayTotals) {
      const expected = entries.filter((entry) => getDay(entry) === day);
      const ids = await listOpenedIds({ range: { startDay: day, endDay: day } });
      expect([totalMinutes, ids]).toEqual([sumField(expected, 'durationMin'), listIds(expected)]);
    }
  });

  it('counts and opens each category', async () => {
    for (const category of CATEGORIES) {
      const expected = entries.filter((entry) => entry.category === category);
      const total = stats.categoryTotals.find((item) => item.category === category);
      expect(total?.sessionCount ?? 0).toBe(expected.length);
      expect(await listOpenedIds({ category })).toEqual(listIds(expected));
    }
  });

  it.each([undefined, 'Sam'])(
    'totals and opens each technique with partner %s',
    async (partnerName) => {
      const conditions = partnerName ? { partner: partnerName } : {};
      const totals = await listOutcomeTotals(database, { range, partnerName });
      expect(sumCounts(totals)).toEqual(sumCounts(listOutcomes(entries, conditions)));
      for (const total of totals) {
        const expected = listOutcomes(entries, { ...conditions, name: total.name });
        const ids = await listOpenedIds({
          partnerName,
          techniqueName: total.name,
          outcome: 'either',
        });
        expect(total).toMatchObject({ ...sumCounts(expected), kind: expected[0].kind });
        expect(ids).toEqual(listIds(expected));
      }
    },
  );

  it.each([
    [
      { denominator: 'round' },
      { hasRounds: true },
      (items) => items.flatMap((item) => item.rounds).length,
    ],
    [{ denominator: 'session' }, {}, (items) => items.length],
    [{ partnerName: 'João' }, { partner: 'João' }, () => null],
  ])('totals and opens each month of the trend %j', async (options, conditions, getDenominator) => {
    for (const kind of KINDS) {
      const trend = { ...options, kind, range };
      const months = await listMonthOutcomes(database, trend);
      expect(sumCounts(months)).toEqual(sumCounts(listOutcomes(entries, { ...conditions, kind })));
      for (const { month, ...counts } of months) {
        const monthEntries = entries.filter(({ startedAt }) => startedAt.startsWith(month));
        const expected = listOutcomes(monthEntries, { ...conditions, kind });
        const monthTrend = { ...trend, range: intersectRanges(getMonthRange(month), range) };
        expect(counts).toEqual({
          ...sumCounts(expected),
          denominatorCount: getDenominator(monthEntries),
        });
        expect(await listOpenedIds(getTrendFilter(monthTrend))).toEqual(listIds(expected));
      }
    }
  });

  it('ranks and opens the most trained techniques', async () => {
    const expected = [...new Set(entries.flatMap(reference.listTrainedNames))]
      .filter((name) => !['Sweep', 'Pass', 'Takedown'].includes(name))
      .sort()
      .map((name) => ({ name, sessionCount: filterByTechnique(name).length }))
      .sort((first, second) => second.sessionCount - first.sessionCount);
    expect(rankings.mostTrainedTechniques).toEqual(expected.slice(0, 5));
    for (const { name } of expected) {
      expect(await listOpenedIds({ techniqueName: name })).toEqual(
        listIds(filterByTechnique(name)),
      );
    }
  });

  it('lists every partner', () => {
    const totals = rankings.partnerTotals.map((total) => ({
      ...total,
      name: PARTNERS_BY_SPELLING[total.name],
    }));
    const expected = PARTNER_NAMES.map(getPartnerTotal).filter((total) => total.sessionCount > 0);
    expect(new Set(totals)).toEqual(new Set(expected));
  });

  it('counts and opens the sessions and rounds of each partner', async () => {
    for (const partnerName of PARTNER_NAMES) {
      const roundEntries = filterByPartner(partnerName, reference.listRoundPartners);
      const partnerStats = await getPartnerStats(database, partnerName, range);
      expect(partnerStats).toMatchObject(getPartnerTotal(partnerName));
      expect(await listOpenedIds({ partnerName })).toEqual(listIds(filterByPartner(partnerName)));
      expect(await listOpenedIds({ partnerName, hasRounds: true })).toEqual(listIds(roundEntries));
    }
  });

  it.each(['landed', 'conceded'])(
    'totals and opens each kind %s with a partner',
    async (outcome) => {
      const field = `${outcome}Count`;
      const { outcomeTotals } = await getPartnerStats(database, 'Sam', range);
      for (const kind of KINDS) {
        const expected = listOutcomes(entries, { partner: 'Sam', kind }).filter(
          (item) => item[field],
        );
        expect(sumOutcomes(filterByKind(outcomeTotals, kind))[field]).toBe(
          sumField(expected, field),
        );
        expect(await listOpenedIds({ partnerName: 'Sam', kind, outcome })).toEqual(
          listIds(expected),
        );
      }
    },
  );

  it.each(PARTNER_NAMES)('totals the submissions conceded to %s', (partner) => {
    const countConceded = (conditions) =>
      sumField(listOutcomes(entries, { ...conditions, partner }), 'concededCount');
    const total = rankings.partnerSubmissions.find(
      ({ partnerName }) => PARTNERS_BY_SPELLING[partnerName] === partner,
    );
    expect(total?.concededCount ?? 0).toBe(countConceded({ kind: 'submission' }));
    for (const { name, concededCount } of total?.submissions ?? []) {
      expect(concededCount).toBe(countConceded({ name }));
    }
  });

  it('counts and opens the competition record', async () => {
    const events = entries.filter(({ sessionType }) => sessionType === 'competition');
    const results = events.flatMap(({ rounds }) => rounds.map(({ result }) => result));
    const medals = events.map(({ medal }) => medal);
    const countValuesByKey = (keys, values) =>
      Object.fromEntries(keys.map((key) => [key, countValue(values, key)]));
    expect(rankings.competitionRecord).toEqual({
      eventCount: events.length,
      resultCounts: countValuesByKey(['win', 'loss', 'draw'], results),
      medalCounts: countValuesByKey(['gold', 'silver', 'bronze'], medals),
    });
    expect(await listOpenedIds({ sessionType: 'competition' })).toEqual(listIds(events));
  });

  it.each([
    ['month', '2026-12'],
    ['year', '2026'],
  ])('totals the recap of a %s', async (unit, prefix) => {
    const expected = allEntries.filter(({ startedAt }) => startedAt.startsWith(prefix));
    const submissions = listOutcomes(expected, { kind: 'submission' });
    const countLanded = ({ name }) => sumField(listOutcomes(expected, { name }), 'landedCount');
    const recap = await getRecap(database, { unit, month: '2026-12' });
    expect(recap).toMatchObject({
      sessionCount: expected.length,
      totalMinutes: sumField(expected, 'durationMin'),
      roundCount: expected.flatMap(({ rounds }) => rounds).length,
      landedSubmissionCount: sumField(submissions, 'landedCount'),
      trainingDays: [...new Set(expected.map(getDay))].sort().map((day) => ({ day })),
      topSubmission: { landedCount: Math.max(...submissions.map(countLanded)) },
    });
    expect(countLanded(recap.topSubmission)).toBe(recap.topSubmission.landedCount);
  });
});
