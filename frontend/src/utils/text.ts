import { once } from 'es-toolkit/function/once';

// Arabic-Indic, Persian and full-width. Each range starts at a multiple of 16.
const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

// Unicode decomposition leaves these unchanged. iOS keyboards type curly quotes.
// The server's feed search has the same table, so that online and offline results agree.
const ASCII_EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Removes U+0000 and replaces lone surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\u0000', '')
    .replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) => (match.length === 2 ? match : '\ufffd'));
}

/** Returns `text` in the form used for matching: lower case and without accents. */
export function normalizeText(text: string): string {
  return sanitizeText(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[^ -~]/g, (character) => ASCII_EQUIVALENTS[character] ?? character);
}

/** Replaces the Arabic-Indic, Persian and full-width digits in `text` with 0–9. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_LATIN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

const getNameCollator = once(() => new Intl.Collator(undefined, { numeric: true }));

/** Orders names alphabetically and the numbers in them by value: "Week 2" before "Week 10". */
export function compareNames(first: string, second: string): number {
  return getNameCollator().compare(first, second);
}

export function splitSearchWords(query: string): string[] {
  return normalizeText(query).split(/\s+/).filter(Boolean);
}

/** Returns whether `text` contains every word of `query`, ignoring case, accents and order. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeText(text);
  return splitSearchWords(query).every((word) => normalizedText.includes(word));
}

export function getInitials(name: string): string {
  const words = name
    .replace(/["'([]/g, '')
    .split(/\s+/)
    .filter(Boolean);
  return words
    .slice(0, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** Joins the non-empty strings among `details`: "6:00 PM · Ana". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
