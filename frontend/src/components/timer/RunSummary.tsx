import { secondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { formatSeconds } from '@/utils/numberFormat';
import { formatFinishedRun, summarizeRun } from '@/utils/timer/runSummary';
import type { TimerRun } from '@/utils/timer/timerRun';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

interface RunSummaryProps {
  run: TimerRun;
  onLogSession(): void;
  onClose(): void;
}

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

export function RunSummary({ run, onLogSession, onClose }: RunSummaryProps): ReactElement {
  const { workSec, totalSec } = summarizeRun(run);
  return (
    <>
      <ScrollView className="flex-1" contentContainerClassName="grow justify-center gap-6">
        <View className="items-center gap-1">
          <IconTile icon="flag" color="brand" size={96} />
          <Text role="heading" aria-level={2} variant="display" className="mt-4">
            Time!
          </Text>
          <Text color="secondary" className="text-center">
            {formatFinishedRun(run)}
          </Text>
        </View>
        <View className="flex-row gap-2.5">
          <TimeTile label="Work time" valueSec={workSec} color="brand" />
          <TimeTile label="Total time" valueSec={totalSec} color="highlight" />
        </View>
      </ScrollView>
      {/* Done is not where Skip was, so that one Skip too many cannot discard the summary. */}
      <Button label="Done" variant="secondary" onPress={onClose} />
      <Button label="Log this session" icon="book" onPress={onLogSession} />
    </>
  );
}
