import { and, countDistinct, desc, eq, sql } from 'drizzle-orm';

import { PAGE_SIZE } from '@/constants/limits';
import type { TechniqueKind } from '@/constants/techniques';
import { addDaysToDay, type Day, type DayRange, DAYS_PER_WEEK } from '@/utils/dates';
import { type Excerpt, findTechniqueExcerpt } from '@/utils/journal/excerpt';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { listMonths, type Month } from '@/utils/stats/months';
import type { OutcomeCounts } from '@/utils/stats/trends';
import { buildLibrary, type LibraryTechnique } from '@/utils/techniques/library';
import { findCatalogueTechnique, getTechniqueKind } from '@/utils/techniques/names';

import {
  getTechniqueNote,
  listFocusNotes,
  listTechniqueNotes,
  type TechniqueNote,
} from './noteQueries';
import type { Reader } from '../database';
import { matchesTechniqueRow } from '../journal/journalFilter';
import { listCustomTechniqueNames } from '../journal/journalIndex';
import { getRecordColumns } from '../recordColumns';
import { journalEntries } from '../schema/journal';
import { entryTechniques } from '../schema/journalIndex';
import { matchesIds } from '../sync/rowVersions';

export const RECENT_WEEK_COUNT = 4;

const { entryId, startedAt, techniqueId } = entryTechniques;

export interface TechniqueSummary extends OutcomeCounts {
  note: TechniqueNote;
  kind: TechniqueKind;
  /** The sessions that log or mention the technique. */
  sessionCount: number;
  /** The days of the first and last of those sessions, or null without any. */
  span: DayRange | null;
  recentRange: DayRange;
  recentSessionCount: number;
  /** True for a custom technique that no entry logs. */
  isDeletable: boolean;
}

export interface MonthSessionCount {
  month: Month;
  sessionCount: number;
}

export interface FocusTechnique extends TechniqueNote {
  recentSessionCount: number;
  /** The latest mention. Null if the technique has `notes`. */
  excerpt: Excerpt | null;
}

function getRecentRange(today: Day): DayRange {
  return { startDay: addDaysToDay(today, 1 - RECENT_WEEK_COUNT * DAYS_PER_WEEK), endDay: today };
}

async function countSessions(
  reader: Reader,
  techniqueName: string,
  range: DayRange,
): Promise<number> {
  const [row] = await reader
    .select({ sessionCount: countDistinct(entryId) })
    .from(entryTechniques)
    .where(matchesTechniqueRow({ techniqueName, range }));
  return row?.sessionCount ?? 0;
}

async function isLogged(reader: Reader, id: string): Promise<boolean> {
  const rows = await reader
    .select({ entryId })
    .from(entryTechniques)
    .where(and(eq(techniqueId, id), eq(entryTechniques.isLogged, true)))
    .limit(1);
  return rows.length > 0;
}

export async function getTechniqueSummary(
  reader: Reader,
  techniqueName: string,
  today: Day,
): Promise<TechniqueSummary> {
  const note = await getTechniqueNote(reader, techniqueName);
  const [totals] = await reader
    .select({
      landedCount: sql<number>`sum(${entryTechniques.landedCount})`,
      concededCount: sql<number>`sum(${entryTechniques.concededCount})`,
      sessionCount: countDistinct(entryId),
      span: {
        startDay: sql<Day>`substr(min(${startedAt}), 1, 10)`,
        endDay: sql<Day>`substr(max(${startedAt}), 1, 10)`,
      },
    })
    .from(entryTechniques)
    .where(eq(techniqueId, note.id))
    .groupBy(techniqueId);
  const recentRange = getRecentRange(today);
  return {
    note,
    kind: getTechniqueKind(note.name, note.kind),
    ...(totals ?? { landedCount: 0, concededCount: 0, sessionCount: 0, span: null }),
    recentRange,
    recentSessionCount: await countSessions(reader, techniqueName, recentRange),
    isDeletable: !findCatalogueTechnique(note.name) && !(await isLogged(reader, note.id)),
  };
}

/** Returns one page of the entries that log or mention `techniqueName`, newest first. */
export async function getTechniqueEntryPage(
  reader: Reader,
  techniqueName: string,
  offset = 0,
): Promise<JournalEntry[]> {
  // Paging in `entry_technique_by_technique` reads only one page, however many entries match.
  const rows = await reader
    .select({ id: entryId })
    .from(entryTechniques)
    .where(matchesTechniqueRow({ techniqueName }))
    .groupBy(startedAt, entryId)
    .orderBy(desc(startedAt), desc(entryId))
    .limit(PAGE_SIZE)
    .offset(offset);
  // Indexed entries are live. A condition on `deleted` would make SQLite scan the timeline index.
  return reader
    .select(getRecordColumns(journalEntries))
    .from(journalEntries)
    .where(matchesIds(journalEntries, rows))
    .orderBy(desc(journalEntries.startedAt), desc(journalEntries.id));
}

/** Returns the count of every month that overlaps `range`, oldest first. */
export async function listMonthSessionCounts(
  reader: Reader,
  techniqueName: string,
  range: DayRange,
): Promise<MonthSessionCount[]> {
  const rows = await reader
    .select({ month: sql<Month>`substr(${startedAt}, 1, 7)`, sessionCount: countDistinct(entryId) })
    .from(entryTechniques)
    .where(matchesTechniqueRow({ techniqueName, range }))
    .groupBy(({ month }) => month);
  return listMonths(range).map(
    (month) => rows.find((row) => row.month === month) ?? { month, sessionCount: 0 },
  );
}

/** Searches the notes of the technique's latest `PAGE_SIZE` entries. */
async function findLatestExcerpt(reader: Reader, techniqueName: string): Promise<Excerpt | null> {
  const customNames = await listCustomTechniqueNames(reader);
  for (const { notes } of await getTechniqueEntryPage(reader, techniqueName)) {
    const excerpt = findTechniqueExcerpt(notes, techniqueName, customNames);
    if (excerpt) return excerpt;
  }
  return null;
}

export async function listFocusTechniques(reader: Reader, today: Day): Promise<FocusTechnique[]> {
  const notes = await listFocusNotes(reader);
  return Promise.all(
    notes.map(async (note) => ({
      ...note,
      recentSessionCount: await countSessions(reader, note.name, getRecentRange(today)),
      excerpt: note.notes ? null : await findLatestExcerpt(reader, note.name),
    })),
  );
}

/** Returns every catalogue and custom technique, with the day on which it was last trained. */
export async function listLibraryTechniques(reader: Reader): Promise<LibraryTechnique[]> {
  // The recursion seeks from one distinct id to the next instead of scanning every row.
  const rows = await reader
    .select({
      id: sql<string>`trained.id`,
      lastDay: sql<Day>`(
        select substr(max(started_at), 1, 10) from ${entryTechniques}
        where technique_id = trained.id)`,
    })
    .from(
      sql`(
        with recursive technique(id) as (
          select min(technique_id) from ${entryTechniques}
          union all
          select (select min(technique_id) from ${entryTechniques} where technique_id > id)
          from technique where id is not null)
        select id from technique where id is not null) as trained`,
    );
  return buildLibrary({
    lastDayById: new Map(rows.map(({ id, lastDay }) => [id, lastDay])),
    customNames: await listCustomTechniqueNames(reader),
    notes: await listTechniqueNotes(reader),
  });
}
