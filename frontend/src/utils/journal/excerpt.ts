import { partition } from 'es-toolkit/array/partition';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import type { JournalEntry } from './journalEntry';
import { listEntryPartners } from './partners';
import type { SearchTerm } from './searchTerms';
import { findTechniqueMentions } from '../techniques/mentions';
import { getTechniqueKey } from '../techniques/names';
import type { TextRange } from '../techniques/words';
import { normalizeText } from '../text';

const DEFAULT_EXCERPT_LENGTH = 120;
/** The share of an excerpt that can precede its first highlight. */
const LEADING_SHARE = 0.25;
const WORD = /[^\s.,;:!?"“”()/、。-]+/g;
/** Matches up to the end of the last complete sentence or line. */
const COMPLETE_SENTENCES = /^[\s\S]*(?:[.!?]\s|[\n。])/;
const ELLIPSIS = '…';
/** Spaces, and kana and ideographs, which are written without spaces. None is part of an emoji. */
const BREAK_CHARACTER = /[\s\u3001\u3002\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff]/;

export interface Excerpt {
  /** One line, with an ellipsis at each end that was cut. */
  text: string;
  /** Ranges of `text`, in order and without overlaps. */
  highlights: TextRange[];
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function mergeRanges(ranges: TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const { startIndex, endIndex } of [...ranges].sort((a, b) => a.startIndex - b.startIndex)) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && startIndex <= lastRange.endIndex) {
      lastRange.endIndex = Math.max(lastRange.endIndex, endIndex);
    } else {
      mergedRanges.push({ startIndex, endIndex });
    }
  }
  return mergedRanges;
}

/** Returns up to `maxLength` characters of whole words with all of `match` and no earlier sentence. */
function findWindow(notes: string, match: TextRange, maxLength: number): TextRange {
  const isBreak = (index: number): boolean => BREAK_CHARACTER.test(notes[index] ?? ' ');
  let startIndex = Math.max(0, match.startIndex - Math.floor(maxLength * LEADING_SHARE));
  startIndex += COMPLETE_SENTENCES.exec(notes.slice(startIndex, match.startIndex))?.[0].length ?? 0;
  while (startIndex < match.startIndex && !isBreak(startIndex - 1)) startIndex += 1;
  let endIndex = Math.max(match.endIndex, Math.min(notes.length, startIndex + maxLength));
  while (endIndex > match.endIndex && !isBreak(endIndex)) endIndex -= 1;
  return { startIndex, endIndex };
}

function buildExcerpt(notes: string, matches: TextRange[], maxLength: number): Excerpt | null {
  const ranges = mergeRanges(matches);
  if (!ranges[0]) return null;
  const window = findWindow(notes, ranges[0], maxLength);
  const prefix = notes.slice(0, window.startIndex).trim() ? ELLIPSIS : '';
  const suffix = notes.slice(window.endIndex).trim() ? ELLIPSIS : '';
  const getTextUpTo = (index: number): string =>
    prefix +
    collapseWhitespace(
      notes.slice(window.startIndex, Math.min(index, window.endIndex)),
    ).trimStart();
  return {
    text: getTextUpTo(window.endIndex).trimEnd() + suffix,
    highlights: ranges
      .filter(({ startIndex }) => startIndex < window.endIndex)
      .map(({ startIndex, endIndex }) => ({
        startIndex: getTextUpTo(startIndex).length,
        endIndex: getTextUpTo(endIndex).length,
      })),
  };
}

/** Returns the words of `notes` that start with one of `prefixes` or equal one of `wholeWords`. */
function findWordMatches(notes: string, prefixes: string[], wholeWords: string[]): TextRange[] {
  const buildPattern = (word: string): string =>
    (/^\w/.test(word) ? '\\b' : '') + escapeRegExp(word);
  const patterns = [
    ...prefixes.map(buildPattern),
    ...wholeWords.map((word) => `${buildPattern(word)}(?!\\w)`),
  ];
  if (patterns.length === 0) return [];
  const wordPattern = new RegExp(patterns.join('|'));
  return [...notes.matchAll(WORD)]
    .filter(([word]) => wordPattern.test(normalizeText(word)))
    .map(({ 0: word, index }) => ({ startIndex: index, endIndex: index + word.length }));
}

/** Returns the text around the first match of `terms` in the notes, or null if they have none. */
export function findSearchExcerpt(
  entry: JournalEntry,
  terms: SearchTerm[],
  maxLength = DEFAULT_EXCERPT_LENGTH,
): Excerpt | null {
  const partnerWords = listEntryPartners(entry).flatMap(({ partnerKey }) => partnerKey.split(' '));
  const [partnerTerms, otherTerms] = partition(terms, ({ text }) => partnerWords.includes(text));
  const names = otherTerms.flatMap(({ techniqueNames }) => techniqueNames);
  const mentions = findTechniqueMentions(entry.notes).filter(({ name }) => names.includes(name));
  // Where the notes say "knee slice", the term "knee cut" must not also highlight every "knee".
  const prefixes = otherTerms.flatMap(({ text, techniqueNames }) => {
    const words = text.match(WORD) ?? [];
    const isMentioned = mentions.some(({ name }) => techniqueNames.includes(name));
    return words.length > 1 && isMentioned ? [] : words;
  });
  const wordMatches = findWordMatches(
    entry.notes,
    prefixes,
    partnerTerms.map(({ text }) => text),
  );
  return buildExcerpt(entry.notes, [...mentions, ...wordMatches], maxLength);
}

/** Returns the text around the first mention of `techniqueName`, or null if `notes` has none. */
export function findTechniqueExcerpt(
  notes: string,
  techniqueName: string,
  customNames?: readonly string[],
  maxLength = DEFAULT_EXCERPT_LENGTH,
): Excerpt | null {
  const key = getTechniqueKey(techniqueName);
  const mentions = findTechniqueMentions(notes, customNames).filter(
    ({ name }) => getTechniqueKey(name) === key,
  );
  return buildExcerpt(notes, mentions, maxLength);
}
