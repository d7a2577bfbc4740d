import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { TimerSettings } from '@/constants/timer';
import { formatSeconds } from '@/utils/numberFormat';
import { calculateTotalSec, createBlock } from '@/utils/timer/blocks';
import { formatSettings } from '@/utils/timer/timerFormat';

import { SegmentRow } from './SegmentRow';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function Timeline({ rounds, workSec, restSec }: TimerSettings): ReactElement {
  return (
    <SegmentRow segmentCount={rounds} height={14}>
      {Array.from({ length: rounds }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && restSec > 0 && (
            <View className="rounded bg-rest" style={{ flex: restSec }} />
          )}
          <View className="rounded bg-work" style={{ flex: workSec }} />
        </Fragment>
      ))}
    </SegmentRow>
  );
}

/** The length of a run, with its rounds and rests drawn to scale. */
export function TotalCard({ settings }: { settings: TimerSettings | undefined }): ReactElement {
  const totalText = settings
    ? formatSeconds(calculateTotalSec([createBlock('', settings)]))
    : '–:––';
  return (
    <Card
      accessible
      role="group"
      aria-label={settings ? `Total ${totalText}: ${formatSettings(settings)}` : 'No total yet'}
      className="gap-2 px-4 pb-4 pt-3"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="label" color="secondary">
          Total
        </Text>
        <Text variant="numberMedium">{totalText}</Text>
      </View>
      {settings ? <Timeline {...settings} /> : <View className="h-3.5 rounded bg-border" />}
    </Card>
  );
}
