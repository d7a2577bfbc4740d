import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { useServices } from '@/services/servicesContext';
import type { SpeechErrorReason, SpeechSession } from '@/services/types/speechRecognizer';
import {
  applySpeechResult,
  composeDictatedText,
  createDictationState,
} from '@/utils/journal/dictation';
import { listSpeechPhrases } from '@/utils/techniques/speechPhrases';

import { useCustomTechniqueNames } from './useCustomTechniqueNames';
import { useRecentNames } from './useRecentNames';

export type DictationNotice = SpeechErrorReason | 'length_limit';

interface DictationTarget {
  text: string;
  getCursorIndex(): number;
  onChangeText(text: string): void;
  /** Reports the end of the dictated text, where a further dictation should continue. */
  onMoveCursor(cursorIndex: number): void;
}

interface Dictation {
  isListening: boolean;
  notice: DictationNotice | null;
  toggleListening(): Promise<void>;
  /** Stops at once and keeps the text dictated so far. */
  abortListening(): void;
}

/** Inserts speech at the cursor. Interim results are written to the field, so the draft has them. */
export function useDictation(target: DictationTarget): Dictation {
  const { speechRecognizer } = useServices();
  const [isListening, setIsListening] = useState(false);
  const [notice, setNotice] = useState<DictationNotice | null>(null);
  const sessionRef = useRef<SpeechSession | null>(null);
  const isFocused = useIsFocused();
  const customNames = useCustomTechniqueNames() ?? [];
  const { techniqueNames } = useRecentNames();

  // A screen that another one covers stays mounted.
  if (isListening && !isFocused) setIsListening(false);

  function endListening(nextNotice: DictationNotice | null): void {
    setIsListening(false);
    setNotice(nextNotice);
  }

  const startSession = useEffectEvent(() => {
    let state = createDictationState(target.text, target.getCursorIndex());
    return speechRecognizer.startSession({
      contextualStrings: listSpeechPhrases([...customNames, ...techniqueNames]),
      onResult(result) {
        state = applySpeechResult(state, result);
        const text = composeDictatedText(state, MAX_MULTILINE_LENGTH);
        target.onChangeText(text);
        target.onMoveCursor(text.length - state.suffix.length);
        if (text.length >= MAX_MULTILINE_LENGTH) endListening('length_limit');
      },
      onEnd(errorReason) {
        sessionRef.current = null;
        endListening(errorReason);
      },
    });
  });

  useEffect(() => {
    if (!isListening) return;
    sessionRef.current = startSession();
    // The timer's background audio mode would keep the microphone open on a locked device.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') setIsListening(false);
    });
    return () => {
      subscription.remove();
      sessionRef.current?.abort();
    };
  }, [isListening]);

  async function toggleListening(): Promise<void> {
    if (isListening) return sessionRef.current?.stop();
    if (target.text.length >= MAX_MULTILINE_LENGTH) return setNotice('length_limit');

    const isGranted = await speechRecognizer.requestPermission();
    setNotice(isGranted ? null : 'permission_denied');
    setIsListening(isGranted);
  }

  return { isListening, notice, toggleListening, abortListening: () => endListening(null) };
}
