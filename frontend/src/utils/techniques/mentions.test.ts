import { findTechniqueMentions, listMentionedNames } from './mentions';

it.each([
  ['ARM-BAR', 'Armbar'],
  ['two arm  bars', 'Armbar'],
  ['got armbarred', 'Armbar'],
  ['he RNC’d me', 'Rear naked choke'],
  ["kimura'd twice", 'Kimura'],
  ['um mata-leão', 'Rear naked choke'],
  ['um mata lea\u0303o', 'Rear naked choke'],
  ['she triangled me', 'Triangle'],
  ["a d'arce", 'D’Arce choke'],
  ['Sam took my back', 'Back control'],
  ['I pulled guard', 'Guard pull'],
  ['he passed my guard', 'Pass'],
  ['got swept', 'Sweep'],
  ['she took me down', 'Takedown'],
  ['an omaplata', 'Omoplata'],
  ['stuck in 50/50', '50/50'],
  ['bow & arrow', 'Bow and arrow choke'],
  ['body triangle', 'Body triangle'],
  ['arm triangle choke', 'Arm triangle'],
  ['knee slice passes', 'Knee cut'],
  ['single leg X guard', 'Single leg X'],
  ['drilled the truck', 'Truck'],
  ['Truck', 'Truck'],
  ['Did lockdown today.', 'Lockdown'],
  ['Got stuck in bottom half again', 'Half guard'],
  ['The Matrix explained', 'Matrix'],
  ['a D´Arce or a d`arce', 'D’Arce choke'],
  ['Finally got out of bottom side control', 'Side control escape'],
  ['I got his back in the last round', 'Back control'],
  ['outside sankaku', 'Outside sankaku'],
  ['Americana armlock', 'Americana'],
  ['🔥armbar🔥', 'Armbar'],
])('finds in "%s" only %s', (text, expectedName) => {
  expect(listMentionedNames(text)).toEqual([expectedName]);
});

it.each([
  '',
  'Paramount',
  'back next week',
  'my back hurts',
  'showed up as usual to roll',
  'set up a drill',
  'Drove the truck over the bridge',
  'Nearly passed out from the choke',
  'Bought a day pass to roll',
  'Swept the mats',
  'Missed class because of lockdown',
  'Pass the lapel to the other hand',
  'Keep his arm locked',
  'Grip from the back of the collar',
  'Rolled with Ezekiel',
  'Rolled in a good frame of mind',
  'Drilled a lot. The bridge was closed.',
  'https://example.com/armbar',
  'constructor __proto__',
])('finds nothing in "%s"', (text) => {
  expect(findTechniqueMentions(text)).toEqual([]);
});

it('takes another technique as the context of an ambiguous word', () => {
  expect(listMentionedNames('Twister from the truck')).toEqual(['Twister', 'Truck']);
});

it('accepts a sentence that only lists ambiguous words', () => {
  expect(listMentionedNames('Frame, bridge and shrimp')).toEqual([
    'Frames',
    'Bridge',
    'Hip escape',
  ]);
});

it.each(['my arm, triangle', 'my arm. Triangle', 'my arm\ntriangle'])(
  'joins no words across the punctuation of %j',
  (text) => {
    expect(listMentionedNames(text)).toEqual(['Triangle']);
  },
);

it('returns indexes into the original text', () => {
  const text = '🥋 Straße ﬁnal: Mata-Leão!';

  const [{ startIndex, endIndex }] = findTechniqueMentions(text);

  expect(text.slice(startIndex, endIndex)).toBe('Mata-Leão');
});

it('finds a custom name in another spelling', () => {
  expect(listMentionedNames('two sams-specials', ['Sam’s special'])).toEqual(['Sam’s special']);
});

it('finds no inflection of a two-letter custom name', () => {
  expect(listMentionedNames('She has had enough', ['HA'])).toEqual([]);
});

it('joins no words into a short custom name', () => {
  expect(listMentionedNames('Had a go at it', ['Goat'])).toEqual([]);
});

it('prefers a longer custom name to a catalogue name', () => {
  expect(listMentionedNames('a kimura sweep', ['Kimura sweep'])).toEqual(['Kimura sweep']);
});

it('returns the catalogue name for a custom name that is an alias', () => {
  expect(listMentionedNames('an RNC', ['rnc'])).toEqual(['Rear naked choke']);
});
