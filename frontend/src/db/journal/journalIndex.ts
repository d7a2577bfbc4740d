import { and, desc, getTableColumns, getTableName, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { union } from 'es-toolkit/array/union';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { xor } from 'es-toolkit/array/xor';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { CATALOGUE_VERSION } from '@/constants/techniques';
import { logError } from '@/utils/errorLog';
import { buildTechniqueRows } from '@/utils/journal/indexRows';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { listEntryPartners } from '@/utils/journal/partners';
import { listLoggedNames } from '@/utils/journal/searchText';
import { createMentionPrefilter } from '@/utils/techniques/mentions';
import { findCatalogueTechnique } from '@/utils/techniques/names';
import { getSpellingKey } from '@/utils/techniques/spellings';

import { isLive } from '../conditions';
import type { Database, Reader, Transaction } from '../database';
import { getRecordColumns } from '../recordColumns';
import { journalEntries } from '../schema/journal';
import {
  entryPartners,
  entryTechniques,
  journalIndexState,
  type Rebuild,
} from '../schema/journalIndex';
import { techniqueNotes } from '../schema/techniques';
import { isAnyOf } from '../sync/rowVersions';

/** Entries per transaction of a rebuild. Other statements run between the transactions. */
export const REBUILD_BATCH_SIZE = 200;

type IndexState = typeof journalIndexState.$inferSelect;

const INITIAL_STATE: IndexState = {
  id: 1,
  catalogueVersion: CATALOGUE_VERSION,
  customNames: [],
  changedNames: [],
  rebuild: null,
};

async function findIndexState(reader: Reader): Promise<IndexState | undefined> {
  const [state] = await reader.select().from(journalIndexState);
  return state;
}

/** Returns the custom techniques that an entry logs or that have a note. */
export async function listCustomTechniqueNames(reader: Reader): Promise<string[]> {
  return (await findIndexState(reader))?.customNames ?? [];
}

/** Recomputes `customNames`, counting `unindexedNames` as logged. A change requests a rebuild. */
export async function refreshCustomNames(
  transaction: Transaction,
  unindexedNames: string[] = [],
): Promise<string[]> {
  const noteRows = await transaction
    .select({ name: techniqueNotes.name })
    .from(techniqueNotes)
    .where(isLive(techniqueNotes));
  const loggedRows = await transaction
    .select({ name: sql<string>`min(${entryTechniques.name})` })
    .from(entryTechniques)
    // The condition of the partial index. SQLite does not use that index with a bound parameter.
    .where(sql`${entryTechniques.catalogueKind} is null and ${entryTechniques.isLogged} = 1`)
    .groupBy(entryTechniques.techniqueId);
  const loggedNames = [
    ...new Set([...loggedRows.map(({ name }) => name), ...unindexedNames]),
  ].sort();
  const customNames = uniqBy([...noteRows.map(({ name }) => name), ...loggedNames], getSpellingKey)
    .filter((name) => !findCatalogueTechnique(name))
    .sort();

  const state = await findIndexState(transaction);
  if (!state) {
    await transaction.insert(journalIndexState).values({ ...INITIAL_STATE, customNames });
  } else if (!isEqual(customNames, state.customNames)) {
    const changedNames = union(state.changedNames, xor(state.customNames, customNames));
    await transaction.update(journalIndexState).set({ customNames, changedNames });
  }
  return customNames;
}

/** Binds `rows` as one JSON parameter, which is much faster than one parameter per value. */
async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: Table['$inferSelect'][],
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  const json = JSON.stringify(rows.map((row) => columns.map(([property]) => row[property])));
  await transaction.run(sql`
    insert into ${table} (${sql.raw(columns.map(([, { name }]) => name).join())})
    with item as materialized (select value from json_each(${json}))
    select ${sql.raw(columns.map((_, index) => `value ->> ${index}`).join())} from item`);
}

/** Deletes the index rows of `entryIds` and inserts those of `liveEntries`. */
export async function replaceIndexRows(
  transaction: Transaction,
  entryIds: string[],
  liveEntries: JournalEntry[],
): Promise<void> {
  await transaction.delete(entryTechniques).where(isAnyOf(entryTechniques.entryId, entryIds));
  await transaction.delete(entryPartners).where(isAnyOf(entryPartners.entryId, entryIds));
  const customNames = await refreshCustomNames(transaction, liveEntries.flatMap(listLoggedNames));
  const partnerRows = liveEntries.flatMap((entry) =>
    listEntryPartners(entry).map((partner) => ({
      entryId: entry.id,
      startedAt: entry.startedAt,
      ...partner,
    })),
  );
  await insertRows(transaction, entryTechniques, buildTechniqueRows(liveEntries, customNames));
  await insertRows(transaction, entryPartners, partnerRows);
}

function needsRebuild({
  catalogueVersion,
  changedNames,
  rebuild,
}: IndexState = INITIAL_STATE): boolean {
  return catalogueVersion !== CATALOGUE_VERSION || changedNames.length > 0 || rebuild !== null;
}

async function startOrResumeRebuild(transaction: Transaction, state: IndexState): Promise<Rebuild> {
  const isCatalogueCurrent = state.catalogueVersion === CATALOGUE_VERSION;
  if (isCatalogueCurrent && state.rebuild) return state.rebuild;
  await transaction
    .update(journalIndexState)
    .set({ catalogueVersion: CATALOGUE_VERSION, changedNames: [] });
  return isCatalogueCurrent ? { changedNames: state.changedNames } : {};
}

/** Indexes the next entries of a rebuild, newest first. Returns false if no rebuild is due. */
async function indexNextBatch(transaction: Transaction): Promise<boolean> {
  const state = await findIndexState(transaction);
  if (!state || !needsRebuild(state)) return false;

  const { changedNames, cursor } = await startOrResumeRebuild(transaction, state);
  const { startedAt, id, notes } = journalEntries;
  const isPastCursor = cursor && sql`(${startedAt}, ${id}) < (${cursor.startedAt}, ${cursor.id})`;
  const rows = await transaction
    .select({ cursor: { startedAt, id }, notes })
    .from(journalEntries)
    .where(and(isLive(journalEntries), isPastCursor))
    .orderBy(desc(startedAt), desc(id))
    .limit(REBUILD_BATCH_SIZE);

  const isOutdated = changedNames ? createMentionPrefilter(changedNames) : () => true;
  const entryIds = rows.filter((row) => isOutdated(row.notes)).map((row) => row.cursor.id);
  if (entryIds.length > 0) {
    const entries = await transaction
      .select(getRecordColumns(journalEntries))
      .from(journalEntries)
      .where(isAnyOf(id, entryIds));
    await replaceIndexRows(transaction, entryIds, entries);
  }

  const lastRow = rows[REBUILD_BATCH_SIZE - 1];
  await transaction
    .update(journalIndexState)
    .set({ rebuild: lastRow ? { changedNames, cursor: lastRow.cursor } : null });
  return true;
}

/** Runs or resumes a rebuild if one is due, and notifies the commit listeners once, at its end. */
export async function rebuildOutdatedIndex(database: Database): Promise<void> {
  let hasMoreBatches = needsRebuild(await findIndexState(database));
  if (!hasMoreBatches) return;
  while (hasMoreBatches) {
    hasMoreBatches = await database.runSilentTransaction(indexNextBatch);
  }
  database.notifyListeners(
    new Set([entryTechniques, entryPartners, journalIndexState].map(getTableName)),
    'local',
  );
}

/** Calls `rebuildOutdatedIndex` in the background, now and whenever `customNames` changes. */
export function startJournalIndexing(database: Database): void {
  function startRebuild(): void {
    rebuildOutdatedIndex(database).catch((error: unknown) =>
      logError('rebuildOutdatedIndex', error),
    );
  }
  database.subscribeToCommits((tableNames) => {
    if (tableNames.has(getTableName(journalIndexState))) startRebuild();
  });
  startRebuild();
}
