import { buildBreak, buildPromotion } from '@test/builders/belt';
import { buildEntryOnDay, buildRound } from '@test/builders/journal';

import { describeTimelineEvent, formatElapsedTime, formatMatTime } from './beltText';
import { resolveBreak } from './breaks';
import { buildBeltOverview } from './timeline';

const TODAY = '2026-12-31';
const EMPTY_HISTORY = {
  promotions: [],
  breaks: [],
  competitions: [],
  dayTotals: [],
  earlierMatMinutes: 0,
};

function describeLatestEvent(history) {
  const { events } = buildBeltOverview({ ...EMPTY_HISTORY, ...history }, TODAY);
  const { title, subtitle } = describeTimelineEvent(events[0], TODAY);
  return `${title}: ${subtitle}`;
}

it.each([
  ['2026-12-31', 'less than a day'],
  ['2026-12-19', '12 days'],
  ['2026-07-15', '5 months'],
  ['2025-12-31', '1 year'],
  ['2025-09-04', '1 year 3 months'],
])('formats the time since %s as "%s"', (startDay, expectedText) => {
  expect(formatElapsedTime(startDay, TODAY)).toBe(expectedText);
});

it.each([
  [0, '0 h'],
  [45, '45m'],
  [179, '2 h'],
])('formats %i minutes of mat time as "%s"', (totalMinutes, expectedText) => {
  expect(formatMatTime(totalMinutes)).toBe(expectedText);
});

it.each([
  ['white', 1, 'First stripe: Oct 6 · after 2 sessions'],
  ['blue', 0, 'Blue belt: Oct 6 · after 3 h at white'],
  ['purple', 2, 'Purple, 2 stripes: Oct 6 · after 2 sessions'],
])('describes a first promotion to %s %i as "%s"', (belt, stripeCount, expectedText) => {
  const promotions = [buildPromotion('2026-10-06', belt, stripeCount)];
  const dayTotals = [{ day: '2026-03-01', sessionCount: 2, totalMinutes: 180 }];

  expect(describeLatestEvent({ promotions, dayTotals })).toBe(expectedText);
});

it('gives the time at a belt that has no logged session', () => {
  const promotions = [buildPromotion('2024-10-06', 'blue'), buildPromotion('2026-10-06', 'purple')];

  expect(describeLatestEvent({ promotions })).toBe('Purple belt: Oct 6 · after 2 years at blue');
});

it.each([
  ['3 weeks off: Jul 2 – Jul 23 · Knee', buildBreak('2026-07-02', '2026-07-23', 'Knee'), null],
  ['5 months off: Jul 2 – Dec 1', buildBreak('2026-07-02', '2026-12-01'), null],
  ['9 days off: Jul 2 – Jul 10', buildBreak('2026-07-02'), '2026-07-11'],
  ['1 day off: Jul 2', buildBreak('2026-07-02', '2026-06-01'), null],
  ['On a break: From Jul 2', buildBreak('2026-07-02'), null],
  ['Planned break: From Feb 1, 2027', buildBreak('2027-02-01'), null],
])('describes a break as "%s"', (expectedText, trainingBreak, nextSessionDay) => {
  const breaks = [resolveBreak(trainingBreak, nextSessionDay, TODAY)];

  expect(describeLatestEvent({ breaks })).toBe(expectedText);
});

it.each([
  ['silver', 'Winter Open', 'Silver at Winter Open'],
  ['gold', null, 'Gold medal'],
  [null, null, 'Competition'],
])('formats the title for medal %s and eventName %s as "%s"', (medal, eventName, expectedTitle) => {
  const rounds = [buildRound(null, [], 'win')];
  const entry = buildEntryOnDay('2026-12-19', {
    sessionType: 'competition',
    medal,
    eventName,
    rounds,
  });

  expect(describeLatestEvent({ competitions: [entry] })).toBe(`${expectedTitle}: Dec 19 · 1 win`);
});
