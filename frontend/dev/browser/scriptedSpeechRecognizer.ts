import type { SpeechRecognizer } from '@/services/types/speechRecognizer';

const SCRIPTED_WORDS = 'Win the underhook first, then slide the knee to the mat.'.split(' ');
const WORD_INTERVAL_MS = 120;

/** A fake that dictates one sentence. It follows the browser's microphone permission. */
export const scriptedSpeechRecognizer: SpeechRecognizer = {
  async requestPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' });
    return state !== 'denied';
  },

  startSession({ onResult, onEnd }) {
    let wordCount = 0;
    const intervalId = setInterval(() => {
      wordCount += 1;
      const isFinal = wordCount === SCRIPTED_WORDS.length;
      if (isFinal) clearInterval(intervalId);
      onResult({ transcript: SCRIPTED_WORDS.slice(0, wordCount).join(' '), isFinal });
    }, WORD_INTERVAL_MS);

    return {
      stop() {
        clearInterval(intervalId);
        onEnd(null);
      },
      abort: () => clearInterval(intervalId),
    };
  },
};
