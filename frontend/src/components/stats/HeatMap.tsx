import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { countDays, type DayRange, DAYS_PER_WEEK, addDaysToDay } from '@/utils/dates';
import type { DayTotal } from '@/utils/stats/totals';

const CELL_SIZE = 15;
const CELL_GAP = 3;
const CELL_STRIDE = CELL_SIZE + CELL_GAP;
const LONG_DAY_MINUTES = 120;

interface HeatMapProps {
  /** Starts on the first day of a week. */
  range: DayRange;
  dayTotals: DayTotal[];
}

function getCellColor(totalMin: number): string {
  if (totalMin === 0) return COLORS.border;
  return totalMin >= LONG_DAY_MINUTES ? COLORS.brand : COLORS.brandMuted;
}

/** One column per week and one cell per day, brighter for a long day. */
export function HeatMap({ range, dayTotals }: HeatMapProps): ReactElement {
  const minutesByDay = new Map(dayTotals.map(({ day, totalMin }) => [day, totalMin]));
  const dayCount = countDays(range);
  const width = Math.ceil(dayCount / DAYS_PER_WEEK) * CELL_STRIDE - CELL_GAP;
  const height = DAYS_PER_WEEK * CELL_STRIDE - CELL_GAP;

  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {Array.from({ length: dayCount }, (_, index) => (
          <Rect
            key={index}
            x={Math.floor(index / DAYS_PER_WEEK) * CELL_STRIDE}
            y={(index % DAYS_PER_WEEK) * CELL_STRIDE}
            width={CELL_SIZE}
            height={CELL_SIZE}
            rx={4}
            fill={getCellColor(minutesByDay.get(addDaysToDay(range.startDay, index)) ?? 0)}
          />
        ))}
      </Svg>
    </View>
  );
}
