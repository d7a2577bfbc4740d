import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

import { syncColumns } from './syncColumns';

/** The id is the setting's name. */
export const preferences = sqliteTable('preference', {
  ...syncColumns,
  value: integer('value').notNull(),
});
