import { secondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { formatSeconds } from '@/utils/numberFormat';
import { formatFinishedRun, summarizeRun } from '@/utils/timer/runSummary';
import type { TimerRun } from '@/utils/timer/timerRun';

import { UndoSkipChip } from './UndoSkipChip';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface TimeTileProps {
  label: string;
  valueSec: number;
  color: ColorName;
}

function TimeTile({ label, valueSec, color }: TimeTileProps): ReactElement {
  const valueText = formatSeconds(valueSec);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${valueText}`}
      className="flex-1 items-center justify-between gap-1 px-1 py-3.5"
    >
      <Text variant="label" color="secondary" className="text-center">
        {label}
      </Text>
      <Text variant={valueSec < secondsInHour ? 'numberLarge' : 'numberMedium'} color={color}>
        {valueText}
      </Text>
    </Card>
  );
}

export function RunSummary({ run }: { run: TimerRun }): ReactElement {
  const { workSec, totalSec } = summarizeRun(run);
  return (
    <View className="grow justify-center gap-4">
      <View className="flex-row items-center justify-center gap-3">
        <IconTile icon="flag" color="brand" size={52} />
        <Text role="heading" aria-level={2} variant="display">
          Time!
        </Text>
      </View>
      <View className="flex-row gap-2.5">
        <TimeTile label="Work time" valueSec={workSec} color="brand" />
        <TimeTile label="Total time" valueSec={totalSec} color="highlight" />
      </View>
      <View className="items-center gap-3">
        <Text color="secondary" className="text-center">
          {formatFinishedRun(run)}
        </Text>
        <UndoSkipChip run={run} label="Back to the timer" />
      </View>
    </View>
  );
}
