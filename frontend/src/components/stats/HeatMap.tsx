import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { useChartWidth } from '@/hooks/charts/useChartWidth';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { buildRectanglesPath } from '@/utils/charts/shapes';
import { formatDay, formatDayRange } from '@/utils/dateFormat';
import { type DayRange, DAYS_PER_WEEK, listWeekDays } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { buildHeatMapGrid, type HeatLevel } from '@/utils/stats/heatMap';
import type { DayTotal } from '@/utils/stats/totals';

import { openSessions } from './openSessions';
import { AxisLabel } from '../charts/AxisLabel';
import { ChartSurface } from '../charts/ChartSurface';
import { Text } from '../ui/Text';

const GRID_LEFT = 18;
const GRID_TOP = 20;
const ROW_HEIGHT = 20;
const CELL_GAP = 3;

const LEVELS: { level: HeatLevel; color: string; label?: string }[] = [
  { level: 'outside', color: COLORS.control },
  { level: 'none', color: COLORS.border },
  { level: 'short', color: COLORS.brandBorder, label: 'Under 2 h' },
  { level: 'long', color: COLORS.brand, label: '2 h or more' },
];

const Legend = memo(function Legend(): ReactElement {
  return (
    <View className="flex-row gap-2.5">
      {LEVELS.filter(({ label }) => label).map(({ label, color }) => (
        <View key={label} className="flex-row items-center gap-1">
          <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: color }} />
          <Text variant="small" color="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
});

interface HeatMapProps {
  range: DayRange;
  dayTotals: DayTotal[];
}

/** One column per week and one cell per day. A tap on a training day opens its sessions. */
export const HeatMap = memo(function HeatMap({ range, dayTotals }: HeatMapProps): ReactElement {
  const width = useChartWidth();
  const grid = buildHeatMapGrid(range, dayTotals, useWeekStartsOn());
  const height = GRID_TOP + DAYS_PER_WEEK * ROW_HEIGHT;
  const columnWidth = (width - GRID_LEFT + CELL_GAP) / grid.columnCount;
  const summary = formatCount(dayTotals.length, 'training day');
  const getX = (column: number): number => GRID_LEFT + column * columnWidth;
  const getY = (row: number): number => GRID_TOP + row * ROW_HEIGHT;

  function openDayAt(x: number, y: number): void {
    const column = Math.floor((x - GRID_LEFT) / columnWidth);
    const row = Math.floor((y - GRID_TOP) / ROW_HEIGHT);
    const day = grid.cells.find((cell) => cell.column === column && cell.row === row)?.trainingDay;
    if (day) openSessions({ range: { startDay: day, endDay: day } });
  }

  function buildLevelPath(level: HeatLevel): string {
    const size = { width: columnWidth - CELL_GAP, height: ROW_HEIGHT - CELL_GAP };
    return buildRectanglesPath(
      grid.cells
        .filter((cell) => cell.level === level)
        .map(({ column, row }) => ({ x: getX(column), y: getY(row), ...size })),
    );
  }

  return (
    <>
      <ChartSurface
        role="img"
        aria-label={`${summary}, ${formatDayRange(range, range.endDay)}`}
        height={height}
        onTap={openDayAt}
      >
        <Svg width={width} height={height}>
          {LEVELS.map(({ level, color }) => (
            <Path key={level} d={buildLevelPath(level)} fill={color} />
          ))}
        </Svg>
        {listWeekDays(grid.startDay).map((day, row) => (
          <AxisLabel
            key={row}
            text={formatDay(day, 'weekdayInitial')}
            left={0}
            top={getY(row) + 1}
          />
        ))}
        {grid.monthLabels.map(({ day, column }, index) => (
          <AxisLabel key={index} text={formatDay(day, 'monthShort')} left={getX(column)} top={0} />
        ))}
      </ChartSurface>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="caption" color="secondary">
          {summary}
        </Text>
        <Legend />
      </View>
    </>
  );
});
