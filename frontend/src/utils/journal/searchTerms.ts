import { union } from 'es-toolkit/array/union';

import { TECHNIQUE_CATALOGUE } from '@/constants/techniques';

import { findQueryMentions } from '../techniques/mentions';
import { listSpellingKeys } from '../techniques/names';
import { getSpellingKey, KIND_NOUNS } from '../techniques/spellings';
import { normalizeText } from '../text';

/** Longer queries are truncated, which keeps the SQL within SQLite's expression limits. */
const MAX_QUERY_LENGTH = 200;
const SURROUNDING_PUNCTUATION = /^[.!?:"'()/&+–—-]+|[.!?:"'()/&+–—-]+$/g;

/** A word of a query, or a phrase that names a technique. An entry must match every term. */
export interface SearchTerm {
  /** Normalised. It matches at the start of a word. */
  text: string;
  /** The technique that `text` names, and those that the end of the query has started to spell. */
  techniqueNames: string[];
  /** A year, or the first digits of one at the end of a longer query. */
  yearPrefix?: string;
}

type Phrase = Pick<SearchTerm, 'text' | 'techniqueNames'>;

function splitPlainWords(text: string): Phrase[] {
  return text
    .split(/[\s,;]+/)
    .map((word) => word.replace(SURROUNDING_PUNCTUATION, '').replace(/'s$/, ''))
    .filter(Boolean)
    .map((word) => ({ text: word, techniqueNames: [] }));
}

function splitPhrases(query: string): Phrase[] {
  const phrases: Phrase[] = [];
  let previousEndIndex = 0;
  for (const { name, startIndex, endIndex } of findQueryMentions(query)) {
    phrases.push(...splitPlainWords(query.slice(previousEndIndex, startIndex)), {
      text: query.slice(startIndex, endIndex),
      techniqueNames: [name],
    });
    previousEndIndex = endIndex;
  }
  return [...phrases, ...splitPlainWords(query.slice(previousEndIndex))];
}

/** Returns the techniques that have a name or alias which starts with `phrases`. */
function listCompletions(phrases: Phrase[]): string[] {
  const prefix = getSpellingKey(phrases.map(({ text }) => text).join(' '));
  if (!prefix) return [];
  return TECHNIQUE_CATALOGUE.filter(({ name, kind }) =>
    listSpellingKeys(name).some(
      (key) =>
        key.startsWith(prefix) ||
        (prefix.startsWith(key) &&
          KIND_NOUNS[kind].some((noun) => (key + noun).startsWith(prefix))),
    ),
  ).map(({ name }) => name);
}

export function parseSearchQuery(query: string): SearchTerm[] {
  const phrases = splitPhrases(normalizeText(query.slice(0, MAX_QUERY_LENGTH)));
  const completions = phrases.map((_, index) => listCompletions(phrases.slice(index)));
  return phrases.map((phrase, index) => {
    const isLastOfSeveral = index > 0 && index === phrases.length - 1;
    const yearPattern = isLastOfSeveral ? /^(?:2|20\d{0,2}|19\d\d)$/ : /^(?:19|20)\d\d$/;
    return {
      text: phrase.text,
      techniqueNames: union(phrase.techniqueNames, completions.slice(0, index + 1).flat()),
      yearPrefix: yearPattern.test(phrase.text) ? phrase.text : undefined,
    };
  });
}
