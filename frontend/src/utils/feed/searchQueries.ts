import { uniq } from 'es-toolkit/array/uniq';

import { TECHNIQUE_CATALOGUE } from '@/constants/techniques';

import { buildSearchTerm, isShortTerm } from './searchMatcher';
import { findQueryMentions } from '../techniques/mentions';
import { listSpellings } from '../techniques/names';
import { listStems } from '../techniques/spellings';
import { sanitizeText } from '../text';

// The server's limit for each `q`.
const MAX_QUERY_LENGTH = 1000;
const MIN_STEM_LENGTH = 3;
const THREE_LETTER_WORD = /^[a-z]{3}$/;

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

/** Alternative terms, of which a video must have one. */
type TermGroup = string[];

/** Returns the search text that finds escapes, counters and defences of `techniqueName`. */
export function buildDefenceSearchText(techniqueName: string): string {
  return `${techniqueName} defence`;
}

function splitTerms(text: string): string[] {
  return text.split(/\s+/).map(buildSearchTerm).filter(Boolean);
}

/** Returns the plural of `prefix` and the technique names that it starts: "arm" gives "armbar". */
function listCompletions(prefix: string): string[] {
  const firstWords = TECHNIQUE_CATALOGUE.flatMap(({ name }) => name.split(/[ -]/, 1));
  const completions = firstWords.filter((word) => word.toLowerCase().startsWith(prefix));
  return [`${prefix}s`, ...completions.map(buildSearchTerm)];
}

/** Returns one group for each word of `text`. */
function buildWordGroups(text: string): TermGroup[] {
  return splitTerms(text).map((term, index, terms) => {
    if (DEFENCE_WORD.test(term)) return DEFENCE_TERMS;
    if (!isShortTerm(term))
      return listStems(term).filter((stem) => stem === term || stem.length >= MIN_STEM_LENGTH);
    // A title can join a short word to its neighbour: "no gi" must find "nogi".
    const joinedTerms = [(terms[index - 1] ?? '') + term, term + (terms[index + 1] ?? '')];
    return [term, ...joinedTerms, ...(THREE_LETTER_WORD.test(term) ? listCompletions(term) : [])];
  });
}

function formatQuery(groups: TermGroup[]): string {
  const query = uniq(groups.map((terms) => uniq(terms).join('|'))).join(' ');
  return sanitizeText(query.slice(0, MAX_QUERY_LENGTH));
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
    const spellings = [...listSpellings(name), searchText.slice(startIndex, endIndex)];
    wordGroups.push(...buildWordGroups(searchText.slice(textIndex, startIndex)));
    spellingGroups.push(spellings.map(buildSearchTerm));
    nameGroups.push(...splitTerms(name).map((term) => [term]));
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
