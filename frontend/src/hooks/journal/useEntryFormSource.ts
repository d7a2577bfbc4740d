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

function findDraft(target: EntryFormTarget): EntryDraft | undefined {
  const drafts = listEntryDrafts();
  if ('entryId' in target) return drafts.find(({ entryId }) => entryId === target.entryId);
  // A prefilled entry is another session, so it leaves an unfinished draft for later.
  return Object.keys(target.prefill).length > 0 ? undefined : drafts.find(({ isNew }) => isNew);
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
    draft,
  };
}

async function loadSavedEntrySource(
  reader: Reader,
  entryId: string,
  draft: EntryDraft | undefined,
): Promise<EntryFormSource | null> {
  const savedEntry = await findEntry(reader, entryId);
  // A draft outlives an entry that another device has deleted.
  if (!savedEntry) return draft ? loadNewEntrySource(reader, {}, draft) : null;
  return { entryId, savedEntry, initialValues: convertEntryToFormValues(savedEntry), draft };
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
        ? loadSavedEntrySource(reader, target.entryId, findDraft(target))
        : loadNewEntrySource(reader, target.prefill, findDraft(target)),
  });
}
