import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { ColorName } from '@/constants/theme';

import { getAccentColor } from '../colors';
import type { Day } from '../dates';
import { formatCount } from '../numberFormat';
import { normalizeText } from '../text';
import { buildGridLabel } from './gridLabel';
import type { ClassSlot } from './records';
import { needsLesson, type ScheduledClass, type WeekSchedule } from './schedule';

const CLASS_COLORS: ColorName[] = [
  'blue',
  'brand',
  'pink',
  'orange',
  'purple',
  'highlight',
  'gray',
];

export interface GridBlock {
  scheduledClass: ScheduledClass;
  color: ColorName;
  labelLines: string[];
  isUnplanned: boolean;
}

/** The classes of a week that start within one hour. */
export interface GridRow {
  /** `HH`. */
  hour: string;
  /** The most blocks that one day stacks in this row. */
  maxBlockCount: number;
  blocks: GridBlock[];
}

/**
 * Returns a colour by normalised title that does not depend on when any class takes place. Each
 * title takes its accent colour, unless an older title has it and another is unused.
 */
function assignClassColors(slots: ClassSlot[]): Map<string, ColorName> {
  const titles = sortBy(slots, [({ startDate }) => startDate ?? '', 'title']).map(({ title }) =>
    normalizeText(title),
  );
  const colors = new Map<string, ColorName>();
  for (const title of new Set(titles)) {
    const accentColor = getAccentColor(title);
    const usedColors = [...colors.values()];
    const unusedColor = [accentColor, ...CLASS_COLORS].find((color) => !usedColors.includes(color));
    colors.set(title, unusedColor ?? accentColor);
  }
  return colors;
}

/** Returns a row for each hour in which a class starts. Classes with one title share a colour. */
export function buildGridRows(
  { classes, slots }: Pick<WeekSchedule, 'classes' | 'slots'>,
  today: Day,
  labelWidth: number,
): GridRow[] {
  const colors = assignClassColors(slots);
  const blocks = classes.map((scheduledClass) => ({
    scheduledClass,
    color: colors.get(normalizeText(scheduledClass.classTitle)) ?? 'gray',
    labelLines: buildGridLabel(scheduledClass.classTitle, labelWidth),
    isUnplanned: needsLesson(scheduledClass, today),
  }));
  const blocksByHour = groupBy(blocks, ({ scheduledClass }) =>
    scheduledClass.startTime.slice(0, 2),
  );
  return Object.entries(blocksByHour)
    .map(([hour, hourBlocks]) => {
      const stacks = groupBy(hourBlocks, ({ scheduledClass }) => scheduledClass.date);
      const maxBlockCount = Math.max(...Object.values(stacks).map((stack) => stack.length));
      return { hour, maxBlockCount, blocks: hourBlocks };
    })
    .sort((first, second) => first.hour.localeCompare(second.hour));
}

/** Returns one block for each title that its label shortens. */
export function listLegendBlocks(rows: GridRow[]): GridBlock[] {
  const blocks = uniqBy(
    rows.flatMap((row) => row.blocks),
    ({ scheduledClass }) => scheduledClass.classTitle,
  );
  return blocks.filter(
    ({ scheduledClass, labelLines }) => labelLines.join(' ') !== scheduledClass.classTitle,
  );
}

/** "5 classes, 2 with no lesson, 1 cancelled". */
export function summarizeClasses(classes: ScheduledClass[], today: Day): string {
  const unplannedCount = classes.filter((candidate) => needsLesson(candidate, today)).length;
  const cancelledCount = classes.filter(({ status }) => status === 'cancelled').length;
  return [
    formatCount(classes.length, 'class', 'classes'),
    unplannedCount > 0 && `${unplannedCount} with no lesson`,
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  ]
    .filter(Boolean)
    .join(', ');
}
