import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TechniqueKind } from '@/constants/techniques';

// The journal index is derived from the live entries on this device, and is never synced.

const entryColumns = {
  entryId: text('entry_id').notNull(),
  /** A copy of the entry's, so that a range or a month needs no join. */
  startedAt: text('started_at').notNull(),
};

/** One row per entry, technique and partner. */
export const entryTechniques = sqliteTable(
  'entry_technique',
  {
    ...entryColumns,
    /** From `getTechniqueId`, so it is also the id of the technique's note. */
    techniqueId: text('technique_id').notNull(),
    /** From `getPartnerKey`. Empty when the counts belong to no known training partner. */
    partnerKey: text('partner_key').notNull(),
    /** The catalogue name, or one spelling of a custom name. */
    name: text('name').notNull(),
    /** Null for a custom name. */
    catalogueKind: text('catalogue_kind').$type<TechniqueKind>(),
    /** False when only the notes mention the technique. All counts are then zero. */
    isLogged: integer('is_logged', { mode: 'boolean' }).notNull(),
    landedCount: integer('landed_count').notNull(),
    concededCount: integer('conceded_count').notNull(),
    /** The entry has at least one round. */
    hasRounds: integer('has_rounds', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.techniqueId, table.partnerKey] }),
    // Covers a technique's totals, so that they read no table row.
    index('entry_technique_by_technique').on(
      table.techniqueId,
      table.startedAt,
      table.entryId,
      table.landedCount,
      table.concededCount,
    ),
    index('entry_technique_by_partner').on(table.partnerKey, table.startedAt),
    index('entry_technique_timeline').on(table.startedAt),
    index('entry_technique_custom')
      .on(table.techniqueId, table.name)
      .where(sql`catalogue_kind is null and is_logged = 1`),
  ],
);

/** One row per entry and training partner. A competition has none. */
export const entryPartners = sqliteTable(
  'entry_partner',
  {
    ...entryColumns,
    partnerKey: text('partner_key').notNull(),
    name: text('name').notNull(),
    roundCount: integer('round_count').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.partnerKey] }),
    index('entry_partner_by_partner').on(table.partnerKey, table.startedAt, table.entryId),
    index('entry_partner_timeline').on(
      table.startedAt,
      table.partnerKey,
      table.name,
      table.roundCount,
    ),
  ],
);

export interface Rebuild {
  /** Limits the rebuild to the entries whose notes may mention one of these custom names. */
  changedNames?: string[];
  /** The last entry that the rebuild has read. */
  cursor?: { startedAt: string; id: string };
}

/** One row, from the first write to the index. */
export const journalIndexState = sqliteTable('journal_index_state', {
  id: integer('id').primaryKey(),
  /** The `CATALOGUE_VERSION` at the start of the latest rebuild. */
  catalogueVersion: integer('catalogue_version').notNull(),
  /** The custom techniques that an entry logs or that have a note. */
  customNames: text('custom_names', { mode: 'json' }).$type<string[]>().notNull(),
  /** The names added to or removed from `customNames` after the latest rebuild started. */
  changedNames: text('changed_names', { mode: 'json' }).$type<string[]>().notNull(),
  /** Null unless a rebuild is unfinished. */
  rebuild: text('rebuild', { mode: 'json' }).$type<Rebuild>(),
});
