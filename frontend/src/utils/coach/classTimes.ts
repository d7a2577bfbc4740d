import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { sortBy } from 'es-toolkit/array/sortBy';

import { type DayStyle, formatClockTime, formatDay } from '../dateFormat';
import {
  addDaysToDay,
  type ClockTime,
  type Day,
  DAYS_PER_WEEK,
  formatMinuteOfDay,
  type WeekdayIndex,
} from '../dates';

const REFERENCE_MONDAY = '2024-01-01';

export interface ClassTime {
  startTime: ClockTime;
  durationMin: number;
}

/** Returns 1 for Monday to 7 for Sunday. */
export function getWeekday(day: Day): number {
  return getISODay(parseISO(day));
}

/** Returns the number of days from the first day of the week to `weekday`. */
export function getWeekdayOffset(weekday: number, weekStartsOn: number): number {
  return (weekday - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Sorts by weekday, from the first day of the week, and then by start time. */
export function sortByWeekTime<Slot extends { weekday: number; startTime: ClockTime }>(
  slots: Slot[],
  weekStartsOn: WeekdayIndex,
): Slot[] {
  return sortBy(slots, [({ weekday }) => getWeekdayOffset(weekday, weekStartsOn), 'startTime']);
}

export function getLatestDay(day: Day, otherDays: (Day | null | undefined)[]): Day {
  return otherDays.reduce<Day>((latest, other) => (other && other > latest ? other : latest), day);
}

/** Returns the day with `weekday` in the week of `day`. */
export function moveToWeekday(day: Day, weekday: number, weekStartsOn: WeekdayIndex): Day {
  const currentOffset = getWeekdayOffset(getWeekday(day), weekStartsOn);
  return addDaysToDay(day, getWeekdayOffset(weekday, weekStartsOn) - currentOffset);
}

export function getMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

/** Returns the wall-clock minutes since 1970, so that times on different days can be compared. */
export function getEpochMinute(day: Day, time: ClockTime): number {
  return Date.parse(day) / millisecondsInMinute + getMinuteOfDay(time);
}

function getEndTime({ startTime, durationMin }: ClassTime): ClockTime {
  return formatMinuteOfDay((getMinuteOfDay(startTime) + durationMin) % minutesInDay);
}

export function formatWeekday(weekday: number, style: DayStyle): string {
  return formatDay(addDaysToDay(REFERENCE_MONDAY, weekday - 1), style);
}

/** "18:00–19:00" or "6:00–7:00 PM". A suffix that both times have is written once. */
export function formatTimeRange(classTime: ClassTime): string {
  const startText = formatClockTime(classTime.startTime);
  const endText = formatClockTime(getEndTime(classTime));
  return `${startText.replace(/\D+$/, (suffix) => (endText.endsWith(suffix) ? '' : suffix))}–${endText}`;
}

/** "18:00" or "6 PM" for the `hour` "18". */
export function formatHour(hour: string): string {
  return formatClockTime(`${hour}:00`).replace(/:00(?=\s)/, '');
}

/** "Mon, Jan 11, 6:00 PM". */
export function formatClassStart({ date, startTime }: { date: Day; startTime: ClockTime }): string {
  return `${formatDay(date, 'weekdayDayMonth')}, ${formatClockTime(startTime)}`;
}
