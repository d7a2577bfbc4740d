import { secondsInMinute } from 'date-fns/constants';
import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { TIMER_LIMITS, type TimerSettings } from '@/constants/timer';

import { createRequiredTextSchema } from '../fieldSchemas';
import { formatSeconds } from '../numberFormat';

export type SettingName = keyof TimerSettings;

/** The form's values before validation. */
export type TimerFormValues = Record<SettingName, string>;

const WARNING_MESSAGE = 'Warning must be shorter than the round';

const buildRange = (length: number, step: number): number[] =>
  Array.from({ length }, (_, index) => (index + 1) * step);

const ROUND_STEPS = buildRange(TIMER_LIMITS.rounds.max, 1);

// The step size increases with the value, which limits the presses for a long duration.
const TIME_STEPS_SEC = [
  ...[0, 5, 10, 15, 20, 30, 45, 90, 150, 210, 270],
  ...buildRange(TIMER_LIMITS.workSec.max / secondsInMinute, secondsInMinute),
].sort((first, second) => first - second);

export function formatSetting(name: SettingName, value: number): string {
  return name === 'rounds' ? String(value) : formatSeconds(value);
}

/** Parses digits for `rounds` and "m:ss" for the others. Returns NaN for any other text. */
function parseSetting(name: SettingName, text: string): number {
  if (name === 'rounds') return /^\s*\d+\s*$/.test(text) ? Number(text) : NaN;
  const [, minutes, seconds] = /^\s*(\d+):(\d\d)\s*$/.exec(text) ?? [];
  return Number(minutes) * secondsInMinute + Number(seconds);
}

/** A number pad has no colon, so typed digits fill a time from the right: "130" is "1:30". */
export function maskTimeText(text: string): string {
  if (!/^\d*:?\d*$/.test(text)) return text;
  const digits = text.replace(':', '').replace(/^0+/, '').padStart(3, '0');
  return `${digits.slice(0, -2)}:${digits.slice(-2)}`;
}

/** Returns the nearest steps within the limits of the setting. At a limit, one is undefined. */
export function findAdjacentSteps(
  name: SettingName,
  text: string,
): { lowerStep?: number; higherStep?: number } {
  const { min, max } = TIMER_LIMITS[name];
  const value = parseSetting(name, text) || 0;
  const allSteps = name === 'rounds' ? ROUND_STEPS : TIME_STEPS_SEC;
  const steps = allSteps.filter((step) => step >= min && step <= max);
  return {
    lowerStep: steps.filter((step) => step < value).at(-1),
    higherStep: steps.find((step) => step > value),
  };
}

function formatLimits(name: SettingName): string {
  const { min, max } = TIMER_LIMITS[name];
  return `${formatSetting(name, min)}–${formatSetting(name, max)}`;
}

function isWithinLimits(name: SettingName, text: string): boolean {
  const value = parseSetting(name, text);
  return value >= TIMER_LIMITS[name].min && value <= TIMER_LIMITS[name].max;
}

/** Rewrites a valid `text` in its usual form, "0:90" as "1:30", and keeps an invalid one. */
export function normalizeSettingText(name: SettingName, text: string): string {
  return isWithinLimits(name, text) ? formatSetting(name, parseSetting(name, text)) : text;
}

function createSettingSchema(name: SettingName, message: string): z.ZodMiniType<number, string> {
  return z.pipe(
    z.string().check(z.refine((text) => isWithinLimits(name, text), message)),
    z.transform((text: string) => parseSetting(name, text)),
  );
}

export const timerFormSchema = z
  .object({
    rounds: createSettingSchema('rounds', `Rounds must be ${formatLimits('rounds')}`),
    workSec: createSettingSchema('workSec', `Round length must be ${formatLimits('workSec')}`),
    restSec: createSettingSchema('restSec', `Rest must be ${formatLimits('restSec')}`),
    warnSec: createSettingSchema('warnSec', WARNING_MESSAGE),
  })
  .check(
    z.refine(({ warnSec, workSec }) => warnSec < workSec, {
      path: ['warnSec'],
      error: WARNING_MESSAGE,
      // An invalid field still holds its text, which cannot be compared.
      when: ({ issues }) => issues.length === 0,
    }),
  );

export const blockFormSchema = z.intersection(
  timerFormSchema,
  z.object({
    title: createRequiredTextSchema(MAX_NAME_LENGTH, 'Name the block'),
    startsManually: z.boolean(),
  }),
);

export function convertSettingsToFormValues(settings: TimerSettings): TimerFormValues {
  return {
    rounds: formatSetting('rounds', settings.rounds),
    workSec: formatSetting('workSec', settings.workSec),
    restSec: formatSetting('restSec', settings.restSec),
    warnSec: formatSetting('warnSec', settings.warnSec),
  };
}
