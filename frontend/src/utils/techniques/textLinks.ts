import { findTechniqueMentions } from './mentions';

// A URL ends before trailing punctuation, and includes parentheses only as a pair.
const URL_PATTERN =
  /\bhttps?:\/\/(?:[^\s<>"“”()]|\([^\s()]*\))*(?:[\w/=#&%~+\u00c0-\u1fff\u3040-\ud7ff-]|\([^\s()]*\))/gi;

/** Plain text, unless `techniqueName` or `url` is set. */
export interface TextSegment {
  text: string;
  techniqueName?: string;
  url?: string;
}

/** Splits `text` at each technique mention and http(s) URL. The segments join into `text`. */
export function splitTextAtLinks(text: string, customNames?: readonly string[]): TextSegment[] {
  const splitAtMentions = (prose: string): TextSegment[] => {
    const segments: TextSegment[] = [];
    let previousEndIndex = 0;
    for (const { name, startIndex, endIndex } of findTechniqueMentions(prose, customNames)) {
      segments.push(
        { text: prose.slice(previousEndIndex, startIndex) },
        { text: prose.slice(startIndex, endIndex), techniqueName: name },
      );
      previousEndIndex = endIndex;
    }
    return [...segments, { text: prose.slice(previousEndIndex) }];
  };
  const urls = text.match(URL_PATTERN) ?? [];
  return text
    .split(URL_PATTERN)
    .flatMap((prose, index) => {
      const url = urls[index] ?? '';
      // Android matches a URL's scheme case-sensitively, and keyboards capitalise a line.
      return [
        ...splitAtMentions(prose),
        { text: url, url: url.replace(/^\w+/, (scheme) => scheme.toLowerCase()) },
      ];
    })
    .filter((segment) => segment.text);
}
