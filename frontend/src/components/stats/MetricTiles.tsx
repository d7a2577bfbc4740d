import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RangeStats } from '@/db/stats/statsQueries';
import { countDays } from '@/utils/dates';
import { formatNumber } from '@/utils/numberFormat';
import { calculateSessionMetrics, formatMetricChange } from '@/utils/stats/totals';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const TILES = [
  { metric: 'sessionCount', label: 'Sessions', unitSuffix: '', color: 'brand' },
  { metric: 'sessionsPerWeek', label: 'Per week', unitSuffix: '', color: 'highlight' },
  { metric: 'averageMin', label: 'Average', unitSuffix: ' min', color: 'foreground' },
  { metric: 'totalHours', label: 'Total time', unitSuffix: ' h', color: 'orange' },
] as const;

// Longer values do not fit a tile at the large size on a 320 px screen.
const MAX_LARGE_VALUE_LENGTH = 6;

/** Drops the decimal of a four-digit value, which would not fit a tile at any size. */
function formatTileValue(value: number): string {
  return formatNumber(value < 1000 ? value : Math.floor(value));
}

export function MetricTiles({ stats }: { stats: RangeStats }): ReactElement {
  const dayCount = countDays(stats.range);
  const metrics = calculateSessionMetrics(stats.total, dayCount);
  const previousMetrics =
    stats.previousTotal && calculateSessionMetrics(stats.previousTotal, dayCount);

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {TILES.map(({ metric, label, unitSuffix, color }) => {
        const valueText = formatTileValue(metrics[metric]) + unitSuffix;
        // A range without sessions has no average to compare with.
        const isComparable =
          previousMetrics && (metric !== 'averageMin' || previousMetrics.sessionCount > 0);
        const changeText = isComparable
          ? formatMetricChange(metrics[metric], previousMetrics[metric], unitSuffix)
          : null;
        return (
          <Card
            key={metric}
            accessible
            role="group"
            aria-label={`${label}: ${valueText}${changeText ? `, ${changeText}` : ''}`}
            className="grow basis-[45%] px-3.5 py-2.5"
          >
            <Text variant="label" color="secondary">
              {label}
            </Text>
            <View className="min-h-9 justify-center">
              <Text
                variant={valueText.length > MAX_LARGE_VALUE_LENGTH ? 'numberMedium' : 'numberLarge'}
                color={color}
              >
                {valueText}
              </Text>
            </View>
            {changeText !== null && (
              <Text variant="caption" color="secondary">
                {changeText}
              </Text>
            )}
          </Card>
        );
      })}
    </View>
  );
}
