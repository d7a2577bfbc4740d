import { minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';
import { once } from 'es-toolkit/function/once';

import { getFormatLocale } from './formatLocale';

const getNumberFormatter = once(
  () => new Intl.NumberFormat(getFormatLocale(), { maximumFractionDigits: 1 }),
);

function padToTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats `value` for the device locale with at most one decimal: "1,204", "3.2". */
export function formatNumber(value: number): string {
  // Such a value has no separators, and on Hermes each `format` is a call into the platform.
  if (Number.isInteger(value) && value >= 0 && value < 1000) return String(value);
  return getNumberFormatter().format(value);
}

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "1 session", "4 sessions". */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(count, singular, plural)}`;
}

/** "45m", "5h 30m". */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return hours === 0 ? `${minutes}m` : `${formatNumber(hours)}h ${padToTwoDigits(minutes)}m`;
}

/** "0:30", "9:04", "1:02:03". */
export function formatSeconds(totalSec: number): string {
  const hours = Math.floor(totalSec / secondsInHour);
  const minutes = Math.floor((totalSec % secondsInHour) / secondsInMinute);
  const seconds = padToTwoDigits(totalSec % secondsInMinute);
  return hours === 0 ? `${minutes}:${seconds}` : `${hours}:${padToTwoDigits(minutes)}:${seconds}`;
}
