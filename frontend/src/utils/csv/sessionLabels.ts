import type { ColumnRole } from '@/constants/csv';
import {
  type Category,
  CATEGORY_LABELS,
  SESSION_TYPE_LABELS,
  type SessionType,
} from '@/constants/journal';

import { normalizeWords } from './cellText';
import { type Cell, filterCells } from './columns';
import { CsvRowError, quoteCell } from './csvErrors';
import { DEFAULT_SESSION_TYPE } from './csvOptions';

interface SessionLabels {
  /** Null if the row names no category, or several in one cell. */
  category: Category | null;
  sessionType: SessionType | null;
  /** The cells with words besides `category` and `sessionType`, such as "Beginners No-Gi". */
  unusedCells: Cell[];
}

interface Label {
  cell: Cell;
  words: string;
}

const CATEGORY_PATTERNS: [Category, RegExp][] = [
  ['gi', /\b(gi|kimono)\b/],
  ['nogi', /\bnogi\b/],
  ['wrestling', /\bwrestl(e|ing)\b/],
  ['mma', /\b(mma|mixed martial arts)\b/],
  ['judo', /\bjudo\b/],
];

// In order of precedence: a "private class" is private, and a "competition class" is a class.
const SESSION_TYPE_PATTERNS: [SessionType, RegExp][] = [
  ['open_mat', /\bopen ?mats?\b/],
  ['private', /\b(privates?|(1|one) (on|to|2) (1|one))\b/],
  ['class', /\b(class|lesson)\b/],
  ['roll', /\b(rolls?|rolling|spar|sparring|randori)\b/],
  ['other', /\b(seminar|camp)\b/],
  ['class', /\b(comp|competition|tournament) (training|team|squad|prep|practice|drill|session)/],
  ['competition', /\b(comp|competitions?|tournaments?|championships?)\b/],
];

const NO_GI_PATTERN =
  /\b(no|non|not|without|sem|sin|sans|ohne) ?(gi|kimono)\b|\bsubmission (grappling|wrestling)\b/g;
const ATTENDED_PATTERN =
  /^(attend(ed|ance)|present|(check|sign)(ed)? ?in|completed?|done|y|yes|true|x|1)$/;
const NOT_ATTENDED_PATTERN =
  /^(n|0|false)$|\b(no(?! injur| issue| pain)|not|didn t|noshow|absent|missed|skipped|cancel(l?ed)?|wait ?list(ed)?|booked|reserved|registered|planned|promot(ed|ion)|payment)\b/;
const NOT_A_SESSION_PATTERN =
  /^(rest( day)?|(day )?off|sick|injured|missed|skipped|no (class|training)|promotion|rank)$|\bcancell?ed\b/;

function normalizeLabel(text: string): string {
  return normalizeWords(text).replace(NO_GI_PATTERN, 'nogi');
}

function listCategories(words: string): Category[] {
  return CATEGORY_PATTERNS.filter(([, pattern]) => pattern.test(words)).map(([name]) => name);
}

function findCategory(labels: Label[]): Category | null {
  for (const { cell, words } of labels) {
    if (words === 'other' && cell.column.role === 'category') return 'other';
    const [category, secondCategory] = listCategories(words);
    if (category) return secondCategory ? null : category;
  }
  return null;
}

/** Returns the category that `title` names, or null if it names none or several. */
export function findTitleCategory(title: string): Category | null {
  const [category = null, secondCategory] = listCategories(normalizeLabel(title));
  return secondCategory ? null : category;
}

function findSessionType(labels: Label[]): SessionType | null {
  for (const { cell, words } of labels) {
    if (words === 'other' && cell.column.role === 'sessionType') return 'other';
    const match = SESSION_TYPE_PATTERNS.find(([, pattern]) => pattern.test(words));
    if (match) return match[0];
  }
  return null;
}

function removeSeparators(text: string): string {
  return text.toLowerCase().replace(/[ -]/g, '');
}

/** Reads the category and type from `cells`. Throws a `CsvRowError` for an unattended session. */
export function readSessionLabels(cells: Cell[]): SessionLabels {
  const listLabels = (role: ColumnRole): Label[] =>
    filterCells(cells, role).map((cell) => ({ cell, words: normalizeLabel(cell.text) }));
  const statusLabels = listLabels('status');
  const categoryLabels = listLabels('category');
  const typeLabels = [...listLabels('sessionType'), ...listLabels('title')];
  const labels = [...categoryLabels, ...typeLabels];

  const excludingLabel =
    statusLabels.find(({ words }) => NOT_ATTENDED_PATTERN.test(words)) ??
    labels.find(({ words }) => NOT_A_SESSION_PATTERN.test(words));
  if (excludingLabel) {
    const { column, text } = excludingLabel.cell;
    throw new CsvRowError(`Not a session you trained: ${column.header} is ${quoteCell(text)}`);
  }

  const category = findCategory(labels);
  const sessionType = findSessionType([...typeLabels, ...categoryLabels]);
  const categoryText = category ? removeSeparators(CATEGORY_LABELS[category]) : '';
  const typeText = removeSeparators(SESSION_TYPE_LABELS[sessionType ?? DEFAULT_SESSION_TYPE]);
  const unusedLabels = [
    ...labels.filter(({ words }) =>
      removeSeparators(words).replace(categoryText, '').replace(typeText, ''),
    ),
    ...statusLabels.filter(({ words }) => !ATTENDED_PATTERN.test(words)),
  ];
  return { category, sessionType, unusedCells: unusedLabels.map(({ cell }) => cell) };
}
