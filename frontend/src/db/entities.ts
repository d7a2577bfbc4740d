import { BELTS } from '@/constants/coach';
import { CATEGORIES, MEDALS, SESSION_TYPES } from '@/constants/journal';
import { GAMEPLAN_CATEGORIES } from '@/constants/playlists';
import { TECHNIQUE_KINDS } from '@/constants/techniques';
import type { EntityName, EntityRecord } from '@/types/api';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { listSearchableTexts } from '@/utils/journal/searchText';
import { normalizeText } from '@/utils/text';

import { refreshCustomNames, replaceIndexRows } from './journal/journalIndex';
import { promotions, trainingBreaks } from './schema/belt';
import { challengeLogs, challenges } from './schema/challenges';
import {
  classOverrides,
  classSlots,
  curricula,
  gymClosures,
  lessonPlans,
  taughtClasses,
  trainers,
} from './schema/coach';
import { journalEntries } from './schema/journal';
import { playlistItems, playlists } from './schema/playlists';
import { preferences } from './schema/preferences';
import { techniqueNotes } from './schema/techniques';
import { timerPresets } from './schema/timer';
import type { SyncedEntity } from './syncedRecords';

function buildSearchText(...texts: (string | null)[]): string {
  return normalizeText(texts.join('\n'));
}

const journalEntry: SyncedEntity<JournalEntry> = {
  table: journalEntries,
  enumValues: { category: CATEGORIES, sessionType: SESSION_TYPES, medal: MEDALS },
  deriveColumns: (entry) => ({
    roundCount: entry.rounds.length,
    searchText: buildSearchText(...listSearchableTexts(entry)),
  }),
  replaceDerivedRows: replaceIndexRows,
};

const lessonPlan: SyncedEntity<EntityRecord<'lesson_plan'>> = {
  table: lessonPlans,
  deriveColumns: ({ title, focus, body }) => ({ searchText: buildSearchText(title, focus, body) }),
};

const taughtClass: SyncedEntity<EntityRecord<'taught_class'>> = {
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
export const ENTITIES: { [Name in EntityName]: SyncedEntity<EntityRecord<Name>> } = {
  preference: { table: preferences },
  technique_note: {
    table: techniqueNotes,
    enumValues: { kind: TECHNIQUE_KINDS },
    async replaceDerivedRows(transaction) {
      await refreshCustomNames(transaction);
    },
  },
  journal_entry: journalEntry,
  promotion: { table: promotions, enumValues: { belt: BELTS } },
  training_break: { table: trainingBreaks },
  playlist: { table: playlists, enumValues: { gameplanCategory: GAMEPLAN_CATEGORIES } },
  playlist_item: {
    table: playlistItems,
    cachedFields: ['title', 'channelName', 'thumbnailUrl', 'durationSec'],
  },
  timer_preset: { table: timerPresets },
  challenge: { table: challenges },
  challenge_log: { table: challengeLogs },
  trainer: { table: trainers, enumValues: { belt: BELTS } },
  lesson_plan: lessonPlan,
  class_slot: { table: classSlots },
  class_override: { table: classOverrides },
  taught_class: taughtClass,
  curriculum: { table: curricula },
  gym_closure: { table: gymClosures },
};

export const ENTITY_NAMES = Object.keys(ENTITIES) as EntityName[];

export const SYNCED_TABLES = Object.values(ENTITIES).map(({ table }) => table);
