import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

export const timerPresets = sqliteTable('timer_preset', {
  ...syncColumns,
  name: text('name').notNull(),
  rounds: integer('rounds').notNull(),
  workSec: integer('work_sec').notNull(),
  restSec: integer('rest_sec').notNull(),
  warnSec: integer('warn_sec').notNull(),
});
