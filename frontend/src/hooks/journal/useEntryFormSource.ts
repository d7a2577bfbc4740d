import type { UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useId } from 'react';

import type { Reader } from '@/db/database';
import { findEntry, findTemplateEntry } from '@/db/journalQueries';
import { type EntryDraft, listEntryDrafts } from '@/store/entryDraftStore';
import { getLocalDay } from '@/utils/dates';
import { buildNewEntryValues, type EntryPrefill } from '@/utils/journal/entryDefaults';
import { convertEntryToFormValues, type EntryFormValues } from '@/utils/journal/entryForm';
import type { JournalEntry } from '@/utils/journal/journalEntry';

import { useDatabaseQuery } from '../useDatabase';

export interface EntryFormSource {
  /** Assigned before the first save, so that a repeated save writes the same row. */
  entryId: string;
  savedEntry: JournalEntry | null;
  initialValues: EntryFormValues;
  draft: EntryDraft | undefined;
}

export type EntryFormTarget = { entryId: string } | { prefill: EntryPrefill };

async function loadNewEntrySource(reader: Reader, prefill: EntryPrefill): Promise<EntryFormSource> {
  const now = new Date();
  const template = await findTemplateEntry(reader, prefill.day ?? getLocalDay(now));
  // A prefilled entry is another session, so it leaves an unfinished draft for later.
  const hasPrefill = Object.keys(prefill).length > 0;
  const draft = hasPrefill ? undefined : listEntryDrafts().find(({ isNew }) => isNew);
  return {
    entryId: draft?.entryId ?? randomUUID(),
    savedEntry: null,
    initialValues: { ...buildNewEntryValues(template, now), ...prefill },
    draft,
  };
}

async function loadSavedEntrySource(
  reader: Reader,
  entryId: string,
): Promise<EntryFormSource | null> {
  const savedEntry = await findEntry(reader, entryId);
  if (!savedEntry) return null;
  return {
    entryId,
    savedEntry,
    initialValues: convertEntryToFormValues(savedEntry),
    draft: listEntryDrafts().find((draft) => draft.entryId === entryId),
  };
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
        : loadNewEntrySource(reader, target.prefill),
  });
}
