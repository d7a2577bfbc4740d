import { groupBy } from 'es-toolkit/array/groupBy';

import type { ColorName } from '@/constants/theme';

import { formatCount } from '../numberFormat';
import { normalizeText } from '../text';
import { needsLesson, type ScheduledClass } from './schedule';

const CLASS_COLORS: ColorName[] = [
  'blue',
  'brand',
  'pink',
  'orange',
  'purple',
  'highlight',
  'gray',
];
// Four characters fit a column at 320 px. A hyphen is narrow enough not to count.
const WORD_PREFIX_PATTERN = /^(?:-?[^-]){1,4}/u;

export interface GridBlock {
  scheduledClass: ScheduledClass;
  color: ColorName;
}

/** The classes of a week that start within one hour. */
export interface GridRow {
  /** `HH`. */
  hour: string;
  /** The most blocks that one day stacks in this row. */
  maxBlockCount: number;
  blocks: GridBlock[];
}

/** Returns a row for each hour in which a class starts. Classes with one title share a colour. */
export function buildGridRows(classes: ScheduledClass[]): GridRow[] {
  const classesByTitle = groupBy(classes, ({ classTitle }) => normalizeText(classTitle));
  const titles = Object.keys(classesByTitle);
  const blocks = classes.map((scheduledClass) => {
    const titleIndex = titles.indexOf(normalizeText(scheduledClass.classTitle));
    return { scheduledClass, color: CLASS_COLORS[titleIndex % CLASS_COLORS.length] ?? 'gray' };
  });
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

function abbreviateWord(word: string): string {
  const prefix = WORD_PREFIX_PATTERN.exec(word)?.[0] ?? '';
  return prefix === word ? word : prefix.replace(/[aeiou]$/, '');
}

/** Returns up to two short lines: "No-Gi Advanced" gives "No-Gi" and "Adv". */
export function abbreviateTitle(title: string): string[] {
  return title
    .split(/[\s:,&/()–]+/)
    .map(abbreviateWord)
    .filter(Boolean)
    .slice(0, 2);
}

/** "5 classes, 2 with no lesson, 1 cancelled". */
export function summarizeClasses(classes: ScheduledClass[]): string {
  const unplannedCount = classes.filter(needsLesson).length;
  const cancelledCount = classes.filter(({ status }) => status === 'cancelled').length;
  return [
    formatCount(classes.length, 'class', 'classes'),
    unplannedCount > 0 && `${unplannedCount} with no lesson`,
    cancelledCount > 0 && `${cancelledCount} cancelled`,
  ]
    .filter(Boolean)
    .join(', ');
}
