import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TimerPreset, TimerSettings } from '@/constants/timer';
import { useDeletePreset, useSavePreset } from '@/hooks/timer/useTimerPresets';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useTimerSetupStore } from '@/store/timerSetupStore';
import { isBuiltInPreset } from '@/utils/timer/presets';

import { PresetNameSheet } from './PresetNameSheet';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface PresetActionsProps {
  presets: TimerPreset[];
  selectedPreset: TimerPreset | undefined;
  settings: TimerSettings | undefined;
}

/** Rename and Delete while one of the user's presets is selected, and Update and Save otherwise. */
export function PresetActions(props: PresetActionsProps): ReactElement {
  const { presets, selectedPreset, settings } = props;
  const nameSheet = useSheetTarget<TimerPreset>();
  const deleteSheet = useSheetTarget<TimerPreset>();
  const deletePreset = useDeletePreset();
  const saveMutation = useSavePreset();
  const lastPresetId = useTimerSetupStore((state) => state.presetId);
  const lastPreset = presets.find(({ id }) => id === lastPresetId);

  return (
    <>
      {settings && lastPreset && lastPreset !== selectedPreset && !isBuiltInPreset(lastPreset) && (
        <Button
          label={`Update “${lastPreset.name}”`}
          icon="bookmark"
          variant="secondary"
          onPress={() => saveMutation.mutate({ ...lastPreset, ...settings })}
        />
      )}
      {selectedPreset && !isBuiltInPreset(selectedPreset) ? (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Rename"
            accessibleLabel="Rename preset"
            icon="pencil"
            variant="secondary"
            className="grow"
            onPress={() => nameSheet.openSheet(selectedPreset)}
          />
          <Button
            label="Delete"
            accessibleLabel="Delete preset"
            icon="trash-outline"
            variant="secondary"
            className="grow"
            onPress={() => deleteSheet.openSheet(selectedPreset)}
          />
        </View>
      ) : (
        <Button
          label="Save as preset"
          icon="bookmark-outline"
          variant="secondary"
          disabled={!settings}
          onPress={() =>
            settings && nameSheet.openSheet({ ...settings, id: randomUUID(), name: '' })
          }
        />
      )}
      {nameSheet.target && (
        <PresetNameSheet
          preset={nameSheet.target}
          allPresets={presets}
          isVisible={nameSheet.isVisible}
          onClose={nameSheet.closeSheet}
        />
      )}
      <ConfirmSheet
        title={`Delete “${deleteSheet.target?.name}”?`}
        message="The timer keeps its current settings."
        confirmLabel="Yes, delete"
        isVisible={deleteSheet.isVisible}
        onClose={deleteSheet.closeSheet}
        onConfirm={() => deleteSheet.target && deletePreset(deleteSheet.target.id)}
      />
    </>
  );
}
