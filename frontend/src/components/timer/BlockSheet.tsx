import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { BUILT_IN_PRESETS, DEFAULT_TIMER_SETTINGS, type TimerBlock } from '@/constants/timer';
import { useSavedPresets } from '@/hooks/timer/useTimerPresets';
import { createBlock } from '@/utils/timer/blocks';
import { findMatchingPreset } from '@/utils/timer/presets';
import {
  blockFormSchema,
  convertSettingsToFormValues,
  timerFormSchema,
} from '@/utils/timer/timerForm';

import { PresetChips } from './PresetChips';
import { SettingFields } from './SettingFields';
import { CheckRow } from '../ui/CheckRow';
import { FormSheet } from '../ui/FormSheet';
import type { SheetVisibilityProps } from '../ui/Sheet';
import { TextButton } from '../ui/TextButton';
import { TextField } from '../ui/TextField';

interface BlockSheetProps extends SheetVisibilityProps {
  /** Undefined for a new block. */
  block: TimerBlock | undefined;
  onSave(block: TimerBlock): void;
  onRemove(): void;
}

export function BlockSheet({ block, onSave, onRemove, ...props }: BlockSheetProps): ReactElement {
  const presets = [...(useSavedPresets().data ?? []), ...BUILT_IN_PRESETS];
  const [presetId, setPresetId] = useState<string | null>(null);
  const initialBlock = block ?? createBlock('', DEFAULT_TIMER_SETTINGS);
  const form = useForm({
    resolver: zodResolver(blockFormSchema),
    defaultValues: { ...initialBlock, ...convertSettingsToFormValues(initialBlock) },
    mode: 'onChange',
  });
  const { control } = form;
  const values = useWatch({ control });
  const settings = timerFormSchema.safeParse(values).data;
  const selectedPreset = settings && findMatchingPreset(presets, settings, presetId);

  /** Copies the preset's settings, and its name unless the user has typed a title. */
  function selectPreset(nextPresetId: string): void {
    const preset = presets.find(({ id }) => id === nextPresetId);
    if (!preset) return;
    const { title, startsManually } = form.getValues();
    const hasOwnTitle = title !== '' && title !== selectedPreset?.name;
    setPresetId(nextPresetId);
    form.reset(
      {
        ...convertSettingsToFormValues(preset),
        startsManually,
        title: hasOwnTitle ? title : preset.name,
      },
      { keepFieldsRef: true, keepDefaultValues: true },
    );
  }

  return (
    <FormSheet
      {...props}
      title={block ? 'Edit block' : 'New block'}
      form={form}
      submitLabel="Save block"
      onSubmit={form.handleSubmit(onSave)}
    >
      <TextField
        control={control}
        name="title"
        label="Block name"
        placeholder="Warm-up"
        enterKeyHint="done"
      />
      <PresetChips
        presets={presets}
        selectedId={selectedPreset?.id ?? null}
        onSelect={selectPreset}
      />
      <FormProvider {...form}>
        <SettingFields />
      </FormProvider>
      <CheckRow
        role="checkbox"
        title="Wait for a tap to start"
        subtitle="For after a demonstration"
        isChecked={Boolean(values.startsManually)}
        onPress={() =>
          form.setValue('startsManually', !values.startsManually, { shouldDirty: true })
        }
      />
      {block && <TextButton label="Remove block" color="destructive" onPress={onRemove} />}
    </FormSheet>
  );
}
