import { useState } from 'react';

import { addDaysToDay, type Day, type DayRange } from '@/utils/dates';
import { intersectRanges } from '@/utils/stats/ranges';

export interface ChartPage {
  range: DayRange;
  hasEarlierPage: boolean;
  hasLaterPage: boolean;
  showEarlierPage(): void;
  showLaterPage(): void;
}

/**
 * Pages backwards through `range`, so that a chart's cost does not grow with it. `getPageStart`
 * returns the first day of the page that ends on `endDay`. A new range opens on its latest page.
 */
export function useChartPage(range: DayRange, getPageStart: (endDay: Day) => Day): ChartPage {
  const [position, setPosition] = useState({ startDay: range.startDay, pageIndex: 0 });
  if (position.startDay !== range.startDay && position.pageIndex > 0) showPage(0);
  const { pageIndex } = position;

  function showPage(index: number): void {
    setPosition({ startDay: range.startDay, pageIndex: index });
  }

  let { endDay } = range;
  for (let index = 0; index < pageIndex; index += 1) {
    endDay = addDaysToDay(getPageStart(endDay), -1);
  }
  const startDay = getPageStart(endDay);

  return {
    range: intersectRanges({ startDay, endDay }, range),
    hasEarlierPage: startDay > range.startDay,
    hasLaterPage: pageIndex > 0,
    showEarlierPage: () => showPage(pageIndex + 1),
    showLaterPage: () => showPage(pageIndex - 1),
  };
}
