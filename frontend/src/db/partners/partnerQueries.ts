import { and, count, eq, sql } from 'drizzle-orm';

import { MAX_SINGLE_LINE_LENGTH } from '@/constants/limits';
import type { DayRange } from '@/utils/dates';
import { getPartnerKey } from '@/utils/journal/partners';
import { type PartnerRename, renameEntryPartner } from '@/utils/partners/renamePartner';
import type { OutcomeTotal, PartnerTotal } from '@/utils/stats/rankings';

import type { Database, Reader } from '../database';
import { ENTITIES } from '../entities';
import { isInDayRange, matchesFilter } from '../journal/journalFilter';
import { rebuildOutdatedIndex } from '../journal/journalIndex';
import { listEntries } from '../journal/journalQueries';
import { entryPartners } from '../schema/journalIndex';
import { listOutcomeTotals } from '../stats/rankingQueries';
import { rewriteRecords } from '../syncedRecords';

export interface PartnerStats extends PartnerTotal {
  range: DayRange;
  outcomeTotals: OutcomeTotal[];
}

export async function getPartnerStats(
  reader: Reader,
  name: string,
  range: DayRange,
): Promise<PartnerStats> {
  const { partnerKey, startedAt, roundCount } = entryPartners;
  const [counts = { sessionCount: 0, roundCount: 0 }] = await reader
    .select({ sessionCount: count(), roundCount: sql<number>`coalesce(sum(${roundCount}), 0)` })
    .from(entryPartners)
    .where(and(eq(partnerKey, getPartnerKey(name)), isInDayRange(startedAt, range)));
  const outcomeTotals = await listOutcomeTotals(reader, { range, partnerName: name });
  return { name, range, ...counts, outcomeTotals };
}

/**
 * Renames a training partner in every entry, which merges two partners if `newName` exists.
 * Returns false and writes nothing if an entry's `partner` would exceed its length limit.
 */
export async function renamePartner(database: Database, rename: PartnerRename): Promise<boolean> {
  // `matchesFilter` reads `entryPartners`, which is incomplete during a rebuild.
  await rebuildOutdatedIndex(database);

  return database.runTransaction(async (transaction) => {
    const condition = matchesFilter({ partnerName: rename.oldName });
    const entries = await listEntries(transaction, { condition });
    const renamedEntries = entries.map((entry) => renameEntryPartner(entry, rename));
    if (renamedEntries.some(({ partner }) => (partner ?? '').length > MAX_SINGLE_LINE_LENGTH)) {
      return false;
    }
    await rewriteRecords(transaction, ENTITIES.journal_entry, renamedEntries);
    return true;
  });
}
