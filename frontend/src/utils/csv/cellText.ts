import { normalizeText } from '../text';

/** Includes the apostrophe, so that escaping is reversible. */
export const FORMULA_PATTERN = /^[=+\-@\t\r']/;

// Regular expression alternatives for normalised text.
export const HOUR_WORDS = 'h|hrs?|hours?|horas?|heures?|std|stunden?';
export const MINUTE_WORDS = 'm|mn|mins?|minutes?|minutos?|minuten';
export const SECOND_WORDS = 's|secs?|seconds?';

// Bounds the input of every pattern. Headers, dates, times, durations and class titles are shorter.
const MAX_MATCHED_LENGTH = 200;

/** Removes the apostrophe that an export puts before formula-like text. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

/** Returns `text` in the form that patterns match: lower case, plain hyphens and single spaces. */
export function normalizeCell(text: string): string {
  return normalizeText(text.slice(0, MAX_MATCHED_LENGTH))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\s\u200b-\u200f_]+/g, ' ')
    .trim();
}

/** Returns the normalised words of `text`, which may be in camel case, separated by spaces. */
export function normalizeWords(text: string): string {
  return normalizeCell(text.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[ !-/:-@[-`{-~]+/g, ' ')
    .trim();
}

/** Returns whether `text` stands for a null value, as "--" and "N/A" do. */
export function isPlaceholder(text: string): boolean {
  return /^(?:[-–—?]+|#?n\/?a|none|null|nan)$/i.test(text);
}
