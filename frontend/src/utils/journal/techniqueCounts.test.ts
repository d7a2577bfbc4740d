import { MAX_SUBMISSION_COUNT, MAX_TECHNIQUES_PER_ENTRY } from '@/constants/limits';
import { buildEntry, buildRound, buildTechnique } from '@test/builders/journal';

import {
  addTechnique,
  incrementCount,
  listTechniqueBadges,
  suggestTechniqueNames,
  sumEntryTechniques,
} from './techniqueCounts';

const FULL_LIST = Array.from({ length: MAX_TECHNIQUES_PER_ENTRY }, (_item, index) =>
  buildTechnique(`Move ${index}`),
);

describe('addTechnique', () => {
  it('ignores another spelling of a listed technique', () => {
    const techniques = [buildTechnique('Rear naked choke')];

    expect(addTechnique(techniques, 'RNC')).toEqual(techniques);
  });

  it('ignores a technique past the limit', () => {
    expect(addTechnique(FULL_LIST, 'Armbar')).toEqual(FULL_LIST);
  });
});

describe('incrementCount', () => {
  it('appends a missing technique', () => {
    expect(incrementCount([], 'Pass', 'concededCount')).toEqual([
      buildTechnique('Pass', { concededCount: 1 }),
    ]);
  });

  it('stops at the limit', () => {
    const techniques = [buildTechnique('Armbar', { landedCount: MAX_SUBMISSION_COUNT })];

    expect(incrementCount(techniques, 'Armbar', 'landedCount')).toEqual(techniques);
  });
});

it('sums the counts of an entry and its rounds across spellings', () => {
  const entry = buildEntry({
    techniques: [buildTechnique('Armbar', { landedCount: 1 })],
    rounds: [buildRound('Sam', [buildTechnique('arm bar', { landedCount: 2, concededCount: 1 })])],
  });

  expect(sumEntryTechniques(entry)).toEqual([
    buildTechnique('Armbar', { landedCount: 3, concededCount: 1 }),
  ]);
});

describe('suggestTechniqueNames', () => {
  it('omits the techniques that the entry or a round logs', () => {
    const entry = buildEntry({
      notes: 'Knee slice, then a kimura and an arm bar',
      techniques: [buildTechnique('Kimura')],
      rounds: [buildRound('Sam', [buildTechnique('Armbar', { landedCount: 1 })])],
    });

    expect(suggestTechniqueNames(entry)).toEqual(['Knee cut']);
  });

  it('suggests nothing for a full list', () => {
    expect(suggestTechniqueNames(buildEntry({ notes: 'Kimura', techniques: FULL_LIST }))).toEqual(
      [],
    );
  });
});

it('orders badges as landed, conceded, drilled and general', () => {
  const badges = listTechniqueBadges([
    buildTechnique('Sweep', { landedCount: 1 }),
    buildTechnique('Knee cut'),
    buildTechnique('Armbar', { landedCount: 2, concededCount: 1 }),
  ]);

  expect(badges.map(({ label }) => label)).toEqual([
    '+2 Armbar',
    '−1 Armbar',
    'Knee cut',
    '+1 Sweep',
  ]);
});
