import { uniq } from 'es-toolkit/array/uniq';

import { buildSearchTerm, isShortTerm } from './searchMatcher';
import { findQueryMentions } from '../techniques/mentions';
import { listSpellings } from '../techniques/names';
import { listStems } from '../techniques/spellings';
import { sanitizeText } from '../text';

// The server's limit for each `q`.
const MAX_QUERY_LENGTH = 1000;
const MIN_STEM_LENGTH = 3;
// Inside other words these match by accident: "ouchi" in "touching".
const SHORT_ALIAS = /^[a-z0-9]{1,5}$/;
// As prefixes these would match "Giles" and "Nobody".
const COMPLETE_WORDS = ['gi', 'no'];

const DEFENCE_WORD = /^defen(?:[cs]es?|d|ding)$/;
const DEFENCE_TERMS = [
  'defen',
  'escap',
  'counter',
  'prevent',
  'surviv',
  'howtostop',
  'stopping',
  'getoutof',
  'defesa',
];
// Phrases that contain one of `DEFENCE_TERMS` without naming a defence.
const NON_DEFENCE_TERMS = [
  'selfdefen',
  'encounter',
  'inescapab',
  'unescapab',
  'undefendab',
  'noescap',
  'nodefen',
];
const NEGATIONS = ['nobody', 'nobodycan', 'noone', 'noonecan', 'theycant', 'impossibleto'];

/** Alternative terms, of which a video must have one. */
type TermGroup = string[];

/** Returns the search text that finds escapes, counters and defences of `techniqueName`. */
export function buildDefenceSearchText(techniqueName: string): string {
  return `${techniqueName} defence`;
}

function splitTerms(text: string): string[] {
  return text.split(/\s+/).map(buildSearchTerm).filter(Boolean);
}

/** Returns a term that matches only whole words. */
function quoteTerm(term: string): string {
  return `"${term}"`;
}

function quoteShortTerm(term: string): string {
  return isShortTerm(term) ? quoteTerm(term) : term;
}

/** Returns the spellings of the technique `name`, which the user typed as `typedSpelling`. */
function buildSpellingGroup(name: string, typedSpelling: string): TermGroup {
  const nameTerm = buildSearchTerm(name);
  return [...listSpellings(name), typedSpelling].map(buildSearchTerm).flatMap((term) => {
    const isShortAlias = term !== nameTerm && SHORT_ALIAS.test(term);
    return isShortAlias ? [quoteTerm(term), quoteTerm(`${term}s`)] : term;
  });
}

/** Returns one group for each word of `text`. A word can be incomplete: "gua" finds "guard". */
function buildWordGroups(text: string): TermGroup[] {
  return splitTerms(text).map((term, index, terms) => {
    const previousTerm = terms[index - 1];
    const nextTerm = terms[index + 1];
    if (DEFENCE_WORD.test(term)) return previousTerm === 'self' ? ['defen'] : DEFENCE_TERMS;
    if (!isShortTerm(term)) {
      const stems = listStems(term).filter((stem) => stem.length >= MIN_STEM_LENGTH);
      return [term, ...stems.map(quoteShortTerm)];
    }
    const group = [COMPLETE_WORDS.includes(term) ? quoteTerm(term) : term];
    // A title can join a short word to its neighbour: "no gi" must find "nogi".
    if (previousTerm) group.push(previousTerm + term);
    if (nextTerm) group.push(term + nextTerm);
    return group;
  });
}

function formatNonDefenceGroup(): string {
  const negatedTerms = NEGATIONS.flatMap((negation) => [`${negation}escap`, `${negation}defen`]);
  return `-${[...NON_DEFENCE_TERMS, ...negatedTerms].join('|')}`;
}

function formatQuery(groups: TermGroup[]): string {
  const words = uniq(groups.map((terms) => uniq(terms).join('|')));
  if (groups.includes(DEFENCE_TERMS)) words.push(formatNonDefenceGroup());
  return sanitizeText(words.join(' ').slice(0, MAX_QUERY_LENGTH));
}

/**
 * Returns the `q` values for `searchText`. The first matches each technique by any spelling. The
 * second matches the words of its name in any order, so "mount escape" finds "Escape the mount".
 */
export function buildSearchQueries(searchText: string): string[] {
  if (searchText === '') return [];

  const wordGroups: TermGroup[] = [];
  const spellingGroups: TermGroup[] = [];
  const nameGroups: TermGroup[] = [];
  let textIndex = 0;
  for (const { name, startIndex, endIndex } of findQueryMentions(searchText)) {
    wordGroups.push(...buildWordGroups(searchText.slice(textIndex, startIndex)));
    spellingGroups.push(buildSpellingGroup(name, searchText.slice(startIndex, endIndex)));
    nameGroups.push(...splitTerms(name).map((term) => [quoteShortTerm(term)]));
    textIndex = endIndex;
  }
  wordGroups.push(...buildWordGroups(searchText.slice(textIndex)));

  // Text without a term, such as "?", is sent unchanged: a blank query would match every video.
  return uniq(
    [spellingGroups, nameGroups].map(
      (groups) => formatQuery([...groups, ...wordGroups]) || searchText,
    ),
  );
}
