import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { CATEGORY_COLORS, CATEGORY_LABELS } from '@/constants/journal';
import { COLORS } from '@/constants/theme';
import type { DayRange } from '@/utils/dates';
import { formatNumber, pluralizeNoun } from '@/utils/numberFormat';
import { calculateCategoryShares, type CategoryTotal } from '@/utils/stats/totals';

import { openSessions } from './openSessions';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const DONUT_SIZE = 124;
const RING_WIDTH = 20;
const RING_RADIUS = (DONUT_SIZE - RING_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;

function countSessions(totals: CategoryTotal[]): number {
  return sumBy(totals, ({ sessionCount }) => sessionCount);
}

function Donut({ totals }: { totals: CategoryTotal[] }): ReactElement {
  const totalCount = countSessions(totals);
  const lengthPerSession = CIRCUMFERENCE / totalCount;
  return (
    <View>
      <Svg width={DONUT_SIZE} height={DONUT_SIZE}>
        {totals.map(({ category, sessionCount }, index) => (
          <Circle
            key={category}
            cx={DONUT_SIZE / 2}
            cy={DONUT_SIZE / 2}
            r={RING_RADIUS}
            fill="none"
            stroke={COLORS[CATEGORY_COLORS[category]]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[
              sessionCount * lengthPerSession,
              (totalCount - sessionCount) * lengthPerSession,
            ]}
            // A circle's stroke starts at 3 o'clock, a quarter turn after the first slice.
            strokeDashoffset={
              1.25 * CIRCUMFERENCE - countSessions(totals.slice(0, index)) * lengthPerSession
            }
          />
        ))}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Text variant="numberMedium">{formatNumber(totalCount)}</Text>
        <Text variant="small" color="secondary">
          {pluralizeNoun(totalCount, 'session')}
        </Text>
      </View>
    </View>
  );
}

interface CategoryCardProps {
  range: DayRange;
  totals: CategoryTotal[];
}

export function CategoryCard({ range, totals }: CategoryCardProps): ReactElement {
  return (
    <Card className="gap-1 p-4">
      <SectionHeader title="By category" />
      <View className="flex-row flex-wrap items-center justify-center gap-x-4">
        <Donut totals={totals} />
        <View className="grow">
          {calculateCategoryShares(totals).map(({ category, percent }) => (
            <Pressable
              key={category}
              role="button"
              aria-label={`${CATEGORY_LABELS[category]}: ${percent}%`}
              onPress={() => openSessions({ range, category })}
              className="min-h-11 flex-row items-center gap-1.5 active:opacity-50"
            >
              <View
                className="h-2.5 w-2.5 rounded-[3px]"
                style={{ backgroundColor: COLORS[CATEGORY_COLORS[category]] }}
              />
              <Text className="grow">{CATEGORY_LABELS[category]}</Text>
              <Text variant="number">{percent}%</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Card>
  );
}
