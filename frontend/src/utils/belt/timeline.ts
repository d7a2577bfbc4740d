import { minutesInHour } from 'date-fns/constants';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import { type Day, type DayRange, getTimestampDay } from '../dates';
import type { ResolvedBreak } from './breaks';
import { listRankPeriods, mergePeriodsByBelt, type Period, type RankPeriod } from './periods';
import type { Promotion } from './ranks';
import type { JournalEntry } from '../journal/journalEntry';
import { getNextMilestoneHours } from '../stats/milestones';
import type { DayTotal } from '../stats/totals';

export interface PromotionDetails {
  promotion: Promotion;
  period: Period;
  /** The whole previous belt if `isNewBelt`, otherwise the previous rank. */
  previousPeriod: Period | undefined;
  isNewBelt: boolean;
}

export type TimelineEvent = { key: string; day: Day } & (
  | ({ type: 'promotion' } & PromotionDetails)
  | ({ type: 'break' } & ResolvedBreak)
  | { type: 'competition'; entry: JournalEntry }
  | { type: 'milestone'; hours: number; range: DayRange }
  | { type: 'earlierMatTime'; totalMinutes: number }
);

/** `promotions`, `competitions` and `dayTotals` are sorted oldest first. */
interface TrainingHistory {
  promotions: Promotion[];
  breaks: ResolvedBreak[];
  competitions: JournalEntry[];
  dayTotals: DayTotal[];
  earlierMatMinutes: number;
}

export interface BeltOverview {
  latestPromotion: Promotion | undefined;
  /** Newest first, as are `events`. */
  beltPeriods: Period[];
  events: TimelineEvent[];
  /** Includes `earlierMatMinutes`. */
  lifetimeMinutes: number;
}

function listPromotionEvents(periods: RankPeriod[]): TimelineEvent[] {
  return periods.flatMap(({ promotion, ...period }, index) => {
    if (!promotion) return [];
    const earlierPeriods = periods.slice(0, index);
    const isNewBelt = earlierPeriods.at(-1)?.belt !== promotion.belt;
    const previousPeriod = (isNewBelt ? mergePeriodsByBelt(earlierPeriods) : earlierPeriods).at(-1);
    const { id: key, date: day } = promotion;
    return { type: 'promotion', key, day, promotion, period, previousPeriod, isNewBelt };
  });
}

/** Omits the milestones within `earlierMatMinutes`, whose days are unknown. */
function listMilestoneEvents({ dayTotals, earlierMatMinutes }: TrainingHistory): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  let lifetimeMinutes = earlierMatMinutes;
  let hours = getNextMilestoneHours(lifetimeMinutes / minutesInHour);
  for (const { day, totalMinutes } of dayTotals) {
    lifetimeMinutes += totalMinutes;
    while (lifetimeMinutes >= hours * minutesInHour) {
      const range = { startDay: dayTotals[0]?.day ?? day, endDay: day };
      events.push({ type: 'milestone', key: `milestone-${hours}`, day, hours, range });
      hours = getNextMilestoneHours(hours);
    }
  }
  return events;
}

export function buildBeltOverview(history: TrainingHistory, today: Day): BeltOverview {
  const { promotions, breaks, competitions, dayTotals, earlierMatMinutes } = history;
  const rankPeriods = listRankPeriods(promotions, dayTotals, today);

  // Events of one day keep the order in which they are pushed.
  const events: TimelineEvent[] = [];
  if (earlierMatMinutes > 0) {
    const day = dayTotals[0]?.day ?? today;
    events.push({ type: 'earlierMatTime', key: 'earlier', day, totalMinutes: earlierMatMinutes });
  }
  for (const entry of competitions) {
    const day = getTimestampDay(entry.startedAt);
    events.push({ type: 'competition', key: entry.id, day, entry });
  }
  events.push(...listMilestoneEvents(history), ...listPromotionEvents(rankPeriods));
  for (const resolvedBreak of breaks) {
    const { id: key, startDate: day } = resolvedBreak.trainingBreak;
    events.push({ type: 'break', key, day, ...resolvedBreak });
  }

  return {
    latestPromotion: promotions.at(-1),
    beltPeriods: mergePeriodsByBelt(rankPeriods).reverse(),
    events: sortBy(events, ['day']).reverse(),
    lifetimeMinutes: earlierMatMinutes + sumBy(dayTotals, ({ totalMinutes }) => totalMinutes),
  };
}
