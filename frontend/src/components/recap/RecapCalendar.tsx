import { range as listIntegers } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { CATEGORIES, type Category, CATEGORY_COLORS } from '@/constants/journal';
import { COLORS } from '@/constants/theme';
import type { Recap } from '@/db/recap/recapQueries';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { buildRectanglesPath } from '@/utils/charts/shapes';
import { formatDay } from '@/utils/dateFormat';
import { countDays, type Day, DAYS_PER_WEEK, getWeekStart } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { getRecapRange } from '@/utils/recap/recapPeriod';
import { getMonthRange, getMonthStart, listMonths, type Month } from '@/utils/stats/months';

import { Text } from '../ui/Text';

const MONTH_CELL_GAP = 5;
const YEAR_CELL_GAP = 2;
const YEAR_LABEL_WIDTH = 16;
const MAX_DAYS_PER_MONTH = 31;

interface GridProps {
  width: number;
  categoriesByDay: Map<Day, Category>;
}

function listMonthDays(month: Month): Day[] {
  return listIntegers(1, countDays(getMonthRange(month)) + 1).map(
    (dayOfMonth) => `${month}-${String(dayOfMonth).padStart(2, '0')}`,
  );
}

function getCellColor(category: Category | undefined): string {
  return COLORS[category ? CATEGORY_COLORS[category] : 'border'];
}

function MonthGrid({ month, width, categoriesByDay }: GridProps & { month: Month }): ReactElement {
  const monthStart = getMonthStart(month);
  const weekStart = getWeekStart(monthStart, useWeekStartsOn());
  const firstColumn = countDays({ startDay: weekStart, endDay: monthStart }) - 1;
  const stride = Math.floor((width + MONTH_CELL_GAP) / DAYS_PER_WEEK);
  return (
    // The extra pixel keeps rounding to the pixel grid from wrapping the seventh cell.
    <View className="flex-row flex-wrap" style={{ gap: MONTH_CELL_GAP, width: width + 1 }}>
      {listMonthDays(month).map((day, index) => (
        <View
          key={day}
          className="items-center justify-center rounded-[8px]"
          style={{
            width: stride - MONTH_CELL_GAP,
            height: stride - MONTH_CELL_GAP,
            marginLeft: index === 0 ? firstColumn * stride : 0,
            backgroundColor: getCellColor(categoriesByDay.get(day)),
          }}
        >
          <Text
            variant="number"
            color={categoriesByDay.has(day) ? 'background' : 'secondary'}
            allowFontScaling={false}
          >
            {index + 1}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** One row per month and one cell per day. */
function YearGrid({
  months,
  width,
  categoriesByDay,
}: GridProps & { months: Month[] }): ReactElement {
  const columnWidth = (width - YEAR_LABEL_WIDTH) / MAX_DAYS_PER_MONTH;
  const rowHeight = Math.round(width / 15);
  const cells = months.flatMap((month, row) =>
    listMonthDays(month).map((day, column) => ({
      category: categoriesByDay.get(day),
      x: column * columnWidth + YEAR_CELL_GAP,
      y: row * rowHeight + YEAR_CELL_GAP,
      width: columnWidth - YEAR_CELL_GAP,
      height: rowHeight - 2 * YEAR_CELL_GAP,
    })),
  );
  return (
    <View className="flex-row">
      <View className="justify-around" style={{ width: YEAR_LABEL_WIDTH }}>
        {months.map((month) => (
          <Text key={month} variant="small" color="secondary" allowFontScaling={false}>
            {formatDay(getMonthStart(month), 'monthInitial')}
          </Text>
        ))}
      </View>
      <Svg width={width - YEAR_LABEL_WIDTH} height={months.length * rowHeight}>
        {[undefined, ...CATEGORIES].map((category) => (
          <Path
            key={category ?? 'none'}
            d={buildRectanglesPath(cells.filter((cell) => cell.category === category))}
            fill={getCellColor(category)}
          />
        ))}
      </Svg>
    </View>
  );
}

/** The training days of a month or a year, in the colours of their categories. */
export function RecapCalendar({ recap, width }: { recap: Recap; width: number }): ReactElement {
  const { period, trainingDays } = recap;
  const categoriesByDay = new Map(trainingDays.map(({ day, category }) => [day, category]));
  const gridProps = { width, categoriesByDay };
  return (
    <View accessible role="img" aria-label={formatCount(trainingDays.length, 'training day')}>
      {period.unit === 'month' ? (
        <MonthGrid {...gridProps} month={period.month} />
      ) : (
        <YearGrid {...gridProps} months={listMonths(getRecapRange(period))} />
      )}
    </View>
  );
}
