import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';

import type { Reader } from '@/db/database';
import { findEntry, findTemplateEntry } from '@/db/journal/journalQueries';
import { type EntryDraft, findEntryDraft, listEntryDrafts } from '@/store/entryDraftStore';
import { getLocalDay } from '@/utils/dates';
import { buildNewEntryValues, type EntryPrefill } from '@/utils/journal/entryDefaults';
import { convertEntryToFormValues, type EntryFormValues } from '@/utils/journal/entryForm';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { applyChanges } from '@/utils/objects';

import { useDatabaseQuery } from '../useDatabase';

export interface EntryFormSource {
  /** Assigned before the first save, so that a repeated save writes the same row. */
  entryId: string;
  savedEntry: JournalEntry | null;
  initialValues: EntryFormValues;
  draftValues: EntryFormValues | undefined;
}

export type EntryFormTarget = { entryId: string } | { prefill: EntryPrefill };

function findNewEntryDraft(prefill: EntryPrefill): EntryDraft | undefined {
  // A prefilled entry is another session, so it leaves an unfinished draft for later.
  if (Object.keys(prefill).length > 0) return undefined;
  return listEntryDrafts().find(({ isNew }) => isNew);
}

async function loadNewEntrySource(
  reader: Reader,
  prefill: EntryPrefill,
  draft: EntryDraft | undefined,
): Promise<EntryFormSource> {
  const now = new Date();
  const template = await findTemplateEntry(reader, prefill.day ?? getLocalDay(now));
  return {
    entryId: draft?.entryId ?? randomUUID(),
    savedEntry: null,
    initialValues: { ...buildNewEntryValues(template, now), ...prefill },
    draftValues: draft?.values,
  };
}

async function loadSavedEntrySource(
  reader: Reader,
  entryId: string,
): Promise<EntryFormSource | null> {
  const draft = findEntryDraft(entryId);
  const savedEntry = await findEntry(reader, entryId);
  // A draft outlives an entry that another device has deleted.
  if (!savedEntry) return draft ? loadNewEntrySource(reader, {}, draft) : null;

  const initialValues = convertEntryToFormValues(savedEntry);
  // Sync may have changed the entry since the draft was written.
  const draftValues =
    draft && applyChanges(initialValues, { before: draft.initialValues, after: draft.values });
  return { entryId, savedEntry, initialValues, draftValues };
}

/** Loads once per mount, so that no later write resets the form. Null means no such entry. */
export function useEntryFormSource(
  target: EntryFormTarget,
): UseQueryResult<EntryFormSource | null> {
  return useDatabaseQuery({
    queryKey: ['entryFormSource', useId()],
    tables: [],
    queryFn: (reader) =>
      'entryId' in target
        ? loadSavedEntrySource(reader, target.entryId)
        : loadNewEntrySource(reader, target.prefill, findNewEntryDraft(target.prefill)),
  });
}
