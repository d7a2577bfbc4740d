import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { TimerPreset } from '@/constants/timer';
import { timerPresets } from '@/db/schema/timer';
import { deletePreset, listPresets, savePreset } from '@/db/timer/timerQueries';
import { useTimerSetupStore } from '@/store/timerSetupStore';
import { showToast } from '@/store/toastStore';

import { useDatabaseMutation, useDatabaseQuery } from '../useDatabase';

export function useSavedPresets(): UseQueryResult<TimerPreset[]> {
  return useDatabaseQuery({
    queryKey: ['timerPresets'],
    tables: [timerPresets],
    queryFn: listPresets,
  });
}

export function useSavePreset(onSaved?: () => void): UseMutationResult<void, Error, TimerPreset> {
  return useDatabaseMutation(savePreset, {
    onSuccess(_result, preset) {
      useTimerSetupStore.setState({ presetId: preset.id });
      showToast('Preset saved');
      onSaved?.();
    },
  });
}

export function useDeletePreset(): (presetId: string) => void {
  return useDatabaseMutation(deletePreset, { onSuccess: () => showToast('Preset deleted') }).mutate;
}
