import type { BellType } from '@/constants/timer';

export interface AudioSessionListeners {
  /** Called about ten times a second unless paused, also while JavaScript timers are frozen. */
  onTick(): void;
  /** The user pressed Pause on the lock screen or in the notification. */
  onPause(): void;
  onResume(): void;
}

export interface LockScreenText {
  title: string;
  subtitle: string;
}

/** Keeps the app running in the background, without interrupting other audio. */
interface AudioSession {
  /** Call this at least once a second: it also retries whatever the system has refused. */
  update(state: LockScreenText & { isPaused: boolean }): void;
  /** No listener is called afterwards. */
  stop(): void;
}

export interface TimerAudio {
  /** At most one session may be open at a time. */
  startSession(listeners: AudioSessionListeners): AudioSession;
  /** Rejects when the system refuses audio, as iOS does during a call. */
  playBell(bellType: BellType): Promise<void>;
  /** Reports whether the media volume is 0, now and on each change. Returns the unsubscribe. */
  subscribeToMuteState(listener: (isMuted: boolean) => void): () => void;
}
