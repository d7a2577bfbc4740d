import type { ReactElement } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { BELT_LABELS } from '@/constants/coach';
import type { ColorName } from '@/constants/theme';
import { formatElapsedTime, formatMatTime } from '@/utils/belt/beltText';
import type { Period } from '@/utils/belt/periods';
import { formatRank, type Rank } from '@/utils/belt/ranks';
import type { DayRange } from '@/utils/dates';
import { formatNumber } from '@/utils/numberFormat';

import { BeltIcon } from './BeltIcon';
import { PeriodRow } from './PeriodRow';
import { openSessions } from '../stats/openSessions';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

/** The window width that large figures need for each character of the lifetime hours. */
const LARGE_FIGURE_WIDTH_PER_CHARACTER = 70;

interface FigureButtonProps {
  label: string;
  valueText: string;
  color: ColorName;
  isLarge: boolean;
  /** The range of the sessions that the figure counts. Undefined means all time. */
  range?: DayRange;
}

function FigureButton({
  label,
  valueText,
  color,
  isLarge,
  range,
}: FigureButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${valueText}`}
      onPress={() => openSessions({ range })}
      className="grow active:opacity-50"
    >
      <Text variant={isLarge ? 'numberLarge' : 'numberMedium'} color={color}>
        {valueText}
      </Text>
      <Text variant="label" color="secondary">
        {label}
      </Text>
    </Pressable>
  );
}

interface CurrentBeltCardProps {
  rank: Rank;
  period: Period;
  lifetimeMinutes: number;
}

export function CurrentBeltCard({
  rank,
  period,
  lifetimeMinutes,
}: CurrentBeltCardProps): ReactElement {
  const { range, untilDay, sessionCount, totalMinutes } = period;
  const lifetimeText = formatMatTime(lifetimeMinutes);
  const isLarge =
    useWindowDimensions().width >= lifetimeText.length * LARGE_FIGURE_WIDTH_PER_CHARACTER;
  return (
    <Card>
      <BeltIcon belt={rank.belt} stripeCount={rank.stripeCount} width="100%" />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="title">
          {formatRank(rank)}
        </Text>
        <Text variant="caption" color="secondary">
          {formatElapsedTime(range.startDay, untilDay)}
        </Text>
      </View>
      <View className="-mt-2 flex-row flex-wrap gap-x-2 gap-y-1">
        <FigureButton
          label="Sessions"
          valueText={formatNumber(sessionCount)}
          color="brand"
          isLarge={isLarge}
          range={range}
        />
        <FigureButton
          label={`At ${BELT_LABELS[rank.belt].toLowerCase()}`}
          valueText={formatMatTime(totalMinutes)}
          color="orange"
          isLarge={isLarge}
          range={range}
        />
        <FigureButton
          label="Lifetime"
          valueText={lifetimeText}
          color="foreground"
          isLarge={isLarge}
        />
      </View>
    </Card>
  );
}

export function EarlierBeltsCard({ periods }: { periods: Period[] }): ReactElement | null {
  if (!periods.some(({ belt }) => belt)) return null;
  return (
    <Card className="gap-2 px-4 py-2.5">
      {periods.map(
        (period, index) =>
          period.belt && (
            <PeriodRow
              key={index}
              label={BELT_LABELS[period.belt]}
              period={period}
              leading={<BeltIcon belt={period.belt} width={50} />}
              onPress={() => openSessions({ range: period.range })}
            />
          ),
      )}
    </Card>
  );
}
