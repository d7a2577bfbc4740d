import * as z from 'zod/mini';

import { DEFAULT_TIMER_SETTINGS } from '@/constants/timer';
import { timerSettingsSchema } from '@/utils/timer/blocks';

import { createPersistedStore } from './persistedStore';

export const useTimerSetupStore = createPersistedStore({
  name: 'timerSetup',
  schema: z.object({
    /** The last valid settings. */
    settings: timerSettingsSchema,
    /** The last chosen preset, which distinguishes presets with equal settings. */
    presetId: z.nullable(z.string()),
    hasLeadIn: z.prefault(z.boolean(), false),
    isMatView: z.prefault(z.boolean(), false),
  }),
  initialState: {
    settings: DEFAULT_TIMER_SETTINGS,
    presetId: null,
    hasLeadIn: false,
    isMatView: false,
  },
});
