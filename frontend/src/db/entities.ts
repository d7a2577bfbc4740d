import { getTableColumns } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { BELTS } from '@/constants/coach';
import { CATEGORIES, SESSION_TYPES } from '@/constants/journal';
import { GAMEPLAN_CATEGORIES } from '@/constants/playlists';
import type { EntityName } from '@/types/api';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { splitPartnerNames } from '@/utils/journal/partners';
import { getSpellingKey } from '@/utils/techniques/names';
import { normalizeText } from '@/utils/text';

import { challengeLogs, challenges } from './schema/challenges';
import { classOverrides, classSlots, lessonPlans, taughtClasses, trainers } from './schema/coach';
import { journalEntries } from './schema/journal';
import { playlistItems, playlists } from './schema/playlists';
import { type RecordOf, syncColumns, type SyncedTable } from './schema/syncColumns';
import { timerPresets } from './schema/timer';
import type { SyncedEntity } from './syncedRecords';

const DERIVED_PROPERTIES = ['partnerKeys', 'techniqueKeys', 'searchText'];

function buildSearchText(...texts: (string | null)[]): string {
  return normalizeText(texts.join('\n'));
}

/** Defines an entity without derived columns. */
function defineEntity<Table extends SyncedTable>(
  table: Table,
  enumValues?: SyncedEntity['enumValues'],
): SyncedEntity<RecordOf<Table> & { id: string }> {
  return { table, enumValues };
}

const journalEntry: SyncedEntity<JournalEntry> = {
  table: journalEntries,
  enumValues: { category: CATEGORIES, sessionType: SESSION_TYPES },
  deriveColumns({ notes, partner, techniques }) {
    const techniqueNames = techniques.map(({ name }) => name);
    return {
      partnerKeys: splitPartnerNames(partner).map(normalizeText),
      techniqueKeys: techniqueNames.map(getSpellingKey),
      searchText: buildSearchText(notes, partner, ...techniqueNames),
    };
  },
};

const lessonPlan: SyncedEntity<RecordOf<typeof lessonPlans, 'searchText'>> = {
  table: lessonPlans,
  deriveColumns: ({ title, focus, body }) => ({ searchText: buildSearchText(title, focus, body) }),
};

const taughtClass: SyncedEntity<RecordOf<typeof taughtClasses, 'searchText'>> = {
  table: taughtClasses,
  deriveColumns: (record) => ({
    searchText: buildSearchText(
      record.classTitle,
      record.trainerName,
      record.lessonTitle,
      record.lessonFocus,
      record.lessonBody,
      record.notes,
    ),
  }),
};

/** Every synced entity, keyed by its name in the sync protocol. */
export const ENTITIES = {
  journal_entry: journalEntry,
  playlist: defineEntity(playlists, { gameplanCategory: GAMEPLAN_CATEGORIES }),
  playlist_item: defineEntity(playlistItems),
  timer_preset: defineEntity(timerPresets),
  challenge: defineEntity(challenges),
  challenge_log: defineEntity(challengeLogs),
  trainer: defineEntity(trainers, { belt: BELTS }),
  lesson_plan: lessonPlan,
  class_slot: defineEntity(classSlots),
  class_override: defineEntity(classOverrides),
  taught_class: taughtClass,
} satisfies Record<EntityName, SyncedEntity>;

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export const SYNCED_TABLES = Object.values(ENTITIES).map(({ table }) => table);

/** Returns the columns that make up a record's `data` in the sync protocol, keyed by property. */
export function getDataColumns(table: SyncedTable): Record<string, SQLiteColumn> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(
      ([property]) => !(property in syncColumns) && !DERIVED_PROPERTIES.includes(property),
    ),
  );
}
