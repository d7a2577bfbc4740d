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
