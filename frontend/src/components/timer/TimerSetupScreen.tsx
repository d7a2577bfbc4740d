import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { BUILT_IN_PRESETS } from '@/constants/timer';
import { useSavedPresets } from '@/hooks/timer/useTimerPresets';
import { useRunStatus } from '@/hooks/timer/useTimerRun';
import { useTimerSetup } from '@/hooks/timer/useTimerSetup';

import { MuteWarning } from './MuteWarning';
import { PresetActions } from './PresetActions';
import { PresetChips } from './PresetChips';
import { SettingStepper } from './SettingStepper';
import { TestBellButton } from './TestBellButton';
import { TotalCard } from './TotalCard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FormBody } from '../ui/FormBody';
import { TabScreen } from '../ui/Screen';
import { Text } from '../ui/Text';

function openRunScreen(): void {
  Keyboard.dismiss();
  router.navigate('/timer-run');
}

export function TimerSetupScreen(): ReactElement {
  const savedPresets = useSavedPresets();
  const presets = useMemo(
    () => [...(savedPresets.data ?? []), ...BUILT_IN_PRESETS],
    [savedPresets.data],
  );
  const setup = useTimerSetup(presets, openRunScreen);
  const { control, settings, selectedPreset } = setup;
  const runStatus = useRunStatus();

  return (
    <TabScreen overline="Rounds" title="Timer" actions={<TestBellButton />}>
      <PresetChips
        presets={presets}
        selectedId={selectedPreset?.id ?? null}
        onSelect={setup.selectPreset}
      />
      <FormBody
        footer={
          runStatus === 'running' || runStatus === 'paused' ? (
            <Text variant="caption" color="secondary" className="text-center">
              A timer is on. Changes apply to the next one.
            </Text>
          ) : (
            <Button label="Start" icon="play" onPress={setup.startRun} />
          )
        }
      >
        <MuteWarning />
        {savedPresets.isError && (
          <Banner
            icon="alert-circle"
            color="destructive"
            message="Couldn’t load your presets"
            action={{ label: 'Retry', onPress: savedPresets.refetch }}
          />
        )}
        <Card className="gap-5 p-4">
          <SettingStepper control={control} name="rounds" label="Rounds" />
          <SettingStepper control={control} name="workSec" label="Round length" />
          <SettingStepper control={control} name="restSec" label="Rest" />
          <SettingStepper control={control} name="warnSec" label="Warning" />
        </Card>
        <TotalCard settings={settings} />
        <PresetActions presets={presets} selectedPreset={selectedPreset} settings={settings} />
      </FormBody>
    </TabScreen>
  );
}
