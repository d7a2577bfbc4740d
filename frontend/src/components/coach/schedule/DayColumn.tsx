import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { GridRow } from '@/utils/coach/weekGrid';
import { formatDay } from '@/utils/dateFormat';
import type { Day } from '@/utils/dates';

import { BLOCK_HEIGHT, ClassBlock } from './ClassBlock';
import { Text } from '../../ui/Text';

export const DAY_HEADER_HEIGHT = 44;
const BLOCK_GAP = 2;
/** The 1 px top border of a row, and 3 px above and below its blocks. */
const ROW_SPACING = 7;

export function getRowHeight({ maxBlockCount }: GridRow): number {
  return maxBlockCount * (BLOCK_HEIGHT + BLOCK_GAP) - BLOCK_GAP + ROW_SPACING;
}

interface DayColumnProps {
  day: Day;
  rows: GridRow[];
  /** Read by screen readers after the date. */
  summary: string;
  isToday: boolean;
  isSelected: boolean;
  onPress(): void;
}

export function DayColumn({
  day,
  rows,
  summary,
  isToday,
  isSelected,
  onPress,
}: DayColumnProps): ReactElement {
  const unselectedColor = isToday ? 'brand' : 'foreground';
  const color = isSelected ? 'background' : unselectedColor;

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${formatDay(day, 'weekdayDayMonthLong')}${isToday ? ', today' : ''}: ${summary}`}
      onPress={onPress}
      className="flex-1 active:opacity-70"
    >
      <View
        className={`mx-px mb-1 items-center justify-center rounded-[10px] border-2 ${isSelected ? 'bg-brand' : 'bg-transparent'} ${isToday || isSelected ? 'border-brand' : 'border-transparent'}`}
        style={{ height: DAY_HEADER_HEIGHT }}
      >
        <Text variant="small" color={color} maxFontSizeMultiplier={1.15}>
          {formatDay(day, 'weekdayInitial')}
        </Text>
        <Text variant="number" color={color} maxFontSizeMultiplier={1.15}>
          {Number(day.slice(-2))}
        </Text>
      </View>
      {rows.map((row) => (
        <View
          key={row.hour}
          className="border-t border-border px-px pt-[3px]"
          style={{ height: getRowHeight(row), gap: BLOCK_GAP }}
        >
          {row.blocks
            .filter(({ scheduledClass }) => scheduledClass.date === day)
            .map((block, index) => (
              <ClassBlock key={index} {...block} />
            ))}
        </View>
      ))}
    </Pressable>
  );
}
