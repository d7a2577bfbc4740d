import type { SpeechResult } from '@/utils/journal/dictation';

export type SpeechErrorReason =
  'permission_denied' | 'no_speech' | 'network' | 'unavailable' | 'failed';

export interface SpeechSessionOptions {
  /** Uncommon words that the recognizer should expect. */
  contextualStrings: string[];
  onResult(result: SpeechResult): void;
  /** Called once, with the reason if recognition failed. */
  onEnd(errorReason: SpeechErrorReason | null): void;
}

export interface SpeechSession {
  /** Stops listening. A last result can still arrive before `onEnd`. */
  stop(): void;
  /** Stops listening. No callback is called afterwards. */
  abort(): void;
}

export interface SpeechRecognizer {
  /** Resolves to whether both microphone and speech permission are granted. */
  requestPermission(): Promise<boolean>;
  startSession(options: SpeechSessionOptions): SpeechSession;
}
