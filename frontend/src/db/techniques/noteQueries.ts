import { and, eq, type SQL } from 'drizzle-orm';

import type { EntityRecord } from '@/types/api';
import { findKnownName, getTechniqueId } from '@/utils/techniques/names';

import { isLive } from '../conditions';
import type { Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { listCustomTechniqueNames } from '../journal/journalIndex';
import { getRecordColumns } from '../recordColumns';
import { techniqueNotes } from '../schema/techniques';
import { deleteRecords, saveRecords } from '../syncedRecords';

const MAX_FOCUS_COUNT = 3;

export type TechniqueNote = EntityRecord<'technique_note'>;

type NoteChanges = Pick<TechniqueNote, 'name'> & Partial<Omit<TechniqueNote, 'id'>>;

export async function listTechniqueNotes(
  reader: Reader,
  condition?: SQL,
): Promise<TechniqueNote[]> {
  return reader
    .select(getRecordColumns(techniqueNotes))
    .from(techniqueNotes)
    .where(and(isLive(techniqueNotes), condition))
    .orderBy(techniqueNotes.id);
}

/** Two devices that mark techniques while offline can exceed `MAX_FOCUS_COUNT`. */
export function listFocusNotes(reader: Reader): Promise<TechniqueNote[]> {
  return listTechniqueNotes(reader, eq(techniqueNotes.isFocus, true));
}

/** Returns the stored note of the technique that `name` spells, or an empty one. */
export async function getTechniqueNote(reader: Reader, name: string): Promise<TechniqueNote> {
  const id = getTechniqueId(name);
  const [note] = await listTechniqueNotes(reader, eq(techniqueNotes.id, id));
  if (note) return note;
  const knownName = findKnownName(name, await listCustomTechniqueNames(reader));
  return { id, name: knownName ?? name, kind: null, notes: '', isFocus: false };
}

/** Keeps a note that becomes empty, because a deletion would erase another device's edit. */
export async function updateTechniqueNote(
  transaction: Transaction,
  { name, ...changes }: NoteChanges,
): Promise<void> {
  const note = await getTechniqueNote(transaction, name);
  await saveRecords(transaction, ENTITIES.technique_note, [{ ...note, ...changes }]);
}

/**
 * Marks `name` as a focus, in place of `replacedName` if given. At `MAX_FOCUS_COUNT` without
 * `replacedName`, it changes nothing and returns the names that can be replaced.
 */
export async function addFocus(
  transaction: Transaction,
  { name, replacedName }: { name: string; replacedName?: string },
): Promise<string[] | null> {
  if (replacedName) {
    await updateTechniqueNote(transaction, { name: replacedName, isFocus: false });
  } else {
    const focusNotes = await listFocusNotes(transaction);
    if (focusNotes.length >= MAX_FOCUS_COUNT) return focusNotes.map((note) => note.name);
  }
  await updateTechniqueNote(transaction, { name, isFocus: true });
  return null;
}

export function deleteTechniqueNote(
  transaction: Transaction,
  { id }: TechniqueNote,
): Promise<void> {
  return deleteRecords(transaction, ENTITIES.technique_note, eq(techniqueNotes.id, id));
}
