import { addDays } from 'date-fns/addDays';
import { minutesInHour } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

/** A calendar day without a time zone, `yyyy-MM-dd`. Days compare correctly as text. */
export type Day = string;

/** A wall-clock time, `HH:mm`. */
export type ClockTime = string;

/** 0 is Sunday, as in `Date.getDay` and SQLite. */
export type WeekdayIndex = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Both ends are inclusive. */
export interface DayRange {
  startDay: Day;
  endDay: Day;
}

export const DAYS_PER_WEEK = 7;

export function getLocalDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function getLocalTime(date: Date): ClockTime {
  return lightFormat(date, 'HH:mm');
}

export function formatMinuteOfDay(minuteOfDay: number): ClockTime {
  return [Math.floor(minuteOfDay / minutesInHour), minuteOfDay % minutesInHour]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

export function addDaysToDay(day: Day, dayCount: number): Day {
  return getLocalDay(addDays(parseISO(day), dayCount));
}

export function countDays({ startDay, endDay }: DayRange): number {
  return differenceInCalendarDays(parseISO(endDay), parseISO(startDay)) + 1;
}

export function getWeekStart(day: Day, weekStartsOn: WeekdayIndex): Day {
  return getLocalDay(startOfWeek(parseISO(day), { weekStartsOn }));
}

export function getWeekRange(weekStart: Day): DayRange {
  return { startDay: weekStart, endDay: addDaysToDay(weekStart, DAYS_PER_WEEK - 1) };
}

/** Returns `dayCount` consecutive days from `startDay`. */
export function listDays(startDay: Day, dayCount: number): Day[] {
  return Array.from({ length: dayCount }, (_, index) => addDaysToDay(startDay, index));
}

export function listWeekDays(weekStart: Day): Day[] {
  return listDays(weekStart, DAYS_PER_WEEK);
}

/** Returns `day` and `time` with the device's UTC offset: `2027-01-04T07:00:00+09:00`. */
export function buildOffsetTimestamp(day: Day, time: ClockTime): string {
  const localTimestamp = `${day}T${time}:00`;
  const offset = formatISO(parseISO(localTimestamp)).slice(localTimestamp.length);
  return localTimestamp + offset.replace('Z', '+00:00');
}

/** Returns the day written in `timestamp`, whatever the device's time zone. */
export function getTimestampDay(timestamp: string): Day {
  return timestamp.slice(0, 10);
}

/** Returns the time written in `timestamp`, whatever the device's time zone. */
export function getTimestampTime(timestamp: string): ClockTime {
  return timestamp.slice(11, 16);
}
