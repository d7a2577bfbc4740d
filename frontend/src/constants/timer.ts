import type { EntityRecord } from '@/types/api';

import type { ColorName } from './theme';

export type TimerPreset = EntityRecord<'timer_preset'>;

/** `warnSec` is the time from the warning bell to the end of a round. 0 means no warning. */
export type TimerSettings = Omit<TimerPreset, 'id' | 'name'>;

export type TimerBlock = EntityRecord<'lesson_plan'>['blocks'][number];

export type BellType = 'start' | 'warning' | 'end';

/** `leadIn` precedes the first round, and `warning` is the last part of a round. */
export type TimerPhase = 'leadIn' | 'work' | 'warning' | 'rest';

export const LEAD_IN_SEC = 10;

export const PHASE_COLORS: Record<TimerPhase, ColorName> = {
  leadIn: 'highlight',
  work: 'work',
  warning: 'warning',
  rest: 'rest',
};

export const PHASE_LABELS: Record<TimerPhase, string> = {
  leadIn: 'Ready',
  work: 'Work',
  warning: 'Warning',
  rest: 'Rest',
};

export const TIMER_LIMITS: Record<keyof TimerSettings, { min: number; max: number }> = {
  rounds: { min: 1, max: 50 },
  workSec: { min: 10, max: 1800 },
  restSec: { min: 0, max: 600 },
  warnSec: { min: 0, max: 1799 },
};

export const DEFAULT_TIMER_SETTINGS: TimerSettings = {
  rounds: 5,
  workSec: 300,
  restSec: 60,
  warnSec: 30,
};

export const BUILT_IN_PRESETS: TimerPreset[] = [
  { id: 'sparring', name: 'Sparring 5×5', ...DEFAULT_TIMER_SETTINGS },
  { id: 'competition', name: 'Comp 3×6', rounds: 3, workSec: 360, restSec: 180, warnSec: 60 },
  { id: 'drills', name: 'Drills 10×1', rounds: 10, workSec: 60, restSec: 15, warnSec: 10 },
];

/** Lasts 60 minutes. */
export const STANDARD_CLASS_BLOCKS: TimerBlock[] = [
  { title: 'Warm-up', rounds: 1, workSec: 600, restSec: 0, warnSec: 30, startsManually: false },
  { title: 'Drills', rounds: 1, workSec: 900, restSec: 0, warnSec: 60, startsManually: false },
  {
    title: 'Positional rounds',
    rounds: 4,
    workSec: 150,
    restSec: 30,
    warnSec: 10,
    startsManually: false,
  },
  { title: 'Sparring', rounds: 4, workSec: 300, restSec: 60, warnSec: 30, startsManually: false },
];
