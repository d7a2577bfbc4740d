export interface SpeechResult {
  transcript: string;
  isFinal: boolean;
}

/** The text around the insertion point during a dictation. */
interface DictationState {
  /** The text before the cursor, followed by every final result so far. */
  prefix: string;
  interimText: string;
  suffix: string;
}

function joinWithSpace(left: string, right: string): string {
  const needsSpace = /\S$/.test(left) && /^[^\s.,;:!?)]/.test(right);
  return needsSpace ? `${left} ${right}` : left + right;
}

export function createDictationState(text: string, cursorIndex: number): DictationState {
  return { prefix: text.slice(0, cursorIndex), interimText: '', suffix: text.slice(cursorIndex) };
}

/** A final result is appended. An interim result replaces the previous one. */
export function applySpeechResult(state: DictationState, result: SpeechResult): DictationState {
  const transcript = result.transcript.trim() || state.interimText;
  return result.isFinal
    ? { ...state, prefix: joinWithSpace(state.prefix, transcript), interimText: '' }
    : { ...state, interimText: transcript };
}

/** Returns the field's text. Beyond `maxLength` it truncates dictated text, never typed text. */
export function composeDictatedText(
  { prefix, interimText, suffix }: DictationState,
  maxLength: number,
): string {
  const textBeforeSuffix = joinWithSpace(prefix, interimText);
  const text = joinWithSpace(textBeforeSuffix, suffix);
  return text.length <= maxLength
    ? text
    : textBeforeSuffix.slice(0, maxLength - suffix.length) + suffix;
}
