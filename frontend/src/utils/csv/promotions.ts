import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { type Belt, BELTS } from '@/constants/coach';
import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import type { EntityRecord } from '@/types/api';

import { isPlaceholder, normalizeWords } from './cellText';
import { type Cell, type ColumnRole, findCell } from './columns';
import { CsvRowError, quoteCell } from './csvErrors';
import type { RowContext } from './csvOptions';
import { createDateError, resolveDay, splitDateCell } from './dateCell';
import { entryFormSchema } from '../journal/entryForm';

export type CsvPromotion = Omit<EntityRecord<'promotion'>, 'id'>;
type Rank = Pick<CsvPromotion, 'belt' | 'stripeCount'>;

const LABEL_ROLES: ColumnRole[] = ['date', 'status', 'sessionType', 'category', 'title'];
const RANK_ROW_ROLES: ColumnRole[] = [
  'date',
  'month',
  'year',
  'belt',
  'stripes',
  'promotionDate',
  'notes',
  'unknown',
];
const TIMING_ROLES: ColumnRole[] = ['startTime', 'duration', 'categoryDuration'];
// A "grey and black" belt is no black belt.
const YOUTH_BELT_PATTERN = /\b(gr[ae]y|yellow|orange|green)\b/;
const STRIPE_WORDS = ['no|zero', 'one|first', 'two|second', 'three|third', 'four|fourth'];

function joinTexts(cells: Cell[], roles: ColumnRole[]): string {
  return cells
    .filter(({ column, text }) => roles.includes(column.role) && !isPlaceholder(text))
    .map(({ text }) => text)
    .join('\n');
}

/** Reads the last belt of "white to blue", or an abbreviation that fits one belt, as in "w 4". */
function findBelt(words: string): Belt | undefined {
  if (YOUTH_BELT_PATTERN.test(words)) return undefined;
  const [firstWord = ''] = words.split(/[ \d]/);
  const abbreviatedBelts = BELTS.filter((belt) => belt.startsWith(firstWord));
  const namedBelts = BELTS.filter((belt) => words.split(' ').includes(belt));
  return namedBelts.at(-1) ?? (abbreviatedBelts.length === 1 ? abbreviatedBelts[0] : undefined);
}

/** Reads "2", "blue 2", "2nd stripe" and "two stripes". */
function findStripeCount(text: string): number | null {
  const words = normalizeWords(text.replace(/[.,]0+$/, ''));
  const digit = /(?:^|\D)(\d)(?:st|nd|rd|th)?(?:$| stripe| degree)/.exec(words)?.[1];
  if (digit) return Number(digit);
  const wordIndex = STRIPE_WORDS.findIndex((word) => new RegExp(`\\b(${word})\\b`).test(words));
  return wordIndex === -1 ? null : wordIndex;
}

function readRank(cells: Cell[]): Rank | null {
  const rankText = joinTexts(cells, ['belt']) || joinTexts(cells, ['title', 'category', 'notes']);
  const belt = findBelt(normalizeWords(rankText));
  if (!belt) return null;
  const stripesText = joinTexts(cells, ['stripes']);
  const stripeCount = stripesText ? findStripeCount(stripesText) : (findStripeCount(rankText) ?? 0);
  if (stripeCount === null)
    throw new CsvRowError(`${quoteCell(stripesText)} isn’t a number of stripes`);
  return { belt, stripeCount };
}

function namesPromotion(cells: Cell[]): boolean {
  return /promot(ed|ion)|awarded|^rank$/im.test(joinTexts(cells, LABEL_ROLES));
}

/** Returns whether `cells` describe a promotion and no session. */
export function isOnlyPromotion(cells: Cell[]): boolean {
  const hasRankColumn = joinTexts(cells, ['belt', 'promotionDate']) !== '';
  if (!hasRankColumn && !namesPromotion(cells)) return false;
  const dateText = joinTexts(cells, ['date']);
  if (joinTexts(cells, TIMING_ROLES) || dateText.includes(':')) return false;
  if (!dateText && findCell(cells, 'promotionDate')) return true;
  return namesPromotion(cells) || cells.every(({ column }) => RANK_ROW_ROLES.includes(column.role));
}

/** Returns the promotion that `cells` describe, if any, or throws a `CsvRowError`. */
export function readPromotion(cells: Cell[], context: RowContext): CsvPromotion | null {
  const isRequired = isOnlyPromotion(cells);
  const usesRowDate = isRequired || namesPromotion(cells);
  const dateText =
    joinTexts(cells, ['promotionDate']) || (usesRowDate && joinTexts(cells, ['date']));
  const rank = dateText && readRank(cells);
  if (!dateText || !rank) {
    if (isRequired)
      throw new CsvRowError('A promotion needs a date and a belt from white to black');
    return null;
  }

  const dateCell = splitDateCell(dateText);
  if (!dateCell) throw createDateError(dateText);
  const date = resolveDay(dateCell, dateText, {
    ...context,
    dateOrders: context.promotionDateOrders,
    onQuestion: context.onPromotionQuestion,
  });
  const dateIssue = entryFormSchema.shape.day.safeParse(date).error?.issues[0];
  if (dateIssue) throw new CsvRowError(dateIssue.message);
  const notes = isRequired ? joinTexts(cells, ['notes']) : '';
  if (notes.length > MAX_MULTILINE_LENGTH) throw new CsvRowError('Its notes are too long');
  return { ...rank, date, notes };
}

export function getRankKey({ belt, stripeCount }: Rank): string {
  return `${belt} ${stripeCount}`;
}

/** Returns the earliest promotion to each rank, oldest first. */
export function selectFirstPromotions(promotions: CsvPromotion[]): CsvPromotion[] {
  return uniqBy(sortBy(promotions, ['date']), getRankKey);
}
