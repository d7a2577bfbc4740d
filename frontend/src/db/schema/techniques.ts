import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TechniqueKind } from '@/constants/techniques';

import { syncColumns } from './syncColumns';

/** The id derives from the technique key, so two devices write the same row. */
export const techniqueNotes = sqliteTable('technique_note', {
  ...syncColumns,
  name: text('name').notNull(),
  /** Null for a catalogue technique. */
  kind: text('kind').$type<TechniqueKind>(),
  notes: text('notes').notNull(),
  isFocus: integer('is_focus', { mode: 'boolean' }).notNull(),
});
