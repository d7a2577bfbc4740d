import { sumBy } from 'es-toolkit/math/sumBy';

import type { Belt } from '@/constants/coach';

import { addDaysToDay, type Day, type DayRange } from '../dates';
import type { Promotion, Rank } from './ranks';
import type { DayTotal, SessionTotal } from '../stats/totals';

/** The time at one rank or one belt. A session on the day of a promotion belongs to the new rank. */
export interface Period extends SessionTotal {
  /** Null before the first promotion, unless that promotion implies a white belt. */
  belt: Belt | null;
  /** The days whose sessions count. It is empty if the next period starts on the same day. */
  range: DayRange;
  /** The first day of the next period, or today. */
  untilDay: Day;
}

export interface RankPeriod extends Period {
  /** Null for the sessions before the first promotion. */
  promotion: Promotion | null;
}

function inferBeltBefore({ belt, stripeCount }: Rank): Belt | null {
  return belt === 'white' || (belt === 'blue' && stripeCount === 0) ? 'white' : null;
}

/** Both lists and the result are sorted oldest first. */
export function listRankPeriods(
  promotions: Promotion[],
  dayTotals: DayTotal[],
  today: Day,
): RankPeriod[] {
  const [firstPromotion] = promotions;
  if (!firstPromotion) return [];

  function buildPeriod(belt: Belt | null, startDay: Day, nextStartDay?: Day): Period {
    const totals = dayTotals.filter(
      ({ day }) => day >= startDay && (!nextStartDay || day < nextStartDay),
    );
    const untilDay = nextStartDay ?? (startDay > today ? startDay : today);
    // A session can be dated tomorrow.
    const latestDay = totals.findLast(({ day }) => day > untilDay)?.day ?? untilDay;
    return {
      belt,
      range: { startDay, endDay: nextStartDay ? addDaysToDay(nextStartDay, -1) : latestDay },
      untilDay,
      sessionCount: sumBy(totals, ({ sessionCount }) => sessionCount),
      totalMinutes: sumBy(totals, ({ totalMinutes }) => totalMinutes),
    };
  }

  const periods: RankPeriod[] = promotions.map((promotion, index) => ({
    ...buildPeriod(promotion.belt, promotion.date, promotions[index + 1]?.date),
    promotion,
  }));
  const firstSessionDay = dayTotals[0]?.day;
  if (firstSessionDay && firstSessionDay < firstPromotion.date) {
    const period = buildPeriod(
      inferBeltBefore(firstPromotion),
      firstSessionDay,
      firstPromotion.date,
    );
    periods.unshift({ ...period, promotion: null });
  }
  return periods;
}

/** Joins the consecutive `periods` that have the same belt. */
export function mergePeriodsByBelt(periods: Period[]): Period[] {
  const beltPeriods: Period[] = [];
  for (const { belt, range, untilDay, sessionCount, totalMinutes } of periods) {
    const previous = beltPeriods.at(-1)?.belt === belt ? beltPeriods.pop() : undefined;
    beltPeriods.push({
      belt,
      range: { ...range, startDay: previous?.range.startDay ?? range.startDay },
      untilDay,
      sessionCount: sessionCount + (previous?.sessionCount ?? 0),
      totalMinutes: totalMinutes + (previous?.totalMinutes ?? 0),
    });
  }
  return beltPeriods;
}
