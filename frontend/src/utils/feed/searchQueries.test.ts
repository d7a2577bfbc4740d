import { TECHNIQUE_CATALOGUE } from '@/constants/techniques';

import { createVideoMatcher } from './searchMatcher';
import { buildDefenceSearchText, buildSearchQueries } from './searchQueries';

function isTitleFound(searchText, title) {
  return createVideoMatcher(buildSearchQueries(searchText))({ title, channelName: 'Mat Notes' });
}

it.each([
  ['darce', "D'Arce or anaconda?"],
  ['D’Arce choke', 'Darce details'],
  ['nogi', 'No-Gi passing'],
  ['no gi', 'Nogi passing'],
  ['half-guard', 'Half guard knee shield'],
  ['heelhook', 'Heel hook defence'],
  ['armbars', 'Arm bar from mount'],
  ['RNC', 'Rear naked choke'],
  ['knee slice', 'Knee cut basics'],
  ['kimora', 'Kimura trap'],
  ['butterfly', 'Butterfly sweep'],
  ['easy juji gatame from full guard', 'Closed guard: an easy armbar from a collar grip'],
  ['mount escapes', 'How to escape the mount'],
  ['stretches', 'A stretch for the neck'],
  ['hip', 'Tight hips'],
  ['arm', 'Armbar details'],
  ['gua', 'Closed guard'],
  ['dan armbar', 'Armbar by John Danaher'],
  ['no g', 'No-Gi passing'],
  ['RNC', 'Three RNCs'],
  ['self defence', 'Self-defense basics'],
  ['三角', '三角絞め'],
])('the search %j finds %j', (searchText, title) => {
  expect(isTitleFound(searchText, title)).toBe(true);
});

it.each([
  ['Bridge and roll', 'An occupational hazard'],
  ['no gi', 'Nobody gives up'],
  ['gi', 'Lachlan Giles on passing'],
  ['ouchi', 'Stop touching the mat'],
  ['Berimbolo', 'Bologna Open highlights'],
  ['head', 'Heavy hips'],
  ['armbar -mount', 'Armbar from guard'],
  ['armbar mount', 'Armbar from guard'],
  ['armbar|kimura', 'Kimura trap'],
  ['???', 'Armbar'],
])('the search %j does not find %j', (searchText, title) => {
  expect(isTitleFound(searchText, title)).toBe(false);
});

it('finds each spelling of a technique by each other spelling', () => {
  const missedPairs = TECHNIQUE_CATALOGUE.map(({ name, aliases }) => [name, ...aliases])
    .flatMap((spellings) => spellings.flatMap((text) => spellings.map((title) => [text, title])))
    .filter(([searchText, title]) => !isTitleFound(searchText, title));

  expect(missedPairs).toEqual([]);
});

it.each(['Closed guard sweep by Danaher', 'Heel hook entries', 'Tight hips routine'])(
  'finds %j after every keystroke of it',
  (title) => {
    const prefixes = Array.from(title, (_character, index) => title.slice(0, index + 1).trim());

    expect(prefixes.filter((prefix) => !isTitleFound(prefix, title))).toEqual([]);
  },
);

it('finds every technique after every keystroke of its name', () => {
  const missedPrefixes = TECHNIQUE_CATALOGUE.flatMap(({ name }) =>
    Array.from(name, (_character, index) => name.slice(0, index + 3).trim()).filter(
      (prefix) => !isTitleFound(prefix, name),
    ),
  );

  expect(missedPrefixes).toEqual([]);
});

it('keeps each query within 1,000 characters', () => {
  // NFKD expands this ligature to 15 letters.
  expect(buildSearchQueries('\ufdfa'.repeat(200)).map(({ length }) => length)).toEqual([1000]);
});

describe('a defence search', () => {
  it.each([
    ['D’Arce choke', 'Escaping the brabo', true],
    ['Toe hold', 'Toe hold: common counters', true],
    ['Armbar', 'Arm bar defense', true],
    ['Knee cut', 'How to stop the knee slice', true],
    ['Sam’s special', 'Defending Sam’s special', true],
    ['Armbar', 'Armbar from closed guard', false],
    ['Armbar', 'Can’t escape the armbar? Do this', true],
    ['Armbar', 'Triangle escapes', false],
    ['Armbar', 'The armbar nobody escapes', false],
    ['Armbar', 'An inescapable armbar', false],
    ['Kimura', 'A kimura they can’t defend', false],
    ['Kimura', 'Kimura for self-defense', false],
  ])('for %j, on the title %j, returns %p', (name, title, expected) => {
    expect(isTitleFound(buildDefenceSearchText(name), title)).toBe(expected);
  });

  it('finds a counter to every technique', () => {
    const missedTechniques = TECHNIQUE_CATALOGUE.filter(
      ({ name }) => !isTitleFound(buildDefenceSearchText(name), `Countering the ${name}`),
    );

    expect(missedTechniques).toEqual([]);
  });
});
