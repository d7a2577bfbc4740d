import { buildRound } from '@test/builders/journal';

import { listOutcomeNames, listRoundPartnerNames } from './rounds';

it('appends the session’s new partners without moving the recent ones', () => {
  const values = { partner: 'Ana', rounds: [buildRound('zoe'), buildRound('Helio')] };

  expect(listRoundPartnerNames(['Sam', 'Zoë'], values)).toEqual(['Sam', 'Zoë', 'Ana', 'Helio']);
});

describe('listOutcomeNames', () => {
  const sources = { pickedNames: [], recentSubmissionNames: ['Kimura'], usedNames: [] };

  it('completes the recent submissions with common ones and the general names', () => {
    expect(listOutcomeNames(sources)).toEqual([
      'Kimura',
      'Armbar',
      'Triangle',
      'Sweep',
      'Pass',
      'Takedown',
    ]);
  });

  it('includes a technique that another round has', () => {
    expect(listOutcomeNames({ ...sources, usedNames: ['Leg drag'] })).toContain('Leg drag');
  });
});
