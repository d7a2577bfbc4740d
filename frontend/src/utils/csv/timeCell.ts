import { minutesInHour } from 'date-fns/constants';

import { normalizeCell } from './cellText';
import type { CsvOptions, Meridiem } from './csvOptions';
import { splitDateCell } from './dateCell';

export interface TimeCell {
  /** The readings in minutes from midnight: none without a time, and AM and PM for "6:30". */
  startMinutes: number[];
  /** The readings of the end of a range such as "6:30-8pm". */
  endMinutes: number[];
  /** True for a start such as 18:30 or 07:00. */
  is24Hour: boolean;
  /** `±HH:mm`, or `Z` for a UTC time, whose local offset is unknown. */
  utcOffset: string | null;
  /** The normalised text after the times, such as a duration. */
  remainder: string;
}

export const NOON_MINUTES = 12 * minutesInHour;
const FIRST_MORNING_HOUR = 9;

const CLOCK_PATTERNS = [
  /^(1[0-2]|0?[1-9])(?:[:.]?([0-5]\d)(?::\d\d)?)? ?([ap])(?:\.? ?m)?\b\.?/,
  /^(2[0-3]|1[3-9]):([0-5]\d) ?pm\b/,
  /^(2[0-3]|[01]?\d|24(?=:00))[:.]([0-5]\d)(?:[:.]\d\d(?:[.,]\d+)?)?(?!\d)/,
  /^(2[0-3]|[01]\d)([0-5]\d)(?!\d)/,
  // "18h30" is a time of day, but "1h30" is a duration.
  /^(2[0-3]|1\d|0?[5-9])h([0-5]\d)?\b/,
  // A bare hour counts only alone, or at the start of a range such as "6-7:30pm".
  /^(2[0-3]|1\d|0?[1-9])(?=$| ?(?:-|to) ?[\d:.]+(?:$| ?[ap]))/,
];
const RANGE_END_PATTERN = /^(?:-|to|until|→) ?(.*)/;
// An abbreviation such as EST names several zones, so it is matched but not captured.
const TIME_ZONE_PATTERN =
  / ?\(?(?:(z|utc|gmt)|((?:utc|gmt)?[+-][\d:]{1,5})|\b[a-z]{1,2}[sde]t)\)?$/;

function splitClockTime(
  text: string,
): { minutesOfDay: number[]; is24Hour: boolean; rest: string } | null {
  const match = CLOCK_PATTERNS.find((pattern) => pattern.test(text))?.exec(text);
  if (!match) return null;
  const [timeText, hourText, minuteText = '0', meridiem] = match;
  const hour = meridiem ? (Number(hourText) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hourText);
  const minuteOfDay = hour * minutesInHour + Number(minuteText);
  const isAmbiguous = !meridiem && /^(?:[1-9]|1[01])\b/.test(timeText);
  return {
    minutesOfDay: isAmbiguous ? [minuteOfDay, minuteOfDay + NOON_MINUTES] : [minuteOfDay],
    is24Hour: !meridiem && (timeText.startsWith('0') || hour > 12),
    rest: text.slice(timeText.length).trim(),
  };
}

/** Returns `meridiems` for the hour of `writtenMinute`. By default, 9–11 are AM and 1–8 are PM. */
export function getMeridiem(writtenMinute: number, { meridiems }: CsvOptions): Meridiem {
  const hour = Math.floor(writtenMinute / minutesInHour);
  return meridiems?.[hour] ?? (hour >= FIRST_MORNING_HOUR ? 'am' : 'pm');
}

/** Parses normalised text such as "utc+9" or "-0330" into `±HH:mm`. */
export function parseUtcOffset(text: string): string | null {
  if (/^(?:z|utc|gmt|0)$/.test(text)) return '+00:00';
  const [, sign, hours, minutes = '00'] =
    /^(?:utc|gmt)? ?([+-])(1[0-4]|0?\d)(?::?([0-5]\d))?$/.exec(text) ?? [];
  return hours === undefined ? null : `${sign}${hours.padStart(2, '0')}:${minutes}`;
}

function splitTimeZone(text: string): { localText: string; utcOffset: string | null } {
  const match = TIME_ZONE_PATTERN.exec(text);
  const [, utcName, offsetText] = match ?? [];
  const localText = text.slice(0, match?.index);
  if (offsetText === undefined) return { localText, utcOffset: utcName ? 'Z' : null };

  // "09:00-10:00" is a range, whereas "T09:00-10:00" and "09:00:00-10:00" have an offset.
  const isRange = offsetText.startsWith('-') && !/^t|:\d\d:/.test(localText);
  const utcOffset = isRange ? null : parseUtcOffset(offsetText);
  return { localText: utcOffset ? localText : text, utcOffset };
}

/** Parses what follows the optional date in `cellText`: "T18:30+09:00", "6-8pm" or "10 am 1h". */
export function parseTimeCell(cellText: string): TimeCell {
  const text = cellText && (splitDateCell(cellText)?.remainder ?? normalizeCell(cellText));
  const { localText, utcOffset } = splitTimeZone(text);
  const start = splitClockTime(localText.replace(/^t/, ''));
  const end = splitClockTime(RANGE_END_PATTERN.exec(start?.rest ?? '')?.[1] ?? '');
  const isTimestamp = utcOffset !== null || /^t|^\d\d:\d\d:/.test(text);
  return {
    startMinutes: start?.minutesOfDay.slice(0, isTimestamp ? 1 : 2) ?? [],
    endMinutes: end?.minutesOfDay ?? [],
    is24Hour: start?.is24Hour ?? false,
    utcOffset: start && utcOffset,
    remainder: (end ?? start)?.rest.replace(/^[ ,(/-]+|\)$|^(?:h|hrs|uhr)$/g, '') ?? text,
  };
}
