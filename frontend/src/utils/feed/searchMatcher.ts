// The rules of the server's `feed/search.py`, for the offline copy. Both read `search_cases.json`
// in their tests.

import { partition } from 'es-toolkit/array/partition';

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

/** A short term matches only at the start of a word. */
export function isShortTerm(term: string): boolean {
  return SHORT_TERM.test(term);
}

function buildTermPattern(alternative: string): string {
  const term = buildSearchTerm(alternative);
  const spacedTerm = Array.from(term).join(' ?');
  if (alternative.startsWith('"')) return ` ${spacedTerm} `;
  // A match that spans words must start at one, or "kesa" would match "mistakes and".
  return isShortTerm(term) ? ` ${spacedTerm}` : `${term}| ${spacedTerm}`;
}

function buildGroupPatterns(groups: string[]): string[] {
  return groups
    .map((group) => group.split('|').filter(buildSearchTerm).map(buildTermPattern).join('|'))
    .filter(Boolean);
}

function createTextMatcher(query: string): (text: string) => boolean {
  const [ignoredGroups, groups] = partition(query.split(/\s+/), (group) => group.startsWith('-'));
  const patterns = buildGroupPatterns(groups).map((source) => new RegExp(source));
  const ignoredSource = buildGroupPatterns(ignoredGroups).join('|');
  const ignoredPattern = new RegExp(ignoredSource, 'g');

  return (text) => {
    const remainingText = ignoredSource ? text.replace(ignoredPattern, ' | ') : text;
    return patterns.length > 0 && patterns.every((pattern) => pattern.test(remainingText));
  };
}

/**
 * A video matches if any of `queries` does. Spaces separate the groups of a query, which must all
 * match, and "|" separates the terms of a group, of which one must match. A quoted term matches
 * only whole words. The terms of a group that starts with "-" are removed from the text instead.
 */
export function createVideoMatcher(queries: string[]): VideoMatcher {
  const textMatchers = queries.filter((query) => query.trim()).map(createTextMatcher);
  if (textMatchers.length === 0) return () => true;

  return ({ title, channelName }) => {
    const words = [...splitNormalizedWords(title), '|', ...splitNormalizedWords(channelName)];
    const text = ` ${words.join(' ')} `;
    return textMatchers.some((matchesText) => matchesText(text));
  };
}
