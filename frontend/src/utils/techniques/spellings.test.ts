import { createHash } from 'node:crypto';

import * as wording from '@/constants/catalogue/wording';
import {
  CATALOGUE_VERSION,
  GENERAL_TECHNIQUE_NAMES,
  MAIN_POSITION_NAMES,
  TECHNIQUE_CATALOGUE,
} from '@/constants/techniques';

import { listMentionedNames } from './mentions';
import { expandPattern, getSpellingKey } from './spellings';

// After a change to the catalogue, append its digest and increment CATALOGUE_VERSION.
const DIGESTS_BY_VERSION = ['94715887ff56'];

it('has a CATALOGUE_VERSION for the current catalogue', () => {
  const json = JSON.stringify([TECHNIQUE_CATALOGUE, Object.entries(wording).sort()]);

  const digest = createHash('sha256').update(json).digest('hex').slice(0, 12);

  expect(DIGESTS_BY_VERSION.slice(CATALOGUE_VERSION - 1)).toEqual([digest]);
});

it('has no spelling twice', () => {
  const keys = [
    ...TECHNIQUE_CATALOGUE.flatMap(({ name, aliases }) => [name, ...aliases].map(getSpellingKey)),
    ...Object.values(wording.PATTERNS_BY_NAME).flat().flatMap(expandPattern),
  ];

  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

it('refers only to catalogue names', () => {
  const names = [
    ...Object.keys(wording.PATTERNS_BY_NAME),
    ...MAIN_POSITION_NAMES,
    ...GENERAL_TECHNIQUE_NAMES,
  ];

  expect(TECHNIQUE_CATALOGUE.map(({ name }) => name)).toEqual(expect.arrayContaining(names));
});

it('finds every name and alias as a mention of its own technique', () => {
  const mismatches = TECHNIQUE_CATALOGUE.flatMap(({ name, aliases }) =>
    [name, ...aliases].filter((spelling) => listMentionedNames(spelling).join() !== name),
  );

  expect(mismatches).toEqual([]);
});

it.each(['a', 'an', 'in', 'on', 'out', 'to', 'the', 'from'])(
  'joins "%s" to no name that follows it',
  (word) => {
    const names = TECHNIQUE_CATALOGUE.map(({ name }) => name);

    const mismatches = names.filter(
      (name) => listMentionedNames(`Drilled ${word} ${name}`).join() !== name,
    );

    expect(mismatches).toEqual([]);
  },
);
