import * as z from 'zod/mini';
import { create } from 'zustand';

import { migrateSettingsRun } from '@/utils/timer/runMigration';
import { type RunRequest, timerRunSchema } from '@/utils/timer/timerRun';

import { createPersistedStore } from './persistedStore';

/** The current run, until it is reset, logged or dismissed. Only the timer engine writes it. */
export const useTimerRunStore = createPersistedStore({
  name: 'timerRun',
  schema: z.object({ run: z.nullable(timerRunSchema) }),
  initialState: { run: null },
  migrations: [migrateSettingsRun],
});

/** The run's offset in whole seconds. It is separate, so that a tick writes nothing to storage. */
export const useTimerClockStore = create<{ offsetSec: number }>(() => ({ offsetSec: 0 }));

/** A `request` that starts only if the user agrees to discard the current run. */
export const usePendingRunStore = create<{ request: RunRequest | null }>(() => ({ request: null }));
