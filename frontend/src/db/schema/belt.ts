import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Belt } from '@/constants/coach';

import { syncColumns } from './syncColumns';

export const promotions = sqliteTable('promotion', {
  ...syncColumns,
  date: text('date').notNull(),
  belt: text('belt').$type<Belt>().notNull(),
  stripeCount: integer('stripe_count').notNull(),
  notes: text('notes').notNull(),
});

export const trainingBreaks = sqliteTable('training_break', {
  ...syncColumns,
  startDate: text('start_date').notNull(),
  /** Null lasts until the next session. */
  endDate: text('end_date'),
  reason: text('reason').notNull(),
});
