import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Line, Path, Svg } from 'react-native-svg';

import { CHALLENGE_STATUS_COLORS } from '@/constants/challenges';
import { COLORS } from '@/constants/theme';
import { getCountedRange, getLastDay } from '@/utils/challenges/challenge';
import { getDayIndex, listPacePoints } from '@/utils/challenges/pace';
import { getChallengeStatus } from '@/utils/challenges/progress';
import { getTint } from '@/utils/colors';
import { formatShortDay } from '@/utils/dateFormat';

import { PaceBadge } from './PaceBadge';
import type { ProgressProps } from './progressProps';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const WIDTH = 320;
const HEIGHT = 84;
const MARKER_RADIUS = 5;
const PLOT_WIDTH = WIDTH - 2 * MARKER_RADIUS;
const PLOT_HEIGHT = HEIGHT - 2 * MARKER_RADIUS;

/** The cumulative count as a step line, over a dashed line for an even pace to the target. */
function PaceChart({ progress, today }: ProgressProps): ReactElement {
  const { challenge, count } = progress;
  const color = CHALLENGE_STATUS_COLORS[getChallengeStatus(progress, today)];
  const points = listPacePoints(progress);
  const maxCount = Math.max(challenge.targetCount, ...points.map((point) => point.count));
  const getX = (dayIndex: number): number =>
    MARKER_RADIUS + (dayIndex / challenge.days) * PLOT_WIDTH;
  const getY = (value: number): number => MARKER_RADIUS + (1 - value / maxCount) * PLOT_HEIGHT;

  const { endDay } = getCountedRange(challenge);
  const currentDayIndex = getDayIndex(challenge, today < endDay ? today : endDay);
  // A session can be dated tomorrow.
  const endX = getX(Math.max(currentDayIndex, points.at(-1)?.dayIndex ?? 0));
  const steps = points.map((point) => `H${getX(point.dayIndex)} V${getY(point.count)}`);
  const linePath = `M${getX(0)} ${getY(0)} ${steps.join(' ')} H${endX}`;

  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={`M${getX(0)} ${getY(0)} h${PLOT_WIDTH}`} stroke={COLORS.border} strokeWidth={2} />
        <Path d={`${linePath} V${getY(0)} Z`} fill={getTint(color)} />
        <Line
          x1={getX(0)}
          y1={getY(0)}
          x2={getX(challenge.days)}
          y2={getY(challenge.targetCount)}
          stroke={COLORS.placeholder}
          strokeWidth={1.5}
          strokeDasharray={[4, 5]}
        />
        <Path
          d={linePath}
          fill="none"
          stroke={COLORS[color]}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Circle cx={endX} cy={getY(count)} r={MARKER_RADIUS} fill={COLORS[color]} />
      </Svg>
    </View>
  );
}

export function PaceCard({ progress, today }: ProgressProps): ReactElement {
  const { challenge } = progress;
  return (
    <Card className="gap-2 px-4 py-3">
      <SectionHeader title="Pace">
        <PaceBadge progress={progress} today={today} />
      </SectionHeader>
      <PaceChart progress={progress} today={today} />
      <View className="flex-row justify-between">
        {[challenge.startDate, getLastDay(challenge)].map((day) => (
          <Text key={day} variant="small" color="secondary">
            {formatShortDay(day, today)}
          </Text>
        ))}
      </View>
    </Card>
  );
}
