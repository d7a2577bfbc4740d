import { clamp } from 'es-toolkit/math/clamp';
import { type ReactElement, useState } from 'react';
import { Path, Svg } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { useChartWidth } from '@/hooks/charts/useChartWidth';
import { listScaleTicks } from '@/utils/charts/scale';
import { buildRectanglesPath } from '@/utils/charts/shapes';
import { formatRate } from '@/utils/stats/trends';

import { AXIS_LABEL_HEIGHT, AxisLabel } from './AxisLabel';
import { ChartSurface } from './ChartSurface';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const PLOT_LEFT = 28;
const PLOT_TOP = 8;
const PLOT_HEIGHT = 112;
const AXIS_TOP = PLOT_TOP + PLOT_HEIGHT + 8;
const MIN_COLUMN_COUNT = 4;
const BAR_WIDTH_RATIO = 0.72;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface BarColumn {
  key: string;
  upValue: number;
  /** A positive value, drawn below the zero line. */
  downValue: number;
}

interface BarChartProps<Column> {
  /** Read by screen readers. */
  label: string;
  columns: Column[];
  /** The smallest distance between two values on the scale. */
  minStep?: number;
  /** The width that one axis label needs. Columns that are narrower share a label. */
  axisLabelWidth: number;
  formatAxisLabel(column: Column): string;
  describeColumn(column: Column): { title: string; subtitle: string };
  onOpen(column: Column): void;
}

function hasValue({ upValue, downValue }: BarColumn): boolean {
  return upValue + downValue > 0;
}

/** Bars with a scale, above a row that describes and opens the selected column. */
export function BarChart<Column extends BarColumn>(
  props: BarChartProps<Column>,
): ReactElement | null {
  const { label, columns, minStep = 1, axisLabelWidth } = props;
  const width = useChartWidth();
  const [selectedKey, setSelectedKey] = useState<string>();
  const selectedColumn =
    columns.find(({ key }) => key === selectedKey) ?? columns.findLast(hasValue) ?? columns.at(-1);
  if (!selectedColumn) return null;

  const selectedIndex = columns.indexOf(selectedColumn);
  const { title, subtitle } = props.describeColumn(selectedColumn);
  const columnWidth = (width - PLOT_LEFT) / Math.max(MIN_COLUMN_COUNT, columns.length);
  const columnsPerLabel = Math.ceil(axisLabelWidth / columnWidth);
  const ticks = listScaleTicks(
    -Math.max(...columns.map(({ downValue }) => downValue)),
    Math.max(...columns.map(({ upValue }) => upValue)),
    minStep,
  );
  const maxTick = Math.max(...ticks);
  const unitHeight = PLOT_HEIGHT / (maxTick - Math.min(...ticks));
  const getX = (index: number): number => PLOT_LEFT + index * columnWidth;
  const getY = (value: number): number => PLOT_TOP + (maxTick - value) * unitHeight;
  const labelledColumns = columns.filter(
    (_, index) =>
      index % columnsPerLabel === 0 && getX(index + 0.5) + axisLabelWidth / 2 <= width + 1,
  );

  function selectColumn(index: number): void {
    setSelectedKey(columns[clamp(index, 0, columns.length - 1)]?.key);
  }

  function buildBarsPath(side: 'upValue' | 'downValue'): string {
    return buildRectanglesPath(
      columns.map((column, index) => ({
        x: getX(index + (1 - BAR_WIDTH_RATIO) / 2),
        y: side === 'upValue' ? getY(column.upValue) - 1 : getY(0) + 1,
        width: columnWidth * BAR_WIDTH_RATIO,
        height: column[side] * unitHeight,
      })),
    );
  }

  return (
    <>
      <ChartSurface
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={columns.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={`${title}: ${subtitle}`}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectColumn(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        height={AXIS_TOP + AXIS_LABEL_HEIGHT}
        onTap={(x) => selectColumn(Math.floor((x - PLOT_LEFT) / columnWidth))}
      >
        <Svg width={width} height={AXIS_TOP}>
          <Path
            d={buildRectanglesPath([
              { x: getX(selectedIndex), y: 2, width: columnWidth, height: AXIS_TOP - 4 },
            ])}
            fill={COLORS.foreground}
            fillOpacity={0.14}
          />
          <Path
            d={ticks.map((tick) => `M${PLOT_LEFT} ${getY(tick)}H${width}`).join('')}
            stroke={COLORS.border}
          />
          <Path d={buildBarsPath('upValue')} fill={COLORS.brand} />
          <Path d={buildBarsPath('downValue')} fill={COLORS.destructive} />
        </Svg>
        {ticks.map((tick, index) => (
          <AxisLabel
            key={index}
            text={formatRate(Math.abs(tick))}
            left={0}
            top={getY(tick) - AXIS_LABEL_HEIGHT / 2}
          />
        ))}
        {labelledColumns.map((column, index) => (
          <AxisLabel
            key={index}
            text={props.formatAxisLabel(column)}
            left={getX(index * columnsPerLabel + 0.5) - axisLabelWidth / 2}
            top={AXIS_TOP}
            width={axisLabelWidth}
          />
        ))}
      </ChartSurface>
      <ListRow
        title={title}
        subtitle={subtitle}
        aria-label={`${title}: ${subtitle}`}
        disabled={!hasValue(selectedColumn)}
        trailing={
          hasValue(selectedColumn) && <Icon name="chevron-forward" size={18} color="secondary" />
        }
        onPress={() => props.onOpen(selectedColumn)}
      />
    </>
  );
}
