import * as z from 'zod/mini';

import { BELTS } from '@/constants/coach';
import { MAX_MULTILINE_LENGTH, MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';

import { getLocalDay } from '../dates';
import { createIntegerTextSchema, createTextSchema, daySchema } from '../fieldSchemas';
import { formatNumber } from '../numberFormat';

const MAX_EARLIER_MAT_HOURS = 50_000;

export const promotionFormSchema = z.object({
  id: z.string(),
  belt: z.enum(BELTS),
  stripeCount: z.int(),
  date: daySchema.check(
    z.refine((day) => day <= getLocalDay(new Date()), 'Choose today or an earlier date'),
  ),
  notes: createTextSchema(MAX_MULTILINE_LENGTH),
});

export const breakFormSchema = z
  .object({
    id: z.string(),
    startDate: daySchema,
    endDate: z.nullable(daySchema),
    reason: createTextSchema(MAX_SINGLE_LINE_LENGTH),
  })
  .check(
    z.refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      error: 'The last day can’t be before the first',
    }),
  );

export const earlierMatTimeFormSchema = z.object({
  hours: z.pipe(
    z.string().check(z.overwrite((text) => text.trim() || '0')),
    createIntegerTextSchema(
      0,
      MAX_EARLIER_MAT_HOURS,
      `Enter whole hours, up to ${formatNumber(MAX_EARLIER_MAT_HOURS)}`,
    ),
  ),
});
