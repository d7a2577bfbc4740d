import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RangeStats } from '@/db/stats/statsQueries';
import { countDays } from '@/utils/dates';
import { formatNumber } from '@/utils/numberFormat';
import { calculateSessionMetrics, formatMetricChange } from '@/utils/stats/totals';

import { openSessions } from './openSessions';
import { FigureTile } from '../charts/FigureTile';

const TILES = [
  { metric: 'sessionCount', label: 'Sessions', unitSuffix: '', color: 'brand' },
  { metric: 'sessionsPerWeek', label: 'Per week', unitSuffix: '', color: 'highlight' },
  { metric: 'averageMinutes', label: 'Average', unitSuffix: ' min', color: 'foreground' },
  { metric: 'totalHours', label: 'Total time', unitSuffix: ' h', color: 'orange' },
] as const;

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
          previousMetrics && (metric !== 'averageMinutes' || previousMetrics.sessionCount > 0);
        const changeText = isComparable
          ? formatMetricChange(metrics[metric], previousMetrics[metric], unitSuffix)
          : undefined;
        return (
          <FigureTile
            key={metric}
            label={label}
            valueText={valueText}
            color={color}
            caption={changeText}
            tilesPerRow={2}
            onPress={() => openSessions({ range: stats.range })}
          />
        );
      })}
    </View>
  );
}
