import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { BUILT_IN_PRESETS, type TimerPreset, type TimerSettings } from '@/constants/timer';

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

export function isBuiltInPreset(preset: TimerPreset): boolean {
  return BUILT_IN_PRESETS.includes(preset);
}

function findOtherPresetByName(
  preset: TimerPreset,
  name: string,
  allPresets: TimerPreset[],
): TimerPreset | undefined {
  const normalizedName = normalizeText(name.trim());
  return allPresets.find(
    (other) => other.id !== preset.id && normalizeText(other.name) === normalizedName,
  );
}

/** Returns the user's preset that a new `preset` updates if saved as `name`. A rename updates none. */
export function findReplacedPreset(
  preset: TimerPreset,
  name: string,
  allPresets: TimerPreset[],
): TimerPreset | undefined {
  const otherPreset = findOtherPresetByName(preset, name, allPresets);
  return preset.name === '' && otherPreset && !isBuiltInPreset(otherPreset)
    ? otherPreset
    : undefined;
}

export function createPresetFormSchema(
  preset: TimerPreset,
  allPresets: TimerPreset[],
): z.ZodMiniObject<{ name: z.ZodMiniString<string> }> {
  const isNameAllowed = (name: string): boolean =>
    !findOtherPresetByName(preset, name, allPresets) ||
    Boolean(findReplacedPreset(preset, name, allPresets));
  return z.object({
    name: createRequiredTextSchema(MAX_NAME_LENGTH, 'Name the preset').check(
      z.refine(isNameAllowed, 'Another preset has this name'),
    ),
  });
}
