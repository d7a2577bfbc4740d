import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';

import { BELTS } from '@/constants/coach';
import { createSeededRandom } from '@dev/sample/seededRandom';
import { buildBreak, buildPromotion } from '@test/builders/belt';
import { buildChallenge, CHALLENGE_ID } from '@test/builders/challenges';
import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';
import { createTestDatabase } from '@test/testDatabase';
import { TIME_ZONES } from '@test/timeZones';

import { findCurrentRank, getBeltOverview, getLifetimeStats } from './beltQueries';
import { findChallengeProgress } from '../challenges/challengeQueries';
import { deleteEntry, getJournalTotal } from '../journal/journalQueries';

/** Consecutive days from Sunday 5 January 2025. The last one is tomorrow. */
const DAYS = range(400).map((index) =>
  new Date(Date.UTC(2025, 0, 5 + index)).toISOString().slice(0, 10),
);
const TODAY = DAYS.at(-2);
const TIMES = ['T00:10:00+13:00', 'T18:30:00+00:00', 'T23:50:00-08:00'];
const MILESTONE_HOURS = [10, 25, 50, 100, 250, 500, 750, 1000, 1500];

const getDay = ({ startedAt }) => startedAt.slice(0, 10);
const sumMinutes = (entries) => sumBy(entries, ({ durationMin }) => durationMin);
const sumEntries = (entries) => ({
  sessionCount: entries.length,
  totalMinutes: sumMinutes(entries),
});

function drawEntry({ drawItem, drawBoolean }) {
  const drawTechniques = () => [
    buildTechnique(drawItem(['Armbar', 'Kimura']), { landedCount: drawItem([0, 1, 2]) }),
  ];
  return buildEntry({
    startedAt: drawItem(DAYS) + drawItem(TIMES),
    durationMin: drawItem([45, 60, 90, 600]),
    sessionType: drawBoolean(0.1) ? 'competition' : 'class',
    techniques: drawTechniques(),
    rounds: range(drawItem([0, 1, 4])).map(() =>
      buildRound(drawItem(['Sam', 'Zoë', null]), drawTechniques()),
    ),
  });
}

function drawHistory(seed) {
  const random = createSeededRandom(seed * 7919);
  const { drawItem, drawBoolean } = random;
  let rankIndex = drawItem([0, 1, 5, 7]);
  const promotions = range(drawItem([1, 4, 7]))
    .map(() => drawItem(DAYS.slice(0, -1)))
    .sort()
    .map((date) => {
      const promotion = buildPromotion(date, BELTS[Math.floor(rankIndex / 5)], rankIndex % 5);
      rankIndex += drawItem([1, 2]);
      return promotion;
    });
  const breaks = range(drawItem([0, 5, 25])).map(() => {
    const startIndex = drawItem(range(DAYS.length));
    const endDate = drawBoolean(0.5) ? DAYS[startIndex + drawItem([0, 6, 30])] : null;
    return buildBreak(DAYS[startIndex], endDate);
  });
  return {
    promotions,
    breaks,
    entries: range(drawItem([5, 50, 140])).map(() => drawEntry(random)),
    deletedEntries: range(5).map(() => drawEntry(random)),
    earlierMatMinutes: drawItem([0, 600, 14_000]),
    weekStartsOn: drawItem([0, 1, 6]),
  };
}

function isBreakDay({ breaks, entries }, day) {
  return breaks.some(({ startDate, endDate }) => {
    if (day < startDate) return false;
    if (endDate) return day <= endDate;
    return !entries.some((entry) => getDay(entry) > startDate && getDay(entry) <= day);
  });
}

/** Writes "x" for a trained week and "-" for a missed one, then measures the runs of "x". */
function calculateExpectedStreaks(history) {
  let weekMarks = '';
  for (let index = history.weekStartsOn - 7; index < DAYS.length - 1; index += 7) {
    const days = DAYS.slice(Math.max(index, 0), index + 7);
    if (history.entries.some((entry) => days.includes(getDay(entry)))) weekMarks += 'x';
    else if (!days.some((day) => day === TODAY || isBreakDay(history, day))) weekMarks += '-';
  }
  const lengths = weekMarks.split('-').map(({ length }) => length);
  return { currentWeekCount: lengths.at(-1), bestWeekCount: Math.max(...lengths) };
}

describe.each(range(1, 25))('the history of seed %i', (seed) => {
  const history = drawHistory(seed);
  const { entries, deletedEntries, promotions, earlierMatMinutes } = history;
  const findPromotion = (entry) => promotions.findLast(({ date }) => date <= getDay(entry));
  const listRankEntries = ({ id }) => entries.filter((entry) => findPromotion(entry)?.id === id);
  const listEvents = (type) => overview.events.filter((event) => event.type === type).reverse();
  let database;
  let overview;

  beforeAll(async () => {
    setTimeZone(TIME_ZONES[seed % TIME_ZONES.length]);
    database = await createTestDatabase({
      journal_entry: [...entries, ...deletedEntries],
      promotion: promotions,
      training_break: history.breaks,
      preference: ['earlierMatMinutes', 'weekStartsOn'].map((id) => ({ id, value: history[id] })),
      challenge: [buildChallenge({ startDate: DAYS[100], days: 200, targetCount: 1000 })],
    });
    for (const { id } of deletedEntries) {
      await database.runTransaction((transaction) => deleteEntry(transaction, id));
    }
    overview = await getBeltOverview(database, TODAY);
  });

  it('has the sessions and minutes at each rank', () => {
    expect(listEvents('promotion').map(({ period }) => period)).toMatchObject(
      promotions.map((promotion) => sumEntries(listRankEntries(promotion))),
    );
  });

  it('has the sessions and minutes at each belt', () => {
    const [{ belt: firstBelt, stripeCount }] = promotions;
    const startsAtWhite = firstBelt === 'white' || (firstBelt === 'blue' && stripeCount === 0);
    const getBelt = (entry) => findPromotion(entry)?.belt ?? (startsAtWhite ? 'white' : null);
    const heldBelts = [...entries.map(getBelt), ...promotions.map(({ belt }) => belt)];
    const expectedPeriods = [null, ...BELTS]
      .filter((belt) => heldBelts.includes(belt))
      .map((belt) => ({ belt, ...sumEntries(entries.filter((entry) => getBelt(entry) === belt)) }));

    expect(overview.beltPeriods).toMatchObject(expectedPeriods.reverse());
  });

  it('opens the sessions that each period counts', async () => {
    const rankPeriods = listEvents('promotion').flatMap((event) => [
      event.period,
      event.previousPeriod,
    ]);

    for (const period of [...overview.beltPeriods, ...rankPeriods.filter(Boolean)]) {
      expect(period).toMatchObject(await getJournalTotal(database, { range: period.range }));
    }
  });

  it('has the sessions since the last promotion', async () => {
    const { sessionCount } = await findCurrentRank(database);

    expect(sessionCount).toBe(listRankEntries(promotions.at(-1)).length);
  });

  it('has the same lifetime minutes on Belt and Stats', async () => {
    const { totalMinutes } = await getLifetimeStats(database, TODAY);
    const expectedMinutes = earlierMatMinutes + sumMinutes(entries);

    expect([overview.lifetimeMinutes, totalMinutes]).toEqual([expectedMinutes, expectedMinutes]);
  });

  it('has each milestone on the day that reached it', () => {
    const sumMinutesUntil = (day) =>
      earlierMatMinutes + sumMinutes(entries.filter((entry) => getDay(entry) <= day));
    const expectedMilestones = MILESTONE_HOURS.filter((hours) => hours * 60 > earlierMatMinutes)
      .map((hours) => ({ hours, day: DAYS.find((day) => sumMinutesUntil(day) >= hours * 60) }))
      .filter(({ day }) => day);

    expect(listEvents('milestone')).toMatchObject(expectedMilestones);
  });

  it('has each competition in day order', () => {
    const competitions = entries.filter(({ sessionType }) => sessionType === 'competition');

    expect(listEvents('competition').map(({ day }) => day)).toEqual(
      competitions.map(getDay).sort(),
    );
  });

  it('has the streaks across breaks', async () => {
    expect(await getLifetimeStats(database, TODAY)).toMatchObject(
      calculateExpectedStreaks(history),
    );
  });

  it('has the count of a challenge from sessions and rounds', async () => {
    const armbars = entries
      .filter((entry) => getDay(entry) >= DAYS[100] && getDay(entry) <= DAYS[300])
      .flatMap((entry) => [entry, ...entry.rounds].flatMap(({ techniques }) => techniques))
      .filter(({ name }) => name === 'Armbar');

    const { count } = await findChallengeProgress(database, CHALLENGE_ID);

    expect(count).toBe(sumBy(armbars, ({ landedCount }) => landedCount));
  });
});
