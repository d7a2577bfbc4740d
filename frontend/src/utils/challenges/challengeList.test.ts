import { buildProgress } from '@test/builders/challenges';

import {
  buildChallengeListItems,
  findFeaturedChallenge,
  listNewCompletions,
} from './challengeList';

const TODAY = '2027-01-08';
const active = buildProgress({ id: 'active-id' });
const completed = buildProgress({ id: 'completed-id', deltas: [1, 1, 1] });
const expired = buildProgress({ id: 'expired-id', startDate: '2026-12-01' });

function listItemKeys(openChallenges, closedChallenges) {
  const items = buildChallengeListItems({ openChallenges, totalCount: 3 }, closedChallenges, TODAY);
  return items.map(({ key }) => key);
}

describe('buildChallengeListItems', () => {
  it('lists a completed challenge that is still open first among the finished', () => {
    expect(listItemKeys([completed, active], [expired])).toEqual([
      'active',
      'active-id',
      'finished',
      'completed-id',
      'expired-id',
    ]);
  });

  it('lists a challenge once while both queries hold it', () => {
    expect(listItemKeys([expired], [expired])).toEqual(['finished', 'expired-id']);
  });

  it('counts finished challenges whose page is not loaded', () => {
    const overview = { openChallenges: [active], totalCount: 40 };

    expect(buildChallengeListItems(overview, [expired], TODAY)).toContainEqual(
      expect.objectContaining({ title: 'Finished', challengeCount: 39 }),
    );
  });
});

describe('findFeaturedChallenge', () => {
  it('prefers a completion that has not been celebrated', () => {
    expect(findFeaturedChallenge([active, completed], [], TODAY)).toBe(completed);
  });

  it('skips a celebrated completion', () => {
    expect(findFeaturedChallenge([completed, active], ['completed-id'], TODAY)).toBe(active);
  });
});

describe('listNewCompletions', () => {
  it('lists a challenge that has reached its target', () => {
    const incomplete = buildProgress({ id: 'completed-id', deltas: [1, 1] });

    expect(listNewCompletions([active, incomplete], [active, completed], TODAY)).toEqual([
      completed.challenge,
    ]);
  });

  it('omits a challenge that was already completed', () => {
    expect(listNewCompletions([completed], [completed], TODAY)).toEqual([]);
  });

  it('omits a challenge that is completed when it is first loaded', () => {
    expect(listNewCompletions([], [completed], TODAY)).toEqual([]);
  });
});
