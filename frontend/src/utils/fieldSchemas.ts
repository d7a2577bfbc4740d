import * as z from 'zod/mini';

import { EARLIEST_DAY } from '@/constants/limits';

import { formatNumber } from './numberFormat';
import { normalizeDigits, sanitizeText } from './text';

export const daySchema = z.iso
  .date('Choose a date')
  .check(z.refine((day) => day >= EARLIEST_DAY, 'Choose a date from 1950 on'));

/** Trimmed text of at most `maxLength` characters, which may be empty. */
export function createTextSchema(maxLength: number): z.ZodMiniString<string> {
  return z
    .string()
    .check(
      z.overwrite(sanitizeText),
      z.trim(),
      z.maxLength(maxLength, `Use at most ${formatNumber(maxLength)} characters`),
    );
}

export function createRequiredTextSchema(
  maxLength: number,
  emptyMessage: string,
): z.ZodMiniString<string> {
  return createTextSchema(maxLength).check(z.minLength(1, emptyMessage));
}

/** Parses typed digits into an integer from `min` to `max`. */
export function createIntegerTextSchema(
  min: number,
  max: number,
  message: string,
): z.ZodMiniType<number, string> {
  const isInRange = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= min && Number(text) <= max;
  return z.pipe(
    z.string().check(z.overwrite(normalizeDigits), z.trim(), z.refine(isInRange, message)),
    z.transform(Number),
  );
}
