// The rules of the server's `feed/search.py`, for the offline copy. Both read `search_cases.json`
// in their tests.

import type { Video } from '@/types/api';

import { normalizeText } from '../text';

const APOSTROPHES = /['`\u00b4\u02bc\u2018\u2019]/g;
const MARKS = /\p{M}/gu;
const WORDS = /[\p{L}\p{N}]+/gu;
const SHORT_TERM = /^[a-z0-9]{1,3}$/;

type VideoMatcher = (video: Pick<Video, 'title' | 'channelName'>) => boolean;

function splitNormalizedWords(text: string): string[] {
  const normalizedText = normalizeText(text.replace(APOSTROPHES, ''));
  return normalizedText.replace(MARKS, '').replaceAll('ς', 'σ').match(WORDS) ?? [];
}

/** Returns the letters and digits of `text`, normalised: "D’Arce choke" gives "darcechoke". */
export function buildSearchTerm(text: string): string {
  return splitNormalizedWords(text).join('');
}

/** A short term matches only a whole word. */
export function isShortTerm(term: string): boolean {
  return SHORT_TERM.test(term);
}

function buildTermPattern(term: string): string {
  const spacedTerm = Array.from(term).join(' ?');
  // A match that spans words must start at one, or "kesa" would match "mistakes and".
  return isShortTerm(term) ? ` ${spacedTerm} ` : `${term}| ${spacedTerm}`;
}

function buildGroupPatterns(query: string): RegExp[] {
  return query
    .split(/\s+/)
    .map((group) => group.split('|').map(buildSearchTerm).filter(Boolean))
    .filter((terms) => terms.length > 0)
    .map((terms) => new RegExp(terms.map(buildTermPattern).join('|')));
}

/**
 * A video matches if any of `queries` does. Spaces separate the groups of a query, which must all
 * match, and "|" separates the terms of a group, of which one must match.
 */
export function createVideoMatcher(queries: string[]): VideoMatcher {
  const patternsByQuery = queries.filter((query) => query.trim()).map(buildGroupPatterns);
  if (patternsByQuery.length === 0) return () => true;

  return ({ title, channelName }) => {
    const words = [...splitNormalizedWords(title), '|', ...splitNormalizedWords(channelName)];
    const text = ` ${words.join(' ')} `;
    return patternsByQuery.some(
      (patterns) => patterns.length > 0 && patterns.every((pattern) => pattern.test(text)),
    );
  };
}
