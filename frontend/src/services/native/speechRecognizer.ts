import { getLocales } from 'expo-localization';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognitionModule,
  type SetCategoryOptions,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';

import type {
  SpeechErrorReason,
  SpeechRecognizer,
  SpeechSession,
  SpeechSessionOptions,
} from '../types/speechRecognizer';

const FALLBACK_LANGUAGE_TAG = 'en-US';

// The library's default category does not mix, which would silence music and a running timer.
const IOS_RECORDING_CATEGORY: SetCategoryOptions = {
  category: 'playAndRecord',
  categoryOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
  mode: 'default',
};

const IOS_PLAYBACK_CATEGORY: SetCategoryOptions = {
  category: 'playback',
  categoryOptions: ['mixWithOthers'],
  mode: 'default',
};

const ERROR_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechErrorReason>> = {
  'not-allowed': 'permission_denied',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
  network: 'network',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

// Android's recognizer reports one of these for a `stop` after its last result.
const STOP_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = [
  'client',
  'no-speech',
  'speech-timeout',
];

function startSession({ contextualStrings, onResult, onEnd }: SpeechSessionOptions): SpeechSession {
  let status: 'listening' | 'stopped' | 'aborted' = 'listening';
  let languageTag = getLocales()[0].languageTag;
  let errorCode: ExpoSpeechRecognitionErrorCode | null = null;
  let hasFinalResult = false;

  function startRecognition(): void {
    errorCode = null;
    hasFinalResult = false;
    recognitionModule.start({
      lang: languageTag,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      contextualStrings,
      iosCategory: IOS_RECORDING_CATEGORY,
    });
  }

  function finishSession(): void {
    subscriptions.forEach((subscription) => subscription.remove());
    if (status !== 'aborted') onEnd(errorCode && (ERROR_REASONS[errorCode] ?? 'failed'));
    if (Platform.OS === 'ios') recognitionModule.setCategoryIOS(IOS_PLAYBACK_CATEGORY);
  }

  function handleEnd(): void {
    if (status !== 'listening') {
      finishSession();
    } else if (errorCode === 'language-not-supported' && languageTag !== FALLBACK_LANGUAGE_TAG) {
      // A device can pair a language with a region that has no recognizer, such as en-DE.
      languageTag = FALLBACK_LANGUAGE_TAG;
      startRecognition();
    } else if (hasFinalResult && errorCode === null) {
      // Android 12 and older end at the first pause. The empty result commits any interim text.
      onResult({ transcript: '', isFinal: true });
      startRecognition();
    } else {
      finishSession();
    }
  }

  const subscriptions = [
    recognitionModule.addListener('result', ({ results, isFinal }) => {
      hasFinalResult ||= isFinal;
      if (status !== 'aborted') onResult({ transcript: results[0]?.transcript ?? '', isFinal });
    }),
    recognitionModule.addListener('error', ({ error }) => {
      if (status !== 'stopped' || !STOP_ERROR_CODES.includes(error)) errorCode = error;
    }),
    recognitionModule.addListener('end', handleEnd),
  ];
  startRecognition();

  return {
    stop() {
      status = 'stopped';
      recognitionModule.stop();
    },
    abort() {
      status = 'aborted';
      recognitionModule.abort();
    },
  };
}

export const speechRecognizer: SpeechRecognizer = {
  requestPermission: async () => (await recognitionModule.requestPermissionsAsync()).granted,
  startSession,
};
