import { minutesInHour, monthsInYear } from 'date-fns/constants';
import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';

import { BELT_LABELS } from '@/constants/coach';
import { MEDAL_LABELS } from '@/constants/journal';

import { formatDayRange, formatShortDay } from '../dateFormat';
import { addDaysToDay, countDays, type Day, DAYS_PER_WEEK, type DayRange } from '../dates';
import { formatCount, formatMinutes, formatNumber } from '../numberFormat';
import type { ResolvedBreak } from './breaks';
import { formatRank } from './ranks';
import type { PromotionDetails, TimelineEvent } from './timeline';
import { getEntryTitle, listEntryDetails } from '../journal/entryText';
import type { JournalEntry } from '../journal/journalEntry';
import { joinDetails } from '../text';

const STRIPE_ORDINALS = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth'];
/** A longer break is given in months. */
const MAX_BREAK_WEEK_COUNT = 12;

interface EventText {
  title: string;
  subtitle: string;
}

/** "254 h" in whole hours, or "45m" within the first hour. */
export function formatMatTime(totalMinutes: number): string {
  if (totalMinutes > 0 && totalMinutes < minutesInHour) return formatMinutes(totalMinutes);
  return `${formatNumber(Math.floor(totalMinutes / minutesInHour))} h`;
}

/** "12 days", "5 months", "1 year 3 months". */
export function formatElapsedTime(startDay: Day, untilDay: Day): string {
  if (startDay === untilDay) return 'less than a day';
  const totalMonthCount = differenceInMonths(parseISO(untilDay), parseISO(startDay));
  if (totalMonthCount === 0) {
    return formatCount(countDays({ startDay, endDay: untilDay }) - 1, 'day');
  }
  const yearCount = Math.floor(totalMonthCount / monthsInYear);
  const monthCount = totalMonthCount % monthsInYear;
  return [
    yearCount && formatCount(yearCount, 'year'),
    monthCount && formatCount(monthCount, 'month'),
  ]
    .filter(Boolean)
    .join(' ');
}

/** "after 71 sessions", "after 358 h at white", or the elapsed time if no session was logged. */
function formatPreviousPeriod({ previousPeriod, isNewBelt }: PromotionDetails): string {
  if (!previousPeriod) return '';
  const { belt, range, untilDay, sessionCount, totalMinutes } = previousPeriod;
  const beltText = isNewBelt && belt ? ` at ${BELT_LABELS[belt].toLowerCase()}` : '';
  if (sessionCount === 0) return `after ${formatElapsedTime(range.startDay, untilDay)}${beltText}`;
  if (beltText) return `after ${formatMatTime(totalMinutes)}${beltText}`;
  return `after ${formatCount(sessionCount, 'session')}`;
}

function formatPromotionTitle({ promotion, isNewBelt }: PromotionDetails): string {
  const ordinal = STRIPE_ORDINALS[promotion.stripeCount - 1];
  return ordinal && !isNewBelt ? `${ordinal} stripe` : formatRank(promotion);
}

function formatBreakLength(range: DayRange): string {
  const dayCount = countDays(range);
  if (dayCount < 2 * DAYS_PER_WEEK) return formatCount(dayCount, 'day');
  const weekCount = Math.round(dayCount / DAYS_PER_WEEK);
  if (weekCount <= MAX_BREAK_WEEK_COUNT) return formatCount(weekCount, 'week');
  return formatElapsedTime(range.startDay, addDaysToDay(range.endDay, 1));
}

function describeBreak({ trainingBreak, range, isOpen }: ResolvedBreak, today: Day): EventText {
  const datesText = isOpen
    ? `From ${formatShortDay(range.startDay, today)}`
    : formatDayRange(range, today);
  const subtitle = joinDetails([datesText, trainingBreak.reason]);
  if (range.startDay > today) return { title: 'Planned break', subtitle };
  return { title: isOpen ? 'On a break' : `${formatBreakLength(range)} off`, subtitle };
}

function formatCompetitionTitle(entry: JournalEntry): string {
  const { medal, eventName } = entry;
  if (!medal) return getEntryTitle(entry);
  return `${MEDAL_LABELS[medal]} ${eventName ? `at ${eventName}` : 'medal'}`;
}

export function describeTimelineEvent(event: TimelineEvent, today: Day): EventText {
  const dayText = formatShortDay(event.day, today);
  switch (event.type) {
    case 'promotion':
      return {
        title: formatPromotionTitle(event),
        subtitle: joinDetails([dayText, formatPreviousPeriod(event)]),
      };
    case 'break':
      return describeBreak(event, today);
    case 'competition':
      return {
        title: formatCompetitionTitle(event.entry),
        subtitle: joinDetails([dayText, ...listEntryDetails({ ...event.entry, medal: null })]),
      };
    case 'milestone':
      return { title: `${formatCount(event.hours, 'hour')} on the mat`, subtitle: dayText };
    case 'earlierMatTime':
      return {
        title: `${formatMatTime(event.totalMinutes)} before your journal`,
        subtitle: 'Counts toward lifetime hours',
      };
  }
}
