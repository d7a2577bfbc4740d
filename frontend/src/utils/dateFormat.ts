import { minutesInDay, minutesInHour, minutesInMonth, minutesInYear } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { memoize } from 'es-toolkit/function/memoize';
import { getCalendars } from 'expo-localization';

import { type ClockTime, type Day, type DayRange, DAYS_PER_WEEK, addDaysToDay } from './dates';
import { getFormatLocale } from './formatLocale';
import { formatCount } from './numberFormat';

const DAY_STYLES = {
  weekdayInitial: { weekday: 'narrow' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  weekdayDayMonthLong: { weekday: 'long', day: 'numeric', month: 'long' },
  monthInitial: { month: 'narrow' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DayStyle = keyof typeof DAY_STYLES;

/** Formats in UTC, so that the device's time zone cannot shift a day or a wall-clock time. */
function createFormatter(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(getFormatLocale(), { ...options, timeZone: 'UTC' });
}

/** Returns undefined, which selects the locale's default, if the device has no such setting. */
function getHourCycle(): 'h23' | 'h12' | undefined {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

// Constructing a formatter and reading the clock setting cost far more than formatting.
const getFormatter = memoize((style: DayStyle | 'clockTime') =>
  createFormatter(
    style === 'clockTime'
      ? { hour: 'numeric', minute: '2-digit', hourCycle: getHourCycle() }
      : DAY_STYLES[style],
  ),
);

/** Makes `formatClockTime` read the device's clock setting again. */
export function resetClockFormatter(): void {
  getFormatter.cache.delete('clockTime');
}

export function formatDay(day: Day, style: DayStyle): string {
  return getFormatter(style).format(new Date(`${day}T00:00:00Z`));
}

/** "18:30" or "6:30 PM", following the device's clock setting. */
export function formatClockTime(time: ClockTime): string {
  return getFormatter('clockTime').format(new Date(`2000-01-01T${time}:00Z`));
}

/** "4 Jan", with the year when it differs from that of `referenceDay`. */
export function formatShortDay(day: Day, referenceDay: Day): string {
  const isSameYear = day.slice(0, 4) === referenceDay.slice(0, 4);
  return formatDay(day, isSameYear ? 'dayMonth' : 'dayMonthYear');
}

/** "Today", "Yesterday", "Tomorrow", otherwise as `formatShortDay`. */
export function formatRelativeDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === addDaysToDay(today, -1)) return 'Yesterday';
  if (day === addDaysToDay(today, 1)) return 'Tomorrow';
  return formatShortDay(day, today);
}

/** "4 Jan – 10 Jan", with years where they differ from that of `today`. */
export function formatDayRange({ startDay, endDay }: DayRange, today: Day): string {
  if (startDay === endDay) return formatShortDay(endDay, today);
  return `${formatShortDay(startDay, endDay)} – ${formatShortDay(endDay, today)}`;
}

/** "just now", "2 min ago", "3 h ago", "5 days ago", up to years. */
export function formatAge(timestamp: string, now: Date): string {
  const ageMinutes = differenceInMinutes(now, timestamp);
  const countUnits = (minutesPerUnit: number): number => Math.floor(ageMinutes / minutesPerUnit);
  const minutesInWeek = DAYS_PER_WEEK * minutesInDay;

  if (ageMinutes < 1) return 'just now';
  if (ageMinutes < minutesInHour) return `${ageMinutes} min ago`;
  if (ageMinutes < minutesInDay) return `${countUnits(minutesInHour)} h ago`;
  if (ageMinutes < minutesInWeek) return `${formatCount(countUnits(minutesInDay), 'day')} ago`;
  if (ageMinutes < minutesInMonth) return `${formatCount(countUnits(minutesInWeek), 'week')} ago`;
  if (ageMinutes < minutesInYear) return `${formatCount(countUnits(minutesInMonth), 'month')} ago`;
  return `${formatCount(countUnits(minutesInYear), 'year')} ago`;
}
