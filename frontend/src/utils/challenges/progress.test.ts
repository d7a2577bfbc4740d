import { buildChallenge, buildLog, buildLogs, buildProgress } from '@test/builders/challenges';
import { buildEntryOnDay } from '@test/builders/journal';

import {
  calculateProgress,
  canApplyDelta,
  findCompletionDay,
  getChallengeStatus,
} from './progress';

const LAST_DAY = '2027-01-11';
const DAY_AFTER = '2027-01-12';
const abandonedAt = '2027-01-06T12:00:00.000Z';

describe('calculateProgress', () => {
  it('adds the journal total to the manual total', () => {
    const progress = buildProgress({ landedCounts: { '2027-01-04': 2 }, deltas: [1, 1, -1] });

    expect(progress).toMatchObject({ count: 3, manualCount: 1 });
  });

  it('never subtracts from the journal total', () => {
    expect(buildProgress({ landedCounts: { '2027-01-04': 2 }, deltas: [-1] }).count).toBe(2);
  });

  it('merges sessions and manual logs in day order', () => {
    const { events } = buildProgress({
      landedCounts: { '2027-01-06': 3, '2027-01-04': 2 },
      deltas: [1],
      targetCount: 10,
    });

    expect(events.map(({ delta }) => delta)).toEqual([2, 1, 3]);
  });

  it('omits the sessions after the one that reached the target', () => {
    expect(buildProgress({ landedCounts: { '2027-01-04': 4, '2027-01-06': 1 } }).count).toBe(4);
  });

  it('counts a session after a completion that a later −1 undid', () => {
    const logs = [...buildLogs([1, 1, 1]), buildLog({ at: '2027-01-08T12:00:00.000Z', delta: -1 })];
    const session = buildEntryOnDay('2027-01-06', { landedCount: 1 });

    expect(calculateProgress(buildChallenge(), [session], logs).count).toBe(3);
  });

  it.each([
    ['2027-01-06T19:00:00.000Z', 1],
    ['2027-01-06T18:00:00.000Z', 0],
  ])('counts a session at 18:30 with abandonedAt %s as %i', (abandonedAt, expectedCount) => {
    const { count } = buildProgress({ landedCounts: { '2027-01-06': 1 }, abandonedAt });

    expect(count).toBe(expectedCount);
  });

  it('omits a session that would take an abandoned challenge to its target', () => {
    const landedCounts = { '2027-01-04': 1, '2027-01-05': 2 };

    expect(buildProgress({ landedCounts, abandonedAt }).count).toBe(1);
  });

  it('dates a manual log in the time zone of the device', () => {
    setTimeZone('America/Los_Angeles');
    const logs = [buildLog({ at: '2027-01-06T03:00:00.000Z' })];

    expect(calculateProgress(buildChallenge(), [], logs).events[0].day).toBe('2027-01-05');
  });
});

describe('getChallengeStatus', () => {
  it.each([
    ['active', 'on the last day', {}, LAST_DAY],
    ['active', 'when the clock is before the start date', {}, '2027-01-03'],
    ['expired', 'after the last day', {}, DAY_AFTER],
    ['completed', 'at the target', { deltas: [1, 1, 1] }, LAST_DAY],
    ['completed', 'after the last day', { deltas: [1, 1, 1] }, DAY_AFTER],
    ['active', 'after the final +1 is undone', { deltas: [1, 1, 1, -1] }, LAST_DAY],
    ['abandoned', 'even at the target', { deltas: [1, 1, 1], abandonedAt }, LAST_DAY],
    ['abandoned', 'after the last day', { abandonedAt }, DAY_AFTER],
  ])('is %s %s', (expectedStatus, _description, overrides, today) => {
    expect(getChallengeStatus(buildProgress(overrides), today)).toBe(expectedStatus);
  });
});

describe('canApplyDelta', () => {
  it.each([
    [[1, -1], 'active', { deltas: [1] }, LAST_DAY],
    [[1], 'active with a manual total of 0', { landedCounts: { '2027-01-04': 2 } }, LAST_DAY],
    [[-1], 'completed', { deltas: [1, 1, 1] }, LAST_DAY],
    [[], 'completed and past the last day', { deltas: [1, 1, 1] }, DAY_AFTER],
    [[], 'expired', { deltas: [1] }, DAY_AFTER],
    [[], 'abandoned', { deltas: [1], abandonedAt }, LAST_DAY],
  ])('allows %j when %s', (expectedDeltas, _description, overrides, today) => {
    const progress = buildProgress(overrides);

    expect([1, -1].filter((delta) => canApplyDelta(progress, delta, today))).toEqual(
      expectedDeltas,
    );
  });
});

describe('findCompletionDay', () => {
  it('ignores sessions after the target was reached', () => {
    const progress = buildProgress({ landedCounts: { '2027-01-06': 3, '2027-01-08': 1 } });

    expect(findCompletionDay(progress)).toBe('2027-01-06');
  });

  it('ignores a completion that was undone', () => {
    const progress = buildProgress({ deltas: [1, 1, 1, -1], landedCounts: { '2027-01-08': 1 } });

    expect(findCompletionDay(progress)).toBe('2027-01-08');
  });
});
