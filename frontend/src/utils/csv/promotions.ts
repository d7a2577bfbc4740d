import { type Belt, BELTS } from '@/constants/coach';
import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import type { EntityRecord } from '@/types/api';

import { normalizeWords } from './cellText';
import { type Cell, getCellText } from './columns';
import { CsvRowError, quoteCell } from './csvErrors';
import type { RowContext } from './csvOptions';
import { readDay } from './dateCell';
import { getMaxStripeCount } from '../belt/ranks';
import { entryFormSchema } from '../journal/entryForm';

export type CsvPromotion = Omit<EntityRecord<'promotion'>, 'id'>;

const LABEL_ROLES = ['status', 'sessionType', 'category', 'title'] as const;
const CONTENT_ROLES = ['checkbox', 'partner', 'techniques', 'roundNumber', 'eventName'] as const;
// Excludes youth belts such as "grey and black", which contain a name from `BELTS`.
const YOUTH_BELT_PATTERN = /\b(gr[ae]y|yellow|orange|green)\b/;
const STRIPE_WORDS = ['no|zero', 'one|first', 'two|second', 'three|third', 'four|fourth'];

/** Returns the highest belt in `words`, as in "white to blue", or the only one that "w 4" fits. */
function findBelt(words: string): Belt | undefined {
  if (YOUTH_BELT_PATTERN.test(words)) return undefined;
  const [firstWord = ''] = words.split(/[ \d]/);
  const abbreviatedBelts = BELTS.filter((belt) => belt.startsWith(firstWord));
  const namedBelts = BELTS.filter((belt) => words.split(' ').includes(belt));
  return namedBelts.at(-1) ?? (abbreviatedBelts.length === 1 ? abbreviatedBelts[0] : undefined);
}

/** Returns 2 for the `text` "2", "blue 2", "2nd stripe" or "two stripes". */
function findStripeCount(text: string): number | null {
  const words = normalizeWords(text.replace(/[.,]0+$/, ''));
  const digit = /(?:^|\D)(\d)(?:st|nd|rd|th)?(?:$| stripe| degree)/.exec(words)?.[1];
  if (digit) return Number(digit);
  const wordIndex = STRIPE_WORDS.findIndex((word) => new RegExp(`\\b(${word})\\b`).test(words));
  return wordIndex === -1 ? null : wordIndex;
}

function hasPromotionLabel(cells: Cell[]): boolean {
  return /promot(ed|ion)|awarded|^rank$/im.test(getCellText(cells, 'date', ...LABEL_ROLES));
}

/** Returns whether `cells` describe a promotion and no session. */
export function isOnlyPromotion(cells: Cell[]): boolean {
  const dateText = getCellText(cells, 'date');
  const timingText = getCellText(cells, 'startTime', 'duration', 'categoryDuration');
  if (timingText || dateText.includes(':')) return false;
  if (hasPromotionLabel(cells) || (!dateText && getCellText(cells, 'promotionDate'))) return true;
  return getCellText(cells, 'belt') !== '' && !getCellText(cells, ...LABEL_ROLES, ...CONTENT_ROLES);
}

/** Returns the promotion that `cells` describe, if any, or throws a `CsvRowError`. */
export function readPromotion(cells: Cell[], context: RowContext): CsvPromotion | null {
  const hasSession = !isOnlyPromotion(cells);
  const promotionDateText = getCellText(cells, 'promotionDate');
  if (hasSession && !promotionDateText && !hasPromotionLabel(cells)) return null;

  const dateText = promotionDateText || getCellText(cells, 'date');
  const rankText = getCellText(cells, 'belt') || getCellText(cells, 'title', 'category', 'notes');
  const belt = findBelt(normalizeWords(rankText));
  if (!dateText || !belt) {
    throw new CsvRowError('A promotion needs a date and a belt from white to black');
  }
  const stripesText = getCellText(cells, 'stripes');
  const stripeCount = stripesText ? findStripeCount(stripesText) : (findStripeCount(rankText) ?? 0);
  if (stripeCount === null || stripeCount > getMaxStripeCount(belt)) {
    throw new CsvRowError(`${quoteCell(stripesText || rankText)} isn’t a number of stripes`);
  }
  const date = readDay(dateText, context);
  const dateIssue = entryFormSchema.shape.day.safeParse(date).error?.issues[0];
  if (dateIssue) throw new CsvRowError(dateIssue.message);
  const notes = hasSession ? '' : getCellText(cells, 'notes');
  if (notes.length > MAX_MULTILINE_LENGTH) throw new CsvRowError('Its notes are too long');
  return { belt, stripeCount, date, notes };
}
