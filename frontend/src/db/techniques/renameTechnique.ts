import { uniq } from 'es-toolkit/array/uniq';

import { MAX_MULTILINE_LENGTH } from '@/constants/limits';
import { findKnownName, getTechniqueId } from '@/utils/techniques/names';
import { isWithinTechniqueLimits, renameEntryTechnique } from '@/utils/techniques/renameInEntry';

import { deleteTechniqueNote, getTechniqueNote, type TechniqueNote } from './noteQueries';
import { isLive } from '../conditions';
import type { Database, Reader, Transaction } from '../database';
import { ENTITIES } from '../entities';
import { matchesFilter } from '../journal/journalFilter';
import { listCustomTechniqueNames, rebuildOutdatedIndex } from '../journal/journalIndex';
import { listEntries } from '../journal/journalQueries';
import { getRecordColumns } from '../recordColumns';
import { challenges } from '../schema/challenges';
import { rewriteRecords, saveRecords } from '../syncedRecords';

export interface Renaming {
  /** A custom name. */
  oldName: string;
  newName: string;
}

export type RenameRefusal = 'notes_too_long' | 'entry_over_limit';

/** `name` is the stored spelling of `newName`. After a `refusal`, nothing has changed. */
export type RenameResult = { name: string } | { refusal: RenameRefusal };

/** Returns `source` under `newName`, merged into the technique that already has that name. */
async function buildTargetNote(
  reader: Reader,
  source: TechniqueNote,
  newName: string,
): Promise<TechniqueNote> {
  const id = getTechniqueId(newName);
  if (id === source.id || !findKnownName(newName, await listCustomTechniqueNames(reader))) {
    return { ...source, id, name: newName };
  }
  const target = await getTechniqueNote(reader, newName);
  return {
    ...target,
    notes: uniq([target.notes, source.notes]).filter(Boolean).join('\n\n'),
    isFocus: target.isFocus || source.isFocus,
  };
}

async function renameChallenges(
  transaction: Transaction,
  techniqueId: string,
  newName: string,
): Promise<void> {
  const records = await transaction
    .select(getRecordColumns(challenges))
    .from(challenges)
    .where(isLive(challenges));
  const renamedRecords = records
    .filter(({ technique }) => getTechniqueId(technique) === techniqueId)
    .map((record) => ({ ...record, technique: newName }));
  await rewriteRecords(transaction, ENTITIES.challenge, renamedRecords);
}

/** Renames or merges a custom technique in every entry, round and challenge, and moves its note. */
export async function renameTechnique(
  database: Database,
  { oldName, newName }: Renaming,
): Promise<RenameResult> {
  // The entries are found through the index, so an unfinished rebuild would hide some.
  await rebuildOutdatedIndex(database);

  return database.runTransaction<RenameResult>(async (transaction) => {
    const source = await getTechniqueNote(transaction, oldName);
    const target = await buildTargetNote(transaction, source, newName);
    if (target.notes.length > MAX_MULTILINE_LENGTH) return { refusal: 'notes_too_long' };

    const condition = matchesFilter({ techniqueName: oldName });
    const entries = (await listEntries(transaction, { condition })).map((entry) =>
      renameEntryTechnique(entry, oldName, target.name),
    );
    if (!entries.every(isWithinTechniqueLimits)) return { refusal: 'entry_over_limit' };

    await rewriteRecords(transaction, ENTITIES.journal_entry, entries);
    await renameChallenges(transaction, source.id, target.name);
    await saveRecords(transaction, ENTITIES.technique_note, [target]);
    if (target.id !== source.id) await deleteTechniqueNote(transaction, source);
    return { name: target.name };
  });
}
