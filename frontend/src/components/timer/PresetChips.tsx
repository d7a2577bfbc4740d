import { memo, type ReactElement } from 'react';

import type { TimerPreset } from '@/constants/timer';

import { ChoiceChips } from '../ui/ChoiceChips';

interface PresetChipsProps {
  presets: TimerPreset[];
  selectedId: string | null;
  onSelect(presetId: string): void;
}

/** Memoised, so that a step or a keystroke does not render every chip. */
export const PresetChips = memo(function PresetChips({
  presets,
  selectedId,
  onSelect,
}: PresetChipsProps): ReactElement {
  return (
    <ChoiceChips
      label="Presets"
      layout="scroll"
      options={presets.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedId}
      onChange={onSelect}
    />
  );
});
