import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { TimerPreset, TimerSettings } from '@/constants/timer';
import { useTimerSetupStore } from '@/store/timerSetupStore';
import { createBlock } from '@/utils/timer/blocks';
import { findMatchingPreset } from '@/utils/timer/presets';
import {
  convertSettingsToFormValues,
  timerFormSchema,
  type TimerFormValues,
} from '@/utils/timer/timerForm';

import { useStartRun } from './useStartRun';

const CUSTOM_RUN_NAME = 'Custom rounds';

interface TimerSetup {
  form: UseFormReturn<TimerFormValues, unknown, TimerSettings>;
  /** Undefined while a field is invalid. */
  settings: TimerSettings | undefined;
  selectedPreset: TimerPreset | undefined;
  selectPreset(presetId: string): void;
  startRun(): void;
}

/** Holds the setup form and remembers its last valid settings. */
export function useTimerSetup(presets: TimerPreset[]): TimerSetup {
  const startRun = useStartRun();
  const presetId = useTimerSetupStore((state) => state.presetId);
  const form = useForm<TimerFormValues, unknown, TimerSettings>({
    resolver: zodResolver(timerFormSchema),
    defaultValues: convertSettingsToFormValues(useTimerSetupStore.getState().settings),
    mode: 'onChange',
  });
  const settings = timerFormSchema.safeParse(useWatch({ control: form.control })).data;
  const selectedPreset = settings && findMatchingPreset(presets, settings, presetId);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const result = timerFormSchema.safeParse(values);
          if (result.success) useTimerSetupStore.setState({ settings: result.data });
        },
      }),
    [form],
  );

  const selectPreset = useCallback(
    (nextPresetId: string) => {
      const preset = presets.find(({ id }) => id === nextPresetId);
      useTimerSetupStore.setState({ presetId: nextPresetId });
      if (preset) form.reset(convertSettingsToFormValues(preset), { keepFieldsRef: true });
    },
    [form, presets],
  );

  return {
    form,
    settings,
    selectedPreset,
    selectPreset,
    startRun: form.handleSubmit((validSettings) => {
      const name = selectedPreset?.name ?? CUSTOM_RUN_NAME;
      startRun({ name, blocks: [createBlock(name, validSettings)], lesson: null });
    }),
  };
}
