import { type ReactElement, useMemo } from 'react';
import { FormProvider } from 'react-hook-form';

import { BUILT_IN_PRESETS, LEAD_IN_SEC } from '@/constants/timer';
import { useSavedPresets } from '@/hooks/timer/useTimerPresets';
import { useRunStatus } from '@/hooks/timer/useTimerRun';
import { useTimerSetup } from '@/hooks/timer/useTimerSetup';
import { useTimerSetupStore } from '@/store/timerSetupStore';

import { MuteWarning } from './MuteWarning';
import { PresetActions } from './PresetActions';
import { PresetChips } from './PresetChips';
import { SettingFields } from './SettingFields';
import { TestBellButton } from './TestBellButton';
import { TotalCard } from './TotalCard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { CheckRow } from '../ui/CheckRow';
import { FormBody } from '../ui/FormBody';
import { TabScreen } from '../ui/Screen';
import { Text } from '../ui/Text';

function LeadInCard(): ReactElement {
  const hasLeadIn = useTimerSetupStore((state) => state.hasLeadIn);
  return (
    <Card className="px-4 py-2">
      <CheckRow
        role="checkbox"
        title="Lead-in"
        subtitle={`${LEAD_IN_SEC} seconds to get onto the mat`}
        isChecked={hasLeadIn}
        onPress={() => useTimerSetupStore.setState({ hasLeadIn: !hasLeadIn })}
      />
    </Card>
  );
}

export function TimerSetupScreen(): ReactElement {
  const savedPresets = useSavedPresets();
  const presets = useMemo(
    () => [...(savedPresets.data ?? []), ...BUILT_IN_PRESETS],
    [savedPresets.data],
  );
  const setup = useTimerSetup(presets);
  const { form, settings, selectedPreset } = setup;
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
          runStatus !== 'idle' && runStatus !== 'finished' ? (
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
        <FormProvider {...form}>
          <SettingFields />
        </FormProvider>
        <TotalCard settings={settings} />
        <PresetActions presets={presets} selectedPreset={selectedPreset} settings={settings} />
        <LeadInCard />
      </FormBody>
    </TabScreen>
  );
}
