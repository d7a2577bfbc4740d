import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { Reader } from '@/db/database';
import { findEntry, findTemplateEntry } from '@/db/journal/journalQueries';
import { entryDraftStore, NEW_ENTRY_DRAFT_PREFIX } from '@/store/draftStore';
import { getLocalDay } from '@/utils/dates';
import { buildNewEntryValues, type EntryPrefill } from '@/utils/journal/entryDefaults';
import { convertEntryToFormValues, type EntryFormValues } from '@/utils/journal/entryForm';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { type FormSource, useFormSource } from '../useFormSource';

export interface EntryFormSource extends FormSource<EntryFormValues> {
  savedEntry: JournalEntry | null;
}

export type EntryFormTarget = { entryId: string } | { prefill: EntryPrefill };

function findNewEntryDraftId(): string | undefined {
  return Object.keys(entryDraftStore.getDrafts())
    .findLast((draftKey) => draftKey.startsWith(NEW_ENTRY_DRAFT_PREFIX))
    ?.slice(NEW_ENTRY_DRAFT_PREFIX.length);
}

async function loadNewEntrySource(reader: Reader, prefill: EntryPrefill): Promise<EntryFormSource> {
  const { entryId: id = randomUUID(), roundCount = 0, ...fields } = prefill;
  const now = new Date();
  const template = await findTemplateEntry(reader, fields.day ?? getLocalDay(now));
  const rounds = Array.from({ length: roundCount }, () => ({
    partner: null,
    techniques: [],
    result: null,
  }));
  return {
    id,
    isNew: true,
    draftKey: NEW_ENTRY_DRAFT_PREFIX + id,
    initialValues: { ...buildNewEntryValues(template, now), ...fields, rounds },
    savedEntry: null,
  };
}

async function loadSavedEntrySource(reader: Reader, id: string): Promise<EntryFormSource | null> {
  const savedEntry = await findEntry(reader, id);
  if (savedEntry) {
    const initialValues = convertEntryToFormValues(savedEntry);
    return { id, isNew: false, draftKey: id, initialValues, savedEntry };
  }
  // A draft remains editable after another device has deleted its entry.
  if (!entryDraftStore.getDrafts()[id]) return null;
  return { ...(await loadNewEntrySource(reader, { entryId: id })), draftKey: id };
}

/** Null means no such entry. */
export function useEntryFormSource(
  target: EntryFormTarget,
): UseQueryResult<EntryFormSource | null> {
  return useFormSource((reader) => {
    if ('entryId' in target) return loadSavedEntrySource(reader, target.entryId);
    // A prefilled entry is another session, so it does not resume the latest draft.
    const isPrefilled = Object.keys(target.prefill).length > 0;
    return loadNewEntrySource(
      reader,
      isPrefilled ? target.prefill : { entryId: findNewEntryDraftId() },
    );
  });
}
