import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';

import { CATEGORY_COLORS, CATEGORY_LABELS } from '@/constants/journal';
import { COLORS } from '@/constants/theme';
import { formatNumber, pluralizeNoun } from '@/utils/numberFormat';
import { calculateCategoryShares, type CategoryTotal } from '@/utils/stats/totals';

import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

export function CategoryCard({ totals }: { totals: CategoryTotal[] }): ReactElement {
  const sessionCount = sumBy(totals, (total) => total.sessionCount);
  const slices = calculateCategoryShares(totals).map((share) => ({
    value: share.sessionCount,
    color: COLORS[CATEGORY_COLORS[share.category]],
    label: CATEGORY_LABELS[share.category],
    percent: share.percent,
  }));

  return (
    <Card>
      <SectionHeader title="By category" />
      <View className="flex-row flex-wrap items-center justify-center gap-4">
        <View>
          <PieChart
            donut
            data={slices}
            radius={62}
            innerRadius={42}
            innerCircleColor={COLORS.card}
          />
          <View className="absolute inset-0 items-center justify-center">
            <Text variant="numberMedium">{formatNumber(sessionCount)}</Text>
            <Text variant="small" color="secondary">
              {pluralizeNoun(sessionCount, 'session')}
            </Text>
          </View>
        </View>
        <View className="grow gap-2">
          {slices.map(({ label, color, percent }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${percent}%`}
              className="flex-row items-center gap-2"
            >
              <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: color }} />
              <Text className="grow">{label}</Text>
              <Text variant="number">{percent}%</Text>
            </View>
          ))}
        </View>
      </View>
    </Card>
  );
}
