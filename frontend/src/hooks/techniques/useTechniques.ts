import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { lessonPlans, taughtClasses } from '@/db/schema/coach';
import { journalEntries } from '@/db/schema/journal';
import { entryTechniques, journalIndexState } from '@/db/schema/journalIndex';
import { techniqueNotes } from '@/db/schema/techniques';
import { listTaughtLessons, type TaughtLesson } from '@/db/techniques/lessonQueries';
import { listTechniqueNotes, type TechniqueNote } from '@/db/techniques/noteQueries';
import { type RenameResult, renameTechnique, type Renaming } from '@/db/techniques/renameTechnique';
import {
  type FocusTechnique,
  getTechniqueEntryPage,
  getTechniqueSummary,
  listFocusTechniques,
  listLibraryTechniques,
  listMonthSessionCounts,
  type MonthSessionCount,
  type TechniqueSummary,
} from '@/db/techniques/techniqueQueries';
import type { DayRange } from '@/utils/dates';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import type { LibraryTechnique } from '@/utils/techniques/library';

import { useDatabase, useDatabaseQuery } from '../useDatabase';
import { type PagedRows, usePagedRows } from '../usePagedRows';
import { useToday } from '../useToday';

const TECHNIQUE_TABLES = [entryTechniques, journalIndexState, techniqueNotes];

export function useTechniqueNotes(): UseQueryResult<TechniqueNote[]> {
  return useDatabaseQuery({
    queryKey: ['techniqueNotes'],
    tables: [techniqueNotes],
    queryFn: listTechniqueNotes,
  });
}

export function useTechniqueSummary(name: string): UseQueryResult<TechniqueSummary> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['techniqueSummary', name, today],
    tables: TECHNIQUE_TABLES,
    queryFn: (reader) => getTechniqueSummary(reader, name, today),
    // A rename changes `name` while its sheet is still closing.
    keepsPreviousData: true,
  });
}

export function useTechniqueEntries(name: string): PagedRows<JournalEntry> {
  return usePagedRows({
    queryKey: ['techniqueEntries', name],
    tables: [entryTechniques, journalEntries],
    getPage: (reader, offset) => getTechniqueEntryPage(reader, name, offset),
  });
}

export function useMonthSessionCounts(
  name: string,
  range: DayRange,
): UseQueryResult<MonthSessionCount[]> {
  return useDatabaseQuery({
    queryKey: ['monthSessionCounts', name, range],
    tables: [entryTechniques],
    queryFn: (reader) => listMonthSessionCounts(reader, name, range),
    keepsPreviousData: true,
  });
}

export function useTaughtLessons(name: string): UseQueryResult<TaughtLesson[]> {
  return useDatabaseQuery({
    queryKey: ['taughtLessons', name],
    tables: [taughtClasses, lessonPlans, journalIndexState],
    queryFn: (reader) => listTaughtLessons(reader, name),
  });
}

export function useFocusTechniques(): UseQueryResult<FocusTechnique[]> {
  const today = useToday();
  return useDatabaseQuery({
    queryKey: ['focusTechniques', today],
    tables: [...TECHNIQUE_TABLES, journalEntries],
    queryFn: (reader) => listFocusTechniques(reader, today),
  });
}

export function useTechniqueLibrary(): UseQueryResult<LibraryTechnique[]> {
  return useDatabaseQuery({
    queryKey: ['techniqueLibrary'],
    tables: TECHNIQUE_TABLES,
    queryFn: listLibraryTechniques,
  });
}

export function useRenameTechnique(): UseMutationResult<RenameResult, Error, Renaming> {
  const database = useDatabase();
  return useMutation({
    networkMode: 'always',
    mutationFn: (renaming) => renameTechnique(database, renaming),
  });
}
