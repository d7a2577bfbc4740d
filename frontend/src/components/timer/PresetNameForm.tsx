import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { TimerPreset } from '@/constants/timer';
import { useSavePreset } from '@/hooks/timer/useTimerPresets';
import { createPresetFormSchema, findReplacedPreset } from '@/utils/timer/presets';
import { formatSettings } from '@/utils/timer/timerFormat';

import { SubmitButton } from '../ui/SubmitButton';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

interface PresetNameFormProps {
  /** A new preset already has its id, so that a repeated save writes the same row. */
  preset: TimerPreset;
  allPresets: TimerPreset[];
  onSaved(): void;
}

export function PresetNameForm({ preset, allPresets, onSaved }: PresetNameFormProps): ReactElement {
  const saveMutation = useSavePreset(onSaved);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createPresetFormSchema(preset, allPresets)),
    defaultValues: { name: preset.name },
  });
  const replacedPreset = findReplacedPreset(
    preset,
    useWatch({ control, name: 'name' }),
    allPresets,
  );
  const submitPreset = handleSubmit(({ name }) =>
    saveMutation.mutate({ ...preset, id: replacedPreset?.id ?? preset.id, name }),
  );

  return (
    <>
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
      <SubmitButton
        control={control}
        label="Save preset"
        isSaving={saveMutation.isPending}
        hasSaveFailed={saveMutation.isError}
        onPress={submitPreset}
      />
    </>
  );
}
