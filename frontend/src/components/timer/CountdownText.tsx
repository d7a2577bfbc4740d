import type { ComponentProps, ReactElement } from 'react';

import { useTimerPosition } from '@/hooks/timer/useTimerRun';
import { formatSeconds } from '@/utils/numberFormat';
import type { TimerRun } from '@/utils/timer/timerRun';

import { Text } from '../ui/Text';

/** The time left in the current round or rest. It is a leaf, because it renders every second. */
export function CountdownText({
  run,
  ...props
}: ComponentProps<typeof Text> & { run: TimerRun }): ReactElement {
  const remainingSec = useTimerPosition(run, (position) => position.periodRemainingSec);
  return <Text {...props}>{formatSeconds(remainingSec)}</Text>;
}
