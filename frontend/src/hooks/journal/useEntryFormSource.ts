import type { UseQueryResult } from '@tanstack/react-query';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { randomUUID } from 'expo-crypto';

import type { Reader } from '@/db/database';
import { findEntry, findTemplateEntry } from '@/db/journal/journalQueries';
import { entryDraftStore, NEW_ENTRY_DRAFT_PREFIX } from '@/store/draftStore';
import { getLocalDay } from '@/utils/dates';
import { buildNewEntryValues, type EntryPrefill } from '@/utils/journal/entryDefaults';
import { convertEntryToFormValues, type EntryFormValues } from '@/utils/journal/entryForm';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { createEmptyRound } from '@/utils/journal/rounds';

import { applyDraft } from '../useDraftForm';
import { type FormSource, useFormSource } from '../useFormSource';

export interface EntryFormSource extends FormSource<EntryFormValues> {
  savedEntry: JournalEntry | null;
  /** Only a draft is left of the entry, and Save creates it again. */
  isDeleted?: boolean;
}

export type EntryFormTarget = { entryId: string } | { prefill: EntryPrefill };

async function loadNewEntrySource(reader: Reader, prefill: EntryPrefill): Promise<EntryFormSource> {
  const { entryId: id = randomUUID(), roundCount = 0, ...fields } = prefill;
  const now = new Date();
  const template = await findTemplateEntry(reader, fields.day ?? getLocalDay(now));
  const rounds = Array.from({ length: roundCount }, createEmptyRound);
  return {
    id,
    isNew: true,
    draftKey: NEW_ENTRY_DRAFT_PREFIX + id,
    initialValues: { ...buildNewEntryValues(template, now), ...fields, rounds },
    savedEntry: null,
  };
}

/** Resumes the latest draft of a new entry, if there is one. */
async function loadLatestDraftSource(reader: Reader): Promise<EntryFormSource> {
  const entryId = Object.keys(entryDraftStore.getDrafts())
    .findLast((draftKey) => draftKey.startsWith(NEW_ENTRY_DRAFT_PREFIX))
    ?.slice(NEW_ENTRY_DRAFT_PREFIX.length);
  const source = await loadNewEntrySource(reader, { entryId });
  // Another device may have saved an entry under the draft's prefilled `entryId`.
  return (await findEntry(reader, source.id)) ? { ...source, id: randomUUID() } : source;
}

async function loadSavedEntrySource(reader: Reader, id: string): Promise<EntryFormSource | null> {
  const savedEntry = await findEntry(reader, id);
  if (savedEntry) {
    const initialValues = convertEntryToFormValues(savedEntry);
    return { id, isNew: false, draftKey: id, initialValues, savedEntry };
  }
  // A draft remains editable after another device has deleted its entry, and with it the photo.
  const draft = entryDraftStore.getDrafts()[id];
  if (!draft) return null;
  const source = await loadNewEntrySource(reader, { entryId: id });
  const savedValues = isPlainObject(draft.savedValues) ? draft.savedValues : {};
  const initialValues = { ...applyDraft(source.initialValues, savedValues), imageKey: null };
  return { ...source, draftKey: id, initialValues, isDeleted: true };
}

async function loadSource(
  reader: Reader,
  target: EntryFormTarget,
): Promise<EntryFormSource | null> {
  if ('entryId' in target) return loadSavedEntrySource(reader, target.entryId);
  const { prefill } = target;
  // A prefilled entry is another session, so it does not resume the latest draft.
  if (Object.keys(prefill).length === 0) return loadLatestDraftSource(reader);
  const savedSource = prefill.entryId ? await loadSavedEntrySource(reader, prefill.entryId) : null;
  return savedSource ?? loadNewEntrySource(reader, prefill);
}

/** Null means no such entry. A prefill with the `entryId` of a saved entry edits that entry. */
export function useEntryFormSource(
  target: EntryFormTarget,
): UseQueryResult<EntryFormSource | null> {
  return useFormSource((reader) => loadSource(reader, target));
}
