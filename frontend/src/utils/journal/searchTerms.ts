import { TECHNIQUE_CATALOGUE } from '@/constants/techniques';

import { findQueryMentions } from '../techniques/mentions';
import { listSpellingKeys } from '../techniques/names';
import { getSpellingKey } from '../techniques/spellings';
import { normalizeText } from '../text';

/** Longer queries are truncated, which keeps the SQL within SQLite's expression limits. */
const MAX_QUERY_LENGTH = 200;
const SURROUNDING_PUNCTUATION = /^[.!?:"'()/&+–—-]+|[.!?:"'()/&+–—-]+$/g;

/** A word of a query, or a phrase that names a technique. An entry must match every term. */
export interface SearchTerm {
  /** Normalised. It matches at the start of a word. */
  text: string;
  /** The catalogue technique that `text` names. */
  techniqueName?: string;
  /** The techniques that the end of the query, which includes this term, has started to spell. */
  completionNames: string[];
  /** A year, or the first digits of one at the end of a longer query. */
  yearPrefix?: string;
}

type Phrase = Pick<SearchTerm, 'text' | 'techniqueName'>;

function splitPlainWords(text: string): Phrase[] {
  return text
    .split(/[\s,;]+/)
    .map((word) => ({ text: word.replace(SURROUNDING_PUNCTUATION, '').replace(/'s$/, '') }))
    .filter((word) => word.text);
}

function splitPhrases(query: string): Phrase[] {
  const phrases: Phrase[] = [];
  let previousEndIndex = 0;
  for (const { name, startIndex, endIndex } of findQueryMentions(query)) {
    phrases.push(...splitPlainWords(query.slice(previousEndIndex, startIndex)), {
      text: query.slice(startIndex, endIndex),
      techniqueName: name,
    });
    previousEndIndex = endIndex;
  }
  return [...phrases, ...splitPlainWords(query.slice(previousEndIndex))];
}

/** Finds the longest tail of `phrases` that is the start of a catalogue name or alias. */
function findCompletions(phrases: Phrase[]): { firstIndex: number; names: string[] } {
  const keys = phrases.map(({ text }) => getSpellingKey(text));
  for (let firstIndex = 0; firstIndex < keys.length; firstIndex += 1) {
    const prefix = keys.slice(firstIndex).join('');
    const names = TECHNIQUE_CATALOGUE.map(({ name }) => name).filter((name) =>
      listSpellingKeys(name).some((key) => key.startsWith(prefix)),
    );
    if (prefix && names.length > 0) return { firstIndex, names };
  }
  return { firstIndex: 0, names: [] };
}

export function parseSearchQuery(query: string): SearchTerm[] {
  const phrases = splitPhrases(normalizeText(query.slice(0, MAX_QUERY_LENGTH)));
  const completions = findCompletions(phrases);
  return phrases.map((phrase, index) => {
    const isLastOfSeveral = index > 0 && index === phrases.length - 1;
    const yearPattern = isLastOfSeveral ? /^(?:2|20\d{0,2}|19\d\d)$/ : /^(?:19|20)\d\d$/;
    return {
      ...phrase,
      completionNames: index >= completions.firstIndex ? completions.names : [],
      yearPrefix: yearPattern.test(phrase.text) ? phrase.text : undefined,
    };
  });
}
