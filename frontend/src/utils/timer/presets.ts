import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import type { TimerPreset, TimerSettings } from '@/constants/timer';

import { createRequiredTextSchema } from '../fieldSchemas';
import { normalizeText } from '../text';

/** Returns the preset that has `settings`. Among several, `preferredId` decides. */
export function findMatchingPreset(
  presets: TimerPreset[],
  settings: TimerSettings,
  preferredId: string | null,
): TimerPreset | undefined {
  const matches = presets.filter(
    ({ rounds, workSec, restSec, warnSec }) =>
      rounds === settings.rounds &&
      workSec === settings.workSec &&
      restSec === settings.restSec &&
      warnSec === settings.warnSec,
  );
  return matches.find(({ id }) => id === preferredId) ?? matches[0];
}

export function createPresetFormSchema(
  otherPresets: TimerPreset[],
): z.ZodMiniObject<{ name: z.ZodMiniString<string> }> {
  const usedNames = new Set(otherPresets.map(({ name }) => normalizeText(name)));
  return z.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Name the preset').check(
      z.refine((name) => !usedNames.has(normalizeText(name)), 'Another preset has this name'),
    ),
  });
}
