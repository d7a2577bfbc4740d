import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { TimerPreset } from '@/constants/timer';
import { useSavePreset } from '@/hooks/timer/useTimerPresets';
import { createPresetFormSchema, findReplacedPreset } from '@/utils/timer/presets';
import { formatSettings } from '@/utils/timer/timerFormat';

import { FormSheet } from '../ui/FormSheet';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface PresetNameSheetProps extends SheetVisibilityProps {
  /** A new preset already has its id, so that a repeated save writes the same row. */
  preset: TimerPreset;
  allPresets: TimerPreset[];
}

export function PresetNameSheet({
  preset,
  allPresets,
  ...sheetProps
}: PresetNameSheetProps): ReactElement {
  const saveMutation = useSavePreset(sheetProps.onClose);
  const form = useForm({
    resolver: zodResolver(createPresetFormSchema(preset, allPresets)),
    values: { name: preset.name },
  });
  const { control, handleSubmit } = form;
  const replacedPreset = findReplacedPreset(
    preset,
    useWatch({ control, name: 'name' }),
    allPresets,
  );
  const submitPreset = handleSubmit(({ name }) =>
    saveMutation.mutate({ ...preset, id: replacedPreset?.id ?? preset.id, name }),
  );

  return (
    <FormSheet
      {...sheetProps}
      title={preset.name ? 'Rename preset' : 'New preset'}
      form={form}
      submitLabel="Save preset"
      mutation={saveMutation}
      onSubmit={submitPreset}
    >
      <Text color="secondary">{formatSettings(preset)}</Text>
      <TextField
        control={control}
        name="name"
        label="Preset name"
        placeholder="Friday open mat"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={() => submitPreset()}
      />
      {replacedPreset && (
        <Text variant="caption" color="warning">
          This replaces “{replacedPreset.name}”: {formatSettings(replacedPreset)}.
        </Text>
      )}
    </FormSheet>
  );
}
