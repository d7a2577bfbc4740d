import { sumBy } from 'es-toolkit/math/sumBy';

import { getInitials, normalizeText } from '../text';

const MAX_LINE_COUNT = 2;

/** Abbreviations by word. Any other word is shown whole or not at all. */
const SHORT_FORMS = new Map(
  Object.entries({
    advanced: 'Adv.',
    afternoon: 'PM',
    beginner: 'Beg.',
    beginners: 'Beg.',
    competition: 'Comp',
    evening: 'PM',
    fundamental: 'Fund.',
    fundamentals: 'Fund.',
    intermediate: 'Int.',
    introduction: 'Intro',
    juniors: 'Jr.',
    lunchtime: 'Lunch',
    morning: 'AM',
    "women's": 'Women',
    wrestling: 'Wrest.',
  }),
);

/** Estimates the width in px of `character` in the grid's 11 px bold type. */
function estimateCharacterWidth(character: string): number {
  if (/[ijlI.'’]/.test(character)) return 2.7;
  if (/[frt-]/.test(character)) return 3.9;
  if (/[mwMW]/.test(character)) return 9.4;
  if (/[A-Z]/.test(character)) return 7.2;
  // CJK characters and emoji are square.
  return character < '\u2e80' ? 6 : 12;
}

/**
 * Returns up to two lines of at most `maxWidth` px: whole words or their short forms, such as
 * "No-Gi" and "Adv.". A title whose first word does not fit becomes its initials.
 */
export function buildGridLabel(title: string, maxWidth: number): string[] {
  const fitsLine = (text?: string): boolean =>
    text !== undefined && sumBy([...text], estimateCharacterWidth) <= maxWidth;
  const words = title
    .split(/[\s:,&/()–]+/)
    .filter((word) => word !== '' && word !== '-')
    .slice(0, MAX_LINE_COUNT);
  const lines = words.map((word) => [word, SHORT_FORMS.get(normalizeText(word))].find(fitsLine));
  if (lines[0] === undefined) return [getInitials(words.join(' '))];
  return words.map((word, index) => lines[index] ?? `${getInitials(word)}.`);
}
