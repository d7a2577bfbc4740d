import * as z from 'zod/mini';

import { normalizeDigits } from '../text';

export const CODE_LENGTH = 6;
export const CODE_TTL_MINUTES = 10;
const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com';

const MAX_EMAIL_LENGTH = 254;
// Checks only the basic syntax: the server validates the address, international domains included.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;

export const emailFormSchema = z.object({
  email: z
    .string()
    .check(
      z.trim(),
      z.toLowerCase(),
      z.maxLength(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true }),
      z.regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
    ),
});

/** Keeps the digits of typed or pasted text, such as "123 456". */
export function extractCodeDigits(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
