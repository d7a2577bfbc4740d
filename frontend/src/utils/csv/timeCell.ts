import { minutesInHour } from 'date-fns/constants';

import type { CsvOptions, Meridiem } from './csvOptions';

/** Times count minutes from midnight. */
export interface TimeCell {
  startMin: number | null;
  /** The start has no AM, PM or leading zero, so "6:30" may mean the evening. */
  isStartAmbiguous: boolean;
  /** The start can only be on the 24-hour clock, as 18:30 and 07:00 are. */
  isStart24Hour: boolean;
  /** The end of a range such as "6:30-8pm". */
  endMin: number | null;
  isEndAmbiguous: boolean;
  /** `±HH:mm`, or `Z` for a time in UTC, which says nothing about the local time. */
  utcOffset: string | null;
  /** The text after the times, such as a duration. */
  remainder: string;
}

interface ClockTimeMatch {
  minuteOfDay: number;
  isAmbiguous: boolean;
  is24Hour: boolean;
  remainder: string;
}

export const NOON_MINUTES = 12 * minutesInHour;
const FIRST_MORNING_HOUR = 9;

const TWELVE_HOUR_PATTERN =
  /^(1[0-2]|0?[1-9])(?:[:.]?([0-5]\d)(?::\d\d)?)? ?([ap])(?:\.? ?m)?\b\.?/;
const TWENTY_FOUR_HOUR_PATTERNS = [
  /^(2[0-3]|1[3-9]):([0-5]\d) ?pm\b/,
  /^(2[0-3]|[01]?\d|24(?=:00))[:.]([0-5]\d)(?:[:.]\d\d(?:[.,]\d+)?)?(?!\d)/,
  /^(2[0-3]|[01]\d)([0-5]\d)(?!\d)/,
  // "18h30" is a time of day, but "1h30" is a duration.
  /^(2[0-3]|1\d|0?[5-9])h([0-5]\d)?\b/,
  // A bare hour counts only alone, or at the start of a range such as "6-7:30pm".
  /^(2[0-3]|1\d|0?[1-9])(?=$| ?(?:-|to) ?[\d:.]+(?:$| ?[ap]))/,
];
const RANGE_SEPARATOR_PATTERN = /^(?:-|to|until|→) ?/;

function splitClockTime(text: string): ClockTimeMatch | null {
  for (const pattern of [TWELVE_HOUR_PATTERN, ...TWENTY_FOUR_HOUR_PATTERNS]) {
    const [timeText, hourText, minuteText = '0', meridiem] = pattern.exec(text) ?? [];
    if (timeText === undefined) continue;
    const writtenMin = Number(hourText) * minutesInHour + Number(minuteText);
    return {
      minuteOfDay: meridiem
        ? (writtenMin % NOON_MINUTES) + (meridiem === 'p' ? NOON_MINUTES : 0)
        : writtenMin,
      isAmbiguous: !meridiem && /^(?:[1-9]|1[01])\b/.test(timeText),
      is24Hour: !meridiem && (timeText.startsWith('0') || Number(hourText) > 12),
      remainder: text.slice(timeText.length).trim(),
    };
  }
  return null;
}

/** Returns the answer for the hour of `writtenMin`. Without one, 9–11 are AM and 1–8 are PM. */
export function getMeridiem(writtenMin: number, { meridiems }: CsvOptions): Meridiem {
  const hour = Math.floor(writtenMin / minutesInHour);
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
  const match = / ?\(?(?:(z|utc|gmt)|((?:utc|gmt)?[+-][\d:]{1,5})|\b[a-z]{1,2}[sde]t)\)?$/.exec(
    text,
  );
  if (!match) return { localText: text, utcOffset: null };

  const [, utcName, offsetText] = match;
  const localText = text.slice(0, match.index);
  // An abbreviation such as EST names several zones, so it gives no offset.
  if (offsetText === undefined) return { localText, utcOffset: utcName ? 'Z' : null };

  // "09:00-10:00" is a range, whereas "T09:00-10:00" and "09:00:00-10:00" have an offset.
  const isRange = offsetText.startsWith('-') && !/^t|:\d\d:/.test(localText);
  const utcOffset = isRange ? null : parseUtcOffset(offsetText);
  return { localText: utcOffset ? localText : text, utcOffset };
}

/** Splits normalised text such as "t18:30:00+09:00", "6:30-8pm" or "10:05 am 1h". */
export function splitTimeCell(text: string): TimeCell {
  const { localText, utcOffset } = splitTimeZone(text);
  const start = splitClockTime(localText.replace(/^t/, ''));
  if (!start) {
    return {
      startMin: null,
      isStartAmbiguous: false,
      isStart24Hour: false,
      endMin: null,
      isEndAmbiguous: false,
      utcOffset: null,
      remainder: text,
    };
  }

  const end = RANGE_SEPARATOR_PATTERN.test(start.remainder)
    ? splitClockTime(start.remainder.replace(RANGE_SEPARATOR_PATTERN, ''))
    : null;
  const isTimestamp = utcOffset !== null || /^t|^\d\d:\d\d:/.test(text);
  return {
    startMin: start.minuteOfDay,
    isStartAmbiguous: start.isAmbiguous && !isTimestamp,
    isStart24Hour: start.is24Hour,
    endMin: end?.minuteOfDay ?? null,
    isEndAmbiguous: end?.isAmbiguous ?? false,
    utcOffset,
    remainder: (end ?? start).remainder.replace(/^[ ,(/-]+|\)$|^(?:h|hrs|uhr)$/g, ''),
  };
}
