import { DEFAULT_TIMER_SETTINGS, type TimerSettings } from '@/constants/timer';

import { createPersistedStore } from './persistedStore';

interface TimerSetupState {
  /** The last valid settings. */
  settings: TimerSettings;
  /** The last chosen preset, which tells presets with equal settings apart. */
  presetId: string | null;
}

export const useTimerSetupStore = createPersistedStore<TimerSetupState>('timerSetup', {
  settings: DEFAULT_TIMER_SETTINGS,
  presetId: null,
});
