import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useEffect } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';

import type { TimerPreset, TimerSettings } from '@/constants/timer';
import { useTimerSetupStore } from '@/store/timerSetupStore';
import { findMatchingPreset } from '@/utils/timer/presets';
import {
  convertSettingsToFormValues,
  timerFormSchema,
  type TimerFormValues,
} from '@/utils/timer/timerForm';

import { useTimerEngine } from './useTimerEngine';

const CUSTOM_RUN_NAME = 'Custom rounds';

export type TimerFormControl = Control<TimerFormValues, unknown, TimerSettings>;

interface TimerSetup {
  control: TimerFormControl;
  /** Undefined while a field is invalid. */
  settings: TimerSettings | undefined;
  selectedPreset: TimerPreset | undefined;
  selectPreset(presetId: string): void;
  startRun(): void;
}

/** Holds the setup form and remembers its last valid settings. */
export function useTimerSetup(presets: TimerPreset[], onStarted: () => void): TimerSetup {
  const engine = useTimerEngine();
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
    control: form.control,
    settings,
    selectedPreset,
    selectPreset,
    startRun: form.handleSubmit((validSettings) => {
      engine.startRun(selectedPreset?.name ?? CUSTOM_RUN_NAME, validSettings);
      onStarted();
    }),
  };
}
