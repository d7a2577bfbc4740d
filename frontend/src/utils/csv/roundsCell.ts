import { MATCH_RESULTS } from '@/constants/journal';

import { formatTechniquesCell, parseTechniquesCell, quoteName } from './techniquesCell';
import type { EntryRound } from '../journal/journalEntry';

const PARTNER = '(?: "((?:[^"]|"")*)"| ([^:("\\n]+?))?';
const RESULT = `(?: \\((${MATCH_RESULTS.join('|')})\\))?`;
const TECHNIQUES = '(?:: ((?:"[^"]*"|[^"\\n])+?))?';
const ROUND_PATTERN = new RegExp(`#\\d+${PARTNER}${RESULT}${TECHNIQUES}(?:\\r?\\n|$)`, 'gy');

function formatRound({ partner, result, techniques }: EntryRound, index: number): string {
  const name = partner !== null && /^$|[:("\n]/.test(partner) ? quoteName(partner) : partner;
  const heading = [`#${index + 1}`, name, result && `(${result})`].filter(Boolean).join(' ');
  return techniques.length === 0 ? heading : `${heading}: ${formatTechniquesCell(techniques)}`;
}

/** Formats each of `rounds` as one line: "#1 Ana (win): Armbar (landed 1, caught 0)". */
export function formatRoundsCell(rounds: EntryRound[]): string {
  return rounds.map(formatRound).join('\n');
}

/** Reverses `formatRoundsCell`. Returns null if `text` holds anything else. */
export function parseRoundsCell(text: string): EntryRound[] | null {
  if (text === '') return [];
  if (text.replace(ROUND_PATTERN, '') !== '') return null;
  return Array.from(
    text.matchAll(ROUND_PATTERN),
    ([, quotedName, plainName, resultText, techniquesText = '']) => ({
      partner: quotedName?.replaceAll('""', '"') ?? plainName ?? null,
      techniques: parseTechniquesCell(techniquesText),
      result: MATCH_RESULTS.find((result) => result === resultText) ?? null,
    }),
  );
}
