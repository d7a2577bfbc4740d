import * as z from 'zod/mini';
import { create } from 'zustand';

import { timerRunSchema } from '@/utils/timer/timerRun';

import { createPersistedStore } from './persistedStore';

/** The current run, until it is reset or its summary is closed. Only the timer engine writes it. */
export const useTimerRunStore = createPersistedStore({
  name: 'timerRun',
  schema: z.object({ run: z.nullable(timerRunSchema) }),
  initialState: { run: null },
});

/** The run's offset in whole seconds. It is separate, so that a tick writes nothing to storage. */
export const useTimerClockStore = create<{ offsetSec: number }>(() => ({ offsetSec: 0 }));
