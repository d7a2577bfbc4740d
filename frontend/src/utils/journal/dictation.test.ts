import { applySpeechResult, composeDictatedText, createDictationState } from './dictation';

const buildInterimResult = (transcript) => ({ transcript, isFinal: false });
const buildFinalResult = (transcript) => ({ transcript, isFinal: true });

/** `|` in `textWithCursor` marks the cursor. */
function dictateText(textWithCursor, results, maxLength = 100) {
  const state = createDictationState(textWithCursor.replace('|', ''), textWithCursor.indexOf('|'));
  return composeDictatedText(results.reduce(applySpeechResult, state), maxLength);
}

it('inserts at the cursor with spaces around it', () => {
  expect(dictateText('Drilled|today', [buildFinalResult('knee cuts')])).toBe(
    'Drilled knee cuts today',
  );
});

it('adds no space before punctuation', () => {
  expect(dictateText('Drilled |.', [buildFinalResult('knee cuts')])).toBe('Drilled knee cuts.');
});

it('replaces interim text', () => {
  expect(dictateText('|', [buildInterimResult('need'), buildInterimResult('knee cut')])).toBe(
    'knee cut',
  );
});

it('appends the segment after a pause', () => {
  expect(dictateText('|', [buildFinalResult('Knee cut.'), buildInterimResult(' Then mount')])).toBe(
    'Knee cut. Then mount',
  );
});

it('keeps interim text when the final result is empty', () => {
  const results = [
    buildInterimResult('knee cut'),
    buildFinalResult(''),
    buildInterimResult('to mount'),
  ];

  expect(dictateText('|', results)).toBe('knee cut to mount');
});

it('truncates dictated text, not typed text, at the limit', () => {
  expect(dictateText('Start |END', [buildFinalResult('abcdefgh')], 12)).toBe('Start abcEND');
});
