import { getSpellingKey } from './spellings';

// Letters and digits of every script in the Basic Multilingual Plane, so an emoji ends a word.
const LETTER =
  '[a-z0-9\\u00c0-\\u00d6\\u00d8-\\u1fff\\u3040-\\ud7ff\\uf900-\\ufdff\\uff21-\\uff5a]';
const WORD = new RegExp(`https?://\\S+|${LETTER}+(?:['‘’\`´]${LETTER}+)*|&`, 'gi');
const ASCII_WORD = /^[a-z0-9]+$/i;
const PHRASE_SEPARATOR = /^(?:[ \t\u00a0]*|[/\u2010-\u2013-])$/;
const SENTENCE_SEPARATOR = /[.!?\n]/;

/** UTF-16 indexes into a text. `endIndex` is exclusive. */
export interface TextRange {
  startIndex: number;
  endIndex: number;
}

export interface Word extends TextRange {
  key: string;
  /** Only spaces, a hyphen or a slash separate this word from the previous one. */
  continuesPhrase: boolean;
}

/** Returns the words of each sentence of `text`, with their spelling keys. An http(s) URL is one word. */
export function splitSentences(text: string): Word[][] {
  const sentences: Word[][] = [[]];
  let endIndex = 0;
  for (const { 0: word, index: startIndex } of text.matchAll(WORD)) {
    const separator = text.slice(endIndex, startIndex);
    const continuesPhrase = separator === ' ' || PHRASE_SEPARATOR.test(separator);
    if (!continuesPhrase && SENTENCE_SEPARATOR.test(separator)) sentences.push([]);
    endIndex = startIndex + word.length;
    const key = ASCII_WORD.test(word) ? word.toLowerCase() : getSpellingKey(word);
    sentences.at(-1)?.push({ key, startIndex, endIndex, continuesPhrase });
  }
  return sentences;
}
