import {
  addPartnerName,
  completePartnerName,
  splitPartnerNames,
  suggestPartnerNames,
} from './partners';

const KNOWN_NAMES = ['Sam', 'João', 'Priya'];

it('splits a partner field into distinct names', () => {
  expect(splitPartnerNames(' João,, Sam  Lee ,joao')).toEqual(['João', 'Sam Lee']);
});

it('suggests the names that match the one being typed', () => {
  expect(suggestPartnerNames('Sam, joa', KNOWN_NAMES)).toEqual(['João']);
});

it('suggests the remaining names after a complete one', () => {
  expect(suggestPartnerNames('Sam', KNOWN_NAMES)).toEqual(['João', 'Priya']);
});

it('replaces the name being typed with a suggestion', () => {
  expect(addPartnerName('Sam, pr', 'Priya', KNOWN_NAMES)).toBe('Sam, Priya');
});

it('appends a suggestion after a complete name', () => {
  expect(addPartnerName('Sam', 'João', KNOWN_NAMES)).toBe('Sam, João');
});

it('keeps a new name that occurs inside the suggestion', () => {
  expect(addPartnerName('Ana', 'Diana', ['Diana'])).toBe('Ana, Diana');
});

it('suggests every known name after a new one', () => {
  expect(suggestPartnerNames('Ana', KNOWN_NAMES)).toEqual(KNOWN_NAMES);
});

it('completes a name from its second word', () => {
  expect(addPartnerName('le', 'Sam Lee', ['Sam Lee'])).toBe('Sam Lee');
});

it.each([
  ['', ['Sam', 'Samira', 'Zoë']],
  ['sa', ['Sam', 'Samira']],
  ['zoe', []],
])('completes a round’s partner "%s" as %j', (partialName, expectedNames) => {
  expect(completePartnerName(partialName, ['Sam', 'Samira', 'Zoë'])).toEqual(expectedNames);
});
